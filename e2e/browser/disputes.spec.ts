import { daysAgo } from '../support/api';
import { Counter, expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { Shop } from '../support/shop';
import { answer, giveDate, startShift } from '../support/sync';

test('a phone that lost the time asks for the date, and yesterday’s conflict goes to the owner', async ({
  phone,
  newPhone,
  owner,
}) => {
  const { ram } = await village(owner);
  await phone.page.clock.install();
  await startShift(phone, await owner.staff('operator', 'Meena'));
  await phone.setOffline(true);
  await phone.page.clock.setSystemTime('2010-01-01');
  await phone.press('Add collection');
  await giveDate(phone, daysAgo(1));
  await phone.field('Supplier').click();
  await new Counter(phone).record(1, '6');
  await owner.entry(ram, { date: daysAgo(1) });
  await phone.setOffline(false);
  await expect(phone.text('1 of your changes went to the owner')).toBeVisible();

  const hers = await newPhone();
  await hers.signIn(owner);
  await expect(hers.text('1 dispute waits for you')).toBeVisible();
  await hers.press('Review');
  await expect(hers.part('mine')).toContainText(/Meena.*6 L/);
  await expect(hers.part('theirs')).toContainText('10 L');
  await hers.setOffline(true);
  await hers.press('Accept');
  await expect(hers.text('Nothing is disputed')).toBeVisible();
  await hers.setOffline(false);
  await expectEntries(owner, [{ date: daysAgo(1), litres: '6.00' }]);
});

test('the owner sees a delivery beside its changed order, and can turn it down', async ({ phone, owner }) => {
  const shop = new Shop(owner);
  const [milk, driver] = [await shop.product('Milk', { stock: '20' }), await owner.staff('delivery', 'Dinesh')];
  const saw = await shop.order(await shop.customer('Hotel Sagar'), milk, '2');
  const stop = await shop.assign(saw, driver);
  await owner.call('PATCH', `/orders/${saw.id}`, { lines: [{ productId: milk.id, qty: '10' }] });
  const { customerId, lines, total } = saw;
  await driver.create(`/assignments/${stop.id}/dispute`, { outcome: 'delivered', saw: { customerId, lines, total } });

  await phone.signIn(owner);
  await phone.press('Review');
  await expect(phone.part('mine')).toContainText(/Dinesh.*2 L.*₹120\.00.*Delivered/);
  await expect(phone.part('theirs')).toContainText(/10 L.*₹600\.00.*Assigned/);
  await phone.press('Turn down');
  await answer(phone, 'Turn down');
  await expect.poll(() => owner.list('/disputes')).toMatchObject([{ ruling: 'dismiss' }]);
  expect(await shop.stockOf(milk)).toBe('20.00');
});
