import { z } from 'zod';
import { OWNER } from '../access';
import { choiceField, idField, MOST, ownId, quantityField, textField } from '../fields';
import { msg, phrase } from '../language/translate';
import type { Quantity } from '../numbers';
import { brokenRule, Refusal } from '../refusal';
import { UNITS, type Product, type Row } from '../tables';
import { defineRule, derivedId, type Context } from '../write';

type Movement = Row<'movements'>;

export const productField = idField(msg('Choose a product.'));
/** The unit that the user saw beside the figure. */
export const seenUnit = choiceField(msg('Unit'), UNITS).optional();

/** A rule's result with its product's unit, for `pinUnit`. */
export type InUnit<Result> = Result & Pick<Product, 'unit'>;
export const pinUnit = ({ unit }: InUnit<unknown>): InUnit<unknown> => ({ unit });

/** The product that a figure was given for, if it still has the unit that the user saw. */
export async function needProduct(
  context: Context,
  { productId, unit }: { productId: string; unit?: Product['unit'] },
  field = 'productId',
): Promise<Product> {
  const product = await context.need('products', productId, field);
  if (!unit || unit === product.unit) return product;
  const said = phrase('The unit of {{name}} was changed after this was saved.', { name: product.name });
  throw new Refusal(409, 'unit_changed', said, field);
}

export function isPartOfPiece({ unit }: Product, qty: Quantity): boolean {
  return unit === 'piece' && qty % 100 !== 0;
}

export function refusePartOfPiece(product: Product, qty: Quantity, field: string): void {
  if (isPartOfPiece(product, qty)) throw brokenRule('bad_value', msg('Pieces must be a whole number.'), field);
}

/** The only way that `onHand` changes. It guards the stock, and raises an alert once for each crossing. */
export function moveStock(
  context: Context,
  product: Product,
  change: Quantity,
  source: Pick<Movement, 'id' | 'kind' | 'refId' | 'reason'>,
  isGuarded = true,
): Movement {
  if (isGuarded && product.onHand + change < 0) throw brokenRule('not_enough_stock', msg('Not enough stock'));
  const onHand = Math.max(0, product.onHand + change);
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
  context.update('products', product, {
    onHand,
    unitFixed: true,
    alertArmed: !isLow || (product.alertArmed && !fires),
  });
  return context.insert('movements', { ...source, productId: product.id, change, at: context.madeAt });
}

export const adjustStock = defineRule({
  roles: OWNER,
  table: 'movements',
  creates: true,
  input: z.object({
    id: ownId,
    productId: productField,
    change: quantityField(msg('Change'), -MOST).refine((change) => change !== 0, msg('Change cannot be zero.')),
    reason: textField(msg('Reason')),
    unit: seenUnit,
  }),
  async run(context, { id, change, reason, ...asked }): Promise<InUnit<Movement>> {
    const product = await needProduct(context, asked);
    // Stock that already has part of a piece can be made whole.
    if (isPartOfPiece(product, change)) refusePartOfPiece(product, product.onHand + change, 'change');
    const movement = moveStock(context, product, change, { id, kind: 'adjustment', refId: null, reason });
    return { unit: product.unit, ...movement };
  },
  pin: pinUnit,
});
