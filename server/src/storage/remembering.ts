import type { Reader, Row, Table } from '@dairy/domain';

/**
 * A reader that fetches a row by its id once. Every entry of a push names the same few rate cards, and a chart is slow
 * to read. Call `forget` before a table is changed.
 */
export function remembering(reader: Reader): Reader & { forget(table: Table): void } {
  const known = new Map<Table, Map<string, Promise<unknown>>>();
  return {
    ...reader,
    get<T extends Table>(table: T, id: string) {
      const rows = known.get(table) ?? known.set(table, new Map()).get(table)!;
      if (!rows.has(id)) rows.set(id, reader.get(table, id));
      return rows.get(id) as Promise<Row<T> | undefined>;
    },
    forget: (table) => void known.delete(table),
  };
}
