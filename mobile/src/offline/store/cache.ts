import { FIRST_DAY, LAST_DAY, addDays, TABLE_NAMES, type Day, type Table } from '@dairy/domain';
import { z } from 'zod';
import { keysWhere, readKey, type KeyValueStore } from '@/src/services/storage';
import { CACHE } from './keys';
import { Draft, isHistory, RecordSet } from './recordSet';
import { checksumOf, Partition } from './partition';
import { keepingFrom, listParts, NO_SNAPSHOT, oldestDay, withUnsettledIn, type Snapshot } from './snapshot';

export const CACHED_DAYS = 35;
/** In characters. With a full sent log and 2,000 waiting writes beside it, this fits Android's 6 MB. */
const BUDGET = 2_500_000;
/** The most of that which unsettled records may take: about 4,000 orders. */
const UNSETTLED_BUDGET = 1_000_000;
/** Android reads no value over about 2 MB, and a character can take three bytes. */
const PIECE = 500_000;

const manifestSchema = z.object({
  format: z.literal(1),
  /** The first release stored none, and no checksums. */
  schema: z.string().default(''),
  cursor: z.string().nullable(),
  floor: z.string(),
  parts: z.array(z.tuple([z.enum(TABLE_NAMES), z.string(), z.string(), z.int()])),
  included: z.array(z.string()),
  unsettledFrom: z.string().default(FIRST_DAY),
  fitsFrom: z.string().default(FIRST_DAY),
});

type Manifest = z.infer<typeof manifestSchema>;
type Listing = [table: Table, name: string, checksum: string, length: number];

/**
 * The stored snapshot. A part's checksum is in its key, so changed parts go to new keys, and then one write of the manifest switches to them, so a kill at
 * any moment leaves the old snapshot or the new one, whole.
 */
