import {
  showCount,
  showDay,
  showInstant,
  showMoney,
  showPercent,
  showQuantity,
  showRange,
  showSupplier,
  writeRoutes,
  type DayRange,
  type Mutation,
  type Row,
  type Rule,
  type StandingOrdersMade,
  type Table,
} from '@dairy/domain';
import type { RecordSet } from './store/recordSet';
import type { StoredQueue } from './store/queue';

export const WRITE_TITLES: Record<Mutation, string> = {
  addSupplier: 'New supplier',
  editSupplier: 'Supplier changed',
  deleteSupplier: 'Supplier deleted',
  addRateCard: 'New milk rate',
  addCollection: 'Milk entry',
  editCollection: 'Entry edited',
  deleteCollection: 'Entry deleted',
  repriceCollections: 'Entries re-priced',
  addCustomer: 'New customer',
  editCustomer: 'Customer changed',
  deleteCustomer: 'Customer deleted',
  addProduct: 'New product',
  editProduct: 'Product changed',
  deleteProduct: 'Product deleted',
  addPrice: 'New price',
  adjustStock: 'Stock adjusted',
  addBatch: 'New batch',
  editBatch: 'Batch edited',
  deleteBatch: 'Batch deleted',
  addOrder: 'New order',
  editOrder: 'Order edited',
  addStandingOrders: 'Standing orders',
  assignOrder: 'Delivery assigned',
  recordSale: 'Sale recorded',
  cancelOrder: 'Order cancelled',
  closeStop: 'Stop closed',
  addIncome: 'Other income',
  editIncome: 'Income edited',
  deleteIncome: 'Income deleted',
};

type Words = (string | null | undefined | false)[];

function productAmount(records: RecordSet, productId: string, qty: number): string {
  const product = records.get('products', productId);
  return `${product?.name ?? 'Product'} ${showQuantity(qty, product?.unit)}`;
}

const describers: { [T in Table]?: (row: Row<T>, records: RecordSet) => Words } = {
  suppliers: (supplier) => [
    showSupplier(supplier),
    `${supplier.milkType} milk`,
    supplier.phone,
    supplier.archived && 'archived',
  ],
  rateCards: (card) => [
    `${card.milkType} milk from ${showDay(card.effectiveFrom)}`,
    card.chart
      ? 'chart'
      : `${showMoney(card.baseRate ?? 0)} at fat ${showPercent(card.baseFat ?? 0)}, ${showMoney(card.perFatPoint ?? 0)} a fat point`,
    card.baseSnf !== null && `${showMoney(card.perSnfPoint ?? 0)} an SNF point from ${showPercent(card.baseSnf)}`,
  ],
  collections(entry, records) {
    const supplier = records.get('suppliers', entry.supplierId);
    return [
      supplier && showSupplier(supplier),
      `${showDay(entry.date)} ${entry.shift}`,
      `${showQuantity(entry.litres)}, fat ${showPercent(entry.fatPct)}, SNF ${showPercent(entry.snfPct)}`,
      `${showMoney(entry.amount)} at ${showMoney(entry.rate)}`,
    ];
  },
  customers: (customer, records) => [
    customer.name,
    customer.phone,
    customer.address,
    ...customer.standingOrder.map(({ productId, qty }) => productAmount(records, productId, qty)),
  ],
  products: (product) => [
    product.name,
    `low at ${showQuantity(product.lowStockThreshold, product.unit)}`,
    !product.active && 'inactive',
  ],
  prices: (price, records) => [
    records.get('products', price.productId)?.name,
    `${showMoney(price.price)} from ${showDay(price.effectiveFrom)}`,
  ],
  movements: (movement, records) => [productAmount(records, movement.productId, movement.change), movement.reason],
  batches: (batch, records) => [
    showDay(batch.date),
    `${productAmount(records, batch.productId, batch.qtyProduced)} from ${showQuantity(batch.milkLitresUsed)}`,
    batch.note,
  ],
  orders: (order, records) => [
    records.get('customers', order.customerId)?.name,
    showDay(order.date),
    ...order.lines.map(({ productId, qty }) => productAmount(records, productId, qty)),
    showMoney(order.total),
    order.payMethod,
  ],
  assignments(stop, records) {
    const order = records.get('orders', stop.orderId);
    return [
      order && describeRow('orders', order, records),
      stop.outcome === 'pending' ? records.get('members', stop.memberId)?.name : stop.outcome,
      stop.reason,
    ];
  },
  income: (entry) => [showDay(entry.date), showMoney(entry.amount), entry.note],
};

export function describeRow<T extends Table>(table: T, row: Row<T>, records: RecordSet): string {
  return (describers[table]?.(row, records) ?? []).filter(Boolean).join(' · ');
}

/** A write's values in words, from its rule's result. */
export function describeWrite(
  mutation: Mutation,
  payload: Record<string, unknown>,
  result: unknown,
  records: RecordSet,
): string {
  const { table }: Rule = writeRoutes[mutation].rule;
  if (table) return describeRow(table, result as Row, records);
  if (mutation === 'addStandingOrders')
    return `${showDay(String(payload.date))} · ${showCount((result as StandingOrdersMade).orders.length, 'order')}`;
  return `${showRange(payload as unknown as DayRange)} · ${showCount(Number(payload.entries), 'entry', 'entries')} · difference ₹${payload.difference}`;
}

/** A queue as plain text, to share with the owner. */
export function queueAsText({ writes, unreadable }: StoredQueue): string {
  const lines = writes.map(
    ({ mutation, summary, createdAt }) => `${WRITE_TITLES[mutation]}: ${summary} (saved ${showInstant(createdAt)})`,
  );
  return [...lines, ...unreadable.map(({ text }) => text)].join('\n');
}
