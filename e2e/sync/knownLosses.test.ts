import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { clear, holdingReplies, loginPage, losingReplies, offline, on } from './support/network';
import { Phone } from './support/phone';
import { openScene, openShop, refusalCodes, saved, watch } from './support/scene';
import { HOUR } from './support/server';

describe('ways in which field apps have lost or doubled data', () => {
  test('1. the reply is lost and the write is sent twice more in parallel: one row, no conflict', async () => {
    const { dairy, phone, entry } = await openScene();
    await saved(phone, 'addCollection', entry(0));
    phone.network.weather = losingReplies;
    expect(await phone.sync()).toBe(false);
    expect(await dairy.rows('collections')).toHaveLength(1);

    const results: unknown[] = [];
    phone.network.weather = on('/sync/push', async (_, deliver) => {
      const replies: any[] = await Promise.all([deliver(), deliver()]);
      results.push(...replies.flatMap(({ body }) => body.results));
      return replies[1];
    });
    expect(await phone.sync()).toBe(true);
    expect(results).toEqual([{ status: 201, receipt: expect.any(String) }, results[0]]);
    expect(await dairy.rows('collections')).toHaveLength(1);
    expect(phone.state.writes).toEqual([]);
  });

  test('2. Save is tapped twice quickly: one entry', async () => {
    const { dairy, phone, entry } = await openScene();
    const body = entry(0);
    const taps = await Promise.all([body, body, entry(0)].map((it) => phone.local.save('addCollection', it)));
    expect(taps.map(({ ok }) => ok)).toEqual([true, false, false]);
    await phone.sync();
    expect(await dairy.rows('collections')).toHaveLength(1);
    expect(phone.state.writes).toEqual([]);
  });

  test('2. Save is tapped twice on a form with no slot to guard it: one write', async () => {
    const { dairy } = await openScene();
    const { productId, stockIn } = await openShop(dairy);
    const phone = await Phone.of(dairy, dairy.owner);
    const stock = watch(phone, stockIn);
    const adjustment = { id: randomUUID(), productId, change: '5', reason: 'Counted' };
    const batch = { id: randomUUID(), productId, date: dairy.today, milkLitresUsed: '9', qtyProduced: '1' };
    await saved(phone, 'adjustStock', adjustment);
    expect(await phone.local.save('adjustStock', adjustment)).toMatchObject({ error: { code: 'already_saved' } });
    await saved(phone, 'addBatch', batch);
    await phone.sync();
    expect(await phone.local.save('addBatch', batch)).toMatchObject({ error: { code: 'already_saved' } });
    expect(stock).toEqual([1000, 1500, 1600]);
  });

  test.each([
    ['edited', 'editCollection', { litres: '12' }, [1000, 1200], [1200]],
    ['deleted', 'deleteCollection', {}, [1000, 0], []],
  ] as const)('3. an entry is %s while its create is in flight', async (_, mutation, changes, totals, onServer) => {
    const { dairy, phone, entry } = await openScene();
    const { id } = await saved(phone, 'addCollection', entry(0));
    const shown = watch(phone);
    const line = holdingReplies();
    phone.network.weather = line.weather;
    const syncing = phone.sync();
    await line.arrived;
    await saved(phone, mutation, { ...changes, ifRev: 1 }, { targetId: id });
    line.release();
    await syncing;
    expect((await dairy.rows('collections')).map(({ litres }) => litres)).toEqual(onServer);
    expect(shown).toEqual(totals);
    expect(phone.state.writes).toEqual([]);
  });

  test('3. a write in flight cannot be discarded, since the server may have it', async () => {
    const { dairy, phone, entry } = await openScene();
    await saved(phone, 'addCollection', entry(0));
    phone.network.weather = losingReplies;
    await phone.sync();
    await phone.local.discard(phone.state.writes[0]!.id);
    expect(phone.state.writes).toHaveLength(1);
    expect(phone.rows('collections')).toEqual(await dairy.rows('collections'));
  });

  test('4. a supplier made offline is refused: their entry waits, and other entries sync', async () => {
    const { dairy, phone, entry } = await openScene();
    const supplier = await saved(phone, 'addSupplier', { id: randomUUID(), name: 'Ramesh', milkType: 'cow' });
    await saved(phone, 'addCollection', entry(supplier.id));
    const other = await saved(phone, 'addCollection', entry(0));
    await dairy.create('/suppliers', { id: supplier.id, name: 'Somebody else', milkType: 'cow' });

    expect(await phone.sync()).toBe(true);
    expect((await dairy.rows('collections')).map(({ id }) => id)).toEqual([other.id]);
    expect(phone.state.writes).toMatchObject([
      { mutation: 'addSupplier', refusal: { status: 409 } },
      { mutation: 'addCollection', outline: { names: { [supplier.id]: { name: 'Ramesh' } } } },
    ]);
    expect(refusalCodes(phone)).toEqual(['already_exists']);
  });

  test('5. a cold start with 40 waiting, an expired token and no signal: recording works, and all sync', async () => {
    const { dairy, phone, entry } = await openScene(41);
    phone.network.weather = offline;
    for (let index = 0; index < 40; index++) await saved(phone, 'addCollection', entry(index));
    dairy.time += 3 * HOUR;
    await phone.start();
    expect(await phone.sync()).toBe(false);
    expect(await saved(phone, 'addCollection', entry(40))).toMatchObject({ amount: 42_000 });

    phone.network.weather = clear;
    expect(await phone.sync()).toBe(true);
    expect(phone.network.requests.filter(({ url }) => url.endsWith('/auth/refresh'))).toHaveLength(1);
    expect(await dairy.rows('collections')).toHaveLength(41);
    expect(phone.state.writes).toEqual([]);
  });

  test('6. the reply to a refresh is lost: the user stays signed in', async () => {
    const { dairy, phone, entry } = await openScene();
    dairy.time += 3 * HOUR;
    await saved(phone, 'addCollection', entry(0));
    phone.network.weather = on('/auth/refresh', losingReplies);
    expect(await phone.sync()).toBe(false);
    await phone.start();
    phone.network.weather = clear;
    expect(await phone.sync()).toBe(true);
    expect(await dairy.rows('collections')).toHaveLength(1);
  });

  test('7. a Wi-Fi login page answers 200 with HTML: nothing leaves the queue', async () => {
    const { dairy, phone, entry } = await openScene();
    await saved(phone, 'addCollection', entry(0));
    phone.network.weather = loginPage;
    expect(await phone.sync()).toBe(false);
    expect(phone.state.accepted.size).toBe(0);
    expect(phone.status.problem).toContain('Wi-Fi may need a login');
    await phone.start();
    expect(phone.state.writes).toHaveLength(1);
    phone.network.weather = clear;
    await phone.sync();
    expect(await dairy.rows('collections')).toHaveLength(1);
  });

  test('8. one operator signs out with unsent entries: the next neither sees nor sends them', async () => {
    const { dairy, phone, entry, operator } = await openScene();
    await saved(phone, 'addCollection', entry(0));
    await phone.session.signOut();
    await phone.signIn(await dairy.hire('dinesh', 'operator'));
    await phone.sync();
    expect(phone.state.writes).toEqual([]);
    expect(phone.rows('collections')).toEqual([]);
    expect(phone.network.pushes).toEqual([]);

    await phone.session.signOut();
    await phone.signIn(operator);
    await phone.sync();
    expect(await dairy.rows('collections')).toMatchObject([{ enteredBy: operator.memberId }]);
  });
});
