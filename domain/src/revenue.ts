import groupBy from 'lodash/groupBy';
import { addDays, type Day } from './dates';
import { isSold, sumOf } from './figures';
import { scale, type Paise, type Quantity } from './numbers';
import type { Order } from './tables';

/** Each breakdown adds up to `total`. Days come latest first, and the others largest first. */
export interface RevenueBreakdown {
  total: Paise;
  orders: number;
  byDay: { date: Day; orders: number; amount: Paise }[];
  byProduct: { productId: string; qty: Quantity; amount: Paise }[];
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

/** Sold orders only, credit included, by order date. */
export function revenueBreakdown(orders: readonly Order[]): RevenueBreakdown {
  const sold = orders.filter(isSold);
  const sums = (own: Order[]): { orders: number; amount: Paise } => ({
    orders: own.length,
    amount: sumOf(own, 'total'),
  });
  return {
    total: sumOf(sold, 'total'),
    orders: sold.length,
    byDay: Object.entries(groupBy(sold, 'date'))
      .map(([date, own]) => ({ date, ...sums(own) }))
      .sort((a, b) => (a.date < b.date ? 1 : -1)),
    byProduct: productTotals(sold)
      .map(({ productId, qty, amount }) => ({ productId, qty, amount }))
      .sort(largestFirst),
    byCustomer: Object.entries(groupBy(sold, 'customerId'))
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
