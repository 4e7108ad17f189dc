import {
  FIRST_DAY,
  LAST_DAY,
  pullReply,
  pushReply,
  pushedWrite,
  type Day,
  type PullReply,
  type PushedWrite,
  type Refused,
} from '@dairy/domain';
import type { ServerClient } from '@/src/services/client';
import type { Clock } from '@/src/services/clock';
import { CallFailure, TIMEOUT_MS } from '@/src/services/transport';
import type { LocalStore } from '../localStore';
import { sendable, type PendingWrite } from '../store/queue';
import { wasRescuedAlready } from './restoreRecovery';
import { NO_SNAPSHOT, SCHEMA, withPage, type Snapshot } from '../store/snapshot';

const FULL_BATCH = 500;
const LONGEST_TIMEOUT_MS = 120_000;
const FINAL_REFUSALS = [400, 403, 404, 409, 413, 422];

const codeOf = (error: unknown): string | undefined =>
  error instanceof CallFailure ? error.refused?.error.code : undefined;

/**
 * Pushes the queue, then pulls. It never pulls while a sent write is unanswered, so every page is known to include
 * exactly the accepted writes. That is what keeps totals from dipping or doubling.
 */
export class Syncer {
  private batchSize = FULL_BATCH;
  private timeoutMs = TIMEOUT_MS;
  /** The server's history as of the last push, until a pull has caught up with it. */
  private mark: string | undefined;
  private running: Promise<boolean> | undefined;
  private askedAgain = false;
  private stopped = false;

  constructor(
    private readonly local: LocalStore,
    private readonly client: ServerClient,
    private readonly clock: Clock,
    private readonly onMembershipChanged: () => void,
  ) {}

  /** True if it went through. A call during a sync makes that one go round again. It never throws. */
  sync(): Promise<boolean> {
    this.askedAgain = true;
    this.running ??= this.run();
    return this.running;
  }

  stop(): void {
    this.stopped = true;
  }

  private async run(): Promise<boolean> {
    const { status } = this.local;
    status.state.setState({ syncing: true });
    const failure = await this.exchange().then(
      () => undefined,
      (error: unknown) => this.adaptTo(error),
    );
    this.running = undefined;
    if (this.stopped) return false;
    const outcome = failure
      ? { problem: failure, failures: status.state.getState().failures + 1 }
      : { problem: null, lastSyncAt: this.clock.now() };
    await status.change({ ...outcome, syncing: false });
    return !failure;
  }

  private async exchange(): Promise<void> {
    while (this.askedAgain && !this.stopped) {
      this.askedAgain = false;
      try {
        await this.push();
        // Pushing goes on between pages, so that a first download holds up no entry.
        if (!this.stopped && (await this.pull())) this.askedAgain = true;
      } catch (error) {
        if (!this.mark || codeOf(error) !== 'history_changed') throw error;
        this.mark = undefined;
        this.local.remote.forgetAccepted();
        this.askedAgain = true;
      }
    }
    this.batchSize = FULL_BATCH;
    this.timeoutMs = TIMEOUT_MS;
  }

  /** Gets ready for the next try, and says what went wrong. */
  private adaptTo(error: unknown): string {
    if (!(error instanceof CallFailure)) return 'The phone’s storage is full or failing. Free some space.';
    if (error.kind === 'timeout') this.timeoutMs = Math.min(this.timeoutMs * 2, LONGEST_TIMEOUT_MS);
    if (codeOf(error) === 'not_a_member') this.onMembershipChanged();
    return error.message;
  }

