import {
  dayFigures,
  shiftSummary,
  SHIFTS,
  type Day,
  type DayFigures,
  type Shift,
  type ShiftSummary,
} from '@dairy/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import type { BooksState } from '@/src/offline/books';
import { liveRows } from '@/src/offline/ledger';
import { isForeground } from '@/src/platform/wake';
import { useSessionState, useWork } from './useSession';

/** Like `useBooks`, but a screen that is out of sight catches up only when it returns. */
function useBooksInSight<Value>(select: (state: BooksState) => Value): Value {
  const { state } = useWork().books;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        state.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return (): void => stops.forEach((stop) => stop());
    },
    [state, navigation],
  );
  const selectStable = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectStable(state.getState()));
}

export type SetupStep = 'loading' | 'supplier' | 'rate' | null;

/** What a new business has to do next before it can record milk. */
export function useSetupStep(): SetupStep {
  return useBooksInSight(({ ledger, cursor }) => {
    if (ledger.find('suppliers', {}, 1).length === 0) return cursor === null ? 'loading' : 'supplier';
    return ledger.find('rateCards', {}, 1).length === 0 ? 'rate' : null;
  });
}

/** From the phone's own view, so a figure moves with a local write and holds still while that syncs. */
export function useDayFigures(day: Day): DayFigures & { shifts: (ShiftSummary & { shift: Shift })[] } {
  const range = { from: day, to: day };
  const entries = useBooksInSight(({ ledger }) => ledger.partsBetween('collections', range));
  const orders = useBooksInSight(({ ledger }) => ledger.partsBetween('orders', range));
  const batches = useBooksInSight(({ ledger }) => ledger.partsBetween('batches', range));
  const products = useBooksInSight(({ ledger }) => [...ledger.parts.products.values()]);
  return useMemo(() => {
    const collections = liveRows<'collections'>(entries);
    return {
      ...dayFigures({
        collections,
        orders: liveRows<'orders'>(orders),
        batches: liveRows<'batches'>(batches),
        products: liveRows<'products'>(products),
      }),
      shifts: SHIFTS.map((shift) => ({ shift, ...shiftSummary(collections.filter((entry) => entry.shift === shift)) })),
    };
  }, [entries, orders, batches, products]);
}

const POLL_MS = 15_000;

/** Asks whether other phones have written, and syncs if so. With nothing new the reply is empty and nothing renders. */
export function useDashboardPoll(): void {
  const { books, syncNow } = useWork();
  const client = useSessionState((state) => state.client);
  useQuery({
    queryKey: ['dashboard'],
    async queryFn(): Promise<null> {
      const since = books.state.getState().cursor;
      if (since && isForeground() && (await client.call('GET', '/dashboard', z.unknown(), { query: { since } })))
        await syncNow();
      return null;
    },
    enabled: useIsFocused(),
    initialData: null,
    staleTime: POLL_MS,
    refetchInterval: POLL_MS,
    notifyOnChangeProps: [],
  });
}
