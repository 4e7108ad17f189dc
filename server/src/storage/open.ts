import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { addBackup, type SqliteFolders } from '../backups/folder';
import { LATEST_FORMAT } from './migrate';
import type { Database } from './schema';
import { openSqlite } from './sqlite';
import { databaseFile, formatOf, using } from './sqliteFiles';

export type DatabaseSource = SqliteFolders | { memory: true } | { url: string };

async function backUpIfOlder(folders: SqliteFolders): Promise<void> {
  const file = databaseFile(folders.dataDir);
  const format = existsSync(file) ? using(new Sqlite(file), formatOf) : 0;
  if (format === 0 || format >= LATEST_FORMAT) return;
  await addBackup(folders, 'before-upgrade', Date.now()).catch(({ message }: Error) => {
    throw new Error(`The database was not upgraded, because it could not be backed up first. ${message}`);
  });
}

/** Creates the database or brings it up to date. */
export async function openDatabase(source: DatabaseSource): Promise<Database> {
  if ('url' in source) return (await import('./postgres')).openPostgres(source.url);
  if ('memory' in source) return openSqlite();
  await backUpIfOlder(source);
  return openSqlite(databaseFile(source.dataDir));
}
