import { addDays, countDays, SHIFTS, type Change, type Row, type Table } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { withBusinessTx } from '../../server/src/storage/history';
import { Phone } from './support/phone';
import { openScene, openShop, saved } from './support/scene';
import { DAY, type Dairy } from './support/server';

type Scene = Awaited<ReturnType<typeof openScene>>;

const SUPPLIERS = 300;
const WAITING = 2000;

/** A year's rows would take minutes through the rules, so others' rows go straight into the server's tables. */
function store({ database, businessId }: Dairy, table: Table, rows: Row[]) {
  const changes = rows.map((row) => ({ table, row, isNew: true }) as Change);
  return database.write((tx) => withBusinessTx({ tx, businessId }, (records) => records.store(changes)));
}

/** Values differ from row to row, since equal ones would pack smaller than real ones. */
async function othersCollect({ dairy, suppliers }: Scene, sample: Row<'collections'>, count = SUPPLIERS) {
  const rows = SHIFTS.flatMap((shift) =>
    suppliers.slice(0, count).map((supplierId, index) => ({
      ...sample,
      ...{ id: randomUUID(), supplierId, shift, date: dairy.today, createdAt: dairy.time + index * 9731 },
      ...{ litres: 1000 + index * 7, fatPct: 35 + (index % 40), snfPct: 80 + (index % 9) },
      ...{ rate: 4000 + index * 3, amount: 40_000 + index * 311 },
    })),
  );
  await store(dairy, 'collections', rows);
}

/** The phone records 2,000 entries with no signal, over four days, and is restarted before it sends them. */
async function recordOffline({ dairy, entry }: Scene, phone: Phone) {
  for (let count = 0; count < WAITING; count++) {
    if (count % (2 * SUPPLIERS) === 0) dairy.time += DAY;
    const shift = SHIFTS[Math.floor(count / SUPPLIERS) % 2];
    await saved(phone, 'addCollection', entry(count % SUPPLIERS, { shift, litres: `${10 + (count % 9)}.25` }));
  }
  await phone.start();
  expect(phone.state.writes).toHaveLength(WAITING);
}

async function openBusyScene() {
  const scene = await openScene(SUPPLIERS);
  await scene.dairy.create('/collections', scene.entry(0));
  return { scene, dairy: scene.dairy, sample: (await scene.dairy.rows('collections'))[0]! };
}

async function recordDay({ entry }: Scene, phone: Phone) {
  const bodies = SHIFTS.flatMap((shift) =>
    Array.from({ length: SUPPLIERS }, (_, index) =>
      entry(index, { shift, litres: `${3 + (index % 17)}.${index % 10}`, fatPct: `${3 + (index % 4)}.${index % 7}` }),
    ),
  );
  expect(await phone.local.saveAll(bodies.map((body) => ({ mutation: 'addCollection', body })))).toBeUndefined();
}

async function loggedWrites(phone: Phone) {
  let count = 0;
  await phone.local.remote.sentLog.forEachPiece(async (writes) => (count += writes.length));
  return count;
}

/** The owner's phone, and 300 customers who each get an order a day and never pay. */
async function openBusyShop({ dairy }: Scene) {
  const shop = await openShop(dairy);
  const customers = await dairy.create(
    '/customers',
    ...Array.from({ length: 300 }, (_, index) => ({ name: `ग्राहक ${index}`, address: `${index}, स्टेशन रोड, आणंद` })),
  );
  const [orderId] = await dairy.create('/orders', shop.order());
  await dairy.ask('POST', `/orders/${orderId}/assign`, { id: randomUUID(), memberId: dairy.owner.memberId });
  const [[order], [stop]] = [await dairy.rows('orders'), await dairy.rows('assignments')];

  async function othersSell(status: 'assigned' | 'delivered') {
    const date = dairy.today;
    const orders = customers.map((customerId, index) => ({
      ...order!,
      ...{ id: randomUUID(), assignmentId: randomUUID(), customerId, date, status, total: 6000 + index },
    }));
    const closing = (index: number) => status === 'delivered' && { outcome: status, closedAt: dairy.time + 2 * index };
    const stops = orders.map(({ id, assignmentId }, index) => ({
      ...stop!,
      ...{ id: assignmentId, orderId: id, date, assignedAt: dairy.time + index, ...closing(index) },
    }));
    await store(dairy, 'orders', orders);
    await store(dairy, 'assignments', stops);
  }
  return { othersSell, phone: await Phone.of(dairy, dairy.owner) };
}

