// Rows in memory, in partitions: a dated table has one for each day. A change copies only the partitions that it
// touches, so a screen can tell by identity whether its days have changed, and the cache stores only those.
import { isDated, isUnsettled, TABLE_NAMES, type DatedTable, type DayRange, type Row, type Table } from '@dairy/domain';
import { Partition } from './partition';

export type Partitions = ReadonlyMap<string, Partition>;

const WHOLE_TABLE = 'all';
const UNSETTLED_END = '+';

/** A dated table has a part for each day, and another for that day's unsettled rows. Any other table has one part. */
function partName(table: Table, row: Row): string {
  return 'date' in row ? row.date + (isUnsettled(table, row) ? UNSETTLED_END : '') : WHOLE_TABLE;
}

export function isUnsettledPart(name: string): boolean {
  return name.endsWith(UNSETTLED_END);
}

/** Only settled history may be evicted. The name of such a part is its day. */
export function isHistory(name: string): boolean {
  return name !== WHOLE_TABLE && !isUnsettledPart(name);
}

export function liveRows<T extends Table>(parts: Iterable<Partition | undefined>): Row<T>[] {
  const rows: unknown[] = [];
  for (const part of parts) for (const row of part?.rows.values() ?? []) if (!row.deleted) rows.push(row);
  return rows as Row<T>[];
}

/** One business's records as a phone holds them. Once shown it never changes: a `Draft` is the next one, and shares what is untouched. */
export class RecordSet {
  static readonly empty = new RecordSet(
    Object.fromEntries(TABLE_NAMES.map((table): [Table, Partitions] => [table, new Map()])) as RecordSet['parts'],
  );

  constructor(readonly parts: Record<Table, Partitions>) {}

  /** Finds the tombstones of undated tables too. */
  get<T extends Table>(table: T, id: string): Row<T> | undefined {
    const name = this.locate(table, id);
    const row = name === undefined ? undefined : (this.parts[table].get(name)?.rows.get(id) as unknown as Row<T>);
    return row?.deleted && isDated(table) ? undefined : row;
  }

  /** Whether the place where this row belongs has one with its id. It reads no other day. */
  holds(table: Table, row: Row): boolean {
    return this.parts[table].get(partName(table, row))?.rows.has(row.id) ?? false;
  }

  all<T extends Table>(table: T): Row<T>[] {
    return liveRows(this.parts[table].values());
  }

  between<T extends DatedTable>(table: T, range: DayRange): Row<T>[] {
    return liveRows(this.partsBetween(table, range));
  }

  /** While these stay the same objects, the rows of the range are the same. */
  partsBetween(table: DatedTable, { from, to }: DayRange): Partition[] {
    return [...this.parts[table]]
      .filter(([name]) => name >= from && name <= to + UNSETTLED_END)
      .map(([, part]) => part);
  }

  unsettledParts(table: DatedTable): Partition[] {
    return [...this.parts[table]].filter(([name]) => isUnsettledPart(name)).map(([, part]) => part);
  }

  find<T extends Table>(table: T, where: Partial<Row<T>>, limit = Infinity): Row<T>[] {
    const { date } = where as { date?: string };
    const fields = Object.keys(where) as (keyof Row<T>)[];
    const day =
      date && isDated(table) && [date, date + UNSETTLED_END].flatMap((name) => this.parts[table].get(name) ?? []);
    // Replaying a long queue asks one day about each of its suppliers, which an index keeps quick.
    const indexed = day && fields.find((field) => /Id$/.test(String(field)));
    const found: Row<T>[] = [];
    for (const part of day || this.parts[table].values()) {
      const rows = indexed ? part.rowsWith(String(indexed), where[indexed]) : part.rows.values();
      for (const row of rows as Iterable<Row<T>>) {
        if (!row.deleted && fields.every((field) => row[field] === where[field]) && found.push(row) >= limit)
          return found;
      }
    }
    return found;
  }

  /** Newest day first: that is where nearly every change lands, and the older days then stay unread. */
  protected locate(table: Table, id: string): string | undefined {
    const parts = this.parts[table];
    return [...parts.keys()]
      .sort()
      .reverse()
      .find((name) => parts.get(name)?.rows.has(id));
  }
}

export class Draft extends RecordSet {
  private readonly own = new Set<Partitions | Partition>();

  constructor(base: RecordSet) {
    super({ ...base.parts });
  }

  put(table: Table, row: Row, isNew = false): void {
    const name = partName(table, row);
    if ('date' in row) {
      // A row leaves its day only by an edit, so one that was never edited needs no search through the other days.
      const stayed = 'rev' in row && row.rev === 1;
      const isIn = (place: string): boolean | undefined => this.parts[table].get(place)?.rows.has(row.id);
      const old = isNew
        ? undefined
        : ([row.date, row.date + UNSETTLED_END].find(isIn) ?? (stayed ? undefined : this.locate(table, row.id)));
      if (old && (old !== name || row.deleted)) {
        const { rows } = this.partToChange(table, old);
        rows.delete(row.id);
        if (rows.size === 0) this.setPart(table, old, undefined);
      }
      if (row.deleted) return;
    }
    this.partToChange(table, name).put(row);
  }

  setPart(table: Table, name: string, part: Partition | undefined): void {
    if (!this.own.has(this.parts[table])) this.own.add((this.parts[table] = new Map(this.parts[table])));
    const parts = this.parts[table] as Map<string, Partition>;
    if (part) parts.set(name, part);
    else parts.delete(name);
  }

  private partToChange(table: Table, name: string): Partition {
    const part = this.parts[table].get(name);
    if (part && this.own.has(part)) return part;
    const copy = new Partition(table, undefined, new Map(part?.rows));
    this.own.add(copy);
    this.setPart(table, name, copy);
    return copy;
  }
}
