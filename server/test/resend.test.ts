import { PROTOCOL, PROTOCOL_HEADER } from '@dairy/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openDatabase } from '../src';
import { refusal } from './support/client';
import { addFarmer, entryFor, posting } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { HOUR, startServer } from './support/server';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(cleanUpAll);

async function pushFromApp(user, write) {
  const keyed = { key: randomUUID(), ...write };
  const headers = { [PROTOCOL_HEADER]: String(PROTOCOL) };
  const { results, mark } = await user.ok('POST', '/sync/push', { writes: [keyed] }, headers);
  const writes = [{ ...keyed, receipt: results[0].receipt }];
  return { businessId: user.business.id, mark: { sent: mark }, writes, isLast: true };
}

/** Takes a business back to before its first entry, on either database. */
async function loseEntries(businessId) {
  const database = await openDatabase(server.database);
  await database.write(async (tx) => {
    const where = sql`where "businessId" = ${businessId}`;
    await sql`delete from history ${where} and at > ${server.time - HOUR / 4}`.execute(tx);
    await sql`delete from answers ${where} and receipt is not null`.execute(tx);
    for (const table of ['collections', 'collectionChanges', 'lastWrites'])
      await sql`delete from ${sql.table(table)} ${where}`.execute(tx);
  });
  await database.close();
}

it('keeps a resent edit until its entry is back, and takes them only from the business’s own members', async () => {
  const owner = await server.guest.startBusiness();
  const operator = await owner.hire('operator');
  const entry = entryFor((await addFarmer(owner)).id);
  const backupAt = server.time;
  server.time += HOUR / 2;
  const added = await pushFromApp(operator, posting('/collections', entry));
  const edited = await pushFromApp(owner, {
    method: 'PATCH',
    path: `/collections/${entry.id}`,
    body: { litres: '12' },
  });
  const before = await owner.list('/collections');
  await loseEntries(owner.business.id);

  const stranger = await server.guest.startBusiness();
  expect(await stranger.send('POST', '/sync/resend', added)).toMatchObject(refusal(403, 'not_a_member'));
  await stranger.ok('POST', '/sync/resend', { ...added, businessId: stranger.business.id });
  expect(await stranger.get('/sync/restore')).toMatchObject({ waiting: 0, refused: 0 });

  await owner.ok('POST', '/sync/resend', { ...edited, lastSyncAt: server.time - 1 });
  expect((await operator.get('/sync/pull')).restore).toMatchObject({ backupAt, notBack: 1 });
  expect(await owner.get('/sync/restore')).toMatchObject({ yetToReturn: [operator.member.id], waiting: 1 });
  for (const [method, body] of [['GET'], ['POST', { stopWaiting: true }]])
    expect(await operator.send(method, '/sync/restore', body)).toMatchObject(refusal(403, 'wrong_role'));
  expect(await owner.send('POST', '/sync/restore', { discard: 1 })).toMatchObject(refusal(409, 'changed'));

  await operator.ok('POST', '/sync/resend', added);
  expect(await owner.list('/collections')).toEqual(before);
});
