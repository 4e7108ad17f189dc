import { hiddenColumns, toApi, type ApiRow, type Role, type Row, type Table } from '@dairy/domain';
import { z } from 'zod';

/** Text that cannot be an id is looked up as one that no record has. PostgreSQL would throw on a NUL. */
export const idParams = z.object({ id: z.string().transform(asId) });

export function asId(text: string): string {
  return /^[\w-]+$/.test(text) ? text.toLowerCase() : '-';
}

/** A record as this member may see it. */
export function present<T extends Table>(viewer: { businessId: string; role: Role }, table: T, row: Row<T>): ApiRow {
  const shown = toApi(table, row);
  if (row.deleted) return shown;
  for (const name of hiddenColumns(viewer.role, table)) delete shown[name];
  shown.businessId = viewer.businessId;
  return shown;
}
