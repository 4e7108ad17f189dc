import { dayOf, showCount, showDay, type Assignment, type Day } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import { useMemo, useState, type ReactNode } from 'react';
import { SettingsButton } from '@/app/more/settings/SettingsButton';
import { Column, Contact, Inline, NoneYet, Page, RowList, Tag, Txt } from '@/components';
import { space } from '@/constants/tokens';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRow, useRows } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { usePalette } from '@/src/theme';
import { StopButtons } from './StopButtons';
import { StopTags } from './StopTags';

function Stop({ stop, today, names }: { stop: Assignment; today: Day; names: Names }): ReactNode {
  const palette = usePalette();
  const order = useRow('orders', stop.orderId);
  const customer = useRow('customers', order?.customerId);
  const pending = stop.outcome === 'pending';
  return (
    <Column
      testID="stop"
      gap={space.sm}
      style={{ paddingVertical: space.page, borderBottomWidth: 1, borderColor: palette.hairline }}
    >
      {stop.date < today && (
        <Tag danger={pending} label={`${pending ? 'Overdue since' : 'Was due'} ${showDay(stop.date)}`} />
      )}
      <Column gap={0}>
        <Txt semibold size={20} muted={!pending}>
          {names.customer(order?.customerId)}
        </Txt>
        {customer && <Contact customer={customer} />}
      </Column>
      {order && <Txt muted={!pending}>{names.lines(order.lines)}</Txt>}
      {pending ? (
        // The key keeps one stop's refusal from showing in a recycled row.
        order && <StopButtons key={stop.id} stop={stop} order={order} />
      ) : (
        <Inline wrap>
          <StopTags stop={stop} />
        </Inline>
      )}
    </Column>
  );
}

export function MyRoute(): ReactNode {
  const { local, syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const assignments = useRows('assignments');
  // A stop closed here keeps its place and its size, so that a second tap cannot land on the next customer's button.
  // Those closed well before the screen opened go last, which leaves the next stop on top.
  const [longAgo] = useState(() => local.now() - 60_000);
  const stops = useMemo(
    () =>
      sortBy(
        assignments.filter(
          ({ withdrawn, date, closedAt }) =>
            !withdrawn && date <= today && (closedAt === null || dayOf(closedAt) === today),
        ),
        [({ closedAt }) => closedAt !== null && closedAt < longAgo, 'date', 'assignedAt', 'id'],
      ),
    [assignments, today, longAgo],
  );
  const left = stops.filter(({ outcome }) => outcome === 'pending').length;
  return (
    <Page
      title="My route"
      subtitle={`${showDay(today)} · ${showCount(left, 'stop')} left`}
      actions={<SettingsButton />}
      scroll={false}
    >
      <RowList
        data={stops}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        renderRow={(stop) => <Stop stop={stop} today={today} names={names} />}
        empty={
          <NoneYet
            icon="truck-outline"
            title="No stops today"
            message="They appear here when the owner assigns them."
            action={{ label: 'Check again', onPress: syncNow }}
          />
        }
      />
    </Page>
  );
}
