import {
  addedLater,
  flag,
  instant,
  integer,
  money,
  objectOf,
  oneOf,
  orNull,
  percent,
  quantity,
  text,
} from '../columns';
import { base, editable, MILK_TYPES, SHIFTS } from './common';

export const CHANGE_KINDS = ['edit', 'delete', 'reprice'] as const;
/** What a centre measures beside fat: SNF, a lactometer's reading, or nothing. */
export const MEASURED = ['snf', 'clr', 'none'] as const;

const reading = {
  supplierId: text,
  date: text,
  shift: oneOf(SHIFTS),
  milkType: oneOf(MILK_TYPES),
  litres: quantity,
  fatPct: percent,
  snfPct: orNull(percent),
  /** The corrected lactometer reading, in tenths. */
  clr: addedLater(orNull(percent), null),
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
    /** The day on which it reached the server, if that was after its own. */
    receivedOn: addedLater(orNull(text), null),
  },
  collectionChanges: {
    ...base,
    collectionId: text,
    /** The one in `before`, where it can be searched for. */
    supplierId: text,
    kind: oneOf(CHANGE_KINDS),
    memberId: text,
    at: instant,
    before: objectOf(reading),
  },
  /** The one with the highest `rank` holds. `fatFactor` and `constant` are in hundredths. */
  measuring: { ...base, rank: integer, reading: oneOf(MEASURED), fatFactor: quantity, constant: quantity },
};
