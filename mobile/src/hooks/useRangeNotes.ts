import { addDays, disputedMilk, showInstant, startOfDay, t, type DayRange, type Instant } from '@dairy/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { unsentInRange, type UnsentCount, type UnsentScope } from '@/src/offline/replay/unsent';
import { useOpenDisputes } from './useDisputes';
import { showMissing, type OlderDays } from './useRange';
import { useLocal, useHasSynced, useSyncStatus } from './useRecords';
import { useClock, useWork } from './useSession';

export interface RangeNote {
  /** `loading` and `short` mean that the figures are known to lack something. */
  kind: 'loading' | 'short' | 'stale' | 'unsynced' | 'attention';
  /** In the language of the moment, which for a farmer's document may not be the screen's. */
  say(): string;
  retry?: () => unknown;
}

/** A phone in use syncs every 15 seconds. */
const SYNCED_LATELY_MS = 120_000;

/**
 * A phone that last synced before this may hold more entries for the range. One that has synced since the range ended
 * has none, and while the last day is still going on, a phone in use is as up to date as it can be.
 */
export function upToDateFrom(range: DayRange, ownSyncAt: Instant): Instant {
  return Math.min(startOfDay(addDays(range.to, 1)), ownSyncAt - SYNCED_LATELY_MS);
}

type Counted = Record<keyof UnsentCount, (count: number) => string>;

const AWAITED: Counted = {
  entries: (count) =>
    t('Incomplete: the figures for older days wait for {{count}} entries to sync.', {
      count,
      one: 'Incomplete: the figures for older days wait for {{count}} entry to sync.',
    }),
  changes: (count) =>
    t('Incomplete: the figures for older days wait for {{count}} changes to sync.', {
      count,
      one: 'Incomplete: the figures for older days wait for {{count}} change to sync.',
    }),
};
const INCLUDED: Counted = {
  entries: (count) =>
    t('Includes {{count}} entries not yet synced.', { count, one: 'Includes {{count}} entry not yet synced.' }),
  changes: (count) =>
    t('Includes {{count}} changes not yet synced.', { count, one: 'Includes {{count}} change not yet synced.' }),
};
const LEFT_OUT: Counted = {
  entries: (count) =>
    t('Leaves out {{count}} entries held up under “Needs attention”.', {
      count,
      one: 'Leaves out {{count}} entry held up under “Needs attention”.',
    }),
  changes: (count) =>
    t('Leaves out {{count}} changes held up under “Needs attention”.', {
      count,
      one: 'Leaves out {{count}} change held up under “Needs attention”.',
    }),
};

function unsentNotes(kind: RangeNote['kind'], unsent: UnsentCount, words: Counted): RangeNote[] {
  const counted = (['entries', 'changes'] as const).filter((what) => unsent[what] > 0);
  return counted.map((what) => ({ kind, say: () => words[what](unsent[what]) }));
}

/** Every reason why a range's milk figures may be short or may yet change. A clean, freshly synced range has none. */
export function useRangeNotes(
  { range: { from, to }, supplierIds, summed }: UnsentScope,
  {
    incomplete,
    older,
    loading,
    retry,
  }: Pick<OlderDays<unknown>, 'incomplete' | 'loading' | 'retry'> & { older?: DayRange | null },
): RangeNote[] {
  const { local, syncNow } = useWork();
  const hasSynced = useHasSynced();
  const queue = useLocal(
    useShallow(({ writes, accepted, overlays, floor }) => ({ writes, accepted, overlays, floor })),
  );
  const unreadable = useLocal((state) => state.unreadable.length);
  const failing = useSyncStatus(({ problem }) => problem !== null);
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const isOld = useClock((now) => Number(lastSyncAt !== null && now - lastSyncAt > SYNCED_LATELY_MS));
  const { included, beyondCache, leftOut } = useMemo(
    () => unsentInRange(queue, local.cache.snapshot.records, { range: { from, to }, supplierIds, summed }),
    [queue, local, from, to, supplierIds, summed],
  );

  const notes: RangeNote[] = [];
  const tryAgain = (): Promise<boolean> => {
    if (incomplete) retry();
    return syncNow();
  };
  if (!hasSynced) {
    const say = (): string => t('Incomplete: this phone has not finished its first download.');
    notes.push(failing ? { kind: 'short', say, retry: tryAgain } : { kind: 'loading', say });
  } else if (incomplete) {
    const say = (): string => (older ? showMissing(older, loading) : incomplete);
    notes.push(loading ? { kind: 'loading', say } : { kind: 'short', say, retry: tryAgain });
  } else if (failing || isOld) {
    const say = (): string =>
      lastSyncAt === null
        ? t('May be incomplete: this phone cannot sync, so entries from other phones may be missing.')
        : t('May be incomplete: this phone last synced {{when}}, so entries from other phones may be missing.', {
            when: showInstant(lastSyncAt),
          });
    notes.push({ kind: 'stale', say, retry: tryAgain });
  }

  notes.push(
    ...unsentNotes('short', beyondCache, AWAITED),
    ...unsentNotes('unsynced', included, INCLUDED),
    ...unsentNotes('attention', leftOut, LEFT_OUT),
  );
  if (unreadable) {
    const say = (): string =>
      t('May be incomplete: {{count}} saved changes on this phone cannot be read.', {
        count: unreadable,
        one: 'May be incomplete: {{count}} saved change on this phone cannot be read.',
      });
    notes.push({ kind: 'attention', say });
  }
  return notes;
}

/** The notes for a document, which has no other place to say that entries are disputed. */
export function usePrintedNotes(notes: readonly RangeNote[], { range, supplierIds }: UnsentScope): () => string[] {
  const disputed = disputedMilk(useOpenDisputes(), range).filter(
    (entry) => !supplierIds || supplierIds.includes(entry.supplierId),
  );
  const count = disputed.length;
  return () => [
    ...notes.map(({ say }) => say()),
    ...(count > 0
      ? [
          t('{{count}} entries are disputed, so these figures may change.', {
            count,
            one: '{{count}} entry is disputed, so these figures may change.',
          }),
        ]
      : []),
  ];
}
