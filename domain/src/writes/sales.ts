import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, dayField, decimalField, ifRev, optionalText, ownId } from '../fields';
import { msg } from '../language/translate';
import type { Paise } from '../numbers';
import { brokenRule } from '../refusal';
import { PAY_METHODS, type IncomeEntry, type Order } from '../tables';
import { defineRule, derivedId, revise, targetAt, type Context } from '../write';
import { refuseFuture } from './collections';
import { awaitsDelivery, takeFromStock, withdrawStop } from './deliveries';

function book(context: Context, order: Order, amount: Paise, note: 'Refund' | null): void {
  const id = derivedId(order.id, note ?? 'payment');
  context.insert('income', { id, date: context.today, amount, source: 'sale', orderId: order.id, note, rev: 1 });
}

export const recordSale = defineRule({
  roles: OWNER,
  table: 'orders',
  input: z.object({ payMethod: choiceField(msg('Payment'), PAY_METHODS), handedOver: z.boolean().optional(), ifRev }),
  async run(context, { payMethod, handedOver, ifRev: rev }): Promise<Order> {
    const order = await targetAt(context, 'orders', rev);
    if (order.status === 'cancelled') throw brokenRule('wrong_status', msg('This order is cancelled.'));
    if (order.paid) throw brokenRule('already_paid', msg('This order is already paid.'));
    if (handedOver) {
      if (order.status !== 'open')
        throw brokenRule('wrong_status', `This order is already ${order.status}.`, 'handedOver');
      await takeFromStock(context, order);
    }
    const paid = payMethod !== 'credit';
    if (paid) book(context, order, order.total, null);
    return context.update('orders', order, { paid, payMethod, status: handedOver ? 'delivered' : order.status });
  },
});

export const cancelOrder = defineRule({
  roles: OWNER,
  table: 'orders',
  input: z.object({}),
  async run(context): Promise<Order> {
    const order = await context.need('orders', context.targetId);
    if (!awaitsDelivery(order)) throw brokenRule('wrong_status', `This order is already ${order.status}.`);
    await withdrawStop(context, order, 'Order cancelled');
    if (order.paid) book(context, order, -order.total, 'Refund');
    return context.update('orders', order, { status: 'cancelled' });
  },
});

const incomeDetails = z.object({
  date: dayField,
  amount: decimalField(msg('Amount'), 2, 1, 10_000_000_000),
  note: optionalText(msg('Note')),
});

async function otherIncome(context: Context, rev: number | undefined): Promise<IncomeEntry> {
  const entry = await targetAt(context, 'income', rev);
  if (entry.source === 'sale') throw brokenRule('locked', msg('Income from a sale changes only through its order.'));
  return entry;
}

export const addIncome = defineRule({
  roles: OWNER,
  table: 'income',
  creates: true,
  input: incomeDetails.extend({ id: ownId }),
  async run(context, { note = null, ...input }): Promise<IncomeEntry> {
    refuseFuture(context, input.date);
    return context.insert('income', { ...input, note, source: 'other', orderId: null, rev: 1 });
  },
});

export const editIncome = defineRule({
  roles: OWNER,
  table: 'income',
  input: incomeDetails.partial().extend({ ifRev }),
  async run(context, { ifRev: rev, ...changes }): Promise<IncomeEntry> {
    const entry = await otherIncome(context, rev);
    refuseFuture(context, changes.date ?? entry.date);
    return revise(context, 'income', entry, changes);
  },
});

export const deleteIncome = defineRule({
  roles: OWNER,
  table: 'income',
  input: z.object({ ifRev }),
  async run(context, input): Promise<IncomeEntry> {
    return revise(context, 'income', await otherIncome(context, input.ifRev), { deleted: true });
  },
});
