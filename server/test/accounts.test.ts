import { meReply } from '@dairy/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { accept, remove, setRole, times, WRONG_CODE } from './support/accounts';
import { Client, freshLogin, PASSWORD, refusal, statusesOf } from './support/client';
import { cleanUpAll } from './support/databases';
import { HOUR, startServer } from './support/server';

let server, guest;
beforeAll(async () => {
  server = await startServer({ throttle: { perAddress: 3, overall: 6 }, trustProxy: '127.0.0.1' });
  ({ guest } = server);
});
afterAll(cleanUpAll);

const SIGNED_OUT = refusal(401, 'signed_out');
const renew = ({ refreshToken }) => guest.send('POST', '/auth/refresh', { refreshToken });
const secondPhone = async ({ login }) => new Client(guest.transport, (await guest.signIn(login)).body);
const resetCode = (owner, { member }) => owner.send('POST', `/members/${member.id}/reset-code`);
const reset = ({ login }, code) => guest.send('POST', '/auth/reset', { login, code, password: 'new password' });

describe('signing up and in', () => {
  it('takes every spelling of a number as one login', async () => {
    const user = await guest.signUp('+91 91234-56789');
    expect(await user.get('/me')).toMatchObject({ user: { login: '9123456789' }, member: null, business: null });
    expect((await guest.signIn('09123456789')).status).toBe(200);
    const again = await guest.send('POST', '/auth/signup', { login: '9123456789', password: PASSWORD, name: 'B' });
    expect(again).toMatchObject(refusal(409, 'login_taken', 'login'));
  });

  it('makes one account and one business from calls that race', async () => {
    const details = { login: freshLogin(), password: PASSWORD, name: 'B' };
    expect(statusesOf(await times(3, () => guest.send('POST', '/auth/signup', details))).sort()).toEqual([
      200, 409, 409,
    ]);
    const user = await secondPhone(details);
    const made = await times(3, () => user.send('POST', '/business', { name: 'Gokul', city: 'Anand' }));
    expect(statusesOf(made).sort()).toEqual([200, 409, 409]);
    expect(meReply.parse(await user.get('/me'))).toMatchObject({
      member: { role: 'owner' },
      business: { milkUnit: 'litre' },
    });
  });

  it('names the field at fault, and does not say whether a login exists', async () => {
    const short = await guest.send('POST', '/auth/signup', { login: freshLogin(), password: 'seven77', name: 'B' });
    expect(short).toMatchObject(refusal(422, 'bad_value', 'password'));
    const wrong = await guest.signIn((await guest.signUp()).login, 'sour milk');
    expect(wrong).toMatchObject(refusal(401, 'wrong_credentials', 'password'));
    expect((await guest.signIn(freshLogin())).body).toEqual(wrong.body);
  });
});

describe('a session', () => {
  it('needs a refresh after an hour, which can be sent twice', async () => {
    const user = await guest.signUp();
    server.time += HOUR;
    expect(await user.send('GET', '/me')).toMatchObject(SIGNED_OUT);
    for (const { body } of [await renew(user), await renew(user)]) await new Client(guest.transport, body).get('/me');
  });

  it('lasts while it is used, and not for ever unused', async () => {
    const [used, unused] = [await guest.signUp(), await guest.signUp()];
    for (let year = 0; year < 2; year++) {
      server.time += 365 * 24 * HOUR;
      await used.refresh();
    }
    expect(await renew(unused)).toMatchObject(SIGNED_OUT);
  });

  it('ends at sign-out, access token and all, and leaves other phones alone', async () => {
    const user = await guest.signUp();
    const other = await secondPhone(user);
    await guest.ok('POST', '/auth/signout', { refreshToken: user.refreshToken });
    expect(await user.send('GET', '/me')).toMatchObject(SIGNED_OUT);
    expect(await renew(user)).toMatchObject(SIGNED_OUT);
    await other.get('/me');
  });

  it('is ended by its id, which opens nothing', async () => {
    const user = await guest.signUp();
    expect(await renew({ refreshToken: user.sessionId })).toMatchObject(SIGNED_OUT);
    expect(await guest.send('POST', '/auth/signout', {})).toMatchObject(refusal(422, 'bad_value', 'refreshToken'));
    await guest.ok('POST', '/auth/signout', { sessionId: user.sessionId });
    expect(await renew(user)).toMatchObject(SIGNED_OUT);
  });

  it('ends on other phones when the password changes', async () => {
    const user = await guest.signUp();
    const other = await secondPhone(user);
    const change = (password) => user.send('POST', '/auth/password', { password, newPassword: 'new password' });
    expect(await change('sour milk')).toMatchObject(refusal(422, 'wrong_password', 'password'));
    // The second is a phone that did not get the first reply.
    expect(statusesOf([await change(PASSWORD), await change(PASSWORD)])).toEqual([204, 204]);
    await user.get('/me');
    expect(await other.send('GET', '/me')).toMatchObject(SIGNED_OUT);
    expect(statusesOf([await guest.signIn(user.login), await guest.signIn(user.login, 'new password')])).toEqual([
      401, 200,
    ]);
  });
});

