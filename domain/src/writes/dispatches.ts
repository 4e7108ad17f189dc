import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, dayField, decimalField, ifRev, ownId, quantityField } from '../fields';
import { msg } from '../language/translate';
import { MILK_TYPES, type Dispatch } from '../tables';
import { defineRule, revise, targetAt, type Context } from '../write';
import { moveBalance } from './balances';
import { refuseFuture } from './entryAccess';
import { customerField, moneyField } from './salesFields';

export const dispatchInput = z.object({
  customerId: customerField,
  date: dayField,
  milkType: choiceField(msg('Milk type'), MILK_TYPES),
  litres: quantityField(msg('Litres')),
  fatPct: decimalField(msg('Fat %'), 1, 1, 150).nullish(),
  snfPct: decimalField(msg('SNF %'), 1, 1, 150).nullish(),
  rate: decimalField(msg('Rate'), 2, 1, 99_999).nullish(),
  amount: moneyField(msg('Amount')),
});

/** Moves the buyer's account by the difference from what the dispatch was `before`. */
async function charge(context: Context, dispatch: Dispatch, before?: Dispatch): Promise<Dispatch> {
  const { customerId, date, deleted, amount } = dispatch;
  await context.need('customers', customerId, 'customerId');
  if (date !== before?.date) refuseFuture(context, date);
  const isSameBuyer = before?.customerId === customerId;
  if (before && !isSameBuyer) await moveBalance(context, before.customerId, -before.amount, dispatch);
  await moveBalance(context, customerId, (deleted ? 0 : amount) - (isSameBuyer ? before.amount : 0), dispatch);
  return dispatch;
}

export const addDispatch = defineRule({
  roles: OWNER,
  table: 'dispatches',
  creates: true,
  input: dispatchInput.extend({ id: ownId }),
  run: (context, { fatPct = null, snfPct = null, rate = null, ...input }): Promise<Dispatch> =>
    charge(context, context.insert('dispatches', { fatPct, snfPct, rate, rev: 1, ...input })),
});

export const editDispatch = defineRule({
  roles: OWNER,
  table: 'dispatches',
  input: dispatchInput.partial().extend({ ifRev }),
  async run(context, { ifRev: rev, ...changes }): Promise<Dispatch> {
    const before = await targetAt(context, 'dispatches', rev);
    return charge(context, revise(context, 'dispatches', before, changes), before);
  },
});

export const deleteDispatch = defineRule({
  roles: OWNER,
  table: 'dispatches',
  input: z.object({ ifRev }),
  async run(context, input): Promise<Dispatch> {
    const before = await targetAt(context, 'dispatches', input.ifRev);
    return charge(context, revise(context, 'dispatches', before, { deleted: true }), before);
  },
});
