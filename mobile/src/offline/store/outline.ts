// A queued write keeps what it came to on the phone, such as an entry's amount and the farmer's name. It can then be
// put into words in any language, and with no cache.
import { tables, writeRoutes, type Mutation, type Row, type Rule } from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import type { RecordSet } from './recordSet';

type Values = Record<string, unknown>;

/** What is kept of the records that a write names. */
const NAMING = {
  suppliers: ['number', 'name', 'village'],
  customers: ['name'],
  products: ['name', 'unit'],
  members: ['name'],
  orders: ['customerId', 'date', 'lines', 'total'],
} as const;

type NamedTable = keyof typeof NAMING;

const ID_FIELDS: Record<string, NamedTable | undefined> = {
  supplierId: 'suppliers',
  customerId: 'customers',
  productId: 'products',
  memberId: 'members',
  orderId: 'orders',
};

/** Left out, since thousands of entries may be waiting. */
const BOOKKEEPING = ['enteredBy', 'changedBy', 'createdAt', 'rev'];

/** Finds the records that a row names: in the cache, or in a write's outline. */
export interface Names {
  get<T extends NamedTable>(table: T, id: string): Pick<Row<T>, (typeof NAMING)[T][number] & keyof Row<T>> | undefined;
}

const values = z.record(z.string(), z.unknown());

export const outline = z.object({
  /** The rule's result, less what the request already says. Where the result is no row, its lists are only counted. */
  result: values,
  names: z.record(z.string(), values),
  /** For an edit, what the fields that it changed held before. */
  was: values.optional(),
});

export type Outline = z.infer<typeof outline>;

function addNames(names: Outline['names'], value: unknown, records: RecordSet): void {
  if (typeof value !== 'object') return;
  for (const [field, inner] of Object.entries(value ?? {})) {
    const table = ID_FIELDS[field];
    const row = table && typeof inner === 'string' && records.get(table, inner);
    addNames(names, row ? (names[row.id] = pick(row, NAMING[table])) : inner, records);
  }
}

export function outlineOf(
  mutation: Mutation,
  payload: Values,
  result: unknown,
  records: RecordSet,
  before?: Values,
): Outline {
  const { table }: Rule = writeRoutes[mutation].rule;
  const all = mapValues(result as Values, (value) => (!table && Array.isArray(value) ? value.length : value));
  const isNews = (value: unknown, field: string): boolean =>
    !BOOKKEEPING.includes(field) && (field in payload ? value !== payload[field] : value !== null && value !== false);
  const names = {};
  addNames(names, all, records);
  const was =
    before && pickBy(omit(before, BOOKKEEPING), (old, field) => field in payload && !isEqual(old, all[field]));
  return { result: pickBy(all, isNews), names, was };
}

/** The write's result again, and the names that it uses. */
export function readOutline(
  { mutation, payload }: { mutation: Mutation; payload: Values },
  { result, names }: Outline,
): { result: Values; names: Names } {
  const { table }: Rule = writeRoutes[mutation].rule;
  const blank = table && mapValues(tables[table], () => null);
  return { result: { ...blank, ...payload, ...result }, names: { get: (_, id) => names[id] as never } };
}
