import {
  FIGURE_NAMES,
  findSuppliers,
  nameLines,
  showFarmers,
  showMoney,
  showQuantity,
  showSupplier,
  stepsToNet,
  t,
  type BillFigures,
  type BillView,
  type NamedLine,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import {
  Blank,
  Button,
  Column,
  Figure,
  Heading,
  ListRow,
  RowList,
  SEARCH_FROM,
  SearchField,
  Sheet,
  Tiles,
} from '@/components';
import { useRowsById } from '@/src/hooks/useRecords';
import type { ServerRead } from '@/src/hooks/useServerRead';
import { Awaited } from './parts';

export function useNamedLines(bill: BillView | undefined): NamedLine[] {
  const suppliers = useRowsById('suppliers');
  return useMemo(() => (bill ? nameLines(bill, suppliers) : []), [bill, suppliers]);
}

export function BillSums({ of, testID }: { of: BillFigures; testID?: string }): ReactNode {
  return (
    <Column gap={0} testID={testID}>
      {stepsToNet(of).map(({ label, amount }) => (
        <Figure key={label} label={label} value={showMoney(amount)} />
      ))}
      <Figure
        strong
        label={t(FIGURE_NAMES.net)}
        value={showMoney(of.net)}
        note={
          of.net < of.payable
            ? t('Farmers owe {{amount}}, which goes on the next bill', { amount: showMoney(of.payable - of.net) })
            : undefined
        }
      />
    </Column>
  );
}

interface BillLinesProps {
  bill: ServerRead<BillView>;
  lines: readonly NamedLine[];
  above?: ReactNode;
  /** Under the totals. */
  actions?: ReactNode;
  /** For the sheet that a line opens. */
  lineActions?: (line: NamedLine) => ReactNode;
}

/** A bill's totals and lines, closed or not. */
export function BillLines({ bill, lines, above, actions, lineActions }: BillLinesProps): ReactNode {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState<string>();
  const found = useMemo(() => (query ? findSuppliers(lines, query) : lines), [lines, query]);
  const open = openId && lines.find(({ supplierId }) => supplierId === openId);
  const totals = bill.data?.totals;

  // Kept, so that opening a sheet does not draw the rows again.
  const renderRow = useCallback(
    (line: NamedLine) => (
      <ListRow
        testID="bill-line"
        avatar={{ text: line.number || '?' }}
        title={line.name}
        detail={line.village ?? undefined}
        value={showMoney(line.net)}
        subValue={showQuantity(line.litres)}
        onPress={() => setOpenId(line.supplierId)}
      />
    ),
    [],
  );

  function openAccount(): void {
    setOpenId(undefined);
    navigation.navigate('FarmerAccount', { supplierId: openId! });
  }

  return (
    <>
      <RowList
        data={found}
        keyOf={({ supplierId }) => supplierId}
        onRefresh={bill.retry}
        header={
          <>
            {above}
            {totals && lines.length > 0 && (
              <>
                <Tiles
                  items={[
                    { label: t(FIGURE_NAMES.payable), value: showMoney(totals.payable), testID: 'bill-payable' },
                    { label: t(FIGURE_NAMES.milk), value: showQuantity(totals.litres), testID: 'bill-litres' },
                  ]}
                />
                {actions}
                <BillSums of={totals} testID="bill-sums" />
                <Heading title={t('By farmer')} trailing={showFarmers(lines.length)} />
                {lines.length >= SEARCH_FROM && (
                  <SearchField label={t('Find a farmer')} value={query} onChange={setQuery} />
                )}
              </>
            )}
          </>
        }
        renderRow={renderRow}
        empty={
          totals ? (
            <Blank
              icon="magnify"
              title={query ? t('Nobody matches') : t('Nobody has milk or a balance in these days')}
            />
          ) : (
            <Awaited of={bill} />
          )
        }
      />
      {open && (
        <Sheet open title={showSupplier(open)} onClose={() => setOpenId(undefined)}>
          <BillSums of={open} testID="line-sums" />
          {open.advanceLeft > 0 && <Figure label={t(FIGURE_NAMES.advanceLeft)} value={showMoney(open.advanceLeft)} />}
          {lineActions?.(open)}
          <Button variant="link" label={t('Open the account')} onPress={openAccount} />
        </Sheet>
      )}
    </>
  );
}
