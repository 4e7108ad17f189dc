import { existsSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { refuseNewerFormat } from '../storage/migrate';
import { existingFile, type DatabaseSource } from '../storage/open';
import { createPrivately, databaseFile, isBusy } from '../storage/sqlite';

function using<Result>(connection: Sqlite.Database, work: (connection: Sqlite.Database) => Result): Result {
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** A copy as of one moment, synced to disk. It gets its name only once it is whole. */
function copyDatabase(from: string, to: string): void {
  const partial = `${to}.partial`;
  rmSync(partial, { force: true });
  createPrivately(partial);
  try {
    using(new Sqlite(from, { readonly: true }), (source) => {
      source.pragma('synchronous = FULL');
      source.prepare('vacuum into ?').run(partial);
    });
    renameSync(partial, to);
  } finally {
    rmSync(partial, { force: true });
  }
}

export function backUp(source: DatabaseSource, file: string): void {
  if (!('dataDir' in source)) {
    throw new Error('On PostgreSQL, back up with its own tool:\n  pg_dump --format=custom --file=FILE "$DATABASE_URL"');
  }
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  copyDatabase(existingFile(source.dataDir), file);
  console.log(`Backed up to ${file}`);
}

function formatOfBackup(file: string): number {
  try {
    return using(new Sqlite(file, { readonly: true }), (backup) => {
      const verdict = backup.pragma('integrity_check(1)', { simple: true });
      if (verdict !== 'ok') throw new Error(String(verdict));
      return backup.prepare('select max(version) from "schemaVersion"').pluck().get() as number;
    });
  } catch (error) {
    throw new Error(
      `${file} is not a whole Dairy Management backup (${(error as Error).message}). Nothing was changed.`,
    );
  }
}

function refuseIfInUse(file: string): void {
  try {
    using(new Sqlite(file, { timeout: 0 }), (current) => {
      current.pragma('locking_mode = EXCLUSIVE');
      current.exec('begin exclusive; commit');
    });
  } catch (error) {
    // Any other fault means a damaged database, which is what a restore is for.
    if (isBusy(error)) throw new Error('The server is running on this database. Stop it, then restore.');
  }
}

export function restore(source: DatabaseSource, file: string): void {
  if (!('dataDir' in source)) {
    throw new Error(
      'On PostgreSQL, stop every server and restore with its own tool:\n' +
        '  pg_restore --clean --if-exists --single-transaction --dbname="$DATABASE_URL" FILE',
    );
  }
  refuseNewerFormat(formatOfBackup(file));
  const current = databaseFile(source.dataDir);
  const incoming = `${current}.incoming`;
  const kept = `${current}.replaced-${new Date().toISOString().replace(/\D/g, '')}`;
  copyDatabase(file, incoming);
  try {
    if (existsSync(current)) refuseIfInUse(current);
    // A journal that stayed behind would be played into the restored database.
    for (const part of ['', '-wal', '-shm']) if (existsSync(current + part)) renameSync(current + part, kept + part);
    renameSync(incoming, current);
  } finally {
    rmSync(incoming, { force: true });
  }
  console.log(`Restored ${file}. Phones will notice, and offer back the entries made since.`);
  if (existsSync(kept)) console.log(`The replaced database is kept as ${kept}`);
}
