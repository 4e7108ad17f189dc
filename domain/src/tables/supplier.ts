import { flag, integer, listOf, money, objectOf, oneOf, orNull, percent, text, type Column } from '../columns';
import { editable, scheduled, MILK_TYPES, SHIFTS } from './common';
import type { Paise, Percent } from '../numbers';

/** A row of rates for each fat. The columns are SNF or lactometer readings; with neither, a row has one rate. */
export interface RateChart {
  fat: Percent[];
  snf?: Percent[];
  clr?: Percent[];
  rates: (Paise | null)[][];
}

const steps = listOf(percent);
const stepsIfAny: Column<Percent[] | undefined> = {
  holds: 'json',
  api: steps.api.optional(),
  show: (values) => values && steps.show!(values),
};
const chart = objectOf({ fat: steps, snf: stepsIfAny, clr: stepsIfAny, rates: listOf(listOf(orNull(money))) });

export const supplierTables = {
  suppliers: {
    ...editable,
    number: integer,
    name: text,
    phone: orNull(text),
    village: orNull(text),
    milkType: oneOf(MILK_TYPES),
    archived: flag,
    paidWith: orNull(text),
  },
  rateCards: {
    ...scheduled,
    effectiveShift: oneOf(SHIFTS),
    milkType: oneOf(MILK_TYPES),
    baseRate: orNull(money),
    baseFat: orNull(percent),
    perFatPoint: orNull(money),
    baseSnf: orNull(percent),
    perSnfPoint: orNull(money),
    chart: orNull(chart as Column<RateChart>),
  },
};
