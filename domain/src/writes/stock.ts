import { z } from 'zod';
import { OWNER } from '../access';
import { idField, MOST, ownId, quantityField, textField } from '../fields';
import { msg } from '../language/translate';
import type { Quantity } from '../numbers';
import { brokenRule } from '../refusal';
import type { Product, Row } from '../tables';
import { defineRule, derivedId, type Context } from '../write';

type Movement = Row<'movements'>;

/** The only way that `onHand` changes. It guards the stock, and raises an alert once for each crossing. */
export function moveStock(
  context: Context,
  product: Product,
  change: Quantity,
  source: Pick<Movement, 'id' | 'kind' | 'refId' | 'reason'>,
): Movement {
  const onHand = product.onHand + change;
  if (onHand < 0) throw brokenRule('not_enough_stock', msg('Not enough stock'));
  const isLow = onHand <= product.lowStockThreshold;
  const fires = change < 0 && isLow && product.alertArmed;
  if (fires) {
    const alert = {
      productId: product.id,
      date: context.today,
      at: context.madeAt,
      onHand,
      threshold: product.lowStockThreshold,
    };
    context.insert('alerts', { id: derivedId(source.id, 'alert'), ...alert });
  }
  context.update('products', product, { onHand, alertArmed: !isLow || (product.alertArmed && !fires) });
  return context.insert('movements', { ...source, productId: product.id, change, at: context.madeAt });
}

export const adjustStock = defineRule({
  roles: OWNER,
  table: 'movements',
  creates: true,
  input: z.object({
    id: ownId,
    productId: idField(msg('Choose a product.')),
    change: quantityField(msg('Change'), -MOST).refine((change) => change !== 0, msg('Change cannot be zero.')),
    reason: textField(msg('Reason')),
  }),
  async run(context, { id, productId, change, reason }): Promise<Movement> {
    return moveStock(context, await context.need('products', productId, 'productId'), change, {
      id,
      kind: 'adjustment',
      refId: null,
      reason,
    });
  },
});