describe('storage never fills', { timeout: 300_000 }, () => {
  test('300 suppliers, two shifts, 35 days cached and 2,000 writes waiting, at four times in 400 days', async () => {
    const { scene, dairy, sample } = await openBusyScene();
    const { phone } = scene;
    const end = dairy.time + 400 * DAY;
    const usage: { bytes: number; keys: number }[] = [];
    for (let day = 1; dairy.time < end; day++) {
      dairy.time += DAY;
      // Days that will have left the cache by the next count only need to pass through it.
      await othersCollect(scene, sample, (day - 1) % 95 < 55 ? 10 : SUPPLIERS);
      expect(await phone.sync()).toBe(true);
      if (day % 95 !== 0) continue;

      expect(phone.state.floor).toBe(addDays(dairy.today, -34));
      usage.push({ bytes: phone.store.used, keys: phone.store.items.size });
      await recordOffline(scene, phone);
      expect(phone.rows('collections')).toHaveLength(35 * 2 * SUPPLIERS + WAITING);
      expect(await phone.sync()).toBe(true);
      expect(phone.state.writes).toEqual([]);
    }
    expect(phone.store.overflows).toBe(0);
    expect(usage).toHaveLength(4);
    // The first has no sent log yet.
    expect(usage[3]!.keys).toBe(usage[1]!.keys);
    expect(usage[3]!.bytes / usage[1]!.bytes).toBeCloseTo(1, 2);
  });

  test('an owner with 300 orders a day that are never paid, and who records every shift, through 400 days', async () => {
    const { scene, dairy, sample } = await openBusyScene();
    const { phone, othersSell } = await openBusyShop(scene);
    const usage: number[] = [];
    for (let day = 1; day <= 400; day++) {
      dairy.time += DAY;
      await othersSell('delivered');
      // Milk is slow to make, and only the last weeks' stays on the phone.
      if (day > 385) await recordDay(scene, phone);
      else if (day > 370) await othersCollect(scene, sample);
      if (day > 385 || day % 5 === 0) expect(await phone.sync()).toBe(true);
      if (day === 100 || day === 370) usage.push(phone.store.used);
    }
    expect(usage[1]! / usage[0]!).toBeCloseTo(1, 1);
    expect(await loggedWrites(phone)).toBe(15 * 2 * SUPPLIERS);
    // Evicted days are not fetched again, after a restart either.
    await phone.sync();
    for (const restarts of [false, true]) {
      if (restarts) await phone.start();
      const before = phone.state;
      await phone.sync();
      expect(phone.state === before).toBe(true);
    }

    const tenDaysAgo = addDays(dairy.today, -10);
    await recordOffline(scene, phone);
    expect(phone.state.floor <= tenDaysAgo).toBe(true);
    expect(await phone.sync()).toBe(true);
    expect(phone.state.writes).toEqual([]);
    expect(await loggedWrites(phone)).toBe(11 * 2 * SUPPLIERS + WAITING);
    expect(phone.store.overflows).toBe(0);
  });

  test('orders that are never even delivered give way too, and the phone says from when it has them', async () => {
    const { scene, dairy, sample } = await openBusyScene();
    const { phone, othersSell } = await openBusyShop(scene);
    await saved(scene.phone, 'disputeEntry', { ...scene.entry(1), entryId: randomUUID() });
    await scene.phone.sync();
    for (let day = 1; day <= 90; day++) {
      dairy.time += DAY;
      await othersSell('assigned');
      await othersCollect(scene, sample);
      if (day % 3 === 0) expect(await phone.sync()).toBe(true);
    }
    for (const each of [phone, await Phone.of(dairy, dairy.owner)]) {
      await each.start();
      await saved(each, 'addCollection', scene.entry(0, { date: addDays(dairy.today, -200 - each.store.items.size) }));
      expect(await each.sync()).toBe(true);
      const { floor, unsettledFrom } = each.state;
      expect(unsettledFrom > addDays(dairy.today, -30)).toBe(true);
      expect(floor <= addDays(dairy.today, -7)).toBe(true);
      expect(each.state.records.between('orders', { from: floor, to: dairy.today })).toHaveLength(
        300 * countDays({ from: floor, to: dairy.today }),
      );
      expect(each.rows('disputes')).toHaveLength(1);
      expect(each.store.overflows).toBe(0);
    }
  });
});
