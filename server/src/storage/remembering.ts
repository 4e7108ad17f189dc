import type { Change, Row, Table } from '@dairy/domain';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import { everyRow, fetchRows, IDS_A_QUERY, readerOf, type Scope } from './records';

export type Remembering = ReturnType<typeof readerOf> & {
  /** Fetches these rows together, so that asking for each costs no trip to the database. */
  readAhead(table: Table, ids: readonly string[]): Promise<void>;
  /** Call it before the changes are stored. */
  forget(changes: readonly Change[]): void;
};

/** A reader that asks the database each thing once. The writes of a push name the same cards and suppliers again and again. */
export function remembering(scope: Scope): Remembering {
  const reader = readerOf(scope);
  const known = memoize((_: Table) => ({ rows: new Map<string, unknown>(), searches: new Map<string, unknown>() }));
  const once = <Found>(asked: Map<string, unknown>, key: string, ask: () => Promise<Found>): Promise<Found> =>
    Promise.resolve((asked.has(key) ? asked : asked.set(key, ask())).get(key) as Found);
  return {
    ...reader,
    get: (table, id) => once(known(table).rows, id, () => reader.get(table, id)),
    find: (table, where, limit) =>
      once(known(table).searches, JSON.stringify([where, limit]), () => reader.find(table, where, limit)),
    async readAhead(table, ids) {
      const { rows } = known(table);
      for (const some of chunk([...new Set(ids)], IDS_A_QUERY)) {
        const found: Row[] = await fetchRows(table, everyRow(scope, table).where('id', 'in', some));
        for (const id of some) rows.set(id, undefined);
        for (const row of found) rows.set(row.id, row);
      }
    },
    forget(changes) {
      for (const { table, row } of changes) {
        known(table).rows.delete(row.id);
        known(table).searches.clear();
      }
    },
  };
}
