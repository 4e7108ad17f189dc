import {
  buildReport,
  byShiftSlot,
  farmerIdOf,
  MILK_TYPE_NAMES,
  MILK_TYPES,
  otherRecords,
  SHIFT_NAMES,
  SHIFTS,
  showAverages,
  showDay,
  showMoney,
  showQuantity,
  showRange,
  showShiftSlot,
  showSupplier,
  statementFileName,
  statementHtml,
  t,
  tallyEntries,
  type Collection,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/params';
import { Blank, DisputedNotice, DisputedTag, Page, RowList, SyncBadge, Touch, Txt } from '@/components';
import { space } from '@/constants/tokens';
import { aimAt } from '@/src/counter/start';
import { useRange } from '@/src/hooks/useRange';
import { usePrintedNotes, useRangeNotes } from '@/src/hooks/useRangeNotes';
import { useRow, useRows } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { forFarmers } from '@/src/language';
import type { HtmlDocument } from '@/src/platform/documents';
import { usePalette } from '@/src/theme';
import { ExportButtons } from './ExportButtons';
import { NoEntries } from './NoEntries';
import { RangeNotes } from './RangeNotes';
import { SummaryTiles } from './SummaryTiles';

/** One farmer's entries for a range, from all their records: a line a day, with morning and evening side by side. */
export function Statement({ route }: ScreenProps<'Statement'>): ReactNode {
  const { supplierId, range } = route.params;
  const { business, syncNow } = useWork();
  const suppliers = useRows('suppliers');
  const opened = useRow('suppliers', supplierId);
  const supplier = useRow('suppliers', opened ? farmerIdOf(opened) : supplierId) ?? opened;
  const supplierIds = useMemo(
    () => (opened ? [opened, ...otherRecords(suppliers, opened)].map(({ id }) => id) : [supplierId]),
    [suppliers, opened, supplierId],
  );
  const { rows: entries, ...olderDays } = useRange('collections', range, { supplierIds });
  const notes = useRangeNotes({ range, supplierIds }, olderDays);
  const days = useMemo(() => Object.values(groupBy([...entries].sort(byShiftSlot), 'date')), [entries]);
  const printedNotes = usePrintedNotes(notes, { range, supplierIds });
  const hasMilk = entries.length > 0;
  const namesMilk = entries.some(({ milkType }) => milkType !== entries[0]!.milkType);

  if (!supplier) {
    return (
      <Page title={t('Statement')} onRefresh={syncNow}>
        <Blank
          title={t('This supplier is not on this phone yet')}
          action={{ label: t('Sync now'), onPress: syncNow }}
        />
      </Page>
    );
  }
  const pdf = (): HtmlDocument =>
    forFarmers(() => {
      const heading = { business, range, notes: printedNotes() };
      return { html: statementHtml(supplier, entries, heading), fileName: statementFileName(supplier, heading) };
    });
  return (
    <Page
      title={t('Statement')}
      subtitle={showRange(range)}
      scroll={false}
      footer={hasMilk && <ExportButtons pdf={pdf} />}
    >
      <RowList
        data={days}
        keyOf={([first]) => first!.date}
        renderRow={(day) => <DayLine entries={day} namesMilk={namesMilk} />}
        onRefresh={syncNow}
        header={
          <>
            <Txt semibold>{showSupplier(supplier)}</Txt>
            <RangeNotes notes={notes} />
            <DisputedNotice range={range} supplierIds={supplierIds} />
            {hasMilk && <SummaryTiles {...buildReport(tallyEntries(entries), [])} />}
            {hasMilk && <ColumnNames />}
          </>
        }
        empty={<NoEntries notes={notes} />}
      />
    </Page>
  );
}

function ColumnNames(): ReactNode {
  return (
    <View style={styles.names}>
      <Txt size={14} semibold muted style={[styles.date, styles.name]} maxFontSizeMultiplier={1}>
        {t('Day')}
      </Txt>
      {SHIFTS.map((shift) => (
        <Txt key={shift} size={14} semibold muted align="right" style={[styles.shift, styles.name]}>
          {t(SHIFT_NAMES[shift])}
        </Txt>
      ))}
    </View>
  );
}

function DayLine({ entries, namesMilk }: { entries: Collection[]; namesMilk: boolean }): ReactNode {
  const palette = usePalette();
  const [day, month] = showDay(entries[0]!.date).split(' ');
  return (
    <View testID="statement-day" style={[styles.line, { borderColor: palette.hairline }]}>
      <View style={styles.date}>
        <Txt semibold maxFontSizeMultiplier={1.3}>
          {day}
        </Txt>
        <Txt size={14} muted maxFontSizeMultiplier={1.3}>
          {month}
        </Txt>
      </View>
      {SHIFTS.map((shift) => {
        const inSlot = entries
          .filter((entry) => entry.shift === shift)
          .sort((a, b) => MILK_TYPES.indexOf(a.milkType) - MILK_TYPES.indexOf(b.milkType));
        return (
          <View key={shift} style={styles.shift}>
            {inSlot.map((entry) => (
              <EntryCell key={entry.id} entry={entry} namesMilk={namesMilk} />
            ))}
            {inSlot.length === 0 && (
              <Txt muted align="right" aria-label={t('{{shift, word}}: no milk', { shift: SHIFT_NAMES[shift] })}>
                —
              </Txt>
            )}
          </View>
        );
      })}
    </View>
  );
}

function EntryCell({ entry, namesMilk }: { entry: Collection; namesMilk: boolean }): ReactNode {
  const navigation = useNavigation();
  const { local } = useWork();
  const amount = [namesMilk && t(MILK_TYPE_NAMES[entry.milkType]), showMoney(entry.amount)].filter(Boolean).join(' · ');
  const working = `${showQuantity(entry.litres)} × ${showMoney(entry.rate)}`;
  // Without the per cent signs, two shifts fit side by side.
  const reading = showAverages(entry).replace(/%/g, '');
  return (
    <View style={styles.cell}>
      <Touch
        aria-label={[showShiftSlot(entry), amount, working, reading].join('. ')}
        onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id, basis: aimAt(local, entry).basis })}
        style={styles.figures}
      >
        <Txt semibold align="right">
          {amount}
        </Txt>
        <Txt size={14} align="right">
          {working}
        </Txt>
        <Txt size={14} muted align="right">
          {reading}
        </Txt>
      </Touch>
      <SyncBadge id={entry.id} />
      <DisputedTag entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', gap: space.xs, paddingTop: space.sm },
  name: { textTransform: 'uppercase' },
  line: { flexDirection: 'row', gap: space.xs, paddingVertical: space.sm, borderBottomWidth: 1 },
  date: { width: 40 },
  shift: { flex: 1 },
  figures: { alignSelf: 'stretch' },
  cell: { alignItems: 'flex-end' },
});
