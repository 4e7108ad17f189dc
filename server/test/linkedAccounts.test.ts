import { fromApi, ledgerOf, sharedWithOthers, toFixed } from '@dairy/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { cleanUpAll } from './support/databases';
import { payDay } from './support/paying';
import { startServer } from './support/server';

let guest, owner, dairy, ram, sita, first;
const link = (paidWith) => owner.ok('PATCH', `/suppliers/${sita}`, { paidWith });
const balances = async () => [await dairy.balance(ram), await dairy.balance(sita)];
const APART = [
  ['320.00', '200.00'],
  ['790.00', '450.00'],
];

beforeAll(async () => ({ guest } = await startServer()));
afterAll(cleanUpAll);

// Each has a balance and an advance of their own when they are linked.
beforeEach(async () => {
  owner = await guest.startBusiness();
  dairy = payDay(owner);
  [ram, sita] = [await dairy.farmer(), await dairy.farmer({ milkType: 'buffalo' })];
  await dairy.item(ram, 'advance', '300', 9, { instalment: '100' });
  await dairy.item(sita, 'advance', '500', 9, { instalment: '50' });
  await Promise.all([dairy.milk(ram, 9), dairy.milk(sita, 9, '20')]);
  first = await dairy.close(8);
  expect(await balances()).toEqual(APART);
  await link(ram);
});

it('gives each record its own balance again when the bill of a mistaken link is reopened', async () => {
  await dairy.milk(sita, 2);
  const bill = await dairy.close(1);
  expect(bill.lines).toMatchObject([{ broughtForward: '1110.00', recovered: '150.00', net: '1380.00' }]);
  await owner.ok('DELETE', `/bills/${bill.id}`);
  await link(null);
  expect(await balances()).toEqual(APART);
});

it.each([
  ['alone', () => dairy.item(sita, 'payment', '1100')],
  ['with everybody', () => dairy.pay(first, '1100', { roundTo: '50' })],
])('does not pay a record again after unlinking, once it was paid %s, until that is taken back', async (_, pay) => {
  await pay();
  await link(null);
  expect((await balances()).map(([due]) => due)).toEqual(['0.00', '10.00']);
  const [payment] = await owner.list('/account-items', { kind: 'payment' });
  await owner.ok('DELETE', `/account-items/${payment.id}`);
  expect(await balances()).toEqual(APART);
});

it('ends each account on its true balance after records that were billed together are unlinked', async () => {
  async function account(...ids) {
    const read = async (table, path): Promise<any[]> =>
      (await owner.list(path)).filter(({ supplierId }) => ids.includes(supplierId)).map((row) => fromApi(table, row));
    const [lines, items] = [await read('billLines', '/bill-lines'), await read('accountItems', '/account-items')];
    const shared = sharedWithOthers(await read('accounts', '/accounts'), lines, items);
    return [shared, ledgerOf(lines, items, shared)[0]!.balance].map((paise) => toFixed(paise, 2));
  }
  await dairy.close(1);
  await dairy.item(sita, 'bonus', '7');
  expect(await account(ram, sita)).toEqual(['0.00', '467.00']);
  await link(null);
  expect(await account(ram)).toEqual(['740.00', '860.00']);
  expect(await account(sita)).toEqual(['-740.00', '-393.00']);
});
