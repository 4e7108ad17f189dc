// Work that is done after a restore, before every phone has returned.
import { cardInEffect } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aimAt } from '@/src/counter/start';
import { resolveRefusals } from '@/src/offline/conflicts';
import { Phone } from './support/phone';
import { openRestorable } from './support/restorable';
import { CARD, refusalCodes, saved } from './support/scene';
import { DAY } from './support/server';

async function withPartner() {
  const scene = await openRestorable();
  const partner = await Phone.of(scene.dairy, await scene.dairy.hire('chetan', 'owner'));
  return { ...scene, partner, restore: await scene.backUp() };
}

async function sends(phone: Phone, mutation, body, targetId?: string) {
  const result = await saved(phone, mutation, { id: randomUUID(), ...body }, { targetId });
  await phone.sync();
  return result as any;
}

test('bank details that were set since stand, and the lost ones go to the owner', async () => {
  const { dairy, owner, partner, suppliers, restore } = await withPartner();
  await sends(owner, 'setBankDetails', { supplierId: suppliers[0], upiId: 'old@bank' });
  await restore();
  await sends(partner, 'setBankDetails', { supplierId: suppliers[0], upiId: 'new@bank' });
  await owner.sync();
  expect(await dairy.rows('bankDetails')).toMatchObject([{ upiId: 'new@bank' }]);
  expect((await dairy.ask('GET', '/sync/restore')).writes).toMatchObject([{ error: { code: 'changed' } }]);
});

test('a lost card comes back under one that was saved since for the same day', async () => {
  const { dairy, owner, partner, restore } = await withPartner();
  await sends(owner, 'addRateCard', { ...CARD, baseRate: '45' });
  await restore();
  await sends(partner, 'addRateCard', { ...CARD, baseRate: '50' });
  await owner.sync();
  const cards = await dairy.rows('rateCards');
  expect(cards).toHaveLength(3);
  expect(cardInEffect(cards, 'cow', { date: dairy.today, shift: 'morning' })).toMatchObject({ baseRate: 5000 });
});

test('lost milk brings back a supplier who was deleted since', async () => {
  const { dairy, phone, partner, suppliers, entry, restore } = await withPartner();
  await sends(phone, 'addCollection', entry(0));
  await restore();
  await sends(partner, 'deleteSupplier', {}, suppliers[0]);
  await phone.sync();
  expect(await dairy.rows('collections')).toHaveLength(1);
});

test('an advance that was given since stays off a lost bill, and on the account', async () => {
  const { dairy, owner, partner, suppliers, entry, restore } = await withPartner();
  await sends(owner, 'addCollection', entry(0));
  await sends(owner, 'addAccountItem', {
    supplierId: suppliers[0],
    date: dairy.today,
    kind: 'deduction',
    amount: '420',
  });
  const range = { from: dairy.today, to: dairy.today };
  const { digest } = await dairy.ask('GET', `/bills/preview?${new URLSearchParams(range)}`);
  await sends(owner, 'closeBill', { ...range, net: '0', digest });
  const lines = await dairy.rows('billLines');
  await restore();
  await sends(partner, 'addAccountItem', {
    supplierId: suppliers[0],
    date: dairy.today,
    kind: 'advance',
    amount: '50',
  });
  await owner.sync();
  expect(await dairy.rows('billLines')).toEqual(lines);
  expect(await dairy.rows('accounts')).toMatchObject([{ advances: [{ amount: 5000 }] }]);
});

test('a conflict does not end by itself because its rival has yet to come back', async () => {
  const { dairy, phone, owner, entry, restore } = await withPartner();
  await sends(owner, 'addCollection', entry(0));
  await sends(phone, 'addCollection', entry(0, { litres: '7' }));
  await restore();
  await phone.sync();
  await resolveRefusals(phone.local);
  for (const each of [phone, owner]) await each.sync();
  expect(refusalCodes(phone)).toEqual(['slot_taken']);
  expect(await dairy.rows('collections')).toMatchObject([{ litres: 1000 }]);
});

test('an entry that was corrected into a taken slot does not take it before its rival is back', async () => {
  const { dairy, phone, owner, suppliers, entry, restore } = await withPartner();
  for (const index of [0, 1]) await sends(owner, 'addCollection', entry(index));
  const { id } = await saved(phone, 'addCollection', entry(0, { litres: '7' }));
  await sends(phone, 'editCollection', { id: undefined, supplierId: suppliers[1], ifRev: 1 }, id);
  await restore();
  await phone.sync();
  await resolveRefusals(phone.local);
  for (const each of [phone, owner]) await each.sync();
  expect(refusalCodes(phone)).toEqual(['slot_taken']);
  expect(await dairy.rows('collections')).toMatchObject([{ litres: 1000 }, { litres: 1000 }]);
});

test('a refused deletion is not taken for done because its entry has yet to come back', async () => {
  const { dairy, phone, owner, entry, restore } = await withPartner();
  const { id } = await sends(owner, 'addCollection', entry(0));
  await phone.sync();
  await saved(phone, 'deleteCollection', { ifRev: 1 }, { targetId: id });
  dairy.time += 2 * DAY;
  await phone.sync();
  await restore();
  await phone.sync();
  await resolveRefusals(phone.local);
  for (const each of [owner, phone]) await each.sync();
  expect(await dairy.rows('disputes')).toMatchObject([{ recordId: id, deletes: true }]);
});

test('a write stays in the queue until the sent log has it', async () => {
  const { dairy, phone, entry, restore } = await withPartner();
  phone.store.intercept = ({ kind, keys }) => (kind === 'write' && keys[0]!.includes('/sent') ? 'fail' : undefined);
  await sends(phone, 'addCollection', entry(0));
  phone.store.intercept = () => {};
  await phone.start();
  await restore();
  await phone.sync();
  expect(await dairy.rows('collections')).toHaveLength(1);
});

