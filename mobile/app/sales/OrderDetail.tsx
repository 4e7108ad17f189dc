import { fromApi, isLocked, LAST_DAY, mayCancel, paymentSeen, showMoney, t, toApi } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Button, Column, confirm, Contact, Figure, Gone, IconButton, Inline, Page, toast } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRange } from '@/src/hooks/useRange';
import { useRow } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';
import { OrderDelivery } from './OrderDelivery';
import { OrderTags } from './OrderRow';

export function OrderDetail({ route: { params } }: ScreenProps<'OrderDetail'>): ReactNode {
  const navigation = useNavigation();
  const write = useWrite();
  const names = useNames();
  const held = useRow('orders', params.orderId);
  const opened = params.basis && fromApi('orders', params.basis);
  const day = opened?.date ?? LAST_DAY;
  // An order that is older than the cache is read from the server again whenever anything changes.
  const { rows, older } = useRange('orders', { from: day, to: day }, { customerId: opened?.customerId ?? undefined });
  const order = held ?? (older ? (rows.find(({ id }) => id === params.orderId) ?? opened) : undefined);
  const customer = useRow('customers', order?.customerId);
  if (!order) return <Gone title={t('Order')} />;
  const target = { targetId: order.id, basis: held ? undefined : toApi('orders', order) };
  const { status, paid, payMethod, received } = order;

  const cancel = async (): Promise<void> => {
    const question = {
      title: t('Cancel this order?'),
      message: received
        ? t('A refund of {{amount}} will be entered for today.', { amount: showMoney(received) })
        : t('This cannot be undone.'),
      confirmLabel: t('Yes, cancel'),
      cancelLabel: t('Keep it'),
      danger: true,
    };
    if ((await confirm(question)) && (await write('cancelOrder', { saw: paymentSeen(order) }, target)))
      toast(t('Order cancelled'));
  };
  const handOver = (): unknown =>
    write('recordSale', { payMethod: payMethod ?? 'credit', handedOver: true, saw: paymentSeen(order) }, target);

  return (
    <Page
      title={names.customer(order.customerId)}
      subtitle={t('Order for {{date, day}}', { date: order.date })}
      actions={
        !isLocked(order) && (
          <IconButton
            icon="pencil-outline"
            label={t('Edit order')}
            onPress={() => navigation.navigate('OrderForm', target)}
          />
        )
      }
      footer={
        paid
          ? (status === 'open' || status === 'failed') && <Button label={t('Handed over now')} onPress={handOver} />
          : status !== 'cancelled' && (
              <Button
                label={payMethod ? t('Record payment') : t('Record sale')}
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
        <Figure strong testID="total" label={t('Total')} value={showMoney(order.total)} />
        {received > 0 && received !== order.total && (
          <Figure label={t('Paid on this order')} value={showMoney(received)} />
        )}
      </Column>
      <OrderDelivery order={order} names={names} />
      {mayCancel(order) && <Button variant="link" label={t('Cancel order')} onPress={cancel} />}
    </Page>
  );
}
