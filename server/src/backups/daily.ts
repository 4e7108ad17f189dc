import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { dayOf, type BackupsReply, type Instant } from '@dairy/domain';
import { isDiskFull } from '../storage/diskFull';
import { listBackups, type SqliteFolders } from './folder';

export interface DailyBackups {
  /** Takes one unless this Indian day has had its own. It never rejects. */
  takeIfDue(): Promise<void>;
  status(): BackupsReply;
}

type Take = (folders: SqliteFolders, now: Instant) => Promise<unknown>;

/** The build puts the thread's file beside the command. */
const takeInThread: Take = (folders, now) =>
  once(new Worker(new URL('backup-thread.mjs', import.meta.url), { workerData: { folders, now } }), 'exit');

export function dailyBackups(folders: SqliteFolders, now: () => Instant = Date.now, take = takeInThread): DailyBackups {
  let lastAt: Instant | undefined;
  let failure: BackupsReply['failure'] = null;
  let taking: Promise<void> | undefined;

  // One that is dated ahead was taken while the clock was wrong.
  const findLast = (): Instant | undefined =>
    listBackups(folders, 'daily').find(({ at, isWhole }) => isWhole && at <= now())?.at;

  async function takeIfDue(): Promise<void> {
    try {
      lastAt = findLast();
      if (!lastAt || dayOf(lastAt) !== dayOf(now())) await take(folders, now());
      [lastAt, failure] = [findLast(), null];
    } catch (error) {
      console.error(`dairy: The daily backup failed. ${(error as Error).message}`);
      failure = { at: new Date(now()).toISOString(), cause: isDiskFull(error) ? 'disk_full' : 'other' };
    }
  }

  return {
    takeIfDue: () => (taking ??= takeIfDue().finally(() => (taking = undefined))),
    status: () => ({ daily: true, lastAt: lastAt ? new Date(lastAt).toISOString() : null, failure }),
  };
}
