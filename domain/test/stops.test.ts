import { beforeEach, describe, expect, test } from 'vitest';
import { goodsSeen, paymentSeen } from '../src';
import { at, Dairy, TODAY } from './dairy';

let dairy, milk, driver, order, stop;
beforeEach(async () => {
  dairy = new Dairy();
  milk = await dairy.product({ stock: '100' });
  driver = dairy.member('delivery');
  order = await dairy.order(milk);
  stop = await dairy.assign(order, driver);
});

const on = (row, name, body = {}, options = {}) => dairy.attempt(name, body, { target: row.id, ...options });
const litres = (qty) => [{ productId: milk, qty }];
const deliver = (body = {}, options = {}) =>
  on(stop, 'closeStop', { outcome: 'delivered', ...body }, { ...driver, ...options });
const fail = () => on(stop, 'closeStop', { outcome: 'failed', reason: 'Locked' }, driver);
const correct = (body, options = driver) => on(stop, 'correctStop', body, options);
const now = () => dairy.row('orders', order.id);
const stockAndDebt = () => [dairy.row('products', milk).onHand, dairy.row('customers', order.customerId).balance];
const income = () => dairy.all('income').map(({ amount }) => amount);
const CHANGED = { status: 409, code: 'order_changed' };

describe('a write does what its maker saw', () => {
  test('a delivery of an order that has since grown, or changed hands, moves nothing', async () => {
    for (const change of [{ lines: litres('10') }, { customerId: (await dairy.customer()).id }]) {
      const saw = goodsSeen(now());
      await on(order, 'editOrder', change);
      expect(await deliver({ saw })).toMatchObject(CHANGED);
    }
    expect(stockAndDebt()).toEqual([10_000, 0]);
  });

  test('a new address, a payment or the same driver again does not stop a delivery', async () => {
    await on({ id: order.customerId }, 'editCustomer', { address: 'Lane 2' });
    await on(order, 'recordSale', { payMethod: 'upi' });
    expect(await dairy.assign(order, driver)).toEqual(stop);
    expect(await deliver({ saw: goodsSeen(order) })).toMatchObject({ ok: true });
    expect(stockAndDebt()).toEqual([9800, 0]);
  });

  test('cancelling an order that has since been paid refunds nothing', async () => {
    await on(order, 'recordSale', { payMethod: 'cash' });
    expect(await on(order, 'cancelOrder', { saw: paymentSeen(order) })).toMatchObject(CHANGED);
    expect(income()).toEqual([12_000]);
  });

  test('a sale takes the sum that was shown, or nothing', async () => {
    await deliver();
    await on({ id: order.customerId }, 'takePayment', { date: TODAY, amount: '50', payMethod: 'cash' });
    expect(await on(order, 'recordSale', { payMethod: 'cash', saw: paymentSeen(order, 12_000) })).toMatchObject(
      CHANGED,
    );
    await on(order, 'recordSale', { payMethod: 'cash', saw: paymentSeen(order, 7000) });
    expect(income()).toEqual([5000, 7000]);
  });

  test('a driver can vouch for stock to the phone, but not to the server', async () => {
    await dairy.write('adjustStock', { productId: milk, change: '-99', reason: 'Spilt' });
    expect(await deliver({}, { stage: 'first' })).toMatchObject({ code: 'not_enough_stock' });
    expect(await deliver({ despiteStock: true })).toMatchObject({ code: 'not_enough_stock' });
    expect(await deliver({ despiteStock: true }, { stage: 'first' })).toMatchObject({ ok: true });
  });
});

