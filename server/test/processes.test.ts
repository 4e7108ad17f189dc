import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { statusesOf } from './support/client';
import { serveDairy } from './support/command';
import { addFarmer, entryFor, openShop, posting } from './support/dairy';
import { cleanUpAll, freshDatabase } from './support/databases';

afterAll(cleanUpAll);

// These servers run on the real clock.
const LONG_AGO = '2024-01-01';

it('two servers that start together on one database keep one entry a slot, one bill, one payment, and stock above zero', async () => {
  const database = await freshDatabase();
  const servers = await Promise.all([serveDairy(database), serveDairy(database)]);
  const owner = await servers[0].guest.startBusiness();
  const twenty = (call) =>
    Promise.all(Array.from({ length: 20 }, (_, index) => call(servers[index % 2].as(owner), index)));

  const { id } = await addFarmer(owner);
  const rivals = await twenty((user) => user.send('POST', '/collections', entryFor(id, { date: LONG_AGO })));
  expect(statusesOf(rivals).sort()).toEqual([201, ...Array(19).fill(409)]);

  const [entry, keyed] = [entryFor(id, { date: LONG_AGO, shift: 'evening' }), { 'idempotency-key': randomUUID() }];
  expect(statusesOf(await twenty((user) => user.send('POST', '/collections', entry, keyed)))).toEqual(
    Array(20).fill(201),
  );

  const closings = await twenty((user) =>
    user.send('POST', '/bills', { id: randomUUID(), from: LONG_AGO, to: LONG_AGO, net: '840' }),
  );
  expect(statusesOf(closings).sort()).toEqual([201, ...Array(19).fill(409)]);
  const [bill] = await owner.list('/bills');
  const paid = { date: LONG_AGO, method: 'cash' };
  await twenty((user, index) =>
    index % 4 < 2
      ? user.send('POST', `/bills/${bill.id}/pay`, { id: randomUUID(), ...paid, total: '840' })
      : user.send('POST', '/account-items', {
          id: randomUUID(),
          ...paid,
          supplierId: id,
          kind: 'payment',
          amount: '840',
        }),
  );
  expect(await owner.list('/account-items')).toMatchObject([{ amount: '840.00' }]);

  const shop = await openShop(owner, '5');
  const stops = await twenty(() => shop.stop(owner));
  const closed = await twenty((user, index) =>
    user.send('POST', `/assignments/${stops[index].id}/outcome`, { outcome: 'delivered' }),
  );
  expect(statusesOf(closed).sort()).toEqual([...Array(5).fill(200), ...Array(15).fill(422)]);
  expect(await owner.list('/products')).toMatchObject([{ onHand: '0.00' }]);
});

it(
  'a server killed 8 times under load loses no acknowledged write and doubles none',
  { timeout: 300_000 },
  async () => {
    const database = await freshDatabase();
    let server = await serveDairy(database);
    const owner = await server.guest.startBusiness();
    const { product } = await openShop(owner, '1');
    const acknowledged = [];
    const unanswered = [];

    async function send(user, writes) {
      const [{ key, path, body }] = writes;
      const results = await (
        writes.length > 1 ? user.push(writes) : Promise.all([user.send('POST', path, body, { 'idempotency-key': key })])
      ).catch(() => void unanswered.push(writes));
      if (!results) return false;
      expect(statusesOf(results)).toEqual(writes.map(() => 201));
      acknowledged.push(...writes.map((write) => write.body.id));
      return true;
    }
    const adjustment = () => ({
      key: randomUUID(),
      ...posting('/stock/adjust', { id: randomUUID(), productId: product.id, change: '1', reason: 'Count' }),
    });

    for (let kill = 0; kill < 8; kill++) {
      const [user, enough] = [server.as(owner), acknowledged.length + 110 + kill * 7];
      const writers = [1, 1, 1, 1, 1, 1, 5, 10].map(async (size) => {
        while (await send(user, Array.from({ length: size }, adjustment))) {
          if (acknowledged.length >= enough) void server.stop('SIGKILL');
        }
      });
      await Promise.all(writers);
      await server.stop('SIGKILL');
      server = await serveDairy(database);
      for (const writes of unanswered.splice(0)) expect(await send(server.as(owner), writes)).toBe(true);
    }

    const user = server.as(owner);
    const stored = (await user.list('/stock/movements')).filter(({ reason }) => reason === 'Count');
    expect(acknowledged.length).toBeGreaterThan(1000);
    expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
    expect(await user.list('/products')).toMatchObject([{ onHand: `${acknowledged.length + 1}.00` }]);
  },
);
