// A write moves through three places. It is saved in the queue. Once accepted it also enters the sent log, but it stays
// queued and replayed until a pulled page includes it. One commit then stores that page and lets the write go.
import { dayOf, createMutex, type Day, type Instant, type Refused } from '@dairy/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Cache } from './cache';
import { nextId } from '@/src/services/ids';
import type { KeyValueStore } from '@/src/services/storage';
import type { RecordSet } from './recordSet';
import { readQueue, removeWrites, storeWrite, type NewWrite, type PendingWrite, type StoredQueue } from './queue';
import { SentLog } from './sentLog';
import { NO_SNAPSHOT, type Snapshot } from './snapshot';
import { Status } from './status';
import { Overlays } from '../replay/overlays';
import { replay, type Actor } from '../replay/replay';

export interface LocalState extends StoredQueue, Snapshot {
  /** The cache with the queue replayed on top. */
  records: RecordSet;
  overlays: Overlays;
  /** Writes that the server has accepted. They stay queued and replayed until a pull brings them into the cache. */
  accepted: ReadonlySet<string>;
  /** Writes that the server neither accepted nor refused at the last try, with its reason. */
  putOff: ReadonlyMap<string, Refused>;
}

export function countQueue({ writes, unreadable, accepted }: LocalState): { waiting: number; needAttention: number } {
  const refused = writes.filter(({ refusal }) => refusal).length;
  return { waiting: writes.length - refused - accepted.size, needAttention: refused + unreadable.length };
}

/** In characters. A queue of this size may be what has filled the phone. */
const LARGE_QUEUE = 1_000_000;

/** Tries again for as long as `makeRoom` frees something. */
async function withRoom(write: () => Promise<void>, makeRoom: () => Promise<boolean>): Promise<void> {
  for (;;) {
    try {
      return await write();
    } catch (error) {
      if (!(await makeRoom())) throw error;
    }
  }
}

/** Keeps the stored queue, the stored cache and the state that screens see in step. Change them only `exclusively`. */
export class QueueAndCache {
  readonly state: StoreApi<LocalState> = createStore<LocalState>(() => ({
    ...NO_SNAPSHOT,
    writes: [],
    unreadable: [],
    overlays: new Overlays(),
    accepted: new Set(),
    putOff: new Map(),
  }));
  readonly status: Status;
  readonly cache: Cache;
  readonly sentLog: SentLog;
  /** The server's answers to writes that need the network, by write id, until their screens take them. */
  readonly replies = new Map<string, unknown>();
  private readonly turns = createMutex();
  private closed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly scope: string,
    readonly actor: Actor,
    readonly now: () => Instant,
  ) {
    this.status = new Status(store, scope);
    this.sentLog = new SentLog(store, scope);
    this.cache = new Cache(store, scope, () => this.showSoon());
  }

  get today(): Day {
    return dayOf(this.now());
  }

  /** One change to storage at a time. */
  exclusively<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.turns(() => (this.closed ? Promise.reject(new Error('This store is closed.')) : job()));
  }

  close(): Promise<void> {
    return this.turns(async () => void (this.closed = true));
  }

  async load(): Promise<void> {
    const [{ writes, unreadable }] = await Promise.all([
      readQueue(this.store, this.scope),
      this.cache.load(),
      this.status.load(),
    ]);
    const included = new Set(this.cache.included);
    await this.show({ unreadable, writes: writes.filter(({ id }) => !included.has(id)) });
  }

  /** Gives writes new keys, and places at the end of the queue. */
  stamp(writes: readonly NewWrite[]): PendingWrite[] {
    const last = this.state.getState().writes.at(-1)?.order ?? 0;
    const failuresBefore = this.status.state.getState().failures;
    // Spread into a literal, each write would get a shape of its own in V8, and a walk of the queue would crawl.
    return writes.map((write, index) =>
      Object.assign({}, write, { key: nextId(write.createdAt), order: last + 1 + index, failuresBefore }),
    );
  }

  /** Stores a write without showing it. When storage is full, the cache gives way to the queue, and then the sent log. */
  async put(write: PendingWrite): Promise<void> {
    await withRoom(
      () => storeWrite(this.store, this.scope, write),
      async () => (await this.shrinkCache()) || this.sentLog.makeRoom(),
    );
  }

  /** Sending goes on if the log cannot be stored. It then stays in memory until the next commit. */
  async saveSentLog(): Promise<void> {
    await withRoom(
      () => this.sentLog.save(this.today),
      () => this.shrinkCache(),
    ).catch(() => undefined);
  }

  private async shrinkCache(): Promise<boolean> {
    const shrank = await this.cache.makeRoom(this.today);
    if (shrank) this.showSoon();
    return shrank;
  }

  /** Stores writes, and shows as many as were stored. */
  async putAll(writes: readonly PendingWrite[]): Promise<void> {
    const stored: PendingWrite[] = [];
    try {
      for (const write of writes) {
        await this.put(write);
        stored.push(write);
      }
    } finally {
      if (stored.length > 0) await this.show({ writes: this.writesWith(stored) });
    }
  }

  async remove(id: string): Promise<void> {
    await removeWrites(this.store, this.scope, [id]);
    const { writes, unreadable } = this.state.getState();
    const isKept = (write: { id: string }): boolean => write.id !== id;
    await this.show({ writes: writes.filter(isKept), unreadable: unreadable.filter(isKept) });
  }

  /** Stores a snapshot that includes every accepted write, and takes those out of the queue. */
  async commit(next: Snapshot): Promise<void> {
    const { store, scope, cache } = this;
    const { writes, accepted } = this.state.getState();
    const done = [...accepted];
    // The last commit's writes leave storage before the manifest forgets that it includes them.
    await removeWrites(store, scope, cache.included);
    let mayDropDone = true;
    const makeRoom = async (): Promise<boolean> => {
      if (!mayDropDone || JSON.stringify(writes.filter(({ id }) => accepted.has(id))).length < LARGE_QUEUE)
        return this.sentLog.makeRoom();
      // A queue that has filled the phone would otherwise never leave. The server has these writes.
      mayDropDone = false;
      await removeWrites(store, scope, done);
      cache.forgetShortage();
      return true;
    };
    try {
      await withRoom(async () => {
        // Until the log has them, the queue is all that could bring these writes back after a restore.
        await this.sentLog.save(this.today);
        await cache.commit(next, done, this.today);
      }, makeRoom);
    } catch (error) {
      await this.show();
      throw error;
    }
    await this.show({ writes: writes.filter(({ id }) => !accepted.has(id)), accepted: new Set() });
    await removeWrites(store, scope, done);
    await this.saveSentLog();
  }

  /** The queue, with these writes added or replaced. */
  writesWith(changed: readonly PendingWrite[]): PendingWrite[] {
    const byId = new Map([...this.state.getState().writes, ...changed].map((write) => [write.id, write]));
    return [...byId.values()].sort((a, b) => a.order - b.order);
  }

  /** Publishes cache and queue in one step, so that no screen sees one without the other. */
  async show(changes: Partial<LocalState> = {}): Promise<void> {
    const { snapshot } = this.cache;
    const writes = changes.writes ?? this.state.getState().writes;
    const { records, overlays } = await replay(snapshot.records, writes, this.actor, snapshot.floor);
    this.state.setState({ ...changes, ...snapshot, records, overlays });
  }

  private showSoon(): void {
    this.exclusively(() => this.show()).catch(() => undefined);
  }
}
