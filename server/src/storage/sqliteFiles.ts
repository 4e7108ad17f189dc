import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'dairy.sqlite');
}

/** For commands that have no use for a new, empty database. */
export function existingFile(dataDir: string): string {
  const file = databaseFile(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database in ${dataDir}. Name its folder with --data.`);
  return file;
}

/** SQLite gives its journal files the permissions of the database, so this keeps all of them private. */
export function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // Closing a file that is already open would drop SQLite's locks on it.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
}

export function isBusy(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
}

export function using<Result>(connection: Sqlite.Database, work: (connection: Sqlite.Database) => Result): Result {
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** 0 for a file that has no tables yet. */
export function formatOf(connection: Sqlite.Database): number {
  if (!connection.prepare(`select 1 from sqlite_master where name = 'schemaVersion'`).get()) return 0;
  return connection.prepare('select max(version) from "schemaVersion"').pluck().get() as number;
}

export class InUse extends Error {}

/** A connection that keeps every other out until it is closed. */
export function openAlone(file: string): Sqlite.Database {
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.pragma('locking_mode = EXCLUSIVE');
    return connection.exec('begin exclusive; commit');
  } catch (error) {
    connection.close();
    throw isBusy(error) ? new InUse('The server is running on this database. Stop it first.') : error;
  }
}
