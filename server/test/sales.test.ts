import { afterAll, beforeAll, expect, it } from 'vitest';
import { refusal } from './support/client';
import { openShop } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { startServer, TODAY } from './support/server';

let guest;
beforeAll(async () => ({ guest } = await startServer()));
afterAll(cleanUpAll);

it('tells a driver’s lists of a customer and a product that were edited out of their order', async () => {
  const owner = await guest.startBusiness();
  const [driver, first, second] = [await owner.hire('delivery'), await openShop(owner), await openShop(owner)];
  const { orderId } = await first.stop(driver);
  const { cursor: since } = await driver.get('/customers');
  await owner.ok('PATCH', `/orders/${orderId}`, { customerId: second.customer.id, lines: second.lines });
  for (const kind of ['customer', 'product']) {
    const { items, cursor } = await driver.get(`/${kind}s`, { since });
    expect(items).toMatchObject([{ id: second[kind].id }, { id: first[kind].id, deleted: true }]);
    expect((await driver.get(`/${kind}s`, { since: cursor })).items).toEqual([]);
  }
  expect((await driver.list('/customers'))[0]).not.toHaveProperty('balance');
});

it('settles an order from the account when a driver delivers it, so that it cannot be paid again', async () => {
  const owner = await guest.startBusiness();
  const [driver, shop] = [await owner.hire('delivery'), await openShop(owner)];
  await owner.create(`/customers/${shop.customer.id}/payments`, { date: TODAY, amount: '100', payMethod: 'cash' });
  const stops = [await shop.stop(driver), await shop.stop(driver)];
  for (const { id } of stops) await driver.ok('POST', `/assignments/${id}/outcome`, { outcome: 'delivered' });
  expect(await owner.get('/finance')).toEqual({
    income: '100.00',
    outstanding: [{ customerId: shop.customer.id, amount: '20.00' }],
  });

  const sell = ({ orderId }) => owner.send('POST', `/orders/${orderId}/sale`, { payMethod: 'cash' });
  expect(await sell(stops[0])).toMatchObject(refusal(422, 'already_paid'));
  await sell(stops[1]);
  expect(await owner.get('/finance')).toEqual({ income: '120.00', outstanding: [] });
  expect(await owner.list('/stock/movements', { productId: shop.product.id, newest: '2' })).toMatchObject([
    { refId: stops[1].orderId },
    { refId: stops[0].orderId },
  ]);
});