/** The operator's edit to 11 litres is lost, and the partner's newer edit takes its `rev`. */
async function withReusedRev(secondEdit: (phone: Phone, id: string) => Promise<unknown>) {
  const { dairy, phone, entry, backUp } = await openRestorable();
  const partner = await Phone.of(dairy, await dairy.hire('chetan', 'owner'));
  const { id } = await sends(phone, 'addCollection', entry(0));
  await partner.sync();
  const restore = await backUp();
  await sends(phone, 'editCollection', { litres: '11', ifRev: 1 }, id);
  await secondEdit(phone, id);
  await restore();
  await sends(partner, 'editCollection', { litres: '20', ifRev: 1 }, id);
  await phone.sync();
  expect(await dairy.rows('collections')).toMatchObject([{ litres: 2000, rateOverride: null, rev: 2 }]);
  return { dairy, phone };
}

test.each([
  ['editCollection', { litres: '12' }],
  ['deleteCollection', {}],
] as const)('an unsent %s of a lost version conflicts with newer work of the same rev', async (mutation, body) => {
  const { phone } = await withReusedRev((by, targetId) => saved(by, mutation, { ...body, ifRev: 2 }, { targetId }));
  expect(refusalCodes(phone)).toEqual(['changed']);
});

test('a form that stayed open on a lost version conflicts with newer work of the same rev', async () => {
  let shown;
  const { dairy, phone } = await withReusedRev(async (by, id) => (shown = by.state.records.get('collections', id)));
  await saved(phone, 'editCollection', { litres: '12', ifRev: 2 }, aimAt(phone.local, shown));
  await phone.sync();
  expect(refusalCodes(phone)).toEqual(['changed']);
  expect(await dairy.rows('collections')).toMatchObject([{ litres: 2000 }]);
});

test('a lost edit of a lost version is not put back onto newer work of the same rev', async () => {
  const { dairy } = await withReusedRev((by, id) => sends(by, 'editCollection', { shift: 'evening', ifRev: 2 }, id));
  expect(await dairy.ask('GET', '/sync/restore')).toMatchObject({ refused: 2 });
});

test('a lost dispute comes back at its first amount, though a card was saved since', async () => {
  const { dairy, phone, partner, entry, restore } = await withPartner();
  await sends(phone, 'disputeEntry', { ...entry(0), entryId: randomUUID() });
  const disputes = await dairy.rows('disputes');
  await restore();
  await sends(partner, 'addRateCard', { ...CARD, baseRate: '50' });
  await phone.sync();
  expect(await dairy.rows('disputes')).toEqual(disputes);
});

test('writes that changed no row come back before one that followed them in the same instant', async () => {
  const { dairy, owner, partner, restore } = await withPartner();
  const { id: productId } = await sends(partner, 'addProduct', { name: 'Curd', unit: 'kg', lowStockThreshold: '0' });
  await sends(partner, 'addPrice', { productId, price: '60', effectiveFrom: dairy.today });
  const { id: customerId } = await sends(partner, 'addCustomer', { name: 'Meera', address: 'Station Road' });
  await saved(owner, 'addStandingOrders', { date: dairy.today });
  await sends(owner, 'addStandingOrders', { date: dairy.today });
  await sends(partner, 'addOrder', { customerId, date: dairy.today, lines: [{ productId, qty: '1' }] });
  await restore();
  for (const each of [partner, owner]) await each.sync();
  expect(await dairy.ask('GET', '/sync/restore')).toMatchObject({ waiting: 0, refused: 0 });
  expect(await dairy.rows('orders')).toHaveLength(1);
});

test('the lost deletion of an opening balance does not delete one that was brought in since', async () => {
  const { dairy, owner, partner, suppliers, restore } = await withPartner();
  const opening = { supplierId: suppliers[0], date: dairy.today };
  await sends(owner, 'openAccount', { ...opening, due: '70' });
  await sends(owner, 'deleteAccountItem', {}, (await dairy.rows('accountItems'))[0]!.id);
  await restore();
  await sends(partner, 'openAccount', { ...opening, due: '50' });
  await owner.sync();
  expect(await dairy.rows('accounts')).toMatchObject([{ due: 5000 }]);
});

test('nor does an unsent deletion', async () => {
  const { dairy, owner, partner, suppliers, restore } = await withPartner();
  const opening = { supplierId: suppliers[0], date: dairy.today };
  await sends(owner, 'openAccount', { ...opening, due: '70' });
  await saved(owner, 'deleteAccountItem', {}, { targetId: owner.rows('accountItems')[0]!.id });
  await restore();
  await sends(partner, 'openAccount', { ...opening, due: '50' });
  await owner.sync();
  expect(await dairy.rows('accounts')).toMatchObject([{ due: 5000 }]);
  expect(refusalCodes(owner)).toEqual(['changed']);
});

test('an unsent deletion waits for its lost entry, though no phone has told of the restore yet', async () => {
  const { dairy, phone, owner, entry, restore } = await withPartner();
  const { id } = await sends(phone, 'addCollection', entry(0));
  await owner.sync();
  await saved(owner, 'deleteCollection', { ifRev: 1 }, { targetId: id });
  // Signing out clears the cache, and with it the point of history that would show the restore.
  await owner.session.signOut();
  await restore();
  await owner.signIn(dairy.owner);
  await owner.sync();
  await resolveRefusals(owner.local);
  for (const each of [phone, owner]) await each.sync();
  expect(await dairy.everyRow('collections')).toMatchObject([{ id, deleted: true }]);
  expect(owner.state.writes).toEqual([]);
});
