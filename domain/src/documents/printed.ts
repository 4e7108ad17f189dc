import { MILK_TYPE_NAMES, SHIFT_NAMES, showSupplier, type SupplierLabel } from '../counter';
import { showDay } from '../dates';
import { showGrouped, showMoney, showPercent, showQuantity, toFixed } from '../numbers';
import { byShiftSlot, summariseEntries, summaryOf, type CollectionReport, type Summary } from '../report';
import type { Collection } from '../tables';
import { reportTitle, statementTitle, type DocumentHeading } from './heading';
import { pageHtml, type PrintedPage } from './page';

export * from './slip';

type Figures = Omit<Summary, 'entries'>;

function figureColumns(...labels: string[]): PrintedPage['columns'] {
  return labels.map((label) => ({ label, holds: 'figure' }));
}

function figureCells({ litres, fatPct, snfPct, rate, amount }: Figures): string[] {
  const averages = litres
    ? [toFixed(fatPct, 1), snfPct === null ? '—' : toFixed(snfPct, 1), showMoney(rate)]
    : ['—', '—', '—'];
  return [showGrouped(litres), ...averages, showMoney(amount)];
}

function figureTiles({ litres, fatPct, snfPct, amount }: Figures): PrintedPage['tiles'] {
  return [
    { label: 'Milk', value: showQuantity(litres) },
    { label: 'Fat', value: litres ? showPercent(fatPct) : '—' },
    { label: 'SNF', value: litres ? showPercent(snfPct) : '—' },
    { label: 'Amount', value: showMoney(amount) },
  ];
}

/** An A4 page with a line for each supplier. */
export function reportHtml({ suppliers, totals }: CollectionReport, heading: DocumentHeading): string {
  return pageHtml(heading, {
    title: reportTitle(heading),
    kind: 'Collection report',
    tiles: [{ label: 'Suppliers', value: String(suppliers.length) }, ...figureTiles(totals)],
    columns: [
      { label: 'No.', holds: 'label' },
      { label: 'Supplier', holds: 'words' },
      { label: 'Village', holds: 'words' },
      ...figureColumns('Entries', 'Litres', 'Fat %', 'SNF %', 'Avg rate', 'Amount'),
    ],
    rows: suppliers.map((line) => [
      String(line.number || ''),
      line.name,
      line.village ?? '',
      String(line.entries),
      ...figureCells(summaryOf(line)),
    ]),
    totals: ['', 'Total', '', String(totals.entries), ...figureCells(totals)],
    footnote: 'Fat, SNF and rate are averages weighted by litres. Each amount is the sum of its entries.',
  });
}

/** An A4 page with each of one supplier's entries. `entries` are theirs alone, in any order. */
export function statementHtml(
  supplier: SupplierLabel,
  entries: readonly Collection[],
  heading: DocumentHeading,
): string {
  const totals = summariseEntries(entries);
  return pageHtml(heading, {
    title: statementTitle(supplier, heading),
    kind: 'Supplier statement',
    subject: showSupplier(supplier),
    tiles: [{ label: 'Entries', value: String(totals.entries) }, ...figureTiles(totals)],
    columns: [
      { label: 'Date', holds: 'label' },
      { label: 'Shift', holds: 'label' },
      { label: 'Milk', holds: 'label' },
      ...figureColumns('Litres', 'Fat %', 'SNF %', 'Rate', 'Amount'),
    ],
    rows: [...entries]
      .sort(byShiftSlot)
      .map((entry) => [
        showDay(entry.date),
        SHIFT_NAMES[entry.shift],
        MILK_TYPE_NAMES[entry.milkType],
        ...figureCells(entry),
      ]),
    totals: ['Total', '', '', ...figureCells(totals)],
    footnote: 'In the total, fat, SNF and rate are averages weighted by litres.',
  });
}
