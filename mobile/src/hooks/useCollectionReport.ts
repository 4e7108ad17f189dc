import {
  addTallies,
  buildReport,
  talliesReply,
  tallyEntries,
  type Collection,
  type CollectionReport,
  type DayRange,
} from '@dairy/domain';
import { useMemo } from 'react';
import { useOlderDays } from './useRange';
import { useRangeNotes, type RangeNote } from './useRangeNotes';
import { useCachedRange, useRows } from './useRecords';

export interface RangeReport {
  report: CollectionReport;
  notes: RangeNote[];
  /** The range's entries that the phone holds. */
  cachedEntries: Collection[];
}

/** The phone adds up the days that it holds, and the server the older ones. */
export function useCollectionReport(range: DayRange): RangeReport {
  const olderDays = useOlderDays('tallies', range, (client, older) =>
    client.call('GET', '/reports/tallies', talliesReply, { query: { ...older } }),
  );
  const { cached, data: olderTallies } = olderDays;
  const cachedEntries = useCachedRange('collections', cached);
  const suppliers = useRows('suppliers');
  const report = useMemo(() => {
    const held = tallyEntries(cachedEntries);
    return buildReport(olderTallies ? addTallies(held, olderTallies) : held, suppliers);
  }, [cachedEntries, olderTallies, suppliers]);
  return { report, notes: useRangeNotes({ range, summed: true }, olderDays), cachedEntries };
}
