import { z } from 'zod';
import { choiceField, dayField, decimalField, idField } from '../fields';
import { msg } from '../language/translate';
import { toFixed } from '../numbers';
import { HIGHEST_RATE } from '../rates';
import { MILK_TYPES, SHIFTS, type Collection } from '../tables';

const MOST_LITRES = 200_000;
export const SNF_RANGE = { min: 70, max: 100 };

/** Each figure that is typed at the counter, as a required field. */
export const entryFigures = {
  litres: decimalField(msg('Litres'), 2, 10, MOST_LITRES),
  fatPct: decimalField(msg('Fat %'), 1, 20, 100),
  snfPct: decimalField(msg('SNF %'), 1, SNF_RANGE.min, SNF_RANGE.max),
  clr: decimalField(msg('CLR'), 1, 150, 400),
  rateOverride: decimalField(msg('Rate'), 2, 1, HIGHEST_RATE),
};

/** Whether `snfPct` or `clr` is needed depends on what the centre measures: see `measure`. */
export const entryInput = z.object({
  supplierId: idField(msg('Choose a supplier.')),
  date: dayField,
  shift: choiceField(msg('Shift'), SHIFTS),
  litres: entryFigures.litres,
  fatPct: entryFigures.fatPct,
  snfPct: entryFigures.snfPct.nullish(),
  clr: entryFigures.clr.nullish(),
  milkType: choiceField(msg('Milk type'), MILK_TYPES).optional(),
  rateOverride: entryFigures.rateOverride.nullish(),
  rateCardId: idField(msg('Name a rate card.')).nullish(),
});

export type EntryBody = z.input<typeof entryInput>;

/** An entry's values as a form or a request holds them. */
export function entryBody(entry: Pick<Collection, keyof EntryBody>): Required<EntryBody> {
  const { supplierId, date, shift, milkType, rateCardId, snfPct, clr, rateOverride } = entry;
  return {
    supplierId,
    date,
    shift,
    milkType,
    rateCardId,
    litres: toFixed(entry.litres, 2),
    fatPct: toFixed(entry.fatPct, 1),
    snfPct: snfPct === null ? null : toFixed(snfPct, 1),
    clr: clr === null ? null : toFixed(clr, 1),
    rateOverride: rateOverride === null ? null : toFixed(rateOverride, 2),
  };
}
