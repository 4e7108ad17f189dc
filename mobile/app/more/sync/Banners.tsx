import { countDays, showCount } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Notice, PageBanner } from '@/components';
import { useLocal, useSyncStatus } from '@/src/hooks/useRecords';
import { useSession, useWork } from '@/src/hooks/useSession';
import { CACHED_DAYS } from '@/src/offline/store/cache';
import { countQueue } from '@/src/offline/store/queueAndCache';
import { WRONG_CLOCK_MS } from '@/src/services/clock';

function showClockError(offsetMs: number): string | null {
  if (Math.abs(offsetMs) <= WRONG_CLOCK_MS) return null;
  const minutes = Math.round(Math.abs(offsetMs) / 60_000);
  const hours = Math.round(minutes / 60);
  const gap =
    minutes < 60
      ? showCount(minutes, 'minute')
      : hours < 24
        ? showCount(hours, 'hour')
        : showCount(Math.round(hours / 24), 'day');
  return `This phone’s clock is ${gap} ${offsetMs > 0 ? 'slow' : 'fast'}. Using server time.`;
}

/** The days held so far while older ones are being fetched, and otherwise 0. */
function useDaysDownloaded(): number {
  const { local } = useWork();
  const held = useLocal(({ cursor, floor }) =>
    cursor && floor > local.cache.keepFrom(local.today) ? Math.max(1, countDays({ from: floor, to: local.today })) : 0,
  );
  return useSyncStatus(({ syncing, problem }) => (syncing && !problem ? held : 0));
}

function AttentionNotice({ count }: { count: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <Notice
      danger
      text={`${showCount(count, 'change needs', 'changes need')} attention`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Sync') }}
    />
  );
}

/** Gives every page the one most pressing notice. Each selector gives what is shown, so a save or a poll draws nothing. */
export function Banners({ children }: { children: ReactNode }): ReactNode {
  const { status } = useWork().local;
  const refused = useLocal((state) => countQueue(state).needAttention);
  const notice = useSyncStatus(useShallow(({ notices }) => notices[0]));
  const clockError = useStore(useSession().clock.state, ({ offsetMs }) => showClockError(offsetMs));
  const [seenClockError, setSeenClockError] = useState<string>();
  const days = useDaysDownloaded();

  const banner = useMemo(() => {
    if (refused) return <AttentionNotice count={refused} />;
    if (notice) return <Notice text={notice.text} action={{ label: 'OK', onPress: () => status.dismiss(notice.id) }} />;
    if (clockError && clockError !== seenClockError)
      return (
        <Notice
          icon="clock-alert-outline"
          text={clockError}
          action={{ label: 'OK', onPress: () => setSeenClockError(clockError) }}
        />
      );
    return days ? <Notice icon="cloud-download-outline" text={`Downloading: ${days} of ${CACHED_DAYS} days`} /> : null;
  }, [refused, notice, status, clockError, seenClockError, days]);

  return <PageBanner value={banner}>{children}</PageBanner>;
}
