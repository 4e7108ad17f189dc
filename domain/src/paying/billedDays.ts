// Each litre is billed once without locking anything. A bill keeps a copy of each of its days. The next bill compares
// the days that have been touched since with their latest copies, slot by slot, and bills the difference.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import type { DayRange } from '../dates';
import type { Row } from '../tables';
import type { Reader } from '../write';

export type Bill = Row<'bills'>;
export type BilledDay = Pick<Row<'billedDays'>, 'date' | 'entries' | 'corrections'>;
export type BilledEntry = BilledDay['entries'][number];
export type Correction = BilledDay['corrections'][number];

const BILLED = ['date', 'supplierId', 'shift', 'milkType', 'litres', 'fatPct', 'snfPct', 'clr', 'rate', 'amount'];

function copyOf({ supplierId, shift, milkType, litres, fatPct, snfPct, clr, rate, amount }: BilledEntry): BilledEntry {
  return { supplierId, shift, milkType, litres, fatPct, snfPct, clr, rate, amount };
}

export const correctedFor = ({ before, after }: Correction): BilledEntry => (after ?? before)!;
export const differenceOf = ({ before, after }: Correction): number => (after?.amount ?? 0) - (before?.amount ?? 0);

function correctionsBetween(billed: readonly BilledEntry[], now: readonly BilledEntry[]): Correction[] {
  const slots = new Map<string, Correction>();
  const slotOf = ({ supplierId, shift }: BilledEntry): string => shift + supplierId;
  for (const before of billed) slots.set(slotOf(before), { before, after: null });
  for (const after of now) slots.set(slotOf(after), { before: slots.get(slotOf(after))?.before ?? null, after });
  return [...slots.values()].filter((correction) => differenceOf(correction) !== 0);
}

/** The days that a bill for `range` has to write: the earlier ones that it corrects, and its own. */
export async function daysToBill(read: Reader, range: DayRange, last: Bill | undefined): Promise<BilledDay[]> {
  const touched = last ? [...last.unsettledDays, ...(await read.daysTouchedSince!(last.id))] : [];
  const days: BilledDay[] = [];
  for (const date of [...new Set(touched)].sort()) {
    if (date < last!.start || date > last!.to) continue;
    const entries = (await read.between('collections', { from: date, to: date }, BILLED)).map(copyOf);
    const billed = maxBy(await read.find('billedDays', { date }), 'billNumber');
    const corrections = correctionsBetween(billed?.entries ?? [], entries);
    if (corrections.length > 0) days.push({ date, entries, corrections });
  }
  for (const [date, entries] of Object.entries(groupBy(await read.between('collections', range, BILLED), 'date')))
    days.push({ date, entries: entries.map(copyOf), corrections: [] });
  return days;
}
