import { existsSync, renameSync, rmSync } from 'node:fs';
import { checkBackup, copyDatabase, syncFolder, writeBackup } from '../backups/file';
import { refuseNewerFormat } from '../storage/migrate';
import type { DatabaseSource } from '../storage/open';
import { databaseFile, existingFile, InUse, openAlone } from '../storage/sqliteFiles';

export async function backUp(source: DatabaseSource, file: string): Promise<void> {
  if (!('dataDir' in source)) {
    throw new Error('On PostgreSQL, back up with its own tool:\n  pg_dump --format=custom --file=FILE "$DATABASE_URL"');
  }
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  await writeBackup(existingFile(source.dataDir), file);
  console.log(`Backed up to ${file}`);
}

function refuseIfInUse(file: string): void {
  try {
    openAlone(file).close();
  } catch (error) {
    // Any other fault means a damaged database, which is what a restore is for.
    if (error instanceof InUse) throw error;
  }
}

export async function restore(source: DatabaseSource, file: string): Promise<void> {
  if (!('dataDir' in source)) {
    throw new Error(
      'On PostgreSQL, stop every server and restore with its own tool:\n' +
        '  pg_restore --clean --if-exists --single-transaction --dbname="$DATABASE_URL" FILE',
    );
  }
  const { format, hasChecksum } = await checkBackup(file).catch(({ message }: Error) => {
    throw new Error(`${file} is not a whole Dairy Management backup (${message}). Nothing was changed.`);
  });
  refuseNewerFormat(format);
  const current = databaseFile(source.dataDir);
  const incoming = `${current}.incoming`;
  const kept = `${current}.replaced-${new Date().toISOString().replace(/\D/g, '')}`;
  try {
    copyDatabase(file, incoming);
    if (existsSync(current)) refuseIfInUse(current);
    // A journal that stayed behind would be played into the restored database.
    for (const part of ['', '-wal', '-shm']) if (existsSync(current + part)) renameSync(current + part, kept + part);
    renameSync(incoming, current);
    await syncFolder(source.dataDir);
  } finally {
    rmSync(incoming, { force: true });
  }
  console.log(`Restored ${file}. Phones will notice, and send again what was saved since.`);
  if (!hasChecksum) console.log('The file has no checksum, so only its structure was checked.');
  if (existsSync(kept)) console.log(`The replaced database is kept as ${kept}`);
}
