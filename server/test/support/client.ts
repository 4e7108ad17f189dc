import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export const PASSWORD = 'fresh milk';
export const freshLogin = () => `${randomUUID()}@example.com`;
export const bodyOf = (text) => (text.startsWith('{') ? JSON.parse(text) : text);

/** One person's calls. `transport` takes `{ method, url, headers, payload }` and gives `{ status, body, headers }`. */
export class Client {
  constructor(transport, fields = {}) {
    Object.assign(this, fields, { transport });
  }

  send(method, url, payload, headers = {}) {
    const usual = { authorization: `Bearer ${this.accessToken}`, 'idempotency-key': randomUUID() };
    const given = Object.entries({ ...usual, ...headers }).filter(([, value]) => value !== undefined);
    return this.transport({ method, url, payload, headers: Object.fromEntries(given) });
  }

  /** The body of a call that must succeed. */
  async ok(...call) {
    const { status, body } = await this.send(...call);
    expect(status, `${call[0]} ${call[1]}: ${JSON.stringify(body?.error)}`).toBeLessThan(300);
    return body;
  }

  get(url, query = {}) {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return this.ok('GET', given.length ? `${url}?${new URLSearchParams(given)}` : url);
  }

  create(url, body, headers) {
    return this.ok('POST', url, { id: randomUUID(), ...body }, headers);
  }

  async push(writes) {
    const keyed = writes.map((write) => ({ key: randomUUID(), ...write }));
    return (await this.ok('POST', '/sync/push', { writes: keyed })).results;
  }

  /** Every page of a list. */
  async list(url, query = {}) {
    const page = await this.get(url, query);
    return page.more ? [...page.items, ...(await this.list(url, { ...query, since: page.cursor }))] : page.items;
  }

  async signUp(login = freshLogin()) {
    const tokens = await this.ok('POST', '/auth/signup', { login, password: PASSWORD, name: 'Asha' });
    return new Client(this.transport, { login, ...tokens });
  }

  async startBusiness() {
    const owner = await this.signUp();
    return Object.assign(owner, await owner.ok('POST', '/business', { name: 'Gokul Dairy', city: 'Anand' }));
  }

  async hire(role, user) {
    user ??= await this.signUp();
    const { code } = await this.ok('POST', '/invites', { login: user.login, name: 'Vijay', role });
    return Object.assign(user, await user.ok('POST', '/invites/accept', { code }));
  }

  signIn(login, password = PASSWORD, headers) {
    return this.send('POST', '/auth/signin', { login, password }, headers);
  }

  async refresh() {
    Object.assign(this, await this.ok('POST', '/auth/refresh', { refreshToken: this.refreshToken }));
  }
}

export const statusesOf = (results) => results.map(({ status }) => status);

export function refusal(status, code, field) {
  return { status, body: { error: { code, message: expect.any(String), ...(field && { field }) } } };
}
