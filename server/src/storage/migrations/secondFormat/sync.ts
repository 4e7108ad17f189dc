import type { Step } from '../steps';

export const sync: Step[] = [];
