import type { Order, Row, Table } from './tables';

const AWAITING: readonly Order['status'][] = ['open', 'assigned', 'failed'];

/** Work that is still to do. A phone holds these rows however old they are. */
export const UNSETTLED: Partial<Record<Table, { field: string; values: readonly string[] }>> = {
  orders: { field: 'status', values: AWAITING },
  assignments: { field: 'outcome', values: ['pending'] },
  disputes: { field: 'ruling', values: ['open'] },
};

export function isUnsettled(table: Table, row: Row): boolean {
  const test = UNSETTLED[table];
  return !!test && test.values.includes(row[test.field as keyof Row] as string);
}

export function awaitsDelivery({ status }: Order): boolean {
  return AWAITING.includes(status);
}
