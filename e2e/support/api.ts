import { dayOf, addDays } from '@dairy/domain';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'milk-at-dawn';
export const today = () => dayOf(Date.now());
export const daysAgo = (days: number) => addDays(today(), -days);
export const freshLogin = () => `${randomUUID().slice(0, 13)}@example.com`;

/** Creates many records through `/sync/push`, and gives their ids. */
export async function createByPush(send: (push: object) => Promise<any>, path: string, bodies: object[]) {
  const writes = bodies.map((body) => ({
    key: randomUUID(),
    method: 'POST',
    path,
    body: { id: randomUUID(), ...body },
  }));
  for (let start = 0; start < writes.length; start += 1000) {
    const { results } = await send({ writes: writes.slice(start, start + 1000) });
    const refused = results.find(({ status }: { status: number }) => status >= 300);
    if (refused) throw new Error(`POST ${path}: ${JSON.stringify(refused)}`);
  }
  return writes.map(({ body }) => body.id);
}

/** One user of the real server's API, for setting a scene and for checking what arrived. */
export class Account {
  token = '';
  memberId = '';

  constructor(
    readonly address: string,
    readonly login = freshLogin(),
  ) {}

  static async owner(address: string, business = 'Gokul Dairy') {
    const owner = await new Account(address).signUp('Asha');
    owner.memberId = (await owner.call('POST', '/business', { name: business, city: 'Anand' })).member.id;
    return owner;
  }

  async signUp(name: string) {
    this.token = (await this.call('POST', '/auth/signup', { login: this.login, password: PASSWORD, name })).accessToken;
    return this;
  }

  async staff(role: string, name: string) {
    const member = await new Account(this.address).signUp(name);
    const { code } = await this.call('POST', '/invites', { login: member.login, name, role });
    member.memberId = (await member.call('POST', '/invites/accept', { code })).member.id;
    return member;
  }

  /** Throws on anything but success. */
  async call(method: string, path: string, body?: object, headers: object = {}): Promise<any> {
    const reply = await fetch(this.address + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        'idempotency-key': randomUUID(),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${text}`);
    return text && JSON.parse(text);
  }

  create(path: string, body: object) {
    return this.call('POST', path, { id: randomUUID(), ...body });
  }

  createAll(path: string, bodies: object[]) {
    return createByPush((push) => this.call('POST', '/sync/push', push), path, bodies);
  }

  /** Every live item of a list. */
  async list(path: string) {
    const items: any[] = [];
    for (let since = '', more = true; more;) {
      const page = await this.call(
        'GET',
        since ? `${path}${path.includes('?') ? '&' : '?'}since=${encodeURIComponent(since)}` : path,
      );
      items.push(...page.items.filter(({ deleted }: { deleted?: boolean }) => !deleted));
      ({ cursor: since, more } = page);
    }
    return items;
  }

  /** ₹40 at fat 3.5, and ₹2 a fat point. */
  rateCard(terms: object = {}) {
    return this.create('/rate-cards', {
      milkType: 'cow',
      effectiveFrom: '2020-01-01',
      baseRate: '40',
      baseFat: '3.5',
      perFatPoint: '2',
      ...terms,
    });
  }

  supplier(name: string, details: object = {}) {
    return this.create('/suppliers', { name, milkType: 'cow', village: 'Vadod', ...details });
  }

  entry(supplier: { id: string }, values: object = {}) {
    return this.create('/collections', {
      supplierId: supplier.id,
      date: today(),
      shift: 'morning',
      litres: '10',
      fatPct: '4.5',
      snfPct: '8.5',
      ...values,
    });
  }
}
