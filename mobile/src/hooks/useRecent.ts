import { FIRST_DAY, LAST_DAY, addDays, type DatedTable, type Day } from '@dairy/domain';
import { useState } from 'react';
import { useRange, type RangeRows } from './useRange';
import { useLocal } from './useRecords';
import { useToday } from './useSession';

export type RecentRows<T extends DatedTable> = RangeRows<T> & {
  from: Day;
  /** Doubles the days shown. Missing once nothing can be older. */
  showEarlier: (() => void) | undefined;
};

/** The rows of the last 30 days and of days to come, for a list that reaches further back on request. */
export function useRecent<T extends DatedTable>(table: T): RecentRows<T> {
  const [days, setDays] = useState(30);
  const start = addDays(useToday(), 1 - days);
  const from = start > FIRST_DAY ? start : FIRST_DAY;
  const isAll = useLocal(
    ({ floor, records }) =>
      from === FIRST_DAY ||
      (floor === FIRST_DAY && records.partsBetween(table, { from: FIRST_DAY, to: addDays(from, -1) }).length === 0),
  );
  return { ...useRange(table, { from, to: LAST_DAY }), from, showEarlier: isAll ? undefined : () => setDays(days * 2) };
}
