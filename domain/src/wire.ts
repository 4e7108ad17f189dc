import { z } from 'zod';
import { objectSchema, showFields } from './columns';
import { TABLE_NAMES, tables, type Row, type Table } from './tables';

/** A record as the API shows it: decimals as strings, times as ISO text. */
export type ApiRow = { id: string; deleted?: boolean } & Record<string, unknown>;

/** Each table's codec. Its input side is the API form. */
export const rowSchemas = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, objectSchema(tables[table])]),
) as Record<Table, z.ZodObject>;

export function toApi<T extends Table>(table: T, row: Row<T>): ApiRow {
  return row.deleted ? { id: row.id, deleted: true } : (showFields(tables[table], row) as ApiRow);
}

/** Reads a live record from a reply, and throws if it is not one. */
export function fromApi<T extends Table>(table: T, reply: unknown): Row<T> {
  return rowSchemas[table].parse(reply) as Row<T>;
}
