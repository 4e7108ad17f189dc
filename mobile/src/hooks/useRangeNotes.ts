import { showCount, showInstant } from '@dairy/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { unsentInRange, type UnsentCount, type UnsentScope } from '@/src/offline/replay/unsent';
import type { OlderDays } from './useRange';
import { useLocal, useHasSynced, useSyncStatus } from './useRecords';
import { useClock, useWork } from './useSession';

export interface RangeNote {
  /** `loading` and `short` mean that the figures are known to lack something. */
  kind: 'loading' | 'short' | 'stale' | 'unsynced' | 'attention';
  text: string;
  retry?: () => unknown;
}

/** A phone in use syncs every 15 seconds. */
export const SYNCED_LATELY_MS = 120_000;

function showUnsent({ entries, changes }: UnsentCount): string {
  return [entries && showCount(entries, 'entry', 'entries'), changes && showCount(changes, 'change')]
    .filter(Boolean)
    .join(' and ');
}

/** Every reason why a range's milk figures may be short or may yet change. A clean, freshly synced range has none. */
export function useRangeNotes(
  { range: { from, to }, supplierId, summed }: UnsentScope,
  { incomplete, loading, retry }: Pick<OlderDays<unknown>, 'incomplete' | 'loading' | 'retry'>,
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
    () => unsentInRange(queue, local.cache.snapshot.records, { range: { from, to }, supplierId, summed }),
    [queue, local, from, to, supplierId, summed],
  );

  const notes: RangeNote[] = [];
  const tryAgain = (): Promise<boolean> => {
    if (incomplete) retry();
    return syncNow();
  };
  if (!hasSynced) {
    const text = 'Incomplete: this phone has not finished its first download.';
    notes.push(failing ? { kind: 'short', text, retry: tryAgain } : { kind: 'loading', text });
  } else if (incomplete) {
    notes.push(loading ? { kind: 'loading', text: incomplete } : { kind: 'short', text: incomplete, retry: tryAgain });
  } else if (failing || isOld) {
    const when = lastSyncAt === null ? 'cannot sync' : `last synced ${showInstant(lastSyncAt)}`;
    const text = `May be incomplete: this phone ${when}, so entries from other phones may be missing.`;
    notes.push({ kind: 'stale', text, retry: tryAgain });
  }

  const [older, waiting, refused] = [beyondCache, included, leftOut].map(showUnsent);
  if (older) notes.push({ kind: 'short', text: `Incomplete: the figures for older days wait for ${older} to sync.` });
  if (waiting) notes.push({ kind: 'unsynced', text: `Includes ${waiting} not yet synced.` });
  if (refused) notes.push({ kind: 'attention', text: `Leaves out ${refused} held up under “Needs attention”.` });
  if (unreadable) {
    const text = `May be incomplete: ${showCount(unreadable, 'saved change')} on this phone cannot be read.`;
    notes.push({ kind: 'attention', text });
  }
  return notes;
}
