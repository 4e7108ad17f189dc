import { addDays } from '@dairy/domain';
import { describe, expect, test } from 'vitest';
import { resolveRefusals } from '@/src/offline/conflicts';
import { checkAgreement } from './simulation/agreement';
import { Phone } from './support/phone';
import { does, made, openRestorable, wholeBusiness } from './support/restorable';
import { CARD, litresIn, openShop, saved } from './support/scene';
import { DAY, type Dairy } from './support/server';

const inEveryOrder = (phones: Phone[]): Phone[][] =>
  phones.length < 2
    ? [phones]
    : phones.flatMap((first) => inEveryOrder(phones.filter((it) => it !== first)).map((rest) => [first, ...rest]));

/** Restores once for each order of the phones. One sync by each must be enough. */
async function expectAllBack(dairy: Dairy, restore: () => Promise<void>, ...phones: Phone[]) {
  const before = await wholeBusiness(dairy);
  for (const order of inEveryOrder(phones)) {
    await restore();
    expect(await wholeBusiness(dairy)).not.toEqual(before);
    for (const phone of order) expect(await phone.sync()).toBe(true);
    expect(await wholeBusiness(dairy)).toEqual(before);
    expect(await dairy.ask('GET', '/sync/restore')).toMatchObject({ waiting: 0, refused: 0 });
    for (const phone of phones) await phone.sync();
  }
  for (const phone of phones) {
    expect(phone.state.writes).toEqual([]);
    await checkAgreement(dairy, phone, 'The phone');
  }
}

