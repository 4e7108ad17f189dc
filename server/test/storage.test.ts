import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { listPaths, TABLE_NAMES, tables } from '@dairy/domain';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { openDatabase } from '../src';
import { withBusinessTx } from '../src/storage/history';
import { firstFormat } from '../src/storage/migrations/firstFormat';
import { databaseFile, using } from '../src/storage/sqliteFiles';
import { keepAnswer } from '../src/writes/idempotency';
import stored from './fixtures/format-1.json';
import { Client } from './support/client';
import { wholeBusiness } from './support/dairy';
import { atEnd, cleanUpAll, freshDatabase, onPostgres, scratchFolder } from './support/databases';
import { startServer } from './support/server';

afterAll(cleanUpAll);

async function open(source) {
  const database = await openDatabase(source ?? (await freshDatabase()));
  atEnd(() => database.close());
  return database;
}

it('has a column of the right kind for every field of the domain, and no other', async () => {
  const found = await (await open()).peek.introspection.getTables();
  const kinds = { text: /^text$/i, json: /^text$/i, integer: /^(bigint|int8)$/i, flag: /^(smallint|int2)$/i };
  for (const table of TABLE_NAMES) {
    const columns = found.find(({ name }) => name === table).columns;
    const expected = Object.entries(tables[table]).map(([name, { holds, api }]) => [
      name,
      [expect.stringMatching(kinds[holds]), api.safeParse(null).success],
    ]);
    expect(Object.fromEntries(columns.map(({ name, dataType, isNullable }) => [name, [dataType, isNullable]]))).toEqual(
      {
        businessId: expect.anything(),
        seq: expect.anything(),
        ...(/^(collection|suppliers)/.test(table) && { arrivedAt: expect.anything() }),
        ...Object.fromEntries(expected),
      },
    );
  }
});

it('opens a database of the first format with its records, sign-ins, keys and cursors', async () => {
  const dataDir = scratchFolder();
  const file = gunzipSync(readFileSync(join(__dirname, 'fixtures/format-1.sqlite.gz')));
  writeFileSync(join(dataDir, 'dairy.sqlite'), file);
  const { guest } = await startServer({ database: { dataDir } });
  expect((await guest.signIn(stored.login)).status).toBe(200);
  const owner = new Client(guest.transport, { refreshToken: stored.refreshToken });
  await owner.refresh();
  expect(await owner.push([stored.write])).toEqual([{ status: 201 }]);
  for (const [table, rows] of Object.entries(stored.lists))
    expect(await owner.list(listPaths[table])).toMatchObject(rows);
  expect(await owner.get('/sync/pull', { since: stored.cursor })).toMatchObject({ restored: false, replace: false });
});

it('refuses a database from a newer version, untouched', async () => {
  const source = await freshDatabase();
  const database = await openDatabase(source);
  await database.write((tx) => tx.insertInto('schemaVersion').values({ version: 999 }).execute());
  await database.close();
  if (!onPostgres) using(new Sqlite(databaseFile(source.dataDir)), (file) => file.pragma('journal_mode = delete'));
  const bytes = () => source.dataDir && readFileSync(join(source.dataDir, 'dairy.sqlite'), 'base64');
  const before = bytes();
  await expect(openDatabase(source)).rejects.toThrow('newer version');
  expect(bytes() === before).toBe(true);
});

it('keeps nothing of a migration that fails', async () => {
  const source = await freshDatabase();
  firstFormat.push('select * from nowhere');
  await expect(openDatabase(source).finally(() => firstFormat.pop())).rejects.toThrow('nowhere');
  expect(await (await open(source)).peek.selectFrom('schemaVersion').selectAll().execute()).toContainEqual({
    version: 1,
  });
});