describe('putting a stop right', () => {
  test('the quantity handed over, then undoing it, moves stock and debt at the order’s price', async () => {
    await deliver();
    await dairy.write('addPrice', { productId: milk, price: '70', effectiveFrom: TODAY });
    await correct({ outcome: 'delivered', lines: litres('1.5') });
    expect([now().total, ...stockAndDebt()]).toEqual([9000, 9850, 9000]);
    await correct({ outcome: 'pending' });
    expect([now().status, now().total, ...stockAndDebt()]).toEqual(['assigned', 12_000, 10_000, 0]);
    await deliver();
    expect(stockAndDebt()).toEqual([9800, 12_000]);
    expect(dairy.row('assignments', stop.id).corrections).toMatchObject([
      { memberId: driver.memberId, outcome: 'delivered', lines: [{ qty: 200 }] },
      { outcome: 'delivered', lines: [{ qty: 150 }] },
    ]);
  });

  test('less than was paid for leaves the customer ahead, and a later refund is of what they paid', async () => {
    await on(order, 'recordSale', { payMethod: 'cash' });
    await correct({ outcome: 'delivered', lines: litres('0.5') });
    expect(stockAndDebt()).toEqual([9950, -9000]);
    await correct({ outcome: 'failed', reason: 'Wrong house' });
    await on(order, 'cancelOrder');
    expect([...stockAndDebt(), ...income()]).toEqual([10_000, 0, 12_000, -12_000]);
  });

  test('is for its own driver on that day, and for the owner at any time', async () => {
    await deliver();
    const undo = { outcome: 'pending' };
    expect(await correct(undo, dairy.member('delivery'))).toMatchObject({ status: 404 });
    for (const late of [{ now: at('2027-01-12') }, { madeAt: at(TODAY), now: at('2027-01-13') }])
      expect(await correct(undo, { ...driver, ...late })).toMatchObject({ status: 403 });
    await on({ id: driver.memberId }, 'removeMember');
    await correct(undo, { now: at('2027-06-01') });
    expect([now().status, ...stockAndDebt()]).toEqual(['open', 10_000, 0]);
  });

  test('keeps to the stock, the order’s products, and what its maker saw', async () => {
    await deliver();
    const handed = (lines, saw) => correct({ outcome: 'delivered', lines, saw });
    expect(await handed(litres('101'))).toMatchObject({ code: 'not_enough_stock' });
    expect(await handed(litres('0'))).toMatchObject({ field: 'lines' });
    expect(await handed([{ productId: await dairy.product(), qty: '1' }])).toMatchObject({
      field: 'lines.0.productId',
    });
    expect(await handed(litres('1'), { ...goodsSeen(order), outcome: 'failed' })).toMatchObject(CHANGED);
    expect(stockAndDebt()).toEqual([9800, 12_000]);
  });

  test('is refused once a failed order has gone out again', async () => {
    await fail();
    await on(order, 'recordSale', { payMethod: 'credit', handedOver: true });
    expect(await correct({ outcome: 'delivered' })).toMatchObject({ code: 'stop_withdrawn' });
    expect(stockAndDebt()).toEqual([9800, 12_000]);
  });
});

describe('handed over now', () => {
  test('takes a prepaid order, and no second payment', async () => {
    const prepaid = await dairy.order(milk);
    await on(prepaid, 'recordSale', { payMethod: 'upi' });
    expect(await on(prepaid, 'recordSale', { payMethod: 'cash', handedOver: true })).toMatchObject({
      result: { status: 'delivered', payMethod: 'upi' },
    });
    expect([stockAndDebt()[0], ...income()]).toEqual([9800, 12_000]);
  });

  test('is needed for credit on a failed order, which nobody would owe', async () => {
    await fail();
    expect(await on(order, 'recordSale', { payMethod: 'credit' })).toMatchObject({ status: 422 });
  });

  test('a counter sale has no customer and no credit, and cancelling undoes it', async () => {
    expect(await dairy.attempt('addCounterSale', { lines: litres('1'), payMethod: 'credit' })).toMatchObject({
      field: 'payMethod',
    });
    const sale = await dairy.write('addCounterSale', { lines: litres('1'), payMethod: 'cash' });
    expect([sale.customerId, sale.status, stockAndDebt()[0]]).toEqual([null, 'delivered', 9900]);
    await on(sale, 'cancelOrder');
    expect([stockAndDebt()[0], ...income()]).toEqual([10_000, 6000, -6000]);
  });
});
