import type Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import type { SqliteFolders } from '../backups/folder';
import { openDatabase } from '../storage/open';
import type { StoredRow } from '../storage/schema';
import { existingFile, openAlone } from '../storage/sqliteFiles';

type AnyTables = Kysely<Record<string, StoredRow>>;

/** PostgreSQL takes 65,535 values in a statement. */
const ROWS_A_STATEMENT = 500;

/** Each comes after those that it refers to. */
function tablesOf(source: Sqlite.Database): string[] {
  const parentsOf = source.prepare('select "table" from pragma_foreign_key_list(?)').pluck();
  const withParents = (table: string): string[] => [...(parentsOf.all(table) as string[]).flatMap(withParents), table];
  const names = source.prepare(`select name from sqlite_master where type = 'table' and name not like 'sqlite%'`);
  return [...new Set((names.pluck().all() as string[]).flatMap(withParents))];
}

async function copyTable(source: Sqlite.Database, target: AnyTables, table: string): Promise<number> {
  const rows: StoredRow[] = [];
  let copied = 0;
  async function send(): Promise<void> {
    copied += rows.length;
    await target.insertInto(table).values(rows.splice(0)).execute();
  }
  for (const row of source.prepare(`select * from "${table}"`).iterate()) {
    if (rows.push(row as StoredRow) === ROWS_A_STATEMENT) await send();
  }
  if (rows.length > 0) await send();
  return copied;
}

async function copyAll(source: Sqlite.Database, target: AnyTables): Promise<number> {
  await sql`lock table users`.execute(target);
  if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error('The PostgreSQL database already has accounts. Give an empty one. Nothing was moved.');
  }
  const tables = tablesOf(source);
  // What the migrations put into a new database gives way to the rows that the phones know.
  await sql`truncate ${sql.join(tables.map((table) => sql.table(table)))}`.execute(target);
  let copied = 0;
  for (const table of tables) copied += await copyTable(source, target, table);
  await sql`analyze`.execute(target);
  return copied;
}

/** Every row of every table moves as it is, in one transaction, so sign-ins, cursors and idempotency keys all hold. */
export async function moveToPostgres(folders: SqliteFolders, url: string | undefined): Promise<void> {
  if (!url) throw new Error('Set DATABASE_URL to the empty PostgreSQL database that the data should move into.');
  const file = existingFile(folders.dataDir);
  // A running server must not have its database upgraded under it.
  openAlone(file).close();
  await (await openDatabase(folders)).close();
  const target = await openDatabase({ url });
  let source: Sqlite.Database | undefined;
  try {
    const copied = await target.write((tx) => copyAll((source = openAlone(file)), tx as unknown as AnyTables));
    console.log(
      `Moved ${copied} rows. From now on, start the server with this DATABASE_URL. ${file} is no longer used.`,
    );
  } finally {
    source?.close();
    await target.close();
  }
}
