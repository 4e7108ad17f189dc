import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import * as idempotency from '../src/writes/idempotency';
import { refusal, statusesOf } from './support/client';
import { addFarmer, daysAgo, entryFor, openShop, posting } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { HOUR, startServer, TODAY } from './support/server';

vi.mock('../src/writes/idempotency', { spy: true });

let server, owner, entry, key, keyed;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  owner = await server.guest.startBusiness();
  entry = entryFor((await addFarmer(owner)).id);
  key = randomUUID();
  keyed = { 'idempotency-key': key };
});
afterAll(cleanUpAll);

const record = (body = entry, headers = keyed, user = owner) => user.send('POST', '/collections', body, headers);
const answerOf = ({ status, body }) => ({ status, body });
const farmer = () => posting('/suppliers', { id: randomUUID(), name: 'Sita', milkType: 'cow' });

describe('a repeated key', () => {
  it('gets the first answer when the copies arrive together', async () => {
    const answers = await Promise.all(Array.from({ length: 10 }, () => record()));
    const [stored] = await owner.list('/collections');
    expect(answers.map(answerOf)).toEqual(Array(10).fill({ status: 201, body: stored }));
  });

  it('gets the first answer after an edit and a restart, and changes nothing', async () => {
    const first = answerOf(await record());
    await owner.ok('PATCH', `/collections/${entry.id}`, { litres: '12' });
    const before = await owner.get('/dashboard');
    await server.app.close();
    await server.open();
    expect(answerOf(await record())).toEqual(first);
    expect(await owner.get('/dashboard')).toEqual(before);
  });

  it('is the same key on a route and in a push, whatever the order of fields, the time or `after`', async () => {
    await record();
    const body = Object.fromEntries(Object.entries(entry).reverse());
    const copy = { ...posting('/collections', body), key: key.toUpperCase(), madeAt: 'soon', after: [randomUUID()] };
    expect(await owner.push([copy, copy])).toEqual([{ status: 201 }, { status: 201 }]);
  });

  it('is refused for another body, path or member', async () => {
    await record();
    const reused = refusal(422, 'key_reused');
    expect(await record({ ...entry, litres: '11' })).toMatchObject(reused);
    expect(await owner.send('POST', '/suppliers', entry, keyed)).toMatchObject(reused);
    expect(await record(entry, keyed, await owner.hire('operator'))).toMatchObject(reused);
  });

  it('stays refused once the reason has gone', async () => {
    const holder = await owner.create('/collections', entryFor(entry.supplierId));
    const first = answerOf(await record());
    await owner.ok('DELETE', `/collections/${holder.id}`);
    expect(first.status).toBe(409);
    expect(answerOf(await record())).toEqual(first);
  });
});

describe('a write’s headers', () => {
  it.each([undefined, 'one'])('need a uuid as the key, not %s', async (bad) => {
    expect(await record(entry, { 'idempotency-key': bad })).toMatchObject(refusal(400, 'bad_key'));
  });

  it.each([
    ['2027-01-06T05:15:00+05:30', '2027-01-05T23:45:00.000Z'],
    ['2027-01-05T15:45:00.123456-0800', '2027-01-05T23:45:00.123Z'],
    ['2030-01-01T00:00:00Z', '2027-01-06T00:30:00.000Z'],
  ])('read Made-At %s as %s', async (madeAt, createdAt) => {
    expect((await record(entry, { 'made-at': madeAt })).body).toMatchObject({ createdAt, syncedLate: false });
  });

  it.each(['today', TODAY, `${TODAY}T05:15:00`, '1970-01-01T00:00:00Z'])('refuse Made-At %s', async (madeAt) => {
    expect(await record(entry, { ...keyed, 'made-at': madeAt })).toMatchObject(refusal(422, 'bad_value', 'madeAt'));
    expect((await record()).status).toBe(201);
  });

  it('let an operator’s late entry in, by the day on which it was made', async () => {
    const operator = await owner.hire('operator');
    const late = { ...entry, date: daysAgo(3) };
    expect(await record(late, {}, operator)).toMatchObject(refusal(403, 'not_today'));
    const madeAt = new Date(server.time - 72 * HOUR).toISOString();
    expect((await record(late, { 'made-at': madeAt }, operator)).body.syncedLate).toBe(true);
  });
});

