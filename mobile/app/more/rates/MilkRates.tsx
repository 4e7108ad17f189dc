import {
  byPrecedence,
  inEffect,
  MILK_TYPE_NAMES,
  MILK_TYPES,
  showDay,
  showTerms,
  type MilkType,
  type RateCard,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Blank, Button, Choice, Heading, ListRow, optionsOf, Page, RowList, Split, SyncBadge, Tag } from '@/components';
import { useHasSynced, useRows } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';

/** Each milk type's cards: the one in effect, those to come, and the history. */
export function MilkRates(): ReactNode {
  const navigation = useNavigation();
  const { role, syncNow } = useWork();
  const today = useToday();
  const hasSynced = useHasSynced();
  const allCards = useRows('rateCards');
  const [chosen, setChosen] = useState<MilkType>();
  const milkType = chosen ?? MILK_TYPES.find((type) => allCards.some((card) => card.milkType === type)) ?? 'cow';
  const cards = allCards.filter((card) => card.milkType === milkType).sort(byPrecedence);
  const current = inEffect(cards, today);
  const groups = {
    'In effect': cards.filter((card) => card === current),
    Upcoming: cards.filter(({ effectiveFrom }) => effectiveFrom > today).reverse(),
    History: cards.filter((card) => card !== current && card.effectiveFrom <= today),
  };
  const items = Object.entries(groups).flatMap(([title, group]) => (group.length ? [title, ...group] : []));
  const isOwner = role === 'owner';

  const renderCard = (card: RateCard): ReactElement => (
    <ListRow
      testID="rate-card"
      avatar={{ icon: card.chart ? 'table' : 'calculator-variant-outline' }}
      {...showTerms(card)}
      note={`From ${showDay(card.effectiveFrom)}`}
      tags={
        <>
          <SyncBadge id={card.id} />
          {inEffect(cards, card.effectiveFrom) !== card && <Tag label="replaced" />}
        </>
      }
      onPress={() => navigation.navigate('RateCardDetail', { cardId: card.id })}
    />
  );

  return (
    <Page
      title="Milk rates"
      subtitle="What suppliers are paid"
      scroll={false}
      above={
        <Choice
          variant="tabs"
          label="Milk type"
          options={optionsOf(MILK_TYPE_NAMES)}
          value={milkType}
          onChange={setChosen}
        />
      }
      footer={
        isOwner && (
          <Split>
            {allCards.length > 1 && (
              <Button variant="outline" label="Re-price" onPress={() => navigation.navigate('Reprice')} />
            )}
            <Button label="Set a rate" onPress={() => navigation.navigate('RateCardForm', { milkType })} />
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
        empty={
          hasSynced ? (
            <Blank
              icon="currency-inr"
              title={`No rate for ${milkType} milk`}
              message={`Until ${isOwner ? 'you set' : 'the owner sets'} one, each entry needs a typed rate.`}
            />
          ) : (
            <Blank loading title="Loading rates" />
          )
        }
      />
    </Page>
  );
}
