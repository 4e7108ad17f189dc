import { phrase, showSupplier, type Day, type PullReply, type Refused, type SentWrite } from '@dairy/domain';
import intersectionBy from 'lodash/intersectionBy';
import type { PendingWrite } from '../store/queue';
import type { QueueAndCache } from '../store/queueAndCache';
import type { SentLog } from '../store/sentLog';
import { withPage, type Snapshot } from '../store/snapshot';

/** What the server said to a batch. */
export interface Answers {
  /** A write that the first release's app had sent has no receipt. */
  accepted: { id: string; sent?: SentWrite; reply?: unknown }[];
  refused: PendingWrite[];
  mark?: string;
}

/** Takes what the server says into the queue, the sent log and the cache. */
export class ApplyRemote {
  constructor(private readonly held: QueueAndCache) {}

  /** What the cache holds. */
  get snapshot(): Snapshot {
    return this.held.cache.snapshot;
  }

  get sentLog(): SentLog {
    return this.held.sentLog;
  }

  /** The oldest day worth asking for. */
  get keepFrom(): Day {
    return this.held.cache.keepFrom(this.held.today);
  }

  takeAnswers({ accepted: newly, refused, mark }: Answers): Promise<void> {
    const { held } = this;
    return held.exclusively(async () => {
      const sent = newly.flatMap((write) => write.sent ?? []);
      // A refusal too names records that a restore could lose.
      if (mark && newly.length + refused.length > 0) held.sentLog.add(sent, mark);
      await held.saveSentLog();
      for (const { id, reply } of newly) if (reply) held.replies.set(id, reply);
      const accepted = new Set([...held.state.getState().accepted, ...newly.map(({ id }) => id)]);
      if (refused.length === 0) return held.state.setState({ accepted });
      try {
        for (const write of refused) await held.put(write);
      } catch {
        // A full phone must go on draining. After a restart the write is sent again, and gets the same answer.
      }
      await held.show({ accepted, writes: held.writesWith(refused) });
    });
  }

  takePutOff(putOff: ReadonlyMap<string, Refused>): void {
    const { state } = this.held;
    if (putOff.size + state.getState().putOff.size > 0) state.setState({ putOff });
  }

  /**
   * Stores a page that was asked for at `since`, after every accepted write and with none in doubt. False if the cache
   * has changed meanwhile.
   */
  takePage(since: Snapshot, page: PullReply): Promise<boolean> {
    return this.held.exclusively(async () => {
      const next = withPage(this.snapshot, page);
      // Read only now, since applying the page can find damage.
      const { cursor, floor } = this.snapshot;
      if (!page.replace && (cursor !== since.cursor || floor !== since.floor)) return false;
      const isNews = page.replace || next.cursor !== cursor || next.floor !== floor;
      if (!isNews && this.held.state.getState().accepted.size === 0) return true;
      await this.tellOfNewNumbers(next, !!page.restore);
      await this.held.commit(next);
      return true;
    });
  }

  /** A new supplier's number may have been taken: by another phone, or by a supplier who has come back after a restore. */
  private async tellOfNewNumbers(next: Snapshot, isAfterRestore: boolean): Promise<void> {
    const { writes, accepted } = this.held.state.getState();
    const added = writes.filter(({ id, mutation }) => mutation === 'addSupplier' && accepted.has(id));
    const known = isAfterRestore
      ? intersectionBy(this.snapshot.records.all('suppliers'), next.records.all('suppliers'), 'number')
      : [];
    const given = [...added.map(({ payload }) => payload as { id: string; number: number }), ...known];
    for (const { id, number } of given) {
      const supplier = next.records.get('suppliers', id);
      if (!supplier || supplier.deleted || supplier.number === number) continue;
      if (writes.some((edit) => edit.targetId === id && edit.payload.number === supplier.number)) continue;
      const names = { number, supplier: showSupplier(supplier) };
      await this.held.status.notify(
        id,
        phrase('Number {{number}} was given out on another phone. This supplier is now {{supplier}}.', names),
      );
    }
  }
}
