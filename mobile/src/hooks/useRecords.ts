import { type DatedTable, type DayRange, type Row, type Table } from '@dairy/domain';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { countQueue, type BooksState } from '@/src/offline/holdings';
import { liveRows } from '@/src/offline/ledger';
import type { PendingWrite } from '@/src/offline/queue';
import type { SyncStatus } from '@/src/offline/status';
import { useWork } from './useSession';

// Each hook reads the cache with the queue replayed on top, and renders again only when its own rows change.

/** While `isNeeded` says no, a change causes no render. Any other render still reads the newest value. */
export function useBooks<Value>(select: (state: BooksState) => Value, isNeeded?: () => boolean): Value {
  const { state } = useWork().books;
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
  return useStore(useWork().books.status.state, select);
}

/** Every live row that the phone holds, archived ones too, in no order. */
export function useRows<T extends Table>(table: T): Row<T>[] {
  const parts = useBooks(({ ledger }) => ledger.parts[table]);
  return useMemo(() => liveRows<T>(parts.values()), [parts]);
}

export function useRowsById<T extends Table>(table: T): ReadonlyMap<string, Row<T>> {
  const rows = useRows(table);
  return useMemo(() => new Map(rows.map((row) => [row.id, row])), [rows]);
}

export function useRow<T extends Table>(table: T, id: string | null | undefined): Row<T> | undefined {
  const row = useBooks(({ ledger }) => (id ? ledger.get(table, id) : undefined));
  return row?.deleted ? undefined : row;
}

/** The rows of a range that the phone holds. For a range that may be older than the cache, see `useRange`. */
export function useCachedRange<T extends DatedTable>(table: T, range: DayRange, isNeeded?: () => boolean): Row<T>[] {
  const parts = useBooks(
    useShallow(({ ledger }) => ledger.partsBetween(table, range)),
    isNeeded,
  );
  return useMemo(() => liveRows<T>(parts), [parts]);
}

/** Open, assigned, failed and unpaid orders, or pending stops, of any age. */
export function useUnsettled<T extends 'orders' | 'assignments'>(table: T): Row<T>[] {
  const parts = useBooks(useShallow(({ ledger }) => ledger.unsettledParts(table)));
  return useMemo(() => liveRows<T>(parts), [parts]);
}

/** False until a new phone's first page has come. Until then an empty list does not mean an empty business. */
export function useHasSynced(): boolean {
  return useBooks(({ cursor }) => cursor !== null);
}

/** True while the row, or any of the rows, has a change that the server has not accepted yet. */
export function useIsWaiting(rowIds: string | string[] | undefined): boolean {
  return useBooks(({ overlays, accepted }) =>
    [rowIds].flat().some((rowId) => {
      const overlay = rowId && overlays.get(rowId);
      return !!overlay && !accepted.has(overlay.writeId);
    }),
  );
}

export function useQueueCounts(): ReturnType<typeof countQueue> {
  return useBooks(useShallow(countQueue));
}

/** The refused write that a form was opened to fix. */
export function useWriteToFix(fixId: string | undefined): PendingWrite | undefined {
  return useBooks(({ writes }) => (fixId ? writes.find(({ id, refusal }) => id === fixId && refusal) : undefined));
}
