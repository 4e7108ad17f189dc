import type { Day } from './dates';
import { msg, phrase, type Phrase } from './language/translate';
import { scale, showMoney, showPercent, showTyped, type Paise, type Percent } from './numbers';
import { byPrecedence, hasStarted, inEffect } from './schedule';
import type { Collection, MilkType, RateCard, RateChart, Shift } from './tables';

export const HIGHEST_RATE: Paise = 99_999;

export type RateTerms = Pick<RateCard, 'baseRate' | 'baseFat' | 'perFatPoint' | 'baseSnf' | 'perSnfPoint' | 'chart'>;
/** A rate, or the reason that there is none. */
export type Quote = { rate: Paise; problem?: undefined } | { rate?: undefined; problem: Phrase };

/** What was measured. `clr` is a corrected lactometer reading, in tenths. */
export interface MilkTest {
  fatPct: Percent;
  snfPct?: Percent | null;
  clr?: Percent | null;
}

/** The row or column at or just below a reading, or -1 outside the chart. */
function stepAt(steps: readonly Percent[], reading: Percent): number {
  const above = steps.findIndex((step) => step > reading);
  if (above >= 0) return above - 1;
  return steps[steps.length - 1] === reading ? steps.length - 1 : -1;
}

/** The reading that a card needs beside fat. */
export function secondReading({ chart, perSnfPoint }: RateTerms): 'snf' | 'clr' | 'none' {
  if (chart) return chart.clr ? 'clr' : chart.snf ? 'snf' : 'none';
  return perSnfPoint ? 'snf' : 'none';
}

function chartQuote(chart: RateChart, fatPct: Percent, second: Percent): Quote {
  const columns = chart.snf ?? chart.clr;
  const rate = chart.rates[stepAt(chart.fat, fatPct)]?.[columns ? stepAt(columns, second) : 0];
  if (rate) return { rate };
  const at = { fat: showPercent(fatPct), snf: showPercent(second), clr: showTyped(second, 1) };
  if (chart.snf) return { problem: phrase('The chart has no rate at fat {{fat}} and SNF {{snf}}. Type a rate.', at) };
  if (chart.clr) return { problem: phrase('The chart has no rate at fat {{fat}} and CLR {{clr}}. Type a rate.', at) };
  return { problem: phrase('The chart has no rate at fat {{fat}}. Type a rate.', at) };
}

/** It may be below zero, or past the highest rate. */
export function formulaRate(terms: RateTerms, fatPct: Percent, snfPct: Percent): Paise {
  // Whole tenths of a paisa, since readings are tenths of a point.
  const tenths =
    (terms.baseRate ?? 0) * 10 +
    (fatPct - (terms.baseFat ?? 0)) * (terms.perFatPoint ?? 0) +
    (snfPct - (terms.baseSnf ?? 0)) * (terms.perSnfPoint ?? 0);
  return scale(tenths, 1, 10);
}

const NOT_MEASURED = {
  snf: msg('This rate needs an SNF reading. Type a rate.'),
  clr: msg('This rate needs a lactometer reading. Type a rate.'),
};

export function quoteRate(card: RateTerms | undefined, { fatPct, snfPct, clr }: MilkTest): Quote {
  if (!card) return { problem: { text: msg('No milk rate is set for this milk type and date. Type a rate.') } };
  const needed = secondReading(card);
  const second = needed === 'clr' ? clr : snfPct;
  if (needed !== 'none' && !second) return { problem: { text: NOT_MEASURED[needed] } };
  if (card.chart) return chartQuote(card.chart, fatPct, second ?? 0);
  const rate = formulaRate(card, fatPct, second ?? 0);
  return rate > 0 && rate <= HIGHEST_RATE
    ? { rate }
    : { problem: phrase('The formula gives {{rate}} for this reading. Type a rate.', { rate: showMoney(rate) }) };
}

export function cardInEffect(
  cards: readonly RateCard[],
  milkType: MilkType,
  { date, shift }: Pick<Collection, 'date' | 'shift'>,
): RateCard | undefined {
  const own = cards.filter((card) => card.milkType === milkType);
  return inEffect(own, date, shift);
}

/** On the day of an evening start, two cards are current. */
export function cardStanding(
  card: RateCard,
  cards: readonly RateCard[],
  today: Day,
): 'replaced' | 'upcoming' | 'current' | 'past' {
  const holds = (date: Day, shift: Shift): boolean => cardInEffect(cards, card.milkType, { date, shift }) === card;
  if (!holds(card.effectiveFrom, card.effectiveShift)) return 'replaced';
  if (card.effectiveFrom > today) return 'upcoming';
  return holds(today, 'morning') || holds(today, 'evening') ? 'current' : 'past';
}

/** The card that will take over from one that starts then. */
export function nextCard(
  cards: readonly RateCard[],
  card: Pick<RateCard, 'milkType' | 'effectiveFrom' | 'effectiveShift'>,
): RateCard | undefined {
  const later = cards.filter(
    (other) => other.milkType === card.milkType && !hasStarted(other, card.effectiveFrom, card.effectiveShift),
  );
  const first = later.sort(byPrecedence).at(-1);
  return first && inEffect(later, first.effectiveFrom, first.effectiveShift);
}

/** `amount` is in hundredths, of a rupee or of one per cent. */
export function raisedTerms(terms: RateTerms, amount: number, unit: 'rupees' | 'percent'): RateTerms {
  const grown = (rate: Paise): Paise => (unit === 'percent' ? scale(rate, 10_000 + amount, 10_000) : rate);
  const raised = (rate: Paise): Paise => (unit === 'percent' ? grown(rate) : rate + amount);
  const { chart, baseRate, perFatPoint, perSnfPoint } = terms;
  if (chart) {
    const rates = chart.rates.map((row) => row.map((rate) => rate && raised(rate)));
    return { ...terms, chart: { ...chart, rates } };
  }
  return {
    ...terms,
    baseRate: raised(baseRate!),
    perFatPoint: grown(perFatPoint!),
    perSnfPoint: perSnfPoint && grown(perSnfPoint),
  };
}
