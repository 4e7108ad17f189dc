import type { Step } from '../steps';

export const server: Step[] = [];
