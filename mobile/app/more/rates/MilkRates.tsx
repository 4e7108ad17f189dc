import {
  byPrecedence,
  MILK_TYPE_NAMES,
  MILK_TYPES,
  showStart,
  showTerms,
  cardStanding,
  t,
  type MilkType,
  type RateCard,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Blank, Button, Choice, Heading, ListRow, optionsOf, Page, RowList, Split, SyncBadge, Tag } from '@/components';
import { useHasSynced, useRows } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { MeasuringSetting } from './MeasuringSetting';

/** Each milk type's cards: the one in effect, those to come, and the history. */
export function MilkRates(): ReactNode {
  const navigation = useNavigation();
  const { role, syncNow } = useWork();
  const today = useToday();
  const hasSynced = useHasSynced();
  const allCards = useRows('rateCards');
  const [chosen, setChosen] = useState<MilkType>();
  // The list turns to a card that has just been saved, whichever tab the form was opened from.
  const [seen, setSeen] = useState(allCards);
  if (seen !== allCards) {
    setSeen(allCards);
    const added = differenceBy(allCards, seen, 'id');
    if (seen.length > 0 || added.length === 1) setChosen(added.at(-1)?.milkType ?? chosen);
  }
  const milkType = chosen ?? MILK_TYPES.find((type) => allCards.some((card) => card.milkType === type)) ?? 'cow';
  const cards = allCards.filter((card) => card.milkType === milkType).sort(byPrecedence);
  const standings = new Map(cards.map((card) => [card, cardStanding(card, cards, today)]));
  const under = (title: string, ...kinds: string[]): (string | RateCard)[] => {
    const own = cards.filter((card) => kinds.includes(standings.get(card)!));
    return own.length > 0 ? [title, ...(kinds.includes('upcoming') ? own.reverse() : own)] : [];
  };
  const items = [
    ...under(t('In effect'), 'current'),
    ...under(t('Upcoming'), 'upcoming'),
    ...under(t('History'), 'past', 'replaced'),
  ];
  const isOwner = role === 'owner';

  const renderCard = (card: RateCard): ReactElement => (
    <ListRow
      testID="rate-card"
      avatar={{ icon: card.chart ? 'table' : 'calculator-variant-outline' }}
      {...showTerms(card)}
      note={showStart(card)}
      tags={
        <>
          <SyncBadge id={card.id} />
          {standings.get(card) === 'replaced' && <Tag label={t('replaced')} />}
        </>
      }
      onPress={() => navigation.navigate('RateCardDetail', { cardId: card.id })}
    />
  );

  return (
    <Page
      title={t('Milk rates')}
      subtitle={t('What suppliers are paid')}
      scroll={false}
      above={
        <Choice
          variant="tabs"
          label={t('Milk type')}
          options={optionsOf(MILK_TYPE_NAMES)}
          value={milkType}
          onChange={setChosen}
        />
      }
      footer={
        isOwner && (
          <Split>
            {allCards.length > 1 && (
              <Button variant="outline" label={t('Re-price')} onPress={() => navigation.navigate('Reprice')} />
            )}
            <Button label={t('Set a rate')} onPress={() => navigation.navigate('RateCardForm', { milkType })} />
          </Split>
        )
      }
    >
      <RowList
        data={items}
        keyOf={(item) => (typeof item === 'string' ? item : item.id)}
        typeOf={(item) => typeof item}
        renderRow={(item) => (typeof item === 'string' ? <Heading title={item} /> : renderCard(item))}
        onRefresh={syncNow}
        footer={hasSynced && <MeasuringSetting />}
        empty={
          hasSynced ? (
            <Blank
              icon="currency-inr"
              title={t('{{milk, word}} milk has no rate', { milk: MILK_TYPE_NAMES[milkType] })}
              message={
                isOwner
                  ? t('Until you set one, each entry needs a typed rate.')
                  : t('Until the owner sets one, each entry needs a typed rate.')
              }
            />
          ) : (
            <Blank loading title={t('Loading rates')} />
          )
        }
      />
    </Page>
  );
}
