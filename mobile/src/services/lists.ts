import { fromApi, listPaths, type ApiRow, type Row, type Table } from '@dairy/domain';
import { z } from 'zod';
import type { ServerClient } from './client';
import { CallFailure } from './transport';

type Filters = Record<string, string | undefined>;

/** A list on the server, as it was at `cursor`. */
export interface List<T extends Table> {
  rows: Row<T>[];
  cursor: string;
}

const listReply = z.object({
  // `fromApi` checks each of them.
  items: z.array(z.custom<ApiRow>()),
  cursor: z.string(),
  more: z.boolean(),
});

/** Every page of a list. Given an earlier answer to the same filters, it asks only for what has changed since. */
export async function followList<T extends Table>(
  client: ServerClient,
  table: T,
  filters: Filters,
  earlier?: List<T>,
): Promise<List<T>> {
  const rows = new Map<string, Row<T>>(earlier?.rows.map((row) => [row.id, row]));
  try {
    for (let since = earlier?.cursor; ;) {
      const query = { ...filters, since, unmatched: 'removed' };
      const { items, cursor, more } = await client.call('GET', listPaths[table], listReply, { query });
      for (const item of items) {
        if (item.deleted) rows.delete(item.id);
        else rows.set(item.id, fromApi(table, item));
      }
      if (!more) return { rows: [...rows.values()], cursor };
      since = cursor;
    }
  } catch (error) {
    const wasRestored = error instanceof CallFailure && error.refused?.error.code === 'history_changed';
    if (earlier && wasRestored) return followList(client, table, filters);
    throw error;
  }
}

export async function fetchList<T extends Table>(client: ServerClient, table: T, filters: Filters): Promise<Row<T>[]> {
  return (await followList(client, table, filters)).rows;
}
