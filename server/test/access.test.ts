import { randomUUID } from 'node:crypto';
import { listPaths, ROLES, TABLE_NAMES } from '@dairy/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { freshLogin, refusal } from './support/client';
import { daysAgo, dispatchTo, entryFor, wholeBusiness } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { startServer, TODAY } from './support/server';

const OWNER = ['owner'];
const COUNTER = ['owner', 'operator'];
const ROUTE = ['owner', 'delivery'];

const created = (values) => ({ id: randomUUID(), ...values });
const named = () => ({ name: 'Renamed' });

/** Who may call each route, the table that its `{id}` is from, and its body. `links` means that the body has ids. */
const WRITES = {
  'POST /suppliers': { roles: COUNTER, body: () => created({ name: 'Sita', milkType: 'cow' }) },
  'PATCH /suppliers/{id}': { roles: COUNTER, of: 'suppliers', body: named },
  'DELETE /suppliers/{id}': { roles: COUNTER, of: 'suppliers' },
  'POST /rate-cards': {
    roles: OWNER,
    body: () => created({ milkType: 'cow', effectiveFrom: TODAY, baseRate: '41', baseFat: '3.5', perFatPoint: '2' }),
  },
  'POST /collections': { roles: COUNTER, links: true, body: (ids) => entryFor(ids.suppliers, { shift: 'evening' }) },
  'PATCH /collections/{id}': { roles: COUNTER, of: 'collections', body: () => ({ litres: '5' }) },
  'DELETE /collections/{id}': { roles: COUNTER, of: 'collections' },
  'POST /collections/{id}/swap': { roles: COUNTER, of: 'collections', body: (ids) => ({ otherId: ids.otherEntry }) },
  'POST /measuring': { roles: OWNER, body: () => created({ reading: 'clr' }) },
  'POST /collections/reprice': { roles: OWNER, body: () => ({ from: TODAY, to: TODAY, entries: 0, difference: '0' }) },
  'POST /account-items': {
    roles: OWNER,
    links: true,
    body: (ids) => created({ supplierId: ids.suppliers, date: TODAY, kind: 'advance', amount: '500' }),
  },
  'DELETE /account-items/{id}': { roles: OWNER, of: 'accountItems' },
  'POST /account-item-groups': {
    roles: OWNER,
    links: true,
    body: (ids) =>
      created({ date: TODAY, kind: 'bonus', perLitre: '1', farmers: [{ supplierId: ids.suppliers, litres: '5' }] }),
  },
  'DELETE /account-item-groups/{id}': { roles: OWNER, of: 'itemGroup' },
  'POST /accounts/open': {
    roles: OWNER,
    links: true,
    body: (ids) => ({ supplierId: ids.suppliers, date: TODAY, due: '5' }),
  },
  'POST /bank-details': { roles: OWNER, links: true, body: (ids) => created({ supplierId: ids.suppliers }) },
  'POST /bills': { roles: OWNER, once: true, body: () => created({ from: daysAgo(1), to: daysAgo(1), net: '0' }) },
  'DELETE /bills/{id}': { roles: OWNER, of: 'bills' },
  'POST /bills/{id}/pay': {
    roles: OWNER,
    of: 'bills',
    body: () => created({ date: TODAY, method: 'cash', total: '420' }),
  },
  'POST /customers': { roles: OWNER, body: () => created({ name: 'Sita', address: 'Lane 2' }) },
  'PATCH /customers/{id}': { roles: OWNER, of: 'customers', body: named },
  'DELETE /customers/{id}': { roles: OWNER, of: 'customers' },
  'POST /products': { roles: OWNER, body: () => created({ name: 'Curd', unit: 'kg', lowStockThreshold: '1' }) },
  'PATCH /products/{id}': { roles: OWNER, of: 'products', body: named },
  'DELETE /products/{id}': { roles: OWNER, of: 'products' },
  'POST /prices': {
    roles: OWNER,
    links: true,
    body: (ids) => created({ productId: ids.products, price: '64', effectiveFrom: TODAY }),
  },
  'POST /stock/adjust': {
    roles: OWNER,
    links: true,
    body: (ids) => created({ productId: ids.products, change: '1', reason: 'Count' }),
  },
  'POST /batches': {
    roles: OWNER,
    links: true,
    body: (ids) => created({ productId: ids.products, date: TODAY, milkLitresUsed: '1', qtyProduced: '1' }),
  },
  'PATCH /batches/{id}': { roles: OWNER, of: 'batches', body: () => ({ qtyProduced: '3' }) },
  'DELETE /batches/{id}': { roles: OWNER, of: 'batches' },
  'POST /orders': {
    roles: OWNER,
    links: true,
    body: (ids) => created({ customerId: ids.customers, date: TODAY, lines: [{ productId: ids.products, qty: '1' }] }),
  },
  'PATCH /orders/{id}': { roles: OWNER, of: 'orders', body: () => ({ date: '2027-01-07' }) },
  'POST /orders/standing': {
    roles: OWNER,
    links: true,
    body: (ids) => ({
      date: TODAY,
      orders: [{ customerId: ids.customers, lines: [{ productId: ids.products, qty: '1' }] }],
    }),
  },
  'POST /orders/{id}/assign': {
    roles: OWNER,
    of: 'orders',
    body: (_, { owner }) => created({ memberId: owner.member.id }),
  },
  'POST /orders/{id}/sale': { roles: OWNER, of: 'orders', body: () => ({ payMethod: 'cash' }) },
  'POST /orders/{id}/cancel': { roles: OWNER, of: 'orders', body: () => ({}) },
  'POST /assignments/{id}/outcome': { roles: ROUTE, of: 'assignments', body: () => ({ outcome: 'delivered' }) },
  'POST /assignments/{id}/correct': { roles: ROUTE, of: 'assignments', body: () => ({ outcome: 'delivered' }) },
  'POST /orders/assign': {
    roles: OWNER,
    links: true,
    body: (ids, { owner }) => created({ memberId: owner.member.id, orderIds: [ids.orders] }),
  },
  'POST /orders/counter': {
    roles: OWNER,
    links: true,
    body: (ids) => created({ payMethod: 'cash', lines: [{ productId: ids.products, qty: '1' }] }),
  },
  'POST /dispatches': { roles: OWNER, links: true, body: (ids) => created(dispatchTo(ids.customers)) },
  'PATCH /dispatches/{id}': { roles: OWNER, of: 'dispatches', body: () => ({ amount: '6' }) },
  'DELETE /dispatches/{id}': { roles: OWNER, of: 'dispatches' },
  'POST /customers/{id}/payments': {
    roles: OWNER,
    of: 'customers',
    body: () => created({ date: TODAY, amount: '5', payMethod: 'cash' }),
  },
  'POST /income/{id}/take-back': { roles: OWNER, of: 'payment', body: () => ({}) },
  'POST /disputes': {
    roles: COUNTER,
    links: true,
    body: (ids) => entryFor(ids.suppliers, { entryId: ids.collections }),
  },
  'POST /assignments/{id}/dispute': { roles: ROUTE, of: 'assignments', body: () => created({ outcome: 'delivered' }) },
  'POST /disputes/{id}/ruling': { roles: OWNER, of: 'disputes', body: () => ({ ruling: 'apply' }) },
  'POST /income': { roles: OWNER, body: () => created({ date: TODAY, amount: '5' }) },
  'PATCH /income/{id}': { roles: OWNER, of: 'income', body: () => ({ amount: '6' }) },
  'DELETE /income/{id}': { roles: OWNER, of: 'income' },
  'POST /members/{id}/role': { roles: OWNER, of: 'members', body: () => ({ role: 'delivery' }) },
  'POST /members/{id}/remove': { roles: OWNER, of: 'members', body: () => ({}) },
};

