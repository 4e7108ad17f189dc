import type { Step } from '../steps';

export const entries: Step[] = [];
