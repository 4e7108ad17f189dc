import { FIRST_DAY, showInstant, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/components';
import { useLeftBehind } from '@/src/hooks/useLeftBehind';
import { useLocal, useQueueCounts, useSyncStatus } from '@/src/hooks/useRecords';
import { useSessionState, useWork } from '@/src/hooks/useSession';
import { PlainHttpNotice } from '../../auth/PlainHttpNotice';
import { LeftBehindNotice } from './LeftBehind';

/** Such as `3 waiting · 1 needs attention`. */
export function useQueueLine(): string {
  const { waiting, needAttention } = useQueueCounts();
  const parts = [
    waiting && t('{{count}} waiting', { count: waiting, one: '{{count}} waiting' }),
    needAttention && t('{{count}} need attention', { count: needAttention, one: '{{count}} needs attention' }),
  ];
  return parts.filter(Boolean).join(' · ') || t('Nothing waiting');
}

/** How the last sync went. It has its own component so that a poll does not draw the list again. */
export function SyncState(): ReactNode {
  const { syncNow } = useWork();
  const address = useSessionState((state) => state.address);
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const problem = useSyncStatus((status) => status.problem);
  const unsettledFrom = useLocal((state) => state.unsettledFrom);
  const left = useLeftBehind();
  const last = lastSyncAt
    ? t('Last synced {{time}}.', { time: showInstant(lastSyncAt) })
    : t('This phone has not synced yet.');
  return (
    <>
      <Notice
        icon={problem ? 'cloud-off-outline' : 'cloud-check-outline'}
        text={problem ? `${t(problem)} ${t('The phone keeps trying.')}\n${last}` : last}
      />
      {!!problem && !lastSyncAt && <PlainHttpNotice address={address} />}
      <Button variant="outline" icon="refresh" label={t('Sync now')} onPress={syncNow} />
      <LeftBehindNotice left={left} />
      {unsettledFrom > FIRST_DAY && (
        <Notice
          text={t(
            'Open orders from before {{day, day}} are too many for this phone. Choose their dates to read them from the server.',
            { day: unsettledFrom },
          )}
        />
      )}
    </>
  );
}
