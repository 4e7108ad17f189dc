import { SHIFT_NAMES, showCount, showDay, showMoney, showPercent, showQuantity } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { Button, Column, Figure, Heading, IconButton, Notice, Page, Tiles, Txt } from '@/components';
import { useDashboardPoll, useDayFigures, useSetupStep } from '@/src/hooks/useDashboard';
import { useToday, useWork } from '@/src/hooks/useSession';
import { BackupFailure } from '../more/settings/Backups';

/** 100%, in tenths. */
const ALL_USED = 1000;
const LOW_STOCK_SHOWN = 10;

function NextSetupStep(): ReactNode {
  const navigation = useNavigation();
  const step = useSetupStep();
  if (step === 'loading') return <Notice icon="cloud-download-outline" text="Fetching your records…" />;
  if (step === 'supplier')
    return <Button icon="cow" label="Add your first supplier" onPress={() => navigation.navigate('SupplierForm')} />;
  return (
    step && <Button icon="tag-outline" label="Set a milk rate" onPress={() => navigation.navigate('RateCardForm')} />
  );
}

export function DashboardHome(): ReactNode {
  const navigation = useNavigation();
  const { business, syncNow } = useWork();
  const today = useToday();
  const { litres, sales, activeItems, utilisation, lowStock, shifts } = useDayFigures(today);
  const overUsed = utilisation !== null && utilisation > ALL_USED;
  useDashboardPoll();

  return (
    <Page
      title={business.name}
      subtitle={`Today, ${showDay(today)}`}
      actions={<IconButton icon="bell-outline" label="Alerts" onPress={() => navigation.navigate('Alerts')} />}
      onRefresh={syncNow}
      fab={{ label: 'Add collection', onPress: () => navigation.navigate('EntryForm') }}
    >
      <BackupFailure />
      <Tiles
        items={[
          { label: 'Milk collected', value: showQuantity(litres), testID: 'milk-collected' },
          { label: 'Sales', value: showMoney(sales), testID: 'sales-total' },
          { label: 'Inventory', value: showCount(activeItems, 'item'), testID: 'active-items' },
          {
            label: 'Utilisation',
            value: utilisation === null ? '—' : showPercent(utilisation),
            note: overUsed ? 'More than was collected' : undefined,
            danger: overUsed,
            testID: 'utilisation',
          },
        ]}
      />
      <NextSetupStep />
      <Column gap={0}>
        <Heading title="By shift" />
        {shifts.map((summary) => (
          <Figure
            key={summary.shift}
            label={`${SHIFT_NAMES[summary.shift]} · ${showCount(summary.entries, 'entry', 'entries')}`}
            value={showQuantity(summary.litres)}
          />
        ))}
      </Column>
      <Column gap={lowStock.length > 0 ? 0 : undefined}>
        <Heading title="Low stock" />
        {sortBy(lowStock, 'onHand', 'name')
          .slice(0, LOW_STOCK_SHOWN)
          .map(({ id, name, onHand, lowStockThreshold, unit }) => (
            <Figure
              key={id}
              danger
              testID="low-stock"
              label={name}
              note={`Low at ${showQuantity(lowStockThreshold, unit)}`}
              value={showQuantity(onHand, unit)}
              onPress={() => navigation.navigate('ProductDetail', { productId: id })}
            />
          ))}
        {lowStock.length > LOW_STOCK_SHOWN && (
          <Button
            variant="link"
            label={`See all ${lowStock.length}`}
            onPress={() => navigation.navigate('StockHome', { lowOnly: true })}
          />
        )}
        {lowStock.length === 0 && (
          <Txt size={14} muted>
            Nothing is running low.
          </Txt>
        )}
      </Column>
    </Page>
  );
}
