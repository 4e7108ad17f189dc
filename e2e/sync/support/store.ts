import type { KeyValueStore } from '@/src/services/storage';

export const ANDROID_TOTAL = 6 * 1024 * 1024;
const ANDROID_VALUE = 2 * 1024 * 1024;

/** SQLite holds a key twice, in the table and in its index, and spends some more on each row. */
const bytesOf = (key: string, value: string) => 2 * Buffer.byteLength(key) + Buffer.byteLength(value) + 32;

export interface StoreCall {
  kind: 'read' | 'write';
  keys: string[];
}

/** `killMidway` lands the first half of a removal's keys. */
export type StoreFault = 'fail' | 'killBefore' | 'killMidway' | 'killAfter';

/** A phone's AsyncStorage, with Android's limits. It outlives each run of the app. */
export class FakeStore {
  readonly items = new Map<string, string>();
  capacity = ANDROID_TOTAL;
  used = 0;
  mostUsed = 0;
  /** Writes that found no room. */
  overflows = 0;
  /** Asked before every call. It can hold the call up, or spoil it. */
  intercept: (call: StoreCall) => StoreFault | void | Promise<StoreFault | void> = () => {};

  keys(containing: string) {
    return [...this.items.keys()].filter((key) => key.includes(containing));
  }

  set(key: string, value: string) {
    const old = this.items.get(key);
    const growth = bytesOf(key, value) - (old === undefined ? 0 : bytesOf(key, old));
    if (growth > 0 && this.used + growth > this.capacity) {
      this.overflows++;
      throw new Error('database or disk is full');
    }
    this.items.set(key, value);
    this.used += growth;
    this.mostUsed = Math.max(this.mostUsed, this.used);
  }

  remove(key: string) {
    const old = this.items.get(key);
    if (old !== undefined) this.used -= bytesOf(key, old);
    this.items.delete(key);
  }

  private get(key: string) {
    const value = this.items.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_VALUE) throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  /** The store as one run of the app sees it. Once that run is killed, no call of its does anything or returns. */
  connect(run: { alive: boolean }): KeyValueStore {
    const call = async <Result>(kind: StoreCall['kind'], keys: string[], act: (keys: string[]) => Result) => {
      const fault = run.alive ? await this.intercept({ kind, keys }) : undefined;
      if (!run.alive) return new Promise<never>(() => {});
      if (fault === 'fail') throw new Error('disk I/O error');
      if (!fault) return act(keys);
      run.alive = false;
      try {
        act(keys.slice(0, { killBefore: 0, killMidway: keys.length >> 1, killAfter: keys.length }[fault]));
      } catch {
        // The app is gone, so nobody hears that the disk was full.
      }
      return new Promise<never>(() => {});
    };
    return {
      getAllKeys: () => call('read', [], () => [...this.items.keys()]),
      multiGet: (keys) => call('read', keys, () => keys.map((key) => [key, this.get(key)] as const)),
      setItem: (key, value) => call('write', [key], (keys) => keys.forEach(() => this.set(key, value))),
      multiRemove: async (keys) => {
        if (keys.length > 0) await call('write', keys, (landing) => landing.forEach((key) => this.remove(key)));
      },
    };
  }
}
