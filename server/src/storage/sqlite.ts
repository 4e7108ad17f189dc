import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, type Driver, type SqliteDatabase } from 'kysely';
import { givingWay } from './givingWay';
import { groupCommits } from './groupCommit';
import { migrate } from './migrate';
import type { Database, Tx } from './schema';
import { createPrivately, isBusy } from './sqliteFiles';

const BEGIN_WRITING = CompiledQuery.raw('begin immediate');
const ROLL_BACK = CompiledQuery.raw('rollback');

const STATEMENTS_KEPT = 500;

/** A connection as Kysely takes it, with each statement prepared once. */
function keepingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(sql) {
      if (statements.size > STATEMENTS_KEPT) statements.clear();
      return statements.get(sql) ?? statements.set(sql, connection.prepare(sql)).get(sql)!;
    },
  };
}

class WritingDialect extends SqliteDialect {
  constructor(private readonly database: SqliteDatabase) {
    super({ database });
  }

  override createDriver(): Driver {
    const driver = super.createDriver();
    // A write takes its lock at the start. Taken later, it would fail at once if another process had written meanwhile.
    driver.beginTransaction = async (connection) => {
      await connection.executeQuery(BEGIN_WRITING);
    };
    // On a full disk SQLite has rolled back already, and a second try would hide the cause.
    driver.rollbackTransaction = async (connection) => {
      if (this.database.inTransaction) await connection.executeQuery(ROLL_BACK);
    };
    return driver;
  }
}

/** SQLite does not wait for the lock that this switch needs, and another process may be starting too. */
async function switchToWal(connection: Sqlite.Database, triesLeft = 50): Promise<void> {
  try {
    connection.pragma('journal_mode = WAL');
  } catch (error) {
    if (!isBusy(error) || triesLeft === 0) throw error;
    await sleep(100);
    await switchToWal(connection, triesLeft - 1);
  }
}

function openReader(file: string): Tx {
  const database = async (): Promise<SqliteDatabase> => {
    const connection = new Sqlite(file, { fileMustExist: true });
    connection.pragma('query_only = ON');
    return keepingStatements(connection);
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

/** Without a file, the database is in memory and has one connection for everything. */
export async function openSqlite(file?: string): Promise<Database> {
  if (file) createPrivately(file);
  const connection = new Sqlite(file ?? ':memory:');
  const writer: Tx = new Kysely({ dialect: new WritingDialect(keepingStatements(connection)) });
  try {
    // In WAL mode, anything less loses acknowledged rows in a power cut.
    connection.pragma('synchronous = FULL');
    connection.pragma('fullfsync = ON');
    // In a file, the journals of a push's savepoints would write about 40 kB for each entry.
    connection.pragma('temp_store = MEMORY');
    // 64 MB. A push changes an index page for each of its suppliers.
    connection.pragma('cache_size = -64000');
    // Writes change the same index pages again and again, so a longer log means fewer pages to copy back.
    connection.pragma('wal_autocheckpoint = 4000');
    // Before the switch, so that a newer version's file is left as it was.
    await migrate(writer, 'sqlite');
    await switchToWal(connection);
    // From this read on, the connection holds the lock by which a restore knows that the file is in use.
    const isMarkedAsBackup = connection.pragma('application_id', { simple: true });
    if (isMarkedAsBackup) connection.pragma('application_id = 0');
  } catch (error) {
    connection.close();
    throw error;
  }
  // Reads have connections of their own, so that they are answered in the pauses of a long write or scan.
  const [reader, scanner] = file ? [openReader(file), openReader(file)] : [writer, writer];
  const { commit, isAwaited } = groupCommits((work) =>
    (file ? writer.withPlugin(givingWay()) : writer).transaction().execute(work),
  );
  return {
    kind: 'sqlite',
    // SQLite has one writer, so everything shares a lane.
    write: (work) => commit(work, ''),
    isAwaited: () => isAwaited(''),
    peek: reader,
    read: (work) => reader.transaction().execute(work),
    scan: (work) => scanner.transaction().execute(work),
    async close() {
      for (const db of new Set([reader, scanner, writer])) await db.destroy();
    },
  };
}
