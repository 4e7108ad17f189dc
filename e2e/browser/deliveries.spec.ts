import { dayOf } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { daysAgo, today, type Account } from '../support/api';
import { expect, test } from '../support/fixtures';
import { expectRows } from '../support/report';
import { pick, Shop, watchNotifications } from '../support/shop';

/** Meera's order for milk, and Vijay to deliver it. */
async function scene(owner: Account, qty: string, product: object, date?: string) {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk', product);
  const order = await shop.order(await shop.customer('Meera'), milk, qty, date);
  return { shop, milk, order, vijay: await owner.staff('delivery', 'Vijay') };
}

test('acceptance check 6: delivery staff view', async ({ owner, phone, newPhone }) => {
  const { shop, order, vijay } = await scene(owner, '2', {});
  const salim = await owner.staff('delivery', 'Salim');
  await phone.signIn(owner);
  await phone.more('Deliveries');
  await pick(phone, 'Assign Meera', 'Vijay');
  await expect.poll(() => shop.statusOf(order)).toBe('assigned');

  const [vijays, salims] = [await newPhone(), await newPhone()];
  await salims.signIn(salim);
  await expect(salims.text('No stops today')).toBeVisible();
  await expect(salims.text('Meera')).toBeHidden();
  await expect(salims.page.getByRole('tab')).toHaveCount(0);
  await vijays.signIn(vijay);
  await expect(vijays.part('stop')).toContainText('MeeraMilk 2 L4 Station Road');

  await test.step('a reassigned stop leaves the first phone and stays in history', async () => {
    await pick(phone, 'Reassign Meera', 'Salim');
    await expect.poll(() => owner.list('/assignments')).toHaveLength(2);
    await salims.press('Check again');
    await expect(salims.part('stop')).toContainText('Meera');
    await vijays.page.reload();
    await expect(vijays.text('No stops today')).toBeVisible();
    await phone.tab('History');
    await expect(phone.part('past-stop').filter({ hasText: 'Vijay' })).toContainText('Reassigned');
    await expect(phone.part('past-stop').filter({ hasText: 'Salim' })).toContainText('Pending');
  });
});

test('acceptance check 7: delivery reduces stock', async ({ owner, phone, newPhone }) => {
  const { shop, milk, order, vijay } = await scene(owner, '3', { stock: '5', threshold: '5' });
  await shop.assign(order, vijay);
  const notifications = await watchNotifications(phone);
  await phone.signIn(owner);
  await expect(phone.part('low-stock')).toHaveText(/5 L$/);

  const vijays = await newPhone();
  await vijays.signIn(vijay);
  await vijays.press('Delivered');
  await expect(vijays.text('0 stops left')).toBeVisible();
  await expect.poll(() => shop.stockOf(milk)).toBe('2.00');

  await phone.page.reload();
  await expect(phone.part('low-stock')).toHaveText(/2 L$/);
  await expect.poll(() => notifications).toEqual(['Milk is low']);

  await test.step('neither a further fall nor a restart raises another', async () => {
    await shop.adjust(milk, '-1');
    await phone.page.reload();
    await expect(phone.part('low-stock')).toHaveText(/1 L$/);
    await phone.press('Alerts');
    await expect(phone.part('alert')).toHaveText(/Milk is lowFell to 2 L/);
    expect(notifications).toEqual(['Milk is low']);
  });
});

test('acceptance check 8: stock guard', async ({ owner, phone }) => {
  const { shop, milk, order, vijay } = await scene(owner, '2', { stock: '1', unit: 'piece' });
  await shop.assign(order, vijay);
  await phone.signIn(vijay);
  await phone.press('Delivered');

  await expect(phone.text('Not enough stock')).toBeInViewport();
  await expect(phone.text('1 stop left')).toBeVisible();
  await expect(phone.text('waiting to sync')).toBeHidden();
  expect([await shop.statusOf(order), await shop.stockOf(milk)]).toEqual(['assigned', '1.00']);
});

test('stock that ran out while the phone had no signal puts the stop back, as disputed', async ({ owner, phone }) => {
  const { shop, milk, order, vijay } = await scene(owner, '2', { stock: '2' });
  await shop.assign(order, vijay);
  await phone.signIn(vijay);
  await expect(phone.part('stop')).toBeVisible();
  const reconnect = await phone.blockApi();
  await shop.adjust(milk, '-1');
  await phone.press('Delivered');
  await expect(phone.part('stop')).toContainText('waiting to sync');
  await reconnect();
  await expect(phone.part('stop')).toContainText('disputed');

  await shop.adjust(milk, '5');
  await phone.press('Delivered');
  await expect.poll(() => shop.stockOf(milk)).toBe('4.00');
});

test('an overdue stop fails with a reason, and the owner takes it over', async ({ owner, phone, newPhone }) => {
  const { shop, order, vijay } = await scene(owner, '2', { stock: '9' }, daysAgo(2));
  await shop.assign(order, vijay);
  const vijays = await newPhone();
  await vijays.signIn(vijay);
  await expect(vijays.part('stop')).toContainText('Overdue');
  await vijays.press('Failed');
  await vijays.press('Save');
  await expect(vijays.text('Say why it failed.')).toBeVisible();
  await vijays.choose('Not at home');
  await vijays.press('Save');
  await expect.poll(() => shop.statusOf(order)).toBe('failed');

  await phone.signIn(owner);
  await phone.more('Deliveries');
  await expect(phone.part('delivery')).toContainText('Failed: Not at home');
  await pick(phone, 'Reassign Meera', 'Asha');
  await phone.text('Meera').click();
  await phone.press('Delivered');
  await expect.poll(() => shop.statusOf(order)).toBe('delivered');
});

test('a route opens on the next stop, and a stop closed on screen keeps its place', async ({ owner, phone }) => {
  const { shop, milk, order, vijay } = await scene(owner, '2', { stock: '9' });
  const done = await shop.assign(order, vijay);
  for (const name of ['Kiran', 'Gita'])
    await shop.assign(await shop.order(await shop.customer(name), milk, '1'), vijay);
  const madeAt = Date.now() - 90_000;
  test.skip(dayOf(madeAt) !== today(), 'No stop can have been closed that long ago today.');
  const [path, body] = [`/assignments/${done.id}/outcome`, { outcome: 'delivered' }];
  const write = { key: randomUUID(), method: 'POST', path, body, madeAt: new Date(madeAt).toISOString() };
  await vijay.call('POST', '/sync/push', { writes: [write] });

  await phone.signIn(vijay);
  await expectRows(phone.part('stop'), ['Kiran', 'Gita', 'Meera']);
  await phone.part('stop').filter({ hasText: 'Kiran' }).getByRole('button', { name: 'Delivered' }).click();
  await expect(phone.text('1 stop left')).toBeVisible();
  await expectRows(phone.part('stop'), ['Kiran', 'Gita', 'Meera']);
});
