import { balanceLabel, describeAccountLine, type CustomerStatement } from '../customerStatement';
import { showDay } from '../dates';
import type { Goods } from '../figures';
import { t } from '../language/translate';
import { showGrouped, showMoney } from '../numbers';
import { titleOf, type DocumentHeading } from './heading';
import { columnsOf, pagesHtml, type PrintedPage } from './page';

type ShowGoods = (lines: readonly Goods[]) => string;

function pageOf(
  { customer, broughtForward, lines, sold, paid, balance }: CustomerStatement,
  showGoods: ShowGoods,
): PrintedPage {
  const orBlank = (amount: number): string => (amount ? showGrouped(amount) : '');
  return {
    kind: t('Statement'),
    subject: [customer.name, customer.address, customer.phone].filter(Boolean).join(' · '),
    tiles: [
      { label: t('Brought forward'), value: showMoney(broughtForward) },
      { label: t('Bought'), value: showMoney(sold) },
      { label: t('Paid'), value: showMoney(paid) },
      { label: balance < 0 ? balanceLabel(balance) : t('To pay'), value: showMoney(Math.abs(balance)) },
    ],
    columns: [
      ...columnsOf('label', t('Date')),
      ...columnsOf('words', t('Details')),
      ...columnsOf('figure', t('Bought'), t('Paid')),
    ],
    rows: lines.map((line) => [
      showDay(line.date),
      describeAccountLine(line, showGoods),
      orBlank(line.sold),
      orBlank(line.paid),
    ]),
    totals: [t('Total'), '', showMoney(sold), showMoney(paid)],
    dense: true,
    footnote: t('Anything bought or paid after these days is on the next statement.'),
  };
}

/** Each customer starts a new sheet. */
export function customerStatementsDocument(
  heading: DocumentHeading,
  statements: readonly CustomerStatement[],
  showGoods: ShowGoods,
): { fileName: string; html: string } {
  // Not translated: a file's name.
  const [kind, name] =
    statements.length === 1
      ? ['Statement', statements[0]!.customer.name]
      : ['Customer statements', heading.business.name];
  const fileName = titleOf(kind, name, heading.range);
  return {
    fileName,
    html: pagesHtml(
      heading,
      fileName,
      statements.map((statement) => pageOf(statement, showGoods)),
    ),
  };
}
