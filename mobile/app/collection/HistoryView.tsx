import {
  addDays,
  byShiftSlot,
  showShiftSlot,
  showTotals,
  sumOf,
  t,
  type Collection,
  type DayRange,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useMemo, useState, type ReactNode } from 'react';
import {
  Blank,
  Button,
  Column,
  Heading,
  Incomplete,
  Inline,
  RangeField,
  RowList,
  SearchField,
  Txt,
} from '@/components';
import { space } from '@/constants/tokens';
import { useFarmerSearch } from '@/src/hooks/useFarmerSearch';
import { useRange } from '@/src/hooks/useRange';
import { useRowsById } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { EntryRow } from './EntryRow';

/** An entry, or the heading of a whole shift. */
type Line = Collection | Collection[];

function totalsOf(entries: readonly Collection[]): string {
  return showTotals({ entries: entries.length, litres: sumOf(entries, 'litres'), amount: sumOf(entries, 'amount') });
}

export function HistoryView(): ReactNode {
  const navigation = useNavigation();
  const { role, syncNow } = useWork();
  const today = useToday();
  const [range, setRange] = useState<DayRange>({ from: addDays(today, -6), to: today });
  const entries = useRange('collections', range);
  const suppliers = useRowsById('suppliers');
  const { field, finds, isSearching } = useFarmerSearch(suppliers);
  const rows = useMemo(() => entries.rows.filter(({ supplierId }) => finds(supplierId)), [entries.rows, finds]);

  const lines = useMemo(() => {
    const numberOf = ({ supplierId }: Collection): number => suppliers.get(supplierId)?.number ?? 0;
    return Object.values(groupBy(rows, ({ date, shift }) => date + shift))
      .sort((a, b) => byShiftSlot(b[0]!, a[0]!))
      .flatMap((shift): Line[] => [shift, ...sortBy(shift, numberOf)]);
  }, [rows, suppliers]);

  return (
    <RowList
      data={lines}
      keyOf={(line) => (Array.isArray(line) ? line[0]!.date + line[0]!.shift : line.id)}
      typeOf={(line) => (Array.isArray(line) ? 'shift' : 'entry')}
      renderRow={(line) =>
        Array.isArray(line) ? (
          <Column gap={0} style={{ paddingTop: space.sm }}>
            <Heading title={showShiftSlot(line[0]!)} />
            {!isSearching && (
              <Txt size={14} muted>
                {totalsOf(line)}
              </Txt>
            )}
          </Column>
        ) : (
          <EntryRow entry={line} supplier={suppliers.get(line.supplierId)} />
        )
      }
      onRefresh={syncNow}
      header={
        <>
          <RangeField value={range} onChange={setRange} today={today} />
          <SearchField label={t('Find a supplier')} {...field} />
          <Incomplete of={entries} />
          <Inline wrap spread gap={0}>
            <Txt size={14} semibold testID="history-totals">
              {totalsOf(rows)}
            </Txt>
            {role === 'owner' && (
              <Button
                variant="link"
                label={t('Deleted')}
                accessibilityLabel={t('Deleted entries')}
                onPress={() => navigation.navigate('DeletedEntries')}
              />
            )}
          </Inline>
        </>
      }
      empty={
        entries.incomplete ? undefined : isSearching ? (
          <Blank icon="magnify" title={t('No entry matches')} message={t('Try another name, or other dates.')} />
        ) : (
          <Blank icon="calendar-blank-outline" title={t('No milk on these days')} message={t('Try other dates.')} />
        )
      }
    />
  );
}
