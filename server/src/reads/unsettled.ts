import { UNSETTLED, type Row, type Table } from '@dairy/domain';
import { sql } from 'kysely';
import { fetchRows, liveRows, type Scope } from '../storage/records';

/** More than a phone keeps. The newest go, so that a business that never closes its orders can still sync. */
const MOST_UNSETTLED = 6000;

export async function unsettledRows(scope: Scope, table: Table): Promise<Row[]> {
  const test = UNSETTLED[table];
  if (!test) return [];
  const unsettled = liveRows(scope, table).where(test.field, 'in', test.values);
  // The concatenation keeps the planner off the index of dates, which would read every settled row.
  return fetchRows(table, unsettled.orderBy(sql`date || ''`, 'desc').limit(MOST_UNSETTLED));
}
