import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { PASSWORD, refusal } from './support/client';
import { runDairy, serveDairy } from './support/command';
import { addFarmer } from './support/dairy';
import { cleanUpAll, freshDatabase, onPostgres, scratchFolder } from './support/databases';

afterAll(cleanUpAll);

const failure = (words) => ({ code: 1, output: expect.stringContaining(words) });
const modeOf = (path) => (statSync(path).mode & 0o777).toString(8);

async function servingBusiness() {
  const database = await freshDatabase();
  const server = await serveDairy(database);
  return { database, server, owner: await server.guest.startBusiness() };
}

it('lists its commands', async () => {
  const { code, output } = await runDairy({}, '--help');
  expect(code).toBe(0);
  for (const command of ['serve', 'backup', 'restore', 'reset-password', 'demo']) expect(output).toContain(command);
});

it('says that a port is bad or busy, logs no secret, and stops cleanly', async () => {
  const { database, server, owner } = await servingBusiness();
  expect(await runDairy(database, 'serve', '--port', 'milk')).toEqual(failure('Give a number'));
  expect(await runDairy(database, 'serve', '--port', new URL(server.address).port)).toEqual(failure('already in use'));
  await owner.signIn(owner.login, 'sour milk');
  expect(await server.stop()).toEqual({ code: 0, output: `Dairy Management is at ${server.address}/app/\n` });
});

it('answers a request that is still arriving when it is told to stop', async () => {
  const server = await serveDairy(await freshDatabase());
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const signUp = request(`${server.address}/auth/signup`, { method: 'POST', headers });
  await once(signUp, 'continue');
  const stopped = server.stop();
  await expect.poll(() => fetch(`${server.address}/health`).catch(() => 'closed')).toBe('closed');
  signUp.end(JSON.stringify({ login: '9123456789', name: 'Asha', password: PASSWORD }));
  const [reply] = await once(signUp, 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);
});

it('gives a reset code while serving, whose use ends that user’s sessions', async () => {
  const { database, owner } = await servingBusiness();
  expect(await runDairy(database, 'reset-password', '9123456789')).toEqual(failure('No account'));
  const { output } = await runDairy(database, 'reset-password', owner.login.toUpperCase());
  const code = output.trim().split(' ').pop();
  await owner.ok('POST', '/auth/reset', { login: owner.login, code, password: 'new password' });
  expect((await owner.send('GET', '/me')).status).toBe(401);
  expect((await owner.signIn(owner.login, 'new password')).status).toBe(200);
});

it('adds a demo business whose printed sign-ins work', async () => {
  const database = await freshDatabase();
  const { output } = await runDairy(database, 'demo');
  const server = await serveDairy(database);
  const users = {};
  for (const [, role, login, password] of output.matchAll(/^ +(\w+) +(\S+) +(\S+)$/gm)) {
    users[role] = server.as((await server.guest.signIn(login, password)).body);
  }
  // Six households and the milk plant buy on account.
  expect((await users.owner.get('/finance')).outstanding).toHaveLength(7);
  expect((await users.operator.get('/reports/collections')).days).toHaveLength(14);
  expect((await users.delivery.list('/assignments')).filter(({ outcome }) => outcome === 'pending')).toHaveLength(5);
});

it('tells phones of a restore, even once the counter has caught up', async () => {
  const { database, server, owner } = await servingBusiness();
  const file = join(scratchFolder(), 'backup');
  const kept = await addFarmer(owner);
  const early = await owner.get('/sync/pull');
  if (onPostgres) execFileSync('pg_dump', ['--format=custom', `--file=${file}`, database.url]);
  else expect((await runDairy(database, 'backup', file)).code).toBe(0);
  await addFarmer(owner);
  const [late, { mark }] = [await owner.get('/sync/pull'), await owner.get('/dashboard')];

  await server.stop();
  const restoring = ['--clean', '--if-exists', '--single-transaction', `--dbname=${database.url}`, file];
  if (onPostgres) execFileSync('pg_restore', restoring);
  else expect((await runDairy(database, 'restore', file)).code).toBe(0);

  const user = (await serveDairy(database)).as(owner);
  expect(await user.list('/suppliers')).toEqual([kept]);
  await addFarmer(user);
  expect(await user.get('/sync/pull', { since: early.cursor })).toMatchObject({ restored: false, replace: false });
  expect(await user.get('/sync/pull', { since: late.cursor })).toMatchObject({ restored: true, replace: true });
  expect(await user.send('POST', '/sync/push', { writes: [], mark })).toMatchObject(refusal(409, 'history_changed'));
});

it('points to PostgreSQL’s own tools for its backups', async () => {
  const database = { url: 'postgres://127.0.0.1/unused' };
  expect(await runDairy(database, 'backup', 'file')).toEqual(failure('pg_dump'));
  expect(await runDairy(database, 'restore', 'file')).toEqual(failure('pg_restore'));
});

describe.skipIf(onPostgres)('SQLite’s files', () => {
  it('are private, and hold no password or token', async () => {
    const { database, owner } = await servingBusiness();
    const { dataDir } = database;
    await runDairy(database, 'backup', join(dataDir, 'backup'));
    await expect.poll(async () => (await owner.get('/backups')).lastAt, { timeout: 30_000 }).not.toBeNull();
    const folders = [dataDir, join(dataDir, 'backups')];
    const paths = readdirSync(dataDir, { recursive: true }).map((name) => join(dataDir, name));
    const files = paths.filter((path) => !folders.includes(path));
    expect([...folders, ...files].map(modeOf)).toEqual(['700', '700', '600', '600', '600', '600', '600']);
    const bytes = Buffer.concat(files.map((file) => readFileSync(file)));
    expect(
      [owner.login, PASSWORD, owner.accessToken, owner.refreshToken].filter((text) => bytes.includes(text)),
    ).toEqual([owner.login]);
  });

  it('are not replaced under a running server or by a bad file, and are kept when they are', async () => {
    const database = await freshDatabase();
    const [good, bad] = ['good', 'bad'].map((name) => join(scratchFolder(), name));
    expect(await runDairy(database, 'backup', good)).toEqual(failure('There is no database'));
    const server = await serveDairy(database);
    await runDairy(database, 'backup', good);
    expect(await runDairy(database, 'backup', good)).toEqual(failure('already exists'));
    expect(await runDairy(database, 'restore', good)).toEqual(failure('server is running'));
    const { login } = await server.guest.signUp();
    await server.stop('SIGKILL');

    for (const content of ['', 'milk', readFileSync(good).subarray(0, 50_000)]) {
      writeFileSync(bad, content);
      expect(await runDairy(database, 'restore', bad)).toEqual(failure('not a whole Dairy Management backup'));
    }
    const [, replaced] = /kept as (.*)/.exec((await runDairy(database, 'restore', good)).output);
    expect(await runDairy(database, 'reset-password', login)).toEqual(failure('No account'));
    await runDairy(database, 'restore', replaced);
    expect((await runDairy(database, 'reset-password', login)).code).toBe(0);
  });
});
