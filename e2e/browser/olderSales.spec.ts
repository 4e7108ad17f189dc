import { daysAgo } from '../support/api';
import { expect, test } from '../support/fixtures';
import { Shop } from '../support/shop';

test('sales and income older than the cache come from the server, and can be edited', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk', { stock: '9' });
  await shop.sell(await shop.order(await shop.customer('Meera'), milk, '2', daysAgo(200)), 'cash', true);
  const subsidy = await owner.create('/income', { date: daysAgo(200), amount: '500', note: 'Subsidy' });
  await phone.signIn(owner);

  await phone.tab('Sales');
  for (let days = 30; days <= 200; days *= 2) await phone.press('Show earlier');
  await phone.part('order').click();
  await expect(phone.part('total')).toHaveText('Total₹120.00');

  await phone.more('Finance');
  await phone.tab('Income');
  const reconnect = await phone.blockApi();
  await phone.field('From').fill(daysAgo(250));
  await expect(phone.text(/Incomplete.*cannot be reached/)).toBeVisible();
  await reconnect();
  await expect(phone.part('income')).toContainText('₹620.00');
  await phone.press(/^Subsidy/);
  await phone.fill({ Amount: '700' });
  await phone.press('Save');
  await expect.poll(() => owner.call('GET', `/income/${subsidy.id}`)).toMatchObject({ amount: '700.00' });
  await expect(phone.text('waiting to sync')).toBeHidden();
  await expect(phone.part('income')).toContainText('₹820.00');
});

test('the owner puts right a stop that is older than the cache', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk', { stock: '9' });
  const stop = await shop.assign(await shop.order(await shop.customer('Meera'), milk, '2', daysAgo(200)), owner);
  await owner.call('POST', `/assignments/${stop.id}/outcome`, { outcome: 'delivered' });
  await phone.signIn(owner);

  await phone.more('Customers');
  await phone.press(/^Meera/);
  await phone.part('order').click();
  await phone.press('Quantity given');
  await phone.fill({ Milk: '0.5' });
  await phone.press('Save as delivered');
  await expect.poll(() => shop.stockOf(milk)).toBe('8.50');
  await expect(phone.text('waiting to sync')).toBeHidden();
  await expect(phone.part('total')).toHaveText('Total₹30.00');
  await expect(phone.part('correction')).toContainText('Before: Delivered · Milk 2 L');
});
