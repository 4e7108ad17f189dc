import { UNSETTLED, type Row, type Table } from '@dairy/domain';
import { fetchRows, liveRows, type Scope } from '../storage/records';

export async function unsettledRows(scope: Scope, table: Table): Promise<Row[]> {
  const test = UNSETTLED[table];
  return test ? fetchRows(table, liveRows(scope, table).where(test.field, 'in', test.values)) : [];
}
