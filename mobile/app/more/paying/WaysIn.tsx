// What other screens show of pay day.
import { showMoney, sumOf, t, type DayRange } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Tiles } from '@/components';
import { useFarmers, useLatestBill, usePaidInRange } from '@/src/hooks/usePaying';

/** For the report: the bill for its days. */
export function BillButton({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const latest = useLatestBill();
  const isBilled = latest && range.to <= latest.to;
  function open(): void {
    if (!isBilled) navigation.navigate('NextBill', { range });
    else if (range.to >= latest.from) navigation.navigate('ClosedBill', { billId: latest.id });
    else navigation.navigate('PayDay');
  }
  return (
    <Button
      variant="outline"
      icon="receipt-text-outline"
      label={isBilled ? t('See the bill') : t('Make the bill')}
      onPress={open}
    />
  );
}

/** For Finance. */
export function SupplierMoney({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const paid = usePaidInRange(range);
  const owed = useFarmers().filter(({ due }) => due > 0);
  const onPress = (): void => navigation.navigate('PayDay');
  return (
    <Tiles
      items={[
        {
          label: t('Owed to suppliers'),
          value: showMoney(sumOf(owed, 'due')),
          note: t('On closed bills'),
          testID: 'owed-to-suppliers',
          onPress,
        },
        {
          label: t('Paid to suppliers'),
          value: paid.sum === undefined ? '—' : showMoney(paid.sum),
          note: paid.sum === undefined && !paid.loading ? t('Needs the network') : t('In these days'),
          testID: 'paid-to-suppliers',
          onPress,
        },
      ]}
    />
  );
}
