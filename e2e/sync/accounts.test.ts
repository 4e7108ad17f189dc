import { describe, expect, test } from 'vitest';
import { isAccepted, readInviteLink, writeInviteLink } from '@/src/auth/inviteLink';
import { PASSWORD } from '../support/api';
import { clear, losingReplies, offline, on } from './support/network';
import { Phone } from './support/phone';
import { openRestorable, wholeBusiness } from './support/restorable';
import { openDairy, openScene, saved } from './support/scene';
import { ADDRESS, HOUR } from './support/server';

const meOn = (phone) => phone.session.state.getState().me;
const ask = (phone, method, path, body?) =>
  phone.session.state
    .getState()
    .client.call(method, path, { safeParse: (data) => ({ success: true, data }) }, { body });

async function newPhone(dairy) {
  const phone = new Phone(dairy);
  await phone.start();
  return phone;
}

/** The first try reaches the server and hears nothing. */
async function twice(phone, path, act) {
  phone.network.weather = on(path, losingReplies);
  await expect(act()).rejects.toMatchObject({ kind: 'timeout' });
  phone.network.weather = clear;
  await act();
}

describe('trying again after a lost reply', () => {
  const details = { name: 'Meena', login: '9123456789', password: PASSWORD };

  test('signs up, makes a business and gives it up', async () => {
    const phone = await newPhone(await openDairy());
    await twice(phone, '/auth/signup', () => phone.session.enter('/auth/signup', details));
    await twice(phone, '/business', () => phone.session.join('/business', { name: 'Mistake', city: 'Anand' }));
    expect(meOn(phone).business.name).toBe('Mistake');
    await twice(phone, '/business', () => phone.session.giveUp());
    expect(meOn(phone)).toMatchObject({ user: { name: 'Meena' }, business: null });
  });

  test('resets a password, though a used code sets no other', async () => {
    const { dairy, operator, phone: old } = await openScene();
    const [owner, phone] = [await Phone.of(dairy, dairy.owner), await newPhone(dairy)];
    const { code } = await ask(owner, 'POST', `/members/${meOn(old).member.id}/reset-code`);
    const reset = (password) => phone.session.enter('/auth/reset', { login: operator.login, code, password });
    await twice(phone, '/auth/reset', () => reset('ghee at noon'));
    expect(meOn(phone).user.login).toBe(operator.login);
    await expect(reset('curd at dusk')).rejects.toMatchObject({ refused: { error: { code: 'wrong_code' } } });
  });
});

test('a business is not given up while a record waits on the phone', async () => {
  const dairy = await openDairy();
  const phone = await Phone.of(dairy, dairy.owner);
  await saved(phone, 'addSupplier', { id: crypto.randomUUID(), name: 'Ram', milkType: 'cow' });
  await expect(phone.session.giveUp()).rejects.toMatchObject({ refused: { error: { code: 'has_records' } } });
});

test('a sign-out with no signal keeps no token, and ends the session once there is signal', async () => {
  const { dairy, phone } = await openScene();
  const { refreshToken } = JSON.parse([...phone.secrets.values()][0]!);
  const request = { method: 'POST', url: `${ADDRESS}/auth/refresh`, headers: {}, body: { refreshToken } } as any;
  phone.network.weather = offline;
  await phone.session.signOut();
  await phone.start();
  const store = phone.session.device.store;
  const stored = async () =>
    JSON.stringify([await store.multiGet([...(await store.getAllKeys())]), [...phone.secrets]]);
  expect(await stored()).not.toContain(refreshToken);
  expect((await dairy.answer(request)).status).toBe(200);
  phone.network.weather = clear;
  await phone.session.finishSignOuts();
  expect((await dairy.answer(request)).status).toBe(401);
  expect(await stored()).not.toContain('signOut');
});

test('an operator who is made a driver loses none of the entries that wait on the phone', async () => {
  const { dairy, phone, entry } = await openScene();
  const made = await saved(phone, 'addCollection', entry(0));
  await saved(phone, 'editCollection', { litres: '12' }, { targetId: made.id });
  dairy.time += HOUR;
  const targetId = meOn(phone).member.id;
  await saved(await Phone.of(dairy, dairy.owner), 'changeRole', { role: 'delivery' }, { targetId });
  await phone.session.refresh();
  expect(phone.local.actor.role).toBe('delivery');
  expect(await phone.sync()).toBe(true);
  expect(phone.state.writes).toEqual([]);
  expect(await dairy.rows('collections')).toMatchObject([{ id: made.id, enteredBy: targetId, rev: 2 }]);
});

test('new names reach a phone without closing its work', async () => {
  const { dairy, phone } = await openScene();
  const { work } = phone;
  await (await Phone.of(dairy, dairy.owner)).session.edit('/business', { name: 'गोकुल', city: 'Nadiad' });
  await phone.session.refresh();
  expect(phone.work).toBe(work);
  await phone.start();
  expect(meOn(phone).business).toMatchObject({ name: 'गोकुल', city: 'Nadiad' });
});

test('an invite’s link carries its details after the #, and knows when it has been used', () => {
  const invite = { address: ADDRESS, to: '0a1b2c3d', name: 'मीना & <b>#', login: 'a+b@example.com', code: 'ABCD2345' };
  const link = writeInviteLink(invite);
  expect(link.split('#')[0]).toBe(`${ADDRESS}/app/`);
  expect(readInviteLink(link)).toEqual(invite);
  expect([readInviteLink(ADDRESS), readInviteLink(link.replace('code', 'kode'))]).toEqual([undefined, undefined]);
  const me = (id) => ({ user: { login: invite.login }, business: { id } }) as any;
  expect([me('0a1b2c3d-1'), me('ffffffff-1'), null].map((it) => isAccepted(invite, it))).toEqual([true, false, false]);
});

describe('after a restore', () => {
  test.each([
    ['owner', 'operator'],
    ['operator', 'owner'],
  ])('a role is changed again, and the work done before it comes back: %s first, then %s', async (...order) => {
    const { dairy, phone, owner, operator, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await saved(phone, 'addCollection', entry(0));
    await phone.sync();
    await saved(phone, 'addCollection', entry(1));
    dairy.time += HOUR;
    await saved(owner, 'changeRole', { role: 'delivery' }, { targetId: operator.memberId });
    await owner.sync();
    await phone.session.refresh();
    const before = await wholeBusiness(dairy);

    await restore();
    for (const who of [...order, ...order]) {
      const each = { owner, operator: phone }[who];
      await each.session.refresh();
      await each.sync();
    }
    expect((await wholeBusiness(dairy)).members).toEqual(before.members);
    expect(await dairy.rows('collections')).toMatchObject(Array(2).fill({ enteredBy: operator.memberId }));
    expect([phone.local.actor.role, phone.state.writes, phone.rows('collections')]).toEqual(['delivery', [], []]);
  });

  test('an owner who was made an operator does not get the role back, nor a removed one their place', async () => {
    const { dairy, owner, backUp } = await openRestorable();
    const [demoted, removed] = [await dairy.hire('dev', 'owner'), await dairy.hire('esha', 'owner')];
    const phones = [await Phone.of(dairy, demoted), await Phone.of(dairy, removed)];
    const restore = await backUp();
    await owner.sync();
    await saved(owner, 'changeRole', { role: 'operator' }, { targetId: demoted.memberId });
    await saved(owner, 'removeMember', {}, { targetId: removed.memberId });
    await owner.sync();

    await restore();
    await owner.sync();
    for (const phone of phones) await phone.session.refresh();
    expect(phones.map((phone) => meOn(phone).member?.role)).toEqual(['operator', undefined]);
  });
});
