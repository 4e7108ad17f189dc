import { dayOf, placeOnRoute, showDay, t, totalGoods, type Assignment, type Customer, type Day } from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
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
import { useShownLines } from '@/src/hooks/useNames';
import { useRow, useRows, useRowsById } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { StopTags } from './StopTags';
import { useStopActions } from './useStopActions';

type RouteRow = StopOnRoute & { customer: Customer | undefined };

/** Compared by value, since each of a driver's pulls brings the whole route anew. */
const Stop = memo(function Stop({ stop, order, customer, today }: RouteRow & { today: Day }): ReactNode {
  const goods = useShownLines(order.lines);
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
}, isEqual);

/** It reads its own records, so that marking one stop draws no other row again. */
function StopRow({ stop, today }: { stop: Assignment; today: Day }): ReactNode {
  const order = useRow('orders', stop.orderId);
  const customer = useRow('customers', order?.customerId);
  return order && <Stop stop={stop} order={order} customer={customer} today={today} />;
}

export function MyRoute(): ReactNode {
  const { local, syncNow } = useWork();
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
  const load = useShownLines(totalGoods(left.flatMap(({ order }) => order.lines)));
  const renderRow = useCallback((stop: Assignment) => <StopRow stop={stop} today={today} />, [today]);
  return (
    <Page
      title={t('My route')}
      subtitle={`${showDay(today)} · ${t('{{count}} stops left', { count: left.length, one: '{{count}} stop left' })}`}
      actions={<SettingsButton />}
      scroll={false}
    >
      <RowList
        data={stops.map(({ stop }) => stop)}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        renderRow={renderRow}
        header={
          stops.length > 0 && (
            <Notice
              icon="truck-outline"
              text={left.length > 0 ? t('Load: {{goods}}', { goods: load }) : t('Nothing left to deliver')}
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