const READERS = {
  ...Object.fromEntries(TABLE_NAMES.map((table) => [table, OWNER])),
  ...{ suppliers: COUNTER, rateCards: COUNTER, collections: COUNTER, measuring: COUNTER },
  ...{ assignments: ROUTE, orders: ROUTE, customers: ROUTE, products: ROUTE },
};

const OTHERS = {
  ...Object.fromEntries(
    Object.entries(READERS).flatMap(([table, roles]) => [
      [`GET ${listPaths[table]}`, { roles }],
      [`GET ${listPaths[table]}/{id}`, { roles, of: table }],
    ]),
  ),
  'GET /reports/collections': { roles: COUNTER },
  'GET /reports/tallies': { roles: COUNTER },
  'GET /bills/preview': { roles: OWNER, query: `?from=${TODAY}&to=${TODAY}` },
  'GET /reports/accounts': { roles: OWNER },
  'GET /reports/payments': { roles: OWNER },
  'GET /reports/repricing': { roles: OWNER },
  'GET /reports/milk': { roles: OWNER },
  'GET /finance': { roles: OWNER },
  'GET /dashboard': { roles: OWNER },
  'GET /backups': { roles: OWNER },
  'GET /sync/pull': { roles: ROLES },
  'POST /sync/push': { roles: ROLES, body: () => ({ writes: [] }) },
  'GET /sync/restore': { roles: OWNER },
  'POST /sync/restore': { roles: OWNER, body: () => ({ stopWaiting: true }) },
  'PATCH /me': { roles: ROLES, body: named },
  'PATCH /business': { roles: OWNER, body: () => ({ name: 'Renamed', city: 'Nadiad' }) },
  'GET /invites': { roles: OWNER },
  'POST /invites/cancel': { roles: OWNER, body: () => ({ login: freshLogin() }) },
  'POST /invites': { roles: OWNER, body: () => ({ login: freshLogin(), name: 'Sita', role: 'operator' }) },
  'POST /members/{id}/reset-code': { roles: OWNER, of: 'members' },
  'DELETE /members/{id}': { roles: OWNER, of: 'members' },
};

