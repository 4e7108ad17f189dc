import {
  balancesOf,
  billView,
  findSuppliers,
  ledgerOf,
  sharedWithOthers,
  sumOf,
  tables,
  type AccountItem,
  type Balance,
  type Bill,
  type BillDetails,
  type BillView,
  type DayRange,
  type LedgerRow,
  type Paise,
  type Row,
  type Supplier,
} from '@dairy/domain';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { z } from 'zod';
import type { ServerClient } from '@/src/services/client';
import { fetchList } from '@/src/services/lists';
import { useOlderDays } from './useRange';
import { useCachedRange, useLocal, useRows } from './useRecords';
import { useRemembered } from './useRemembered';
import { useServerRead, type ServerRead } from './useServerRead';

export type Farmer = Supplier & Balance & { linked: string[] };

/** Every farmer under their first record, by number, with their balances. It works offline. */
export function useFarmers(): Farmer[] {
  const [suppliers, accounts] = [useRows('suppliers'), useRows('accounts')];
  return useMemo(() => {
    const balances = new Map(balancesOf(accounts, suppliers).map((balance) => [balance.supplierId, balance]));
    const linked = groupBy(suppliers, 'paidWith');
    return findSuppliers(suppliers, '')
      .filter(({ paidWith }) => !paidWith)
      .map((supplier) => ({
        linked: (linked[supplier.id] ?? []).map(({ id }) => id),
        ...supplier,
        ...(balances.get(supplier.id) ?? { supplierId: supplier.id, due: 0, advanceLeft: 0 }),
      }));
  }, [suppliers, accounts]);
}

/** The farmer whom a record belongs to. */
export function useFarmer(supplierId: string | undefined): Farmer | undefined {
  return useFarmers().find(({ id, linked }) => id === supplierId || linked.includes(supplierId!));
}

export function useLatestBill(): (DayRange & { id: string }) | undefined {
  const [latest] = useRows('latestBill');
  return latest?.billId && latest.range ? { id: latest.billId, ...latest.range } : undefined;
}

const rounding = z.int().positive();

/** What sums are rounded down to. The sheets and the payment share it, so that they agree. */
export function useRounding(): [Paise, (roundTo: Paise) => void] {
  const [roundTo, remember] = useRemembered('rounding', rounding);
  return [roundTo ?? 1, remember];
}

const previewReply = z.intersection(billView.api, z.object({ digest: z.string() }));

export function useBillPreview(range: DayRange): ServerRead<BillView & { digest: string }> {
  return useServerRead([`/bills/preview/${range.from}/${range.to}`], (client) =>
    client.call('GET', '/bills/preview', previewReply, { query: { ...range } }),
  );
}

export function useBill(billId: string): ServerRead<BillView> {
  return useServerRead([`/bills/${billId}`], (client) => client.call('GET', `/bills/${billId}`, billView.api), {
    again: 'never',
  });
}

export function useBills(): ServerRead<Bill[]> {
  return useServerRead(['bills'], async (client) => sortBy(await fetchList(client, 'bills', {}), 'number').reverse());
}

export function useBillDetails(billId: string): ServerRead<BillDetails> {
  const fetch = async (client: ServerClient): Promise<BillDetails> => {
    const [days, items] = await Promise.all([
      fetchList(client, 'billedDays', { billId }),
      fetchList(client, 'accountItems', { billId }),
    ]);
    return { days, items };
  };
  return useServerRead([`/billed-days/${billId}`], fetch, { again: 'never' });
}

const paymentsReply = z.object({ paid: tables.accounts.due.api });

/** The phone adds up the days that it holds, and the server the older ones. Without those there is no sum. */
export function usePaidInRange(range: DayRange): { sum: Paise | undefined; loading: boolean } {
  const { cached, data, incomplete, loading } = useOlderDays('payments', range, (client, older) =>
    client.call('GET', '/reports/payments', paymentsReply, { query: { ...older } }),
  );
  const held = useCachedRange('accountItems', cached).filter((item) => item.kind === 'payment' && !item.takenBackOn);
  return { sum: incomplete ? undefined : sumOf(held, 'amount') + (data?.paid ?? 0), loading };
}

/** The items that this phone holds, with its unsent changes, and those of the server's that are older. */
function useWithHeldItems(fetched: readonly AccountItem[] | undefined): AccountItem[] {
  const held = useRows('accountItems');
  const overlays = useLocal((state) => state.overlays);
  const floor = useLocal((state) => state.floor);
  return useMemo(
    () => uniqBy([...held, ...(fetched ?? []).filter(({ id, date }) => date < floor && !overlays.has(id))], 'id'),
    [fetched, held, overlays, floor],
  );
}

/** The payments that stand on a bill. The server is waited for only if the bill is older than the phone's days. */
export function useBillPayments(billId: string, { to }: DayRange): ServerRead<AccountItem[]> {
  const fetched = useServerRead([`/payments/${billId}`], (client) =>
    fetchList(client, 'accountItems', { billId, kind: 'payment' }),
  );
  const isHeld = useLocal(({ floor }) => to >= floor);
  const items = useWithHeldItems(fetched.data).filter(
    (item) => item.billId === billId && item.kind === 'payment' && !item.takenBackOn,
  );
  return { ...fetched, data: isHeld || fetched.data ? items : undefined };
}

/** A farmer's whole account. Without the server's part, `rows` has the recent items only, and its balances mean nothing. */
export function useLedger(recordIds: readonly string[]): ServerRead<unknown> & { rows: LedgerRow[] } {
  const ids = recordIds.join();
  const fetched = useServerRead([`/bill-lines/${ids}`], async (client) => {
    const theirs = async <T extends 'accounts' | 'billLines' | 'accountItems'>(table: T): Promise<Row<T>[]> =>
      (await Promise.all(recordIds.map((supplierId) => fetchList(client, table, { supplierId })))).flat();
    const [accounts, lines, items] = await Promise.all([
      theirs('accounts'),
      theirs('billLines'),
      theirs('accountItems'),
    ]);
    return { lines, items, shared: sharedWithOthers(accounts, lines, items) };
  });
  const { data } = fetched;
  const items = useWithHeldItems(data?.items);
  const rows = useMemo(
    () =>
      ledgerOf(
        data?.lines ?? [],
        items.filter(({ supplierId }) => ids.includes(supplierId)),
        data?.shared,
      ),
    [data, items, ids],
  );
  return { ...fetched, rows };
}
