import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addDays,
  customerStatements,
  debtors,
  isPaidDirectly,
  isSold,
  milkFlow,
  revenueBreakdown,
  sumOf,
  tallyEntries,
} from '../src';
import { at, Dairy, storedEntry, TODAY } from './dairy';

let dairy, milk, customerId;
async function open(values = {}) {
  dairy = new Dairy();
  milk = await dairy.product({ stock: '100' });
  await dairy.write('addPrice', { productId: milk, price: '60', effectiveFrom: '2026-01-01' });
  customerId = (await dairy.customer(values)).id;
}
beforeEach(() => open());

const on = (row, name, body = {}, options = {}) => dairy.attempt(name, body, { target: row?.id, ...options });
const order = (qty = '1', date = TODAY) =>
  dairy.write('addOrder', { customerId, date, lines: [{ productId: milk, qty }] });
const pay = (amount, date = TODAY) =>
  dairy.write('takePayment', { date, amount, payMethod: 'cash' }, { target: customerId });
const dispatch = (values = {}) =>
  dairy.write('addDispatch', { customerId, date: TODAY, milkType: 'cow', litres: '100', amount: '4500', ...values });
const balance = (id = customerId) => dairy.row('customers', id).balance;
const income = () => sumOf(dairy.all('income'), 'amount');
const paidFlags = () => dairy.all('orders').map(({ paid }) => paid);
const oldestPaid = (count) => Array.from({ length: 30 }, (_, index) => index < count);
async function deliverMonth() {
  for (let day = 29; day >= 0; day--) await dairy.deliver(await order('1', addDays(TODAY, -day)));
  return dairy.all('orders');
}

describe('a payment on account', () => {
  test('settles the oldest orders, and what is over counts towards the next', async () => {
    await deliverMonth();
    await pay('1000');
    expect([balance(), paidFlags()]).toEqual([80_000, oldestPaid(16)]);
    await pay('1000');
    expect([balance(), paidFlags(), income()]).toEqual([-20_000, oldestPaid(30), 200_000]);
    for (const qty of ['3', '1']) await dairy.deliver(await order(qty, addDays(TODAY, qty === '3' ? 1 : 2)));
    expect([balance(), paidFlags().slice(30), income()]).toEqual([4000, [true, false], 200_000]);
  });

  test('is never income again through an order that it covered, in whole or in part', async () => {
    const orders = await deliverMonth();
    await pay('1000');
    expect(await on(orders[0], 'recordSale', { payMethod: 'cash' })).toMatchObject({ code: 'already_paid' });
    for (const each of orders.slice(16).reverse()) await on(each, 'recordSale', { payMethod: 'upi' });
    expect([balance(), income(), dairy.all('income').at(-1).amount]).toEqual([0, 180_000, 2000]);
  });

  test('is taken back once, by a refund on that day, and its orders are owed again', async () => {
    await deliverMonth();
    await pay('600');
    const mistake = await pay('1000');
    await on(mistake, 'takeBackPayment', {}, { now: at('2027-01-12') });
    expect([balance(), paidFlags()]).toEqual([120_000, oldestPaid(10)]);
    const refund = dairy.all('income').at(-1);
    expect(refund).toMatchObject({ date: '2027-01-12', amount: -100_000, customerId });
    expect(await on(mistake, 'takeBackPayment')).toMatchObject({ code: 'already_taken_back' });
    expect(await on(refund, 'takeBackPayment')).toMatchObject({ code: 'not_a_payment' });
  });

  test('goes back on the account, with no refund, when an order that it settled is cancelled', async () => {
    await pay('100');
    const bought = await order();
    expect(await on(bought, 'recordSale', { payMethod: 'credit' })).toMatchObject({ result: { paid: true } });
    await on(bought, 'cancelOrder');
    expect([balance(), income(), paidFlags()]).toEqual([-10_000, 10_000, [false]]);
  });

  test('pays an opening balance first, which is no sale', async () => {
    await open({ openingBalance: '500' });
    await dairy.deliver(await order());
    await pay('500');
    expect([balance(), paidFlags(), revenueBreakdown(dairy.all('orders'), []).total]).toEqual([6000, [false], 6000]);
    await on({ id: customerId }, 'editCustomer', { openingBalance: '440' });
    expect([balance(), paidFlags()]).toEqual([0, [true]]);
  });
});

test('money for a failed order settles no other, which stays outstanding', async () => {
  const [owed, prepaid] = [await order(), await order()];
  await dairy.deliver(owed);
  await on(prepaid, 'recordSale', { payMethod: 'cash' });
  await on(await dairy.assign(prepaid), 'closeStop', { outcome: 'failed', reason: 'Locked' });
  const outstanding = () => sumOf(debtors(dairy.all('customers'), dairy.all('orders')), 'owed');
  expect([balance(), outstanding()]).toEqual([0, 6000]);
  await on(owed, 'recordSale', { payMethod: 'cash' });
  expect([balance(), outstanding(), income()]).toEqual([-6000, 0, 12_000]);
});

test('a credit order that is edited, or given to another customer, takes its debt along', async () => {
  const [bought, other] = [await order(), await dairy.customer()];
  await on(bought, 'recordSale', { payMethod: 'credit' });
  await on(bought, 'editOrder', { customerId: other.id, lines: [{ productId: milk, qty: '2' }] });
  expect([balance(), balance(other.id)]).toEqual([0, 12_000]);
});

