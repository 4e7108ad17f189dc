import { flag, instant, listOf, money, objectOf, oneOf, orNull, quantity, text } from '../columns';
import { base } from './common';
import { entryTables } from './entry';
import { OUTCOMES } from './sales';

/** `add` takes the disputed milk as a second can of the entry in its slot. */
export const RULINGS = ['apply', 'add', 'dismiss'] as const;

const goods = { productId: text, qty: quantity };

const delivery = objectOf({
  orderId: text,
  outcome: oneOf(OUTCOMES),
  reason: orNull(text),
  /** The order as the driver saw it. The first release did not record that. */
  saw: orNull(
    objectOf({ customerId: orNull(text), lines: listOf(objectOf({ ...goods, priceId: text })), total: money }),
  ),
  /** What was handed over, if that was something else. */
  lines: orNull(listOf(objectOf(goods))),
});

export const disputeTables = {
  /** What a member did that the server could not take, for the owner to rule on. */
  disputes: {
    ...base,
    kind: oneOf(['entry', 'delivery']),
    /** The entry's day, or the day of the delivery. */
    date: text,
    /** The member's own entry, which the server may never have had, or the stop. */
    recordId: text,
    memberId: text,
    madeAt: instant,
    /** The entry as the member left it. */
    entry: orNull(objectOf(entryTables.collections)),
    /** Their last word was to delete that entry. */
    deletes: flag,
    /** The driver's last word on the stop. */
    delivery: orNull(delivery),
    ruling: oneOf(['open', ...RULINGS]),
    ruledBy: orNull(text),
    ruledAt: orNull(instant),
  },
};
