import type { Step } from '../steps';

export const sales: Step[] = [];
