import { fromApi, tallyEntries } from '@dairy/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { addFarmer, daysAgo, entryFor, openShop } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { startServer, TODAY } from './support/server';

let guest, owner;
beforeAll(async () => {
  ({ guest } = await startServer());
});
beforeEach(async () => {
  owner = await guest.startBusiness();
});
afterAll(cleanUpAll);

it('shows zeros for an empty business', async () => {
  const zeros = { litres: '0.00', sales: '0.00', activeItems: 0, utilisation: null, lowStock: [] };
  expect(await owner.get('/dashboard')).toMatchObject(zeros);
  expect(await owner.get('/finance')).toEqual({ income: '0.00', outstanding: [] });
  expect(await owner.get('/reports/collections')).toMatchObject({ suppliers: [], totals: { amount: '0.00' } });
});

it('reports the stored amounts of a range, for archived suppliers too and not for deleted entries', async () => {
  const { id } = await addFarmer(owner);
  for (const day of [0, 1, 2, 3, 4]) {
    await owner.create('/collections', entryFor(id, { date: daysAgo(day), litres: '10.25', rateOverride: '42.10' }));
  }
  const mistake = await owner.create('/collections', entryFor(id, { date: daysAgo(2), shift: 'evening' }));
  await owner.ok('DELETE', `/collections/${mistake.id}`);
  await owner.ok('DELETE', `/suppliers/${id}`);

  const range = { from: daysAgo(3), to: daysAgo(1) };
  const totals = {
    entries: 3,
    litres: '30.75',
    amount: '1294.59',
    fatPct: '4.5',
    snfPct: '8.5',
    clr: null,
    rate: '42.10',
  };
  expect(await owner.get('/reports/collections', range)).toEqual({
    suppliers: [{ supplierId: id, number: 1, name: 'Ram', village: null, ...totals }],
    days: [3, 2, 1].map((day) => ({ date: daysAgo(day), litres: '10.25', amount: '431.53' })),
    milkTypes: [{ milkType: 'cow', ...totals }],
    totals,
  });
  const entries = (await owner.list('/collections', range)).map((entry) => fromApi('collections', entry));
  expect(await owner.get('/reports/tallies', range)).toEqual(tallyEntries(entries));
});

it('lists deletions without the other changes', async () => {
  const { id } = await owner.create('/collections', entryFor((await addFarmer(owner)).id));
  await owner.ok('PATCH', `/collections/${id}`, { litres: '11' });
  await owner.ok('DELETE', `/collections/${id}`);
  expect(await owner.list('/collection-changes', { kind: 'delete' })).toMatchObject([
    { kind: 'delete', before: { litres: '11.00' } },
  ]);
});

it('counts credit as sales and as outstanding, and not as income', async () => {
  const shop = await openShop(owner, '3');
  await owner.create('/collections', entryFor((await addFarmer(owner)).id, { litres: '100' }));
  await owner.create('/batches', { date: TODAY, productId: shop.product.id, milkLitresUsed: '40', qtyProduced: '1' });
  await owner.create('/income', { date: daysAgo(1), amount: '500' });
  for (const sale of [
    { payMethod: 'cash', handedOver: true },
    { payMethod: 'credit', handedOver: true },
    { payMethod: 'credit' },
  ]) {
    await owner.ok('POST', `/orders/${(await shop.order()).id}/sale`, sale);
  }
  await shop.order();
  expect(await owner.get('/finance', { from: TODAY, to: TODAY })).toEqual({
    income: '60.00',
    outstanding: [{ customerId: shop.customer.id, amount: '120.00' }],
  });
  expect(await owner.get('/dashboard')).toMatchObject({
    ...{ litres: '100.00', sales: '180.00', activeItems: 1, utilisation: '40.0' },
    lowStock: [{ id: shop.product.id, name: 'Milk', onHand: '2.00' }],
  });
});

it('answers the dashboard’s poll with 204 until something changes', async () => {
  const marks = [(await owner.get('/dashboard')).mark, (await owner.get('/sync/pull')).cursor];
  const poll = () =>
    Promise.all(marks.map(async (since) => (await owner.send('GET', `/dashboard?since=${since}`)).status));
  expect(await poll()).toEqual([204, 204]);
  await addFarmer(owner);
  expect(await poll()).toEqual([200, 200]);
});
