import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openDatabase } from '../src';
import { dailyBackups } from '../src/backups/daily';
import { checkBackup, writeBackup } from '../src/backups/file';
import { addBackup } from '../src/backups/folder';
import { databaseFile, formatOf, using } from '../src/storage/sqliteFiles';
import { runDairy, serveDairy } from './support/command';
import { addFarmer } from './support/dairy';
import { cleanUpAll, freshDatabase, onPostgres, scratchFolder } from './support/databases';
import { HOUR, startServer } from './support/server';

afterAll(cleanUpAll);

const backupsIn = ({ dataDir }) => readdirSync(join(dataDir, 'backups')).sort();

it.runIf(onPostgres)('tells the owner that the server takes no backups of PostgreSQL', async () => {
  const owner = await (await serveDairy(await freshDatabase())).guest.startBusiness();
  expect(await owner.get('/backups')).toEqual({ daily: false, lastAt: null, failure: null });
});

describe.skipIf(onPostgres)('a backup file', () => {
  let good, bad, bytes;
  beforeAll(async () => {
    const { guest, database } = await startServer();
    await (await guest.startBusiness()).create('/suppliers', { name: 'Ramesh', milkType: 'cow' });
    [good, bad] = ['good', 'bad'].map((name) => join(scratchFolder(), name));
    await writeBackup(databaseFile(database.dataDir), good);
    bytes = readFileSync(good);
  });

  it('is refused with any byte changed, a name’s too', async () => {
    expect(await checkBackup(good)).toMatchObject({ hasChecksum: true });
    const examples = [0, 16, 68, 71, bytes.indexOf('Ramesh'), bytes.length - 33, bytes.length - 1].map((at) => [at]);
    const isRefused = fc.asyncProperty(fc.nat(bytes.length - 1), async (at) => {
      writeFileSync(bad, Buffer.from(bytes).fill(bytes[at] ^ 1, at, at + 1));
      await expect(checkBackup(bad)).rejects.toThrow('checksum');
    });
    await fc.assert(isRefused, { seed: 1, numRuns: 40, examples });
  });

  it('is refused once it has lost its checksum, or has been edited in SQLite', async () => {
    writeFileSync(bad, bytes.subarray(0, -32));
    await expect(checkBackup(bad)).rejects.toThrow('checksum');
    copyFileSync(good, bad);
    using(new Sqlite(bad), (backup) => backup.exec(`update suppliers set name = 'Suresh'; vacuum`));
    await expect(checkBackup(bad)).rejects.toThrow('checksum');
  });

  it('is not made of a damaged database', async () => {
    copyFileSync(good, bad);
    using(new Sqlite(bad), (backup) => backup.pragma('application_id = 0'));
    writeFileSync(bad, readFileSync(bad).fill(255, 4096, 8192));
    const folder = scratchFolder();
    await expect(writeBackup(bad, join(folder, 'backup'))).rejects.toThrow('malformed');
    expect(readdirSync(folder)).toEqual([]);
  });
});

describe.skipIf(onPostgres)('daily backups', () => {
  async function scheduled() {
    const server = await startServer();
    const take = (folders, now) => addBackup(folders, 'daily', now);
    return { server, backups: dailyBackups(server.database, () => server.time, take) };
  }

  it('are taken once an Indian day, and the last seven are kept beside any other file', async () => {
    const { server, backups } = await scheduled();
    mkdirSync(join(server.database.dataDir, 'backups'));
    for (const name of ['mine.sqlite', 'daily-2027-01-01T00-00-00.000Z.sqlite.partial-1']) {
      writeFileSync(join(server.database.dataDir, 'backups', name), '');
    }
    for (let check = 0; check < 40; check++, server.time += 6 * HOUR) await backups.takeIfDue();
    expect(backupsIn(server.database)).toEqual([
      ...['09', 10, 11, 12, 13, 14, 15].map((day) => `daily-2027-01-${day}T18-30-00.000Z.sqlite`),
      'mine.sqlite',
    ]);
    expect(backups.status()).toEqual({ daily: true, lastAt: '2027-01-15T18:30:00.000Z', failure: null });
  });

  it('go on after a clock that ran ahead is put right', async () => {
    const { server, backups } = await scheduled();
    server.time += 1000 * HOUR;
    await backups.takeIfDue();
    server.time -= 1000 * HOUR;
    await backups.takeIfDue();
    expect(backups.status().lastAt).toBe('2027-01-06T00:30:00.000Z');
  });

  it('keep the old ones when one fails, and say so until one succeeds', async () => {
    const { server } = await scheduled();
    const take = vi.fn((folders, now) => addBackup(folders, 'daily', now));
    const backups = dailyBackups(server.database, () => server.time, take);
    await backups.takeIfDue();
    server.time += 24 * HOUR;
    take.mockRejectedValueOnce(Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }));
    await backups.takeIfDue();
    expect(backups.status()).toMatchObject({ lastAt: '2027-01-06T00:30:00.000Z', failure: { cause: 'disk_full' } });
    await backups.takeIfDue();
    expect(backups.status()).toMatchObject({ lastAt: '2027-01-07T00:30:00.000Z', failure: null });
  });

  it('start with the server when one is due, and bring a business back after its disk is lost', async () => {
    const [database, backupDir] = [await freshDatabase(), scratchFolder()];
    const first = await serveDairy(database);
    const owner = await first.guest.startBusiness();
    const farmer = await addFarmer(owner);
    await first.stop();
    expect(backupsIn(database)).toHaveLength(1);

    const second = await serveDairy(database, '--backups', backupDir);
    await expect.poll(async () => (await second.as(owner).get('/backups')).lastAt, { timeout: 30_000 }).not.toBeNull();
    await second.stop();
    rmSync(database.dataDir, { recursive: true });
    expect((await runDairy(database, 'restore', join(backupDir, readdirSync(backupDir)[0]))).code).toBe(0);
    const third = await serveDairy(database, '--backups', backupDir);
    expect(await third.as(owner).list('/suppliers')).toEqual([farmer]);
  });

  it('that fail are told to the owner and the log, and the server serves on', async () => {
    const notAFolder = join(scratchFolder(), 'file');
    writeFileSync(notAFolder, '');
    const server = await serveDairy(await freshDatabase(), '--backups', join(notAFolder, 'backups'));
    const owner = await server.guest.startBusiness();
    await expect.poll(() => owner.get('/backups'), { timeout: 30_000 }).toMatchObject({ failure: { cause: 'other' } });
    expect((await server.stop()).output).toMatch(/The daily backup failed.*not a directory/);
  });
});

describe.skipIf(onPostgres)('an upgrade', () => {
  function firstFormat() {
    const dataDir = scratchFolder();
    writeFileSync(databaseFile(dataDir), gunzipSync(readFileSync(join(__dirname, 'fixtures/format-1.sqlite.gz'))));
    return { dataDir };
  }

  it('backs the old format up first, and only then', async () => {
    const source = firstFormat();
    for (let start = 0; start < 2; start++) await (await openDatabase(source)).close();
    expect(backupsIn(source)).toEqual([expect.stringMatching(/^before-upgrade-/)]);
    const backup = join(source.dataDir, 'backups', backupsIn(source)[0]);
    expect(await checkBackup(backup)).toEqual({ format: 1, hasChecksum: true });
  });

  it('does not happen without that backup', async () => {
    const { dataDir } = firstFormat();
    await expect(openDatabase({ dataDir, backupDir: databaseFile(dataDir) })).rejects.toThrow('could not be backed up');
    expect(using(new Sqlite(databaseFile(dataDir)), formatOf)).toBe(1);
  });
});
