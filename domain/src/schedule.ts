import type { Day } from './dates';

interface Scheduled {
  effectiveFrom: Day;
  rank: number;
}

/** Latest start first; of two that start on one day, the later saved. */
export function byPrecedence(a: Scheduled, b: Scheduled): number {
  return a.effectiveFrom === b.effectiveFrom ? b.rank - a.rank : a.effectiveFrom < b.effectiveFrom ? 1 : -1;
}

/** The rate card or price that holds on a day. */
export function inEffect<Item extends Scheduled>(items: readonly Item[], day: Day): Item | undefined {
  let best: Item | undefined;
  for (const item of items) if (item.effectiveFrom <= day && (!best || byPrecedence(item, best) < 0)) best = item;
  return best;
}

export function nextRank(items: readonly Scheduled[]): number {
  return items.reduce((highest, { rank }) => Math.max(highest, rank), 0) + 1;
}
