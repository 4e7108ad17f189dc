import { randomUUID } from 'node:crypto';
import { addDays, fromApi, isCached, isDated, listPaths, TABLE_NAMES, unpackRows } from '@dairy/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { refusal } from './support/client';
import {
  addCard,
  addFarmer,
  daysAgo,
  dispatchTo,
  entryFor,
  fillHistory,
  openShop,
  wholeBusiness,
} from './support/dairy';
import { cleanUpAll } from './support/databases';
import { startServer, TODAY } from './support/server';

let guest, owner, ids;
beforeAll(async () => {
  ({ guest } = await startServer());
  ({ owner, ids } = await wholeBusiness(guest));
});
afterAll(cleanUpAll);

describe.each(TABLE_NAMES)('reading %s', (table) => {
  const path = listPaths[table];

  it('gives the same record in its list, by its id and in a pull', async () => {
    const record = await owner.get(`${path}/${ids[table].toUpperCase()}`);
    expect(record).toMatchObject({ id: ids[table], businessId: owner.business.id, deleted: false });
    // A list leaves out the lines of a bill.
    expect(await owner.list(path)).toContainEqual(table === 'bills' ? { ...record, lines: undefined } : record);
    const pulled = (await owner.get('/sync/pull')).tables[table];
    if (isCached(table)) expect(unpackRows(table, pulled)).toContainEqual(fromApi(table, record));
    else expect(pulled).toBeUndefined();
  });

  it('has nothing new after its own cursor', async () => {
    const { cursor } = await owner.get(path);
    expect(await owner.get(path, { since: cursor })).toEqual({ items: [], cursor, more: false });
  });

  it('refuses an unknown id and an unreadable cursor', async () => {
    for (const id of [randomUUID(), 'milk', '%00']) {
      expect(await owner.send('GET', `${path}/${id}`)).toMatchObject(refusal(404, 'not_found'));
    }
    expect(await owner.send('GET', `${path}?since=${TODAY}`)).toMatchObject(refusal(422, 'bad_value', 'since'));
  });

  it.runIf(isDated(table))('includes both ends of a range', async () => {
    const { date } = await owner.get(`${path}/${ids[table]}`);
    expect(await owner.list(path, { from: date, to: date })).toContainEqual(
      expect.objectContaining({ id: ids[table] }),
    );
    expect(await owner.list(path, { to: addDays(date, -1) })).toEqual([]);
    expect(await owner.list(path, { from: addDays(date, 1) })).toEqual([]);
    expect(await owner.send('GET', `${path}?from=2027-02-30`)).toMatchObject(refusal(422, 'bad_value', 'from'));
    expect(await owner.send('GET', `${path}?from=${TODAY}&to=${daysAgo(1)}`)).toMatchObject(refusal(422, 'bad_range'));
  });
});

const AWKWARD = `लक्ष्मी <b>Ram & Sons</b> '); -- 🐄`;
const EDITABLE = {
  suppliers: () => [{ name: 'Ram', milkType: 'cow' }, { name: AWKWARD }],
  collections: () => [entryFor(ids.suppliers, { shift: 'evening' }), { litres: '1999.99' }],
  customers: () => [{ name: 'Ram', address: 'Lane 1' }, { address: AWKWARD }],
  products: () => [{ name: 'Ghee', unit: 'kg', lowStockThreshold: '0' }, { lowStockThreshold: '1000000.00' }],
  batches: () => [{ date: TODAY, productId: ids.products, milkLitresUsed: '1', qtyProduced: '1' }, { note: AWKWARD }],
  dispatches: () => [dispatchTo(ids.customers), { fatPct: '4.1' }],
  income: () => [{ date: TODAY, amount: '1' }, { amount: '100000000.00' }],
};

