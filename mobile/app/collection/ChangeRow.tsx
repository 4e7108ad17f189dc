import { msg, showInstant, showMoney, showReading, showShiftSlot, showSupplier, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { ListRow } from '@/components';
import type { EntryChange } from '@/src/hooks/useEntry';
import { useRow } from '@/src/hooks/useRecords';

const DONE_BY: Record<EntryChange['kind'], string> = {
  edit: msg('Edited by {{name}}'),
  delete: msg('Deleted by {{name}}'),
  reprice: msg('Re-priced by {{name}}'),
};

/** Who changed an entry, when, and what it held before. */
export function ChangeRow({ change: { kind, memberId, at, before } }: { change: EntryChange }): ReactNode {
  const member = useRow('members', memberId);
  const supplier = useRow('suppliers', before.supplierId);
  const who = t(DONE_BY[kind], { name: member?.name ?? t('a former member') });
  const whose = supplier ? showSupplier(supplier) : t('A deleted supplier');
  const values = [
    t('Was {{reading}}', { reading: showReading(before) }),
    t('{{amount}} at {{rate}} a litre', { amount: showMoney(before.amount), rate: showMoney(before.rate) }),
  ];
  // Deleted entries are listed together, and are looked for by their farmer.
  const [title, ...detail] =
    kind === 'delete'
      ? [whose, showShiftSlot(before), ...values, `${who}, ${showInstant(at)}`]
      : [who, showInstant(at), ...values, whose, showShiftSlot(before)];
  return <ListRow testID="change" title={title} detail={detail.join('\n')} />;
}
