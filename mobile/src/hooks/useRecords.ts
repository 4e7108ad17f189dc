import { type DatedTable, type DayRange, type Row, type Table } from '@dairy/domain';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { countQueue, type LocalState } from '@/src/offline/store/queueAndCache';
import { liveRows } from '@/src/offline/store/recordSet';
import type { PendingWrite } from '@/src/offline/store/queue';
import type { SyncStatus } from '@/src/offline/store/status';
import { useWork } from './useSession';

// Each hook reads the cache with the queue replayed on top, and renders again only when its own rows change.

/** While `isNeeded` says no, a change causes no render. Any other render still reads the newest value. */
export function useLocal<Value>(select: (state: LocalState) => Value, isNeeded?: () => boolean): Value {
  const { state } = useWork().local;
  const screen = useContext(NavigationContext);
  // A screen that is out of sight catches up when it returns, so that it never slows the one in use.
  const whileInSight = useMemo<typeof state>(
    () => ({
      ...state,
      subscribe(listener) {
        const notify = (): unknown =>
          screen?.isFocused() !== false && isNeeded?.() !== false && (listener as () => void)();
        const stops = [state.subscribe(notify), screen?.addListener('focus', notify)];
        return () => stops.forEach((stop) => stop?.());
      },
    }),
    [state, screen, isNeeded],
  );
  return useStore(whileInSight, select);
}

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useWork().local.status.state, select);
}

/** Every live row that the phone holds, archived ones too, in no order. */
export function useRows<T extends Table>(table: T): Row<T>[] {
  const parts = useLocal(({ records }) => records.parts[table]);
  return useMemo(() => liveRows<T>(parts.values()), [parts]);
}

export function useRowsById<T extends Table>(table: T): ReadonlyMap<string, Row<T>> {
  const rows = useRows(table);
  return useMemo(() => new Map(rows.map((row) => [row.id, row])), [rows]);
}

export function useRow<T extends Table>(table: T, id: string | null | undefined): Row<T> | undefined {
  const row = useLocal(({ records }) => (id ? records.get(table, id) : undefined));
  return row?.deleted ? undefined : row;
}

/** The rows of a range that the phone holds. For a range that may be older than the cache, see `useRange`. */
export function useCachedRange<T extends DatedTable>(table: T, range: DayRange, isNeeded?: () => boolean): Row<T>[] {
  const parts = useLocal(
    useShallow(({ records }) => records.partsBetween(table, range)),
    isNeeded,
  );
  return useMemo(() => liveRows<T>(parts), [parts]);
}

/** Open, assigned, failed and unpaid orders, or pending stops, of any age. */
export function useUnsettled<T extends 'orders' | 'assignments' | 'disputes'>(table: T): Row<T>[] {
  const parts = useLocal(useShallow(({ records }) => records.unsettledParts(table)));
  return useMemo(() => liveRows<T>(parts), [parts]);
}

/** False until a new phone's first page has come. Until then an empty list does not mean an empty business. */
export function useHasSynced(): boolean {
  return useLocal(({ cursor }) => cursor !== null);
}

/** True while the row, or any of the rows, has a change that the server has not accepted yet. */
export function useIsWaiting(rowIds: string | string[] | undefined): boolean {
  return useLocal(({ overlays, accepted }) =>
    [rowIds].flat().some((rowId) => {
      const overlay = rowId && overlays.get(rowId);
      return !!overlay && !accepted.has(overlay.writeId);
    }),
  );
}

export function useQueueCounts(): ReturnType<typeof countQueue> {
  return useLocal(useShallow(countQueue));
}

/** The refused write that a form was opened to fix. */
export function useWriteToFix(fixId: string | undefined): PendingWrite | undefined {
  return useLocal(({ writes }) => (fixId ? writes.find(({ id, refusal }) => id === fixId && refusal) : undefined));
}
