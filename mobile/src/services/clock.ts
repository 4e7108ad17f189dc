import { dayOf, HOUR_MS, shiftAt, startOfDay, type Day, type Instant, type ShiftSlot } from '@dairy/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseStored, readKey, type KeyValueStore } from './storage';

const OFFSET_KEY = 'dairy/clock';
const LAST_RUN_KEY = 'dairy/last-run';
/** Less than this is only the network's delay. */
const NOISE_MS = 5000;
export const WRONG_CLOCK_MS = 5 * 60_000;
const LONGEST_GAP_MS = 48 * HOUR_MS;
const REMEMBER_EVERY_MS = 60_000;
const SHIFT_HOURS = { morning: 6, evening: 18 };

const lastRun = z.object({ at: z.number(), jumped: z.boolean() });
type LastRun = z.infer<typeof lastRun>;

interface ClockState {
  /** The true time less the phone's. */
  offsetMs: number;
  /** The user is being asked for today's date. */
  asking: boolean;
  /** The last time that a jump was put right: the day on which the clock had stood still, and the true one. */
  correction?: { from: Day; to: Day };
}

/**
 * The phone's clock, corrected by the server's time at the last contact. A cheap phone loses the time when its battery
 * dies. So once the clock has gone back, or on by over two days, this one stands still until the server or the user
 * has said what day it is.
 */
export class Clock {
  readonly state: StoreApi<ClockState> = createStore<ClockState>(() => ({ offsetMs: 0, asking: false }));
  private last: LastRun | null = null;
  private stored: LastRun | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly phoneTime: () => Instant,
  ) {}

  /** What the clock says, jump or no jump. */
  reading(): Instant {
    return this.phoneTime() + this.state.getState().offsetMs;
  }

  readonly now = (): Instant => {
    const time = this.reading();
    const { at, jumped } = this.last ?? { at: time };
    const hasJumped = jumped || time < at - WRONG_CLOCK_MS || time > at + LONGEST_GAP_MS;
    this.last = { at: hasJumped ? at : Math.max(at, time), jumped: hasJumped };
    return hasJumped ? at : time;
  };

  /** Nothing that bears a date may be saved while this holds. */
  get hasJumped(): boolean {
    this.now();
    return this.last!.jumped;
  }

  /** True if the date is in doubt, and the user is then asked for it. */
  readonly askIfJumped = (): boolean => {
    if (this.hasJumped) this.state.setState({ asking: true });
    return this.hasJumped;
  };

  async load(): Promise<void> {
    const read = (key: string): Promise<string | null> => readKey(this.store, key).catch(() => null);
    const [offset, run] = await Promise.all([read(OFFSET_KEY), read(LAST_RUN_KEY)]);
    this.last = this.stored = parseStored(lastRun, run);
    this.state.setState({ offsetMs: Number(offset) || 0 });
  }

  /** Notes that the app is running, for its next start. It stores at most once a minute. */
  async remember(): Promise<void> {
    this.now();
    const [last, { stored }] = [this.last!, this];
    if (stored?.jumped === last.jumped && Math.abs(last.at - stored.at) < REMEMBER_EVERY_MS) return;
    this.stored = last;
    await this.store.setItem(LAST_RUN_KEY, JSON.stringify(last)).catch(() => undefined);
  }

  setFromServer(serverTime: Instant): Promise<void> {
    return this.set(serverTime);
  }

  /** A clock that lost the day has lost the hour too, so it is set to the usual start of the shift. */
  setByUser({ date, shift }: ShiftSlot): Promise<void> {
    const isInShift = (time: Instant): boolean => dayOf(time) === date && shiftAt(time) === shift;
    return this.set([this.reading(), this.now()].find(isInShift) ?? startOfDay(date) + SHIFT_HOURS[shift] * HOUR_MS);
  }

  private async set(time: Instant): Promise<void> {
    const correction = this.hasJumped && { from: dayOf(this.now()), to: dayOf(time) };
    const isOff = Math.abs(time - this.reading()) >= NOISE_MS;
    const offsetMs = isOff ? time - this.phoneTime() : this.state.getState().offsetMs;
    this.last = { at: time, jumped: false };
    if (isOff || correction) this.state.setState({ offsetMs, asking: false, ...(correction && { correction }) });
    if (isOff) await this.store.setItem(OFFSET_KEY, String(offsetMs)).catch(() => undefined);
    await this.remember();
  }
}
