import { flag, integer, listOf, money, objectOf, oneOf, orNull, percent, text } from '../columns';
import { editable, scheduled, MILK_TYPES } from './common';

export const supplierTables = {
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
};
