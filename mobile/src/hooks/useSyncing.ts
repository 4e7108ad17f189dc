import debounce from 'lodash/debounce';
import { useCallback, useEffect, useRef } from 'react';
import { resolveRefusals } from '@/src/offline/conflicts';
import type { LocalStore } from '@/src/offline/localStore';
import { CACHE, QUEUE } from '@/src/offline/store/keys';
import { scheduleSync, type SyncSchedule } from '@/src/offline/sync/schedule';
import type { Syncer } from '@/src/offline/sync/syncer';
import { onOtherTabWrite, whenSoleSyncer } from '@/src/platform/tabs';
import { isForeground, onWake } from '@/src/platform/wake';

/** Keeps the store syncing while mounted, and gives "sync now". Of several browser tabs one sends, and the rest follow its storage. */
export function useSyncing(local: LocalStore, syncer: Syncer): () => Promise<boolean> {
  const schedule = useRef<SyncSchedule | null>(null);
  const nudgeKey = `${local.scope}nudge`;

  useEffect(() => {
    let mounted = true;
    async function sync(): Promise<boolean> {
      const wentThrough = await syncer.sync();
      if (wentThrough) await resolveRefusals(local);
      return wentThrough;
    }
    whenSoleSyncer(() => {
      if (mounted) schedule.current = scheduleSync(local, { sync }, { onWake, isForeground });
    });
    const reload = debounce(() => local.load().catch(() => undefined), 50);
    const stopFollowing = onOtherTabWrite((key) => {
      if (key === nudgeKey) void schedule.current?.syncNow();
      else if (key === `${local.scope}status`) void local.status.load();
      else if (key.startsWith(local.scope + QUEUE) || key.startsWith(local.scope + CACHE)) void reload();
    });
    return (): void => {
      mounted = false;
      reload.cancel();
      stopFollowing();
      schedule.current?.stop();
      schedule.current = null;
    };
  }, [local, syncer, nudgeKey]);

  return useCallback(async () => {
    if (schedule.current) return schedule.current.syncNow();
    await local.store.setItem(nudgeKey, String(local.now())).catch(() => undefined);
    return false;
  }, [local, nudgeKey]);
}
