import { monthOf, debtors, showDay, showMoney, sumOf, toApi, type IncomeEntry } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import { useMemo, useState, type ReactNode } from 'react';
import { useOpenOrder } from '@/app/sales/OrderRow';
import { Choice, Incomplete, ListRow, NoneYet, Page, RangeField, RowList, SyncBadge, Tiles } from '@/components';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRange } from '@/src/hooks/useRange';
import { useRow, useRows } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';

type Debt = { customerId: string; amount: number };

const MONEY_VIEWS = [
  { value: 'owed', label: 'Outstanding' },
  { value: 'income', label: 'Income' },
];

function IncomeRow({ entry, isOlder, names }: { entry: IncomeEntry; isOlder: boolean; names: Names }): ReactNode {
  const navigation = useNavigation();
  const open = useOpenOrder();
  const order = useRow('orders', entry.orderId);
  const isSale = entry.source === 'sale';
  const kind = isSale ? (entry.note ?? 'Sale') : 'Other income';
  const about = isSale ? order && names.customer(order.customerId) : entry.note;
  const edit = (): void =>
    navigation.navigate('IncomeForm', { targetId: entry.id, basis: isOlder ? toApi('income', entry) : undefined });
  return (
    <ListRow
      testID="income-entry"
      title={about ?? kind}
      detail={about ? `${showDay(entry.date)} · ${kind}` : showDay(entry.date)}
      value={showMoney(entry.amount)}
      tags={<SyncBadge id={entry.id} />}
      onPress={isSale ? order && ((): void => open(order)) : edit}
    />
  );
}

export function Finance(): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const names = useNames();
  const today = useToday();
  const [range, setRange] = useState(() => monthOf(today));
  const [view, setView] = useState('owed');
  const income = useRange('income', range);
  const customers = useRows('customers');
  const debts = useMemo(
    () => debtors(customers).map(({ id, balance }) => ({ customerId: id, amount: balance })),
    [customers],
  );
  const entries = useMemo(() => orderBy(income.rows, ['date', 'id'], ['desc']), [income.rows]);
  return (
    <Page
      title="Finance"
      scroll={false}
      fab={{ label: 'Add other income', onPress: () => navigation.navigate('IncomeForm') }}
    >
      <RowList<Debt | IncomeEntry>
        data={view === 'owed' ? debts : entries}
        keyOf={(item) => ('id' in item ? item.id : item.customerId)}
        onRefresh={syncNow}
        renderRow={(item) =>
          'id' in item ? (
            <IncomeRow entry={item} isOlder={item.date < income.cached.from} names={names} />
          ) : (
            <ListRow
              testID="debt"
              title={names.customer(item.customerId)}
              value={showMoney(item.amount)}
              chevron
              onPress={() => navigation.navigate('Owed', { customerId: item.customerId })}
            />
          )
        }
        header={
          <>
            <RangeField value={range} onChange={setRange} today={today} />
            <Incomplete of={income} />
            <Tiles
              items={[
                {
                  label: 'Outstanding',
                  value: showMoney(sumOf(debts, 'amount')),
                  note: 'As of now',
                  testID: 'outstanding',
                },
                {
                  label: 'Income',
                  value: showMoney(sumOf(entries, 'amount')),
                  note: 'In these days',
                  testID: 'income',
                },
              ]}
            />
            <Choice variant="tabs" label="View" options={MONEY_VIEWS} value={view} onChange={setView} />
          </>
        }
        empty={
          view === 'owed' ? (
            <NoneYet icon="check" title="Nobody owes you" message="Credit and unpaid deliveries appear here." />
          ) : (
            <NoneYet
              icon="wallet-outline"
              unless={income.incomplete}
              title="No income in these days"
              message="Record a sale, or tap + for other income."
            />
          )
        }
      />
    </Page>
  );
}
