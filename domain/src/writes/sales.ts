import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, dayField, ifRev, ownId } from '../fields';
import { msg } from '../language/translate';
import type { Paise } from '../numbers';
import { brokenRule } from '../refusal';
import { PAY_METHODS, type Order } from '../tables';
import { awaitsDelivery } from '../unsettled';
import { defineRule, targetAt, type Context } from '../write';
import { readDue } from './balances';
import { changeOrder, nextIdFor, wrongStatus } from './changeOrder';
import { refuseFuture } from './entryAccess';
import { withdrawStop } from './deliveries';
import { bookSale, REFUND } from './income';
import { linesInput, pinLines, placeOrder, type Placed } from './orders';
import { paidByField } from './salesFields';
import { paymentSeen, pinSeen, refuseIfChanged, seenOrder, type Seeing } from './seen';

/** Enters money that came in or went back for an order, and gives what the order has received after that. */
async function book(
  context: Context,
  order: Order,
  amount: Paise,
  payMethod: Order['payMethod'],
  date = context.today,
): Promise<Paise> {
  const { id: orderId, customerId } = order;
  if (amount && payMethod !== 'credit') {
    const id = await nextIdFor(context, 'income', order, amount < 0 ? REFUND : 'payment');
    bookSale(context, { id, date, amount, orderId, customerId, payMethod });
  }
  return order.received + amount;
}

export const recordSale = defineRule({
  roles: OWNER,
  table: 'orders',
  input: z.object({
    payMethod: choiceField(msg('Payment'), PAY_METHODS),
    handedOver: z.boolean().optional(),
    saw: seenOrder.optional(),
    ifRev,
  }),
  async run(context, { payMethod, handedOver, saw, ifRev: rev }): Promise<Seeing<Order>> {
    const order = await targetAt(context, 'orders', rev);
    if (order.status === 'cancelled') throw wrongStatus(order);
    // The charges that the due was worked out from may have left the phone since.
    const due = (context.stage === 'replay' ? saw?.due : undefined) ?? (await readDue(context, order));
    const isPaid = order.paid || (due === 0 && order.total > 0);
    if (isPaid && !handedOver) throw brokenRule('already_paid', msg('This order is already paid.'));
    if (handedOver && order.status !== 'open' && order.status !== 'failed') throw wrongStatus(order, 'handedOver');
    if (!handedOver && order.status === 'failed' && payMethod === 'credit') throw wrongStatus(order, 'handedOver');
    refuseIfChanged(saw, { due, ...order }, 'orders', order);
    const paying = payMethod !== 'credit';
    const sold = await changeOrder(context, order, {
      status: handedOver ? 'delivered' : order.status,
      ...(!isPaid && { payMethod, paid: paying, received: await book(context, order, paying ? due : 0, payMethod) }),
    });
    return { saw: paymentSeen(order, due), ...sold };
  },
  pin: pinSeen,
});

/** Goods that are paid for and taken at once, by nobody in particular. */
export const addCounterSale = defineRule({
  roles: OWNER,
  table: 'orders',
  creates: true,
  input: z.object({ id: ownId, date: dayField.optional(), lines: linesInput, payMethod: paidByField }),
  async run(context, { id, date = context.today, lines, payMethod }): Promise<Placed> {
    refuseFuture(context, date);
    const { asked, ...order } = await placeOrder(context, { id, customerId: null, date, lines });
    const received = await book(context, order, order.total, payMethod, date);
    return { asked, ...(await changeOrder(context, order, { status: 'delivered', paid: true, payMethod, received })) };
  },
  pin: (order) => ({ date: order.date, ...pinLines(order) }),
});

/** A sale at the counter has no stop to correct, so cancelling is how a wrong one is undone. */
export function mayCancel(order: Order): boolean {
  return awaitsDelivery(order) || (order.status === 'delivered' && !order.customerId);
}

export const cancelOrder = defineRule({
  roles: OWNER,
  table: 'orders',
  input: z.object({ saw: seenOrder.optional() }),
  async run(context, { saw }): Promise<Seeing<Order>> {
    const order = await context.need('orders', context.targetId);
    if (!mayCancel(order)) throw wrongStatus(order);
    refuseIfChanged(saw, order, 'orders', order);
    await withdrawStop(context, order, msg('Order cancelled'));
    const received = await book(context, order, -order.received, order.payMethod);
    const cancelled = await changeOrder(context, order, { status: 'cancelled', received });
    return { saw: paymentSeen(order), ...cancelled };
  },
  pin: pinSeen,
});
