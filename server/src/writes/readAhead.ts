import type { PushedWrite, Table } from '@dairy/domain';
import groupBy from 'lodash/groupBy';
import { asId } from '../http/records';
import type { BusinessTx } from '../storage/history';
import { noteNewKeys } from './idempotency';
import { routeOf } from './request';

/** Nearly every write of a shift asks whether its key and its id are new, and for its supplier. */
export async function readAhead(business: BusinessTx, writes: readonly PushedWrite[]): Promise<void> {
  await noteNewKeys(
    business,
    writes.map(({ key }) => asId(key)),
  );
  const wanted = writes.flatMap((write) => {
    const rule = routeOf(write)?.rule;
    const { id, supplierId } = (write.body ?? {}) as Record<string, unknown>;
    return [
      { table: rule?.creates && rule.table, id },
      { table: 'suppliers', id: supplierId },
    ].filter((row) => row.table && typeof row.id === 'string');
  });
  for (const [table, rows] of Object.entries(groupBy(wanted, 'table')))
    await business.read.readAhead(
      table as Table,
      rows.map(({ id }) => asId(id as string)),
    );
}