  /** Resolves only once every write that can go is accepted or refused. */
  private async push(): Promise<void> {
    /** Writes that the server left for later. They do not hold up the rest. */
    const putOff = new Set<string>();
    while (!this.stopped) {
      const { writes, accepted } = this.local.state.getState();
      const unanswered = writes.filter(({ id }) => !accepted.has(id));
      const due = sendable(unanswered);
      const batch = due.filter(({ key }) => !putOff.has(key)).slice(0, this.batchSize);
      if (due.length === 0) return;
      if (batch.length === 0) throw new CallFailure('busy');
      try {
        const keys = new Map(unanswered.map(({ id, key }) => [id, key]));
        for (const { key } of await this.pushBatch(batch, keys)) putOff.add(key);
      } catch (error) {
        if (!(error instanceof CallFailure)) throw error;
        if (error.status === 413 || error.kind === 'timeout') this.batchSize = Math.ceil(batch.length / 2);
        if (error.status !== 413) throw error;
        if (batch.length > 1) continue;
        if (!error.refused) throw error;
        await this.local.remote.takeAnswers([], [{ ...batch[0]!, refusal: error.refused }]);
      }
    }
  }

  /** Gives the writes that the server left for later. */
  private async pushBatch(batch: PendingWrite[], keys: Map<string, string>): Promise<PendingWrite[]> {
    const writes = batch.map(({ key, mutation, targetId = '', payload, createdAt, after }): PushedWrite => {
      const afterKeys = after.flatMap((id) => keys.get(id) ?? []);
      return {
        ...pushedWrite(key, mutation, payload, createdAt, targetId),
        after: afterKeys.length ? afterKeys : undefined,
      };
    });
    const reply = await this.client.call('POST', '/sync/push', pushReply, {
      body: { writes, mark: this.mark },
      timeoutMs: this.timeoutMs,
    });
    if (reply.results.length !== batch.length) throw new CallFailure('garbled');
    this.mark = reply.mark;
    await this.clock.setFromServer(reply.now);

    const accepted: string[] = [];
    const refused: PendingWrite[] = [];
    const left: PendingWrite[] = [];
    reply.results.forEach(({ status, error, current, reply }, index) => {
      const write = batch[index]!;
      if (reply) this.local.remote.takeReply(write.id, reply);
      const refusal: Refused | undefined =
        error && FINAL_REFUSALS.includes(status) ? { status, error, current } : undefined;
      if ((status >= 200 && status < 300) || (refusal && wasRescuedAlready(write, refusal))) accepted.push(write.id);
      else if (refusal) refused.push({ ...write, refusal });
      // What it waited for may count as accepted now, and then it can go at once.
      else if (status !== 424 || !write.after.some((id) => accepted.includes(id))) left.push(write);
    });
    await this.local.remote.takeAnswers(accepted, refused);
    return left;
  }

  /** Pulls one page. True if there is more to pull. */
  private async pull(): Promise<boolean> {
    const { remote, actor, state } = this.local;
    const { snapshot, keepFrom } = remote;
    const page = await this.fetchPage(snapshot, keepFrom);
    if (page.role !== actor.role) this.onMembershipChanged();
    // The page may have set a wrong clock back, and then other days are wanted.
    let more = remote.keepFrom < keepFrom;
    if (!page.restored) more = !(await remote.takePage(snapshot, page)) || page.more || more;
    else if (remote.roomForRescues > 0) await remote.takeRestored(await this.fetchAll(page, snapshot.floor));
    if (state.getState().accepted.size === 0) this.mark = undefined;
    return more;
  }

  /** All that a restored server has for the days that the cache holds. */
  private async fetchAll(first: PullReply, keep: Day): Promise<Snapshot> {
    let snapshot = withPage(NO_SNAPSHOT, first);
    for (let more = snapshot.floor > keep; more;) {
      const page = await this.fetchPage(snapshot, keep);
      snapshot = withPage(snapshot, page);
      more = page.more;
    }
    return snapshot;
  }

  private async fetchPage({ cursor, floor, schema }: Snapshot, keep: Day): Promise<PullReply> {
    // A phone with a wild clock must still get an answer, since that is what corrects it.
    const query = {
      ...(cursor && schema === SCHEMA && { since: cursor, floor }),
      keep: [FIRST_DAY, keep, LAST_DAY].sort()[1],
      mark: this.mark,
    };
    const page = await this.client.call('GET', '/sync/pull', pullReply, { query, timeoutMs: this.timeoutMs });
    await this.clock.setFromServer(page.now);
    return page;
  }
}
