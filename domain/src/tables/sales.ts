import {
  addedLater,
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
} from '../columns';
import { base, editable, MILK_TYPES, scheduled } from './common';

export const UNITS = ['litre', 'kg', 'piece'] as const;
export const ORDER_STATUSES = ['open', 'assigned', 'delivered', 'failed', 'cancelled'] as const;
export const PAY_METHODS = ['cash', 'upi', 'credit'] as const;
export const MOVEMENT_KINDS = ['production', 'sale', 'adjustment'] as const;
export const OUTCOMES = ['pending', 'delivered', 'failed'] as const;

const goods = listOf(objectOf({ productId: text, qty: quantity }));
const pricedLines = listOf(
  objectOf({ productId: text, qty: quantity, priceId: text, unitPrice: money, amount: money }),
);

export const salesTables = {
  customers: {
    ...editable,
    name: text,
    phone: orNull(text),
    address: text,
    standingOrder: goods,
    archived: flag,
    driverId: orNull(text),
    /** Their place on the route. */
    stop: orNull(integer),
    /** Away, both days included. A missing end is open. */
    pausedFrom: orNull(text),
    pausedTo: orNull(text),
    openingBalance: money,
    /** The opening balance, plus all that was sold to them, less all that they paid. Below zero they are ahead. */
    balance: money,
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
    /** It has a movement or an order. */
    unitFixed: flag,
  },
  prices: { ...scheduled, productId: text, price: money },
  orders: {
    ...editable,
    /** Null for a sale at the counter. */
    customerId: orNull(text),
    date: text,
    lines: pricedLines,
    total: money,
    status: oneOf(ORDER_STATUSES),
    /** By cash or UPI on the order itself, or else out of what the customer has paid on account. */
    paid: flag,
    payMethod: orNull(oneOf(PAY_METHODS)),
    /** The latest assignment. */
    assignmentId: orNull(text),
    createdAt: instant,
    /** Cash or UPI taken for this very order, and not refunded. */
    received: addedLater(money, 0),
    /** What was ordered, where `lines` is another quantity that was really handed over. */
    ordered: addedLater(orNull(pricedLines), null),
    /** Customers and products that it named while a driver had it, so that their lists can report them as gone. */
    formerIds: addedLater(orNull(listOf(text)), null),
  },
  assignments: {
    ...base,
    orderId: text,
    memberId: text,
    date: text,
    assignedAt: instant,
    outcome: oneOf(OUTCOMES),
    /** Closed by the owner (reassigned, cancelled) rather than failed at the door. */
    withdrawn: flag,
    reason: orNull(text),
    closedAt: orNull(instant),
    /** When its outcome reached the server, which bounds how late its driver's correction may arrive. */
    reportedAt: orNull(instant),
    /** Who put it right and when, with what it said until then. */
    corrections: orNull(
      listOf(objectOf({ memberId: text, at: instant, outcome: oneOf(OUTCOMES), reason: orNull(text), lines: goods })),
    ),
  },
  dispatches: {
    ...editable,
    customerId: text,
    date: text,
    milkType: oneOf(MILK_TYPES),
    litres: quantity,
    /** As the buyer found them. */
    fatPct: orNull(percent),
    snfPct: orNull(percent),
    /** What the amount was first worked out from. */
    rate: orNull(money),
    amount: money,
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
    /** With a customer and no order, it is a payment on account, or the refund of one. */
    customerId: addedLater(orNull(text), null),
    payMethod: addedLater(orNull(oneOf(['cash', 'upi'])), null),
    takenBack: addedLater(flag, false),
  },
  alerts: { ...base, productId: text, date: text, at: instant, onHand: quantity, threshold: quantity },
};
