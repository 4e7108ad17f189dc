import { addDays, SHIFTS, type Change, type Row, type Table } from '@dairy/domain';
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
async function othersCollect({ dairy, suppliers }: Scene, sample: Row<'collections'>) {
  const rows = SHIFTS.flatMap((shift) =>
    suppliers.map((supplierId, index) => ({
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

describe('storage never fills', { timeout: 300_000 }, () => {
  test('300 suppliers, two shifts, 35 days cached and 2,000 writes waiting, through 400 days', async () => {
    const { scene, dairy, sample } = await openBusyScene();
    const { phone } = scene;
    const end = dairy.time + 400 * DAY;
    const usage: { bytes: number; keys: number }[] = [];
    for (let day = 1; dairy.time < end; day++) {
      dairy.time += DAY;
      await othersCollect(scene, sample);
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
    expect(usage[3]!.keys).toBe(usage[0]!.keys);
    expect(usage[3]!.bytes / usage[0]!.bytes).toBeCloseTo(1, 2);
  });

  test('an owner with 300 orders a day as well holds fewer days, and every unpaid order', async () => {
    const { scene, dairy, sample } = await openBusyScene();
    const shop = await openShop(dairy);
    const customers = await dairy.create(
      '/customers',
      ...Array.from({ length: 300 }, (_, index) => ({ name: `ग्राहक ${index}`, address: `${index}, स्टेशन रोड, आणंद` })),
    );
    const [orderId] = await dairy.create('/orders', shop.order());
    const { id } = await dairy.ask('POST', `/orders/${orderId}/assign`, {
      id: randomUUID(),
      memberId: dairy.owner.memberId,
    });
    await dairy.ask('POST', `/assignments/${id}/outcome`, { outcome: 'delivered' });
    await dairy.ask('POST', `/orders/${orderId}/sale`, { payMethod: 'cash' });
    const [[order], [stop], [income]] = [
      await dairy.rows('orders'),
      await dairy.rows('assignments'),
      await dairy.rows('income'),
    ];
    const phone = await Phone.of(dairy, dairy.owner);

    for (let day = 1; day <= 60; day++) {
      dairy.time += DAY;
      const date = dairy.today;
      const orders = customers.map((customerId, index) => ({
        ...order!,
        ...{ id: randomUUID(), assignmentId: randomUUID(), customerId, date, total: 6000 + index, paid: index >= 5 },
      }));
      const at = (index: number) => ({ assignedAt: dairy.time + index, closedAt: dairy.time + 2 * index });
      await store(dairy, 'orders', orders);
      await store(
        dairy,
        'assignments',
        orders.map((it, index) => ({ ...stop!, id: it.assignmentId, orderId: it.id, date, ...at(index) })),
      );
      await store(
        dairy,
        'income',
        orders
          .filter(({ paid }) => paid)
          .map((it) => ({ ...income!, id: randomUUID(), orderId: it.id, date, amount: it.total })),
      );
      await othersCollect(scene, sample);
      expect(await phone.sync()).toBe(true);
    }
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
    expect(phone.state.records.find('orders', { paid: false })).toHaveLength(60 * 5);
    expect(phone.store.overflows).toBe(0);
  });
});
