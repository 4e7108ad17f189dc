import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  TABLE_NAMES,
  tables,
  type Change,
  type Column,
  type Columns,
  type Day,
  type Reader,
  type Row,
  type Table,
} from '@dairy/domain';
import { sql, type Compilable, type Kysely, type SelectQueryBuilder } from 'kysely';
import type { Stored, StoredRow, Tx } from './schema';
import { runCached } from './statements';

type AnyRecords = { records: StoredRow };
export type RecordQuery<Output = object> = SelectQueryBuilder<AnyRecords, 'records', Output>;

/** One business's records, inside a transaction. */
export interface Scope {
  tx: Tx;
  businessId: string;
}

/** A database takes only so many parameters, so a longer list of ids is asked for in parts. */
export const IDS_A_QUERY = 1000;

const COLUMNS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, Object.entries(tables[table] as Columns)]),
) as Record<Table, [string, Column][]>;

function toStored({ holds }: Column, value: unknown): Stored {
  if (value === null) return null;
  return holds === 'json' ? JSON.stringify(value) : holds === 'flag' ? Number(value) : (value as Stored);
}

export function fromStored<T extends Table>(table: T, stored: StoredRow): Row<T> {
  const row: Record<string, unknown> = {};
  for (const [name, { holds }] of COLUMNS[table]) {
    const value = stored[name];
    row[name] = holds === 'flag' ? value === 1 : holds === 'json' && value ? JSON.parse(value as string) : value;
  }
  return row as Row<T>;
}

const anyRecords = (tx: Tx): Kysely<AnyRecords> => tx as unknown as Kysely<AnyRecords>;

/** Every query of business records starts here, so none can reach another business's. */
export function everyRow({ tx, businessId }: Scope, table: Table): RecordQuery {
  return anyRecords(tx)
    .selectFrom(table as 'records')
    .where('businessId', '=', businessId);
}

export function liveRows(scope: Scope, table: Table): RecordQuery {
  // A literal, since a parameter would rule out the partial indexes.
  return everyRow(scope, table).where('deleted', '=', sql.lit(0));
}

export function withColumns(table: Table, query: RecordQuery): RecordQuery<StoredRow> {
  return query.select(COLUMNS[table].map(([name]) => name)) as RecordQuery<StoredRow>;
}

export async function fetchRows<T extends Table>(table: T, query: RecordQuery): Promise<Row<T>[]> {
  return (await withColumns(table, query).execute()).map((stored) => fromStored(table, stored));
}

/** The days on which an entry has been made or changed since a bill was closed, and those that one has moved from. */
async function daysTouchedSince(scope: Scope, billId: string): Promise<Day[]> {
  const { seq } = await everyRow(scope, 'bills').select('seq').where('id', '=', billId).executeTakeFirstOrThrow();
  // The writes of one push share a number, so those of the bill's own push are included. The concatenation keeps the
  // planner on the index of changes.
  const days = await everyRow(scope, 'collections')
    .select(sql<Day>`date || ''`.as('day'))
    .distinct()
    .where('seq', '>=', seq)
    .execute();
  const changes = await everyRow(scope, 'collectionChanges').select('before').where('seq', '>=', seq).execute();
  return [...days.map(({ day }) => day), ...changes.map(({ before }) => JSON.parse(before as string).date)];
}

