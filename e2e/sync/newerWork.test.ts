// Work that is done after a restore, before every phone has returned.
import { cardInEffect } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { resolveRefusals } from '@/src/offline/conflicts';
import { Phone } from './support/phone';
import { openRestorable } from './support/restorable';
import { CARD, refusalCodes, saved } from './support/scene';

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
