import type { Instant } from '@dairy/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readKey, type KeyValueStore } from '@/src/services/storage';

const KEY = 'dairy/clock';
/** Less than this is only the network's delay. */
const NOISE_MS = 5000;
export const WRONG_CLOCK_MS = 5 * 60_000;

/** The phone's clock, corrected by the server's time at the last contact. */
export class Clock {
  /** The server's time less the phone's. */
  readonly state: StoreApi<{ offsetMs: number }> = createStore(() => ({ offsetMs: 0 }));

  constructor(
    private readonly store: KeyValueStore,
    private readonly phoneTime: () => Instant,
  ) {}

  readonly now = (): Instant => this.phoneTime() + this.state.getState().offsetMs;

  async load(): Promise<void> {
    this.state.setState({ offsetMs: Number(await readKey(this.store, KEY).catch(() => null)) || 0 });
  }

  async setFromServer(serverTime: Instant): Promise<void> {
    if (Math.abs(serverTime - this.now()) < NOISE_MS) return;
    const offsetMs = serverTime - this.phoneTime();
    this.state.setState({ offsetMs });
    await this.store.setItem(KEY, String(offsetMs)).catch(() => undefined);
  }
}
