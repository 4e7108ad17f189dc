import type { Day } from './dates';
import { quantityField } from './fields';
import { msg } from './language/translate';
import { amountFor, readTyped, showTyped, type Paise, type Quantity } from './numbers';
import { inEffect } from './schedule';
import type { Order, Price } from './tables';

/** A line of an order or standing order, as a form holds it. */
export interface TypedLine {
  productId: string;
  qty: string;
}

export function linesToType(lines: readonly { productId: string; qty: Quantity }[]): TypedLine[] {
  return lines.map(({ productId, qty }) => ({ productId, qty: showTyped(qty, 2) }));
}

export function readTypedLines(lines: readonly TypedLine[]): TypedLine[] {
  return lines.map(({ productId, qty }) => ({ productId, qty: readTyped(qty) }));
}

export interface LineQuote {
  unitPrice: Paise | undefined;
  amount: Paise;
}

const lineQuantity = quantityField(msg('Quantity'));

/** What saving would charge for each line. An order that stays on its date keeps the prices that it has. */
export function quoteLines(
  lines: readonly TypedLine[],
  date: Day,
  prices: readonly Price[],
  before?: Order,
): LineQuote[] {
  const kept = before?.date === date ? before.lines : [];
  return readTypedLines(lines).map(({ productId, qty }) => {
    const isOwn = (other: { productId: string }): boolean => other.productId === productId;
    const unitPrice = kept.find(isOwn)?.unitPrice ?? inEffect(prices.filter(isOwn), date)?.price;
    return { unitPrice, amount: amountFor(lineQuantity.safeParse(qty).data ?? 0, unitPrice ?? 0) };
  });
}
