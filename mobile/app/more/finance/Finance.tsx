import {
  debtors,
  monthOf,
  msg,
  search,
  showDay,
  showMoney,
  sumOf,
  t,
  toApi,
  type Debtor,
  type IncomeEntry,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import { useMemo, useState, type ReactNode } from 'react';
import { SupplierMoney } from '@/app/more/paying/WaysIn';
import { useOpenOrder } from '@/app/sales/OrderRow';
import {
  Button,
  Choice,
  Incomplete,
  ListRow,
  NoneYet,
  optionsOf,
  Page,
  RangeField,
  RowList,
  SearchField,
  Split,
  Tiles,
} from '@/components';
import { useNames, type Names } from '@/src/hooks/useNames';
import { useRange } from '@/src/hooks/useRange';
import { useRow, useRows, useUnsettled } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { customerTexts } from '../customers/CustomerField';
import { TakeBack } from './TakeBack';

const MONEY_VIEWS = { owed: msg('Outstanding'), income: msg('Income') };

function IncomeRow({ entry, isOlder, names }: { entry: IncomeEntry; isOlder: boolean; names: Names }): ReactNode {
  const navigation = useNavigation();
  const open = useOpenOrder();
  const { id, source, customerId, orderId, amount, date, note } = entry;
  const order = useRow('orders', orderId);
  const isSale = source === 'sale';
  const kind = !isSale ? t('Other income') : amount < 0 ? t('Refund') : orderId ? t('Sale') : t('Payment');
  const about = isSale ? names.customer(customerId) : note;
  function show(): void {
    if (!isSale)
      navigation.navigate('IncomeForm', { targetId: id, basis: isOlder ? toApi('income', entry) : undefined });
    else if (order) open(order);
    else if (customerId) navigation.navigate('CustomerAccount', { customerId, range: monthOf(date) });
  }
  return (
    <ListRow
      testID="income-entry"
      title={about ?? kind}
      detail={about ? `${showDay(date)} · ${kind}` : showDay(date)}
      value={showMoney(amount)}
      tags={<TakeBack payment={entry} />}
      onPress={show}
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
  const [typed, setTyped] = useState('');
  const income = useRange('income', range);
  const debts = debtors(useRows('customers'), useUnsettled('orders'));
  const entries = useMemo(() => orderBy(income.rows, ['date', 'id'], ['desc']), [income.rows]);
  return (
    <Page
      title={t('Finance')}
      scroll={false}
      add={{ label: t('Add other income'), onPress: () => navigation.navigate('IncomeForm') }}
    >
      <RowList<Debtor | IncomeEntry>
        data={view === 'owed' ? search(debts, typed, customerTexts) : entries}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        renderRow={(item) =>
          'owed' in item ? (
            <ListRow
              testID="debt"
              title={item.name}
              detail={item.address}
              value={showMoney(item.owed)}
              note={
                item.owed === item.balance
                  ? undefined
                  : t('Has paid {{amount}} for a failed order', { amount: showMoney(item.owed - item.balance) })
              }
              chevron
              onPress={() => navigation.navigate('CustomerAccount', { customerId: item.id })}
            />
          ) : (
            <IncomeRow entry={item} isOlder={item.date < income.cached.from} names={names} />
          )
        }
        header={
          <>
            <RangeField value={range} onChange={setRange} today={today} />
            <Incomplete of={income} />
            <Tiles
              items={[
                {
                  label: t('Outstanding'),
                  value: showMoney(sumOf(debts, 'owed')),
                  note: t('As of now'),
                  testID: 'outstanding',
                },
                {
                  label: t('Income'),
                  value: showMoney(sumOf(entries, 'amount')),
                  note: t('In these days'),
                  testID: 'income',
                },
              ]}
            />
            <SupplierMoney range={range} />
            <Choice variant="tabs" label={t('View')} options={optionsOf(MONEY_VIEWS)} value={view} onChange={setView} />
            {view === 'owed' && (
              <Split minWidth={140}>
                <SearchField value={typed} onChange={setTyped} />
                <Button
                  variant="outline"
                  label={t('Statements')}
                  onPress={() => navigation.navigate('CustomerStatements')}
                />
              </Split>
            )}
          </>
        }
        empty={
          view === 'income' ? (
            <NoneYet
              icon="wallet-outline"
              unless={income.incomplete}
              title={t('No income in these days')}
              message={t('Record a sale, or tap + for other income.')}
            />
          ) : debts.length > 0 ? (
            <NoneYet icon="magnify" title={t('Nothing matches')} />
          ) : (
            <NoneYet
              icon="check"
              title={t('Nobody owes you')}
              message={t('Credit and unpaid deliveries appear here.')}
            />
          )
        }
      />
    </Page>
  );
}
