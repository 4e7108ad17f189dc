import { showInstant, t, type DayRange } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Column, Heading, ListRow, Tag, Txt } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useLastSyncs } from '@/src/hooks/useTeam';

/** For the owner: an operator's entries are in no report until that phone has synced. */
export function OperatorPhones({ range }: { range: DayRange }): ReactNode {
  const hasOperators = useRows('members').some(({ role, active }) => active && role === 'operator');
  return hasOperators && <LastSyncs range={range} />;
}

function LastSyncs({ range }: { range: DayRange }): ReactNode {
  const { data: team, problem, upToDate } = useLastSyncs(range);
  return (
    <Column gap={0}>
      <Heading title={t('Operators’ phones')} />
      {!team && (
        <Txt size={14} muted>
          {problem ? t('Seeing when they last synced needs the network.') : t('Asking when they last synced…')}
        </Txt>
      )}
      {team
        ?.filter(({ role }) => role === 'operator')
        .map(({ id, name, lastSyncAt }) => (
          <ListRow
            key={id}
            testID="operator-phone"
            title={name}
            detail={
              lastSyncAt
                ? t('Last synced {{when}}', { when: showInstant(Date.parse(lastSyncAt)) })
                : t('Has never synced')
            }
            tags={
              !!lastSyncAt &&
              Date.parse(lastSyncAt) < upToDate && <Tag icon="cloud-off-outline" label={t('may hold more entries')} />
            }
          />
        ))}
    </Column>
  );
}
