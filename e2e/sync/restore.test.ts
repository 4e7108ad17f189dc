import { addDays, t, type BodyOf, type Mutation } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { resolveRefusals } from '@/src/offline/conflicts';
import { PASSWORD } from '../support/api';
import { checkAgreement } from './simulation/agreement';
import { clear, losingReplies, offline, on } from './support/network';
import { Phone } from './support/phone';
import { openRestorable, wholeBusiness } from './support/restorable';
import { CARD, litresIn, openShop, saved, watch } from './support/scene';
import { DAY, MINUTE, type Dairy } from './support/server';

/** The phone catches up, makes a write and sends it. */
async function does<M extends Mutation>(phone: Phone, mutation: M, body: BodyOf<M>, targetId?: string) {
  await phone.sync();
  const result = await saved(phone, mutation, body, { targetId });
  await phone.sync();
  expect(phone.state.writes).toEqual([]);
  return result;
}

const made = <Values>(values: Values) => ({ id: randomUUID(), ...values });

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

describe('people, after a restore', () => {
  test('a removed member is removed again, and their writes come back', async () => {
    const { dairy, phone, owner, operator, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await does(phone, 'addCollection', entry(0));
    await does(owner, 'removeMember', {}, operator.memberId);
    const before = await wholeBusiness(dairy);

    await restore();
    await owner.sync();
    expect(await phone.sync()).toBe(false);
    await phone.session.refresh();
    expect(phone.work).toBeNull();
    expect(await wholeBusiness(dairy)).toEqual(before);
  });

  test('a removed driver is out at once, though the removal waits for their delivery', async () => {
    const { dairy, owner, backUp } = await openRestorable();
    const driver = await dairy.hire('dev', 'delivery');
    const van = await Phone.of(dairy, driver);
    const { order } = await openShop(dairy);
    const restore = await backUp();
    const stops: string[] = [];
    for (const id of [randomUUID(), randomUUID()]) {
      await does(owner, 'addOrder', { id, ...order() } as never);
      stops.push((await does(owner, 'assignOrder', made({ memberId: driver.memberId }), id)).id);
    }
    await does(van, 'closeStop', { outcome: 'delivered' }, stops[0]);
    await does(owner, 'removeMember', {}, driver.memberId);
    const before = await wholeBusiness(dairy);

    await restore();
    await owner.sync();
    expect(owner.state.records.get('members', driver.memberId)).toMatchObject({ active: false });
    expect(owner.status.restore).toMatchObject({ notBack: 1 });
    await van.session.refresh();
    expect(await wholeBusiness(dairy)).toEqual(before);
  });

  test('a removed member is not let in by a used code that the backup has as open', async () => {
    const { dairy, owner, backUp } = await openRestorable();
    const login = 'chetan@example.com';
    const { code } = await dairy.ask('POST', '/invites', { login, name: 'Chetan', role: 'operator' });
    const restore = await backUp();
    async function join() {
      const phone = new Phone(dairy);
      await phone.start();
      await phone.session.enter('/auth/signup', { login, password: PASSWORD, name: 'Chetan' });
      await phone.session.join('/invites/accept', { code });
      return (await dairy.rows('members')).find(({ name }) => name === 'Chetan')!;
    }
    await does(owner, 'removeMember', {}, (await join()).id);
    await restore();
    await owner.sync();
    expect(await join()).toMatchObject({ active: false });
  });

  test.each([
    ['', 0],
    [', though the phone was full when they signed in', 1],
  ])(
    'an operator whose account was lost joins again, and has their sent and unsent entries back%s',
    async (_, faults) => {
      const { dairy, entry, backUp } = await openRestorable();
      const restore = await backUp();
      const { login, memberId } = await dairy.hire('chetan', 'operator');
      const phone = new Phone(dairy);
      phone.store.intercept = ({ kind, keys }) =>
        kind === 'write' && keys[0]!.endsWith('/whose') && faults-- > 0 ? 'fail' : undefined;
      await phone.start();
      await phone.signIn({ login, memberId, role: 'operator' });
      await does(phone, 'addCollection', entry(0));
      for (const index of [1, 2]) await saved(phone, 'addCollection', entry(index));

      await restore();
      await phone.sync();
      await expect.poll(() => phone.session.state.getState().expired).toBe(true);
      const { code } = await dairy.ask('POST', '/invites', { login, name: 'Chetan', role: 'operator' });
      await phone.session.enter('/auth/signup', { login, password: PASSWORD, name: 'Chetan' });
      await phone.session.join('/invites/accept', { code });
      expect(phone.state.writes).toHaveLength(2);
      await phone.sync();
      expect((await dairy.rows('collections')).map(({ enteredBy }) => enteredBy)).toEqual([
        memberId,
        memberId,
        memberId,
      ]);
      expect(phone.store.keys('/queue/')).toEqual([]);
    },
  );

  test('every phone says so and from when, and the owner sees who has yet to return', async () => {
    const { dairy, phone, owner, operator, entry, backUp } = await openRestorable();
    dairy.time += MINUTE;
    const backupAt = dairy.time;
    await does(phone, 'addCollection', entry(0));
    const restore = await backUp();
    await does(owner, 'addCollection', entry(1));

    await restore();
    await dairy.create('/collections', entry(2));
    await owner.sync();
    expect((await dairy.ask('GET', '/sync/restore')).yetToReturn).toEqual([operator.memberId]);
    await phone.sync();
    expect((await dairy.ask('GET', '/sync/restore')).yetToReturn).toEqual([]);
    for (const { status } of [phone, owner]) expect(status.notices).toMatchObject([{ params: { at: backupAt } }]);
  });
});

describe('while a phone has yet to return', () => {
  /** The owner's phone made a supplier, and does not come back. The operator's made an entry for them, and one more. */
  async function withOwnerAway() {
    const scene = await openRestorable();
    const restore = await scene.backUp();
    const supplier = await does(scene.owner, 'addSupplier', made({ name: 'Ramesh', milkType: 'cow' as const }));
    await does(scene.phone, 'addCollection', scene.entry(supplier.id));
    await does(scene.phone, 'addCollection', scene.entry(0));
    await restore();
    return { ...scene, supplier };
  }

  test('what builds on its writes waits, sent or unsent, and holds up no pull, new write or other resend', async () => {
    const { dairy, phone, owner, entry, supplier } = await withOwnerAway();
    await saved(phone, 'addCollection', entry(supplier.id, { shift: 'evening' }));
    await saved(phone, 'addCollection', entry(1));
    await dairy.create('/collections', entry(2));
    expect(await phone.sync()).toBe(true);
    expect(phone.rows('collections')).toHaveLength(3);
    expect(phone.status.restore).toMatchObject({ notBack: 1 });
    expect([...phone.state.putOff.values()]).toMatchObject([{ error: { code: 'not_back_yet' } }]);

    await owner.sync();
    await phone.sync();
    expect(phone.rows('collections')).toHaveLength(5);
    expect(phone.state.writes).toEqual([]);
  });

  test('the owner can stop waiting, and discard all that is then refused, for good', async () => {
    const { dairy, phone, owner } = await withOwnerAway();
    await phone.sync();
    expect(await dairy.ask('GET', '/sync/restore')).toMatchObject({ waiting: 1, refused: 0 });
    const { writes } = await dairy.ask('POST', '/sync/restore', { stopWaiting: true });
    expect(writes).toMatchObject([{ mutation: 'addCollection', body: { litres: '10' }, error: { code: 'not_found' } }]);
    await dairy.ask('POST', '/sync/restore', { discard: 1 });
    for (const each of [owner, phone]) await each.sync();
    expect(await dairy.rows('collections')).toHaveLength(1);
    expect(phone.status.restore).toMatchObject({ notBack: 0 });
  });

  test('an entry that was typed again since stands, and the lost one goes to the owner', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    for (const index of [0, 1]) await does(phone, 'addCollection', entry(index));
    await restore();
    await does(owner, 'addCollection', entry(0, { litres: '11' }));
    await phone.sync();
    expect(litresIn(phone.state.records)).toBe(2100);
    expect((await dairy.ask('GET', '/sync/restore')).writes).toMatchObject([{ error: { code: 'slot_taken' } }]);
  });

  test('a re-price comes back without the entries that were sent in the meantime', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await does(phone, 'addCollection', entry(0));
    await saved(phone, 'addCollection', entry(1));
    await does(owner, 'addRateCard', made({ ...CARD, milkType: 'cow' as const, baseRate: '50' }));
    await does(owner, 'repriceCollections', { from: dairy.today, to: dairy.today, entries: 1, difference: '100' });
    await restore();
    for (const each of [phone, owner]) await each.sync();
    expect((await dairy.rows('collections')).map(({ rate }) => rate).sort()).toEqual([4200, 5200]);
  });

  test('lost suppliers keep their numbers; one who was given such a number since moves, and phones say so', async () => {
    const { dairy, phone, owner, backUp } = await openRestorable();
    const restore = await backUp();
    for (const name of ['Ramesh', 'Meena', 'Gita'])
      await does(phone, 'addSupplier', made({ name, milkType: 'cow' as const }));
    await owner.sync();
    await restore();
    await does(owner, 'addSupplier', made({ name: 'Suresh', milkType: 'cow' as const }));
    for (const each of [phone, owner]) await each.sync();
    const numbers = Object.fromEntries((await dairy.rows('suppliers')).map(({ name, number }) => [name, number]));
    expect(numbers).toMatchObject({ Ramesh: 6, Meena: 7, Gita: 8, Suresh: 9 });
    const told = ({ status }: Phone) =>
      status.notices.map((notice) => t(notice)).filter((text) => /^Number/.test(text));
    expect([told(phone), told(owner)]).toEqual([[], [expect.stringMatching(/^Number 6 .*9.*Suresh/)]]);
  });

  test('an edit waits for an entry whose reply was lost, which comes from its phone’s queue', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    const { id } = await saved(phone, 'addCollection', entry(0));
    phone.network.weather = losingReplies;
    await phone.sync();
    await does(owner, 'editCollection', { litres: '12', ifRev: 1 }, id);
    await restore();
    phone.network.weather = on('/sync/pull', offline);
    for (const each of [owner, phone]) await each.sync();
    expect(await dairy.rows('collections')).toMatchObject([{ litres: 1200 }]);
  });
});

