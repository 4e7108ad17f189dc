import { randomUUID } from 'node:crypto';
import { listPaths } from '@dairy/domain';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { buildApp, CHEAPEST_HASH, openDatabase } from '../src';
import { bodyOf, Client, refusal, statusesOf } from './support/client';
import { runDairy, serveDairy } from './support/command';
import { addFarmer, entryFor, posting, wholeBusiness } from './support/dairy';
import { atEnd, cleanUpAll, freshDatabase, onPostgres, scratchFolder } from './support/databases';
import { startServer } from './support/server';

afterAll(cleanUpAll);

it('names a full disk in a write’s reply and in /health, keeps no answer, and is well once there is room', async () => {
  const database = await openDatabase(await freshDatabase());
  const app = await buildApp(database, { hashCost: CHEAPEST_HASH });
  atEnd(() => app.close().then(() => database.close()));
  const guest = new Client(async (request) => {
    const { statusCode, body } = await app.inject(request);
    return { status: statusCode, body: bodyOf(body) };
  });
  const owner = await guest.startBusiness();
  const run = (statement) => database.write((tx) => sql.raw(statement).execute(tx));
  // SQLite takes a limit below its size as its size.
  await run(
    onPostgres
      ? `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
         create trigger no_room before insert on customers execute function no_room();
         create trigger no_room before insert on "roomTest" execute function no_room()`
      : 'pragma max_page_count = 1',
  );
  const customer = () => ({ id: randomUUID(), name: 'Priya', address: 'ल'.repeat(2000) });
  const writes = Array.from({ length: 50 }, () => ({ key: randomUUID(), ...posting('/customers', customer()) }));
  expect(await owner.send('POST', '/sync/push', { writes })).toMatchObject(refusal(507, 'disk_full'));
  expect(await guest.send('GET', '/health')).toMatchObject(refusal(503, 'disk_full'));
  expect(await owner.list('/customers')).toEqual([]);

  await run(onPostgres ? 'drop function no_room cascade' : 'pragma max_page_count = 100000');
  expect(await guest.get('/health')).toEqual({ ok: true });
  expect(statusesOf(await owner.push(writes))).toEqual(Array(50).fill(201));
});

it('refuses new businesses when told to, while invited staff still sign up and join', async () => {
  const open = await startServer({ now: Date.now });
  const owner = await open.guest.startBusiness();
  const server = await serveDairy(open.database, '--no-new-businesses');
  const stranger = await server.guest.signUp();
  expect(await stranger.send('POST', '/business', { name: 'Mine', city: 'Anand' })).toMatchObject(
    refusal(403, 'no_new_businesses'),
  );
  expect((await server.as(owner).hire('operator', stranger)).business.id).toBe(owner.business.id);
});

describe('a lock-out', () => {
  const throttle = { perAddress: 2 };

  it('counts the guesses at every server of one database', async () => {
    const one = await startServer({ throttle });
    const other = await startServer({ throttle, database: one.database });
    const { login } = await one.guest.signUp();
    for (const { guest } of [one, other]) expect((await guest.signIn(login, 'guess')).status).toBe(401);
    for (const { guest } of [one, other]) expect((await guest.signIn(login)).status).toBe(429);
  });

  it.each([
    ['the owner', async (_, owner, { member }) => (await owner.ok('POST', `/members/${member.id}/reset-code`)).code],
    [
      'the command',
      async (database, _, { login }) => (await runDairy(database, 'reset-password', login)).output.trim().slice(-8),
    ],
  ])('ends with a reset by a code from %s, for that login alone', async (_, getCode) => {
    const { guest, database } = await startServer({ throttle, now: Date.now });
    const owner = await guest.startBusiness();
    const operator = await owner.hire('operator');
    const reset = (code) =>
      guest.send('POST', '/auth/reset', { login: operator.login, code, password: 'new password' });
    for (const { login } of [owner, operator, owner, operator]) await guest.signIn(login, 'guess');
    expect(statusesOf([await reset('AAAA'), await reset('BBBB'), await reset('CCCC')])).toEqual([422, 422, 429]);
    expect((await guest.signIn(operator.login)).status).toBe(429);

    expect((await reset(await getCode(database, owner, operator))).status).toBe(200);
    expect((await guest.signIn(operator.login, 'new password')).status).toBe(200);
    expect((await guest.signIn(owner.login)).status).toBe(429);
  });
});

it.runIf(onPostgres)('moves SQLite into PostgreSQL, where sign-ins, cursors and keys go on', async () => {
  const [{ url }, dataDir] = [await freshDatabase(), scratchFolder()];
  const server = await startServer({ database: { dataDir } });
  const { owner } = await wholeBusiness(server.guest);
  await owner.push(
    Array.from({ length: 600 }, () => posting('/suppliers', { id: randomUUID(), name: 'लक्ष्मी', milkType: 'cow' })),
  );
  const write = { key: randomUUID(), ...posting('/collections', entryFor((await addFarmer(owner)).id)) };
  await owner.push([write]);
  const { cursor } = await owner.get('/sync/pull');
  const everything = () => Promise.all(Object.values(listPaths).map((path) => owner.list(path)));
  const before = await everything();
  const move = (target = url) => runDairy({ dataDir, url: target }, 'move-to-postgres');

  expect(await move()).toEqual({ code: 1, output: expect.stringContaining('server is running') });
  await server.app.close();
  expect(await move('')).toEqual({ code: 1, output: expect.stringContaining('Set DATABASE_URL') });
  expect(await move()).toEqual({ code: 0, output: expect.stringContaining('Moved') });
  expect(await move()).toEqual({ code: 1, output: expect.stringContaining('already has accounts') });

  await server.open({ url });
  expect(await owner.push([write])).toMatchObject([{ status: 201 }]);
  expect(await everything()).toEqual(before);
  expect(await owner.get('/sync/pull', { since: cursor })).toMatchObject({ restored: false, replace: false });
  await addFarmer(owner);
});
