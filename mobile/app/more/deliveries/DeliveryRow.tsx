import { t, type Order } from '@dairy/domain';
import type { ReactNode } from 'react';
import { useOpenOrder } from '@/app/sales/OrderRow';
import { Button, DisputedTag, Icon, ListRow, SyncBadge, Tag, Touch } from '@/components';
import type { Names } from '@/src/hooks/useNames';
import { useRow } from '@/src/hooks/useRecords';
import { showOutcome } from './StopTags';

interface DeliveryRowProps {
  order: Order;
  names: Names;
  overdue: boolean;
  onAssign: () => void;
  /** While several are being picked. */
  picking?: { isPicked: boolean; toggle: () => void };
}

export function DeliveryRow({ order, names, overdue, onAssign, picking }: DeliveryRowProps): ReactNode {
  const open = useOpenOrder();
  const customer = useRow('customers', order.customerId);
  const stop = useRow('assignments', order.assignmentId);
  const name = names.customer(order.customerId);
  const { status, date } = order;
  const action =
    status === 'open'
      ? { label: t('Assign'), accessibilityLabel: t('Assign {{name}}', { name }) }
      : { label: t('Reassign'), accessibilityLabel: t('Reassign {{name}}', { name }) };
  const { isPicked, toggle } = picking ?? {};
  return (
    <ListRow
      testID="delivery"
      title={name}
      detail={[customer?.address, names.lines(order.lines)].filter(Boolean).join('\n')}
      chevron={false}
      tags={
        <>
          {overdue && <Tag danger label={t('Due {{date, day}}', { date })} />}
          {status === 'assigned' && stop && <Tag icon="truck-outline" label={names.member(stop.memberId)} />}
          {status === 'failed' && <Tag danger label={stop ? showOutcome(stop) : t('Failed')} />}
          <DisputedTag stopId={order.assignmentId} />
          <SyncBadge id={order.id} />
        </>
      }
      trailing={
        picking ? (
          <Touch
            role="checkbox"
            aria-checked={isPicked}
            aria-label={name}
            onPress={toggle}
            style={{ alignItems: 'center' }}
          >
            <Icon name={isPicked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
          </Touch>
        ) : (
          <Button variant={status === 'assigned' ? 'link' : 'outline'} onPress={onAssign} {...action} />
        )
      }
      onPress={toggle ?? ((): void => open(order))}
    />
  );
}
