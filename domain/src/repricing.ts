import memoize from 'lodash/memoize';
import { z } from 'zod';
import { money } from './columns';
import { countDays, type Day, type DayRange } from './dates';
import { LIMITS } from './fields';
import { amountFor, toFixed, type Paise } from './numbers';
import { cardInEffect, quoteRate } from './rates';
import type { Collection, RateCard } from './tables';

type Priced = Pick<Collection, 'date' | 'shift' | 'milkType' | 'rateCardId'>;

/** Gives the card that has taken the place of an entry's own, if there is one. A typed rate has no card. */
export function replacements(cards: readonly RateCard[]): (entry: Priced) => RateCard | undefined {
  // Cards are kept for good, so the search through them grows with the years.
  const cardFor = memoize(
    (entry: Priced) => cardInEffect(cards, entry.milkType, entry),
    ({ milkType, date, shift }) => milkType + date + shift,
  );
  return (entry) => {
    const card = entry.rateCardId ? cardFor(entry) : undefined;
    return card?.id === entry.rateCardId ? undefined : card;
  };
}

export interface Repricing {
  changes: { entry: Collection; rateCardId: string; rate: Paise; amount: Paise }[];
  /** The card now in effect has no rate for these, so they stay as they are. */
  unpriced: Collection[];
  difference: Paise;
}

/** The entries priced by a card that is no longer in effect for their shift. */
export function planRepricing(entries: readonly Collection[], cards: readonly RateCard[]): Repricing {
  const plan: Repricing = { changes: [], unpriced: [], difference: 0 };
  const replacementOf = replacements(cards);
  for (const entry of entries) {
    const card = replacementOf(entry);
    if (!card) continue;
    const { rate } = quoteRate(card, entry);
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

/** A day with such entries: how many can be re-priced, for what difference, and how many cannot. */
export const repricingDay = z.object({ date: z.string(), entries: z.int(), difference: money.api, unpriced: z.int() });
export type RepricingDay = z.output<typeof repricingDay>;

export function repricingDays({ changes, unpriced }: Repricing): RepricingDay[] {
  const days = new Map<Day, RepricingDay>();
  const dayOf = ({ date }: Collection): RepricingDay =>
    days.get(date) ?? days.set(date, { date, entries: 0, difference: 0, unpriced: 0 }).get(date)!;
  for (const { entry, amount } of changes) {
    dayOf(entry).entries++;
    dayOf(entry).difference += amount - entry.amount;
  }
  for (const entry of unpriced) dayOf(entry).unpriced++;
  return [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** The server stores a request in one commit, which others' writes wait for. */
const ENTRIES_A_STEP = 1000;

/** The requests that re-price these days, which are in order. A day is never split. */
export function repricingSteps(days: readonly RepricingDay[]): (DayRange & { entries: number; difference: string })[] {
  const steps: (DayRange & { entries: number; difference: Paise })[] = [];
  for (const { date, entries, difference } of days) {
    if (entries === 0) continue;
    const last = steps.at(-1);
    const hasRoom = last && last.entries + entries <= ENTRIES_A_STEP;
    if (hasRoom && countDays({ from: last.from, to: date }) <= LIMITS.repriceDays)
      Object.assign(last, { to: date, entries: last.entries + entries, difference: last.difference + difference });
    else steps.push({ from: date, to: date, entries, difference });
  }
  return steps.map((step) => ({ ...step, difference: toFixed(step.difference, 2) }));
}