const GIVING_UP = 'DELETE /business';
const RESEND = 'POST /sync/resend';
const FOR_ANY_USER = ['GET /me', 'POST /business', 'POST /invites/accept', 'POST /auth/password', RESEND];
const FOR_ANYBODY = [
  'GET /health',
  ...['signup', 'signin', 'refresh', 'signout', 'reset'].map((call) => `POST /auth/${call}`),
];

let guest, shared, stranger, jobless;
beforeAll(async () => {
  ({ guest } = await startServer());
  [shared, stranger, jobless] = [await wholeBusiness(guest), await guest.startBusiness(), await guest.signUp()];
});
afterAll(cleanUpAll);

function callOn(business, route, { of, body, query = '' }) {
  const [method, path] = route.split(' ');
  return { method, path: path.replace('{id}', business.ids[of]) + query, body: body?.(business.ids, business) };
}

const directly = (user, { method, path, body }, headers) => user.send(method, path, body, headers);
const inAPush = async (user, call) => (await user.push([call]))[0];
const markOf = async ({ owner }) => (await owner.get('/dashboard')).mark;

it('has a row for every route of the server', async () => {
  const { paths } = await guest.get('/openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const listed = [...Object.keys(WRITES), ...Object.keys(OTHERS), ...FOR_ANY_USER, ...FOR_ANYBODY, GIVING_UP];
  expect(served.sort()).toEqual(listed.sort());
});

it.each(FOR_ANY_USER)('%s needs a token', async (route) => {
  expect(await directly(guest, callOn(shared, route, {}))).toMatchObject(refusal(401, 'signed_out'));
});

it(`${RESEND} is only for those who are, or were, in that business`, async () => {
  const body = () => ({ businessId: shared.owner.business.id, writes: [], isLast: true, mark: {}, lastSyncAt: null });
  const call = callOn(shared, RESEND, { body });
  expect((await directly(shared.operator, call)).status).toBe(200);
  for (const user of [stranger, jobless])
    expect(await directly(user, call)).toMatchObject(refusal(403, 'not_a_member'));
});

it.each(['operator', 'delivery'])(`${GIVING_UP} is not for %s`, async (role) => {
  expect(await directly(shared[role], callOn(shared, GIVING_UP, {}))).toMatchObject(refusal(403, 'wrong_role'));
});

describe.each(Object.entries({ ...WRITES, ...OTHERS }))('%s', (route, row) => {
  const ways = route in WRITES ? [directly, inAPush] : [directly];

  it('is refused without a token, without a business, and under another business’s name', async () => {
    const call = callOn(shared, route, row);
    expect(await directly(guest, call)).toMatchObject(refusal(401, 'signed_out'));
    expect(await directly(jobless, call)).toMatchObject(refusal(403, 'not_a_member'));
    const elsewhere = { 'business-id': stranger.business.id };
    expect(await directly(shared.owner, call, elsewhere)).toMatchObject(refusal(403, 'not_a_member'));
  });

  it.each(ROLES.flatMap((role) => ways.map((way) => [role, way.name, way])))('for %s, %s', async (role, _, way) => {
    const isAllowed = row.roles.includes(role);
    const business = isAllowed && !route.startsWith('GET') ? await wholeBusiness(guest) : shared;
    const before = await markOf(business);
    const { status } = await way(business[role], callOn(business, route, row));
    if (isAllowed) return expect([200, 201]).toContain(status);
    expect(status).toBe(403);
    expect(await markOf(business)).toBe(before);
  });

  it.each(ways.map((way) => [way.name, way]))('reaches nothing of another business, %s', async (_, way) => {
    const before = await markOf(shared);
    const { status, body = {} } = await way(
      row.once ? await guest.startBusiness() : stranger,
      callOn(shared, route, row),
    );
    expect(row.of || row.links ? [404] : [200, 201]).toContain(status);
    for (const id of Object.values(shared.ids)) expect(JSON.stringify(body)).not.toContain(id);
    expect(await markOf(shared)).toBe(before);
  });
});
