import { addDays, FIRST_DAY, LAST_DAY, showInstant, t, type DayRange } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RepriceOffer } from '@/app/more/rates/RepriceOffer';
import { DisputedNotice, Notice } from '@/components';
import { useCachedRange, useQueueCounts } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { useLastSyncs } from '@/src/hooks/useTeam';

/** All that could make a bill for these days wrong. None of it stops the closing. */
export function BillChecks({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const { waiting, needAttention } = useQueueCounts();
  const later = useCachedRange('accountItems', { from: addDays(range.to, 1), to: LAST_DAY }).filter(
    ({ kind }) => kind === 'advance' || kind === 'deduction' || kind === 'bonus',
  );
  const openSync = { label: t('Review'), onPress: () => navigation.navigate('Sync') };
  return (
    <>
      <LatePhones range={range} />
      {waiting > 0 && (
        <Notice
          danger
          icon="cloud-upload-outline"
          text={t('{{count}} changes on this phone have not synced, and are not in this bill.', {
            count: waiting,
            one: '{{count}} change on this phone has not synced, and is not in this bill.',
          })}
          action={openSync}
        />
      )}
      {needAttention > 0 && (
        <Notice
          danger
          text={t('{{count}} changes on this phone need attention, and are not in this bill.', {
            count: needAttention,
            one: '{{count}} change on this phone needs attention, and is not in this bill.',
          })}
          action={openSync}
        />
      )}
      <DisputedNotice range={{ from: FIRST_DAY, to: range.to }} />
      <RepriceOffer range={range} />
      {later.length > 0 && (
        <Notice
          text={t(
            '{{count}} advances, deductions or bonuses are dated after the last day, and wait for the next bill.',
            {
              count: later.length,
              one: '{{count}} advance, deduction or bonus is dated after the last day, and waits for the next bill.',
            },
          )}
        />
      )}
    </>
  );
}

function LatePhones({ range }: { range: DayRange }): ReactNode {
  const { memberId } = useWork().local.actor;
  const { data: team = [], upToDate } = useLastSyncs(range);
  const late = team
    .filter(({ id, role }) => id !== memberId && role !== 'delivery')
    .flatMap(({ name, lastSyncAt }) => {
      if (!lastSyncAt) return t('{{name}} has never synced.', { name });
      const at = Date.parse(lastSyncAt);
      return at < upToDate ? t('{{name}} last synced {{time}}.', { name, time: showInstant(at) }) : [];
    });
  const text = [t('Other phones may hold more entries for these days.'), ...late].join('\n');
  return late.length > 0 && <Notice danger icon="cloud-off-outline" text={text} />;
}
