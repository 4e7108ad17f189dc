import { awaitsDelivery, fromApi, isLocked, showDay, showMoney, type Order } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AssignSheet } from '@/app/more/deliveries/AssignSheet';
import { StopButtons } from '@/app/more/deliveries/StopButtons';
import type { ScreenProps } from '@/app/params';
import {
  Button,
  Column,
  confirm,
  Contact,
  Figure,
  Gone,
  Heading,
  IconButton,
  Inline,
  Page,
  toast,
  Txt,
} from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useLocal, useRow } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';
import { OrderTags } from './OrderRow';

function Delivery({ order }: { order: Order }): ReactNode {
  const names = useNames();
  const stop = useRow('assignments', order.assignmentId);
  const [assigning, setAssigning] = useState(false);
  const shown = stop && !stop.withdrawn ? stop : undefined;
  if (!shown && !awaitsDelivery(order)) return null;
  return (
    <>
      <Heading title="Delivery" />
      <Inline>
        <Column grow>
          <Txt>{shown ? [names.member(shown.memberId), shown.reason].filter(Boolean).join(': ') : 'Not assigned'}</Txt>
        </Column>
        {awaitsDelivery(order) && (
          <Button variant="link" label={shown ? 'Reassign' : 'Assign'} onPress={() => setAssigning(true)} />
        )}
      </Inline>
      {shown?.outcome === 'pending' && <StopButtons quiet stop={shown} order={order} />}
      {assigning && <AssignSheet orderId={order.id} onClose={() => setAssigning(false)} />}
    </>
  );
}

export function OrderDetail({
  route: {
    params: { orderId, basis },
  },
}: ScreenProps<'OrderDetail'>): ReactNode {
  const navigation = useNavigation();
  const write = useWrite();
  const names = useNames();
  const isOlder = useLocal(({ floor }) => String(basis?.date) < floor);
  const order = useRow('orders', orderId) ?? (basis && isOlder ? fromApi('orders', basis) : undefined);
  const customer = useRow('customers', order?.customerId);
  if (!order) return <Gone title="Order" />;
  const target = { targetId: orderId };

  const cancel = async (): Promise<void> => {
    const message = order.paid
      ? `A refund of ${showMoney(order.total)} will be entered for today.`
      : 'This cannot be undone.';
    const question = {
      title: 'Cancel this order?',
      message,
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep it',
      danger: true,
    };
    if ((await confirm(question)) && (await write('cancelOrder', {}, target))) toast('Order cancelled');
  };

  return (
    <Page
      title={names.customer(order.customerId)}
      subtitle={`Order for ${showDay(order.date)}`}
      actions={
        !isLocked(order) && (
          <IconButton
            icon="pencil-outline"
            label="Edit order"
            onPress={() => navigation.navigate('OrderForm', target)}
          />
        )
      }
      footer={
        !order.paid &&
        order.status !== 'cancelled' && (
          <Button
            label={order.payMethod ? 'Record payment' : 'Record sale'}
            onPress={() => navigation.navigate('SaleForm', target)}
          />
        )
      }
    >
      <Inline wrap>
        <OrderTags order={order} />
      </Inline>
      {customer && <Contact customer={customer} />}
      <Column gap={0}>
        {order.lines.map((line, index) => (
          <Figure
            key={index}
            label={names.product(line.productId)}
            note={`${names.quantity(line)} × ${showMoney(line.unitPrice)}`}
            value={showMoney(line.amount)}
          />
        ))}
        <Figure strong testID="total" label="Total" value={showMoney(order.total)} />
      </Column>
      <Delivery order={order} />
      {awaitsDelivery(order) && <Button variant="link" label="Cancel order" onPress={cancel} />}
    </Page>
  );
}
