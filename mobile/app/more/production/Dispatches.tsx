import {
  milkFlow,
  monthOf,
  showDay,
  showMoney,
  showPercent,
  showQuantity,
  t,
  toApi,
  type Dispatch,
  type MilkDay,
  type Percent,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import { useMemo, useState, type ReactNode } from 'react';
import { Column, Incomplete, ListRow, NoneYet, Page, RangeField, RowList, SyncBadge, Tag } from '@/components';
import { useTallies } from '@/src/hooks/useCollectionReport';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRange } from '@/src/hooks/useRange';
import { useToday, useWork } from '@/src/hooks/useSession';

const fatOrDash = (fat: Percent | null): string => (fat === null ? '—' : showPercent(fat));

function Day({ day, sent, names }: { day: MilkDay; sent: Dispatch[]; names: Names }): ReactNode {
  const navigation = useNavigation();
  const { date, collected, used, dispatched, left, fatBought, fatFound } = day;
  const flow = [
    t('Collected {{litres}}', { litres: showQuantity(collected) }),
    t('Used {{litres}}', { litres: showQuantity(used) }),
    t('Dispatched {{litres}}', { litres: showQuantity(dispatched) }),
  ];
  return (
    <Column testID="milk-day" gap={0}>
      <ListRow
        title={showDay(date)}
        value={t('{{litres}} left', { litres: showQuantity(left) })}
        danger={left < 0}
        detail={flow.join(' · ')}
        note={t('Fat bought {{bought}}, found by the buyer {{found}}', {
          bought: fatOrDash(fatBought),
          found: fatOrDash(fatFound),
        })}
        tags={left < 0 && <Tag danger label={t('More went out than was collected')} />}
        hairline={sent.length === 0}
      />
      {sent.map((dispatch) => (
        <ListRow
          key={dispatch.id}
          testID="dispatch"
          avatar={{ icon: 'tanker-truck' }}
          title={names.customer(dispatch.customerId)}
          detail={showQuantity(dispatch.litres)}
          value={showMoney(dispatch.amount)}
          tags={<SyncBadge id={dispatch.id} />}
          onPress={() =>
            navigation.navigate('DispatchForm', { targetId: dispatch.id, basis: toApi('dispatches', dispatch) })
          }
        />
      ))}
    </Column>
  );
}

/** Where each day's milk went, with that day's dispatches under it. */
export function Dispatches(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const [range, setRange] = useState(() => monthOf(today));
  const [{ tallies, olderDays }, batches, dispatches] = [
    useTallies(range),
    useRange('batches', range),
    useRange('dispatches', range),
  ];
  const missing = [olderDays, batches, dispatches].find(({ incomplete }) => incomplete);
  const days = useMemo(
    () => milkFlow(tallies.byDay, batches.rows, dispatches.rows).reverse(),
    [tallies, batches.rows, dispatches.rows],
  );
  const sent = groupBy(dispatches.rows, 'date');
  return (
    <Page
      title={t('Dispatches')}
      subtitle={t('Milk sent in bulk')}
      scroll={false}
      add={{ label: t('New dispatch'), onPress: () => navigation.navigate('DispatchForm') }}
    >
      <RowList
        data={days}
        keyOf={({ date }) => date}
        onRefresh={syncNow}
        renderRow={(day) => <Day day={day} sent={sent[day.date] ?? []} names={names} />}
        header={
          <>
            <RangeField value={range} onChange={setRange} today={today} />
            {missing && <Incomplete of={missing} />}
          </>
        }
        empty={
          <NoneYet
            icon="tanker-truck"
            unless={missing?.incomplete}
            title={t('No milk in these days')}
            message={t('Tap + when milk goes to a plant or another bulk buyer.')}
          />
        }
      />
    </Page>
  );
}
