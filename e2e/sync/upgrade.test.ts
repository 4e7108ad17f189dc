// Version 0.1.0 wrote these fixtures: an owner's whole phone with every kind of write unsent, a backup of its server,
// and what that server listed once the phone had synced.
import { fromApi, listPaths } from '@dairy/domain';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { maySendAgain, resolveRefusals } from '@/src/offline/conflicts';
import { restore } from '../../server/src/commands/backup';
import stored from './fixtures/phone-format-1.json';
import { checkAgreement } from './simulation/agreement';
import { clear, offline } from './support/network';
import { Phone } from './support/phone';
import { wholeBusiness } from './support/restorable';
import { openDairy, scratchFolder, sendAllAgain } from './support/scene';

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

/** It starts with no signal. */
async function upgradedPhone(dairy, items: Record<string, string>) {
  const phone = new Phone(dairy);
  for (const [key, text] of Object.entries(items)) phone.store.set(key, text);
  for (const [key, text] of Object.entries(stored.secrets)) phone.secrets.set(key, text);
  phone.network.weather = offline;
  await phone.start();
  return phone;
}

const withoutQueue = pickBy(stored.items, (_, key) => !key.includes('/queue/'));
const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

test('a phone and a server of the first format are upgraded, and all 29 kinds of queued write do what they did', async () => {
  const dairy = await upgradedDairy();
  const phone = await upgradedPhone(dairy, stored.items);
  expect(phone.state.unreadable).toEqual([]);
  expect(phone.state.writes).toHaveLength(33);
  expect(new Set(phone.state.writes.map(({ mutation }) => mutation)).size).toBe(29);

  phone.network.weather = clear;
  expect(await phone.sync()).toBe(true);
  expect(phone.state.writes).toEqual([]);
  for (const [table, rows] of Object.entries(stored.lists)) {
    const { items } = await dairy.ask('GET', listPaths[table]);
    // A later version may count a record's revisions, and number its ranks, in another way.
    expect(byId(items), table).toMatchObject(byId(rows.map(({ rev, rank, lastSyncAt, ...row }) => row)));
    expect(items, table).toHaveLength(rows.length);
    const inTurn = (list) => sortBy(list, 'milkType', 'productId', 'effectiveFrom', 'rank', 'id').map(({ id }) => id);
    expect(inTurn(items), table).toEqual(inTurn(rows));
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

test.each(['collections', 'orders', 'income', 'batches'] as const)(
  'one of the %s that a queued write holds as the first format showed it can be read',
  (table) => {
    const [row] = stored.lists[table];
    expect(fromApi(table, row)).toMatchObject({ id: row!.id, rev: row!.rev });
  },
);

test('what the first release kept from its cache after a restore waits for the user, and can be sent again', async () => {
  const dairy = await upgradedDairy();
  const refusal = { status: 409, error: { code: 'lost_in_restore', message: 'Send it again.' } };
  const rescued = mapValues(
    pickBy(stored.items, (text) => text.includes('"mutation":"addSupplier"')),
    (text) => JSON.stringify({ ...JSON.parse(text), refusal, rescued: true }),
  );
  const phone = await upgradedPhone(dairy, { ...withoutQueue, ...rescued });
  phone.network.weather = clear;
  await phone.sync();
  await resolveRefusals(phone.local);
  const ids = phone.needingAttention.filter(maySendAgain).map(({ payload }) => payload.id);
  expect(ids).not.toEqual([]);
  await sendAllAgain(phone);
  expect((await dairy.rows('suppliers')).map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
});

test('a phone that is upgraded before it has met a restore still says that there was one', async () => {
  const dairy = await upgradedDairy();
  const ahead = mapValues(withoutQueue, (text) => text.replace(/"cursor":"\d+/, '"cursor":"99'));
  const phone = await upgradedPhone(dairy, ahead);
  phone.network.weather = clear;
  expect(await phone.sync()).toBe(true);
  expect(phone.status.notices).toMatchObject([{ id: 'restore' }]);
  await checkAgreement(dairy, phone, 'The upgraded phone');
});
