import debounce from 'lodash/debounce';
import { useCallback, useEffect, useRef } from 'react';
import type { Books } from '@/src/offline/books';
import { CACHE, QUEUE } from '@/src/offline/keys';
import { scheduleSync, type SyncSchedule } from '@/src/offline/schedule';
import type { Sender } from '@/src/offline/sender';
import { onOtherTabWrite, whenSoleSender } from '@/src/platform/tabs';
import { isForeground, onWake } from '@/src/platform/wake';

/** Keeps the books syncing while mounted, and gives "sync now". Of several browser tabs one sends, and the rest follow its storage. */
export function useSyncing(books: Books, sender: Sender): () => Promise<boolean> {
  const schedule = useRef<SyncSchedule | null>(null);
  const nudgeKey = `${books.scope}nudge`;

  useEffect(() => {
    let mounted = true;
    whenSoleSender(() => {
      if (mounted) schedule.current = scheduleSync(books, sender, { onWake, isForeground });
    });
    const reload = debounce(() => books.load().catch(() => undefined), 50);
    const stopFollowing = onOtherTabWrite((key) => {
      if (key === nudgeKey) void schedule.current?.syncNow();
      else if (key === `${books.scope}status`) void books.status.load();
      else if (key.startsWith(books.scope + QUEUE) || key.startsWith(books.scope + CACHE)) void reload();
    });
    return (): void => {
      mounted = false;
      reload.cancel();
      stopFollowing();
      schedule.current?.stop();
      schedule.current = null;
    };
  }, [books, sender, nudgeKey]);

  return useCallback(async () => {
    if (schedule.current) return schedule.current.syncNow();
    await books.store.setItem(nudgeKey, String(books.now())).catch(() => undefined);
    return false;
  }, [books, nudgeKey]);
}
