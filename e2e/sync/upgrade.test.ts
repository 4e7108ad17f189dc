// Version 0.1.0 wrote these fixtures: an owner's whole phone with every kind of write unsent, a backup of its server,
// and what that server listed once the phone had synced.
import { listPaths } from '@dairy/domain';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { restore } from '../../server/src/commands/backup';
import stored from './fixtures/phone-format-1.json';
import { checkAgreement } from './simulation/agreement';
import { clear, offline } from './support/network';
import { Phone } from './support/phone';
import { wholeBusiness } from './support/restorable';
import { openDairy, scratchFolder } from './support/scene';

async function upgradedDairy() {
  const source = { dataDir: scratchFolder() };
  const backup = join(source.dataDir, 'backup');
  writeFileSync(backup, gunzipSync(readFileSync(join(__dirname, 'fixtures/backup-format-1.sqlite.gz'))));
  const dairy = await openDairy(source);
  async function restoreBackup() {
    await dairy.close();
    await restore(source, backup);
    await dairy.start();
  }
  await restoreBackup();
  return Object.assign(dairy, { time: stored.time, businessId: stored.lists.members[0]!.businessId, restoreBackup });
}

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

test('a phone and a server of the first format are upgraded, and all 29 kinds of queued write do what they did', async () => {
  const dairy = await upgradedDairy();
  const phone = new Phone(dairy);
  for (const [key, text] of Object.entries(stored.items)) phone.store.set(key, text);
  for (const [key, text] of Object.entries(stored.secrets)) phone.secrets.set(key, text);
  phone.network.weather = offline;
  await phone.start();
  expect(phone.state.unreadable).toEqual([]);
  expect(phone.state.writes).toHaveLength(33);
  expect(new Set(phone.state.writes.map(({ mutation }) => mutation)).size).toBe(29);

  phone.network.weather = clear;
  expect(await phone.sync()).toBe(true);
  expect(phone.state.writes).toEqual([]);
  for (const [table, rows] of Object.entries(stored.lists)) {
    const { items } = await dairy.ask('GET', listPaths[table]);
    // A later version may count a record's revisions in another way.
    expect(byId(items), table).toMatchObject(byId(rows.map(({ rev, lastSyncAt, ...row }) => row)));
    expect(items, table).toHaveLength(rows.length);
  }
  expect(await dairy.ask('GET', '/finance')).toMatchObject(stored.finance);
  await checkAgreement(dairy, phone, 'The upgraded phone');

  // Receipts stay good though the backup is from before there were any.
  const before = await wholeBusiness(dairy);
  await dairy.restoreBackup();
  expect(await wholeBusiness(dairy)).not.toEqual(before);
  await phone.sync();
  expect(await wholeBusiness(dairy)).toEqual(before);
});
