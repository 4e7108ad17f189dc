import { balanceLabel, monthOf, showMoney, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { Incomplete, inNameOrder, ListRow, NoneYet, Page, RangeField, RowList } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useStatements } from '@/src/hooks/useStatements';
import { ShareStatements } from './ShareStatements';

export function CustomerStatements(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  // Bills go out once their month is over.
  const [range, setRange] = useState(() => monthOf(today, today === monthOf(today).to ? 0 : 1));
  const customers = useRows('customers');
  const { statements, source } = useStatements(
    useMemo(() => inNameOrder(customers), [customers]),
    range,
  );
  const billed = statements.filter(({ lines, balance }) => lines.length > 0 || balance !== 0);
  return (
    <Page
      title={t('Statements')}
      subtitle={t('{{count}} customers', { count: billed.length, one: '{{count}} customer' })}
      scroll={false}
      footer={billed.length > 0 && <ShareStatements statements={billed} range={range} />}
    >
      <RowList
        data={billed}
        keyOf={({ customer }) => customer.id}
        renderRow={({ customer: { id: customerId, name }, sold, balance }) => (
          <ListRow
            testID="statement"
            title={name}
            detail={t('Bought {{amount}}', { amount: showMoney(sold) })}
            value={showMoney(Math.abs(balance))}
            subValue={balanceLabel(balance)}
            onPress={() => navigation.navigate('CustomerAccount', { customerId, range })}
          />
        )}
        header={
          <>
            <RangeField value={range} onChange={setRange} today={today} />
            <Incomplete of={source} />
          </>
        }
        empty={
          <NoneYet
            icon="file-document-outline"
            unless={source.incomplete}
            title={t('Nothing to bill in these days')}
            message={t('Try another range.')}
          />
        }
      />
    </Page>
  );
}
