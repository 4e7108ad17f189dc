import { FIRST_DAY, fromApi, isUnsettled, PROTOCOL, pullReply, unpackRows } from '@dairy/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { refusal } from './support/client';
import { addCard, addFarmer, daysAgo, entryFor, fillHistory, openShop, posting, wholeBusiness } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { HOUR, startServer, TODAY } from './support/server';

let server, guest;
beforeAll(async () => {
  server = await startServer();
  ({ guest } = server);
});
afterAll(cleanUpAll);

const pull = async (user, query) => pullReply.parse(await user.get('/sync/pull', query));
const rowsIn = (page, table) => (page.tables[table] ? unpackRows(table, page.tables[table]) : []);
const idsOf = (rows) => rows.map(({ id }) => id).sort();
const idsIn = (page, table) => idsOf(rowsIn(page, table));

describe('a first page', () => {
  it('is the last when nothing is older', async () => {
    const { owner } = await wholeBusiness(guest);
    const flags = {
      floor: FIRST_DAY,
      more: false,
      restored: false,
      role: 'owner',
      now: server.time,
      protocol: PROTOCOL,
    };
    const first = await pull(owner);
    expect(first).toMatchObject({ ...flags, replace: true });
    expect(await pull(owner, { since: first.cursor })).toEqual({
      ...flags,
      replace: false,
      cursor: first.cursor,
      tables: {},
    });
  });

  it('has deleted suppliers, and of older days only what is unsettled', async () => {
    const owner = await guest.startBusiness();
    const gone = await addFarmer(owner);
    await owner.ok('DELETE', `/suppliers/${gone.id}`);
    const shop = await openShop(owner);
    await shop.order(daysAgo(90));
    await owner.ok('POST', `/orders/${(await shop.order(daysAgo(90))).id}/cancel`);
    for (const [outcome, payMethod] of [
      [],
      ['failed'],
      ['delivered'],
      ['delivered', 'credit'],
      ['delivered', 'cash'],
    ]) {
      const stop = await shop.stop(owner, daysAgo(90));
      if (outcome) await owner.ok('POST', `/assignments/${stop.id}/outcome`, { outcome, reason: 'Away' });
      if (payMethod) await owner.ok('POST', `/orders/${stop.orderId}/sale`, { payMethod });
    }
    const page = await pull(owner, { keep: daysAgo(35) });
    expect(page).toMatchObject({ floor: daysAgo(35), more: false });
    expect(rowsIn(page, 'suppliers')).toMatchObject([{ id: gone.id, name: 'Ram', deleted: true }]);
    for (const [table, count] of Object.entries({ orders: 3, assignments: 1 })) {
      const unsettled = (await owner.list(`/${table}`)).filter((row) => isUnsettled(table, fromApi(table, row)));
      expect(unsettled).toHaveLength(count);
      expect(idsIn(page, table)).toEqual(idsOf(unsettled));
    }
  });

  it('gives an operator the counter’s tables and the team’s names', async () => {
    const page = await pull((await wholeBusiness(guest)).operator);
    expect(Object.keys(page.tables)).toEqual([
      'members',
      'suppliers',
      'rateCards',
      'collections',
      'measuring',
      'disputes',
    ]);
    expect(page.tables.members.columns).not.toHaveProperty('userId');
  });

  it('comes again after a change of role', async () => {
    const { owner, operator } = await wholeBusiness(guest);
    const { cursor } = await pull(operator);
    await owner.ok('DELETE', `/members/${operator.member.id}`);
    await owner.hire('owner', operator);
    expect(await pull(operator, { since: cursor })).toMatchObject({ replace: true, restored: false, role: 'owner' });
  });
});

describe('a long history', () => {
  let owner, entries;
  beforeAll(async () => {
    owner = await guest.startBusiness();
    await addCard(owner);
    entries = await fillHistory(owner, 240, 35, { rateOverride: null });
  }, 120_000);
  const between = (newest, oldest) =>
    idsOf(entries.filter(({ date }) => date <= daysAgo(newest) && date >= daysAgo(oldest)));

  it('comes newest first, in whole days, and the last ten by themselves', async () => {
    const first = await pull(owner);
    expect([first.floor, first.more, idsIn(first, 'collections')]).toEqual([TODAY, true, []]);
    const second = await pull(owner, { since: first.cursor });
    expect([second.floor, second.more, second.replace]).toEqual([daysAgo(9), true, false]);
    expect(idsIn(second, 'collections')).toEqual(between(1, 9));
    const third = await pull(owner, { since: second.cursor });
    expect([third.floor, third.more]).toEqual([FIRST_DAY, false]);
    expect(idsIn(third, 'collections')).toEqual(between(10, 35));
  });

  it('stops at `keep`, and starts from the phone’s own floor', async () => {
    const page = await pull(owner, { since: (await pull(owner)).cursor, floor: daysAgo(3), keep: daysAgo(5) });
    expect([page.floor, page.more, idsIn(page, 'collections')]).toEqual([daysAgo(5), false, between(4, 5)]);
    expect(await pull(owner, { since: page.cursor, keep: daysAgo(4) })).toMatchObject({
      floor: daysAgo(5),
      more: false,
    });
  });

  it('adds up in a report that takes several steps, and that writes made meanwhile do not tear', async () => {
    const moved = entries[0];
    const [report] = await Promise.all([
      owner.get('/reports/collections', { from: daysAgo(40), to: TODAY }),
      owner.ok('PATCH', `/collections/${moved.id}`, { date: daysAgo(36) }),
    ]);
    await owner.ok('PATCH', `/collections/${moved.id}`, { date: moved.date });
    expect(report.totals).toMatchObject({ entries: 8400, litres: '84000.00', amount: '3528000.00', fatPct: '4.5' });
    expect(report.suppliers.map(({ amount }) => amount)).toEqual(Array(240).fill('14700.00'));
  });

  it('is replaced when more has changed than a page should hold', async () => {
    const { cursor } = await pull(owner);
    await addCard(owner, '41');
    await owner.ok('POST', '/collections/reprice', {
      from: daysAgo(35),
      to: TODAY,
      entries: 8400,
      difference: '84000',
    });
    expect(await pull(owner, { since: cursor })).toMatchObject({ replace: true, restored: false, floor: TODAY });
  });
});

