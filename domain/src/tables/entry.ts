import { flag, instant, money, objectOf, oneOf, orNull, percent, quantity, text } from '../columns';
import { base, editable, MILK_TYPES, SHIFTS } from './common';

export const CHANGE_KINDS = ['edit', 'delete', 'reprice'] as const;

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

export const entryTables = {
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
};
