import { MILK_TYPE_NAMES } from '../counter';
import { showRange } from '../dates';
import { t } from '../language/translate';
import { summaryOf, type CollectionReport } from '../report';
import { figure, tableCsv, type TableCell } from '../sheets/write';
import { figureColumns, unblended } from './figures';
import type { DocumentHeading } from './heading';

/** The heading, notes and kinds of milk, an empty row, and a row for each supplier. The last row is always the total. */
export function reportCsv(report: CollectionReport, { business, range, notes }: DocumentHeading): string {
  const { suppliers, totals, milkTypes } = report;
  const { labels, cells } = figureColumns<TableCell>(totals, t('Avg rate'), {
    litres: (litres) => figure(litres),
    reading: (tenths) => (tenths === null ? null : figure(tenths, 1)),
    money: (paise) => (paise === null ? null : figure(paise)),
  });
  const kinds = milkTypes.map((sums) => ['', t(MILK_TYPE_NAMES[sums.milkType]), '', sums.entries, ...cells(sums)]);
  return tableCsv([
    [business.name],
    [t('Collection report: {{range}}', { range: showRange(range) })],
    ...notes.map((note) => [t('Note: {{note}}', { note })]),
    ...(kinds.length > 1 ? [['', t('Milk'), '', t('Entries'), ...labels], ...kinds] : []),
    [],
    [t('No.'), t('Supplier'), t('Village'), t('Entries'), ...labels],
    ...suppliers.map((line) => [line.number || null, line.name, line.village, line.entries, ...cells(summaryOf(line))]),
    ['', t('Total'), '', totals.entries, ...cells(unblended(report))],
  ]);
}
