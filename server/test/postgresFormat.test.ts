// Version 0.1.0 wrote this fixture: a database with a row in every table, and what its server said of it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { listPaths } from '@dairy/domain';
import { afterAll, expect, it } from 'vitest';
import stored from './fixtures/format-1.postgres.json';
import { Client } from './support/client';
import { cleanUpAll, freshDatabase, onPostgres, runOnPostgres } from './support/databases';
import { startServer } from './support/server';

afterAll(cleanUpAll);

it.runIf(onPostgres)('opens a PostgreSQL database of the first format whole', async () => {
  const database = await freshDatabase();
  const dump = gunzipSync(readFileSync(join(__dirname, 'fixtures/format-1.postgres.sql.gz'))).toString();
  // Lines that start with a backslash are for psql.
  await runOnPostgres(dump.replace(/^\\.*/gm, ''), database.url);
  const server = await startServer({ database });
  server.time = Date.parse('2027-01-06T07:00:00+05:30');
  expect((await server.guest.signIn(stored.login, stored.password)).status).toBe(200);
  const owner = new Client(server.guest.transport, { refreshToken: stored.refreshToken });
  await owner.refresh();
  expect(await owner.push([stored.write])).toMatchObject([{ status: 201 }]);
  for (const [table, rows] of Object.entries(stored.lists)) {
    const items = await owner.list(listPaths[table]);
    for (const { lastSyncAt, ...row } of rows)
      expect(
        items.find(({ id }) => id === row.id),
        table,
      ).toMatchObject(row);
    expect(items, table).toHaveLength(rows.length);
  }
  expect(await owner.get('/finance')).toMatchObject(stored.finance);
  expect(await owner.get('/sync/pull', { since: stored.cursor })).toMatchObject({ restored: false });
});
