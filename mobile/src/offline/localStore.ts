import {
  msg,
  pinVersions,
  writeRoutes,
  type ApiRow,
  type BodyOf,
  type Day,
  type Instant,
  type Mutation,
  type Outcome,
  type PlannedWrite,
  type Refused,
  type ResultOf,
  type Rule,
} from '@dairy/domain';
import { v4 as uuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import type { Cache } from './store/cache';
import { outlineOf } from './store/outline';
import { QueueAndCache, type LocalState } from './store/queueAndCache';
import { ApplyRemote } from './sync/applyRemote';
import { saveOnline } from './sync/onlineWrite';
import type { KeyValueStore } from '@/src/services/storage';
import { followingFix, onTopOf, type NewWrite, type PendingWrite } from './store/queue';
import type { Status } from './store/status';
import { Replay, type Actor } from './replay/replay';

export type { LocalState };

export interface SaveOptions {
  /** The record to change, for a write with `:id` in its path. */
  targetId?: string;
  /** The version that the user saw, if it came from the server and not from the cache. */
  basis?: ApiRow;
  /** The target as the form shows it. */
  shown?: { id: string };
  /** The refused write that this one fixes. */
  replaces?: string;
  /** The user has both sides of the target's conflict in front of them. */
  settling?: boolean;
  /** When the user made the write that this one restates. */
  madeAt?: Instant;
}

type NotSaved = { ok: false } & Refused;
export type Saved<M extends Mutation> = { ok: true; result: ResultOf<M> } | NotSaved;

/** In characters: three bytes each stay under the 2 MB that Android can read back. */
const LARGEST_WRITE = 600_000;

const notSaved = (status: number, code: string, message: string): NotSaved => ({
  ok: false,
  status,
  error: { code, message },
});
const SAVED_ALREADY = notSaved(409, 'already_saved', msg('This is already saved.'));
const IN_CONFLICT = notSaved(
  409,
  'in_conflict',
  msg('Not saved: somebody else changed this too. Settle that under “Needs attention” first.'),
);
const TOO_LARGE = notSaved(413, 'too_large', msg('Not saved: this is too large to store on the phone.'));
const NOT_STORED = notSaved(
  507,
  'not_stored',
  msg('Not saved: the phone’s storage is full or failing. Free some space, then save again.'),
);
const PARTLY_STORED = notSaved(
  507,
  'partly_stored',
  msg('Only a part was saved: the phone’s storage is full or failing. Free some space, then save the rest.'),
);
const CHECK_DATE = notSaved(
  409,
  'check_date',
  msg('Not saved: the phone’s clock has jumped. Check the date, then save again.'),
);
const LOST_BASIS: Refused = {
  status: 424,
  error: { code: 'lost_basis', message: msg('This builds on a change that was discarded.') },
};

/** One user's records for one business on this phone, and what that user can do to them. */
export class LocalStore {
  readonly state: StoreApi<LocalState>;
  readonly status: Status;
  readonly cache: Cache;
  /** The syncer's way in. */
  readonly remote: ApplyRemote;
  private readonly held: QueueAndCache;

  constructor(
    readonly store: KeyValueStore,
    readonly scope: string,
    readonly actor: Actor,
    readonly now: () => Instant,
    private readonly sync = async (): Promise<boolean> => false,
    private readonly isDateInDoubt = (): boolean => false,
  ) {
    this.held = new QueueAndCache(store, scope, actor, now);
    this.state = this.held.state;
    this.status = this.held.status;
    this.cache = this.held.cache;
    this.remote = new ApplyRemote(this.held);
  }

  get today(): Day {
    return this.held.today;
  }

  /** Reads everything from storage. It throws if the queue cannot be read. */
  load(): Promise<void> {
    return this.held.exclusively(() => this.held.load());
  }

  /** Neither queue nor cache is changed after this resolves. */
  close(): Promise<void> {
    return this.held.close();
  }

  /**
   * Runs the write's rule over what the phone holds. If it passes, the write is stored and then shown. A rule that
   * needs the network is run by the server instead.
   */
  save<M extends Mutation>(mutation: M, body: BodyOf<M>, options: SaveOptions = {}): Promise<Saved<M>> {
    const saving = (writeRoutes[mutation].rule as Rule).needsNetwork
      ? (saveOnline(this.held, this.sync, { mutation, targetId: options.targetId, payload: body }) as Promise<Saved<M>>)
      : this.held.exclusively(() => this.saveNow(mutation, body, options));
    return saving.catch(() => NOT_STORED);
  }

  /** Saves many writes in order, and shows them at once. If one is refused, none is saved and this says why. */
  saveAll(asked: readonly PlannedWrite[]): Promise<Refused | undefined> {
    const saving = this.held.exclusively(async () => {
      const { records, overlays } = this.state.getState();
      const view = new Replay(records, overlays);
      const writes: NewWrite[] = [];
      for (const { mutation, body, targetId } of asked) {
        const made = await this.tryOut(view, { id: uuid(), mutation, targetId, payload: body, createdAt: this.now() });
        if (!made.ok) return made;
        writes.push(made.write);
      }
      const queued = (): number => this.state.getState().writes.length;
      const before = queued();
      return this.held.putAll(this.held.stamp(writes)).then(
        () => undefined,
        () => (queued() > before ? PARTLY_STORED : NOT_STORED),
      );
    });
    return saving.catch(() => NOT_STORED);
  }

  /** Runs a new write over the view, and gives it as the queue keeps it. */
  private async tryOut(
    view: Replay,
    draft: Omit<NewWrite, 'format' | 'after'>,
    shown?: SaveOptions['shown'],
  ): Promise<NotSaved | (Extract<Outcome, { ok: true }> & { write: NewWrite })> {
    if (this.isDateInDoubt()) return CHECK_DATE;
    const { outcome, after, found } = await view.apply(draft, { ...this.actor, now: this.now(), stage: 'first' });
    if (!outcome.ok) return outcome;
    const rule: Rule = writeRoutes[draft.mutation].rule;
    const pinned = { ...draft.payload, ...(rule.pin?.(outcome.result, draft.payload) as object) };
    const payload = pinVersions(pinned, draft.targetId ?? '', outcome.changes, shown);
    const before = outcome.changes.find(({ row }) => row.id === draft.targetId)?.before;
    const outline = outlineOf(draft.mutation, payload, outcome.result, view.records, before);
    return { write: { format: 1, ...draft, payload, after, found, outline }, ...outcome };
  }

  private async saveNow<M extends Mutation>(
    mutation: M,
    body: BodyOf<M>,
    { replaces, targetId, basis, shown, settling, madeAt }: SaveOptions,
  ): Promise<Saved<M>> {
    const { held } = this;
    const { records, overlays, writes } = this.state.getState();
    const asked: PendingWrite['payload'] = body;
    const old = replaces ? writes.find(({ id, refusal }) => id === replaces && refusal) : undefined;
    // It has been sent again meanwhile, so this would say the same twice.
    if (settling && replaces && !old) return SAVED_ALREADY;
    // A form opened on the refused edit names a `rev` that is now somebody else's, and would overwrite theirs unseen.
    const lostTheRace = (write: PendingWrite): boolean =>
      write.targetId === targetId &&
      write.refusal?.error.code === 'changed' &&
      Number(write.payload.ifRev) < Number(asked.ifRev);
    if (!old && !settling && writes.some(lostTheRace)) return IN_CONFLICT;
    const now = madeAt ?? this.now();
    // A fixed entry still counts as made when it first was, so an operator can fix yesterday's.
    const createdAt =
      mutation === 'addCollection' && old && old.payload.date === asked.date ? Math.min(old.createdAt, now) : now;
    const draft = { id: old?.id ?? uuid(), mutation, targetId, basis, payload: asked, createdAt };
    const view = new Replay(records, overlays);
    const outcome = await this.tryOut(view, draft, shown);
    if (!outcome.ok) return outcome;
    // A form keeps one id, so a second tap on Save comes with the id of the first.
    if (outcome.changes.some(({ table, row, isNew }) => isNew && row.id === asked.id && records.holds(table, row)))
      return SAVED_ALREADY;

    const write = held.stamp([outcome.write])[0]!;
    if (JSON.stringify(write).length > LARGEST_WRITE) return TOO_LARGE;
    if (old) await held.putAll(followingFix(writes, outcome.changes));
    await held.put(write);
    // A fix frees the writes that waited for it, so everything is replayed.
    if (old) await held.show({ writes: held.writesWith([write]) });
    else this.state.setState({ records: view.records, overlays: view.overlays, writes: [...writes, write] });
    return { ok: true, result: outcome.result as ResultOf<M> };
  }

  /** Queues refused writes again as they are. */
  sendAgain(ids: readonly string[]): Promise<void> {
    return this.held.exclusively(() => {
      const chosen = new Set(ids);
      const refused = this.state.getState().writes.filter(({ id, refusal }) => refusal && chosen.has(id));
      return this.held.putAll(
        this.held.stamp(refused.map((write) => ({ ...write, refusal: undefined, withdrawn: undefined }))),
      );
    });
  }

  /**
   * Drops a refused or unreadable write, and hands those that waited for it to the user. A write that the server
   * keeps putting off is withdrawn, and leaves at the next sync. Any other may be on the server already, and stays.
   * With `handOn`, later edits of its record take over the fields that it had set.
   */
  discard(id: string, handOn = false): Promise<void> {
    return this.held.exclusively(async () => {
      const { writes, putOff } = this.state.getState();
      const refused = writes.find((write) => write.id === id && write.refusal);
      const waiting = writes.filter(({ refusal }) => !refusal);
      const unanswered = waiting.find((write) => write.id === id);
      if (unanswered) return this.held.putAll(putOff.has(id) ? [{ ...unanswered, withdrawn: true }] : []);
      // Those that build on an unreadable write were never held back, so the server may have them too.
      const heldBack = refused ? waiting.filter(({ after }) => after.includes(id)) : [];
      await this.held.putAll(
        heldBack.map((write) => ({ ...(handOn ? onTopOf(refused!, write) : write), refusal: LOST_BASIS })),
      );
      await this.held.remove(id);
    });
  }
}
