import type { Step } from '../steps';

export const suppliers: Step[] = [];
