import { instant, type Columns } from './columns';
import { packColumn, unpackColumn, type PackedColumn } from './packColumn';
import { tables, type Collection, type Row, type Table } from './tables';

/** Rows laid out by column, with repeated values written once. Sync pages and the phone's cache both use it. */
export interface Packed {
  count: number;
  /** `follows` stands for the amounts of entries, if each is its litres times its rate. */
  columns: Record<string, PackedColumn | { follows: true }>;
}

/** This prices nothing. An amount is left out only where this gives the very one that is stored. */
const likelyAmount = ({ litres, rate }: Collection): number => Math.round((litres * rate) / 100);

export function packRows<T extends Table>(table: T, rows: readonly Row<T>[], hidden: readonly string[] = []): Packed {
  const columns: Packed['columns'] = {};
  for (const [name, column] of Object.entries(tables[table] as Columns)) {
    if (hidden.includes(name)) continue;
    const values = rows.map((row) => row[name as keyof Row<T>]);
    const follows =
      table === 'collections' &&
      name === 'amount' &&
      (rows as unknown as Collection[]).every((entry) => entry.amount === likelyAmount(entry));
    const kind = column === instant ? 'time' : column.holds === 'text' ? 'text' : 'other';
    columns[name] = follows ? { follows } : packColumn(values, kind);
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
    // Litres and rate come before the amount, so they are filled in by now.
    const values = 'follows' in column ? (rows as unknown as Collection[]).map(likelyAmount) : unpackColumn(column);
    if (values.length !== count) throw new Error(`Column ${name} of ${table} has the wrong length.`);
    for (let index = 0; index < count; index++) rows[index]![name] = values[index];
  }
  return rows as Row<T>[];
}
