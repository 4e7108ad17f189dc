// After a restore, phones return in any order, and a write must wait for just those earlier writes that bear on it.
// So while a phone's write runs, its reads and changes are watched. They give it topics, and the server keeps the last
// write on each topic. Two writes bear on each other if one changed what the other read.
//
// A row and a slot are topics of their own. For the rest, a write leaves marks on whole tables, which err towards waiting.
import type { Change, Collection, Reader, Table } from '@dairy/domain';
import isEqual from 'lodash/isEqual';

/** A table in which a write got a row by its id, searched, wrote any row, or updated one. */
export type Mark = `${'got' | 'searched' | 'wrote' | 'updated'}:${Table}`;

export interface Footprint {
  marks: Mark[];
  /** Rows and slots. */
  read: string[];
  /** For a row, with the fields that the write set. */
  changed: Map<string, string[]>;
}

/** These are added to, or follow from sums, so writes that change them can come in any order. */
const RUNNING = ['rev', 'onHand', 'alertArmed', 'unitFixed', 'balance', 'paid', 'due', 'advances'];

/** Only its removal can undo the making of a row. */
export function fieldsSet({ row, before }: Change): string[] {
  if (!before) return ['deleted'];
  const fields = Object.keys(row) as (keyof typeof row)[];
  return fields.filter((field) => !RUNNING.includes(field) && !isEqual(row[field], before[field]));
}

const MUST_FOLLOW: Record<string, string> = { searched: 'wrote', wrote: 'searched', updated: 'got' };

/** The marks of earlier writes that a write with these marks may not overtake. */
export function marksToFollow(marks: readonly Mark[]): Mark[] {
  return marks.flatMap((mark) => {
    const [use = '', table] = mark.split(':');
    return use in MUST_FOLLOW ? (`${MUST_FOLLOW[use]}:${table}` as Mark) : [];
  });
}

const slotOf = ({ supplierId, date, shift }: Partial<Collection>): string => `${supplierId} ${date} ${shift}`;

export interface Watched {
  read: Reader;
  /** Whether the write has asked for a row, other than its own, that the server has never had. */
  missedRow(ownId: unknown): boolean;
  footprint(changes: readonly Change[]): Footprint;
}

export function watch(reader: Reader): Watched {
  const got = new Map<string, Table>();
  const missing = new Set<string>();
  const slots: string[] = [];
  const marks = new Set<Mark>();
  const searching =
    <Asked extends unknown[], Found>(search: (...asked: Asked) => Found, table?: Table) =>
    (...asked: Asked): Found => {
      marks.add(`searched:${table ?? (asked[0] as Table)}`);
      return search(...asked);
    };
  const read: Required<Reader> = {
    between: searching(reader.between),
    highest: searching(reader.highest),
    daysTouchedSince: searching(reader.daysTouchedSince!, 'collections'),
    pause: reader.pause!,
    arrivedAfter: searching(reader.arrivedAfter!),
    async get(table, id) {
      const row = await reader.get(table, id);
      if (row) got.set(id, table);
      else missing.add(id);
      return row;
    },
    find(table, where, limit) {
      // Otherwise every entry would wait for all the entries before it.
      const isSlot = table === 'collections' && 'shift' in where && 'supplierId' in where;
      if (isSlot) slots.push(slotOf(where as Partial<Collection>));
      else marks.add(`searched:${table}`);
      return reader.find(table, where, limit);
    },
  };

  function footprint(changes: readonly Change[]): Footprint {
    const changed = new Map<string, string[]>();
    for (const change of changes) {
      const { table, row, before, isNew } = change;
      marks.add(`wrote:${table}`);
      if (!isNew) marks.add(`updated:${table}`);
      // New entries are too many to note. A write that names a missing one is refused, and waits for that reason.
      if (!isNew || (missing.has(row.id) && table !== 'collections')) changed.set(row.id, fieldsSet(change));
      if (table === 'collections' && before && (row.deleted || slotOf(row) !== slotOf(before)))
        changed.set(slotOf(before), []).set(slotOf(row), []);
    }
    for (const [id, table] of got) if (!changed.has(id)) marks.add(`got:${table}`);
    return { marks: [...marks], read: [...got.keys(), ...slots], changed };
  }

  return { read, footprint, missedRow: (ownId) => [...missing].some((id) => id !== ownId) };
}
