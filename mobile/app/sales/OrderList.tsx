import { ORDER_STATUSES } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import upperFirst from 'lodash/upperFirst';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, Choice, NoneYet, RowList, ShowEarlier } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRecent } from '@/src/hooks/useRecent';
import { useRows, useUnsettled } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { OrderRow } from './OrderRow';

const STATUS_OPTIONS = ['all', ...ORDER_STATUSES].map((value) => ({ value, label: upperFirst(value) }));

/** Recent orders, and unsettled ones of any age. */
export function OrderList(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const names = useNames();
  const [status, setStatus] = useState('all');
  const recent = useRecent('orders');
  const unsettled = useUnsettled('orders');
  const hasStanding = useRows('customers').some(({ archived, standingOrder }) => !archived && standingOrder.length > 0);
  const orders = useMemo(
    () =>
      orderBy(
        unionBy(unsettled, recent.rows, 'id').filter((order) => status === 'all' || order.status === status),
        ['date', 'createdAt', 'id'],
        ['desc', 'desc'],
      ),
    [recent.rows, unsettled, status],
  );
  return (
    <RowList
      data={orders}
      keyOf={({ id }) => id}
      onRefresh={syncNow}
      renderRow={(order) => <OrderRow order={order} names={names} />}
      header={
        <>
          <Choice variant="chips" label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          {hasStanding && (
            <Button
              variant="outline"
              icon="repeat"
              label="Create this day's orders"
              onPress={() => navigation.navigate('StandingOrders')}
            />
          )}
        </>
      }
      footer={<ShowEarlier of={recent} />}
      empty={
        <NoneYet
          icon="cart-outline"
          unless={recent.incomplete}
          title={status === 'all' ? 'No orders' : `No ${status} orders`}
          message="Tap + to take an order."
        />
      }
    />
  );
}
