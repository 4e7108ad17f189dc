import { parse as uuidBytes, v5 as uuidFromName } from 'uuid';
import type { z } from 'zod';
import { dayOf, type Day, type DayRange, type Instant } from './dates';
import { msg } from './language/translate';
import { changedFirst, conflict, notFound, parseInput, Refusal, wrongRole, type Refused } from './refusal';
import type { DatedTable, Role, Row, Table } from './tables';
import { refuseOtherVersion } from './versions';

/** All that a rule can read: one business, from the server's database or from the phone's cache. */
export interface Reader {
  /** Finds tombstones too. */
  get<T extends Table>(table: T, id: string): Promise<Row<T> | undefined>;
  /** Live rows whose fields equal those of `where`. */
  find<T extends Table>(table: T, where: Partial<Row<T>>, limit?: number): Promise<readonly Row<T>[]>;
  /** Live rows dated in the range. Given `only`, which names plain text and number fields, the others may be left out. */
  between<T extends DatedTable>(table: T, range: DayRange, only?: readonly string[]): Promise<readonly Row<T>[]>;
  /** The highest value of a number among live rows, or 0. */
  highest<T extends Table>(table: T, field: keyof Row<T> & string): Promise<number>;
  /** The days whose entries may have changed since a bill was closed. Only the server can tell. */
  daysTouchedSince?(billId: string): Promise<Day[]>;
  /** Rows that first reached the server after a time, tombstones too. It reads the whole table. */
  arrivedAfter?<T extends 'collections' | 'collectionChanges' | 'suppliers'>(
    table: T,
    at: Instant,
  ): Promise<readonly Row<T>[]>;
  /** In a long loop, lets the server answer other businesses. */
  pause?(): Promise<void>;
}

export interface Occasion {
  memberId: string;
  role: Role;
  /** When the user acted. Never after `now`. */
  madeAt: Instant;
  now: Instant;
  /** `first` is the phone at the moment of saving, and `replay` is the phone ever after. Only the server sees all. */
  stage: 'first' | 'replay' | 'server';
  /** The server accepted it once and lost it in a restore. Member, role and both times are those of the first run. */
  resent?: boolean;
}

/** With `before`, storage can leave alone the fields that stay as they were. */
export type Change = { [T in Table]: { table: T; row: Row<T>; isNew: boolean; before?: Row<T>; at?: Instant } }[Table];

/** `need` sees this write's own changes, and `read` does not. Several changes to one row add up to one. */
export interface Context extends Occasion {
  read: Reader;
  /** The day on which the user acted. */
  today: Day;
  /** The record named in the path. */
  targetId: string;
  /** A live row, or a 404 that names `field`. */
  need<T extends Table>(table: T, id: string, field?: string): Promise<Row<T>>;
  insert<T extends Table>(table: T, values: Omit<Row<T>, 'deleted'>): Row<T>;
  /** Fields that are undefined in `changes` keep their values. */
  update<T extends Table>(table: T, row: Row<T>, changes: Partial<Row<T>>): Row<T>;
}

export interface Rule<Schema extends z.ZodType = z.ZodType, Result = unknown> {
  roles: readonly Role[];
  input: Schema;
  /** The table of the row that `run` returns. Without one, the result is the reply as it is. */
  table?: Table;
  /** The input's `id` is that of a new row in `table`. */
  creates?: boolean;
  /** Whether a row that has this `id` already is left to `run`, instead of being a conflict. */
  mayExist?(input: z.output<Schema>): boolean;
  /** Only the server runs it. Saving it needs the network, and waits for the server's answer. */
  needsNetwork?: boolean;
  run(context: Context, input: z.output<Schema>): Promise<Result>;
  /** What the phone chose for the user (a card, a price, a number), added to the request so that the server keeps to it. */
  pin?(result: Result, body: z.input<Schema>): Partial<z.input<Schema>>;
}

export function defineRule<Schema extends z.ZodType, Result>(rule: Rule<Schema, Result>): Rule<Schema, Result> {
  return rule;
}

export type Outcome<Result = unknown> = { ok: true; result: Result; changes: Change[] } | ({ ok: false } & Refused);

export function withChanges<Value extends object>(row: Value, changes: Partial<Value>): Value {
  const changed = { ...row };
  for (const name in changes) if (changes[name] !== undefined) changed[name] = changes[name] as Value[typeof name];
  return changed;
}

/** Runs a write, and gives the rows that it changes or its refusal. The caller stores them. */
export async function runRule(
  rule: Rule,
  read: Reader,
  occasion: Occasion,
  targetId: string,
  body: unknown,
): Promise<Outcome> {
  const changes = new Map<string, Change>();
  const changed = <T extends Table>(table: T, id: string): Row<T> | undefined =>
    changes.get(table + id)?.row as Row<T> | undefined;
  const record = <T extends Table>(table: T, row: Row<T>, old?: Row<T>): Row<T> => {
    const { before } = changes.get(table + row.id) ?? { before: old };
    if (old && before === old && occasion.stage === 'server') refuseOtherVersion(body, table, old);
    changes.set(table + row.id, { table, row, isNew: !before, before, at: occasion.now } as unknown as Change);
    return row;
  };
  // Spreads come last on this path. V8 takes thirty times as long over an object that starts with one and adds fields.
  const context: Context = {
    read,
    today: dayOf(occasion.madeAt),
    targetId,
    insert: (table, values) => record(table, { deleted: false, ...values } as Row<typeof table>),
    update: (table, row, values) => record(table, withChanges(changed(table, row.id) ?? row, values), row),
    async need(table, id, field) {
      const row = changed(table, id) ?? (await read.get(table, id));
      if (!row || row.deleted) throw notFound(table, field);
      return row;
    },
    ...occasion,
  };
  try {
    if (!rule.roles.includes(occasion.role)) throw wrongRole();
    const input = parseInput(rule.input, body ?? {});
    if (rule.creates && rule.table && occasion.stage === 'server' && !rule.mayExist?.(input)) {
      const existing = await read.get(rule.table, (input as { id: string }).id);
      if (existing) throw conflict('already_exists', msg('The server already has this record.'), rule.table, existing);
    }
    return { ok: true, result: await rule.run(context, input), changes: [...changes.values()] };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, ...error.refused };
    throw error;
  }
}

type EditableTable = { [T in Table]: Row<T> extends { rev: number } ? T : never }[Table];

/** The record named in the path, unless somebody else has changed it since the user saw `ifRev`. */
export async function targetAt<T extends EditableTable>(
  context: Context,
  table: T,
  ifRev: number | undefined,
): Promise<Row<T>> {
  const row = await context.need(table, context.targetId);
  if (ifRev !== undefined && ifRev !== row.rev) throw changedFirst(table, row);
  return row;
}

export function revise<T extends EditableTable>(
  context: Context,
  table: T,
  row: Row<T>,
  changes: Partial<Row<T>>,
): Row<T> {
  return context.update(table, row, { ...changes, rev: (row.rev as number) + 1 });
}

const DERIVED_IDS = uuidBytes('6f0d4a52-3c1e-4b7a-9d58-2a7e5c90b1f4');

/** An id for a row that a write makes on the side. The phone and the server arrive at the same one. */
export function derivedId(...parts: (string | number)[]): string {
  return uuidFromName(parts.join(' '), DERIVED_IDS);
}
