import { beforeEach, describe, expect, test } from 'vitest';
import { debtors, isUnsettled, orderPatterns, revenueBreakdown, writeRoutes } from '../src';
import { at, Dairy, TODAY } from './dairy';

let dairy: Dairy;
let milk: string;
beforeEach(async () => {
  dairy = new Dairy();
  milk = await dairy.product({ stock: '100' });
});

const on = (order, name, body = {}, options = {}) => dairy.attempt(name, body, { target: order.id, ...options });
const sell = (order, payMethod, options = {}) => on(order, 'recordSale', { payMethod }, options);
const fail = async (order) => on(await dairy.assign(order), 'closeStop', { outcome: 'failed', reason: 'Locked' });
const stored = (order) => dairy.row('orders', order.id);
const setPrice = (price, effectiveFrom = TODAY) => dairy.write('addPrice', { productId: milk, price, effectiveFrom });

describe('prices', () => {
  test('a line keeps its price through a later change, and through an edit', async () => {
    const order = await dairy.order(milk);
    await setPrice('64');
    expect(stored(order).total).toBe(12_000);
    await on(order, 'editOrder', { lines: [{ productId: milk, qty: '3' }] });
    expect(stored(order).total).toBe(18_000);
    expect((await dairy.order(milk)).total).toBe(12_800);
    expect((await dairy.order(milk, '2', { date: '2027-01-10' })).total).toBe(12_000);
  });

  test('a line made offline keeps the price it was made with', async () => {
    const pinned = writeRoutes.addOrder.rule.pin!(await dairy.order(milk), {} as any);
    await setPrice('64');
    expect((await dairy.order(milk, '2', pinned)).total).toBe(12_000);
  });

  test('each line is rounded before it is added', async () => {
    await setPrice('40.10');
    const line = { productId: milk, qty: '8.25' };
    expect((await dairy.order(milk, '', { lines: [line, line] })).total).toBe(66_166);
  });

  test('a product needs a price of its own, and must be active', async () => {
    const curd = await dairy.product({ name: 'Curd', price: '' });
    await expect(dairy.order(curd)).rejects.toThrow('Set a price first');
    const lines = [{ productId: curd, qty: '1', priceId: dairy.all('prices')[0].id }];
    await expect(dairy.order(curd, '', { lines })).rejects.toThrow('This price is not for Curd');
    await dairy.write('editProduct', { active: false }, { target: milk });
    await expect(dairy.order(milk)).rejects.toThrow('Milk is not active.');
  });

  test('a moved order takes that day’s price and its stop, even with a product now inactive', async () => {
    const order = await dairy.order(milk);
    await dairy.assign(order);
    await setPrice('64', '2027-01-12');
    await dairy.write('editProduct', { active: false }, { target: milk });
    expect(await on(order, 'editOrder', { date: '2027-01-12' })).toMatchObject({ result: { total: 12_800 } });
    expect(dairy.all('assignments')).toMatchObject([{ date: '2027-01-12' }]);
  });

  test('paid and delivered orders are locked', async () => {
    const [paid, delivered] = [await dairy.order(milk), await dairy.order(milk)];
    await sell(paid, 'upi');
    await dairy.deliver(delivered);
    for (const order of [paid, delivered])
      expect(await on(order, 'editOrder', { lines: [{ productId: milk, qty: '1' }] })).toMatchObject({
        code: 'locked',
      });
  });
});

describe('money', () => {
  test('credit is outstanding and not income, until it is settled, once', async () => {
    const order = await dairy.order(milk);
    await dairy.deliver(order);
    await sell(order, 'credit');
    expect(debtors(dairy.all('customers'))).toMatchObject([{ id: order.customerId, balance: 12_000 }]);
    expect([dairy.all('income'), isUnsettled('orders', stored(order))]).toEqual([[], false]);
    await sell(order, 'cash', { now: at('2027-01-20') });
    expect(await sell(order, 'upi')).toMatchObject({ code: 'already_paid' });
    expect(dairy.all('income')).toMatchObject([{ date: '2027-01-20', amount: 12_000, source: 'sale' }]);
    expect(debtors(dairy.all('customers'))).toEqual([]);
  });

  test('cancelling a paid order refunds it, once', async () => {
    const order = await dairy.order(milk);
    await sell(order, 'cash');
    await on(order, 'cancelOrder');
    expect(await on(order, 'cancelOrder')).toMatchObject({ code: 'wrong_status' });
    expect(await sell(order, 'cash')).toMatchObject({ code: 'wrong_status' });
    expect(dairy.all('income').map(({ amount }) => amount)).toEqual([12_000, -12_000]);
  });

  test('only other income can be changed by hand, and none is in the future', async () => {
    await sell(await dairy.order(milk), 'cash');
    expect(await on(dairy.all('income')[0], 'deleteIncome')).toMatchObject({ code: 'locked' });
    const other = await dairy.write('addIncome', { date: TODAY, amount: '500' });
    expect(await on(other, 'editIncome', { amount: '50' })).toMatchObject({
      result: { amount: 5000, source: 'other' },
    });
    expect(await on(other, 'editIncome', { date: '2027-01-12' })).toMatchObject({ code: 'future_date' });
    await on(other, 'deleteIncome');
    expect(dairy.all('income')).toHaveLength(1);
  });

  test('revenue adds sold orders only, by order date, product and customer', async () => {
    const curd = await dairy.product({ price: '100' });
    const delivered = await dairy.order(milk, '1', { date: '2027-01-10' });
    await dairy.deliver(delivered);
    const lines = [milk, curd].map((productId) => ({ productId, qty: '2' }));
    const credit = await dairy.order(milk, '', { lines });
    await dairy.order(milk);
    const [failed, cancelled] = [await dairy.order(milk), await dairy.order(milk)];
    for (const order of [credit, failed, cancelled]) await sell(order, 'credit');
    await fail(failed);
    await on(cancelled, 'cancelOrder');
    expect(revenueBreakdown(dairy.all('orders'), [])).toEqual({
      dispatched: { litres: 0, amount: 0 },
      total: 38_000,
      orders: 2,
      byDay: [
        { date: TODAY, orders: 1, amount: 32_000 },
        { date: '2027-01-10', orders: 1, amount: 6000 },
      ],
      byProduct: [
        { productId: curd, qty: 200, amount: 20_000 },
        { productId: milk, qty: 300, amount: 18_000 },
      ],
      byCustomer: [
        { customerId: credit.customerId, orders: 1, amount: 32_000 },
        { customerId: delivered.customerId, orders: 1, amount: 6000 },
      ],
    });
    expect(debtors(dairy.all('customers')).map(({ balance }) => balance)).toEqual([32_000, 6000]);
  });
});

