import groupBy from 'lodash/groupBy';
import { addDays, type Day } from './dates';
import { isSold, sumOf } from './figures';
import { scale, type Paise, type Quantity } from './numbers';
import type { Dispatch, Order } from './tables';

/** Each breakdown adds up to `total`. Days come latest first, and the others largest first. */
export interface RevenueBreakdown {
  total: Paise;
  orders: number;
  byDay: { date: Day; orders: number; amount: Paise }[];
  byProduct: { productId: string; qty: Quantity; amount: Paise }[];
  /** Milk sent in bulk is no product, so `byProduct` needs this to add up. */
  dispatched: { litres: Quantity; amount: Paise };
  /** Sales at the counter have an empty id. */
  byCustomer: { customerId: string; orders: number; amount: Paise }[];
}

const largestFirst = (a: { amount: Paise }, b: { amount: Paise }): number => b.amount - a.amount;

function productTotals(orders: readonly Order[]): (RevenueBreakdown['byProduct'][number] & { orders: number })[] {
  const lines = orders.flatMap((order) => order.lines.map((line) => ({ ...line, orderId: order.id })));
  return Object.entries(groupBy(lines, 'productId')).map(([productId, own]) => ({
    productId,
    orders: new Set(own.map(({ orderId }) => orderId)).size,
    qty: sumOf(own, 'qty'),
    amount: sumOf(own, 'amount'),
  }));
}

/** Sold orders, credit included, by order date. A dispatch counts as one. */
export function revenueBreakdown(orders: readonly Order[], dispatches: readonly Dispatch[]): RevenueBreakdown {
  const soldOrders = orders.filter(isSold);
  const sold = [
    ...soldOrders,
    ...dispatches.map(({ date, customerId, amount }) => ({ date, customerId, total: amount })),
  ];
  const sums = (own: typeof sold): { orders: number; amount: Paise } => ({
    orders: own.length,
    amount: sumOf(own, 'total'),
  });
  return {
    total: sumOf(sold, 'total'),
    orders: sold.length,
    byDay: Object.entries(groupBy(sold, 'date'))
      .map(([date, own]) => ({ date, ...sums(own) }))
      .sort((a, b) => (a.date < b.date ? 1 : -1)),
    byProduct: productTotals(soldOrders)
      .map(({ productId, qty, amount }) => ({ productId, qty, amount }))
      .sort(largestFirst),
    dispatched: { litres: sumOf(dispatches, 'litres'), amount: sumOf(dispatches, 'amount') },
    byCustomer: Object.entries(groupBy(sold, ({ customerId }) => customerId ?? ''))
      .map(([customerId, own]) => ({ customerId, ...sums(own) }))
      .sort(largestFirst),
  };
}

export const PATTERN_DAYS = 30;

export interface OrderPatterns {
  /** Over the 30 days that end today, most-ordered first. */
  dailyAverages: { productId: string; qty: Quantity }[];
  /** In the most orders of those days, since litres and pieces cannot be compared. A tie goes by value. */
  mostOrderedProductId: string | null;
  /** Of any order given, however old, or placed ahead. */
  lastOrderDate: Day | null;
}

/** What one customer asks for. Cancelled orders do not count. */
export function orderPatterns(orders: readonly Order[], today: Day): OrderPatterns {
  const placed = orders.filter(({ status }) => status !== 'cancelled');
  const from = addDays(today, 1 - PATTERN_DAYS);
  const products = productTotals(placed.filter(({ date }) => date >= from && date <= today)).sort(
    (a, b) => b.orders - a.orders || largestFirst(a, b),
  );
  return {
    dailyAverages: products.map(({ productId, qty }) => ({ productId, qty: scale(qty, 1, PATTERN_DAYS) })),
    mostOrderedProductId: products[0]?.productId ?? null,
    lastOrderDate: placed.reduce<Day | null>((last, { date }) => (last && last > date ? last : date), null),
  };
}
