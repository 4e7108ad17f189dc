import { flag, instant, integer, listOf, money, objectOf, oneOf, orNull, percent, quantity, text } from '../columns';
import { base, MILK_TYPES, SHIFTS } from './common';

export const ITEM_KINDS = ['advance', 'repayment', 'deduction', 'bonus', 'payment', 'opening'] as const;
export const PAYOUT_METHODS = ['cash', 'upi', 'bank'] as const;

/** Some of one advance: what is left of it, or what a bill or a repayment took off it. */
const advancePart = objectOf({
  advanceId: text,
  supplierId: text,
  date: text,
  notedAt: instant,
  instalment: orNull(money),
  amount: money,
});

/** What a bill or payment moved from a farmer's further records to their first. Undoing it moves that back. */
const drawn = listOf(objectOf({ supplierId: text, amount: money }));

const billedEntry = objectOf({
  supplierId: text,
  shift: oneOf(SHIFTS),
  milkType: oneOf(MILK_TYPES),
  litres: quantity,
  fatPct: percent,
  snfPct: orNull(percent),
  clr: orNull(percent),
  rate: money,
  amount: money,
});

export const billFigures = {
  litres: quantity,
  milk: money,
  corrections: money,
  bonus: money,
  deductions: money,
  broughtForward: money,
  recovered: money,
  net: money,
  payable: money,
  advanceLeft: money,
};

export const payingTables = {
  /** One for each supplier record that money has touched. Balances are kept, so that nothing has to add up history. */
  accounts: {
    ...base,
    supplierId: text,
    /** The last net, less the payments since. */
    due: money,
    /** What is left of each advance that has any left. */
    advances: listOf(advancePart),
    /** Its opening balances have been brought in. */
    opened: flag,
  },
  accountItems: {
    ...base,
    supplierId: text,
    date: text,
    kind: oneOf(ITEM_KINDS),
    amount: money,
    instalment: orNull(money),
    method: orNull(oneOf(PAYOUT_METHODS)),
    note: orNull(text),
    litres: orNull(quantity),
    perLitre: orNull(money),
    /** What a repayment took off each advance. */
    repaid: listOf(advancePart),
    drawn,
    /** The bill that took this item, or that this payment was made on. */
    billId: orNull(text),
    /** Shared by the items that were made in one step. */
    groupId: orNull(text),
    takenBackOn: orNull(text),
    notedBy: text,
    notedAt: instant,
  },
  /** With no supplier, the dairy's own account. */
  bankDetails: {
    ...base,
    supplierId: orNull(text),
    holder: orNull(text),
    accountNumber: orNull(text),
    ifsc: orNull(text),
    upiId: orNull(text),
  },
  bills: {
    ...base,
    number: integer,
    from: text,
    to: text,
    /** The first bill's first day. Milk before it counts as paid. */
    start: text,
    previousId: orNull(text),
    /** Days that had changed again by the time that a restored server rebuilt this bill. */
    unsettledDays: { ...listOf(text), api: listOf(text).api.default([]) },
    totals: objectOf(billFigures),
    closedBy: text,
    closedAt: instant,
  },
  /** One row, which is all that a phone keeps of the bills. */
  latestBill: { ...base, billId: orNull(text), range: orNull(objectOf({ from: text, to: text })) },
  billLines: {
    ...base,
    billId: text,
    supplierId: text,
    /** The bill's last day. */
    date: text,
    /** The farmer's further records, as they were linked then. */
    linked: listOf(text),
    ...billFigures,
    recoveries: listOf(advancePart),
    drawn,
  },
  /** A day's entries as a bill found them. A later bill that corrects the day writes it again. */
  billedDays: {
    ...base,
    billId: text,
    billNumber: integer,
    date: text,
    entries: listOf(billedEntry),
    corrections: listOf(objectOf({ before: orNull(billedEntry), after: orNull(billedEntry) })),
  },
};
