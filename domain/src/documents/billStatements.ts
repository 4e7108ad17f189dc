import memoize from 'lodash/memoize';
import { MILK_TYPE_NAMES, showQuality, showShiftSlot, showSupplier } from '../counter';
import { showRange } from '../dates';
import { t } from '../language/translate';
import { showGrouped, showMoney, showQuantity, toFixed } from '../numbers';
import { differenceOf, type BilledEntry } from '../paying/billedDays';
import { advanceSteps, stepsToNet, type Statement, type StatementRow } from '../paying/statements';
import { FIGURE_NAMES } from '../paying/words';
import type { DocumentHeading } from './heading';
import { columnsOf, pagesHtml, type PrintedPage, type PrintedTable } from './page';

function showBilled(entry: BilledEntry | null): string {
  if (!entry) return t('no entry');
  const { litres, rate, amount } = entry;
  return `${showQuantity(litres)} × ${showMoney(rate)} = ${showMoney(amount)} (${showQuality(entry)})`;
}

const carriedNote = (net: number): string =>
  net < 0 ? t('Nothing is payable. {{amount}} is carried to the next bill.', { amount: showMoney(-net) }) : '';

function sumTable(heading: string, rows: StatementRow[], total: StatementRow): PrintedTable {
  const cells = ({ label, amount }: StatementRow): string[] => [label, showMoney(amount)];
  const columns = [...columnsOf('words', heading), ...columnsOf('figure', t('Amount'))];
  return { columns, rows: rows.map(cells), totals: cells(total) };
}

/** A sheet for each farmer. */
export function billStatementsHtml(statements: readonly Statement[], heading: DocumentHeading, title: string): string {
  // Translating is slow, and thousands of rows share a few words.
  const word = memoize((text: string) => t(text));
  const slotName = memoize(showShiftSlot, ({ date, shift }) => date + shift);
  const entryColumns = [
    ...columnsOf('label', t('Shift'), t('Milk')),
    ...columnsOf('figure', t('Litres'), t('Fat %'), t('SNF %'), t('Rate'), t('Amount')),
  ];
  const correctionColumns = [
    ...columnsOf('label', word(FIGURE_NAMES.corrections)),
    ...columnsOf('words', t('Was billed'), t('Is now')),
    ...columnsOf('figure', t('Difference')),
  ];
  const [kind, total, summary, advances] = [t('Bill statement'), t('Total'), t('This bill'), t('Advances')];

  const pageOf = (statement: Statement): PrintedPage => {
    const { line, entries, corrections, items } = statement;
    const net = { label: word(FIGURE_NAMES.net), amount: line.net };
    const left = { label: word(FIGURE_NAMES.advanceLeft), amount: line.advanceLeft };
    return {
      kind,
      subject: showSupplier(line),
      tiles: [
        { label: word(FIGURE_NAMES.milk), value: showQuantity(line.litres) },
        { label: word(FIGURE_NAMES.payable), value: showMoney(line.payable) },
        { label: left.label, value: showMoney(left.amount) },
      ],
      columns: entryColumns,
      rows: entries.map((entry) => [
        slotName(entry),
        word(MILK_TYPE_NAMES[entry.milkType]),
        showGrouped(entry.litres),
        toFixed(entry.fatPct, 1),
        entry.snfPct === null ? '—' : toFixed(entry.snfPct, 1),
        showMoney(entry.rate),
        showMoney(entry.amount),
      ]),
      totals: [total, '', showGrouped(line.litres), '', '', '', showMoney(line.milk)],
      further: [
        {
          columns: correctionColumns,
          rows: corrections.map((each) => [
            slotName(each),
            showBilled(each.before),
            showBilled(each.after),
            showMoney(differenceOf(each)),
          ]),
          totals: [total, '', '', showMoney(line.corrections)],
        },
        sumTable(summary, stepsToNet(line, items), net),
        sumTable(advances, advanceSteps(statement), left),
      ],
      footnote: carriedNote(line.net),
    };
  };
  return pagesHtml(heading, title, statements.map(pageOf));
}

/** The same, as a message. */
export function billStatementText(statement: Statement, { business, range }: DocumentHeading): string {
  const { line, entries, corrections, items } = statement;
  const sums = (rows: StatementRow[]): string[] => rows.map(({ label, amount }) => `${label}: ${showMoney(amount)}`);
  const advances = advanceSteps(statement);
  const paragraphs = [
    [business.name, showSupplier(line), showRange(range)],
    entries.map(
      (entry) =>
        `${showShiftSlot(entry)}: ${showQuantity(entry.litres)} × ${showMoney(entry.rate)} = ${showMoney(entry.amount)}`,
    ),
    corrections.map((each) =>
      t('Corrected, {{shift}}: was {{before}}, is now {{after}}', {
        shift: showShiftSlot(each),
        before: showBilled(each.before),
        after: showBilled(each.after),
      }),
    ),
    [...sums([...stepsToNet(line, items), { label: t(FIGURE_NAMES.net), amount: line.net }]), carriedNote(line.net)],
    advances.length > 0 ? sums([...advances, { label: t(FIGURE_NAMES.advanceLeft), amount: line.advanceLeft }]) : [],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
