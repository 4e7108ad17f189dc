import { dayOf, placeOnRoute, showDay, t, totalGoods, type Customer, type Day } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { SettingsButton } from '@/app/more/settings/SettingsButton';
import {
  Button,
  Column,
  DisputedTag,
  IconButton,
  Inline,
  ListRow,
  NoneYet,
  Notice,
  Page,
  RowList,
  Tag,
} from '@/components';
import type { StopOnRoute } from '@/src/hooks/useMarkStop';
import { useNames } from '@/src/hooks/useNames';
import { useRows, useRowsById } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { StopTags } from './StopTags';
import { useStopActions } from './useStopActions';

type RouteRow = StopOnRoute & { customer: Customer | undefined };

// Marking one stop changes its products' stock, which must not draw every other row again.
const Stop = memo(function Stop({
  stop,
  order,
  customer,
  today,
  goods,
}: RouteRow & { today: Day; goods: string }): ReactNode {
  const { deliver, fail, undo, changeQuantity, problem } = useStopActions({ stop, order });
  const isPending = stop.outcome === 'pending';
  const overdue = stop.date < today && <Tag danger label={t('Overdue since {{date, day}}', { date: stop.date })} />;
  const name = customer?.name ?? t('Customer');
  return (
    <Column testID="stop" gap={0}>
      <ListRow
        title={customer?.stop == null ? name : `${customer.stop} · ${name}`}
        detail={goods}
        note={customer?.address}
        chevron={false}
        onPress={changeQuantity}
        tags={
          isPending ? (
            <>
              {overdue}
              <DisputedTag stopId={stop.id} />
            </>
          ) : (
            <StopTags stop={stop} />
          )
        }
        trailing={
          isPending ? (
            <Inline>
              <IconButton icon="close" label={t('Failed')} onPress={fail} />
              <IconButton filled icon="check" label={t('Delivered')} onPress={deliver} />
            </Inline>
          ) : (
            <Button variant="link" label={t('Undo')} onPress={undo} />
          )
        }
      />
      {problem}
    </Column>
  );
});

export function MyRoute(): ReactNode {
  const { local, syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const [assignments, orders, customers] = [useRows('assignments'), useRowsById('orders'), useRowsById('customers')];
  // A stop closed here keeps its place. Those closed well before the screen opened go last, which leaves the next on top.
  const [longAgo] = useState(() => local.now() - 60_000);
  const stops = useMemo(() => {
    const rows = assignments.flatMap((stop): RouteRow[] => {
      const order = orders.get(stop.orderId);
      const isShown =
        !stop.withdrawn && stop.date <= today && (stop.closedAt === null || dayOf(stop.closedAt) === today);
      return order && isShown ? [{ stop, order, customer: customers.get(order.customerId ?? '') }] : [];
    });
    const isDone = ({ stop: { closedAt } }: RouteRow): boolean => closedAt !== null && closedAt < longAgo;
    return sortBy(rows, [isDone, ({ customer }) => placeOnRoute(customer), 'stop.date', 'stop.assignedAt', 'stop.id']);
  }, [assignments, orders, customers, today, longAgo]);
  const left = stops.filter(({ stop }) => stop.outcome === 'pending');
  const load = totalGoods(left.flatMap(({ order }) => order.lines));
  return (
    <Page
      title={t('My route')}
      subtitle={`${showDay(today)} · ${t('{{count}} stops left', { count: left.length, one: '{{count}} stop left' })}`}
      actions={<SettingsButton />}
      scroll={false}
    >
      <RowList
        data={stops}
        keyOf={({ stop }) => stop.id}
        onRefresh={syncNow}
        renderRow={(row) => <Stop {...row} today={today} goods={names.lines(row.order.lines)} />}
        header={
          stops.length > 0 && (
            <Notice
              icon="truck-outline"
              text={left.length > 0 ? t('Load: {{goods}}', { goods: names.lines(load) }) : t('Nothing left to deliver')}
            />
          )
        }
        empty={
          <NoneYet
            icon="truck-outline"
            title={t('No stops today')}
            message={t('They appear here when the owner assigns them.')}
            action={{ label: t('Check again'), onPress: syncNow }}
          />
        }
      />
    </Page>
  );
}
