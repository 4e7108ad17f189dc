import { dayOf, addDays, startOfDay, type Instant, type Row, type Table } from '@dairy/domain';
import { everyRow, fromStored, withColumns, type RecordQuery, type Scope } from '../storage/records';

/** `seq` is the last change to the row, or to the stop or order through which the member sees it. */
export interface Reached<T extends Table = Table> {
  row: Row<T>;
  seq: number;
}

export type StopRows = Partial<Record<Table, Reached[]>>;

const IDS_A_QUERY = 1000;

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

async function rowsBehind(scope: Scope, assignments: Reached<'assignments'>[]): Promise<StopRows> {
  const orders = await follow(scope, assignments, 'orders', (stop) => [stop.orderId]);
  const customers = await follow(scope, orders, 'customers', (order) => [order.customerId]);
  const products = await follow(scope, orders, 'products', (order) => order.lines.map((line) => line.productId));
  const all = { assignments, orders, customers, products };
  for (const rows of Object.values(all)) rows.sort((a, b) => (a.row.id < b.row.id ? -1 : 1));
  return all;
}

const stopsOf = (scope: Scope, memberId: string): RecordQuery =>
  everyRow(scope, 'assignments').where('memberId', '=', memberId);

/** All that delivery staff may see: their pending stops, those they closed since yesterday, and what these name. */
export async function ownStops(scope: Scope, memberId: string, now: Instant): Promise<StopRows> {
  const pending = stopsOf(scope, memberId).where('outcome', '=', 'pending');
  const closed = stopsOf(scope, memberId)
    .where('outcome', 'in', ['delivered', 'failed'])
    .where('closedAt', '>=', startOfDay(addDays(dayOf(now), -1)))
    .where('withdrawn', '=', 0);
  return rowsBehind(scope, [
    ...(await fetchReached('assignments', pending)),
    ...(await fetchReached('assignments', closed)),
  ]);
}

/** The member's stops that changed after `seq`, withdrawn ones too, and what these name. */
export async function changedStops(scope: Scope, memberId: string, seq: number): Promise<StopRows> {
  return rowsBehind(scope, await fetchReached('assignments', stopsOf(scope, memberId).where('seq', '>', seq)));
}
