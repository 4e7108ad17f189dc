import { codeReply, dayOf, teamMember } from '@dairy/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { accept, remove, setRole, times, WRONG_CODE } from './support/accounts';
import { refusal, statusesOf } from './support/client';
import { addCard, addFarmer, entryFor, openShop, posting } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { HOUR, startServer } from './support/server';

let server, guest;
beforeAll(async () => {
  server = await startServer({ throttle: { perAddress: 3, overall: 6 }, trustProxy: '127.0.0.1' });
  ({ guest } = server);
});
afterAll(cleanUpAll);

const invite = (owner, { login }) => owner.ok('POST', '/invites', { login, name: 'Vijay', role: 'operator' });

describe('an invite', () => {
  it('works once, and only for its login', async () => {
    const [owner, user, other] = [await guest.startBusiness(), await guest.signUp(), await guest.signUp()];
    const { code } = codeReply.parse(await invite(owner, user));
    expect(await accept(other, code)).toMatchObject(WRONG_CODE);
    const { body } = await accept(user, ` ${code.toLowerCase()} `);
    expect(body).toMatchObject({ member: { role: 'operator', name: 'Vijay' }, business: owner.business });
    await remove(owner, body);
    expect(await accept(user, code)).toMatchObject(WRONG_CODE);
  });

  it('lasts 7 days', async () => {
    const [owner, early, late] = [await guest.startBusiness(), await guest.signUp(), await guest.signUp()];
    const [first, second] = [await invite(owner, early), await invite(owner, late)];
    server.time += 7 * 24 * HOUR - 1;
    await Promise.all([early.refresh(), late.refresh()]);
    expect((await accept(early, first.code)).status).toBe(200);
    server.time += 1;
    expect(await accept(late, second.code)).toMatchObject(WRONG_CODE);
  });

  it('waits while its user is in another business', async () => {
    const [owner, rival] = [await guest.startBusiness(), await guest.startBusiness()];
    const user = await rival.hire('delivery');
    const { code } = await invite(owner, user);
    expect(await accept(user, code)).toMatchObject(refusal(409, 'already_a_member'));
    await remove(rival, user);
    expect((await accept(user, code)).body.business).toEqual(owner.business);
  });

  it('is listed until it is accepted, cancelled or out of date', async () => {
    const [owner, rival] = [await guest.startBusiness(), await guest.startBusiness()];
    const [joins, cancelled, slow] = await times(3, () => guest.signUp());
    const [first, second] = [await invite(owner, joins), await invite(owner, cancelled), await invite(owner, slow)];
    await rival.ok('POST', '/invites/cancel', { login: slow.login });
    expect([(await owner.list('/invites')).length, await rival.list('/invites')]).toEqual([3, []]);
    await accept(joins, first.code);
    expect((await owner.ok('POST', '/invites/cancel', { login: cancelled.login })).items).toEqual([
      { login: slow.login, name: 'Vijay', role: 'operator', expiresAt: first.expiresAt },
    ]);
    expect(await accept(cancelled, second.code)).toMatchObject(WRONG_CODE);
    server.time += 7 * 24 * HOUR;
    await owner.refresh();
    expect(await owner.list('/invites')).toEqual([]);
  });

  it.each([remove, setRole])('dies when its maker is no longer an owner (%#)', async (demote) => {
    const [owner, user] = [await guest.startBusiness(), await guest.signUp()];
    const partner = await owner.hire('owner');
    const { code } = await invite(partner, user);
    await demote(owner, partner, 'operator');
    expect(await accept(user, code)).toMatchObject(WRONG_CODE);
  });
});

describe('a business', () => {
  it('can be renamed by its owner, and so can each person by themselves', async () => {
    const owner = await guest.startBusiness();
    const operator = await owner.hire('operator');
    await owner.ok('PATCH', '/business', { name: 'गोकुल', city: 'Nadiad' });
    expect(await operator.ok('PATCH', '/me', { name: 'Meena' })).toMatchObject({
      user: { name: 'Meena' },
      business: { name: 'गोकुल', city: 'Nadiad' },
    });
    expect(await owner.get(`/members/${operator.member.id}`)).toMatchObject({ name: 'Meena' });
  });

  it('that was made by mistake can be given up, to join another', async () => {
    const [owner, mistaken] = [await guest.startBusiness(), await guest.startBusiness()];
    await addCard(mistaken);
    const { code } = await invite(owner, mistaken);
    expect(await mistaken.ok('DELETE', '/business')).toMatchObject({ member: null, business: null });
    expect((await accept(mistaken, code)).body.business).toEqual(owner.business);
  });

  it('cannot be given up with records or a team', async () => {
    const owner = await guest.startBusiness();
    await owner.hire('operator');
    expect(await owner.send('DELETE', '/business')).toMatchObject(refusal(422, 'has_members'));
    await addFarmer(owner);
    expect(await owner.send('DELETE', '/business')).toMatchObject(refusal(422, 'has_records'));
  });
});

