import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

const STATEMENTS_KEPT = 500;

/** The library's own rows are hash tables, which take several times the time and memory of plain objects. */
function withPlainRows(statement: Sqlite.Statement): SqliteStatement {
  const { reader } = statement;
  const names = reader ? statement.raw().columns() : [];
  const blank = Object.fromEntries(names.map(({ name }) => [name, null as unknown]));
  function toRow(values: unknown): object {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]!.name] = (values as unknown[])[index];
    return row;
  }
  return {
    reader,
    run: (values) => statement.run(values),
    all: (values) => statement.all(values).map(toRow),
    *iterate(values) {
      for (const found of statement.iterate(values)) yield toRow(found);
    },
  };
}

/** A connection as Kysely takes it, with each statement prepared once. */
export function keepingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(sql) {
      if (statements.size > STATEMENTS_KEPT) statements.clear();
      return statements.get(sql) ?? statements.set(sql, withPlainRows(connection.prepare(sql))).get(sql)!;
    },
  };
}

export function runInTransaction(database: SqliteDatabase, sql: string, values: readonly unknown[]): unknown[] {
  // SQLite can end a transaction by itself. What followed would then be committed statement by statement.
  if (!database.inTransaction) throw new Error('The transaction has ended.');
  const statement = database.prepare(sql);
  if (statement.reader) return statement.all(values);
  statement.run(values);
  return [];
}
