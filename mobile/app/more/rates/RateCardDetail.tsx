import {
  cardInEffect,
  MILK_TYPE_NAMES,
  showDay,
  showMoney,
  showPercent,
  showTenthStep,
  type Day,
  type Paise,
  type RateCard,
} from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Column, Figure, Gone, Notice, Page, SyncBadge } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { RatePreview } from './RatePreview';

export function RateCardDetail({ route }: ScreenProps<'RateCardDetail'>): ReactNode {
  const cards = useRows('rateCards');
  const today = useToday();
  const card = cards.find(({ id }) => id === route.params.cardId);
  if (!card) return <Gone title="Milk rate" />;
  return (
    <Page title={`${MILK_TYPE_NAMES[card.milkType]} milk rate`} subtitle={`From ${showDay(card.effectiveFrom)}`}>
      <Notice icon="calendar-outline" text={standingOf(card, cards, today)} />
      <SyncBadge id={card.id} />
      {!card.chart && (
        <Column gap={0}>
          <Figure label="Base rate" value={`${showMoney(card.baseRate!)} a litre`} />
          <Figure label="Base fat" value={showPercent(card.baseFat!)} />
          <PerPoint of="fat" rate={card.perFatPoint!} />
          {card.baseSnf !== null && <Figure label="Base SNF" value={showPercent(card.baseSnf)} />}
          {card.perSnfPoint !== null && <PerPoint of="SNF" rate={card.perSnfPoint} />}
        </Column>
      )}
      <RatePreview terms={card} milkType={card.milkType} />
    </Page>
  );
}

function standingOf(card: RateCard, cards: readonly RateCard[], today: Day): string {
  if (cardInEffect(cards, card.milkType, { date: card.effectiveFrom, shift: card.effectiveShift }) !== card)
    return 'Replaced by a rate that was saved later for the same day.';
  if (card.effectiveFrom > today) return 'Not in effect yet.';
  return cardInEffect(cards, card.milkType, { date: today, shift: 'evening' }) === card
    ? 'In effect today.'
    : 'No longer in effect.';
}

function PerPoint({ of, rate }: { of: string; rate: Paise }): ReactNode {
  return <Figure label={`Each 1% of ${of}`} note={`${showTenthStep(rate)} for each 0.1%`} value={showMoney(rate)} />;
}
