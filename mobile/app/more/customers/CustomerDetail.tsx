import { balanceLabel, PATTERN_DAYS, showDay, showMoney, showRange, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { OrderRow } from '@/app/sales/OrderRow';
import {
  ArchiveButton,
  Button,
  Column,
  Contact,
  Figure,
  Gone,
  Heading,
  IconButton,
  Incomplete,
  Page,
  Split,
  SyncBadge,
  Tiles,
} from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { usePatterns } from '@/src/hooks/usePatterns';
import { useRow } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';

const ORDERS_SHOWN = 10;

export function CustomerDetail({
  route: {
    params: { customerId },
  },
}: ScreenProps<'CustomerDetail'>): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const names = useNames();
  const customer = useRow('customers', customerId);
  const patterns = usePatterns(customerId);
  if (!customer) return <Gone title={t('Customer')} />;
  const { dailyAverages, mostOrderedProductId, lastOrderDate } = patterns;
  const { balance, driverId, stop, pausedFrom, pausedTo } = customer;
  const away =
    pausedFrom && pausedTo
      ? showRange({ from: pausedFrom, to: pausedTo })
      : [pausedFrom && showDay(pausedFrom), pausedTo && showDay(pausedTo)].join(' – ');
  const recent = orderBy(patterns.rows, ['date', 'createdAt'], ['desc', 'desc']).slice(0, ORDERS_SHOWN);

  const quantities = (title: string, lines: typeof dailyAverages, testID: string): ReactNode => (
    <Column gap={0}>
      <Heading title={title} trailing={lines.length === 0 ? t('None') : undefined} />
      {lines.map((line, index) => (
        <Figure key={index} testID={testID} label={names.product(line.productId)} value={names.quantity(line)} />
      ))}
    </Column>
  );

  return (
    <Page
      title={customer.name}
      subtitle={customer.archived ? t('Archived') : undefined}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('Edit customer')}
          onPress={() => navigation.navigate('CustomerForm', { targetId: customerId })}
        />
      }
      footer={
        <Split minWidth={130}>
          <Button
            variant="outline"
            label={t('Take payment')}
            onPress={() => navigation.navigate('PaymentForm', { targetId: customerId })}
          />
          {!customer.archived && (
            <Button label={t('New order')} onPress={() => navigation.navigate('OrderForm', { customerId })} />
          )}
        </Split>
      }
    >
      <SyncBadge id={customerId} />
      <Contact customer={customer} />
      <Incomplete of={patterns} />
      <Tiles
        items={[
          { label: balanceLabel(balance), value: showMoney(Math.abs(balance)), testID: 'balance' },
          { label: t('Last order'), value: lastOrderDate ? showDay(lastOrderDate) : '—', testID: 'last-order' },
        ]}
      />
      <Button
        variant="outline"
        icon="file-document-outline"
        label={t('Statement')}
        onPress={() => navigation.navigate('CustomerAccount', { customerId })}
      />
      <Column gap={0}>
        <Figure
          testID="most-ordered"
          label={t('Most ordered')}
          value={mostOrderedProductId ? names.product(mostOrderedProductId) : '—'}
        />
        {!!driverId && <Figure label={t('Usual driver')} value={names.member(driverId)} />}
        {stop !== null && <Figure label={t('Stop number')} value={String(stop)} />}
        {!!(pausedFrom ?? pausedTo) && (pausedTo ?? today) >= today && <Figure label={t('Away')} value={away} />}
      </Column>
      {quantities(t('Standing daily order'), customer.standingOrder, 'standing')}
      {quantities(t('Daily average, {{days}} days', { days: PATTERN_DAYS }), dailyAverages, 'average')}
      <Column gap={0}>
        <Heading title={t('Recent orders')} trailing={recent.length === 0 ? t('None') : undefined} />
        {recent.map((order) => (
          <OrderRow key={order.id} order={order} names={names} title={showDay(order.date)} subValue={undefined} />
        ))}
      </Column>
      <ArchiveButton record={customer} />
    </Page>
  );
}
