import { customerStatements, LAST_DAY, type Customer, type CustomerStatement, type DayRange } from '@dairy/domain';
import { useMemo } from 'react';
import { useRange, type OlderDays } from './useRange';

/** A statement that lacked some days would bring forward a wrong balance, so there are none while `source` is incomplete. */
export function useStatements(
  customers: readonly Customer[],
  range: DayRange,
): { statements: CustomerStatement[]; source: Omit<OlderDays<unknown>, 'data'> } {
  const since = { from: range.from, to: LAST_DAY };
  const only = customers.length === 1 ? { customerId: customers[0]!.id } : {};
  const parts = [
    useRange('orders', since, only),
    useRange('dispatches', since, only),
    useRange('income', since, only),
  ] as const;
  const [{ rows: orders }, { rows: dispatches }, { rows: income }] = parts;
  const source = parts.find(({ incomplete }) => incomplete) ?? parts[0];
  const statements = useMemo(
    () => (source.incomplete ? [] : customerStatements(customers, range, { orders, dispatches, income })),
    [source.incomplete, customers, range, orders, dispatches, income],
  );
  return { statements, source: { ...source, retry: () => parts.forEach((part) => part.retry()) } };
}
