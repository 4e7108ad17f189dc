import { mayDeliver } from '@dairy/domain';
import type { ReactNode } from 'react';
import { inNameOrder, PickerSheet } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';
import { nextId } from '@/src/services/ids';

export function AssignSheet({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactNode {
  const write = useWrite();
  const members = inNameOrder(useRows('members').filter(mayDeliver));
  return (
    <PickerSheet
      title="Assign to"
      options={members.map(({ id, name, role }) => ({
        value: id,
        title: name,
        detail: role === 'owner' ? 'Owner' : 'Delivery staff',
      }))}
      onChange={(memberId) => void write('assignOrder', { id: nextId(), memberId }, { targetId: orderId })}
      onClose={onClose}
    />
  );
}
