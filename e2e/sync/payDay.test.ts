import { addDays, TABLE_NAMES } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clear, offline } from './support/network';
import { openRestorable } from './support/restorable';
import { saved } from './support/scene';
import { DAY, MINUTE } from './support/server';

/** Two entries and an advance are made after a backup, billed, and paid. */
async function paidBill() {
  const scene = await openRestorable();
  const { dairy, phone, owner, entry } = scene;
  const restore = await scene.backUp();
  const [first, second] = [entry(0), entry(1)];
  for (const body of [first, second]) await saved(phone, 'addCollection', body);
  await phone.sync();
  await owner.sync();
  const { date, supplierId } = first;
  await saved(owner, 'addAccountItem', { id: randomUUID(), supplierId, date, kind: 'advance', amount: '5000' });
  await owner.sync();
  const { totals, digest } = await dairy.ask('GET', `/bills/preview?from=${date}&to=${date}`);
  const billId = randomUUID();
  await saved(owner, 'closeBill', { id: billId, from: date, to: date, net: totals.net, digest });
  await saved(owner, 'payBill', { id: randomUUID(), date, method: 'cash', total: totals.net }, { targetId: billId });
  await owner.sync();
  dairy.time += MINUTE;
  const books = async () => [await dairy.ask('GET', `/bills/${billId}`), await dairy.ask('GET', '/reports/accounts')];
  const next = async () => {
    dairy.time += DAY;
    return (await dairy.ask('GET', `/bills/preview?to=${addDays(date, 1)}`)).totals;
  };
  return { ...scene, restore, first, books, next, billId };
}

test.each([
  ['the owner', 'synced'],
  ['the operator', 'synced'],
  ['the owner', 'still waiting'],
  ['the operator', 'still waiting'],
])(
  'a bill that was closed and paid comes back with the same lines: %s returns first, later milk is %s',
  async (who, later) => {
    const { dairy, phone, owner, entry, restore, first, books, next } = await paidBill();
    const before = await books();
    expect(before[0].lines).toMatchObject([{ recovered: '420.00', net: '0.00' }, { net: '420.00' }]);
    await saved(phone, 'addCollection', entry(1, { shift: 'evening' }));
    await saved(phone, 'editCollection', { litres: '12' }, { targetId: first.id });
    await saved(phone, 'editCollection', { litres: '11' }, { targetId: first.id });
    if (later === 'synced') await phone.sync();

    await restore();
    expect(await dairy.everyRow('bills')).toEqual([]);
    for (const each of who === 'the owner' ? [owner, phone] : [phone, owner]) expect(await each.sync()).toBe(true);
    expect(await books()).toEqual(before);
    expect(await next()).toMatchObject({ corrections: '462.00', broughtForward: '0.00' });
  },
);

test('paying everybody is refused when the same total has become due to other farmers', async () => {
  const { dairy, phone, owner, entry } = await openRestorable();
  const [first, second] = [entry(0), entry(1)];
  for (const body of [first, second]) await saved(phone, 'addCollection', body);
  await phone.sync();
  const { date } = first;
  const [billId] = await dairy.create('/bills', { from: date, to: date, net: '840' });
  const pay = ({ supplierId }) => dairy.create('/account-items', { supplierId, date, kind: 'payment', amount: '420' });
  const [returned] = await pay(first);
  await owner.sync();
  await saved(owner, 'payBill', { id: randomUUID(), date, method: 'cash', total: '420' }, { targetId: billId });

  await dairy.ask('DELETE', `/account-items/${returned}`);
  await pay(second);
  await owner.sync();
  expect(owner.needingAttention).toMatchObject([{ refusal: { status: 409 } }]);
  expect(owner.state.records.find('accounts', { supplierId: first.supplierId })).toMatchObject([{ due: 42_000 }]);
});

test('items and payments work offline, closing does not, and two phones cannot both pay', async () => {
  const { dairy, owner, first, billId } = await paidBill();
  const { date } = first;
  const [payment] = owner.state.records.find('accountItems', { kind: 'payment' });
  const { supplierId } = payment;
  owner.network.weather = offline;
  await saved(owner, 'deleteAccountItem', {}, { targetId: payment.id });
  await saved(owner, 'payBill', { id: randomUUID(), date, method: 'upi', total: '420' }, { targetId: billId });
  expect(owner.state.records.find('accounts', { supplierId })).toMatchObject([{ due: 0 }]);
  expect(await owner.local.save('reopenBill', {}, { targetId: billId })).toMatchObject({ error: { code: 'offline' } });

  await dairy.ask('DELETE', `/account-items/${payment.id}`);
  await dairy.create('/account-items', { supplierId, date, kind: 'payment', amount: '420' });
  owner.network.weather = clear;
  await owner.sync();
  expect(owner.state.writes.filter(({ refusal }) => refusal)).not.toEqual([]);
  expect(await dairy.ask('GET', '/reports/payments')).toEqual({ paid: '420.00' });
});

test('bills and items leave the phone with their days, and the balances stay', async () => {
  const { dairy, owner } = await paidBill();
  dairy.time += 40 * DAY;
  await dairy.create('/income', { date: owner.local.today, amount: '1' });
  await owner.sync();
  const held = TABLE_NAMES.filter(
    (table) => /^(account|bill|latestBill)/.test(table) && owner.state.records.all(table).length,
  );
  expect(held).toEqual(['accounts', 'latestBill']);
});
