import memoize from 'lodash/memoize';
import type { Day } from './dates';
import { amountFor, scale, showMoney, showPercent, type Paise, type Percent } from './numbers';
import { inEffect } from './schedule';
import type { Collection, MilkType, RateCard } from './tables';

export const HIGHEST_RATE: Paise = 99_999;

export type RateTerms = Pick<RateCard, 'baseRate' | 'baseFat' | 'perFatPoint' | 'baseSnf' | 'perSnfPoint' | 'chart'>;
/** A rate, or the reason that there is none. */
export type Quote = { rate: Paise; problem?: undefined } | { rate?: undefined; problem: string };

/** The row or column at or just below a reading, or -1 outside the chart. */
function stepAt(steps: readonly Percent[], reading: Percent): number {
  const above = steps.findIndex((step) => step > reading);
  if (above >= 0) return above - 1;
  return steps[steps.length - 1] === reading ? steps.length - 1 : -1;
}

export function quoteRate(card: RateTerms | undefined, fat: Percent, snf: Percent): Quote {
  if (!card) return { problem: 'No milk rate is set for this milk type and date. Type a rate.' };
  if (card.chart) {
    const rate = card.chart.rates[stepAt(card.chart.fat, fat)]?.[stepAt(card.chart.snf, snf)];
    return rate
      ? { rate }
      : { problem: `The chart has no rate at fat ${showPercent(fat)} and SNF ${showPercent(snf)}. Type a rate.` };
  }
  // Whole tenths of a paisa, since readings are tenths of a point.
  const tenths =
    (card.baseRate ?? 0) * 10 +
    (fat - (card.baseFat ?? 0)) * (card.perFatPoint ?? 0) +
    (snf - (card.baseSnf ?? 0)) * (card.perSnfPoint ?? 0);
  const rate = scale(tenths, 1, 10);
  return rate > 0 && rate <= HIGHEST_RATE
    ? { rate }
    : { problem: `The formula gives ${showMoney(rate)} for this reading. Type a rate.` };
}

export function cardInEffect(cards: readonly RateCard[], milkType: MilkType, day: Day): RateCard | undefined {
  return inEffect(
    cards.filter((card) => card.milkType === milkType),
    day,
  );
}

/** An edited entry keeps its card, unless it moves to another date or milk type. */
export function keptCardId(
  before: Pick<Collection, 'date' | 'milkType' | 'rateCardId'> | undefined,
  milkType: MilkType,
  day: Day,
): string | null {
  return before?.milkType === milkType && before.date === day ? before.rateCardId : null;
}

export interface Repricing {
  changes: { entry: Collection; rateCardId: string; rate: Paise; amount: Paise }[];
  /** The card now in effect has no rate for these, so they stay as they are. */
  unpriced: Collection[];
  difference: Paise;
}

/** The entries priced by a card that is no longer in effect for their date. Typed rates are left alone. */
export function planRepricing(entries: readonly Collection[], cards: readonly RateCard[]): Repricing {
  const plan: Repricing = { changes: [], unpriced: [], difference: 0 };
  // Cards are kept for good, so the search through them grows with the years.
  const cardFor = memoize(
    ({ milkType, date }: Collection) => cardInEffect(cards, milkType, date),
    ({ milkType, date }) => milkType + date,
  );
  for (const entry of entries) {
    const card = entry.rateCardId && cardFor(entry);
    if (!card || card.id === entry.rateCardId) continue;
    const { rate } = quoteRate(card, entry.fatPct, entry.snfPct);
    if (rate === undefined) {
      plan.unpriced.push(entry);
      continue;
    }
    const amount = amountFor(entry.litres, rate);
    plan.changes.push({ entry, rateCardId: card.id, rate, amount });
    plan.difference += amount - entry.amount;
  }
  return plan;
}
