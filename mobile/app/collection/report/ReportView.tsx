import {
  findSuppliers,
  litresPerDay,
  payCycleOf,
  reportCsv,
  reportFileName,
  reportHtml,
  showAverages,
  showEntries,
  showMoney,
  showQuantity,
  showSuppliers,
  summaryOf,
  t,
  type CollectionReport,
  type DocumentHeading,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { BillButton } from '@/app/more/paying/WaysIn';
import { RepriceOffer } from '@/app/more/rates/RepriceOffer';
import {
  Blank,
  DayBars,
  DisputedNotice,
  Heading,
  ListRow,
  RangeField,
  RowList,
  SEARCH_FROM,
  SearchField,
} from '@/components';
import { useCollectionReport } from '@/src/hooks/useCollectionReport';
import { usePrintedNotes } from '@/src/hooks/useRangeNotes';
import { useToday, useWork } from '@/src/hooks/useSession';
import { ExportButtons } from './ExportButtons';
import { NoEntries } from './NoEntries';
import { OperatorPhones } from './OperatorPhones';
import { RangeNotes } from './RangeNotes';
import { SummaryTiles } from './SummaryTiles';

/** Per-supplier totals for a range. The screen, the PDF and the CSV all show one result and its notes. */
export function ReportView(): ReactNode {
  const navigation = useNavigation();
  const { business, role, syncNow } = useWork();
  const today = useToday();
  const [range, setRange] = useState(() => payCycleOf(today));
  const [query, setQuery] = useState('');
  const { report, notes } = useCollectionReport(range);
  const { suppliers } = report;
  const lines = useMemo(() => (query ? findSuppliers(suppliers, query) : suppliers), [suppliers, query]);
  const days = useMemo(() => litresPerDay(report, range, today), [report, range, today]);
  const printedNotes = usePrintedNotes(notes, { range });
  const heading = (): DocumentHeading => ({ business, range, notes: printedNotes() });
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
          <DisputedNotice range={range} />
          <RepriceOffer range={range} />
          {hasMilk && (
            <>
              <SummaryTiles {...report} />
              <ExportButtons
                pdf={() => ({ html: reportHtml(report, heading()), fileName: reportFileName(heading(), 'pdf') })}
                csv={() => ({
                  text: reportCsv(report, heading()),
                  fileName: reportFileName(heading(), 'csv'),
                  mimeType: 'text/csv',
                })}
              />
              {role === 'owner' && <BillButton range={range} />}
            </>
          )}
          {hasMilk && days.length > 1 && (
            <>
              <Heading title={t('Litres per day')} />
              <DayBars label={t('Litres per day')} days={days} format={showQuantity} />
            </>
          )}
          {role === 'owner' && <OperatorPhones range={range} />}
          {hasMilk && <Heading title={t('By supplier')} trailing={showSuppliers(suppliers.length)} />}
          {(suppliers.length >= SEARCH_FROM || query !== '') && (
            <SearchField label={t('Find a supplier')} value={query} onChange={setQuery} />
          )}
        </>
      }
      empty={hasMilk ? <Blank icon="magnify" title={t('No supplier matches')} /> : <NoEntries notes={notes} />}
    />
  );
}

interface SupplierLineProps {
  line: CollectionReport['suppliers'][number];
  onPress: () => void;
}

function SupplierLine({ line, onPress }: SupplierLineProps): ReactNode {
  const sums = summaryOf(line);
  return (
    <ListRow
      testID="report-line"
      avatar={{ text: line.number || '?' }}
      title={line.name}
      value={showMoney(line.amount)}
      detail={[line.village, showEntries(line.entries)].filter(Boolean).join(' · ')}
      subValue={showQuantity(line.litres)}
      note={`${showAverages(sums)} · ${t('{{rate}} a litre', { rate: showMoney(sums.rate) })}`}
      onPress={onPress}
    />
  );
}
