import {
  flag,
  instant,
  integer,
  listOf,
  money,
  objectOf,
  oneOf,
  orNull,
  percent,
  quantity,
  text,
  type ValuesOf,
} from './columns';

export const ROLES = ['owner', 'operator', 'delivery'] as const;
export const MILK_TYPES = ['cow', 'buffalo', 'mixed'] as const;
export const SHIFTS = ['morning', 'evening'] as const;
export const UNITS = ['litre', 'kg', 'piece'] as const;
export const ORDER_STATUSES = ['open', 'assigned', 'delivered', 'failed', 'cancelled'] as const;
export const PAY_METHODS = ['cash', 'upi', 'credit'] as const;
export const CHANGE_KINDS = ['edit', 'delete', 'reprice'] as const;
export const MOVEMENT_KINDS = ['production', 'sale', 'adjustment'] as const;

/** A deleted record stays as a tombstone, so that phones learn of its removal. */
const base = { id: text, deleted: flag };
/** `rev` counts edits. An edit names the `rev` that it was made against. */
const editable = { ...base, rev: integer };
/** Of two that start on one day, the one with the higher `rank` was saved later. */
const scheduled = { ...base, effectiveFrom: text, rank: integer };

const reading = {
  supplierId: text,
  date: text,
  shift: oneOf(SHIFTS),
  milkType: oneOf(MILK_TYPES),
  litres: quantity,
  fatPct: percent,
  snfPct: percent,
  rate: money,
  amount: money,
};

/** Every record of a business. Storage, the API and the phone's cache all take their shape from here. */
export const tables = {
  members: { ...base, userId: text, name: text, role: oneOf(ROLES), active: flag },
  suppliers: {
    ...editable,
    number: integer,
    name: text,
    phone: orNull(text),
    village: orNull(text),
    milkType: oneOf(MILK_TYPES),
    archived: flag,
  },
  rateCards: {
    ...scheduled,
    milkType: oneOf(MILK_TYPES),
    baseRate: orNull(money),
    baseFat: orNull(percent),
    perFatPoint: orNull(money),
    baseSnf: orNull(percent),
    perSnfPoint: orNull(money),
    chart: orNull(objectOf({ fat: listOf(percent), snf: listOf(percent), rates: listOf(listOf(orNull(money))) })),
  },
  collections: {
    ...editable,
    ...reading,
    rateOverride: orNull(money),
    rateCardId: orNull(text),
    enteredBy: text,
    changedBy: orNull(text),
    createdAt: instant,
    syncedLate: flag,
  },
  collectionChanges: {
    ...base,
    collectionId: text,
    kind: oneOf(CHANGE_KINDS),
    memberId: text,
    at: instant,
    before: objectOf(reading),
  },
  customers: {
    ...editable,
    name: text,
    phone: orNull(text),
    address: text,
    standingOrder: listOf(objectOf({ productId: text, qty: quantity })),
    archived: flag,
  },
  products: {
    ...editable,
    name: text,
    unit: oneOf(UNITS),
    active: flag,
    archived: flag,
    lowStockThreshold: quantity,
    onHand: quantity,
    alertArmed: flag,
  },
  prices: { ...scheduled, productId: text, price: money },
  orders: {
    ...editable,
    customerId: text,
    date: text,
    lines: listOf(objectOf({ productId: text, qty: quantity, priceId: text, unitPrice: money, amount: money })),
    total: money,
    status: oneOf(ORDER_STATUSES),
    paid: flag,
    payMethod: orNull(oneOf(PAY_METHODS)),
    /** The latest assignment. */
    assignmentId: orNull(text),
    createdAt: instant,
  },
  assignments: {
    ...base,
    orderId: text,
    memberId: text,
    date: text,
    assignedAt: instant,
    outcome: oneOf(['pending', 'delivered', 'failed']),
    /** Closed by the owner (reassigned, cancelled) rather than failed at the door. */
    withdrawn: flag,
    reason: orNull(text),
    closedAt: orNull(instant),
  },
  batches: {
    ...editable,
    date: text,
    milkLitresUsed: quantity,
    productId: text,
    qtyProduced: quantity,
    note: orNull(text),
  },
  movements: {
    ...base,
    productId: text,
    change: quantity,
    kind: oneOf(MOVEMENT_KINDS),
    refId: orNull(text),
    reason: orNull(text),
    at: instant,
  },
  income: {
    ...editable,
    date: text,
    amount: money,
    source: oneOf(['sale', 'other']),
    orderId: orNull(text),
    note: orNull(text),
  },
  alerts: { ...base, productId: text, date: text, at: instant, onHand: quantity, threshold: quantity },
};

export type Table = keyof typeof tables;
type Rows = { [Name in Table]: ValuesOf<(typeof tables)[Name]> };
export type Row<T extends Table = Table> = Rows[T] & { id: string; deleted: boolean };
export type DatedTable = { [Name in Table]: Row<Name> extends { date: string } ? Name : never }[Table];

export const TABLE_NAMES = Object.keys(tables) as Table[];

export function isDated(table: Table): table is DatedTable {
  return 'date' in tables[table];
}

export type Role = (typeof ROLES)[number];
export type MilkType = (typeof MILK_TYPES)[number];
export type Shift = (typeof SHIFTS)[number];

export type Member = Row<'members'>;
export type Supplier = Row<'suppliers'>;
export type RateCard = Row<'rateCards'>;
export type RateChart = NonNullable<RateCard['chart']>;
export type Collection = Row<'collections'>;
export type Customer = Row<'customers'>;
export type Product = Row<'products'>;
export type Price = Row<'prices'>;
export type Order = Row<'orders'>;
export type Assignment = Row<'assignments'>;
export type Batch = Row<'batches'>;
export type IncomeEntry = Row<'income'>;
export type StockAlert = Row<'alerts'>;
