import Papa from 'papaparse';
import { showRange } from '../dates';
import { toFixed } from '../numbers';
import { summaryOf, type CollectionReport, type Summary } from '../report';
import type { DocumentHeading } from './heading';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** The library's own pattern misses text that has a line break. No figure in a report is negative. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

function figureFields({ entries, litres, fatPct, snfPct, rate, amount }: Summary): string[] {
  const averages = litres
    ? [toFixed(fatPct, 1), snfPct === null ? '' : toFixed(snfPct, 1), toFixed(rate, 2)]
    : ['', '', ''];
  return [String(entries), toFixed(litres, 2), ...averages, toFixed(amount, 2)];
}

/** The heading and notes, an empty row, then a row for each supplier and one of totals. */
export function reportCsv(
  { suppliers, totals }: CollectionReport,
  { business, range, notes }: DocumentHeading,
): string {
  const labels = ['No.', 'Supplier', 'Village', 'Entries', 'Litres', 'Fat %', 'SNF %', 'Avg rate', 'Amount'];
  // Strict readers want every row as wide as the first.
  const line = (...fields: string[]): string[] => labels.map((_, index) => fields[index] ?? '');
  const rows = [
    line(business.name),
    line(`Collection report: ${showRange(range)}`),
    ...notes.map((note) => line(`Note: ${note}`)),
    line(),
    labels,
    ...suppliers.map((each) =>
      line(String(each.number || ''), each.name, each.village ?? '', ...figureFields(summaryOf(each))),
    ),
    line('', 'Total', '', ...figureFields(totals)),
  ];
  // Some spreadsheets also split on semicolons and tabs, which would start a new cell in the middle of a name.
  const quotes = (field: string): boolean => /[;\t]/.test(field);
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START, quotes })}\r\n`;
}
