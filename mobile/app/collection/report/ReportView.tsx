import {
  findSuppliers,
  litresPerDay,
  planRepricing,
  payCycleOf,
  reportCsv,
  reportFileName,
  reportHtml,
  showCount,
  showMoney,
  showPercent,
  showQuantity,
  summaryOf,
  type Collection,
  type CollectionReport,
  type DayRange,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Blank, DayBars, Heading, ListRow, Notice, RangeField, RowList, SearchField } from '@/components';
import { useCollectionReport } from '@/src/hooks/useCollectionReport';
import { useRows } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { ExportButtons } from './ExportButtons';
import { NoEntries } from './NoEntries';
import { OperatorPhones } from './OperatorPhones';
import { RangeNotes } from './RangeNotes';
import { SummaryTiles } from './SummaryTiles';

/** Fewer suppliers than this are quicker to scroll through than to search. */
const SEARCH_FROM = 10;

/** Per-supplier totals for a range. The screen, the PDF and the CSV all show one result and its notes. */
export function ReportView(): ReactNode {
  const navigation = useNavigation();
  const { business, role, syncNow } = useWork();
  const today = useToday();
  const [range, setRange] = useState(() => payCycleOf(today));
  const [query, setQuery] = useState('');
  const { report, notes, cachedEntries } = useCollectionReport(range);
  const { suppliers, totals } = report;
  const lines = useMemo(() => (query ? findSuppliers(suppliers, query) : suppliers), [suppliers, query]);
  const days = useMemo(() => litresPerDay(report, range, today), [report, range, today]);
  const heading = { business, range, notes: notes.map(({ text }) => text) };
  const hasMilk = suppliers.length > 0;

  return (
    <RowList
      testID="report"
      data={lines}
      keyOf={({ supplierId }) => supplierId}
      renderRow={(line) => (
        <SupplierLine
          line={line}
          onPress={() => navigation.navigate('Statement', { supplierId: line.supplierId, range })}
        />
      )}
      onRefresh={syncNow}
      header={
        <>
          <RangeField value={range} onChange={setRange} today={today} />
          <RangeNotes notes={notes} />
          {role === 'owner' && <RepriceOffer entries={cachedEntries} range={range} />}
          {hasMilk && (
            <>
              <SummaryTiles totals={totals} />
              <ExportButtons
                pdf={() => ({ html: reportHtml(report, heading), fileName: reportFileName(heading, 'pdf') })}
                csv={() => ({
                  text: reportCsv(report, heading),
                  fileName: reportFileName(heading, 'csv'),
                  mimeType: 'text/csv',
                })}
              />
            </>
          )}
          {hasMilk && days.length > 1 && (
            <>
              <Heading title="Litres per day" />
              <DayBars label="Litres per day" days={days} format={showQuantity} />
            </>
          )}
          {role === 'owner' && <OperatorPhones range={range} />}
          {hasMilk && <Heading title="By supplier" trailing={showCount(suppliers.length, 'supplier')} />}
          {(suppliers.length >= SEARCH_FROM || query !== '') && (
            <SearchField label="Find a supplier" value={query} onChange={setQuery} />
          )}
        </>
      }
      empty={hasMilk ? <Blank icon="magnify" title="No supplier matches" /> : <NoEntries notes={notes} />}
    />
  );
}

interface SupplierLineProps {
  line: CollectionReport['suppliers'][number];
  onPress: () => void;
}

function SupplierLine({ line, onPress }: SupplierLineProps): ReactNode {
  const { fatPct, snfPct, rate } = summaryOf(line);
  return (
    <ListRow
      testID="report-line"
      avatar={{ text: line.number || '?' }}
      title={line.name}
      value={showMoney(line.amount)}
      detail={[line.village, showCount(line.entries, 'entry', 'entries')].filter(Boolean).join(' · ')}
      subValue={showQuantity(line.litres)}
      note={`Fat ${showPercent(fatPct)} · SNF ${showPercent(snfPct)} · ${showMoney(rate)} a litre`}
      onPress={onPress}
    />
  );
}

function RepriceOffer({ entries, range }: { entries: readonly Collection[]; range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const cards = useRows('rateCards');
  // Pricing thousands of entries again can wait until the report is on the screen.
  const settled = useDeferredValue(entries, []);
  const { changes } = useMemo(() => planRepricing(settled, cards), [settled, cards]);
  if (changes.length === 0) return null;
  return (
    <Notice
      icon="swap-horizontal"
      text={`${showCount(changes.length, 'entry is', 'entries are')} priced by a rate that has been replaced.`}
      action={{ label: 'Re-price', onPress: () => navigation.navigate('Reprice', { range }) }}
    />
  );
}
