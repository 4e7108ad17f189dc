import { flag, instant, listOf, money, objectOf, oneOf, orNull, quantity, text } from '../columns';
import { base, editable, scheduled } from './common';

export const UNITS = ['litre', 'kg', 'piece'] as const;
export const ORDER_STATUSES = ['open', 'assigned', 'delivered', 'failed', 'cancelled'] as const;
export const PAY_METHODS = ['cash', 'upi', 'credit'] as const;
export const MOVEMENT_KINDS = ['production', 'sale', 'adjustment'] as const;

export const salesTables = {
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