describe('a change of role', () => {
  const rehire = async (owner, staff, role) => [await remove(owner, staff), await owner.hire(role, staff)];

  it('holds at once, reopens a driver’s orders, and leaves an owner', async () => {
    const owner = await guest.startBusiness();
    const driver = await owner.hire('delivery');
    await (await openShop(owner)).stop(driver);
    expect(await setRole(owner, owner, 'operator')).toMatchObject(refusal(422, 'last_owner'));
    await setRole(owner, driver, 'owner');
    expect(await owner.list('/orders')).toMatchObject([{ status: 'assigned' }]);
    await setRole(owner, driver, 'operator');
    expect(await driver.get('/me')).toMatchObject({ member: { role: 'operator' } });
    expect(await owner.list('/orders')).toMatchObject([{ status: 'open' }]);
  });

  it.each([setRole, rehire])('takes the entries made before it, for 30 days, and none after (%#)', async (change) => {
    const owner = await guest.startBusiness();
    const staff = await owner.hire('operator');
    const date = dayOf(server.time);
    const entry = async () => ({
      ...posting('/collections', entryFor((await addFarmer(owner)).id, { date })),
      madeAt: new Date(server.time).toISOString(),
    });
    const [early, forgotten] = [await entry(), await entry()];
    server.time += 1;
    await change(owner, staff, 'delivery');
    expect(statusesOf(await staff.push([early, await entry()]))).toEqual([201, 403]);
    expect(await owner.list('/collections')).toMatchObject([{ enteredBy: staff.member.id }]);
    server.time += 30 * 24 * HOUR;
    await staff.refresh();
    expect(statusesOf(await staff.push([forgotten]))).toEqual([403]);
  });

  it('leaves a former owner no way back by an earlier time', async () => {
    const owner = await guest.startBusiness();
    const partner = await owner.hire('owner');
    const madeAt = new Date(server.time++).toISOString();
    await setRole(owner, partner, 'operator');
    const write = { ...posting(`/members/${partner.member.id}/role`, { role: 'owner' }), madeAt };
    expect(statusesOf(await partner.push([write]))).toEqual([403]);
  });
});

describe('the team', () => {
  it('loses a member at once, reopens their orders, and gives them their id back later', async () => {
    const owner = await guest.startBusiness();
    const driver = await owner.hire('delivery');
    const { id } = driver.member;
    await (await openShop(owner)).stop(driver);
    // The second is a caller that did not get the first reply.
    for (const { body } of [await remove(owner, driver), await remove(owner, driver)])
      expect(body).toMatchObject({ id, active: false });
    expect(await driver.send('GET', '/sync/pull')).toMatchObject(refusal(403, 'not_a_member'));
    expect(await driver.get('/me')).toMatchObject({ member: null, business: null });
    expect(await owner.list('/orders')).toMatchObject([{ status: 'open' }]);
    expect((await owner.hire('operator', driver)).member).toMatchObject({ id, role: 'operator' });
  });

  it('keeps an owner, even when two remove each other at once', async () => {
    const owner = await guest.startBusiness();
    expect(await remove(owner, owner)).toMatchObject(refusal(422, 'last_owner'));
    const partner = await owner.hire('owner');
    expect(statusesOf(await Promise.all([remove(owner, partner), remove(partner, owner)])).sort()).toEqual([200, 403]);
  });

  it('shows each login and last sync, without making a change of it', async () => {
    const owner = await guest.startBusiness();
    const operator = await owner.hire('operator');
    const { mark } = await owner.get('/dashboard');
    await operator.get('/sync/pull');
    server.time += 15_000;
    await operator.push([]);
    expect((await owner.list('/members')).map((member) => teamMember.parse(member))).toMatchObject([
      { login: owner.login, lastSyncAt: null },
      { login: operator.login, lastSyncAt: new Date(server.time).toISOString() },
    ]);
    expect((await owner.get('/dashboard')).mark).toBe(mark);
  });
});
