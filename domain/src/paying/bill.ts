import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { listOf, objectOf, text } from '../columns';
import { addDays, dayOf, type Day, type DayRange, type Instant } from '../dates';
import { sumOf } from '../figures';
import { msg, phrase } from '../language/translate';
import { brokenRule, Refusal } from '../refusal';
import { billFigures, type Row } from '../tables';
import { derivedId, type Reader } from '../write';
import { advancesOf, farmerFinder, latestBillId, takeFromAdvances, type Account, type AccountItem } from './accounts';
import { correctedFor, daysToBill, differenceOf, type Bill, type BilledDay } from './billedDays';

export type BillFigures = Bill['totals'];
export type BillLine = Omit<Row<'billLines'>, 'id' | 'deleted' | 'billId' | 'date'>;

const FIGURES = Object.keys(billFigures) as (keyof BillFigures)[];

export function totalsOf(lines: readonly BillFigures[]): BillFigures {
  return Object.fromEntries(FIGURES.map((figure) => [figure, sumOf(lines, figure)])) as BillFigures;
}

/** A bill or its preview, as the API shows it. */
export const billView = objectOf({
  from: text,
  to: text,
  lines: listOf(objectOf({ supplierId: text, linked: listOf(text), ...billFigures })),
  totals: objectOf(billFigures),
});
export type BillView = z.output<typeof billView.api>;

/** Two bills can have one total and yet give the money to different farmers. This tells them apart. */
export function digestOfLines(lines: BillView['lines']): string {
  const figures = lines.map((line) => [line.supplierId, ...FIGURES.map((figure) => line[figure])].join());
  return derivedId(figures.sort().join());
}

async function latestBill(read: Reader): Promise<Bill | undefined> {
  const billId = await latestBillId(read);
  return billId ? read.get('bills', billId) : undefined;
}

export function refuseBilledDays({ to }: Bill): never {
  throw new Refusal(409, 'already_billed', phrase('The days up to {{to, day}} are already billed.', { to }), 'to');
}

function rangeAfter(last: Bill | undefined, asked: { from?: Day; to: Day }, now: Instant): DayRange {
  const { to } = asked;
  if (to > dayOf(now)) throw brokenRule('future_date', msg('A bill cannot end in the future.'), 'to');
  if (last) return to > last.to ? { from: addDays(last.to, 1), to } : refuseBilledDays(last);
  if (!asked.from) throw brokenRule('bad_value', msg('Give the day on which the first bill starts.'), 'from');
  if (asked.from > to) throw brokenRule('bad_range', msg('The range must not end before it starts.'), 'to');
  return { from: asked.from, to };
}

export interface BillPlan extends BillView {
  lines: BillLine[];
  last: Bill | undefined;
  days: BilledDay[];
  /** The items that it takes. */
  items: AccountItem[];
  accounts: readonly Account[];
}

/** The next bill. It reads the bill's own days, the days touched since the last one, and balances: never history. */
export async function planBill(read: Reader, asked: { from?: Day; to: Day }, now: Instant): Promise<BillPlan> {
  const last = await latestBill(read);
  const range = rangeAfter(last, asked, now);
  const days = await daysToBill(read, range, last);
  // An opening due is part of what is brought forward, whatever its date.
  const items = (await read.find('accountItems', { billId: null })).filter(
    ({ kind, date }) => kind === 'opening' || (kind !== 'payment' && date <= range.to),
  );
  const accounts = await read.find('accounts', {});
  const suppliers = await read.find('suppliers', {});

  const farmerOf = farmerFinder(suppliers);
  const byFarmer = <Part extends { supplierId: string }>(parts: readonly Part[]): Record<string, Part[]> =>
    groupBy(parts, ({ supplierId }) => farmerOf(supplierId));
  const milk = byFarmer(days.flatMap(({ date, entries }) => (date >= range.from ? entries : [])));
  const corrections = byFarmer(
    days
      .flatMap((day) => day.corrections)
      .map((correction) => ({ supplierId: correctedFor(correction).supplierId, amount: differenceOf(correction) })),
  );
  const taken = byFarmer(items);
  const balances = byFarmer(accounts.filter(({ due, advances }) => due !== 0 || advances.length > 0));
  const linked = groupBy(suppliers, 'paidWith');

  const lineOf = (supplierId: string): BillLine => {
    const itemsOf = (kind: string): AccountItem[] => (taken[supplierId] ?? []).filter((item) => item.kind === kind);
    const advances = advancesOf(balances[supplierId] ?? []);
    const line = {
      supplierId,
      linked: (linked[supplierId] ?? []).map(({ id }) => id).sort(),
      litres: sumOf(milk[supplierId] ?? [], 'litres'),
      milk: sumOf(milk[supplierId] ?? [], 'amount'),
      corrections: sumOf(corrections[supplierId] ?? [], 'amount'),
      bonus: sumOf(itemsOf('bonus'), 'amount'),
      deductions: sumOf(itemsOf('deduction'), 'amount'),
      broughtForward: sumOf(balances[supplierId] ?? [], 'due'),
    };
    const earned = line.milk + line.corrections + line.bonus - line.deductions + line.broughtForward;
    const recoveries = takeFromAdvances(advances, earned, ({ date, instalment, amount }) =>
      date > range.to ? 0 : (instalment ?? amount),
    );
    const recovered = sumOf(recoveries, 'amount');
    const net = earned - recovered;
    const advanceLeft = sumOf(advances, 'amount') - recovered;
    // The whole net stands on the farmer's first record.
    const drawn = (balances[supplierId] ?? []).flatMap((account) =>
      account.supplierId === supplierId || account.due === 0
        ? []
        : { supplierId: account.supplierId, amount: account.due },
    );
    return Object.assign(line, { recoveries, drawn, recovered, net, payable: Math.max(net, 0), advanceLeft });
  };
  const lines = sortBy(suppliers, 'number')
    .filter(({ id }) => milk[id] ?? corrections[id] ?? taken[id] ?? balances[id])
    .map(({ id }) => lineOf(id));
  return { ...range, lines, totals: totalsOf(lines), last, days, items, accounts };
}

const SUMMED = ['date', 'supplierId', 'shift', 'litres', 'amount'];

/** The same figures. Reading the entries is most of the work, and only closing needs their readings and rates. */
export function previewBill(read: Reader, asked: { from?: Day; to: Day }, now: Instant): Promise<BillView> {
  return planBill({ ...read, between: (table, range) => read.between(table, range, SUMMED) }, asked, now);
}
