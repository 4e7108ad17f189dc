import {
  dayOf,
  showSupplier,
  writeRoutes,
  type ApiRow,
  type BodyOf,
  type Day,
  type Instant,
  type Mutation,
  type PullReply,
  type Refused,
  type ResultOf,
  type Rule,
} from '@dairy/domain';
import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { takingTurns } from '@/src/services/turns';
import { Cache } from './cache';
import { describeWrite } from './describe';
import type { KeyValueStore } from './keys';
import { Draft, type Ledger } from './ledger';
import { readQueue, removeWrites, storeWrite, type PendingWrite, type StoredQueue } from './queue';
import { findLost } from './rescue';
import { NO_SNAPSHOT, withPage, type Snapshot } from './snapshot';
import { Status } from './status';
import { replay, View, type Actor, type Overlay } from './view';

export interface BooksState extends StoredQueue, Snapshot {
  /** The cache with the queue replayed on top. */
  ledger: Ledger;
  overlays: ReadonlyMap<string, Overlay>;
  /** Writes that the server has accepted. They stay queued and replayed until a pull brings them into the cache. */
  accepted: ReadonlySet<string>;
}

export interface SaveOptions {
  /** The record to change, for a write with `:id` in its path. */
  targetId?: string;
  /** The version that the user saw, if it came from the server and not from the cache. */
  basis?: ApiRow;
  /** The refused write that this one fixes. */
  replaces?: string;
}

export type Saved<M extends Mutation> = { ok: true; result: ResultOf<M> } | ({ ok: false } & Refused);

/** In characters: three bytes each stay under the 2 MB that Android can read back. */
const LARGEST_WRITE = 600_000;
/** Rescued writes take five times their room in the cache, so a long gap is offered back in parts. */
const MOST_RESCUED = 1500;

const notSaved = (status: number, code: string, message: string): { ok: false } & Refused => ({
  ok: false,
  status,
  error: { code, message },
});

/** One user's records for one business on this phone: the queue, the cache, and the view of both. Storage changes first, memory after. */
export class Books {
  readonly state: StoreApi<BooksState> = createStore<BooksState>(() => ({
    ...NO_SNAPSHOT,
    writes: [],
    unreadable: [],
    overlays: new Map(),
    accepted: new Set(),
  }));
  readonly status: Status;
  readonly cache: Cache;
  private readonly turns = takingTurns();
  private closed = false;

  constructor(
    readonly store: KeyValueStore,
    readonly scope: string,
    readonly actor: Actor,
    readonly now: () => Instant,
  ) {
    this.status = new Status(store, scope);
    this.cache = new Cache(store, scope, () => void this.inTurn(() => this.show()).catch(() => undefined));
  }

  /** Reads everything from storage. It throws if the queue cannot be read. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const [{ writes, unreadable }] = await Promise.all([
        readQueue(this.store, this.scope),
        this.cache.load(),
        this.status.load(),
      ]);
      const included = new Set(this.cache.included);
      await this.show({ unreadable, writes: writes.filter(({ id }) => !included.has(id)) });
    });
  }

  /** Nothing is stored after this resolves. */
  async close(): Promise<void> {
    await this.inTurn(async () => (this.closed = true)).catch(() => undefined);
  }

