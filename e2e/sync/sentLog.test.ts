import { addDays } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { clear, offline, on } from './support/network';
import { Phone } from './support/phone';
import { does, openRestorable } from './support/restorable';
import { saved, watch } from './support/scene';
import { DAY } from './support/server';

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

  test('a phone that hears of a restore in the midst of its first download finishes it', async () => {
    const { dairy, phone, entry, backUp } = await openRestorable();
    await dairy.create('/collections', entry(0, { date: addDays(dairy.today, -1) }));
    const newPhone = new Phone(dairy);
    await newPhone.start();
    let pulls = 0;
    const pulling = (most) => on('/sync/pull', (...call) => (++pulls > most ? offline : clear)(...call));
    newPhone.network.weather = pulling(1);
    await newPhone.signIn(dairy.owner);
    await newPhone.sync();
    const restore = await backUp();
    await dairy.create('/collections', entry(1));
    await phone.sync();
    await restore();
    await phone.sync();
    newPhone.network.weather = pulling(10);
    expect(await newPhone.sync()).toBe(true);
    expect(newPhone.rows('collections')).toHaveLength(1);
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
