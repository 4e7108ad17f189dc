import { dayOf, addDays, startOfDay, type Instant, type Row, type Table } from '@dairy/domain';
import { everyRow, fromStored, IDS_A_QUERY, withColumns, type RecordQuery, type Scope } from '../storage/records';

/** `seq` is the last change to the row, or to the stop or order through which the member sees it. */
export interface Reached<T extends Table = Table> {
  row: Row<T>;
  seq: number;
}

export type StopRows = Partial<Record<Table, Reached[]>>;

async function fetchReached<T extends Table>(table: T, query: RecordQuery): Promise<Reached<T>[]> {
  const found = await withColumns(table, query).select('seq').execute();
  return found.map((stored) => ({ row: fromStored(table, stored), seq: stored.seq as number }));
}

async function follow<From extends Table, To extends Table>(
  scope: Scope,
  sources: Reached<From>[],
  table: To,
  idsIn: (row: Row<From>) => string[],
): Promise<Reached<To>[]> {
  const links = new Map<string, number>();
  for (const { row, seq } of sources) for (const id of idsIn(row)) links.set(id, Math.max(seq, links.get(id) ?? 0));
  const ids = [...links.keys()];
  const found: Reached<To>[] = [];
  while (ids.length > 0) {
    found.push(...(await fetchReached(table, everyRow(scope, table).where('id', 'in', ids.splice(0, IDS_A_QUERY)))));
  }
  return found.map(({ row, seq }) => ({ row, seq: Math.max(seq, links.get(row.id)!) }));
}

/** With `former`, also what the orders used to name. */
async function rowsBehind(scope: Scope, assignments: Reached<'assignments'>[], former = false): Promise<StopRows> {
  const gone = (order: Row<'orders'>): string[] => (former && order.formerIds) || [];
  const orders = await follow(scope, assignments, 'orders', (stop) => [stop.orderId]);
  const customers = await follow(scope, orders, 'customers', (order) => [order.customerId!, ...gone(order)]);
  const products = await follow(scope, orders, 'products', (order) => [
    ...order.lines.map((line) => line.productId),
    ...gone(order),
  ]);
  const all = { assignments, orders, customers, products };
  for (const rows of Object.values(all)) rows.sort((a, b) => (a.row.id < b.row.id ? -1 : 1));
  return all;
}

const stopsOf = (scope: Scope, memberId: string): RecordQuery =>
  everyRow(scope, 'assignments').where('memberId', '=', memberId);

async function currentStops(scope: Scope, memberId: string, now: Instant): Promise<Reached<'assignments'>[]> {
  const pending = stopsOf(scope, memberId).where('outcome', '=', 'pending');
  const closed = stopsOf(scope, memberId)
    .where('outcome', 'in', ['delivered', 'failed'])
    .where('closedAt', '>=', startOfDay(addDays(dayOf(now), -1)))
    .where('withdrawn', '=', 0);
  return [...(await fetchReached('assignments', pending)), ...(await fetchReached('assignments', closed))];
}

/** All that delivery staff may see: their pending stops, those they closed since yesterday, and what these name. */
export async function ownStops(scope: Scope, memberId: string, now: Instant): Promise<StopRows> {
  return rowsBehind(scope, await currentStops(scope, memberId, now));
}

/** Every row that the member may have seen through a stop or an order that has changed since `seq`. */
export async function changedStops(scope: Scope, memberId: string, seq: number, now: Instant): Promise<StopRows> {
  const changed = await fetchReached('assignments', stopsOf(scope, memberId).where('seq', '>', seq));
  const reached = await rowsBehind(scope, [...changed, ...(await currentStops(scope, memberId, now))], true);
  return Object.fromEntries(
    Object.entries(reached).map(([table, rows]) => [table, rows.filter((row) => row.seq > seq)]),
  );
}
