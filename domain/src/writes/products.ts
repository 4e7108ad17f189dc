import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, dayField, decimalField, idField, ifRev, nameField, ownId, quantityField } from '../fields';
import { msg } from '../language/translate';
import { nextRank } from '../schedule';
import { UNITS, type Price, type Product } from '../tables';
import { defineRule, revise, targetAt } from '../write';

const details = z.object({
  name: nameField(msg('Name')),
  unit: choiceField(msg('Unit'), UNITS),
  lowStockThreshold: quantityField(msg('Low-stock threshold'), 0),
});

export const addProduct = defineRule({
  roles: OWNER,
  table: 'products',
  creates: true,
  input: details.extend({ id: ownId }),
  async run(context, input): Promise<Product> {
    return context.insert('products', { ...input, active: true, archived: false, onHand: 0, alertArmed: true, rev: 1 });
  },
});

export const editProduct = defineRule({
  roles: OWNER,
  table: 'products',
  input: details.extend({ active: z.boolean(), archived: z.boolean(), ifRev }).partial(),
  async run(context, { ifRev: rev, ...changes }): Promise<Product> {
    const product = await targetAt(context, 'products', rev);
    const alertArmed = product.alertArmed || product.onHand > (changes.lowStockThreshold ?? product.lowStockThreshold);
    return revise(context, 'products', product, { ...changes, alertArmed });
  },
});

export const deleteProduct = defineRule({
  roles: OWNER,
  table: 'products',
  input: z.object({ ifRev }),
  async run(context, input): Promise<Product> {
    const { read, targetId: productId } = context;
    const product = await targetAt(context, 'products', input.ifRev);
    // Nothing is ordered without a price, so a price stands for its orders too.
    const hasRecords =
      product.onHand !== 0 ||
      (await read.find('prices', { productId }, 1)).length > 0 ||
      (await read.find('movements', { productId }, 1)).length > 0 ||
      (await read.find('customers', {})).some(({ standingOrder }) =>
        standingOrder.some((line) => line.productId === productId),
      );
    return revise(context, 'products', product, hasRecords ? { archived: true } : { deleted: true });
  },
});

export const addPrice = defineRule({
  roles: OWNER,
  table: 'prices',
  creates: true,
  input: z.object({
    id: ownId,
    productId: idField(msg('Choose a product.')),
    price: decimalField(msg('Price'), 2, 1, 10_000_000),
    effectiveFrom: dayField,
  }),
  async run(context, input): Promise<Price> {
    const { productId, effectiveFrom } = input;
    await context.need('products', productId, 'productId');
    return context.insert('prices', {
      ...input,
      rank: nextRank(await context.read.find('prices', { productId, effectiveFrom })),
    });
  },
});
