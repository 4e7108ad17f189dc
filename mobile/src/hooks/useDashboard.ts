import {
  dayFigures,
  shiftSummary,
  SHIFTS,
  type Day,
  type DayFigures,
  type Shift,
  type ShiftSummary,
} from '@dairy/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { liveRows } from '@/src/offline/store/recordSet';
import { useLocal } from './useRecords';

/** From the phone's own view: a figure moves with a local write at once, and with other phones' at the next pull. */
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
