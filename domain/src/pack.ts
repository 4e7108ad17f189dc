import type { Columns } from './columns';
import { tables, type Row, type Table } from './tables';

type PackedColumn = unknown[] | { all: unknown } | { words: unknown[]; at: number[] };

/** Rows laid out by column, with repeated values written once. Sync pages and the phone's cache both use it. */
export interface Packed {
  count: number;
  columns: Record<string, PackedColumn>;
}

function packColumn(values: unknown[], isText: boolean): PackedColumn {
  if (values.every((value) => value === values[0])) return { all: values[0] ?? null };
  if (!isText) return values;
  const places = new Map<unknown, number>();
  const at = values.map((value) => places.get(value) ?? places.set(value, places.size).size - 1);
  return places.size < values.length * 0.9 ? { words: [...places.keys()], at } : values;
}

export function packRows<T extends Table>(table: T, rows: readonly Row<T>[], hidden: readonly string[] = []): Packed {
  const columns: Packed['columns'] = {};
  for (const [name, { holds }] of Object.entries(tables[table] as Columns)) {
    if (hidden.includes(name)) continue;
    const values = rows.map((row) => row[name as keyof Row<T>]);
    columns[name] = packColumn(values, holds === 'text');
  }
  return { count: rows.length, columns };
}

/** A column that was hidden from this member comes back as null. */
export function unpackRows<T extends Table>(table: T, { count, columns }: Packed): Row<T>[] {
  const names = Object.keys(tables[table]);
  const shared = Object.fromEntries(
    names.map((name) => {
      const column = columns[name];
      return [name, column && 'all' in column ? column.all : null];
    }),
  );
  const rows = Array.from({ length: count }, () => ({ ...shared }));
  for (const name of names) {
    const column = columns[name];
    if (!column || 'all' in column) continue;
    const values = Array.isArray(column) ? column : column.at.map((place) => column.words[place]);
    if (values.length !== count) throw new Error(`Column ${name} of ${table} has the wrong length.`);
    for (let index = 0; index < count; index++) rows[index]![name] = values[index];
  }
  return rows as Row<T>[];
}
