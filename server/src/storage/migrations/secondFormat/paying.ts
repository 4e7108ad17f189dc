import type { Step } from '../steps';

export const paying: Step[] = [];
