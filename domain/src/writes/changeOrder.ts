import difference from 'lodash/difference';
import union from 'lodash/union';
import { isPaidDirectly, isSold, totalGoods, type Goods } from '../figures';
import { msg } from '../language/translate';
import { brokenRule, type Refusal } from '../refusal';
import type { Order, Table } from '../tables';
import { derivedId, withChanges, type Context } from '../write';
import { moveBalance, owedOn } from './balances';
import { moveStock } from './stock';

const MOST_FORMER_IDS = 200;

const WRONG_STATUS: Record<Order['status'], string> = {
  open: msg('This order is not assigned.'),
  assigned: msg('This order is already assigned.'),
  delivered: msg('This order is already delivered.'),
  failed: msg('This order has failed. Hand it over, or assign it again.'),
  cancelled: msg('This order is already cancelled.'),
};

export function wrongStatus({ status }: Order, field?: string): Refusal {
  return brokenRule('wrong_status', WRONG_STATUS[status], field);
}

const handedOver = ({ status, lines }: Order): Goods[] => (status === 'delivered' ? lines : []);
const idsIn = ({ customerId, lines }: Order): string[] =>
  [customerId ?? [], lines.map((line) => line.productId)].flat();

/** An order can leave stock, or be paid, again after that was undone. Each time takes the next id. */
export async function nextIdFor({ read }: Context, table: Table, order: Order, what: string): Promise<string> {
  let id = derivedId(order.id, what);
  while (await read.get(table, id)) id = derivedId(id, what);
  return id;
}

/** The only way that an order changes. Stock and the customer's balance move by the difference, whatever it was. */
export async function changeOrder(
  context: Context,
  before: Order,
  changes: Partial<Order>,
  isGuarded = true,
): Promise<Order> {
  const next = withChanges(before, changes);
  // What the account had paid goes back to it.
  if (!isPaidDirectly(next) && !isSold(next)) next.paid = false;
  const dropped = before.assignmentId ? difference(idsIn(before), idsIn(next)) : [];
  if (dropped.length > 0) next.formerIds = union(before.formerIds, dropped).slice(-MOST_FORMER_IDS);
  const order = context.update('orders', before, next);

  const taken = handedOver(order).map(({ productId, qty }) => ({ productId, qty: -qty }));
  for (const { productId, qty } of totalGoods([...handedOver(before), ...taken])) {
    if (!qty) continue;
    const id = await nextIdFor(context, 'movements', order, productId);
    const source = { id, kind: 'sale', refId: order.id, reason: null } as const;
    moveStock(context, await context.need('products', productId), qty, source, isGuarded);
  }

  const hasMoved = before.customerId !== order.customerId;
  if (hasMoved) await moveBalance(context, before.customerId, -owedOn(before), order);
  await moveBalance(context, order.customerId, owedOn(order) - (hasMoved ? 0 : owedOn(before)), order);
  return context.need('orders', order.id);
}
