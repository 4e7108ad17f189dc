// How an entry is priced. The form shows, and the rules store, what these two functions give.
import type { Can } from './measuring';
import { amountFor } from './numbers';
import { cardInEffect, quoteRate, type Quote } from './rates';
import { hasStarted } from './schedule';
import type { Collection, RateCard } from './tables';

export type Pricing = Pick<Collection, 'rate' | 'amount' | 'rateCardId'>;
type NoRate = Extract<Quote, { rate?: undefined }>;

/** The card of the entry as it was `before`, unless it has moved to where that card does not apply. Else the one in effect. */
export function cardForEntry(
  cards: readonly RateCard[],
  entry: Pick<Collection, 'milkType' | 'date' | 'shift'>,
  before?: Pick<Collection, 'milkType' | 'date' | 'shift' | 'rateCardId'>,
): RateCard | undefined {
  const { milkType, date, shift } = entry;
  const own = before?.milkType === milkType && before.date === date && cards.find(({ id }) => id === before.rateCardId);
  return own && (before.shift === shift || hasStarted(own, date, shift)) ? own : cardInEffect(cards, milkType, entry);
}

/** A typed rate comes before the card's. */
export function priceEntry(
  card: RateCard | undefined,
  entry: Can & Pick<Collection, 'rateOverride'>,
): (Pricing & { problem?: undefined }) | NoRate {
  const { litres, rateOverride } = entry;
  if (rateOverride !== null) return { rate: rateOverride, amount: amountFor(litres, rateOverride), rateCardId: null };
  const quote = quoteRate(card, entry);
  if (quote.rate === undefined) return quote;
  return { rate: quote.rate, amount: amountFor(litres, quote.rate), rateCardId: card!.id };
}
