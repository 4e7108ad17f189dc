import {
  dayFigures,
  shiftSummary,
  SHIFTS,
  type Day,
  type DayFigures,
  type Shift,
  type ShiftSummary,
} from '@dairy/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { liveRows } from '@/src/offline/store/recordSet';
import { isForeground } from '@/src/platform/wake';
import { useLocal } from './useRecords';
import { useSessionState, useWork } from './useSession';

export type SetupStep = 'loading' | 'supplier' | 'rate' | null;

/** What a new business has to do next before it can record milk. */
export function useSetupStep(): SetupStep {
  return useLocal(({ records, cursor }) => {
    if (records.find('suppliers', {}, 1).length === 0) return cursor === null ? 'loading' : 'supplier';
    return records.find('rateCards', {}, 1).length === 0 ? 'rate' : null;
  });
}

/** From the phone's own view, so a figure moves with a local write and holds still while that syncs. */
export function useDayFigures(day: Day): DayFigures & { shifts: (ShiftSummary & { shift: Shift })[] } {
  const range = { from: day, to: day };
  const entries = useLocal(useShallow(({ records }) => records.partsBetween('collections', range)));
  const orders = useLocal(useShallow(({ records }) => records.partsBetween('orders', range)));
  const dispatches = useLocal(useShallow(({ records }) => records.partsBetween('dispatches', range)));
  const batches = useLocal(useShallow(({ records }) => records.partsBetween('batches', range)));
  const products = useLocal(useShallow(({ records }) => [...records.parts.products.values()]));
  return useMemo(() => {
    const collections = liveRows<'collections'>(entries);
    return {
      ...dayFigures({
        collections,
        orders: liveRows<'orders'>(orders),
        dispatches: liveRows<'dispatches'>(dispatches),
        batches: liveRows<'batches'>(batches),
        products: liveRows<'products'>(products),
      }),
      shifts: SHIFTS.map((shift) => ({ shift, ...shiftSummary(collections.filter((entry) => entry.shift === shift)) })),
    };
  }, [entries, orders, dispatches, batches, products]);
}

const POLL_MS = 15_000;

/** Asks whether other phones have written, and syncs if so. With nothing new the reply is empty and nothing renders. */
export function useDashboardPoll(): void {
  const { local, syncNow } = useWork();
  const client = useSessionState((state) => state.client);
  useQuery({
    queryKey: ['dashboard'],
    async queryFn(): Promise<null> {
      const since = local.state.getState().cursor;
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
