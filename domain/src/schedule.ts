import type { Day } from './dates';
import type { Shift } from './tables';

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

export function nextRank(items: readonly Scheduled[]): number {
  return items.reduce((highest, { rank }) => Math.max(highest, rank), 0) + 1;
}