describe('deliveries', () => {
  test('reassigning keeps the old stop in history, and takes it from the first rider', async () => {
    const [order, first, second] = [await dairy.order(milk), dairy.member('delivery'), dairy.member('delivery')];
    const old = await dairy.assign(order, first);
    const stop = await dairy.assign(order, second);
    const delivered = { outcome: 'delivered' };
    expect(await on(stop, 'closeStop', delivered, first)).toMatchObject({ status: 404 });
    expect(await on(old, 'closeStop', delivered, first)).toMatchObject({ code: 'stop_withdrawn' });
    await on(stop, 'closeStop', delivered, second);
    expect(await on(stop, 'closeStop', delivered, second)).toMatchObject({ code: 'wrong_status' });
    expect(dairy.all('assignments')).toMatchObject([{ withdrawn: true }, { outcome: 'delivered' }]);
    expect(dairy.row('products', milk).onHand).toBe(9800);
    expect(await on(order, 'cancelOrder')).toMatchObject({ code: 'wrong_status' });
    await expect(dairy.assign(order)).rejects.toThrow('already delivered');
  });

  test('a failure needs a reason, moves no stock, and can be reassigned or cancelled', async () => {
    const order = await dairy.order(milk);
    expect(await on(await dairy.assign(order), 'closeStop', { outcome: 'failed' })).toMatchObject({ field: 'reason' });
    await fail(order);
    expect(stored(order).status).toBe('failed');
    await fail(order);
    await on(order, 'cancelOrder');
    expect(stored(order).status).toBe('cancelled');
    expect(dairy.all('assignments').map(({ reason }) => reason)).toEqual(['Locked', 'Locked']);
    expect(dairy.row('products', milk).onHand).toBe(10_000);
  });

  test('cancelling an assigned order closes its stop', async () => {
    const order = await dairy.order(milk);
    await dairy.assign(order);
    await on(order, 'cancelOrder');
    expect(dairy.all('assignments')).toMatchObject([{ withdrawn: true, reason: 'Order cancelled' }]);
  });

  test('removing a member reopens their orders, and the last owner stays', async () => {
    const [order, rider] = [await dairy.order(milk), dairy.member('delivery')];
    await dairy.assign(order, rider);
    await on({ id: rider.memberId }, 'removeMember');
    expect(stored(order).status).toBe('open');
    for (const who of [rider, dairy.member('operator')])
      await expect(dairy.assign(order, who)).rejects.toThrow('not on the delivery team');
    expect(await on({ id: dairy.owner.memberId }, 'removeMember')).toMatchObject({ code: 'last_owner' });
  });
});

describe('customers', () => {
  test('one with orders is archived, and one without is deleted', async () => {
    await on({ id: (await dairy.order(milk)).customerId }, 'deleteCustomer');
    await on(await dairy.customer(), 'deleteCustomer');
    expect(dairy.all('customers')).toMatchObject([{ archived: true }]);
  });

  test('patterns cover the 30 days that end today, without cancelled orders', async () => {
    const eggs = await dairy.product({ unit: 'piece' });
    await setPrice('60', '2026-01-01');
    for (const date of ['2026-12-12', '2026-12-13', TODAY]) await dairy.order(milk, '5', { date });
    await dairy.order(eggs, '60');
    await on(await dairy.order(milk, '9', { date: '2027-01-20' }), 'cancelOrder');
    expect(orderPatterns(dairy.all('orders'), TODAY)).toEqual({
      dailyAverages: [
        { productId: milk, qty: 33 },
        { productId: eggs, qty: 200 },
      ],
      mostOrderedProductId: milk,
      lastOrderDate: TODAY,
    });
    expect(orderPatterns([], TODAY)).toEqual({ dailyAverages: [], mostOrderedProductId: null, lastOrderDate: null });
  });
});
