import {
  MILK_TYPE_NAMES,
  msg,
  showMoney,
  showPercent,
  showStart,
  showTenthStep,
  cardStanding,
  t,
  type Paise,
} from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Column, Figure, Gone, Notice, Page, SyncBadge } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { EndNotice } from './CardNotes';
import { RatePreview } from './RatePreview';

const STANDING_NOTES = {
  replaced: msg('Replaced by a rate that was saved later for the same start.'),
  upcoming: msg('Not in effect yet.'),
  current: msg('In effect today.'),
  past: msg('No longer in effect.'),
};

export function RateCardDetail({ route }: ScreenProps<'RateCardDetail'>): ReactNode {
  const cards = useRows('rateCards');
  const today = useToday();
  const card = cards.find(({ id }) => id === route.params.cardId);
  if (!card) return <Gone title={t('Milk rate')} />;
  return (
    <Page title={t('{{milk, word}} milk rate', { milk: MILK_TYPE_NAMES[card.milkType] })} subtitle={showStart(card)}>
      <Notice icon="calendar-outline" text={t(STANDING_NOTES[cardStanding(card, cards, today)])} />
      {cardStanding(card, cards, today) !== 'replaced' && <EndNotice card={card} />}
      <SyncBadge id={card.id} />
      {!card.chart && (
        <Column gap={0}>
          <Figure label={t('Base rate')} value={t('{{rate}} a litre', { rate: showMoney(card.baseRate!) })} />
          <Figure label={t('Base fat')} value={showPercent(card.baseFat!)} />
          <PerPoint label={t('Each 1% of fat')} rate={card.perFatPoint!} />
          {card.baseSnf !== null && <Figure label={t('Base SNF')} value={showPercent(card.baseSnf)} />}
          {card.perSnfPoint !== null && <PerPoint label={t('Each 1% of SNF')} rate={card.perSnfPoint} />}
        </Column>
      )}
      <RatePreview terms={card} milkType={card.milkType} />
    </Page>
  );
}

function PerPoint({ label, rate }: { label: string; rate: Paise }): ReactNode {
  return (
    <Figure label={label} note={t('{{step}} for each 0.1%', { step: showTenthStep(rate) })} value={showMoney(rate)} />
  );
}
