import { debtors, SHIFT_NAMES, showEntries, showMoney, showPercent, showQuantity, sumOf, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { Button, Column, Figure, Heading, IconButton, Page, Tiles, Txt } from '@/components';
import { useDayFigures } from '@/src/hooks/useDashboard';
import { useRows, useUnsettled } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { BackupFailure } from '../more/settings/Backups';
import { FirstSteps } from './FirstSteps';

/** 100%, in tenths. */
const ALL_USED = 1000;
const LOW_STOCK_SHOWN = 10;

function ToDo(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const orders = useUnsettled('orders');
  const stops = orders.filter(({ date }) => date <= today).length;
  const owed = sumOf(debtors(useRows('customers'), orders), 'owed');
  if (!stops && !owed) return null;
  return (
    <Column gap={0}>
      {stops > 0 && (
        <Figure
          strong
          testID="stops-left"
          label={t('Stops not yet delivered')}
          value={String(stops)}
          onPress={() => navigation.navigate('Deliveries')}
        />
      )}
      {owed > 0 && (
        <Figure
          strong
          testID="money-owed"
          label={t('Owed to you')}
          value={showMoney(owed)}
          onPress={() => navigation.navigate('Finance')}
        />
      )}
    </Column>
  );
}

export function DashboardHome(): ReactNode {
  const navigation = useNavigation();
  const { business, syncNow } = useWork();
  const today = useToday();
  const { litres, sales, activeItems, utilisation, lowStock, shifts } = useDayFigures(today);
  const overUsed = utilisation !== null && utilisation > ALL_USED;

  return (
    <Page
      title={business.name}
      subtitle={t('Today, {{today, day}}', { today })}
      actions={<IconButton icon="bell-outline" label={t('Alerts')} onPress={() => navigation.navigate('Alerts')} />}
      onRefresh={syncNow}
      fab={{ label: t('Add collection'), onPress: () => navigation.navigate('EntryForm') }}
    >
      <BackupFailure />
      <Tiles
        items={[
          { label: t('Milk collected'), value: showQuantity(litres), testID: 'milk-collected' },
          { label: t('Sales'), value: showMoney(sales), testID: 'sales-total' },
          {
            label: t('Inventory'),
            value: t('{{count}} items', { count: activeItems, one: '{{count}} item' }),
            testID: 'active-items',
          },
          {
            label: t('Utilisation'),
            value: utilisation === null ? '—' : showPercent(utilisation),
            note: overUsed ? t('More than was collected') : undefined,
            danger: overUsed,
            testID: 'utilisation',
          },
        ]}
      />
      <FirstSteps />
      <ToDo />
      <Column gap={0}>
        <Heading title={t('By shift')} />
        {shifts.map((summary) => (
          <Figure
            key={summary.shift}
            label={`${t(SHIFT_NAMES[summary.shift])} · ${showEntries(summary.entries)}`}
            value={showQuantity(summary.litres)}
          />
        ))}
      </Column>
      <Column gap={lowStock.length > 0 ? 0 : undefined}>
        <Heading title={t('Low stock')} />
        {sortBy(lowStock, 'onHand', 'name')
          .slice(0, LOW_STOCK_SHOWN)
          .map(({ id, name, onHand, lowStockThreshold, unit }) => (
            <Figure
              key={id}
              danger
              testID="low-stock"
              label={name}
              note={t('Low at {{quantity}}', { quantity: showQuantity(lowStockThreshold, unit) })}
              value={showQuantity(onHand, unit)}
              onPress={() => navigation.navigate('ProductDetail', { productId: id })}
            />
          ))}
        {lowStock.length > LOW_STOCK_SHOWN && (
          <Button
            variant="link"
            label={t('See all {{total}}', { total: lowStock.length })}
            onPress={() => navigation.navigate('StockHome', { lowOnly: true })}
          />
        )}
        {lowStock.length === 0 && (
          <Txt size={14} muted>
            {t('Nothing is running low.')}
          </Txt>
        )}
      </Column>
    </Page>
  );
}