describe('a push', () => {
  it('answers each write by itself, in order', async () => {
    const results = await owner.push([
      posting('/collections', entry),
      posting('/collections', entryFor(entry.supplierId)),
      posting('/collections', entryFor(entry.supplierId, { litres: '1e3' })),
      posting('/invites', {}),
      { method: 'GET', path: '/suppliers' },
      { method: 'DELETE', path: '/suppliers/\0' },
      { ...farmer(), key: 'one' },
      { ...farmer(), madeAt: 'soon' },
      posting('/suppliers', 'Sita'),
      { method: 'PATCH', path: `/collections/${entry.id}`, body: { litres: '12', ifRev: 1 } },
    ]);
    expect(statusesOf(results)).toEqual([201, 409, 422, 404, 404, 404, 400, 422, 422, 200]);
    expect(results[1].current).toMatchObject({ id: entry.id, litres: '10.00' });
    expect(results[2].error.field).toBe('litres');
    expect(await owner.list('/collections')).toMatchObject([{ litres: '12.00' }]);
  });

  it('holds a write back, unrecorded, until those that it builds on have succeeded', async () => {
    const [first, refused] = [
      { ...farmer(), key: randomUUID() },
      { ...posting('/suppliers', {}), key: randomUUID() },
    ];
    const waiting = { ...posting('/collections', entryFor(first.body.id)), key, after: [first.key] };
    const results = await owner.push([
      waiting,
      refused,
      { ...farmer(), after: [refused.key] },
      { ...farmer(), after: ['\0'] },
    ]);
    expect(statusesOf(results)).toEqual([424, 422, 424, 424]);
    expect(statusesOf(await owner.push([first, waiting]))).toEqual([201, 201]);
  });

  it('runs a write once that it holds twice, and refuses its id or slot under another key', async () => {
    const write = { ...posting('/collections', entry), key };
    const sameSlot = posting('/collections', { ...entry, id: randomUUID() });
    const results = await owner.push([
      write,
      { ...write, key: key.toUpperCase() },
      posting('/collections', entry),
      sameSlot,
    ]);
    expect(results.map(({ status, error }) => error?.code ?? status)).toEqual([
      201,
      201,
      'already_exists',
      'slot_taken',
    ]);
    expect(await owner.list('/collections')).toHaveLength(1);
  });

  it('undoes only a write that crashes half-way, which can then be sent again', async () => {
    const write = { ...posting('/collections', entry), key };
    vi.mocked(idempotency.keepAnswer).mockImplementationOnce(({ tx }) =>
      tx.selectFrom('nowhere').selectAll().execute(),
    );
    expect(statusesOf(await owner.push([write, farmer()]))).toEqual([500, 201]);
    expect(await owner.list('/collections')).toEqual([]);
    expect(await owner.list('/suppliers')).toHaveLength(2);
    expect(await owner.push([write])).toEqual([{ status: 201 }]);
  });

  it('shows each write what those before it did, and nothing of one that was undone', async () => {
    await record();
    const edit = (ifRev, litres) => ({ method: 'PATCH', path: `/collections/${entry.id}`, body: { ifRev, litres } });
    vi.mocked(idempotency.keepAnswer).mockRejectedValueOnce(new Error('A fault'));
    const results = await owner.push([edit(1, '11'), edit(1, '12'), edit(1, '13'), edit(2, '14')]);
    expect(statusesOf(results)).toEqual([500, 200, 409, 200]);
    expect(await owner.list('/collections')).toMatchObject([{ litres: '14.00', rev: 3 }]);
  });

  /** Each write takes a second of the server's clock. Gives each write's transaction, in the order in which they ran. */
  async function pushSlowly(writes, meanwhile) {
    const started = server.time;
    const keep = vi.mocked(idempotency.keepAnswer);
    const { keepAnswer } = await vi.importActual<typeof idempotency>('../src/writes/idempotency');
    let theirs;
    keep.mockClear().mockImplementation(async (...call) => {
      server.time += 1000;
      theirs ??= meanwhile();
      await sleep(10);
      return keepAnswer(...call);
    });
    const results = await owner.push(writes);
    await theirs;
    const scopes = keep.mock.calls.map(([scope]) => scope);
    keep.mockReset();
    server.time = started;
    return { statuses: statusesOf(results), scopes };
  }

  it('lets another business write in its midst when it is slow, and still answers every write', async () => {
    const other = await server.guest.startBusiness();
    await record();
    const writes = [...Array.from({ length: 20 }, farmer), posting('/collections', { ...entry, id: randomUUID() })];
    const { statuses, scopes } = await pushSlowly(writes, () => other.send('POST', '/suppliers', farmer().body));
    const businesses = scopes.map(({ businessId }) => businessId);
    expect(statuses).toEqual([...Array(20).fill(201), 409]);
    expect([new Set(businesses).size, businesses.at(-1)]).toEqual([2, businesses[0]]);
    // In the push's next commit, it would wait for that too.
    const theirs = scopes.find(({ businessId }) => businessId === other.business.id);
    expect(scopes.filter(({ tx }) => tx === theirs.tx)).toHaveLength(1);
  });

  it('is one commit, however slow, while nobody waits', async () => {
    const { scopes } = await pushSlowly([farmer(), farmer(), farmer()], () => undefined);
    expect(scopes.map(({ seq }) => seq)).toEqual(Array(3).fill(scopes[0].seq));
  });
});

describe('writes at the same moment', () => {
  it('are not undone by a crash in one that shares their commit', async () => {
    vi.mocked(idempotency.keepAnswer).mockRejectedValueOnce(new Error('secret detail'));
    const answers = await Promise.all(Array.from({ length: 8 }, () => owner.send('POST', '/suppliers', farmer().body)));
    expect(statusesOf(answers).sort()).toEqual([...Array(7).fill(201), 500]);
    expect(JSON.stringify(answers)).not.toContain('secret detail');
    expect((await owner.list('/suppliers')).map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('deliver 5 of 20 orders from a stock of 5, with one alert', async () => {
    const shop = await openShop(owner, '5');
    const stops = await Promise.all(Array.from({ length: 20 }, () => shop.stop(owner)));
    const answers = await Promise.all(
      stops.map(({ id }) => owner.send('POST', `/assignments/${id}/outcome`, { outcome: 'delivered' })),
    );
    expect(statusesOf(answers).sort()).toEqual([...Array(5).fill(200), ...Array(15).fill(422)]);
    expect(await owner.list('/products')).toMatchObject([{ onHand: '0.00' }]);
    expect(await owner.list('/alerts')).toHaveLength(1);
  });
});

it('numbers each new supplier one past the highest that is live in that business', async () => {
  await (await server.guest.startBusiness()).create('/suppliers', { name: 'Other', milkType: 'cow', number: 500 });
  const gone = await owner.create('/suppliers', { name: 'Gone', milkType: 'cow', number: 90 });
  await owner.create('/suppliers', { name: 'Mohan', milkType: 'cow', number: 10 });
  await owner.ok('DELETE', `/suppliers/${gone.id}`);
  await owner.push([farmer(), farmer()]);
  expect((await owner.list('/suppliers')).map(({ number }) => number).sort((a, b) => a - b)).toEqual([1, 10, 11, 12]);
});
