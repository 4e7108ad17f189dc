import sortBy from 'lodash/sortBy';
import type { Day } from '../dates';
import { sumOf } from '../figures';
import type { Paise } from '../numbers';
import type { Row } from '../tables';
import { advancesOf, type Account, type AccountItem, type ItemKind } from './accounts';

export type LedgerRow = { key: string; date: Day; change: Paise; balance: Paise } & (
  { kind: 'bill'; line: Row<'billLines'> } | { kind: 'item' | 'takenBack'; item: AccountItem } | { kind: 'linked' }
);

const SIGNS: Record<ItemKind, 1 | -1> = { advance: -1, repayment: 1, deduction: -1, bonus: 1, payment: -1, opening: 1 };

/** A farmer's account, newest first. The balance is what the dairy owes them, less what is left of their advances. */
export function ledgerOf(
  lines: readonly Row<'billLines'>[],
  items: readonly AccountItem[],
  shared: Paise = 0,
): LedgerRow[] {
  const itemRows = sortBy(items, 'notedAt').flatMap((item): LedgerRow[] => {
    const { id, kind, date, amount, takenBackOn } = item;
    const row: LedgerRow = { kind: 'item', key: id, date, item, change: SIGNS[kind] * amount, balance: 0 };
    return takenBackOn ? [row, { ...row, kind: 'takenBack', key: `-${id}`, date: takenBackOn, change: amount }] : [row];
  });
  const billRows = lines.map((line): LedgerRow => ({
    kind: 'bill',
    key: line.id,
    date: line.date,
    line,
    change: line.milk + line.corrections,
    balance: 0,
  }));
  // On a bill's last day, its payments follow it and the other items come before it.
  const rank = (row: LedgerRow): number => ('item' in row ? (row.item.kind === 'payment' ? 2 : 0) : 1);
  const rows = sortBy([...itemRows, ...billRows], 'date', rank);
  if (shared && rows[0])
    rows.push({ kind: 'linked', key: 'linked', date: rows.at(-1)!.date, change: shared, balance: 0 });
  let balance = 0;
  for (const row of rows) row.balance = balance += row.change;
  return rows.reverse();
}

/** What the bills and payments of a record that is no longer linked have settled on these accounts. Usually nothing. */
export function sharedWithOthers(
  accounts: readonly Account[],
  lines: readonly Row<'billLines'>[],
  items: readonly AccountItem[],
): Paise {
  const unbilled = (kind: ItemKind): Paise =>
    sumOf(
      items.filter((item) => item.kind === kind && !item.billId),
      'amount',
    );
  const balance =
    sumOf(accounts, 'due') - sumOf(advancesOf(accounts), 'amount') + unbilled('bonus') - unbilled('deduction');
  return balance - (ledgerOf(lines, items)[0]?.balance ?? 0);
}
