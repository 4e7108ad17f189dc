import { t, updateNeeded, type Phrase } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Notice, PageBanner } from '@/components';
import { useDownload, useMinutesSlow, useNeedAttention } from '@/src/hooks/useQueue';
import { useSyncStatus } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { DateQuestion } from './DateQuestion';
import { DisputesNotice, useDisputeCount } from './Disputes';
import { RestoreNotice } from './Restore';

function showGap(minutes: number): string {
  const hours = Math.round(minutes / 60);
  if (minutes < 60) return t('{{count}} minutes', { count: minutes, one: '{{count}} minute' });
  if (hours < 24) return t('{{count}} hours', { count: hours, one: '{{count}} hour' });
  return t('{{count}} days', { count: Math.round(hours / 24), one: '{{count}} day' });
}

function ClockNotice({ minutesSlow, onSeen }: { minutesSlow: number; onSeen: () => void }): ReactNode {
  const gap = showGap(Math.abs(minutesSlow));
  const text =
    minutesSlow > 0
      ? t('This phone’s clock is {{gap}} slow. The app allows for that.', { gap })
      : t('This phone’s clock is {{gap}} fast. The app allows for that.', { gap });
  return <Notice icon="clock-alert-outline" text={text} action={{ label: t('OK'), onPress: onSeen }} />;
}

function AttentionNotice({ count }: { count: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <Notice
      danger
      text={t('{{count}} changes need attention', { count, one: '{{count}} change needs attention' })}
      action={{ label: t('Review'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}

function OutdatedNotice({ older }: { older: 'app' | 'server' }): ReactNode {
  return <Notice danger icon="update" text={t(updateNeeded(older).message)} />;
}

function ServerNotice({ id, ...said }: Phrase & { id: string }): ReactNode {
  const { status } = useWork().local;
  return <Notice text={t(said)} action={{ label: t('OK'), onPress: () => status.dismiss(id) }} />;
}

function DownloadNotice(days: { days: number; of: number }): ReactNode {
  return <Notice icon="cloud-download-outline" text={t('Downloading: {{days}} of {{of}} days', { ...days })} />;
}

/** Gives every page the one most pressing notice. Each selector gives what is shown, so a save or a poll draws nothing. */
export function Banners({ children }: { children: ReactNode }): ReactNode {
  const isOwner = useWork().role === 'owner';
  const refused = useNeedAttention();
  const notice = useSyncStatus(useShallow(({ notices }) => notices[0]));
  const outdated = useSyncStatus((status) => status.outdated);
  const isNotAllBack = useSyncStatus(({ restore }) => isOwner && !!restore?.notBack);
  const disputes = useDisputeCount();
  const [seenDisputes, setSeenDisputes] = useState(0);
  const minutesSlow = useMinutesSlow();
  const [seenMinutes, setSeenMinutes] = useState(0);
  const { days, of } = useDownload();

  const banner = useMemo(() => {
    if (outdated) return <OutdatedNotice older={outdated} />;
    if (refused) return <AttentionNotice count={refused} />;
    if (notice) return <ServerNotice {...notice} />;
    if (isNotAllBack) return <RestoreNotice brief />;
    // The owner's stays until they have ruled. Staff need only know.
    if (disputes && (isOwner || disputes !== seenDisputes))
      return <DisputesNotice onSeen={() => setSeenDisputes(disputes)} />;
    if (minutesSlow && minutesSlow !== seenMinutes)
      return <ClockNotice minutesSlow={minutesSlow} onSeen={() => setSeenMinutes(minutesSlow)} />;
    return days ? <DownloadNotice days={days} of={of} /> : null;
  }, [outdated, refused, notice, isNotAllBack, isOwner, disputes, seenDisputes, minutesSlow, seenMinutes, days, of]);

  return (
    <PageBanner value={banner}>
      {children}
      <DateQuestion />
    </PageBanner>
  );
}