describe('the sent log', () => {
  test('a receipt is good only for its own write, author and time', async () => {
    const { dairy, phone, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await does(phone, 'addCollection', entry(0));
    await restore();
    phone.network.weather = on('/sync/resend', (request, deliver) => {
      const body: any = request.body;
      body.writes = body.writes.flatMap((write) => [
        { ...write, body: { ...write.body, litres: '99' } },
        { ...write, key: randomUUID() },
        { ...write, receipt: write.receipt.replace('operator', 'owner') },
        { ...write, receipt: write.receipt.replace(/ 1(\d{12}) /, ' 0$1 ') },
        { ...write, receipt: 'ऊ' },
      ]);
      return deliver();
    });
    expect(await phone.sync()).toBe(true);
    expect(await dairy.rows('collections')).toEqual([]);
    expect(phone.status.restore).toMatchObject({ notBack: 0 });
  });

  test.each([false, true])('a restore between a push and its pull (with a later write: %s)', async (later) => {
    const { dairy, phone, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await saved(phone, 'addCollection', entry(0));
    const totals = watch(phone);
    phone.network.weather = on('/sync/pull', offline);
    await phone.sync();
    expect(phone.state.accepted.size).toBe(1);

    await restore();
    await dairy.create('/suppliers', { name: 'Moves the counter on', milkType: 'cow' });
    if (later) await saved(phone, 'addCollection', entry(1));
    phone.network.weather = clear;
    expect(await phone.sync()).toBe(true);
    expect(await dairy.rows('collections')).toHaveLength(later ? 2 : 1);
    expect(totals).toEqual(later ? [1000, 2000] : [1000]);
    expect(phone.state.writes).toEqual([]);
  });

  test('a kill after any storage write loses nothing, and is not taken for another restore', async () => {
    const { dairy, phone, entry, backUp } = await openRestorable();
    const restore = await backUp();
    for (const index of [0, 1, 2]) await does(phone, 'addCollection', entry(index));
    await restore();
    const restoreIds = new Set();
    for (let survives = 0; survives < 5; survives++) {
      let writes = 0;
      await new Promise((over) => {
        phone.store.intercept = ({ kind }) =>
          kind === 'write' && writes++ === survives ? (setImmediate(over), 'killAfter') : undefined;
        void phone.sync().then(over);
      });
      phone.store.intercept = () => {};
      await phone.start();
      restoreIds.add((await phone.local.remote.sentLog.head()).restoreId);
    }
    expect(phone.rows('collections')).toHaveLength(3);
    expect(await dairy.rows('collections')).toHaveLength(3);
    expect(restoreIds.size).toBe(1);
  });

  test('it joins single writes into pieces, and forgets them after 14 days', async () => {
    const { dairy, phone, entry, backUp } = await openRestorable(60);
    const restore = await backUp();
    for (let index = 0; index < 60; index++) await does(phone, 'addCollection', entry(index));
    expect(phone.store.keys('/sent/').length).toBeLessThan(12);
    dairy.time += 14 * DAY;
    await does(phone, 'addCollection', entry(0));
    await restore();
    await phone.sync();
    expect(await dairy.rows('collections')).toHaveLength(61);
    dairy.time += DAY;
    await does(phone, 'addCollection', entry(0));
    expect(phone.store.keys('/sent/')).toHaveLength(2);
  });
});
