import { z } from 'zod';
import { OWNER } from '../access';
import { idField, ifRev, LIMITS, nameField, optionalText, ownId, quantityField, textField } from '../fields';
import { msg } from '../language/translate';
import type { Customer } from '../tables';
import { defineRule, revise, targetAt, type Context } from '../write';

export const lineInput = z.object({
  productId: idField(msg('Choose a product.')),
  qty: quantityField(msg('Quantity')),
});
export const TOO_MANY_LINES = `An order can have at most ${LIMITS.orderLines} lines.`;

const details = z.object({
  name: nameField(msg('Name')),
  address: textField(msg('Address')),
  phone: optionalText(msg('Phone'), LIMITS.name),
  standingOrder: z.array(lineInput).max(LIMITS.orderLines, TOO_MANY_LINES).optional(),
});

async function checkProducts(context: Context, lines: Customer['standingOrder'] = []): Promise<void> {
  for (const [index, { productId }] of lines.entries())
    await context.need('products', productId, `standingOrder.${index}.productId`);
}

export const addCustomer = defineRule({
  roles: OWNER,
  table: 'customers',
  creates: true,
  input: details.extend({ id: ownId }),
  async run(context, { phone = null, standingOrder = [], ...input }): Promise<Customer> {
    await checkProducts(context, standingOrder);
    return context.insert('customers', { ...input, phone, standingOrder, archived: false, rev: 1 });
  },
});

export const editCustomer = defineRule({
  roles: OWNER,
  table: 'customers',
  input: details.extend({ archived: z.boolean(), ifRev }).partial(),
  async run(context, { ifRev: rev, ...changes }): Promise<Customer> {
    const customer = await targetAt(context, 'customers', rev);
    await checkProducts(context, changes.standingOrder);
    return revise(context, 'customers', customer, changes);
  },
});

export const deleteCustomer = defineRule({
  roles: OWNER,
  table: 'customers',
  input: z.object({ ifRev }),
  async run(context, input): Promise<Customer> {
    const customer = await targetAt(context, 'customers', input.ifRev);
    const [order] = await context.read.find('orders', { customerId: customer.id }, 1);
    return revise(context, 'customers', customer, order ? { archived: true } : { deleted: true });
  },
});
