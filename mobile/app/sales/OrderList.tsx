import { msg, search, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, Choice, NoneYet, optionsOf, RowList, SearchField, ShowEarlier, Split } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRecent } from '@/src/hooks/useRecent';
import { useRows, useUnsettled } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { customerTexts } from '../more/customers/CustomerField';
import { ORDER_STATUS_NAMES } from './names';
import { OrderRow } from './OrderRow';

const STATUS_CHOICES = { all: msg('All'), ...ORDER_STATUS_NAMES };

/** Recent orders, and those of any age that are still to deliver. */
export function OrderList(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const names = useNames();
  const [status, setStatus] = useState('all');
  const [typed, setTyped] = useState('');
  const recent = useRecent('orders');
  const unsettled = useUnsettled('orders');
  const customers = useRows('customers');
  const hasStanding = customers.some(({ archived, standingOrder }) => !archived && standingOrder.length > 0);
  const all = useMemo(
    () => orderBy(unionBy(unsettled, recent.rows, 'id'), ['date', 'createdAt', 'id'], ['desc', 'desc']),
    [recent.rows, unsettled],
  );
  const isSearching = typed.trim() !== '';
  const found = new Set<string | null>(isSearching ? search(customers, typed, customerTexts).map(({ id }) => id) : []);
  const orders = all.filter(
    (order) => (status === 'all' || order.status === status) && (!isSearching || found.has(order.customerId)),
  );
  return (
    <RowList
      data={orders}
      keyOf={({ id }) => id}
      onRefresh={syncNow}
      renderRow={(order) => <OrderRow order={order} names={names} />}
      header={
        <>
          {hasStanding && (
            <Button
              variant="outline"
              icon="repeat"
              label={t("Create this day's orders")}
              onPress={() => navigation.navigate('StandingOrders')}
            />
          )}
          <Split minWidth={140}>
            <SearchField value={typed} onChange={setTyped} />
            <Button variant="outline" label={t('Counter sale')} onPress={() => navigation.navigate('CounterSale')} />
          </Split>
          <Choice
            variant="chips"
            label={t('Status')}
            options={optionsOf(STATUS_CHOICES)}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      footer={<ShowEarlier of={recent} />}
      empty={
        <NoneYet
          icon="cart-outline"
          unless={recent.incomplete}
          title={all.length > 0 ? t('Nothing matches') : t('No orders')}
          message={t('Tap + to take an order.')}
        />
      }
    />
  );
}
