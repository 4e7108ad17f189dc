import { MILK_TYPE_NAMES } from '../counter';
import { phrase } from '../language/translate';
import { cardForEntry, priceEntry, type Pricing } from '../pricing';
import { brokenRule } from '../refusal';
import type { Collection, RateCard } from '../tables';
import type { Context } from '../write';

type Unpriced = Parameters<typeof priceEntry>[1] & Pick<Collection, 'milkType' | 'date' | 'shift'>;

async function namedCard(context: Context, cardId: string, { milkType, date }: Unpriced): Promise<RateCard> {
  const card = await context.need('rateCards', cardId, 'rateCardId');
  if (card.milkType === milkType && card.effectiveFrom <= date) return card;
  const said = phrase('This rate card is not for {{milk, word}} milk on {{date, day}}.', {
    milk: MILK_TYPE_NAMES[milkType],
    date,
  });
  throw brokenRule('wrong_card', said, 'rateCardId');
}

/** By the card that the request names, since that is what the farmer was told. `before` is the entry being edited. */
export async function price(
  context: Context,
  entry: Unpriced,
  cardId?: string | null,
  before?: Collection,
): Promise<Pricing> {
  let card: RateCard | undefined;
  if (entry.rateOverride === null) {
    card = cardId
      ? await namedCard(context, cardId, entry)
      : cardForEntry(await context.read.find('rateCards', { milkType: entry.milkType }), entry, before);
  }
  const priced = priceEntry(card, entry);
  if (priced.rate === undefined) throw brokenRule('no_rate', priced.problem, 'rateOverride');
  return priced;
}
