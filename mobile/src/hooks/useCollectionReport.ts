import {
  addTallies,
  buildReport,
  talliesReply,
  tallyEntries,
  type CollectionReport,
  type DayRange,
  type Tallies,
} from '@dairy/domain';
import { useMemo } from 'react';
import { useOlderDays, type OlderDays } from './useRange';
import { useRangeNotes, type RangeNote } from './useRangeNotes';
import { useCachedRange, useRows } from './useRecords';

export interface RangeReport {
  report: CollectionReport;
  notes: RangeNote[];
}

/** The phone adds up the days that it holds, and the server the older ones. */
export function useTallies(range: DayRange): {
  tallies: Tallies;
  olderDays: OlderDays<Tallies>;
} {
  const olderDays = useOlderDays('tallies', range, (client, older) =>
    client.call('GET', '/reports/tallies', talliesReply, { query: { ...older } }),
  );
  const { cached, data: olderTallies } = olderDays;
  const cachedEntries = useCachedRange('collections', cached);
  const tallies = useMemo(() => {
    const held = tallyEntries(cachedEntries);
    return olderTallies ? addTallies(held, olderTallies) : held;
  }, [cachedEntries, olderTallies]);
  return { tallies, olderDays };
}

export function useCollectionReport(range: DayRange): RangeReport {
  const { tallies, olderDays } = useTallies(range);
  const suppliers = useRows('suppliers');
  const report = useMemo(() => buildReport(tallies, suppliers), [tallies, suppliers]);
  return { report, notes: useRangeNotes({ range, summed: true }, olderDays) };
}
