// A write on an order carries what its maker saw, as `saw`. Without that it acts on the order as it stands.
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { choiceField, idField, LIMITS } from '../fields';
import { msg } from '../language/translate';
import { toFixed, type Paise } from '../numbers';
import { conflict } from '../refusal';
import { OUTCOMES, PAY_METHODS, type Order, type Row, type Table } from '../tables';
import { customerField, lineInput, moneyField, TOO_MANY_LINES } from './salesFields';

export const seenOrder = z.object({
  customerId: customerField.nullable(),
  lines: z
    .array(lineInput.extend({ priceId: idField(msg('Name a price.')) }))
    .min(1)
    .max(LIMITS.orderLines, TOO_MANY_LINES),
  total: moneyField(msg('Total'), 0),
  /** Of the stop, for a correction. */
  outcome: choiceField(msg('Outcome'), OUTCOMES).optional(),
  /** Drivers see no payment, so these are only for a sale or a cancellation. */
  payMethod: choiceField(msg('Payment'), PAY_METHODS).nullish(),
  due: moneyField(msg('Due'), 0).optional(),
});

export type SeenOrder = z.output<typeof seenOrder>;
export type Saw = z.input<typeof seenOrder>;

/** A rule's result with the order that it acted on, for `pinSeen`. */
export type Seeing<Result> = Result & { saw: Saw };
export const pinSeen = ({ saw }: Seeing<unknown>): Seeing<unknown> => ({ saw });

export function goodsSeen({ customerId, lines, total }: Order): Saw {
  const shown = lines.map(({ productId, qty, priceId }) => ({ productId, qty: toFixed(qty, 2), priceId }));
  return { customerId, lines: shown, total: toFixed(total, 2) };
}

export function paymentSeen(order: Order, due?: Paise): Saw {
  return { payMethod: order.payMethod, ...(due !== undefined && { due: toFixed(due, 2) }), ...goodsSeen(order) };
}

/** `current` is the record that the write was aimed at. */
export function refuseIfChanged<T extends Table>(
  saw: SeenOrder | undefined,
  order: Order & { due?: Paise },
  table: T,
  current: Row<T>,
): void {
  if (!saw) return;
  const goodsIn = ({ customerId, total, lines }: SeenOrder): unknown[] => [
    customerId,
    total,
    lines.map(({ productId, qty }) => `${productId} ${qty}`).sort(),
  ];
  if (!isEqual(goodsIn(saw), goodsIn(order)))
    throw conflict('order_changed', msg('Somebody changed this order first.'), table, current);
  if ((['payMethod', 'due'] as const).some((name) => saw[name] !== undefined && saw[name] !== order[name]))
    throw conflict('order_changed', msg('Somebody recorded a payment or sale for this order first.'), table, current);
}
