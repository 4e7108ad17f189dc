import { MILK_TYPE_NAMES, SHIFT_NAMES, showSupplier, type SupplierLabel } from '../counter';
import { showDay } from '../dates';
import { t } from '../language/translate';
import { showGrouped, showMoney, showPercent, showQuantity, toFixed } from '../numbers';
import { buildReport, byShiftSlot, summaryOf, tallyEntries, type CollectionReport } from '../report';
import type { Collection } from '../tables';
import { figureColumns, unblended, type FigureStyle } from './figures';
import { reportTitle, statementTitle, type DocumentHeading } from './heading';
import { columnsOf, pageHtml, type PrintedPage } from './page';

export * from './slip';
export type { DocumentHeading };

const IN_PRINT: FigureStyle<string> = {
  litres: showGrouped,
  reading: (tenths) => (tenths === null ? '—' : toFixed(tenths, 1)),
  money: (paise) => (paise === null ? '—' : showMoney(paise)),
};

/** The tiles above the table, and under it each kind of milk if there are several. */
function overview(
  report: CollectionReport,
  count: PrintedPage['tiles'][number],
): Pick<PrintedPage, 'tiles' | 'further'> {
  const { totals, milkTypes } = report;
  const { labels, cells } = figureColumns(totals, t('Avg rate'), IN_PRINT);
  const isMixed = milkTypes.length > 1;
  const readings = isMixed
    ? milkTypes.map(({ milkType, fatPct }) => ({
        label: t('{{milk, word}} fat', { milk: MILK_TYPE_NAMES[milkType] }),
        value: showPercent(fatPct),
      }))
    : [
        { label: t('Fat'), value: showPercent(totals.litres ? totals.fatPct : null) },
        { label: t('SNF'), value: showPercent(totals.litres ? totals.snfPct : null) },
      ];
  const byKind = {
    columns: [...columnsOf('label', t('Milk')), ...columnsOf('figure', t('Entries'), ...labels)],
    rows: milkTypes.map((sums) => [t(MILK_TYPE_NAMES[sums.milkType]), String(sums.entries), ...cells(sums)]),
    totals: [t('Total'), String(totals.entries), ...cells(unblended(report))],
  };
  const milk = { label: t('Milk'), value: showQuantity(totals.litres) };
  return {
    tiles: [count, milk, ...readings, { label: t('Amount'), value: showMoney(totals.amount) }],
    further: isMixed ? [byKind] : [],
  };
}

/** An A4 page with a line for each supplier. */
export function reportHtml(report: CollectionReport, heading: DocumentHeading): string {
  const { suppliers, totals } = report;
  const { labels, cells } = figureColumns(totals, t('Avg rate'), IN_PRINT);
  return pageHtml(heading, {
    title: reportTitle(heading),
    kind: t('Collection report'),
    ...overview(report, { label: t('Suppliers'), value: String(suppliers.length) }),
    columns: [
      ...columnsOf('label', t('No.')),
      ...columnsOf('words', t('Supplier'), t('Village')),
      ...columnsOf('figure', t('Entries'), ...labels),
    ],
    rows: suppliers.map((line) => [
      String(line.number || ''),
      line.name,
      line.village ?? '',
      String(line.entries),
      ...cells(summaryOf(line)),
    ]),
    totals: ['', t('Total'), '', String(totals.entries), ...cells(unblended(report))],
    footnote: t('Fat, SNF and rate are averages weighted by litres. Each amount is the sum of its entries.'),
  });
}

/** An A4 page with each of one supplier's entries. `entries` are theirs alone, in any order. */
export function statementHtml(
  supplier: SupplierLabel,
  entries: readonly Collection[],
  heading: DocumentHeading,
): string {
  const report = buildReport(tallyEntries(entries), []);
  const { labels, cells } = figureColumns(report.totals, t('Rate'), IN_PRINT);
  return pageHtml(heading, {
    title: statementTitle(supplier, heading),
    kind: t('Supplier statement'),
    subject: showSupplier(supplier),
    ...overview(report, { label: t('Entries'), value: String(entries.length) }),
    columns: [...columnsOf('label', t('Date'), t('Shift'), t('Milk')), ...columnsOf('figure', ...labels)],
    rows: [...entries]
      .sort(byShiftSlot)
      .map((entry) => [
        showDay(entry.date),
        t(SHIFT_NAMES[entry.shift]),
        t(MILK_TYPE_NAMES[entry.milkType]),
        ...cells(entry),
      ]),
    totals: [t('Total'), '', '', ...cells(unblended(report))],
    footnote: t('In the total, fat, SNF and rate are averages weighted by litres.'),
  });
}
