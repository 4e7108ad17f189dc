import type { LocalStore } from '../localStore';
import type { Syncer } from './syncer';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
/** Other phones' entries arrive this often, which keeps the duplicate guard current. */
const SYNC_EVERY_MS = 15_000;

export interface Wakers {
  /** Calls back on reconnect and on foreground. */
  onWake(callback: () => void): () => void;
  isForeground(): boolean;
}

export interface SyncSchedule {
  syncNow(): Promise<boolean>;
  stop(): void;
}

/** Decides when the syncer runs: after each save, on waking, by the poll, and with backoff after a failure. */
export function scheduleSync(
  local: LocalStore,
  syncer: Pick<Syncer, 'sync'>,
  { onWake, isForeground }: Wakers,
): SyncSchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = 0;
  let stopped = false;
  let latest = 0;

  const runIn = (delayMs: number, job: () => unknown): void => {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(job, delayMs);
  };
  const poll = (): unknown => (isForeground() ? run() : runIn(SYNC_EVERY_MS, poll));

  async function run(): Promise<boolean> {
    clearTimeout(timer);
    const turn = ++latest;
    const wentThrough = await syncer.sync();
    // Calls that shared one sync back off once.
    if (turn !== latest) return wentThrough;
    retryMs = wentThrough ? 0 : Math.min(retryMs * 2 || FIRST_RETRY_MS, LONGEST_RETRY_MS);
    runIn(retryMs || SYNC_EVERY_MS, retryMs ? run : poll);
    return wentThrough;
  }

  const syncNow = (): Promise<boolean> => {
    retryMs = 0;
    return run();
  };
  const stopWaking = onWake(syncNow);
  const stopWatching = local.state.subscribe((state, before) => {
    const isNewWrite = (state.writes.at(-1)?.order ?? 0) > (before.writes.at(-1)?.order ?? 0);
    // During backoff a save waits its turn: with no signal, trying again for each farmer only slows the form.
    if (retryMs > 0 || !(isNewWrite || (before.cursor && !state.cursor))) return;
    // A sync that is just ending must not put its poll in place of this run.
    latest++;
    runIn(0, run);
  });
  runIn(0, run);

  return {
    syncNow,
    stop() {
      stopped = true;
      clearTimeout(timer);
      stopWaking();
      stopWatching();
    },
  };
}
