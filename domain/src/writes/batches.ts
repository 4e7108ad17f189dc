import { z } from 'zod';
import { OWNER } from '../access';
import { dayField, ifRev, optionalText, ownId, quantityField } from '../fields';
import { msg } from '../language/translate';
import type { Quantity } from '../numbers';
import type { Batch } from '../tables';
import { defineRule, derivedId, revise, targetAt, type Context } from '../write';
import { refuseFuture } from './entryAccess';
import { moveStock, needProduct, pinUnit, productField, refusePartOfPiece, seenUnit, type InUnit } from './stock';

const details = z.object({
  date: dayField,
  milkLitresUsed: quantityField(msg('Milk used')),
  qtyProduced: quantityField(msg('Quantity produced')),
  note: optionalText(msg('Note')),
});

async function stockBatch(context: Context, batch: Batch, change: Quantity): Promise<Batch> {
  const product = await context.need('products', batch.productId, 'productId');
  if (change && !batch.deleted) refusePartOfPiece(product, batch.qtyProduced, 'qtyProduced');
  if (change)
    moveStock(context, product, change, {
      id: derivedId(batch.id, batch.rev),
      kind: 'production',
      refId: batch.id,
      reason: null,
    });
  return batch;
}

export const addBatch = defineRule({
  roles: OWNER,
  table: 'batches',
  creates: true,
  input: details.extend({ id: ownId, productId: productField, unit: seenUnit }),
  async run(context, { note = null, unit, ...input }): Promise<InUnit<Batch>> {
    refuseFuture(context, input.date);
    const product = await needProduct(context, { productId: input.productId, unit });
    const batch = context.insert('batches', { ...input, note, rev: 1 });
    return { unit: product.unit, ...(await stockBatch(context, batch, input.qtyProduced)) };
  },
  pin: pinUnit,
});

export const editBatch = defineRule({
  roles: OWNER,
  table: 'batches',
  input: details.partial().extend({ ifRev }),
  async run(context, { ifRev: rev, ...changes }): Promise<Batch> {
    const before = await targetAt(context, 'batches', rev);
    const batch = revise(context, 'batches', before, changes);
    refuseFuture(context, batch.date);
    return stockBatch(context, batch, batch.qtyProduced - before.qtyProduced);
  },
});

export const deleteBatch = defineRule({
  roles: OWNER,
  table: 'batches',
  input: z.object({ ifRev }),
  async run(context, input): Promise<Batch> {
    const batch = await targetAt(context, 'batches', input.ifRev);
    return stockBatch(context, revise(context, 'batches', batch, { deleted: true }), -batch.qtyProduced);
  },
});