export class Cache {
  snapshot = NO_SNAPSHOT;
  /** Queued writes that the snapshot already includes. They must never be replayed again. */
  included: string[] = [];
  private listings = new Map<Partition, Listing>();
  /** Raised when room is short, so that evicted days are not fetched again. */
  private roomFrom = FIRST_DAY;
  /** Older days are past the budget. Unlike a full disk, that still holds after a restart, so it is stored. */
  private fitsFrom = FIRST_DAY;
  private readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    scope: string,
    private readonly onDamage: () => void,
  ) {
    this.prefix = scope + CACHE;
  }

  /** The oldest day worth holding. It is never after today, even if the clock was far ahead when room ran short. */
  keepFrom(today: Day): Day {
    return [addDays(today, 1 - CACHED_DAYS), this.roomFrom, today].sort()[1]!;
  }

  /** Lets evicted days come back. */
  forgetShortage(): void {
    this.roomFrom = FIRST_DAY;
  }

  /** Whatever cannot be read is left for the next pull to bring again. */
  async load(): Promise<void> {
    try {
      const { checksum, ...stored } = JSON.parse((await readKey(this.store, `${this.prefix}manifest`)) ?? '');
      const manifest = manifestSchema.parse(stored);
      if (manifest.schema && checksum !== checksumOf(JSON.stringify(stored))) throw new Error('Damaged manifest.');
      this.included = manifest.included;
      this.fitsFrom = manifest.fitsFrom;
      if (this.fitsFrom > this.roomFrom) this.roomFrom = this.fitsFrom;
      this.snapshot = await this.readParts(manifest);
    } catch {
      this.snapshot = NO_SNAPSHOT;
    }
  }

  private async readParts({ parts, cursor, floor, unsettledFrom, schema }: Manifest): Promise<Snapshot> {
    const pieces = new Map(await this.store.multiGet(parts.flatMap((listing) => this.keysOf(listing))));
    const records = new Draft(RecordSet.empty);
    let isWhole = true;
    this.listings = new Map();
    for (const listing of parts) {
      const [table, name, checksum, length] = listing;
      const text = this.keysOf(listing).reduce((sofar, key) => sofar + (pieces.get(key) ?? ''), '');
      if (text.length === length) {
        const part = new Partition(table, text, undefined, {
          checksum: schema && checksum,
          onDamage: () => this.distrust(),
        });
        records.setPart(table, name, part);
        this.listings.set(part, listing);
      } else if (!isHistory(name)) isWhole = false;
      else if (name >= floor) floor = addDays(name, 1);
    }
    return isWhole
      ? keepingFrom({ records, cursor, floor, unsettledFrom, schema }, floor)
      : { ...NO_SNAPSHOT, records, schema };
  }

  /** What is left stays in use, but no day counts as whole until a pull has replaced it. */
  private distrust(): void {
    this.snapshot = { ...this.snapshot, cursor: null, floor: LAST_DAY };
    this.onDamage();
  }

  /** Stores `next`, with as many of its days as there is room for. Memory changes only once that is done. */
  async commit(whole: Snapshot, included: string[], today: Day): Promise<void> {
    const next = withUnsettledIn(whole, UNSETTLED_BUDGET, today);
    if (next.unsettledFrom > this.roomFrom) this.fitsFrom = this.roomFrom = next.unsettledFrom;
    for (;;) {
      const kept = keepingFrom(next, this.keepFrom(today));
      const size = listParts(kept.records).reduce((sum, { part }) => sum + part.text.length, 0);
      if (size > BUDGET && this.giveUpDays(kept, 1, today)) {
        this.fitsFrom = this.roomFrom;
        continue;
      }
      try {
        await this.write(kept, included);
        break;
      } catch (error) {
        if (!(await this.makeRoom(today)) && !this.giveUpDays(kept, 4, today)) throw error;
      }
    }
    // A screen may have come upon damage while this was being stored.
    if (listParts(this.snapshot.records).some(({ part }) => part.damaged)) this.distrust();
    await this.sweep();
  }

  /** Evicts the oldest stored days, but never today. It writes nothing, so it works on a full disk. */
  async makeRoom(today: Day): Promise<boolean> {
    const gaveUp = this.giveUpDays(this.snapshot, 4, today);
    if (gaveUp) this.snapshot = keepingFrom(this.snapshot, this.roomFrom);
    await this.sweep();
    return gaveUp;
  }

  private giveUpDays(snapshot: Snapshot, days: number, today: Day): boolean {
    const oldest = oldestDay(snapshot);
    if (!oldest || oldest >= today) return false;
    this.roomFrom = [this.roomFrom, [addDays(oldest, days), today].sort()[0]!].sort()[1]!;
    return true;
  }

  private async write(snapshot: Snapshot, included: string[]): Promise<void> {
    const listings = new Map<Partition, Listing>();
    for (const { table, name, part } of listParts(snapshot.records)) {
      // A part that a fresh start has brought again is not stored twice, which could push other days out.
      const old = this.snapshot.records.parts[table].get(name);
      const stored =
        old?.text === part.text && this.snapshot.schema === snapshot.schema ? this.listings.get(old) : undefined;
      const listing: Listing = stored ?? [table, name, checksumOf(part.text), part.text.length];
      listings.set(part, listing);
      if (stored) continue;
      for (const [index, key] of this.keysOf(listing).entries())
        await this.store.setItem(key, part.text.slice(index * PIECE, (index + 1) * PIECE));
    }
    const { cursor, floor, unsettledFrom, schema } = snapshot;
    const manifest: Manifest = {
      format: 1,
      schema,
      cursor,
      floor,
      unsettledFrom,
      parts: [...listings.values()],
      included,
      fitsFrom: this.fitsFrom,
    };
    const checksum = checksumOf(JSON.stringify(manifest));
    await this.store.setItem(`${this.prefix}manifest`, JSON.stringify({ ...manifest, checksum }));
    this.snapshot = snapshot;
    this.included = included;
    this.listings = listings;
  }

  /** Removes the parts that the snapshot does not use: replaced, evicted, or left by a commit that was cut short. */
  private async sweep(): Promise<void> {
    const inUse = new Set(listParts(this.snapshot.records).map(({ part }) => part));
    for (const part of this.listings.keys()) if (!inUse.has(part)) this.listings.delete(part);
    const kept = new Set([
      `${this.prefix}manifest`,
      ...[...this.listings.values()].flatMap((listing) => this.keysOf(listing)),
    ]);
    try {
      await this.store.multiRemove(await keysWhere(this.store, (key) => key.startsWith(this.prefix) && !kept.has(key)));
    } catch {
      // They only take up room, and the next sweep finds them again.
    }
  }

  private keysOf([table, name, checksum, length]: Listing): string[] {
    return Array.from(
      { length: Math.ceil(length / PIECE) },
      (_, piece) => `${this.prefix}${table}/${name}/${checksum}.${piece}`,
    );
  }
}
