import type { Day } from './dates';
import { quantityField } from './fields';
import type { Goods } from './figures';
import { msg, t } from './language/translate';
import { amountFor, readTyped, showMoney, showTyped, type Paise } from './numbers';
import { inEffect } from './schedule';
import type { Order, Price, Product } from './tables';

export const UNIT_NAMES = { litre: msg('Litre'), kg: msg('Kg'), piece: msg('Piece') };

const PER_UNIT = { litre: msg('{{price}} per litre'), kg: msg('{{price}} per kg'), piece: msg('{{price}} per piece') };

export function showPrice(price: Paise, unit: Product['unit'] = 'litre'): string {
  return t(PER_UNIT[unit], { price: showMoney(price) });
}

/** A line of an order or standing order, as a form holds it. */
export interface TypedLine {
  productId: string;
  qty: string;
}

export function linesToType(lines: readonly Goods[]): TypedLine[] {
  return lines.map(({ productId, qty }) => ({ productId, qty: showTyped(qty, 2) }));
}

export function readTypedLines(lines: readonly TypedLine[]): TypedLine[] {
  return lines.map(({ productId, qty }) => ({ productId, qty: readTyped(qty) }));
}

export type OrderLine = Order['lines'][number];

/** What a product costs on a day. An order that stays on its date keeps the prices that it had `before`. */
export function priceFor(productId: string, date: Day, prices: readonly Price[], before?: Order): Price | undefined {
  const own = prices.filter((price) => price.productId === productId);
  const kept = before?.date === date ? before.lines.find((line) => line.productId === productId) : undefined;
  return own.find(({ id }) => id === kept?.priceId) ?? inEffect(own, date);
}

export function lineAt({ productId, id, price }: Pick<Price, 'productId' | 'id' | 'price'>, qty: number): OrderLine {
  return { productId, qty, priceId: id, unitPrice: price, amount: amountFor(qty, price) };
}

const lineQuantity = quantityField(msg('Quantity'));

/** What saving would charge for each line. */
export function quoteLines(
  lines: readonly TypedLine[],
  date: Day,
  prices: readonly Price[],
  before?: Order,
): { unitPrice: Paise | undefined; amount: Paise }[] {
  return readTypedLines(lines).map(({ productId, qty }) => {
    const price = priceFor(productId, date, prices, before);
    return price ? lineAt(price, lineQuantity.safeParse(qty).data ?? 0) : { unitPrice: undefined, amount: 0 };
  });
}
