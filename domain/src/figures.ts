import groupBy from 'lodash/groupBy';
import { scale, type Paise, type Percent, type Quantity } from './numbers';
import type { Batch, Collection, Order, Product } from './tables';

export function sumOf<Field extends string>(rows: readonly Record<Field, number>[], field: Field): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** Delivered, or with a sale recorded and neither failed nor cancelled. */
export function isSold({ status, payMethod }: Order): boolean {
  return status === 'delivered' || (payMethod !== null && status !== 'failed' && status !== 'cancelled');
}

export function isOwed(order: Order): boolean {
  return isSold(order) && !order.paid;
}

export function isOnSale({ active, archived }: Product): boolean {
  return active && !archived;
}

export function isLowOnStock(product: Product): boolean {
  return isOnSale(product) && product.onHand <= product.lowStockThreshold;
}

/** Largest debt first. */
export function outstandingByCustomer(
  orders: readonly Order[],
): { customerId: string; amount: Paise; orders: Order[] }[] {
  return Object.entries(groupBy(orders.filter(isOwed), 'customerId'))
    .map(([customerId, owed]) => ({ customerId, amount: sumOf(owed, 'total'), orders: owed }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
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
  batches: readonly Batch[];
  products: readonly Product[];
}): DayFigures {
  const litres = sumOf(day.collections, 'litres');
  return {
    litres,
    sales: sumOf(day.orders.filter(isSold), 'total'),
    activeItems: day.products.filter(isOnSale).length,
    utilisation: litres ? scale(sumOf(day.batches, 'milkLitresUsed'), 1000, litres) : null,
    lowStock: day.products.filter(isLowOnStock),
  };
}
