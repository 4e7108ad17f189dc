import {
  balanceLabel,
  describeAccountLine,
  monthOf,
  showDay,
  showMoney,
  t,
  toApi,
  type AccountLine,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { useOpenOrder } from '@/app/sales/OrderRow';
import { Button, Column, Figure, Gone, Incomplete, ListRow, Page, RangeField, RowList } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRow } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useStatements } from '@/src/hooks/useStatements';
import { ShareStatements } from './ShareStatements';
import { TakeBack } from './TakeBack';

/** One customer's statement, latest first. */
export function CustomerAccount({ route: { params } }: ScreenProps<'CustomerAccount'>): ReactNode {
  const navigation = useNavigation();
  const openOrder = useOpenOrder();
  const names = useNames();
  const today = useToday();
  const [range, setRange] = useState(() => params.range ?? monthOf(today));
  const customer = useRow('customers', params.customerId);
  const { statements, source } = useStatements(
    useMemo(() => (customer ? [customer] : []), [customer]),
    range,
  );
  if (!customer) return <Gone title={t('Customer')} />;
  const [statement] = statements;

  function opener(line: AccountLine): (() => void) | undefined {
    if ('order' in line) return () => openOrder(line.order);
    if ('dispatch' in line)
      return () =>
        navigation.navigate('DispatchForm', { targetId: line.id, basis: toApi('dispatches', line.dispatch) });
    return undefined;
  }

  return (
    <Page
      title={customer.name}
      subtitle={`${balanceLabel(customer.balance)} · ${showMoney(Math.abs(customer.balance))}`}
      scroll={false}
      footer={
        <Button
          label={t('Take payment')}
          onPress={() => navigation.navigate('PaymentForm', { targetId: customer.id })}
        />
      }
    >
      <RowList
        data={[...(statement?.lines ?? [])].reverse()}
        keyOf={({ id }) => id}
        renderRow={(line) => (
          <ListRow
            testID="account-line"
            title={describeAccountLine(line, names.lines)}
            detail={showDay(line.date)}
            value={showMoney(line.sold - line.paid)}
            tags={'payment' in line && <TakeBack payment={line.payment} />}
            onPress={opener(line)}
          />
        )}
        header={
          <>
            <RangeField value={range} onChange={setRange} today={today} />
            <Incomplete of={source} />
            {statement && (
              <>
                <Column gap={0}>
                  <Figure label={t('Brought forward')} value={showMoney(statement.broughtForward)} />
                  <Figure label={t('Bought')} value={showMoney(statement.sold)} />
                  <Figure label={t('Paid')} value={showMoney(statement.paid)} />
                  <Figure
                    strong
                    testID="closing"
                    label={balanceLabel(statement.balance)}
                    value={showMoney(Math.abs(statement.balance))}
                  />
                </Column>
                <ShareStatements statements={statements} range={range} />
              </>
            )}
          </>
        }
      />
    </Page>
  );
}
