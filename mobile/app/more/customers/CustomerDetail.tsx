import { PATTERN_DAYS, showDay } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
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
  SyncBadge,
  Tiles,
} from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { usePatterns } from '@/src/hooks/usePatterns';
import { useRow } from '@/src/hooks/useRecords';

export function CustomerDetail({
  route: {
    params: { customerId },
  },
}: ScreenProps<'CustomerDetail'>): ReactNode {
  const navigation = useNavigation();
  const names = useNames();
  const customer = useRow('customers', customerId);
  const patterns = usePatterns(customerId);
  if (!customer) return <Gone title="Customer" />;
  const { dailyAverages, mostOrderedProductId, lastOrderDate } = patterns;

  const quantities = (title: string, lines: typeof dailyAverages, testID: string): ReactNode => (
    <Column gap={0}>
      <Heading title={title} trailing={lines.length === 0 ? 'None' : undefined} />
      {lines.map((line, index) => (
        <Figure key={index} testID={testID} label={names.product(line.productId)} value={names.quantity(line)} />
      ))}
    </Column>
  );

  return (
    <Page
      title={customer.name}
      subtitle={customer.archived ? 'Archived' : undefined}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit customer"
          onPress={() => navigation.navigate('CustomerForm', { targetId: customerId })}
        />
      }
      footer={
        !customer.archived && (
          <Button label="New order" onPress={() => navigation.navigate('OrderForm', { customerId })} />
        )
      }
    >
      <SyncBadge id={customerId} />
      <Contact customer={customer} />
      <Incomplete of={patterns} />
      <Tiles
        items={[
          { label: 'Last order', value: lastOrderDate ? showDay(lastOrderDate) : '—', testID: 'last-order' },
          {
            label: 'Most ordered',
            value: mostOrderedProductId ? names.product(mostOrderedProductId) : '—',
            testID: 'most-ordered',
          },
        ]}
      />
      {quantities('Standing daily order', customer.standingOrder, 'standing')}
      {quantities(`Daily average, ${PATTERN_DAYS} days`, dailyAverages, 'average')}
      <ArchiveButton kind="Customer" record={customer} />
    </Page>
  );
}
