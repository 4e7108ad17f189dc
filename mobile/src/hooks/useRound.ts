import { planRound, type Day, type Goods, type Order, type Round } from '@dairy/domain';
import { useMemo } from 'react';
import { useCachedRange, useRows, useUnsettled } from './useRecords';

/** Gives the member who has an order on their route, or '' for nobody. */
export function useDriverOf(): (order: Order) => string {
  const stops = useUnsettled('assignments');
  return useMemo(() => {
    const drivers = new Map(stops.map(({ orderId, memberId }) => [orderId, memberId]));
    return ({ id }) => drivers.get(id) ?? '';
  }, [stops]);
}

/** The standing orders that a day still lacks, and the orders that are already waiting to go out by then. */
export function useRound(date: Day): { plan: Round; waiting: { date: Day; driverId: string; lines: Goods[] }[] } {
  const [customers, products, prices, members] = [
    useRows('customers'),
    useRows('products'),
    useRows('prices'),
    useRows('members'),
  ];
  const orders = useCachedRange('orders', { from: date, to: date });
  const [unsettled, driverOf] = [useUnsettled('orders'), useDriverOf()];
  return {
    plan: useMemo(
      () => planRound(date, { customers, products, prices, members, orders }),
      [date, customers, products, prices, members, orders],
    ),
    waiting: useMemo(
      () =>
        unsettled
          .filter((order) =>
            order.status === 'assigned' ? order.date <= date : order.status === 'open' && order.date === date,
          )
          .map((order) => ({ date: order.date, driverId: driverOf(order), lines: order.lines })),
      [unsettled, driverOf, date],
    ),
  };
}
