import {
  monthOf,
  revenueBreakdown,
  showCount,
  showDay,
  showMoney,
  type Paise,
  type RevenueBreakdown,
} from '@dairy/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { Choice, Figure, Incomplete, NoneYet, RangeField, RowList, Tiles } from '@/components';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRange } from '@/src/hooks/useRange';
import { useToday, useWork } from '@/src/hooks/useSession';

type Share = { key: string; label: string; note: string; amount: Paise };

const breakdowns = {
  Day: ({ byDay }) =>
    byDay.map(({ date, orders, amount }) => ({
      key: date,
      label: showDay(date),
      note: showCount(orders, 'order'),
      amount,
    })),
  Product: ({ byProduct }, names) =>
    byProduct.map((line) => ({
      key: line.productId,
      label: names.product(line.productId),
      note: names.quantity(line),
      amount: line.amount,
    })),
  Customer: ({ byCustomer }, names) =>
    byCustomer.map(({ customerId, orders, amount }) => ({
      key: customerId,
      label: names.customer(customerId),
      note: showCount(orders, 'order'),
      amount,
    })),
} satisfies Record<string, (revenue: RevenueBreakdown, names: Names) => Share[]>;

type Breakdown = keyof typeof breakdowns;
const BREAKDOWN_OPTIONS = (Object.keys(breakdowns) as Breakdown[]).map((value) => ({ value, label: value }));

export function Revenue(): ReactNode {
  const { syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const [range, setRange] = useState(() => monthOf(today));
  const [by, setBy] = useState<Breakdown>('Day');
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
          <Incomplete of={orders} />
          <Tiles
            items={[
              { label: 'Revenue', value: showMoney(revenue.total), testID: 'revenue' },
              { label: 'Orders sold', value: String(revenue.orders) },
            ]}
          />
          <Choice hideLabel label="Break down by" options={BREAKDOWN_OPTIONS} value={by} onChange={setBy} />
        </>
      }
      empty={
        <NoneYet
          icon="cash"
          unless={orders.incomplete}
          title="No sales in these days"
          message="An order counts once it is delivered or its sale is recorded."
        />
      }
    />
  );
}
