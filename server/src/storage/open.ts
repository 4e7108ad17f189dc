import { existsSync } from 'node:fs';
import type { Database } from './schema';
import { databaseFile, openSqlite } from './sqlite';

export type DatabaseSource = { dataDir: string } | { memory: true } | { url: string };

/** For commands that have no use for a new, empty database. */
export function existingFile(dataDir: string): string {
  const file = databaseFile(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database in ${dataDir}. Name its folder with --data.`);
  return file;
}

/** Creates the database or brings it up to date. */
export async function openDatabase(source: DatabaseSource): Promise<Database> {
  if ('url' in source) return (await import('./postgres')).openPostgres(source.url);
  return openSqlite('dataDir' in source ? databaseFile(source.dataDir) : undefined);
}