describe('a later page', () => {
  it('has every change once, whatever its date, and deletions with their values', async () => {
    const owner = await guest.startBusiness();
    const [yesterday, , old] = await fillHistory(owner, 1, 3);
    const { cursor } = await pull(owner);
    await owner.ok('PATCH', `/collections/${yesterday.id}`, { litres: '7' });
    await owner.ok('DELETE', `/collections/${old.id}`);
    expect(rowsIn(await pull(owner, { since: cursor, keep: daysAgo(1) }), 'collections')).toMatchObject([
      { id: yesterday.id, litres: 700 },
      { id: old.id, date: old.date, deleted: true },
    ]);
  });

  it('starts afresh from a cursor that the server never gave, and refuses such a mark before writing', async () => {
    const { owner, ids } = await wholeBusiness(guest);
    const { mark } = await owner.get('/dashboard');
    const lost = mark.replace(/\..*/, '.000000000000');
    for (const since of [`${lost}.owner.${TODAY}`, 'nonsense']) {
      expect(await pull(owner, { since })).toMatchObject({ restored: true, replace: true });
    }
    const writes = [{ key: ids.income, ...posting('/collections', entryFor(ids.suppliers, { shift: 'evening' })) }];
    expect(await owner.send('POST', '/sync/push', { writes, mark: lost })).toMatchObject(
      refusal(409, 'history_changed'),
    );
    expect(await owner.send('GET', `/sync/pull?mark=${lost}`)).toMatchObject(refusal(409, 'history_changed'));
    expect(await owner.list('/collections')).toHaveLength(2);
    const pushed = await owner.ok('POST', '/sync/push', { writes, mark });
    expect(idsIn(await pull(owner, { mark: pushed.mark }), 'collections')).toHaveLength(3);
  });
});

describe('delivery staff', () => {
  async function twoDrivers() {
    const owner = await guest.startBusiness();
    const [driver, other] = [await owner.hire('delivery'), await owner.hire('delivery')];
    return { owner, driver, other, shop: await openShop(owner), otherShop: await openShop(owner) };
  }

  it('get only their own stops, without what is the owner’s to know', async () => {
    const { driver, other, shop, otherShop } = await twoDrivers();
    const [mine, theirs] = [await shop.stop(driver, daysAgo(9)), await otherShop.stop(other)];
    const page = await pull(driver);
    const seen = {
      assignments: [mine.id, theirs.id],
      orders: [mine.orderId, theirs.orderId, 'paid'],
      customers: [shop.customer.id, otherShop.customer.id, 'standingOrder'],
      products: [shop.product.id, otherShop.product.id, 'lowStockThreshold'],
    };
    expect(Object.keys(page.tables).sort()).toEqual(Object.keys(seen).sort());
    for (const [table, [own, foreign, hidden]] of Object.entries(seen)) {
      const listed = await driver.list(`/${table}`);
      expect([idsIn(page, table), idsOf(listed)]).toEqual([[own], [own]]);
      expect((await driver.send('GET', `/${table}/${foreign}`)).status).toBe(404);
      if (hidden) expect({ ...page.tables[table].columns, ...listed[0] }).not.toHaveProperty(hidden);
    }
  });

  it('learn of a stop’s arrival and departure, and of nothing else', async () => {
    const { owner, driver, other, shop } = await twoDrivers();
    const empty = await driver.get('/customers');
    const stop = await shop.stop(driver);
    const [page, listed] = [await pull(driver), await driver.get('/customers', { since: empty.cursor })];
    expect(idsOf(listed.items)).toEqual([shop.customer.id]);
    await addFarmer(owner);
    expect(await pull(driver, { since: page.cursor })).toMatchObject({ replace: false, floor: FIRST_DAY });

    await owner.create(`/orders/${stop.orderId}/assign`, { memberId: other.member.id });
    const emptied = await pull(driver, { since: page.cursor });
    expect([emptied.replace, emptied.tables]).toEqual([true, {}]);
    for (const [table, id] of Object.entries({
      assignments: stop.id,
      orders: stop.orderId,
      customers: shop.customer.id,
    })) {
      expect(await driver.list(`/${table}`, { since: listed.cursor })).toEqual([{ id, deleted: true }]);
    }
  });

  it('keep a closed stop until the end of the next day', async () => {
    const { driver, shop } = await twoDrivers();
    const stop = await shop.stop(driver);
    await driver.ok('POST', `/assignments/${stop.id}/outcome`, { outcome: 'delivered' });
    for (const expected of [[stop.id], []]) {
      server.time += 24 * HOUR;
      await driver.refresh();
      expect(idsIn(await pull(driver), 'assignments')).toEqual(expected);
    }
  });
});
