import { z } from 'zod';
import { OWNER } from '../access';
import { dayField, ifRev, LIMITS, nameField, optionalText, ownId, textField } from '../fields';
import { msg } from '../language/translate';
import { brokenRule } from '../refusal';
import type { Customer } from '../tables';
import { defineRule, revise, targetAt, type Context } from '../write';
import { moveBalance } from './balances';
import { needDriver } from './deliveries';
import { driverField, HIGHEST_SUM, lineInput, moneyField, TOO_MANY_LINES } from './salesFields';
import { refusePartOfPiece } from './stock';

const BAD_STOP = msg('The stop must be a whole number up to 99,999.');

const customerInput = z.object({
  name: nameField(msg('Name')),
  address: textField(msg('Address')),
  phone: optionalText(msg('Phone'), LIMITS.name),
  standingOrder: z.array(lineInput).max(LIMITS.orderLines, TOO_MANY_LINES).optional(),
  driverId: driverField.nullish(),
  stop: z.int({ error: BAD_STOP }).min(0, BAD_STOP).max(99_999, BAD_STOP).nullish(),
  pausedFrom: dayField.nullish(),
  pausedTo: dayField.nullish(),
  openingBalance: moneyField(msg('Opening balance'), -HIGHEST_SUM).optional(),
});

/** Checks a customer as a write has left them, and puts any change of their opening balance on their account. */
async function accept(context: Context, customer: Customer, before?: Customer): Promise<Customer> {
  const { id, standingOrder, driverId, pausedFrom, pausedTo, openingBalance } = customer;
  for (const [index, { productId, qty }] of standingOrder === before?.standingOrder ? [] : standingOrder.entries()) {
    const product = await context.need('products', productId, `standingOrder.${index}.productId`);
    refusePartOfPiece(product, qty, `standingOrder.${index}.qty`);
  }
  if (driverId && driverId !== before?.driverId) await needDriver(context, driverId, 'driverId');
  if (pausedFrom && pausedTo && pausedTo < pausedFrom)
    throw brokenRule('bad_range', msg('The last day away must not be before the first.'), 'pausedTo');
  if (before) await moveBalance(context, id, openingBalance - before.openingBalance);
  return context.need('customers', id);
}

export const addCustomer = defineRule({
  roles: OWNER,
  table: 'customers',
  creates: true,
  // As for a supplier, another phone may have imported the same row.
  input: customerInput.extend({ id: ownId, fromList: z.boolean().optional() }),
  mayExist: ({ fromList }) => !!fromList,
  async run(context, { fromList, phone = null, standingOrder = [], openingBalance = 0, ...input }): Promise<Customer> {
    const earlier = fromList ? await context.read.get('customers', input.id) : undefined;
    if (earlier && !earlier.deleted) return earlier;
    const { id, name, address, driverId = null, stop = null, pausedFrom = null, pausedTo = null } = input;
    const round = { standingOrder, driverId, stop, pausedFrom, pausedTo };
    const account = { openingBalance, balance: openingBalance };
    const values = { id, name, address, phone, archived: false, rev: 1, ...round, ...account };
    const revived = earlier && revise(context, 'customers', earlier, { ...values, deleted: false });
    return accept(context, revived ?? context.insert('customers', values));
  },
});

export const editCustomer = defineRule({
  roles: OWNER,
  table: 'customers',
  input: customerInput.extend({ archived: z.boolean(), ifRev }).partial(),
  async run(context, { ifRev: rev, ...changes }): Promise<Customer> {
    const before = await targetAt(context, 'customers', rev);
    return accept(context, revise(context, 'customers', before, changes), before);
  },
});

export const deleteCustomer = defineRule({
  roles: OWNER,
  table: 'customers',
  input: z.object({ ifRev }),
  async run(context, input): Promise<Customer> {
    const customer = await targetAt(context, 'customers', input.ifRev);
    let hasRecords = customer.balance !== 0;
    for (const table of ['orders', 'dispatches', 'income'] as const)
      hasRecords ||= (await context.read.find(table, { customerId: customer.id }, 1)).length > 0;
    return revise(context, 'customers', customer, hasRecords ? { archived: true } : { deleted: true });
  },
});
