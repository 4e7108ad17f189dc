import type { Step } from '../steps';

export const disputes: Step[] = [];
