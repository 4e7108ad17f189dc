import groupBy from 'lodash/groupBy';
import type { Day } from './dates';
import { sumOf } from './figures';
import { scale, type Percent, type Quantity } from './numbers';
import { summaryOf, type Tallies } from './report';
import type { Batch, Dispatch } from './tables';

export interface MilkDay {
  date: Day;
  collected: Quantity;
  used: Quantity;
  dispatched: Quantity;
  /** Below zero when more went out than came in. */
  left: Quantity;
  /** Both are weighted by litres, and null where there is no reading. */
  fatBought: Percent | null;
  fatFound: Percent | null;
}

/** Where each day's milk went, earliest first. Days on which nothing happened are left out. */
export function milkFlow(
  tallies: Tallies['byDay'],
  batches: readonly Batch[],
  dispatches: readonly Dispatch[],
): MilkDay[] {
  const [made, sent] = [groupBy(batches, 'date'), groupBy(dispatches, 'date')];
  return Object.keys({ ...tallies, ...made, ...sent })
    .sort()
    .map((date) => {
      const tally = tallies[date];
      const collected = tally?.litres ?? 0;
      const [used, dispatched] = [sumOf(made[date] ?? [], 'milkLitresUsed'), sumOf(sent[date] ?? [], 'litres')];
      const tested = (sent[date] ?? []).flatMap(({ litres, fatPct }) =>
        fatPct ? { litres, fat: litres * fatPct } : [],
      );
      return {
        date,
        collected,
        used,
        dispatched,
        left: collected - used - dispatched,
        fatBought: tally ? summaryOf(tally).fatPct : null,
        fatFound: tested.length > 0 ? scale(sumOf(tested, 'fat'), 1, sumOf(tested, 'litres')) : null,
      };
    });
}
