import { addDays, showRange, t, type DatedTable, type DayRange, type Row } from '@dairy/domain';
import { useMemo } from 'react';
import type { ServerClient } from '@/src/services/client';
import { followList, type List } from '@/src/services/lists';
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
  fetch: (client: ServerClient, older: DayRange, earlier: Data | undefined) => Promise<Data>,
): OlderDays<Data> {
  const floor = useLocal((state) => (range.from < state.floor ? state.floor : null));
  const older = floor ? { from: range.from, to: range.to < floor ? range.to : addDays(floor, -1) } : null;
  const { data, loading, problem, retry, isOld } = useServerRead<Data>(
    [`${name} ${older?.from} ${older?.to}`],
    (client, earlier) => fetch(client, older!, earlier),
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
  const { data, ...rest } = useOlderDays<List<T>[]>(
    `${table} ${supplierIds} ${customerId}`,
    range,
    (client, older, earlier) =>
      Promise.all(
        (supplierIds ?? [undefined]).map((supplierId, index) =>
          followList(client, table, { ...older, supplierId, customerId }, earlier?.[index]),
        ),
      ),
  );
  const overlays = useLocal((state) => (data ? state.overlays : null));
  const rows = useMemo(() => {
    const matches = (row: object): boolean =>
      (!supplierIds || ('supplierId' in row && supplierIds.includes(row.supplierId as string))) &&
      (!customerId || ('customerId' in row && row.customerId === customerId));
    if (!data) return held.filter(matches);
    // The phone's version stands over the server's, and so does its word that a row was moved or deleted.
    const heldIds = new Set(held.map(({ id }) => id));
    const fetched = data.flatMap((list) => list.rows);
    return [...fetched.filter(({ id }) => !heldIds.has(id) && !overlays?.has(id)), ...held.filter(matches)];
  }, [data, held, overlays, supplierIds, customerId]);
  return { ...rest, rows };
}