it.each(Object.keys(EDITABLE))('creates, edits and deletes %s, and tells each step since a cursor', async (table) => {
  const [values, changes] = EDITABLE[table]();
  const path = listPaths[table];
  let { cursor } = await owner.get(path);
  const news = async () => {
    const page = await owner.get(path, { since: cursor });
    cursor = page.cursor;
    return page.items;
  };

  const made = await owner.create(path, values);
  const { id } = made;
  expect(await news()).toEqual([made]);
  const again = await owner.send('POST', path, { ...values, id });
  expect([again.status, again.body.current]).toEqual([409, made]);

  const edited = await owner.ok('PATCH', `${path}/${id}`, { ...changes, ifRev: 1 });
  expect(edited).toMatchObject({ ...changes, rev: 2 });
  expect(await news()).toEqual([edited]);
  for (const stale of [
    ['PATCH', '', { ifRev: 1 }],
    ['DELETE', '', { ifRev: 1 }],
    ['DELETE', '?ifRev=1'],
  ]) {
    const { status, body } = await owner.send(stale[0], `${path}/${id}${stale[1]}`, stale[2]);
    expect([status, body.current]).toEqual([409, edited]);
  }

  const json = { 'content-type': 'application/json' };
  expect(await owner.ok('DELETE', `${path}/${id}?ifRev=2`, undefined, json)).toEqual({ id, deleted: true });
  expect(await news()).toEqual([{ id, deleted: true }]);
  expect((await owner.send('GET', `${path}/${id}`)).status).toBe(404);
  expect((await owner.list(path)).map((row) => row.id)).not.toContain(id);
});

it('lets two businesses use one id and one key', async () => {
  const [id, headers] = [randomUUID(), { 'idempotency-key': randomUUID() }];
  const owners = [await guest.startBusiness(), await guest.startBusiness()];
  for (const [index, one] of owners.entries())
    await one.create('/suppliers', { id, name: `${index}`, milkType: 'cow' }, headers);
  await owners[1].ok('PATCH', `/suppliers/${id}`, { village: 'Navli' });
  expect(await owners[0].list('/suppliers')).toMatchObject([{ name: '0', village: null }]);
  expect(await owners[1].list('/suppliers')).toMatchObject([{ name: '1', village: 'Navli' }]);
});

it('filters a list by the ids and status that its rows have', async () => {
  const shopkeeper = await guest.startBusiness();
  const [one, other] = [await openShop(shopkeeper), await openShop(shopkeeper)];
  const [open, stop] = [await one.order(), await other.stop(shopkeeper)];
  expect(await shopkeeper.list('/orders', { customerId: one.customer.id })).toEqual([open]);
  expect(await shopkeeper.list('/orders', { status: 'assigned' })).toMatchObject([{ id: stop.orderId }]);
  expect(await shopkeeper.list('/assignments', { orderId: open.id })).toEqual([]);
  expect(await shopkeeper.list('/stock/movements', { productId: other.product.id })).toEqual([other.movement]);
});

it('pages through changes made between pages, and through one commit that fills several', async () => {
  const busy = await guest.startBusiness();
  await addCard(busy);
  const entries = await fillHistory(busy, 110, 20, { rateOverride: null });
  const sortedIds = (rows) => rows.map(({ id }) => id).sort();

  const first = await busy.get('/collections');
  const unseen = entries[0].id;
  expect(sortedIds(first.items)).not.toContain(unseen);
  await busy.ok('PATCH', `/collections/${unseen}`, { snfPct: '9' });
  const rest = await busy.list('/collections', { since: first.cursor });
  expect(sortedIds([...first.items, ...rest])).toEqual(sortedIds(entries));

  const { mark } = await busy.get('/dashboard');
  await addCard(busy, '41');
  await busy.ok('POST', '/collections/reprice', { from: daysAgo(20), to: TODAY, entries: 2200, difference: '22000' });
  const repriced = await busy.list('/collections', { since: mark });
  expect(sortedIds(repriced)).toEqual(sortedIds(entries));
  expect(new Set(repriced.map(({ amount }) => amount))).toEqual(new Set(['430.00']));
  expect(await busy.list('/collection-changes', { since: mark })).toHaveLength(2200);
});

it('answers a taken slot with the entry that holds it, and frees the slot on a delete', async () => {
  const { id } = await addFarmer(owner);
  const holder = await owner.create('/collections', entryFor(id));
  const { status, body } = await owner.send('POST', '/collections', entryFor(id));
  expect([status, body.error.code, body.current]).toEqual([409, 'slot_taken', holder]);
  await owner.ok('DELETE', `/collections/${holder.id}`);
  await owner.create('/collections', entryFor(id));
});
