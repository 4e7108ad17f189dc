import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { SupplierLabel } from '../counter';
import type { Day } from '../dates';
import { t } from '../language/translate';
import type { Paise } from '../numbers';
import { SHIFTS, type Supplier } from '../tables';
import type { AccountItem } from './accounts';
import type { BillView } from './bill';
import { correctedFor, type BilledDay, type BilledEntry, type Correction } from './billedDays';
import { FIGURE_NAMES, ITEM_KIND_NAMES, itemDetails } from './words';

/** A bill's line, with whom it is for. */
export type NamedLine = BillView['lines'][number] & SupplierLabel;

export function nameLines({ lines }: BillView, suppliers: ReadonlyMap<string, Supplier>): NamedLine[] {
  return lines.map((line) => {
    // The server can name a supplier that the phone has not pulled yet.
    const { number = 0, name = t('Unknown supplier'), village = null } = suppliers.get(line.supplierId) ?? {};
    return { number, name, village, ...line };
  });
}

/** What lies behind a closed bill's figures. */
export interface BillDetails {
  days: readonly BilledDay[];
  items: readonly AccountItem[];
}

export interface Statement {
  line: NamedLine;
  entries: (BilledEntry & { date: Day })[];
  corrections: (Correction & Pick<BilledEntry, 'supplierId' | 'shift'> & { date: Day })[];
  items: AccountItem[];
}

export function statementsOf(lines: readonly NamedLine[], from: Day, { days, items }: BillDetails): Statement[] {
  const farmers = new Map(
    lines.flatMap((line) => [line.supplierId, ...line.linked].map((id) => [id, line.supplierId])),
  );
  const byFarmer = <Part extends { supplierId: string }>(parts: readonly Part[]): Record<string, Part[]> =>
    groupBy(parts, ({ supplierId }) => farmers.get(supplierId));
  const slots = sortBy(days, 'date').flatMap((day) => SHIFTS.map((shift) => ({ shift, ...day })));
  const entries = byFarmer(
    slots.flatMap(({ date, shift, entries }) =>
      date < from ? [] : entries.filter((entry) => entry.shift === shift).map((entry) => ({ date, ...entry })),
    ),
  );
  const corrections = byFarmer(
    slots.flatMap(({ date, shift, corrections }) =>
      corrections
        .filter((each) => correctedFor(each).shift === shift)
        .map((each) => ({ date, shift, supplierId: correctedFor(each).supplierId, ...each })),
    ),
  );
  const taken = byFarmer(sortBy(items, 'date', 'notedAt').filter(({ kind }) => kind !== 'payment'));
  return lines.map((line) => ({
    line,
    entries: entries[line.supplierId] ?? [],
    corrections: corrections[line.supplierId] ?? [],
    items: taken[line.supplierId] ?? [],
  }));
}

export interface StatementRow {
  label: string;
  amount: Paise;
}

function itemRow(item: AccountItem, sign: 1 | -1): StatementRow {
  const label = [
    t('{{kind, word}}, {{date, day}}', { kind: ITEM_KIND_NAMES[item.kind], date: item.date }),
    itemDetails(item),
  ];
  return { label: label.filter(Boolean).join(' · '), amount: sign * item.amount };
}

/** The sums that add up to the net, leaving out those of zero. With `items`, each bonus and deduction has its own row. */
export function stepsToNet(line: BillView['totals'], items?: readonly AccountItem[]): StatementRow[] {
  const figure = (name: keyof typeof FIGURE_NAMES, sign = 1): StatementRow[] =>
    line[name] === 0 && name !== 'milk' ? [] : [{ label: t(FIGURE_NAMES[name]), amount: sign * line[name] }];
  const each = (kind: string, sign: 1 | -1): StatementRow[] | undefined =>
    items?.filter((item) => item.kind === kind).map((item) => itemRow(item, sign));
  return [
    ...figure('milk'),
    ...figure('corrections'),
    ...(each('bonus', 1) ?? figure('bonus')),
    ...(each('deduction', -1) ?? figure('deductions', -1)),
    ...figure('broughtForward'),
    ...figure('recovered', -1),
  ];
}

/** What has happened to the advances since the last bill. Empty for a farmer who has none. */
export function advanceSteps({ line, items }: Statement): StatementRow[] {
  const rows = items.flatMap((item) =>
    item.kind === 'advance' ? itemRow(item, 1) : item.kind === 'repayment' ? itemRow(item, -1) : [],
  );
  if (line.recovered > 0) rows.push({ label: t(FIGURE_NAMES.recovered), amount: -line.recovered });
  const other = rows.reduce((left, { amount }) => left - amount, line.advanceLeft as number);
  return other === 0 ? rows : [{ label: t('Advances from other days'), amount: other }, ...rows];
}
