import { showSupplier, type Day, type PullReply } from '@dairy/domain';
import type { QueueAndCache } from '../store/queueAndCache';
import { Draft } from '../store/recordSet';
import type { PendingWrite } from '../store/queue';
import { findLost, rescueName } from './restoreRecovery';
import { withPage, type Snapshot } from '../store/snapshot';

/** Rescued writes take five times their room in the cache, so a long gap is offered back in parts. */
const MOST_RESCUED = 1500;

/** Takes what the server says into the queue and the cache. */
export class ApplyRemote {
  constructor(private readonly held: QueueAndCache) {}

  /** What the cache holds. */
  get snapshot(): Snapshot {
    return this.held.cache.snapshot;
  }

  /** The oldest day worth asking for. */
  get keepFrom(): Day {
    return this.held.cache.keepFrom(this.held.today);
  }

  get roomForRescues(): number {
    const { writes, accepted } = this.held.state.getState();
    return Math.max(0, MOST_RESCUED - writes.filter(({ id, rescued }) => rescued && !accepted.has(id)).length);
  }

  takeReply(id: string, reply: unknown): void {
    this.held.replies.set(id, reply);
  }

  takeAnswers(acceptedIds: readonly string[], refused: readonly PendingWrite[]): Promise<void> {
    const { held } = this;
    return held.exclusively(async () => {
      const accepted = new Set([...held.state.getState().accepted, ...acceptedIds]);
      if (refused.length === 0) return held.state.setState({ accepted });
      try {
        for (const write of refused) await held.put(write);
      } catch {
        // A full phone must go on draining. After a restart the write is sent again, and gets the same answer.
      }
      await held.show({ accepted, writes: held.writesWith(refused) });
    });
  }

  /** For a server that has lost what it accepted. */
  forgetAccepted(): void {
    this.held.state.setState({ accepted: new Set() });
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
      if (isNews || this.held.state.getState().accepted.size > 0) await this.commit(next);
      return true;
    });
  }

  /** Moves what a restored server lacks to "Needs attention". The cache is replaced only once that is stored. */
  takeRestored(server: Snapshot): Promise<void> {
    const { held } = this;
    return held.exclusively(async () => {
      const { records: cached, cursor } = this.snapshot;
      const { writes } = held.state.getState();
      const queued = new Set(writes.filter(({ rescued }) => rescued).map(rescueName));
      const lost = findLost(cached, server.records, held.actor.role, held.now()).filter(
        ({ write }) => !queued.has(rescueName(write)),
      );
      const offered = lost.splice(0, this.roomForRescues);
      await held.putAll(held.stamp(offered.map(({ write }) => write)));
      if (lost.length === 0) return this.commit(server);

      // The rest stay in the cache under the old cursor, so the next pull finds them lost again.
      const records = new Draft(server.records);
      for (const { table, row } of lost) records.put(table, row);
      return this.commit({ ...server, records, cursor });
    });
  }

  private async commit(next: Snapshot): Promise<void> {
    const { writes, accepted } = this.held.state.getState();
    for (const { id, mutation, payload } of writes) {
      const supplier = mutation === 'addSupplier' && accepted.has(id) && next.records.get('suppliers', `${payload.id}`);
      if (!supplier || supplier.deleted || supplier.number === payload.number) continue;
      if (writes.some((edit) => edit.targetId === supplier.id && edit.payload.number === supplier.number)) continue;
      await this.held.status.notify(
        id,
        `Number ${payload.number} was given out on another phone. This supplier is now ${showSupplier(supplier)}.`,
      );
    }
    await this.held.commit(next);
  }
}