describe('a reset code', () => {
  it('sets a password once, and ends every session', async () => {
    const owner = await guest.startBusiness();
    const staff = await owner.hire('operator');
    const { code } = (await resetCode(owner, staff)).body;
    expect(await reset(owner, code)).toMatchObject(WRONG_CODE);
    await new Client(guest.transport, (await reset(staff, code)).body).get('/suppliers');
    expect(await renew(staff)).toMatchObject(SIGNED_OUT);
    expect(await reset(staff, code)).toMatchObject(WRONG_CODE);
    expect((await guest.signIn(staff.login, 'new password')).status).toBe(200);
  });

  it('is void once its member is an owner, or its issuer is not', async () => {
    const owner = await guest.startBusiness();
    const [partner, risen, staff] = [
      await owner.hire('owner'),
      await owner.hire('operator'),
      await owner.hire('operator'),
    ];
    const codes = [(await resetCode(owner, risen)).body.code, (await resetCode(partner, staff)).body.code];
    await setRole(owner, risen, 'owner');
    await setRole(owner, partner, 'operator');
    expect([await reset(risen, codes[0]), await reset(staff, codes[1])]).toMatchObject([WRONG_CODE, WRONG_CODE]);
  });

  it('is not for owners, and is void after a day or once its member has left', async () => {
    const owner = await guest.startBusiness();
    expect(await resetCode(owner, await owner.hire('owner'))).toMatchObject(refusal(422, 'is_an_owner'));
    const [leaver, slow] = [await owner.hire('operator'), await owner.hire('operator')];
    const codes = [(await resetCode(owner, leaver)).body.code, (await resetCode(owner, slow)).body.code];
    await remove(owner, leaver);
    expect((await resetCode(owner, leaver)).status).toBe(404);
    expect(await reset(leaver, codes[0])).toMatchObject(WRONG_CODE);
    server.time += 24 * HOUR;
    expect(await reset(slow, codes[1])).toMatchObject(WRONG_CODE);
  });
});

describe('throttling', () => {
  const from = (address) => ({ 'x-forwarded-for': address });

  it('never counts successes', async () => {
    const { login } = await guest.signUp();
    expect(statusesOf(await times(12, () => guest.signIn(login)))).toEqual(Array(12).fill(200));
  });

  it('stops a burst of wrong passwords for a while, and nobody else at that address', async () => {
    const [{ login }, neighbour] = [await guest.signUp(), await guest.signUp()];
    expect(statusesOf(await times(5, () => guest.signIn(login, 'guess'))).sort()).toEqual([401, 401, 401, 429, 429]);
    expect(await guest.signIn(login)).toMatchObject({
      ...refusal(429, 'too_many_tries'),
      headers: { 'retry-after': '900' },
    });
    expect((await guest.signIn(neighbour.login)).status).toBe(200);
    expect((await guest.signIn(login, PASSWORD, from('192.0.2.1'))).status).toBe(200);
    server.time += HOUR / 4;
    expect((await guest.signIn(login)).status).toBe(200);
  });

  it('stops guesses spread over many addresses', async () => {
    const answers = await times(7, (index) => guest.signIn('9000000001', 'guess', from(`192.0.2.${index}`)));
    expect(statusesOf(answers).sort()).toEqual([...Array(6).fill(401), 429]);
  });

  it('believes a forwarded address only from a named proxy', async () => {
    const { guest: direct } = await startServer({ throttle: { perAddress: 1 } });
    const answers = await times(2, (index) => direct.signIn('9000000001', 'guess', from(`192.0.2.${index}`)));
    expect(statusesOf(answers).sort()).toEqual([401, 429]);
  });

  it.each([accept, reset])('stops wrong codes (%#)', async (guess) => {
    const user = await guest.signUp();
    expect(statusesOf(await times(4, () => guess(user, 'AAAAAAAA'))).sort()).toEqual([422, 422, 422, 429]);
  });
});