describe('after a restore the business ends as it was, in whatever order the phones return', () => {
  test.each(['morning', 'evening'])('an entry deleted and made again for the %s counts once', async (shift) => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const [targetId] = await dairy.create('/collections', entry(0));
    const missedIt = await Phone.of(dairy, await dairy.hire('chetan', 'operator'));
    const restore = await backUp();
    await does(owner, 'deleteCollection', { ifRev: 1 }, targetId);
    await does(phone, 'addCollection', entry(0, { shift }));
    await expectAllBack(dairy, restore, phone, owner, missedIt);
    expect(await dairy.rows('collections')).toMatchObject([{ amount: 42_000 }]);
  });

  test('a slot that was filled, freed and filled again, and edits on top of another phone’s', async () => {
    const { dairy, phone, owner, entry, suppliers, backUp } = await openRestorable();
    const second = await Phone.of(dairy, await dairy.hire('chetan', 'operator'));
    const restore = await backUp();
    const moved = await does(phone, 'addCollection', entry(0));
    await does(owner, 'editCollection', { supplierId: suppliers[1] }, moved.id);
    const { id } = await does(second, 'addCollection', entry(0, { litres: '7' }));
    await does(phone, 'editCollection', { litres: '8' }, id);
    await does(owner, 'editCollection', { litres: '9' }, id);
    await expectAllBack(dairy, restore, phone, owner, second);
  });

  test('a customer, a price, a credit sale and a supplier’s change to buffalo', async () => {
    const { dairy, phone, owner, entry, suppliers, backUp } = await openRestorable();
    await dairy.create('/rate-cards', { ...CARD, milkType: 'buffalo', baseRate: '60' });
    const { productId } = await openShop(dairy);
    const restore = await backUp();
    await does(phone, 'addCollection', entry(0));
    const { id: customerId } = await does(owner, 'addCustomer', made({ name: 'Meena', address: 'Bazaar' }));
    await does(owner, 'addPrice', made({ productId, price: '64', effectiveFrom: dairy.today }));
    const order = await does(
      owner,
      'addOrder',
      made({ customerId, date: dairy.today, lines: [{ productId, qty: '2' }] }),
    );
    await does(owner, 'recordSale', { payMethod: 'credit', handedOver: true }, order.id);
    await does(owner, 'editSupplier', { milkType: 'buffalo' }, suppliers[0]);
    await does(phone, 'addCollection', entry(0, { shift: 'evening' }));
    await expectAllBack(dairy, restore, phone, owner);
    expect((await dairy.rows('collections')).map(({ rate }) => rate).sort()).toEqual([4200, 6200]);
    expect(await dairy.ask('GET', '/finance')).toMatchObject({ outstanding: [{ customerId, amount: '128.00' }] });
  });

  test('2,000 re-priced entries, with the operator’s phone back first', { timeout: 120_000 }, async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable(100);
    const from = addDays(dairy.today, -18);
    const older = (index: number) =>
      entry(index % 100, { date: addDays(from, Math.floor(index / 100)), shift: 'evening' });
    await dairy.create('/collections', ...Array.from({ length: 1900 }, (_, index) => older(index)));
    const restore = await backUp();
    for (let index = 0; index < 100; index++) await saved(phone, 'addCollection', entry(index));
    await phone.sync();
    await does(owner, 'addRateCard', made({ ...CARD, milkType: 'cow' as const, effectiveFrom: from, baseRate: '50' }));
    await does(owner, 'repriceCollections', { from, to: dairy.today, entries: 2000, difference: '200000' });
    await expectAllBack(dairy, restore, phone, owner);
    expect(new Set(phone.rows('collections').map(({ rate }) => rate))).toEqual(new Set([5200]));
  });

  test('supplier numbers, the rank of cards, and stock', async () => {
    const { dairy, phone, owner, backUp } = await openRestorable();
    const partner = await Phone.of(dairy, await dairy.hire('chetan', 'owner'));
    const { productId } = await openShop(dairy);
    const restore = await backUp();
    for (const each of [phone, owner])
      await saved(each, 'addSupplier', made({ name: 'Both 6', milkType: 'cow' as const }));
    for (const each of [phone, owner]) await each.sync();
    for (const each of [partner, owner]) await does(each, 'addRateCard', made({ ...CARD, milkType: 'cow' as const }));
    for (const [each, change] of [
      [owner, '-10'],
      [partner, '5'],
      [owner, '-4'],
    ] as const)
      await does(each, 'adjustStock', made({ productId, change, reason: 'Counted' }));
    await expectAllBack(dairy, restore, phone, owner, partner);
  });

  test('a bill that was closed and paid has the same lines, and a later entry stays off it', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await does(phone, 'addCollection', entry(0));
    const range = { from: dairy.today, to: dairy.today };
    const bill = await does(owner, 'closeBill', made({ ...range, net: '420' }));
    await does(owner, 'payBill', made({ date: dairy.today, method: 'cash' as const, total: '420' }), bill.id);
    await does(phone, 'addCollection', entry(1));
    await expectAllBack(dairy, restore, phone, owner);
    expect(await dairy.ask('GET', `/bills/${bill.id}`)).toMatchObject({ totals: { net: '420.00' } });
  });

  test('a late correction that the owner upheld, and a second that is still open', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    const entries = [await does(phone, 'addCollection', entry(0)), await does(phone, 'addCollection', entry(1))];
    for (const { id } of entries) await saved(phone, 'editCollection', { litres: '12', ifRev: 1 }, { targetId: id });
    dairy.time += 2 * DAY;
    await phone.sync();
    await resolveRefusals(phone.local);
    for (const each of [phone, owner]) await each.sync();
    const { id, recordId } = owner.rows('disputes')[0]!;
    await does(owner, 'ruleOnDispute', { ruling: 'apply', seen: [{ id: recordId, rev: 1 }] }, id);
    await expectAllBack(dairy, restore, phone, owner);
    expect([litresIn(owner.state.records), owner.rows('disputes').length]).toEqual([2200, 2]);
  });

  test('a delivery of an order that had been cancelled, which the owner upheld', async () => {
    const { dairy, owner, backUp } = await openRestorable();
    const driver = await dairy.hire('dev', 'delivery');
    const van = await Phone.of(dairy, driver);
    const { order, stockIn } = await openShop(dairy);
    const restore = await backUp();
    const { id } = await does(owner, 'addOrder', made(order()) as never);
    const stop = await does(owner, 'assignOrder', made({ memberId: driver.memberId }), id);
    await van.sync();
    await saved(van, 'closeStop', { outcome: 'delivered' }, { targetId: stop.id });
    await does(owner, 'cancelOrder', {}, id);
    await van.sync();
    await resolveRefusals(van.local);
    for (const each of [van, owner]) await each.sync();
    await does(owner, 'ruleOnDispute', { ruling: 'apply' }, owner.rows('disputes')[0]!.id);
    await expectAllBack(dairy, restore, van, owner);
    expect(stockIn(owner.state.records)).toBe(800);
  });

  test('an operator’s edit is accepted again ten days later, and after a sign-out', async () => {
    const { dairy, phone, operator, entry, backUp } = await openRestorable();
    const restore = await backUp();
    const { id } = await does(phone, 'addCollection', entry(0));
    await does(phone, 'editCollection', { litres: '12', ifRev: 1 }, id);
    const before = await wholeBusiness(dairy);
    await phone.session.signOut();
    dairy.time += 10 * DAY;
    await restore();
    await phone.signIn(operator);
    await phone.sync();
    expect(await wholeBusiness(dairy)).toEqual(before);
  });
});
