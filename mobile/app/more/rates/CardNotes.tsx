import {
  addDays,
  measuringInEffect,
  msg,
  nextCard,
  secondReading,
  t,
  type RateCard,
  type RateTerms,
} from '@dairy/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components';
import { useRows } from '@/src/hooks/useRecords';

/** Says when a card gives way to one that is already set. */
export function EndNotice({ card }: { card: Parameters<typeof nextCard>[1] }): ReactNode {
  const next = nextCard(useRows('rateCards'), card);
  return next && <Notice icon="calendar-end-outline" text={showEnd(next)} />;
}

function showEnd({ effectiveFrom: date, effectiveShift }: RateCard): string {
  return effectiveShift === 'evening'
    ? t('This rate ends with the morning of {{date, day}}, since another starts that evening.', { date })
    : t('This rate ends on {{date, day}}, since another starts the next day.', { date: addDays(date, -1) });
}

const NOT_TAKEN = {
  snf: msg('This rate needs SNF, and the centre measures only fat. Every entry would need a typed rate.'),
  clr: msg(
    'This rate needs a lactometer reading, which the centre does not take. Every entry would need a typed rate.',
  ),
};

/** Why these terms could price nothing, with what the centre measures. */
export function useUnmeasured(terms: RateTerms | undefined): string | undefined {
  const { reading } = measuringInEffect(useRows('measuring'));
  const needed = terms && secondReading(terms);
  // SNF is worked out from a lactometer's reading.
  const isMissing = (needed === 'snf' && reading === 'none') || (needed === 'clr' && reading !== 'clr');
  return isMissing ? t(NOT_TAKEN[needed]) : undefined;
}
