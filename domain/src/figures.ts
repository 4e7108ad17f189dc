import groupBy from 'lodash/groupBy';
import { scale, type Paise, type Percent, type Quantity } from './numbers';
import type { Batch, Collection, Customer, Dispatch, Order, Product } from './tables';

export interface Goods {
  productId: string;
  qty: Quantity;
}

export function sumOf<Field extends string>(rows: readonly Record<Field, number>[], field: Field): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** Delivered, or with a sale recorded and neither failed nor cancelled. */
export function isSold({ status, payMethod }: Order): boolean {
  return status === 'delivered' || (payMethod !== null && status !== 'failed' && status !== 'cancelled');
}

export function isPaidDirectly({ payMethod }: Order): boolean {
  return payMethod === 'cash' || payMethod === 'upi';
}

/** Adds up the lines of each product. */
export function totalGoods(lines: readonly Goods[]): Goods[] {
  const totals = new Map<string, Quantity>();
  for (const { productId, qty } of lines) totals.set(productId, (totals.get(productId) ?? 0) + qty);
  return [...totals].map(([productId, qty]) => ({ productId, qty }));
}

export function isOnSale({ active, archived }: Product): boolean {
  return active && !archived;
}

export function isLowOnStock(product: Product): boolean {
  return isOnSale(product) && product.onHand <= product.lowStockThreshold;
}

/** Money for a failed order waits for that order, to be delivered again or refunded, and settles no other. */
export function heldForFailed(orders: readonly Order[]): Paise {
  return orders.reduce((sum, { status, received }) => sum + (status === 'failed' ? received : 0), 0);
}

export type Debtor = Customer & { owed: Paise };

/** What is sold and unpaid, largest debt first. `orders` has every failed order. */
export function debtors(customers: readonly Customer[], orders: readonly Order[]): Debtor[] {
  const byCustomer = groupBy(orders, 'customerId');
  return customers
    .map((customer) => ({ owed: customer.balance + heldForFailed(byCustomer[customer.id] ?? []), ...customer }))
    .filter(({ owed }) => owed > 0)
    .sort((a, b) => b.owed - a.owed);
}

export interface DayFigures {
  litres: Quantity;
  sales: Paise;
  activeItems: number;
  /** Null with nothing collected. It can pass 100%. */
  utilisation: Percent | null;
  lowStock: Product[];
}

/** The dashboard, from one day's records and all the products. */
export function dayFigures(day: {
  collections: readonly Collection[];
  orders: readonly Order[];
  dispatches: readonly Dispatch[];
  batches: readonly Batch[];
  products: readonly Product[];
}): DayFigures {
  const litres = sumOf(day.collections, 'litres');
  return {
    litres,
    sales: sumOf(day.orders.filter(isSold), 'total') + sumOf(day.dispatches, 'amount'),
    activeItems: day.products.filter(isOnSale).length,
    utilisation: litres ? scale(sumOf(day.batches, 'milkLitresUsed'), 1000, litres) : null,
    lowStock: day.products.filter(isLowOnStock),
  };
}
