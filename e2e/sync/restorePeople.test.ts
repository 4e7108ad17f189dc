import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { PASSWORD } from '../support/api';
import { Phone } from './support/phone';
import { does, made, openRestorable, wholeBusiness } from './support/restorable';
import { openShop, saved } from './support/scene';
import { MINUTE } from './support/server';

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

  test('somebody who was removed since the restore brings their writes back, though no other phone knows of it', async () => {
    const { dairy, phone, operator, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await does(phone, 'addCollection', entry(0));
    await restore();
    await dairy.ask('POST', `/members/${operator.memberId}/remove`, {});
    await phone.session.refresh();
    expect(await dairy.rows('collections')).toMatchObject([{ enteredBy: operator.memberId }]);
  });

  test('a removed member cannot make up a restore', async () => {
    const { dairy, phone, owner, operator, entry } = await openRestorable();
    await does(phone, 'addCollection', entry(0));
    await phone.local.remote.sentLog.setHead({ mark: '999.0123456789ab' });
    await does(owner, 'removeMember', {}, operator.memberId);
    await phone.session.refresh();
    await owner.sync();
    expect(owner.status.restore).toBeNull();
    expect(await dairy.rows('collections')).toHaveLength(1);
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
