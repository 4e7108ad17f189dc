import { showInstant, showMoney, showReading, showSupplier, showShiftSlot } from '@dairy/domain';
import type { ReactNode } from 'react';
import { ListRow } from '@/components';
import type { EntryChange } from '@/src/hooks/useEntry';
import { useRow } from '@/src/hooks/useRecords';

const VERBS: Record<EntryChange['kind'], string> = { edit: 'Edited', delete: 'Deleted', reprice: 'Re-priced' };

/** Who changed an entry, when, and what it held before. */
export function ChangeRow({ change: { kind, memberId, at, before } }: { change: EntryChange }): ReactNode {
  const member = useRow('members', memberId);
  const supplier = useRow('suppliers', before.supplierId);
  const who = `${VERBS[kind]} by ${member?.name ?? 'a former member'}`;
  const whose = supplier ? showSupplier(supplier) : 'A deleted supplier';
  const values = [`Was ${showReading(before)}`, `${showMoney(before.amount)} at ${showMoney(before.rate)} a litre`];
  // Deleted entries are listed together, and are looked for by their farmer.
  const [title, ...detail] =
    kind === 'delete'
      ? [whose, showShiftSlot(before), ...values, `${who}, ${showInstant(at)}`]
      : [who, showInstant(at), ...values, whose, showShiftSlot(before)];
  return <ListRow testID="change" title={title} detail={detail.join('\n')} />;
}
