import type { Database } from './schema';
import { databaseFile, openSqlite } from './sqlite';

export type DatabaseSource = { dataDir: string } | { memory: true } | { url: string };

/** Creates the database or brings it up to date. */
export async function openDatabase(source: DatabaseSource): Promise<Database> {
  if ('url' in source) return (await import('./postgres')).openPostgres(source.url);
  return openSqlite('dataDir' in source ? databaseFile(source.dataDir) : undefined);
}
