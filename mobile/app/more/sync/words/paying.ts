import type { AreaRows, AreaWrites } from './kinds';

export const payingWrites = {} satisfies AreaWrites;

export const payingRows: AreaRows = {};
