import type { Step } from '../steps';

export const accounts: Step[] = [];
