import {
  fromApi,
  planned,
  planRepricing,
  reasonOf,
  replacements,
  repricingDay,
  repricingDays,
  repricingSteps,
  t,
  type DayRange,
  type Paise,
  type RateCard,
  type Repricing,
  type RepricingDay,
} from '@dairy/domain';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import { z } from 'zod';
import { toast } from '@/src/dialogs';
import { useOlderDays, type OlderDays } from './useRange';
import { useCachedRange, useLocal, useRows } from './useRecords';
import { useWork } from './useSession';

const reply = z.object({ days: z.array(repricingDay), items: z.array(z.looseObject({ id: z.string() })) });

export interface RangeRepricing extends Pick<OlderDays<unknown>, 'incomplete' | 'loading' | 'retry'> {
  days: RepricingDay[];
  /** How many entries can be re-priced, for what difference, and how many the rate now in effect cannot price. */
  entries: number;
  difference: Paise;
  unpriced: number;
  /** The entries themselves. Of days older than the cache, only the first few hundred. */
  listed: Repricing;
}

/** For the owner: a range's entries whose rate has been replaced. The server counts the days older than the cache. */
export function useRepricing(range: DayRange): RangeRepricing {
  const { data, cached, older, incomplete, loading, retry } = useOlderDays('repricing', range, (client, days) =>
    client.call('GET', '/reports/repricing', reply, { query: { ...days } }),
  );
  const held = useCachedRange('collections', cached);
  const cards = useRows('rateCards');
  // The server's count is out of date until it has the rates and re-pricings that are on their way.
  const isBehind = useLocal(
    ({ writes }) =>
      !!older &&
      writes.some(
        ({ mutation, payload, refusal }) =>
          !refusal &&
          (mutation === 'addRateCard' || mutation === 'repriceCollections') &&
          String(payload.effectiveFrom ?? payload.from) <= older.to,
      ),
  );
  const found = useMemo(() => {
    const own = planRepricing(held, cards);
    const theirs = planRepricing(data?.items.map((item) => fromApi('collections', item)) ?? [], cards);
    const days = [...(data?.days ?? []), ...repricingDays(own)];
    const difference = sumBy(days, 'difference');
    return {
      days,
      difference,
      entries: sumBy(days, 'entries'),
      unpriced: sumBy(days, 'unpriced'),
      listed: {
        difference,
        changes: [...theirs.changes, ...own.changes],
        unpriced: [...theirs.unpriced, ...own.unpriced],
      },
    };
  }, [data, held, cards]);
  const waiting = isBehind ? t('Incomplete: older days can be counted once your changes have synced.') : null;
  return { ...found, loading, retry, incomplete: incomplete ?? waiting };
}

/** Re-prices these days. It takes the place of any refused re-pricing of the range, since the owner has looked again. */
export function useSaveRepricing(): (range: DayRange, days: RepricingDay[]) => Promise<boolean> {
  const { local } = useWork();
  return async ({ from, to }, days) => {
    const notSaved = await local.saveAll(repricingSteps(days).map((step) => planned('repriceCollections', step)));
    if (notSaved) {
      toast(reasonOf(notSaved.error));
      return false;
    }
    for (const { id, mutation, payload, refusal } of local.state.getState().writes) {
      const overlaps = String(payload.from) <= to && String(payload.to) >= from;
      if (refusal && mutation === 'repriceCollections' && overlaps) await local.discard(id);
    }
    return true;
  };
}

/** Whether a new card covers entries that another priced, or may do so on days that the phone does not hold. */
export function useReplacesRates(): (card: RateCard) => boolean {
  const { local } = useWork();
  return ({ id, milkType, effectiveFrom }) => {
    const { records, floor } = local.state.getState();
    const cards = records.find('rateCards', { milkType });
    if (effectiveFrom < floor && cards.some((other) => other.id !== id && other.effectiveFrom < floor)) return true;
    const replacementOf = replacements(cards);
    const entries = records.between('collections', { from: effectiveFrom, to: local.today });
    return entries.some((entry) => replacementOf(entry)?.id === id);
  };
}
