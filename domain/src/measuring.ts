// What a centre measures beside fat, and the arithmetic of readings.
import maxBy from 'lodash/maxBy';
import { msg } from './language/translate';
import { scale, type Percent } from './numbers';
import type { Collection, Measuring } from './tables';

export type MeasuringTerms = Pick<Measuring, 'reading' | 'fatFactor' | 'constant'>;
/** What was found in a sample of milk. */
export type Quality = Pick<Collection, 'fatPct' | 'snfPct' | 'clr'>;
export type Can = Quality & Pick<Collection, 'litres'>;

const DEFAULT_MEASURING: MeasuringTerms = { reading: 'snf', fatFactor: 21, constant: 36 };

export const MEASURED_NAMES: Record<Measuring['reading'], string> = {
  snf: msg('Fat and SNF'),
  clr: msg('Fat and lactometer'),
  none: msg('Fat only'),
};

export function measuringInEffect(settings: readonly Measuring[]): MeasuringTerms {
  return maxBy(settings, 'rank') ?? DEFAULT_MEASURING;
}

/** SNF = CLR ÷ 4 + a × fat + b, added up in thousandths of one per cent and rounded half up to tenths. */
export function snfFromClr(clr: Percent, fatPct: Percent, { fatFactor, constant }: MeasuringTerms): Percent {
  return scale(clr * 25 + fatFactor * fatPct + constant * 10, 1, 100);
}

/** Two cans as one: litres add, and each reading is weighted by litres. If one can lacks a reading, the other's stands. */
export function addCans(first: Can, second: Can): Can {
  const litres = first.litres + second.litres;
  const weighted = (a: Percent, b: Percent): Percent => scale(a * first.litres + b * second.litres, 1, litres);
  const either = (a: Percent | null, b: Percent | null): Percent | null =>
    a === null || b === null ? (a ?? b) : weighted(a, b);
  return {
    litres,
    fatPct: weighted(first.fatPct, second.fatPct),
    snfPct: either(first.snfPct, second.snfPct),
    clr: either(first.clr, second.clr),
  };
}
