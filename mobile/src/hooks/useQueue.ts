// All that the sync screens read of the queue, and do to it.
import { countDays, reasonOf } from '@dairy/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { toast } from '@/src/dialogs';
import { judge, maySendAgain, settle, type Judged, type Step } from '@/src/offline/conflicts';
import { CACHED_DAYS } from '@/src/offline/store/cache';
import { sendable, type PendingWrite, type UnreadableWrite } from '@/src/offline/store/queue';
import { countQueue } from '@/src/offline/store/queueAndCache';
import { WRONG_CLOCK_MS } from '@/src/services/clock';
import { explainFailure } from './useForm';
import { useLocal, useSyncStatus } from './useRecords';
import { useSession, useWork } from './useSession';

export interface Queue {
  /** Oldest first. */
  refused: PendingWrite[];
  unreadable: UnreadableWrite[];
  /** Newest first, since that is the one to undo. A held write waits for one that was refused. */
  waiting: { write: PendingWrite; held: boolean }[];
  /** All that the server lacks, in the order in which it was saved. */
  unsent: PendingWrite[];
}

export function useQueue(): Queue {
  const state = useLocal(useShallow(({ writes, unreadable, accepted }) => ({ writes, unreadable, accepted })));
  return useMemo(() => {
    const going = new Set(sendable(state.writes));
    const unsent = state.writes.filter(({ id }) => !state.accepted.has(id));
    const waiting = unsent.filter(({ refusal }) => !refusal).map((write) => ({ write, held: !going.has(write) }));
    const refused = unsent.filter(({ refusal }) => refusal);
    return { refused, unreadable: state.unreadable, waiting: waiting.reverse(), unsent };
  }, [state]);
}

export function useNeedAttention(): number {
  return useLocal((state) => countQueue(state).needAttention);
}

/** Each action gives false, after saying why, if it did not go through. */
export interface Refusals {
  judge(write: PendingWrite): Judged;
  maySendAgain(write: PendingWrite): boolean;
  sendAgain(writes: PendingWrite[]): Promise<boolean>;
  /** With no steps, it discards the write and the later changes that were shown as part of it. */
  settle(judged: Judged, steps: Step[]): Promise<boolean>;
  discardUnreadable(write: UnreadableWrite): Promise<boolean>;
}

/** It renders again with every change to the records, since a conflict is judged on them. */
export function useRefusals(): Refusals {
  const { local } = useWork();
  useLocal((state) => state);
  const attempt = async (action: Promise<Parameters<typeof reasonOf>[0] | void>): Promise<boolean> => {
    const error = await action.catch(explainFailure);
    if (error) toast(reasonOf(error));
    return !error;
  };
  return {
    judge: (write) => judge(local, write),
    maySendAgain,
    sendAgain: (writes) => attempt(local.sendAgain(writes.map(({ id }) => id))),
    settle: ({ chain }, steps) => attempt(settle(local, chain, steps)),
    discardUnreadable: ({ id }) => attempt(local.discard(id)),
  };
}

/** How many minutes the phone's clock is behind the true time, or 0 if it is near enough. */
export function useMinutesSlow(): number {
  return useStore(useSession().clock.state, ({ offsetMs }) =>
    Math.abs(offsetMs) > WRONG_CLOCK_MS ? Math.round(offsetMs / 60_000) : 0,
  );
}

/** While older days are being fetched, `days` is how many the phone holds so far. Otherwise it is 0. */
export function useDownload(): { days: number; of: number } {
  const { local } = useWork();
  const held = useLocal(({ cursor, floor }) =>
    cursor && floor > local.cache.keepFrom(local.today) ? Math.max(1, countDays({ from: floor, to: local.today })) : 0,
  );
  return { days: useSyncStatus(({ syncing, problem }) => (syncing && !problem ? held : 0)), of: CACHED_DAYS };
}
