import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import {
  runRule,
  writeRoutes,
  type Collection,
  type Mutation,
  type Occasion,
  type Reader,
  type Role,
  type Row,
  type Supplier,
  type Table,
} from '../src';

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

export const TODAY = '2027-01-11';
export const at = (day: string, time = '06:00') => Date.parse(`${day}T${time}:00+05:30`);

type Options = Partial<Occasion> & { target?: string };

/** One business in memory. Every change goes through the real rules. */
export class Dairy {
  private tables = new Map<Table, Map<string, any>>();
  readonly owner = this.member('owner');

  private table(table: Table) {
    if (!this.tables.has(table)) this.tables.set(table, new Map());
    return this.tables.get(table)!;
  }

  all<T extends Table>(table: T): Row<T>[] {
    return [...this.table(table).values()].filter((row) => !row.deleted);
  }

  row<T extends Table>(table: T, id: string): Row<T> {
    return this.table(table).get(id);
  }

  member(role: Role) {
    const id = uuid();
    this.table('members').set(id, { id, deleted: false, userId: uuid(), name: role, role, active: true });
    return { memberId: id, role };
  }

  private reader: Reader = {
    get: async (table, id) => this.row(table, id),
    find: async (table, where, limit) =>
      this.all(table)
        .filter((row: any) => Object.entries(where).every(([field, value]) => row[field] === value))
        .slice(0, limit),
    between: async (table, { from, to }) => this.all(table).filter((row: any) => row.date >= from && row.date <= to),
    highest: async (table, field) => Math.max(0, ...this.all(table).map((row: any) => row[field])),
  };

  /** The outcome, with its changes stored. Creates get an id. */
  async attempt(name: Mutation, body: object, { target = '', ...options }: Options = {}): Promise<any> {
    const rule = writeRoutes[name].rule;
    const now = options.now ?? at(TODAY);
    const occasion: Occasion = { ...this.owner, stage: 'server', madeAt: now, ...options, now };
    const outcome = await runRule(rule, this.reader, occasion, target, rule.creates ? { id: uuid(), ...body } : body);
    if (!outcome.ok) return { ...outcome.error, status: outcome.status, current: outcome.current };
    const touched = new Set(outcome.changes.map(({ table, row }) => `${table} ${row.id}`));
    if (touched.size < outcome.changes.length) throw new Error(`${name} changed one row twice.`);
    for (const { table, row, isNew } of outcome.changes) {
      if (isNew === this.table(table).has(row.id))
        throw new Error(`${name} is wrong about a row of ${table} being new.`);
      this.table(table).set(row.id, Object.freeze(row));
    }
    return outcome;
  }

  /** The result of a write that must succeed. */
  async write(...call: Parameters<Dairy['attempt']>): Promise<any> {
    const outcome = await this.attempt(...call);
    if (!outcome.ok) throw new Error(`${call[0]} was refused: ${outcome.message}`);
    return outcome.result;
  }

  supplier(values = {}) {
    return this.write('addSupplier', { name: 'Ram Patil', milkType: 'cow', ...values });
  }

  card(values = {}) {
    const formula = 'chart' in values ? {} : { baseRate: '40', baseFat: '3.5', perFatPoint: '2' };
    return this.write('addRateCard', { milkType: 'cow', effectiveFrom: '2027-01-01', ...formula, ...values });
  }

  async product({ price = '60', stock = '0', ...values }: Record<string, string> = {}) {
    const { id } = await this.write('addProduct', { name: 'Milk', unit: 'litre', lowStockThreshold: '0', ...values });
    if (price) await this.write('addPrice', { productId: id, price, effectiveFrom: '2027-01-01' });
    if (stock !== '0') await this.write('adjustStock', { productId: id, change: stock, reason: 'Opening stock' });
    return id;
  }

  customer(values = {}) {
    return this.write('addCustomer', { name: 'Hotel Sagar', address: 'Station Road', ...values });
  }

  async order(productId: string, qty = '2', values = {}) {
    const customerId = (await this.customer()).id;
    return this.write('addOrder', { customerId, date: TODAY, lines: [{ productId, qty }], ...values });
  }

  assign(order: { id: string }, { memberId } = this.owner) {
    return this.write('assignOrder', { memberId }, { target: order.id });
  }

  async deliver(order: { id: string }) {
    return this.attempt('closeStop', { outcome: 'delivered' }, { target: (await this.assign(order)).id });
  }
}

/** The body of an ordinary entry. */
export function milkFrom(supplier: { id: string }, values = {}) {
  return {
    supplierId: supplier.id,
    date: TODAY,
    shift: 'morning',
    litres: '10',
    fatPct: '4.5',
    snfPct: '8.5',
    ...values,
  };
}

/** A stored entry, for the sums that read rows and run no rule. */
export function storedEntry(values: Partial<Collection> = {}): Collection {
  const reading = { litres: 1000, fatPct: 45, snfPct: 85, clr: null, rate: 4200, amount: 42_000, rateOverride: null };
  const slot = { supplierId: 's1', date: TODAY, shift: 'morning', milkType: 'cow' } as const;
  const record = { deleted: false, rev: 1, enteredBy: 'm', changedBy: null, createdAt: 0, syncedLate: false };
  return { id: uuid(), rateCardId: null, receivedOn: null, ...slot, ...reading, ...record, ...values };
}

export function storedSupplier(number: number, name: string, values: Partial<Supplier> = {}): Supplier {
  const rest = { deleted: false, rev: 1, phone: null, village: null, milkType: 'cow', archived: false } as const;
  return { id: `s${number}`, number, name, paidWith: null, ...rest, ...values };
}

export const smallChart = {
  fat: ['6.0', '6.5'],
  snf: ['8.0', '8.8'],
  rates: [
    ['28.84', '37.62'],
    ['31.10', null],
  ],
};
