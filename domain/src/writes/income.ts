import { z } from 'zod';
import { OWNER } from '../access';
import { dayField, ifRev, optionalText, ownId } from '../fields';
import { msg } from '../language/translate';
import { brokenRule } from '../refusal';
import type { IncomeEntry } from '../tables';
import { defineRule, derivedId, revise, targetAt, type Context } from '../write';
import { moveBalance } from './balances';
import { refuseFuture } from './entryAccess';
import { moneyField, paidByField } from './salesFields';

export const REFUND = msg('Refund');

/** Money from a customer, or below zero a refund to one. */
export function bookSale(
  context: Context,
  entry: Pick<IncomeEntry, 'id' | 'date' | 'amount' | 'orderId' | 'customerId' | 'payMethod'>,
): IncomeEntry {
  const note = entry.amount < 0 ? REFUND : null;
  return context.insert('income', { source: 'sale', note, takenBack: false, rev: 1, ...entry });
}

export const takePayment = defineRule({
  roles: OWNER,
  table: 'income',
  creates: true,
  input: z.object({ id: ownId, date: dayField, amount: moneyField(msg('Amount')), payMethod: paidByField }),
  async run(context, input): Promise<IncomeEntry> {
    const { id: customerId } = await context.need('customers', context.targetId);
    refuseFuture(context, input.date);
    await moveBalance(context, customerId, -input.amount);
    return bookSale(context, { customerId, orderId: null, ...input });
  },
});

export function mayTakeBack({ customerId, orderId, amount, takenBack }: IncomeEntry): boolean {
  return !!customerId && !orderId && amount > 0 && !takenBack;
}

export const takeBackPayment = defineRule({
  roles: OWNER,
  table: 'income',
  input: z.object({}),
  async run(context): Promise<IncomeEntry> {
    const payment = await context.need('income', context.targetId);
    if (payment.takenBack) throw brokenRule('already_taken_back', msg('This payment was already taken back.'));
    if (!mayTakeBack(payment)) throw brokenRule('not_a_payment', msg('Only a payment on account can be taken back.'));
    const { id, amount, customerId, payMethod } = payment;
    await moveBalance(context, customerId, amount);
    const refund = { id: derivedId(id, 'refund'), date: context.today, amount: -amount };
    bookSale(context, { customerId, orderId: null, payMethod, ...refund });
    return revise(context, 'income', payment, { takenBack: true });
  },
});

const details = z.object({ date: dayField, amount: moneyField(msg('Amount')), note: optionalText(msg('Note')) });

async function otherIncome(context: Context, rev: number | undefined): Promise<IncomeEntry> {
  const entry = await targetAt(context, 'income', rev);
  if (entry.source === 'other') return entry;
  throw brokenRule('locked', msg('Income from a sale changes only through its order, or by taking the payment back.'));
}

export const addIncome = defineRule({
  roles: OWNER,
  table: 'income',
  creates: true,
  input: details.extend({ id: ownId }),
  async run(context, { note = null, ...input }): Promise<IncomeEntry> {
    refuseFuture(context, input.date);
    const noSale = { orderId: null, customerId: null, payMethod: null, takenBack: false };
    return context.insert('income', { note, source: 'other', rev: 1, ...noSale, ...input });
  },
});

export const editIncome = defineRule({
  roles: OWNER,
  table: 'income',
  input: details.partial().extend({ ifRev }),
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
