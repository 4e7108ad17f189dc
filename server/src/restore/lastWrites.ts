import { SENT_LOG_MS, type Instant } from '@dairy/domain';
import type { Scope } from '../storage/records';
import { runCached } from '../storage/statements';
import { marksToFollow, type Footprint } from './footprints';

interface LastWrite {
  key: string;
  at: Instant;
}

/** By topic, and then by phone. */
type Writes = Map<string, Map<string, LastWrite>>;

const TOPICS_A_QUERY = 20;
/** Each write to a row follows the one before it, so one stands for every phone. */
const ANY_PHONE = '';

/** The last writes on each topic of footprints.ts, for the length of one transaction. */
export class LastWrites {
  private readonly stored: Writes = new Map();
  private readonly unsaved: Writes = new Map();

  constructor(private readonly scope: Scope) {}

  /** The keys of the writes that one with this footprint builds on, if a phone may still have them. */
  async before({ marks, read }: Footprint, now: Instant): Promise<string[]> {
    const topics = [...read, ...marksToFollow(marks)];
    await this.load(topics.filter((topic) => !this.stored.has(topic)));
    const writes = topics.flatMap((topic) => [
      ...new Map([...this.stored.get(topic)!, ...(this.unsaved.get(topic) ?? [])]).values(),
    ]);
    return [...new Set(writes.filter(({ at }) => at > now - SENT_LOG_MS).map(({ key }) => key))];
  }

  note({ marks, changed }: Footprint, phone: string, write: LastWrite): void {
    for (const mark of marks) this.unsaved.set(mark, (this.unsaved.get(mark) ?? new Map()).set(phone, write));
    for (const topic of changed) this.unsaved.set(topic, new Map([[ANY_PHONE, write]]));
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

  private async load(topics: string[]): Promise<void> {
    const { tx, businessId } = this.scope;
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
