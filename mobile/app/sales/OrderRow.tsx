import { isPaidDirectly, isSold, showDay, showMoney, t, toApi, type Order } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DisputedTag, ListRow, SyncBadge, Tag, type ListRowProps } from '@/components';
import type { Names } from '@/src/hooks/useNames';
import { ORDER_STATUS_NAMES, PAY_METHOD_NAMES } from './names';

function PaymentTag({ order }: { order: Order }): ReactNode {
  const { status, paid, payMethod } = order;
  if (!paid) return isSold(order) && <Tag filled label={payMethod ? t('On credit') : t('Unpaid')} />;
  if (status === 'cancelled') return <Tag label={t('Refunded')} />;
  return <Tag label={isPaidDirectly(order) ? `${t('Paid')} · ${t(PAY_METHOD_NAMES[payMethod!])}` : t('Paid')} />;
}

/** What waits for the owner is filled, and what is done is grey. */
export function OrderTags({ order }: { order: Order }): ReactNode {
  const { id, status } = order;
  return (
    <>
      <Tag
        label={t(ORDER_STATUS_NAMES[status])}
        icon={status === 'delivered' ? 'check' : undefined}
        danger={status === 'failed'}
        filled={status === 'open'}
      />
      <PaymentTag order={order} />
      <DisputedTag stopId={order.assignmentId} />
      <SyncBadge id={id} />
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
