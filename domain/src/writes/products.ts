import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, dayField, decimalField, ifRev, nameField, ownId, quantityField } from '../fields';
import { msg } from '../language/translate';
import { brokenRule } from '../refusal';
import { nextRank } from '../schedule';
import { UNITS, type Price, type Product } from '../tables';
import { defineRule, revise, targetAt } from '../write';
import { needProduct, pinUnit, productField, seenUnit, type InUnit } from './stock';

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
    const fresh = { active: true, archived: false, onHand: 0, alertArmed: true, unitFixed: false, rev: 1 };
    return context.insert('products', { ...input, ...fresh });
  },
});

export const editProduct = defineRule({
  roles: OWNER,
  table: 'products',
  input: details.extend({ active: z.boolean(), archived: z.boolean(), ifRev }).partial(),
  async run(context, { ifRev: rev, ...changes }): Promise<Product> {
    const product = await targetAt(context, 'products', rev);
    if (product.unitFixed && (changes.unit ?? product.unit) !== product.unit)
      throw brokenRule('unit_fixed', msg('The unit cannot change once a product has stock or orders.'), 'unit');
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
    const hasRecords =
      product.unitFixed ||
      (await read.find('prices', { productId }, 1)).length > 0 ||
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
    productId: productField,
    price: decimalField(msg('Price'), 2, 1, 10_000_000),
    effectiveFrom: dayField,
    unit: seenUnit,
  }),
  async run(context, { unit, ...input }): Promise<InUnit<Price>> {
    const { productId, effectiveFrom } = input;
    const product = await needProduct(context, { productId, unit });
    const rank = nextRank(await context.read.find('prices', { productId, effectiveFrom }), context);
    return { unit: product.unit, ...context.insert('prices', { ...input, rank }) };
  },
  pin: pinUnit,
});