describe('a dispatch', () => {
  test('is sold on its date and goes on the account, through edits and its deletion', async () => {
    const [sent, other] = [await dispatch(), await dairy.customer()];
    expect(revenueBreakdown([], dairy.all('dispatches'))).toMatchObject({ total: 450_000, byDay: [{ date: TODAY }] });
    await on(sent, 'editDispatch', { amount: '4400' });
    expect([balance(), income()]).toEqual([440_000, 0]);
    await on(sent, 'editDispatch', { customerId: other.id });
    expect([balance(), balance(other.id)]).toEqual([0, 440_000]);
    await on(sent, 'deleteDispatch');
    expect(balance(other.id)).toBe(0);
    await expect(dispatch({ date: '2027-01-12' })).rejects.toThrow('future');
  });

  test('leaves the day’s milk, which can go below zero, with both fats weighted by litres', async () => {
    await dispatch({ litres: '30', fatPct: '4.0' });
    await dispatch({ litres: '10', fatPct: '4.4' });
    await dispatch({ litres: '5' });
    await dairy.write('addBatch', { productId: milk, date: TODAY, milkLitresUsed: '10', qtyProduced: '10' });
    const { byDay } = tallyEntries([storedEntry({ litres: 5000 })]);
    expect(milkFlow(byDay, dairy.all('batches'), dairy.all('dispatches'))).toEqual([
      { date: TODAY, collected: 5000, used: 1000, dispatched: 4500, left: -500, fatBought: 45, fatFound: 41 },
    ]);
  });
});

const records = () => ({
  orders: dairy.all('orders'),
  dispatches: dairy.all('dispatches'),
  income: dairy.all('income'),
});

test('a statement is cut at the end of its month', async () => {
  await open({ openingBalance: '100' });
  for (const date of ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'])
    await dairy.deliver(await order('1', date));
  await order('5', '2026-12-15');
  await pay('50', '2026-12-10');
  await pay('70');
  const [statement] = customerStatements(dairy.all('customers'), { from: '2026-12-01', to: '2026-12-31' }, records());
  expect(statement).toMatchObject({ broughtForward: 16_000, sold: 12_000, paid: 5000, balance: 23_000 });
  expect(statement.lines.map(({ date }) => date)).toEqual(['2026-12-01', '2026-12-10', '2026-12-31']);
});

test('after any mix of writes, stock is its movements and each balance is what was sold less what was paid', async () => {
  const worked = new Set();
  const pick = (table, n) => dairy.all(table).at(-1 - (n % Math.min(3, dairy.all(table).length)));
  const lines = (n) => [{ productId: milk, qty: String((n + 1) * 7.25) }];
  const day = (n) => addDays(TODAY, -(n % 3));
  const sale = (payMethod) => (n) => ['recordSale', { payMethod, handedOver: n % 2 === 0 }, pick('orders', n)];
  const correction = (body) => (n) => ['correctStop', body(n), pick('assignments', n)];
  const moves = [
    (n) => ['addOrder', { customerId: pick('customers', n).id, date: day(n), lines: lines(n) }],
    (n) => ['editOrder', { customerId: pick('customers', n).id, lines: lines(n) }, pick('orders', n)],
    (n) => ['assignOrder', { memberId: dairy.owner.memberId }, pick('orders', n)],
    (n) => ['closeStop', { outcome: n % 3 ? 'delivered' : 'failed', reason: 'Locked' }, pick('assignments', n)],
    correction((n) => ({ outcome: 'delivered', lines: lines(n) })),
    correction((n) => ({ outcome: n % 2 ? 'pending' : 'failed', reason: 'Locked' })),
    sale('cash'),
    sale('credit'),
    (n) => ['cancelOrder', {}, pick('orders', n)],
    (n) => ['addCounterSale', { lines: lines(n), payMethod: 'upi' }],
    (n) => ['takePayment', { date: day(n), amount: String(n * 400 + 35), payMethod: 'upi' }, pick('customers', n)],
    (n) => ['takeBackPayment', {}, pick('income', n)],
    (n) => ['addDispatch', { customerId, date: day(n), milkType: 'cow', litres: '9', amount: '410' }],
    (n) => ['editDispatch', { customerId: pick('customers', n).id, amount: `${n + 1}00` }, pick('dispatches', n)],
    (n) => ['deleteDispatch', {}, pick('dispatches', n)],
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...moves, ...moves.slice(0, 4)), fc.nat(5)), {
    minLength: 30,
    maxLength: 60,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (list) => {
      await open({ openingBalance: '250' });
      await dairy.customer();
      for (const [move, n] of list) {
        const [name, body, target] = move(n);
        if ((await on(target, name, body)).ok) worked.add(move);
        const { onHand } = dairy.row('products', milk);
        const delivered = dairy.all('orders').filter(({ status }) => status === 'delivered');
        expect(onHand).toBe(sumOf(dairy.all('movements'), 'change'));
        expect(onHand).toBe(
          10_000 -
            sumOf(
              delivered.flatMap((each) => each.lines),
              'qty',
            ),
        );
        expect(onHand).toBeGreaterThanOrEqual(0);
        for (const customer of dairy.all('customers')) {
          const own = (table) => dairy.all(table).filter((row) => row.customerId === customer.id);
          const sold = sumOf(own('orders').filter(isSold), 'total') + sumOf(own('dispatches'), 'amount');
          expect(customer.balance).toBe(customer.openingBalance + sold - sumOf(own('income'), 'amount'));
          // An order shows as unpaid only while something is owed.
          if (own('orders').some((each) => isSold(each) && !isPaidDirectly(each) && !each.paid))
            expect(debtors([customer], own('orders'))).toHaveLength(1);
        }
      }
    }),
    { numRuns: 100 },
  );
  expect(worked.size).toBe(moves.length);
});
