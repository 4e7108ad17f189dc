import { awaitsDelivery, showCount, showDay, type Order } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import { useMemo, useState, type ReactNode } from 'react';
import { useOpenOrder } from '@/app/sales/OrderRow';
import { Button, DateField, Heading, ListRow, NoneYet, RowList, SyncBadge, Tag } from '@/components';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRow, useUnsettled } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { AssignSheet } from './AssignSheet';

interface DeliveryRowProps {
  order: Order;
  names: Names;
  overdue: boolean;
  onAssign: () => void;
}

function DeliveryRow({ order, names, overdue, onAssign }: DeliveryRowProps): ReactNode {
  const open = useOpenOrder();
  const customer = useRow('customers', order.customerId);
  const stop = useRow('assignments', order.assignmentId);
  const action = order.status === 'open' ? 'Assign' : 'Reassign';
  const name = names.customer(order.customerId);
  return (
    <ListRow
      testID="delivery"
      title={name}
      detail={[customer?.address, names.lines(order.lines)].filter(Boolean).join('\n')}
      chevron={false}
      tags={
        <>
          {overdue && <Tag danger label={`Due ${showDay(order.date)}`} />}
          {order.status === 'assigned' && stop && <Tag icon="truck-outline" label={names.member(stop.memberId)} />}
          {order.status === 'failed' && <Tag danger label={stop ? `Failed: ${stop.reason}` : 'Failed'} />}
          <SyncBadge id={order.id} />
        </>
      }
      trailing={
        <Button
          variant={order.status === 'assigned' ? 'link' : 'outline'}
          label={action}
          accessibilityLabel={`${action} ${name}`}
          onPress={onAssign}
        />
      }
      onPress={() => open(order)}
    />
  );
}

/** Today's list also has whatever is overdue. */
export function DayDeliveries(): ReactNode {
  const { syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const day = picked ?? today;
  const [assigningId, setAssigningId] = useState<string>();
  const unsettled = useUnsettled('orders');
  const orders = useMemo(
    () =>
      sortBy(
        unsettled.filter((order) => awaitsDelivery(order) && (day === today ? order.date <= day : order.date === day)),
        ['date', ({ customerId }): string => names.customer(customerId), 'id'],
      ),
    [unsettled, day, today, names],
  );
  const toAssign = orders.filter(({ status }) => status !== 'assigned').length;
  return (
    <>
      <RowList
        data={orders}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        renderRow={(order) => (
          <DeliveryRow
            order={order}
            names={names}
            overdue={order.date < today}
            onAssign={() => setAssigningId(order.id)}
          />
        )}
        header={
          <>
            <DateField hideLabel label="Date" value={day} onChange={setPicked} />
            {orders.length > 0 && (
              <Heading
                title={showCount(orders.length, 'order')}
                trailing={toAssign ? `${toAssign} to assign` : 'All assigned'}
              />
            )}
          </>
        }
        empty={
          <NoneYet
            icon="truck-outline"
            title="Nothing to deliver"
            message="Orders for this day appear here once you take them in Sales."
          />
        }
      />
      {assigningId && <AssignSheet orderId={assigningId} onClose={() => setAssigningId(undefined)} />}
    </>
  );
}