  /** Runs the write's rule over the view. If it passes, the write is stored and then shown. */
  save<M extends Mutation>(mutation: M, body: BodyOf<M>, { replaces, ...target }: SaveOptions = {}): Promise<Saved<M>> {
    return this.inTurn(async (): Promise<Saved<M>> => {
      const { ledger, overlays, writes } = this.state.getState();
      const old = writes.find(({ id, refusal }) => id === replaces && refusal);
      const now = this.now();
      const asked: PendingWrite['payload'] = body;
      // A fixed entry still counts as made when it first was, so an operator can fix yesterday's.
      const createdAt =
        mutation === 'addCollection' && old && old.payload.date === asked.date ? Math.min(old.createdAt, now) : now;
      const draft = { id: old?.id ?? uuid(), mutation, payload: asked, createdAt, ...target };
      const view = new View(ledger, overlays);
      const { outcome, after } = await view.apply(draft, { ...this.actor, now, stage: 'first' });
      if (!outcome.ok) return outcome;

      const rule: Rule = writeRoutes[mutation].rule;
      const payload = { ...asked, ...(rule.pin?.(outcome.result, body) as object) };
      const summary = describeWrite(mutation, payload, outcome.result, view.ledger);
      const write = this.stamped({ format: 1, ...draft, payload, after, summary });
      if (JSON.stringify(write).length > LARGEST_WRITE)
        return notSaved(413, 'too_large', 'Not saved: this is too large to store on the phone.');
      await this.put(write);
      // A fix frees the writes that waited for it.
      if (old) await this.show({ writes: this.writesWith([write]) });
      else this.state.setState({ ledger: view.ledger, overlays: view.overlays, writes: [...writes, write] });
      return { ok: true, result: outcome.result as ResultOf<M> };
    }).catch(() =>
      notSaved(
        507,
        'not_stored',
        'Not saved: the phone’s storage is full or failing. Free some space, then save again.',
      ),
    );
  }

  /** Queues refused writes again as they are, rescued ones first since the rest may build on them. */
  sendAgain(ids: readonly string[]): Promise<void> {
    return this.inTurn(() => {
      const refused = this.state.getState().writes.filter(({ id, refusal }) => refusal && ids.includes(id));
      refused.sort((a, b) => Number(b.rescued ?? false) - Number(a.rescued ?? false));
      return this.putAll(refused.map((write, index) => this.stamped({ ...write, refusal: undefined }, index)));
    });
  }

  /**
   * Drops a refused or unreadable write, and hands those that waited for it to the user. A waiting write cannot be
   * dropped, since the server may have it already: it is undone by a later write.
   */
  discard(id: string): Promise<void> {
    return this.inTurn(async () => {
      const { writes, unreadable } = this.state.getState();
      if (writes.some((write) => write.id === id && !write.refusal)) return;
      const refusal = {
        status: 424,
        error: { code: 'lost_basis', message: 'This builds on a change that was discarded.' },
      };
      await this.putAll(
        writes.filter((write) => !write.refusal && write.after.includes(id)).map((write) => ({ ...write, refusal })),
      );
      await removeWrites(this.store, this.scope, [id]);
      await this.show({ writes: this.writesWith([], [id]), unreadable: unreadable.filter((write) => write.id !== id) });
    });
  }

  /** Takes in the server's answers to a push. */
  settle(acceptedIds: readonly string[], refused: readonly PendingWrite[]): Promise<void> {
    return this.inTurn(() => {
      this.state.setState(({ accepted }) => ({ accepted: new Set([...accepted, ...acceptedIds]) }));
      return this.putAll(refused);
    });
  }

  /** Stores a page that was asked for at `since`, after every accepted write and with none in doubt. False if the cache has changed meanwhile. */
  takePage(since: Snapshot, page: PullReply): Promise<boolean> {
    return this.inTurn(async () => {
      const { accepted } = this.state.getState();
      const next = withPage(this.cache.snapshot, page);
      const { cursor, floor } = this.cache.snapshot;
      if (!page.replace && (cursor !== since.cursor || floor !== since.floor)) return false;
      if (next.cursor !== cursor || next.floor !== floor || page.replace || accepted.size > 0)
        await this.commit(next, [...accepted]);
      return true;
    });
  }

  get roomForRescues(): number {
    const { writes, accepted } = this.state.getState();
    return Math.max(0, MOST_RESCUED - writes.filter(({ id, rescued }) => rescued && !accepted.has(id)).length);
  }