it('refuses a second entry in a slot even without the rule', async () => {
  const server = await startServer();
  const { owner, ids } = await wholeBusiness(server.guest);
  const copyEntry = async ({ read, store }) => {
    const row = { ...(await read.get('collections', ids.collections)), id: randomUUID() };
    await store([{ table: 'collections', row, isNew: true }]);
  };
  const database = await open(server.database);
  await expect(
    database.write((tx) => withBusinessTx({ tx, businessId: owner.business.id }, copyEntry)),
  ).rejects.toThrow(/unique/i);
});

it('lets a write commit during a scan, which goes on seeing its own moment', async () => {
  const database = await open();
  const versions = (tx) => tx.selectFrom('schemaVersion').selectAll().execute();
  await database.scan(async (snapshot) => {
    const before = await versions(snapshot);
    await database.write((tx) => tx.insertInto('schemaVersion').values({ version: 0 }).execute());
    expect(await versions(snapshot)).toEqual(before);
    expect(await database.read(versions)).toHaveLength(before.length + 1);
  });
});

it('answers a read in the middle of a long write, and shows it none of that write', async () => {
  const database = await open();
  const fillers = (tx) => tx.selectFrom('roomTest').selectAll().execute();
  let seen;
  await database.write(async (tx) => {
    await tx.insertInto('roomTest').values({ filler: 'milk' }).execute();
    setImmediate(async () => (seen = await database.read(fillers)));
    for (let statements = 0; !seen && statements < 100_000; statements++) await fillers(tx);
    expect(seen).toEqual([]);
  });
});

it.skipIf(onPostgres)('syncs SQLite’s log to disk at every commit', async () => {
  const { write } = await open();
  const { rows } = await write((tx) => sql`select * from pragma_journal_mode, pragma_synchronous`.execute(tx));
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
});

it.skipIf(onPostgres)(
  'names a full disk, keeps only what it acknowledged, and goes on once there is room',
  async () => {
    const database = await open();
    const fingerprint = 'x'.repeat(20_000);
    const keep = (key) =>
      database.write(async (tx) => {
        for (const part of [1, 2])
          await keepAnswer({ tx, businessId: key }, `${part}`, { fingerprint, status: 200, body: '' });
      });
    const { rows } = await sql`pragma page_count`.execute(database.peek);
    const allowPages = (count) => database.write((tx) => sql.raw(`pragma max_page_count = ${count}`).execute(tx));
    await allowPages(rows[0].page_count + 25);
    await keep('before');
    const keys = ['a', 'b', 'c', 'd'];
    const outcomes = await Promise.allSettled(keys.map(keep));
    expect(outcomes.at(-1).reason.code).toBe('SQLITE_FULL');

    await allowPages(100_000);
    await keep('later');
    const acknowledged = ['before', 'later', ...keys.filter((_, index) => outcomes[index].status === 'fulfilled')];
    const kept = await database.peek.selectFrom('answers').select('businessId').execute();
    expect(kept.map(({ businessId }) => businessId).sort()).toEqual([...acknowledged, ...acknowledged].sort());
  },
);

it('stores 11,101 new rows and their edits whole, through every size of statement', async () => {
  const server = await startServer();
  const businessId = (await server.guest.startBusiness()).business.id;
  const database = await open(server.database);
  const farmers = Array.from({ length: 11_101 }, (_, index) => ({
    ...{ id: randomUUID(), deleted: false, rev: 1, number: index + 1, name: `Farmer ${index}`, milkType: 'cow' },
    ...{ phone: null, village: null, paidWith: null, archived: false },
  }));
  const moved = farmers.map((farmer) => ({ ...farmer, rev: 2, village: `Village ${farmer.number}` }));
  const { result } = await database.write((tx) =>
    withBusinessTx({ tx, businessId }, async ({ store, read }) => {
      await store(farmers.map((row) => ({ table: 'suppliers', row, isNew: true })));
      await store(moved.map((row, index) => ({ table: 'suppliers', row, isNew: false, before: farmers[index] })));
      return read.find('suppliers', {});
    }),
  );
  expect([...result].sort((a, b) => a.number - b.number)).toEqual(moved);
});
