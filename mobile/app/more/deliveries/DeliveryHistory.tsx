import { monthOf, showDay, t, type Assignment, type Order } from '@dairy/domain';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import { useMemo, useState, type ReactNode } from 'react';
import { useOpenOrder } from '@/app/sales/OrderRow';
import { Incomplete, ListRow, NoneYet, RangeField, RowList } from '@/components';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRange } from '@/src/hooks/useRange';
import { useRow } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { StopTags } from './StopTags';

function PastStop({ stop, inRange, names }: { stop: Assignment; inRange: Order | undefined; names: Names }): ReactNode {
  const open = useOpenOrder();
  // An order can have moved to another day since this stop.
  const order = useRow('orders', inRange ? null : stop.orderId) ?? inRange;
  return (
    <ListRow
      testID="past-stop"
      title={names.customer(order?.customerId)}
      detail={`${showDay(stop.date)} · ${names.member(stop.memberId)}`}
      tags={<StopTags stop={stop} />}
      onPress={order && ((): void => open(order))}
    />
  );
}

export function DeliveryHistory(): ReactNode {
  const { syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const [range, setRange] = useState(() => monthOf(today));
  const assignments = useRange('assignments', range);
  const orders = useRange('orders', range);
  const ordersById = useMemo(() => keyBy(orders.rows, 'id'), [orders.rows]);
  const stops = useMemo(() => orderBy(assignments.rows, ['date', 'assignedAt'], ['desc', 'desc']), [assignments.rows]);
  return (
    <RowList
      data={stops}
      keyOf={({ id }) => id}
      onRefresh={syncNow}
      renderRow={(stop) => <PastStop stop={stop} inRange={ordersById[stop.orderId]} names={names} />}
      header={
        <>
          <RangeField value={range} onChange={setRange} today={today} />
          <Incomplete of={assignments.incomplete ? assignments : orders} />
        </>
      }
      empty={
        <NoneYet
          icon="history"
          unless={assignments.incomplete}
          title={t('No assignments in these days')}
          message={t('Try another range.')}
        />
      }
    />
  );
}
