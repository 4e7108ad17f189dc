import {
  addDays,
  fromApi,
  listPaths,
  showRange,
  t,
  type ApiRow,
  type DatedTable,
  type DayRange,
  type Row,
} from '@dairy/domain';
import { useMemo } from 'react';
import { z } from 'zod';
import type { ServerClient } from '@/src/services/client';
import { useLocal, useCachedRange } from './useRecords';
import { useServerRead } from './useServerRead';

export interface OlderDays<Data> {
  /** The part of the range that the phone holds whole. `from` is after `to` if there is none. */
  cached: DayRange;
  /** The part that only the server has. */
  older: DayRange | null;
  data: Data | undefined;
  loading: boolean;
  /** Set while the older part is missing or being brought up to date. Whatever shows the range must show this too. */
  incomplete: string | null;
  retry(): void;
}

export function showMissing(days: DayRange, isComing: boolean): string {
  const range = showRange(days);
  return isComing
    ? t('Incomplete: {{range}} is still loading.', { range })
    : t('Incomplete: {{range}} is not on this phone, and the server cannot be reached.', { range });
}

/** Splits a range at the cache's floor, and asks the server for the older part. `name` tells one kind of request from another. */
export function useOlderDays<Data>(
  name: string,
  range: DayRange,
  fetch: (client: ServerClient, older: DayRange) => Promise<Data>,
): OlderDays<Data> {
  const floor = useLocal((state) => (range.from < state.floor ? state.floor : null));
  const older = floor ? { from: range.from, to: range.to < floor ? range.to : addDays(floor, -1) } : null;
  const { data, loading, problem, retry, isOld } = useServerRead(
    [`${name} ${older?.from} ${older?.to}`],
    (client) => fetch(client, older!),
    { enabled: !!older },
  );
  const missing = older && (data === undefined || isOld);
  return {
    cached: { from: floor ?? range.from, to: range.to },
    older,
    data: older ? data : undefined,
    loading: !!missing && loading,
    incomplete: missing ? showMissing(older, !problem) : null,
    retry,
  };
}

const listReply = z.object({
  // `fromApi` checks each of them.
  items: z.array(z.custom<ApiRow>()),
  cursor: z.string(),
  more: z.boolean(),
});

/** Every page of a list on the server. */
export async function fetchList<T extends keyof typeof listPaths>(
  client: ServerClient,
  table: T,
  query: Record<string, string | undefined>,
): Promise<Row<T>[]> {
  const rows = new Map<unknown, Row<T>>();
  for (let since: string | undefined, more = true; more;) {
    const page: z.infer<typeof listReply> = await client.call('GET', listPaths[table], listReply, {
      query: { ...query, since },
    });
    for (const item of page.items) {
      if (item.deleted) rows.delete(item.id);
      else rows.set(item.id, fromApi(table, item));
    }
    ({ cursor: since, more } = page);
  }
  return [...rows.values()];
}

export type RangeRows<T extends DatedTable> = Omit<OlderDays<unknown>, 'data'> & { rows: Row<T>[] };

/** A range's rows, in no order: from the phone where it holds them, and from the server for older days. */
export function useRange<T extends DatedTable>(
  table: T,
  range: DayRange,
  {
    supplierIds,
    customerId,
    isNeeded,
  }: { supplierIds?: readonly string[]; customerId?: string; isNeeded?: () => boolean } = {},
): RangeRows<T> {
  const held = useCachedRange(table, range, isNeeded);
  const { data, ...rest } = useOlderDays(`${table} ${supplierIds} ${customerId}`, range, async (client, older) => {
    const lists = (supplierIds ?? [undefined]).map((supplierId) =>
      fetchList(client, table, { ...older, supplierId, customerId }),
    );
    return (await Promise.all(lists)).flat() as Row<T>[];
  });
  const overlays = useLocal((state) => (data ? state.overlays : null));
  const rows = useMemo(() => {
    const matches = (row: object): boolean =>
      (!supplierIds || ('supplierId' in row && supplierIds.includes(row.supplierId as string))) &&
      (!customerId || ('customerId' in row && row.customerId === customerId));
    if (!data) return held.filter(matches);
    // The phone's version stands over the server's, and so does its word that a row was moved or deleted.
    const heldIds = new Set(held.map(({ id }) => id));
    return [...data.filter(({ id }) => !heldIds.has(id) && !overlays?.has(id)), ...held.filter(matches)];
  }, [data, held, overlays, supplierIds, customerId]);
  return { ...rest, rows };
}
