import type { Assignment, Order } from '@dairy/domain';
import { fetchRows, liveRows, type Scope } from '../storage/records';

/** The rows for which the domain's `isUnsettled` holds, found by index. Every order that is owed is among them. */
export async function unsettledOrders(scope: Scope): Promise<Order[]> {
  const orders = liveRows(scope, 'orders');
  return [
    ...(await fetchRows('orders', orders.where('status', 'in', ['open', 'assigned', 'failed']))),
    ...(await fetchRows('orders', orders.where('status', '=', 'delivered').where('paid', '=', 0))),
  ];
}

export function pendingStops(scope: Scope): Promise<Assignment[]> {
  return fetchRows('assignments', liveRows(scope, 'assignments').where('outcome', '=', 'pending'));
}
