import { beforeEach, expect, test } from 'vitest';
import { writeRoutes } from '../src';
import { Dairy, TODAY } from './dairy';

const TOMORROW = '2027-01-12';
let dairy, milk, driver;
beforeEach(async () => {
  dairy = new Dairy();
  milk = await dairy.product({ stock: '100' });
  driver = dairy.member('delivery');
});

const on = (row, name, body = {}) => dairy.write(name, body, { target: row.id });
const household = (values = {}, ...products) =>
  dairy.customer({ standingOrder: [milk, ...products].map((productId) => ({ productId, qty: '1.5' })), ...values });
const round = (date = TODAY, pinned = {}) => dairy.write('addStandingOrders', { date, ...pinned });
const pin = (made) => writeRoutes.addStandingOrders.rule.pin(made, {});
const skippedAs = (customer, reason) => ({ customerId: customer.id, reason });
const HAS_ONE = 'Already has an order for this day';

test('makes each order once, from any phone, and gives it to the usual driver if still a member', async () => {
  const gone = dairy.member('delivery');
  const homes = [await household({ driverId: driver.memberId }), await household({ driverId: gone.memberId })];
  await on({ id: gone.memberId }, 'removeMember');
  await on(await household(), 'editCustomer', { archived: true });
  await dairy.customer();
  const first = await round();
  expect(dairy.all('orders')).toMatchObject([{ total: 9000, status: 'assigned' }, { status: 'open' }]);
  expect(dairy.all('assignments')).toMatchObject([{ memberId: driver.memberId, date: TODAY }]);
  for (const pinned of [{}, pin(first)])
    expect(await round(TODAY, pinned)).toMatchObject({
      orders: [],
      skipped: homes.map((home) => skippedAs(home, HAS_ONE)),
    });
});

test('skips a customer who is away, on the first and last day too', async () => {
  await household({ pausedFrom: TOMORROW, pausedTo: '2027-01-14' });
  await household({ pausedFrom: '2027-01-14' });
  const made = [];
  for (const day of [11, 12, 14, 15]) made.push((await round(`2027-01-${day}`)).orders.length);
  expect(made).toEqual([2, 1, 0, 1]);
  await expect(household({ pausedFrom: TOMORROW, pausedTo: TODAY })).rejects.toThrow('must not be before');
});

test('an order that is moved counts for its new day, and frees its old one', async () => {
  const home = await household();
  await on((await round()).orders[0], 'editOrder', { date: TOMORROW });
  expect((await round(TOMORROW)).skipped).toEqual([skippedAs(home, HAS_ONE)]);
  await on((await round()).orders[0], 'cancelOrder');
  expect((await round()).orders).toEqual([]);
  expect(dairy.all('orders').map(({ date }) => date)).toEqual([TOMORROW, TODAY]);
});

test('a hand-made order stands in for the standing one, unless it is cancelled', async () => {
  const home = await household();
  const byHand = await dairy.order(milk, '3', { customerId: home.id });
  expect((await round()).skipped).toEqual([skippedAs(home, HAS_ONE)]);
  await on(byHand, 'cancelOrder');
  await on((await round()).orders[0], 'cancelOrder');
  expect((await round()).skipped).toEqual([skippedAs(home, HAS_ONE)]);
});

test('a product that cannot be sold costs only its own line', async () => {
  const [curd, ghee] = [await dairy.product({ name: 'Curd' }), await dairy.product({ name: 'Ghee', price: '' })];
  const [both, onlyGhee] = [
    await household({}, curd),
    await household({ standingOrder: [{ productId: ghee, qty: '1' }] }),
  ];
  const plannedOffline = pin(await round(TOMORROW));
  await on({ id: curd }, 'editProduct', { active: false });
  expect(await round()).toMatchObject({
    orders: [{ customerId: both.id, lines: [{ productId: milk }] }],
    leftOut: [skippedAs(both, 'Curd is not active.')],
    skipped: [skippedAs(onlyGhee, 'Set a price first for Ghee.')],
  });
  expect((await round('2027-01-13', plannedOffline)).orders).toMatchObject([{ lines: [{}, { productId: curd }] }]);
});

test('moves many stops in one step, and leaves those that are done or already theirs', async () => {
  const relief = dairy.member('delivery');
  for (const { memberId } of [driver, driver, relief]) await household({ driverId: memberId });
  const orderIds = (await round()).orders.map(({ id }) => id);
  await on(dairy.all('assignments')[0], 'closeStop', { outcome: 'delivered' });
  await dairy.write('assignOrders', { id: relief.memberId, memberId: relief.memberId, orderIds });
  expect(dairy.all('assignments')).toMatchObject([
    { outcome: 'delivered' },
    { withdrawn: true },
    { memberId: relief.memberId, outcome: 'pending' },
    { memberId: relief.memberId, outcome: 'pending', orderId: orderIds[1] },
  ]);
});
