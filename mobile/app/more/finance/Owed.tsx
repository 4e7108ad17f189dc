import { isSold, showDay, showMoney, sumOf } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { OrderRow } from '@/app/sales/OrderRow';
import { Blank, Button, Page, RowList, SyncBadge } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRows } from '@/src/hooks/useRecords';

/** One customer's unpaid orders, oldest first. */
export function Owed({
  route: {
    params: { customerId },
  },
}: ScreenProps<'Owed'>): ReactNode {
  const navigation = useNavigation();
  const names = useNames();
  const orders = sortBy(
    useRows('orders').filter((order) => order.customerId === customerId && isSold(order) && !order.paid),
    'date',
    'createdAt',
  );
  return (
    <Page title={names.customer(customerId)} subtitle={`Owes ${showMoney(sumOf(orders, 'total'))}`} scroll={false}>
      <RowList
        data={orders}
        keyOf={({ id }) => id}
        renderRow={(order) => (
          <OrderRow
            order={order}
            names={names}
            title={showDay(order.date)}
            subValue={undefined}
            tags={<SyncBadge id={order.id} />}
            trailing={
              <Button
                variant="outline"
                label="Settle"
                onPress={() => navigation.navigate('SaleForm', { targetId: order.id })}
              />
            }
          />
        )}
        empty={<Blank icon="check" title="All settled" />}
      />
    </Page>
  );
}