export function readerOf(scope: Scope): Reader {
  async function select<T extends Table>(
    table: T,
    name: string,
    values: Stored[],
    build: () => RecordQuery,
  ): Promise<Row<T>[]> {
    const found = await runCached(scope.tx, `${table} ${name}`, [scope.businessId, ...values], () =>
      withColumns(table, build()),
    );
    return found.map((stored) => fromStored(table, stored));
  }
  return {
    get: async (table, id) => (await select(table, 'get', [id], () => everyRow(scope, table).where('id', '=', id)))[0],
    find(table, where, limit) {
      const tests = Object.entries(where).map(
        ([name, value]) => [name, toStored((tables[table] as Columns)[name]!, value)] as const,
      );
      const shape = tests.map(([name, value]) => (value === null ? `no ${name}` : name));
      const values = tests.map(([, value]) => value).filter((value) => value !== null);
      return select(table, `find ${shape} ${limit}`, values, () => {
        const query = tests.reduce(
          (narrowed, [name, value]) => narrowed.where(name, value === null ? 'is' : '=', value),
          liveRows(scope, table),
        );
        return limit ? query.limit(sql.lit(limit)) : query;
      });
    },
    between(table, { from, to }, only) {
      const build = (): RecordQuery => liveRows(scope, table).where('date', '>=', from).where('date', '<=', to);
      if (!only) return select(table, 'between', [from, to], build);
      const name = `${table} between ${only}`;
      return runCached(scope.tx, name, [scope.businessId, from, to], () => build().select(only)) as Promise<never[]>;
    },
    daysTouchedSince: (billId) => daysTouchedSince(scope, billId),
    pause: () => nextTurn(),
    arrivedAfter: (table, at) => fetchRows(table, everyRow(scope, table).where('arrivedAt', '>', at)),
    async highest(table, field) {
      const [top] = await runCached(scope.tx, `${table} highest ${field}`, [scope.businessId], () =>
        liveRows(scope, table).select(sql<number | null>`max(${sql.ref(field)})`.as('value')),
      );
      return top!.value ?? 0;
    },
  };
}

/**
 * Few sizes, so that each statement stays prepared. Inside a savepoint, SQLite walks the savepoint's whole journal after
 * each statement of several rows, so a very large write takes fewer and larger ones.
 */
const statementSizes = (rows: number): number[] => (rows < 10_000 ? [100, 1] : [1000, 100, 1]);

/** These also store when each row first reached the server. Phones are not told, which keeps their pages small. */
const TIMED: readonly Table[] = ['collections', 'collectionChanges', 'suppliers'];

const valueIn = (row: Row, name: string): unknown => row[name as keyof Row];

async function putRows({ tx, businessId }: Scope, seq: number, changes: Change[]): Promise<void> {
  const { table, isNew } = changes[0]!;
  const columns = COLUMNS[table];
  const isTimed = TIMED.includes(table);
  const rows = changes.map(({ row, at = null }) => [
    businessId,
    seq,
    ...(isTimed ? [at] : []),
    ...columns.map(([name, column]) => toStored(column, valueIn(row, name))),
  ]);
  // SQLite rewrites every index over a column that is set, even to the value that it had.
  const isEdited = ([name]: [string, Column]): boolean =>
    changes.some(({ row, before }) => !before || valueIn(before, name) !== valueIn(row, name));
  const edited = isNew ? [] : ['seq', ...columns.filter(isEdited).map(([name]) => name)];
  await runCached(tx, `${table} put ${rows.length} ${edited}`, ([] as Stored[]).concat(...rows), (): Compilable => {
    const names = ['businessId', 'seq', ...(isTimed ? ['arrivedAt'] : []), ...columns.map(([name]) => name)];
    const insert = anyRecords(tx)
      .insertInto(table as 'records')
      .values(rows.map((values) => Object.fromEntries(names.map((name, index) => [name, values[index]!]))));
    if (isNew) return insert;
    const updates = edited.map((name) => [name, sql.ref(`excluded.${name}`)]);
    return insert.onConflict((clash) => clash.columns(['businessId', 'id']).doUpdateSet(Object.fromEntries(updates)));
  });
}

/** Edits go first, since one may free a slot or a number that a new row takes. */
export async function storeChanges(scope: Scope, seq: number, changes: readonly Change[]): Promise<void> {
  for (const isNew of [false, true]) {
    for (const table of new Set(changes.map((change) => change.table))) {
      const alike = changes.filter((change) => change.isNew === isNew && change.table === table);
      for (const size of statementSizes(alike.length))
        while (alike.length >= size) await putRows(scope, seq, alike.splice(0, size));
    }
  }
}
