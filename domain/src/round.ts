// The day's round: which standing orders become orders. The screen previews it, and the server follows it for a bare date.
import maxBy from 'lodash/maxBy';
import type { Day } from './dates';
import { isOnSale, totalGoods, type Goods } from './figures';
import { msg, phrase, type Phrase } from './language/translate';
import { priceFor } from './lines';
import { scale, type Quantity } from './numbers';
import type { Batch, Customer, Member, Order, Price, Product } from './tables';
import { derivedId } from './write';
import { mayDeliver } from './writes/deliveries';
import { isPartOfPiece } from './writes/stock';

export interface Round {
  orders: {
    customerId: string;
    driverId: string | null;
    lines: (Goods & { priceId: string; unit: Product['unit'] })[];
  }[];
  /** Customers who get no order. */
  skipped: { customerId: string; why: Phrase }[];
  /** Products that are left out of an order that is made. */
  leftOut: Round['skipped'];
}

export const ALREADY_ORDERED = msg('Already has an order for this day');

function isPaused({ pausedFrom, pausedTo }: Customer, date: Day): boolean {
  return !!(pausedFrom ?? pausedTo) && (pausedFrom ?? date) <= date && date <= (pausedTo ?? date);
}

/** Every phone derives the same ids. An order that has moved keeps its id, and the day's next one takes the next. */
export function standingId(customerId: string, date: Day, moved: number): string {
  return moved ? derivedId(customerId, date, moved) : derivedId(customerId, date);
}

/** Gives a test of why a customer gets no standing order on a day, from that day's orders. */
export function skipTest(date: Day, orders: readonly Order[]): (customer: Customer) => string | undefined {
  // Cancelling a standing order says that none is wanted that day. Cancelling any other does not.
  const counts = ({ id, status, customerId }: Order): boolean =>
    status !== 'cancelled' || id === standingId(customerId ?? '', date, 0);
  const served = new Set(orders.filter(counts).map(({ customerId }) => customerId));
  return (customer) => {
    if (customer.deleted || customer.archived) return msg('No longer a customer');
    if (isPaused(customer, date)) return msg('Away on this day');
    return served.has(customer.id) ? ALREADY_ORDERED : undefined;
  };
}

export function planRound(
  date: Day,
  held: {
    customers: readonly Customer[];
    products: readonly Product[];
    prices: readonly Price[];
    members: readonly Member[];
    /** Of that day. */
    orders: readonly Order[];
  },
): Round {
  const whySkipped = skipTest(date, held.orders);
  const drivers = new Set<string | null>(held.members.filter(mayDeliver).map(({ id }) => id));
  const offers = new Map(
    held.products.map((product) => [product.id, { product, price: priceFor(product.id, date, held.prices) }]),
  );
  const round: Round = { orders: [], skipped: [], leftOut: [] };
  for (const customer of held.customers) {
    const { id: customerId, driverId, standingOrder, archived } = customer;
    if (archived || standingOrder.length === 0) continue;
    const reason = whySkipped(customer);
    if (reason) {
      round.skipped.push({ customerId, why: { text: reason } });
      continue;
    }
    const lines: Round['orders'][number]['lines'] = [];
    const faults: Round['skipped'] = [];
    for (const { productId, qty } of standingOrder) {
      const { product, price } = offers.get(productId) ?? {};
      const name = product?.name ?? '';
      if (!product || !isOnSale(product)) faults.push({ customerId, why: phrase('{{name}} is not active.', { name }) });
      else if (!price) faults.push({ customerId, why: phrase('Set a price first for {{name}}.', { name }) });
      else if (isPartOfPiece(product, qty))
        faults.push({ customerId, why: phrase('{{name}} is sold in whole pieces.', { name }) });
      else lines.push({ productId, qty, priceId: price.id, unit: product.unit });
    }
    if (lines.length === 0) round.skipped.push(faults[0]!);
    else {
      round.orders.push({ customerId, driverId: drivers.has(driverId) ? driverId : null, lines });
      round.leftOut.push(...faults);
    }
  }
  return round;
}

/** For sorting a route. Customers with no stop number come last. */
export function placeOnRoute(customer: Customer | undefined): number {
  return customer?.stop ?? Infinity;
}

/** How much more of each product these lines need than is in stock. */
export function shortages(
  lines: readonly Goods[],
  products: readonly Product[],
): { product: Product; qty: Quantity }[] {
  return totalGoods(lines).flatMap(({ productId, qty }) => {
    const product = products.find(({ id }) => id === productId);
    return product && qty > product.onHand ? { product, qty: qty - product.onHand } : [];
  });
}

/** The milk that a batch is likely to take: as in the product's last batch, or else litre for litre. */
export function milkFor(product: Product, qty: Quantity, batches: readonly Batch[]): Quantity | undefined {
  const last = maxBy(
    batches.filter(({ productId }) => productId === product.id),
    'date',
  );
  if (last) return scale(qty, last.milkLitresUsed, last.qtyProduced);
  return product.unit === 'litre' ? qty : undefined;
}
