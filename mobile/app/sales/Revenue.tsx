import {
  monthOf,
  msg,
  revenueBreakdown,
  showDay,
  showMoney,
  showOrders,
  showQuantity,
  t,
  type Paise,
  type RevenueBreakdown,
} from '@dairy/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { Choice, Figure, Incomplete, NoneYet, optionsOf, RangeField, RowList, Tiles } from '@/components';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRange } from '@/src/hooks/useRange';
import { useToday, useWork } from '@/src/hooks/useSession';

type Share = { key: string; label: string; note: string; amount: Paise };

const BREAKDOWNS = { day: msg('Day'), product: msg('Product'), customer: msg('Customer') };
type Breakdown = keyof typeof BREAKDOWNS;

const breakdowns: Record<Breakdown, (revenue: RevenueBreakdown, names: Names) => Share[]> = {
  day: ({ byDay }) =>
    byDay.map(({ date, orders, amount }) => ({ key: date, label: showDay(date), note: showOrders(orders), amount })),
  product: ({ byProduct, dispatched: { litres, amount } }, names) => [
    ...(amount ? [{ key: 'bulk', label: t('Milk dispatched'), note: showQuantity(litres), amount }] : []),
    ...byProduct.map((line) => ({
      key: line.productId,
      label: names.product(line.productId),
      note: names.quantity(line),
      amount: line.amount,
    })),
  ],
  customer: ({ byCustomer }, names) =>
    byCustomer.map(({ customerId, orders, amount }) => ({
      key: customerId || 'counter',
      label: names.customer(customerId || null),
      note: showOrders(orders),
      amount,
    })),
};

export function Revenue(): ReactNode {
  const { syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const [range, setRange] = useState(() => monthOf(today));
  const [by, setBy] = useState<Breakdown>('day');
  const orders = useRange('orders', range);
  const dispatches = useRange('dispatches', range);
  const revenue = useMemo(() => revenueBreakdown(orders.rows, dispatches.rows), [orders.rows, dispatches.rows]);
  return (
    <RowList
      data={breakdowns[by](revenue, names)}
      keyOf={({ key }) => key}
      onRefresh={syncNow}
      renderRow={({ label, note, amount }) => (
        <Figure testID="share" label={label} note={note} value={showMoney(amount)} />
      )}
      header={
        <>
          <RangeField value={range} onChange={setRange} today={today} />
          <Incomplete of={orders.incomplete ? orders : dispatches} />
          <Tiles
            items={[
              { label: t('Revenue'), value: showMoney(revenue.total), testID: 'revenue' },
              { label: t('Orders sold'), value: String(revenue.orders) },
            ]}
          />
          <Choice hideLabel label={t('Break down by')} options={optionsOf(BREAKDOWNS)} value={by} onChange={setBy} />
        </>
      }
      empty={
        <NoneYet
          icon="cash"
          unless={orders.incomplete}
          title={t('No sales in these days')}
          message={t('An order counts once it is delivered or its sale is recorded.')}
        />
      }
    />
  );
}
