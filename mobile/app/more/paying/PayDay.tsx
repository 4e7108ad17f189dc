import { findSuppliers, showMoney, showQuantity, showRange, sumOf, t, type Bill } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { Blank, Button, Choice, ListRow, NoneYet, Page, RowList, SearchField, Split, Tiles } from '@/components';
import { useBills, useFarmers, useLatestBill } from '@/src/hooks/usePaying';
import { useWork } from '@/src/hooks/useSession';
import { Awaited } from './parts';

export function PayDay(): ReactNode {
  const navigation = useNavigation();
  const latest = useLatestBill();
  const [view, setView] = useState('farmers');
  const views = [
    { value: 'farmers', label: t('Farmers') },
    { value: 'bills', label: t('Bills') },
  ];
  return (
    <Page
      title={t('Pay suppliers')}
      subtitle={latest ? t('Billed up to {{to, day}}', { to: latest.to }) : t('No bill yet')}
      above={<Choice variant="tabs" label={t('View')} options={views} value={view} onChange={setView} />}
      scroll={false}
      add={{ label: t('Add to an account'), onPress: () => navigation.navigate('ItemForm') }}
    >
      {view === 'farmers' ? <Farmers hasBill={!!latest} /> : <Bills />}
    </Page>
  );
}

function Farmers({ hasBill }: { hasBill: boolean }): ReactNode {
  const navigation = useNavigation();
  const { syncNow } = useWork();
  const farmers = useFarmers();
  const [query, setQuery] = useState('');
  const listed = useMemo(
    () =>
      query ? findSuppliers(farmers, query) : farmers.filter((each) => !each.archived || each.due || each.advanceLeft),
    [farmers, query],
  );
  const due = sumOf(
    farmers.filter((farmer) => farmer.due > 0),
    'due',
  );
  const mayPay = hasBill && due > 0;
  return (
    <RowList
      data={listed}
      keyOf={({ id }) => id}
      onRefresh={syncNow}
      header={
        <>
          <Tiles
            items={[
              { label: t('Due'), value: showMoney(due), testID: 'all-due' },
              { label: t('Advances left'), value: showMoney(sumOf(farmers, 'advanceLeft')), testID: 'all-advances' },
            ]}
          />
          <Split minWidth={130}>
            <Button
              variant={mayPay ? 'outline' : 'filled'}
              label={t('Next bill')}
              onPress={() => navigation.navigate('NextBill')}
            />
            {mayPay && <Button label={t('Mark paid')} onPress={() => navigation.navigate('PayForm')} />}
          </Split>
          <Button
            variant="link"
            label={t('Bonus or deduction a litre')}
            onPress={() => navigation.navigate('PerLitreForm')}
          />
          <SearchField label={t('Find a farmer')} value={query} onChange={setQuery} />
        </>
      }
      renderRow={(farmer) => (
        <ListRow
          testID="farmer"
          avatar={{ text: farmer.number }}
          title={farmer.name}
          detail={[farmer.village, farmer.archived && t('Archived')].filter(Boolean).join(' · ')}
          value={showMoney(farmer.due)}
          note={
            farmer.advanceLeft ? t('Advance left {{amount}}', { amount: showMoney(farmer.advanceLeft) }) : undefined
          }
          onPress={() => navigation.navigate('FarmerAccount', { supplierId: farmer.id })}
        />
      )}
      empty={
        query ? (
          <Blank icon="magnify" title={t('Nobody matches')} />
        ) : (
          <NoneYet icon="cow" title={t('No suppliers yet')} message={t('Add them under More, Suppliers.')} />
        )
      }
    />
  );
}

function Bills(): ReactNode {
  const navigation = useNavigation();
  const bills = useBills();
  const first = { label: t('Next bill'), onPress: () => navigation.navigate('NextBill') };
  return (
    <RowList<Bill>
      data={bills.data ?? []}
      keyOf={({ id }) => id}
      onRefresh={bills.retry}
      renderRow={(bill) => (
        <ListRow
          testID="bill"
          title={showRange(bill)}
          detail={showQuantity(bill.totals.litres)}
          value={showMoney(bill.totals.payable)}
          onPress={() => navigation.navigate('ClosedBill', { billId: bill.id })}
        />
      )}
      empty={
        bills.data ? (
          <Blank icon="receipt-text-outline" title={t('No bill yet')} action={first} />
        ) : (
          <Awaited of={bills} />
        )
      }
    />
  );
}
