import { SENT_LOG_MS, type Change, type Instant } from '@dairy/domain';
import type { Scope } from '../storage/records';
import { runCached } from '../storage/statements';
import { fieldsSet, marksToFollow, type Footprint } from './footprints';
import type { Receipt } from './receipts';

interface LastWrite {
  key: string;
  at: Instant;
}

/** By topic, and then by phone for a mark, or by the fields that were set for a row. */
type Writes = Map<string, Map<string, LastWrite>>;

const TOPICS_A_QUERY = 20;

/** The last writes on each topic of footprints.ts, for the length of one transaction. */
export class LastWrites {
  private readonly stored: Writes = new Map();
  private readonly unsaved: Writes = new Map();

  constructor(private readonly scope: Scope) {}

  /** The keys of the writes that one with this footprint builds on, if a phone may still have them. */
  async before({ marks, read }: Footprint, now: Instant): Promise<string[]> {
    const topics = [...read, ...marksToFollow(marks)];
    await this.load(topics);
    const writes = topics.flatMap((topic) => [...this.on(topic).values()]);
    return [...new Set(writes.filter(({ at }) => at > now - SENT_LOG_MS).map(({ key }) => key))];
  }

  /** Whether a write that is being put back would undo one that was made after it. */
  async wouldUndo(changes: readonly Change[], { at, after }: Receipt): Promise<boolean> {
    const edits = changes.filter(({ isNew }) => !isNew);
    await this.load(edits.map(({ row }) => row.id));
    return edits.some((edit) =>
      [...this.on(edit.row.id)].some(
        // One that it built on has a later time if it came back from its phone's queue.
        ([fields, last]) =>
          last.at > at && !after.includes(last.key) && fieldsSet(edit).some((set) => fields.split(',').includes(set)),
      ),
    );
  }

  note({ marks, changed }: Footprint, phone: string, write: LastWrite): void {
    const put = (topic: string, kind: string): unknown =>
      this.unsaved.set(topic, (this.unsaved.get(topic) ?? new Map()).set(kind, write));
    for (const mark of marks) put(mark, phone);
    for (const [topic, fields] of changed) put(topic, String(fields));
  }

  private on(topic: string): Map<string, LastWrite> {
    return new Map([...this.stored.get(topic)!, ...(this.unsaved.get(topic) ?? [])]);
  }

  async save(): Promise<void> {
    const { tx, businessId } = this.scope;
    const rows = [...this.unsaved].flatMap(([topic, byPhone]) =>
      [...byPhone].map(([phone, { key, at }]) => ({ businessId, topic, phone, key, at })),
    );
    while (rows.length > 0) {
      const some = rows.splice(0, TOPICS_A_QUERY);
      await runCached(tx, `put last writes ${some.length}`, some.flatMap(Object.values), () =>
        tx
          .insertInto('lastWrites')
          .values(some)
          .onConflict((clash) =>
            clash
              .columns(['businessId', 'topic', 'phone'])
              .doUpdateSet((row) => ({ key: row.ref('excluded.key'), at: row.ref('excluded.at') })),
          ),
      );
    }
  }

  private async load(wanted: readonly string[]): Promise<void> {
    const { tx, businessId } = this.scope;
    const topics = wanted.filter((topic) => !this.stored.has(topic));
    while (topics.length > 0) {
      const some = topics.splice(0, TOPICS_A_QUERY);
      const found = await runCached(tx, `last writes ${some.length}`, [businessId, ...some], () =>
        tx.selectFrom('lastWrites').selectAll().where('businessId', '=', businessId).where('topic', 'in', some),
      );
      for (const topic of some) this.stored.set(topic, new Map());
      for (const { topic, phone, key, at } of found) this.stored.get(topic)!.set(phone, { key, at });
    }
  }
}
