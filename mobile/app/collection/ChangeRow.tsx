import { showInstant, showMoney, showReading, showSupplier, showTurn } from '@dairy/domain';
import type { ReactNode } from 'react';
import { ListRow } from '@/components';
import type { EntryChange } from '@/src/hooks/useEntry';
import { useRow } from '@/src/hooks/useRecords';

const VERBS: Record<EntryChange['kind'], string> = { edit: 'Edited', delete: 'Deleted', reprice: 'Re-priced' };

/** Who changed an entry, when, and what it held before. */
export function ChangeRow({ change: { kind, memberId, at, before } }: { change: EntryChange }): ReactNode {
  const member = useRow('members', memberId);
  const supplier = useRow('suppliers', before.supplierId);
  const detail = [
    showInstant(at),
    `Was ${showReading(before)}`,
    `${showMoney(before.amount)} at ${showMoney(before.rate)} a litre`,
    supplier ? showSupplier(supplier) : 'A deleted supplier',
    showTurn(before),
  ];
  return (
    <ListRow
      testID="change"
      title={`${VERBS[kind]} by ${member?.name ?? 'a former member'}`}
      detail={detail.join('\n')}
    />
  );
}
