import type { Day } from './dates';
import type { Shift } from './tables';
import type { Occasion } from './write';

interface Scheduled {
  effectiveFrom: Day;
  /** Without one, it starts with the day. */
  effectiveShift?: Shift;
  rank: number;
}

/** Text that sorts as the shifts follow one another. */
const moment = (day: Day, shift?: Shift): string => (shift === 'evening' ? `${day}+` : day);
const startOf = ({ effectiveFrom, effectiveShift }: Scheduled): string => moment(effectiveFrom, effectiveShift);

export function hasStarted(item: Scheduled, day: Day, shift?: Shift): boolean {
  return startOf(item) <= moment(day, shift);
}

/** Latest start first; of two that start together, the later saved. */
export function byPrecedence(a: Scheduled, b: Scheduled): number {
  return startOf(a) === startOf(b) ? b.rank - a.rank : startOf(a) < startOf(b) ? 1 : -1;
}

/** The rate card or price that holds on a day, or in one of its shifts. */
export function inEffect<Item extends Scheduled>(items: readonly Item[], day: Day, shift?: Shift): Item | undefined {
  let best: Item | undefined;
  for (const item of items) if (hasStarted(item, day, shift) && (!best || byPrecedence(item, best) < 0)) best = item;
  return best;
}

/** A rank is the time of saving, so that what a restore puts back still ranks under all that was saved since. */
export function nextRank(rivals: readonly { rank: number }[], { now, resent }: Occasion): number {
  const ranks = rivals.map(({ rank }) => rank);
  if (!resent) return ranks.reduce((next, rank) => Math.max(next, rank + 1), now);
  let next: number = now;
  while (ranks.includes(next)) next++;
  return next;
}
