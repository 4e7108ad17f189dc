import { v4 as uuid } from 'uuid';
import { beforeEach, describe, expect, test } from 'vitest';
import { disputedMilk, entryBody, isDisputed } from '../src';
import { at, Dairy, milkFrom, TODAY } from './dairy';

let dairy: Dairy, operator, ram, sita;
beforeEach(async () => {
  dairy = new Dairy();
  operator = dairy.member('operator');
  [ram, sita] = [await dairy.supplier(), await dairy.supplier()];
  await dairy.card();
});

const LATER = { now: at('2027-01-20') };
const record = (supplier, values = {}) => dairy.write('addCollection', milkFrom(supplier, values));
const dispute = (body) =>
  dairy.write('disputeEntry', { entryId: uuid(), ...body }, { ...operator, ...LATER, madeAt: at(TODAY) });
const rule = ({ id }, ruling, seen?) => dairy.attempt('ruleOnDispute', { ruling, seen }, { target: id, ...LATER });
const litres = () => dairy.all('collections').map(({ supplierId, litres }) => [supplierId, litres]);

describe('an operator’s correction', () => {
  const correct = async (arrived, now) => {
    const entry = await dairy.write('addCollection', milkFrom(ram), { ...operator, madeAt: at(TODAY), now: arrived });
    return dairy.attempt('editCollection', { litres: '5' }, { ...operator, madeAt: at(TODAY), now, target: entry.id });
  };

  test('may arrive until the end of the day after its entry did', async () => {
    expect(await correct(at('2027-01-20'), at('2027-01-21', '23:59'))).toMatchObject({ ok: true });
  });

  test('and no later', async () => {
    expect(await correct(at('2027-01-20'), at('2027-01-22', '00:00'))).toMatchObject({ status: 403, code: 'too_late' });
  });
});

describe('a disputed entry', () => {
  test('is priced and marked, and changes nothing until the owner rules', async () => {
    const [entry, other] = [await record(ram, { litres: '55' }), await record(sita)];
    const open = await dispute({ ...entryBody(entry), entryId: entry.id, litres: '5.5' });
    expect(open.entry).toMatchObject({ litres: 550, amount: 23_100 });
    expect(dairy.all('collections')).toEqual([entry, other]);
    expect([entry, other].map((it) => isDisputed([open], it))).toEqual([true, false]);
    expect(disputedMilk([open], { from: TODAY, to: TODAY })).toHaveLength(1);
    expect(disputedMilk([open], { from: '2027-01-12', to: '2027-01-20' })).toEqual([]);

    await rule(open, 'apply', [entry]);
    expect(dairy.row('collections', entry.id)).toMatchObject({ litres: 550, amount: 23_100, rev: 2 });
    expect(dairy.all('collectionChanges')).toMatchObject([{ before: { litres: 5500 } }]);
    expect(isDisputed(dairy.all('disputes'), entry)).toBe(false);
  });

  test('is settled once', async () => {
    const entry = await record(ram);
    const open = await dispute(milkFrom(ram, { litres: '5' }));
    await rule(open, 'dismiss');
    expect(await rule(open, 'apply')).toMatchObject({ status: 409, code: 'already_settled' });
    expect(dairy.all('collections')).toEqual([entry]);
  });

  test('can be a second can', async () => {
    await record(ram, { fatPct: '4.0' });
    await rule(await dispute(milkFrom(ram, { litres: '5', fatPct: '5.5', snfPct: '8.8' })), 'add');
    expect(dairy.all('collections')).toMatchObject([{ litres: 1500, fatPct: 45, snfPct: 86, amount: 63_000 }]);
  });

  test('is no second can of itself', async () => {
    const entry = await record(ram);
    const open = await dispute({ ...entryBody(entry), entryId: entry.id });
    expect(await rule(open, 'add')).toMatchObject({ status: 422, code: 'no_second_can' });
  });

  test('can be a delete', async () => {
    const entry = await record(ram);
    await rule(await dispute({ ...entryBody(entry), entryId: entry.id, deletes: true }), 'apply');
    expect(litres()).toEqual([]);
  });

  test('that was moved into a taken slot counts once', async () => {
    const [entry] = [await record(ram, { litres: '6' }), await record(sita)];
    await rule(await dispute({ ...entryBody(entry), entryId: entry.id, supplierId: sita.id }), 'apply');
    expect(litres()).toEqual([[sita.id, 600]]);
  });

  test('goes into an empty slot as the operator’s, at the rate that the farmer was told', async () => {
    const [{ id: rateCardId }] = dairy.all('rateCards');
    const open = await dispute(milkFrom(ram, { rateCardId }));
    await dairy.card({ baseRate: '50' });
    await rule(open, 'apply', []);
    expect(dairy.all('collections')).toMatchObject([
      { amount: 42_000, enteredBy: operator.memberId, syncedLate: true },
    ]);
  });

  test('is not ruled on from a screen that is out of date', async () => {
    const entry = await record(ram);
    const open = await dispute(milkFrom(ram, { litres: '5' }));
    await dairy.write('editCollection', { litres: '11' }, { target: entry.id });
    expect(await rule(open, 'apply', [entry])).toMatchObject({ status: 409, code: 'ruling_outdated' });
    expect(litres()).toEqual([[ram.id, 1100]]);
  });
});

describe('a disputed delivery', () => {
  async function stop() {
    const driver = dairy.member('delivery');
    const productId = await dairy.product({ stock: '20' });
    const order = await dairy.order(productId);
    const { id: target } = await dairy.assign(order, driver);
    const saw = { customerId: order.customerId, lines: [{ ...order.lines[0], qty: '2' }], total: '120' };
    const raise = (values = {}, who = driver) =>
      dairy.attempt('disputeDelivery', { outcome: 'delivered', saw, ...values }, { ...who, target });
    return { productId, order, saw, raise, target };
  }

  test('is the driver’s own, at the business’s own prices', async () => {
    const { saw, raise } = await stop();
    expect(await raise({}, dairy.member('delivery'))).toMatchObject({ status: 404 });
    const lines = [{ ...saw.lines[0], productId: await dairy.product() }];
    expect(await raise({ saw: { ...saw, lines } })).toMatchObject({ status: 404 });
    expect((await raise({ saw: { ...saw, total: '999' } })).result.delivery.saw.total).toBe(12_000);
  });

  test('puts right a stop that has since been closed with the changed order', async () => {
    const { productId, order, raise, target } = await stop();
    await dairy.write('editOrder', { lines: [{ productId, qty: '10' }] }, { target: order.id });
    const { result } = await raise();
    await dairy.write('closeStop', { outcome: 'delivered' }, { target });
    await rule(result, 'apply');
    expect([dairy.row('orders', order.id).total, dairy.row('products', productId).onHand]).toEqual([12_000, 1800]);
  });

  test('stays open while stock is short', async () => {
    const { productId, raise } = await stop();
    const { result } = await raise();
    await dairy.write('adjustStock', { productId, change: '-19', reason: 'Spilt' });
    expect(await rule(result, 'apply')).toMatchObject({ status: 422, message: 'Not enough stock' });
    expect(dairy.all('disputes')).toMatchObject([{ ruling: 'open' }]);
  });
});
