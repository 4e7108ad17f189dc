import { showDay, showMoney, toApi, type Order } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { ListRow, SyncBadge, Tag, type ListRowProps } from '@/components';
import type { Names } from '@/src/hooks/useNames';

export const PAY_METHOD_NAMES = { cash: 'Cash', upi: 'UPI', credit: 'Credit' };

function paymentWords({ status, paid, payMethod }: Order): string | null {
  if (status === 'cancelled') return paid ? 'Refunded' : null;
  if (payMethod) return paid ? `Paid · ${PAY_METHOD_NAMES[payMethod]}` : 'On credit';
  return status === 'delivered' ? 'Unpaid' : null;
}

export function OrderTags({ order }: { order: Order }): ReactNode {
  const payment = paymentWords(order);
  return (
    <>
      <Tag label={upperFirst(order.status)} danger={order.status === 'failed'} filled={order.status === 'open'} />
      {payment && <Tag label={payment} />}
      <SyncBadge id={order.id} />
    </>
  );
}

export function useOpenOrder(): (order: Order) => void {
  const navigation = useNavigation();
  return (order) => navigation.navigate('OrderDetail', { orderId: order.id, basis: toApi('orders', order) });
}

export function OrderRow({ order, names, ...row }: { order: Order; names: Names } & Partial<ListRowProps>): ReactNode {
  const open = useOpenOrder();
  return (
    <ListRow
      testID="order"
      title={names.customer(order.customerId)}
      detail={names.lines(order.lines)}
      value={showMoney(order.total)}
      subValue={showDay(order.date)}
      tags={<OrderTags order={order} />}
      onPress={() => open(order)}
      {...row}
    />
  );
}