  /** Moves what a restored server lacks to "Needs attention". The cache is replaced only once all of that is stored. */
  takeRestored(server: Snapshot): Promise<void> {
    return this.inTurn(async () => {
      const { writes, accepted } = this.state.getState();
      const { snapshot } = this.cache;
      const queued = new Set(writes.map(({ id }) => id));
      const lost = findLost(snapshot.ledger, server.ledger, this.actor.role, this.now()).filter(
        ({ id }) => !queued.has(id),
      );
      const offered = lost.slice(0, this.roomForRescues);
      await this.putAll(offered.map((write, index) => this.stamped(write, index)));
      if (offered.length === lost.length) return this.commit(server, [...accepted]);

      const ledger = new Draft(snapshot.ledger);
      for (const { targetId, payload } of offered) {
        const entry = ledger.get('collections', targetId ?? String(payload.id));
        if (entry) ledger.put('collections', { ...entry, deleted: true });
      }
      const done = writes.filter(({ id, rescued }) => rescued && accepted.has(id)).map(({ id }) => id);
      return this.commit({ ...snapshot, ledger }, done);
    });
  }

  private async commit(next: Snapshot, doneIds: string[]): Promise<void> {
    const { writes, accepted } = this.state.getState();
    const done = new Set(doneIds);
    for (const { id, mutation, payload } of writes) {
      const supplier = done.has(id) && mutation === 'addSupplier' && next.ledger.get('suppliers', String(payload.id));
      if (supplier && supplier.rev === 1 && supplier.number !== payload.number) {
        await this.status.notify(
          id,
          `Number ${payload.number} was given out on another phone. This supplier is now ${showSupplier(supplier)}.`,
        );
      }
    }
    // The last commit's writes leave storage before the manifest forgets that it includes them.
    await removeWrites(this.store, this.scope, this.cache.included);
    try {
      await this.cache.commit(next, doneIds, this.today);
    } catch (error) {
      // A queue that has filled the phone would otherwise never leave. The server has these writes.
      if (doneIds.length > MOST_RESCUED) await removeWrites(this.store, this.scope, doneIds);
      await this.show();
      throw error;
    }
    await this.show({
      writes: this.writesWith([], doneIds),
      accepted: new Set([...accepted].filter((id) => !done.has(id))),
    });
    await removeWrites(this.store, this.scope, doneIds);
  }

  get today(): Day {
    return dayOf(this.now());
  }

  /** Gives a write a new key and a place at the end of the queue. */
  private stamped(write: Omit<PendingWrite, 'key' | 'order' | 'failuresBefore'>, offset = 0): PendingWrite {
    const order = (this.state.getState().writes.at(-1)?.order ?? 0) + 1 + offset;
    return { ...write, key: uuid(), order, failuresBefore: this.status.state.getState().failures };
  }

  /** When storage is full, the cache gives way to the queue. */
  private async put(write: PendingWrite): Promise<void> {
    for (;;) {
      try {
        return await storeWrite(this.store, this.scope, write);
      } catch (error) {
        if (!(await this.cache.makeRoom(this.today))) throw error;
        this.inTurn(() => this.show()).catch(() => undefined);
      }
    }
  }

  private async putAll(writes: readonly PendingWrite[]): Promise<void> {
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

  private writesWith(changed: readonly PendingWrite[], removedIds: readonly string[] = []): PendingWrite[] {
    const byId = new Map([...this.state.getState().writes, ...changed].map((write) => [write.id, write]));
    for (const id of removedIds) byId.delete(id);
    return [...byId.values()].sort((a, b) => a.order - b.order);
  }

  /** Publishes cache and queue in one step, so that no screen sees one without the other. */
  private async show(changes: Partial<BooksState> = {}): Promise<void> {
    const { snapshot } = this.cache;
    const { ledger, overlays } = await replay(
      snapshot.ledger,
      changes.writes ?? this.state.getState().writes,
      this.actor,
    );
    this.state.setState({ ...changes, ...snapshot, ledger, overlays });
  }

  /** One change to storage at a time. */
  private inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.turns(() => (this.closed ? Promise.reject(new Error('These books are closed.')) : job()));
  }
}
