import { instant, type Columns } from './columns';
import { packColumn, unpackColumn, type PackedColumn } from './packColumn';
import { tables, type Row, type Table } from './tables';

/** Rows laid out by column, with repeated values written once. Sync pages and the phone's cache both use it. */
export interface Packed {
  count: number;
  columns: Record<string, PackedColumn>;
}

export function packRows<T extends Table>(table: T, rows: readonly Row<T>[], hidden: readonly string[] = []): Packed {
  const columns: Packed['columns'] = {};
  for (const [name, column] of Object.entries(tables[table] as Columns)) {
    if (hidden.includes(name)) continue;
    const values = rows.map((row) => row[name as keyof Row<T>]);
    const kind = column === instant ? 'time' : column.holds === 'text' ? 'text' : 'other';
    columns[name] = packColumn(values, kind);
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
    const values = unpackColumn(column);
    if (values.length !== count) throw new Error(`Column ${name} of ${table} has the wrong length.`);
    for (let index = 0; index < count; index++) rows[index]![name] = values[index];
  }
  return rows as Row<T>[];
}
