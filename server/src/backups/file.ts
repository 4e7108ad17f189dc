// A backup is a SQLite database followed by the SHA-256 of its bytes, which SQLite ignores. Its header says so too, so
// that one which has lost its checksum cannot pass for a backup of version 0.1.0, which had none.
import { createHash } from 'node:crypto';
import { createReadStream, renameSync, rmSync, statfsSync, statSync } from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import Sqlite from 'better-sqlite3';
import { createPrivately, formatOf, using } from '../storage/sqliteFiles';

/** In the header's application id. */
const HAS_CHECKSUM = 0x64616972;
const CHECKSUM_BYTES = 32;
const SMALLEST_PAGE = 512;

/** A backup that took the last of the disk would stop the server's own writes. */
function refuseWithoutRoom(from: string, to: string): void {
  const { bavail, bsize } = statfsSync(dirname(to));
  if (bavail * bsize > statSync(from).size * 1.1) return;
  throw Object.assign(new Error(`The disk of ${dirname(to)} has no room for another copy of the database.`), {
    code: 'ENOSPC',
  });
}

/** A copy as of one moment, while others may go on writing. */
export function copyDatabase(from: string, to: string, applicationId = 0): void {
  rmSync(to, { force: true });
  createPrivately(to);
  refuseWithoutRoom(from, to);
  using(new Sqlite(from, { readonly: true }), (source) => {
    source.pragma('synchronous = FULL');
    source.prepare('vacuum into ?').run(to);
  });
  using(new Sqlite(to), (copy) => copy.pragma(`application_id = ${applicationId}`));
}

async function checksumOf(file: string, length: number): Promise<Buffer> {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(file, { end: length - 1 })) hash.update(bytes);
  return hash.digest();
}

export async function syncFolder(folder: string): Promise<void> {
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Throws with the reason unless the file is whole. */
export async function checkBackup(file: string): Promise<{ format: number; hasChecksum: boolean }> {
  const { size } = statSync(file);
  const hasChecksum = size % SMALLEST_PAGE !== 0;
  if (hasChecksum) {
    const start = Math.max(size - CHECKSUM_BYTES, 1);
    const stored = await buffer(createReadStream(file, { start }));
    if (!stored.equals(await checksumOf(file, start))) throw new Error('it does not match its checksum');
  }
  return using(new Sqlite(file, { readonly: true }), (backup) => {
    const verdict = backup.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(String(verdict));
    const format = formatOf(backup);
    if (!format) throw new Error('it has none of the tables');
    // Version 0.1.0 keeps the mark when it restores a newer backup, and passes it on to its own.
    const isMarked = format > 1 && backup.pragma('application_id', { simple: true });
    if (isMarked && !hasChecksum) throw new Error('its checksum is missing');
    return { format, hasChecksum };
  });
}

/** The file gets its name only once it is on disk, and has passed the check that a restore makes. */
export async function writeBackup(from: string, to: string): Promise<void> {
  const partial = `${to}.partial-${process.pid}`;
  try {
    copyDatabase(from, partial, HAS_CHECKSUM);
    await writeFile(partial, await checksumOf(partial, statSync(partial).size), { flag: 'a', flush: true });
    await checkBackup(partial);
    renameSync(partial, to);
    await syncFolder(dirname(to));
  } finally {
    rmSync(partial, { force: true });
  }
}
