import { mayDeliver, t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { inNameOrder, PickerSheet, type PickerOption } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';
import { nextId } from '@/src/services/ids';

export function useDriverOptions(): PickerOption<string>[] {
  return inNameOrder(useRows('members').filter(mayDeliver)).map(({ id, name, role }) => ({
    value: id,
    title: name,
    detail: role === 'owner' ? t('Owner') : t('Delivery staff'),
  }));
}

interface AssignSheetProps {
  orderIds: string[];
  onClose: () => void;
  onAssigned?: () => void;
}

export function AssignSheet({ orderIds, onClose, onAssigned }: AssignSheetProps): ReactNode {
  const write = useWrite();
  async function assign(memberId: string): Promise<void> {
    const body = { id: nextId(), memberId };
    const saving =
      orderIds.length === 1
        ? write('assignOrder', body, { targetId: orderIds[0] })
        : write('assignOrders', { orderIds, ...body });
    if (await saving) onAssigned?.();
  }
  return <PickerSheet title={t('Assign to')} options={useDriverOptions()} onChange={assign} onClose={onClose} />;
}
