import type { ValuesOf } from '../columns';
import type { MILK_TYPES, SHIFTS } from './common';
import { disputeTables } from './dispute';
import { entryTables } from './entry';
import { payingTables } from './paying';
import { salesTables } from './sales';
import { supplierTables } from './supplier';
import { teamTables, type ROLES } from './team';

export { MILK_TYPES, SHIFTS } from './common';
export * from './dispute';
export * from './entry';
export * from './paying';
export * from './sales';
export * from './supplier';
export * from './team';

/** Every record of a business. Storage, the API and the phone's cache all take their shape from here. */
export const tables = {
  ...teamTables,
  ...supplierTables,
  ...entryTables,
  ...payingTables,
  ...salesTables,
  ...disputeTables,
};

export type Table = keyof typeof tables;
type Rows = { [Name in Table]: ValuesOf<(typeof tables)[Name]> };
export type Row<T extends Table = Table> = Rows[T] & { id: string; deleted: boolean };
export type DatedTable = { [Name in Table]: Row<Name> extends { date: string } ? Name : never }[Table];

export const TABLE_NAMES = Object.keys(tables) as Table[];

export function isDated(table: Table): table is DatedTable {
  return 'date' in tables[table];
}

export type Role = (typeof ROLES)[number];
export type MilkType = (typeof MILK_TYPES)[number];
export type Shift = (typeof SHIFTS)[number];

export type Member = Row<'members'>;
export type Supplier = Row<'suppliers'>;
export type RateCard = Row<'rateCards'>;
export type Collection = Row<'collections'>;
export type Measuring = Row<'measuring'>;
export type Customer = Row<'customers'>;
export type Product = Row<'products'>;
export type Price = Row<'prices'>;
export type Order = Row<'orders'>;
export type Assignment = Row<'assignments'>;
export type Dispatch = Row<'dispatches'>;
export type Batch = Row<'batches'>;
export type IncomeEntry = Row<'income'>;
export type StockAlert = Row<'alerts'>;
