import { FIRST_DAY, LAST_DAY, orderPatterns, PATTERN_DAYS, addDays, type OrderPatterns } from '@dairy/domain';
import { useMemo } from 'react';
import { useRange, type RangeRows } from './useRange';
import { useCachedRange } from './useRecords';
import { useToday } from './useSession';

/** All of a customer's history is read only when their last order is not a recent one. */
export function usePatterns(customerId: string): OrderPatterns & RangeRows<'orders'> {
  const today = useToday();
  const lately = { from: addDays(today, 1 - PATTERN_DAYS), to: LAST_DAY };
  const orderedLately = useCachedRange('orders', lately).some(
    (order) => order.customerId === customerId && order.status !== 'cancelled',
  );
  const orders = useRange('orders', orderedLately ? lately : { ...lately, from: FIRST_DAY }, { customerId });
  return { ...orders, ...useMemo(() => orderPatterns(orders.rows, today), [orders.rows, today]) };
}
