import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { groupCommits } from './groupCommit';
import { migrate } from './migrate';
import type { Database, Tx } from './schema';

function openPool(connectionString: string, max: number): Tx {
  // pg gives these as text. Every figure here is a whole number that a double holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: 30_000 });
  // A lost connection fails the query that is using it, and the pool replaces it. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function openPostgres(url: string): Promise<Database> {
  // Apart, so that a poll never waits for a connection behind pushes or reports.
  const [db, reader, scanner] = [openPool(url, 10), openPool(url, 5), openPool(url, 2)];
  try {
    await migrate(db, 'postgres');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const inTransaction: Database['read'] = (work) => db.transaction().execute(work);
  const { commit, isAwaited } = groupCommits(inTransaction);
  const snapshotOn =
    (pool: Tx): Database['read'] =>
    (work) =>
      pool.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);
  return {
    kind: 'postgres',
    write: (work, lane) => (lane ? commit(work, lane) : inTransaction(work)),
    isAwaited,
    peek: reader,
    read: snapshotOn(reader),
    scan: snapshotOn(scanner),
    close: async () => void (await Promise.all([db, reader, scanner].map((pool) => pool.destroy()))),
  };
}
