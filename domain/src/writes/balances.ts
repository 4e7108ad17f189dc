// A customer's account is one number, `balance`. Since money settles the oldest charges first, what is still unpaid is
// the newest charges that add up to the balance. So a phone can tell which orders are paid without holding the old ones.
import orderBy from 'lodash/orderBy';
import { heldForFailed, isPaidDirectly, isSold } from '../figures';
import type { Paise } from '../numbers';
import type { Dispatch, Order } from '../tables';
import type { Context } from '../write';

/** What an order adds to its customer's balance. */
export function owedOn(order: Order): Paise {
  return (isSold(order) ? order.total : 0) - order.received;
}

const isOnAccount = (order: Order): boolean => isSold(order) && !isPaidDirectly(order);

/** What is still to pay on each of a customer's orders that is on account, by id. */
function duesOf(balance: Paise, orders: readonly Order[], dispatches: readonly Dispatch[]): Map<string, Paise> {
  let left = balance + heldForFailed(orders);
  const dues = new Map<string, Paise>();
  const charges = [...orders.filter(isOnAccount), ...dispatches];
  for (const charge of orderBy(charges, ['date', 'createdAt', 'id'], ['desc', 'desc', 'desc'])) {
    const amount = 'total' in charge ? charge.total : charge.amount;
    dues.set(charge.id, Math.max(0, Math.min(left, amount)));
    left -= amount;
  }
  return dues;
}

async function openOrders({ read }: Context, customerId: string): Promise<Order[]> {
  return [
    ...(await read.find('orders', { customerId, paid: false })),
    ...(await read.find('orders', { customerId, status: 'failed', paid: true })),
  ];
}

/** What paying an order now would bring in: less than its total if payments on account have covered some of it. */
export function dueOn(order: Order, balance: Paise, orders: readonly Order[], dispatches: readonly Dispatch[]): Paise {
  if (order.paid || !isSold(order)) return order.paid ? 0 : order.total;
  const isOwn = ({ id, customerId }: Order | Dispatch): boolean => customerId === order.customerId && id !== order.id;
  const open = orders.filter((other) => isOwn(other) && (!other.paid || other.status === 'failed'));
  return duesOf(balance, [order, ...open], dispatches.filter(isOwn)).get(order.id)!;
}

export async function readDue(context: Context, order: Order): Promise<Paise> {
  const { customerId } = order;
  if (!customerId || order.paid || !isSold(order)) return dueOn(order, 0, [], []);
  const { balance } = await context.need('customers', customerId);
  const dispatches = await context.read.find('dispatches', { customerId });
  return dueOn(order, balance, await openOrders(context, customerId), dispatches);
}

/** The only way that a balance changes. `cause` is the order or dispatch behind it, as this write leaves it. */
export async function moveBalance(
  context: Context,
  customerId: string | null,
  change: Paise,
  cause?: Order | Dispatch,
): Promise<void> {
  // A driver's phone holds no accounts.
  if (!customerId || !change || (context.role !== 'owner' && context.stage !== 'server')) return;
  const customer = await context.need('customers', customerId);
  const { balance } = context.update('customers', customer, { balance: customer.balance + change });
  const order = cause && 'total' in cause ? cause : undefined;
  const dispatch = cause && 'amount' in cause ? cause : undefined;
  const isNewCharge = order ? isOnAccount(order) && !order.paid && change === order.total : dispatch?.rev === 1;
  if (isNewCharge && customer.balance >= 0) return;

  // Only a rise can reopen an order that was settled, and that is rare enough to read them all.
  const stored = await (change > 0 && !isNewCharge
    ? context.read.find('orders', { customerId })
    : openOrders(context, customerId));
  const withCause = <Charge extends Order | Dispatch>(rows: readonly Charge[], own: Charge | undefined): Charge[] =>
    [...rows.filter(({ id }) => id !== own?.id), ...(own ? [own] : [])].filter(
      (row) => !row.deleted && row.customerId === customerId,
    );
  const orders = withCause(stored, order);
  const dues = duesOf(balance, orders, withCause(await context.read.find('dispatches', { customerId }), dispatch));
  for (const each of orders) {
    const paid = dues.get(each.id) === 0;
    if (dues.has(each.id) && paid !== each.paid) context.update('orders', each, { paid });
  }
}
