import { z } from 'zod';
import { countDays, addDays, type Day, type DayRange } from './dates';
import { scale, type Paise, type Percent, type Quantity } from './numbers';
import { SHIFTS, type Collection, type Supplier } from './tables';

/** Plain sums, which can be added to one another. `fatLitres` is the sum of litres × fat, in their stored units. */
const tally = z.object({ entries: z.int(), litres: z.int(), amount: z.int(), fatLitres: z.int(), snfLitres: z.int() });
export const talliesReply = z.object({ bySupplier: z.record(z.string(), tally), byDay: z.record(z.string(), tally) });

export type Tally = z.infer<typeof tally>;
export type Tallies = z.infer<typeof talliesReply>;

export interface Summary {
  entries: number;
  litres: Quantity;
  amount: Paise;
  /** Weighted by litres. Zero with no milk. */
  fatPct: Percent;
  snfPct: Percent;
  rate: Paise;
}

const emptyTally = (): Tally => ({ entries: 0, litres: 0, amount: 0, fatLitres: 0, snfLitres: 0 });

function addInto(sum: Tally, part: Tally): Tally {
  sum.entries += part.entries;
  sum.litres += part.litres;
  sum.amount += part.amount;
  sum.fatLitres += part.fatLitres;
  sum.snfLitres += part.snfLitres;
  return sum;
}

function tallyOf({ litres, amount, fatPct, snfPct }: Collection): Tally {
  return { entries: 1, litres, amount, fatLitres: litres * fatPct, snfLitres: litres * snfPct };
}

export function tallyEntries(entries: readonly Collection[]): Tallies {
  const { bySupplier, byDay }: Tallies = { bySupplier: {}, byDay: {} };
  for (const entry of entries) {
    const part = tallyOf(entry);
    addInto((bySupplier[entry.supplierId] ??= emptyTally()), part);
    addInto((byDay[entry.date] ??= emptyTally()), part);
  }
  return { bySupplier, byDay };
}

/** Changes `sum`, and gives it back. */
export function addTallies(sum: Tallies, part: Tallies): Tallies {
  for (const group of ['bySupplier', 'byDay'] as const) {
    for (const key in part[group]) addInto((sum[group][key] ??= emptyTally()), part[group][key]!);
  }
  return sum;
}

export function summaryOf({ entries, litres, amount, fatLitres, snfLitres }: Tally): Summary {
  const perLitre = (sum: number, times: number): number => (litres ? scale(sum, times, litres) : 0);
  return {
    entries,
    litres,
    amount,
    fatPct: perLitre(fatLitres, 1),
    snfPct: perLitre(snfLitres, 1),
    rate: perLitre(amount, 100),
  };
}

function summarise(parts: readonly Tally[]): Summary {
  return summaryOf(parts.reduce(addInto, emptyTally()));
}

export function summariseEntries(entries: readonly Collection[]): Summary {
  return summarise(entries.map(tallyOf));
}

/** Earliest first, and morning before evening. */
export function byShiftSlot(a: Collection, b: Collection): number {
  return a.date === b.date ? SHIFTS.indexOf(a.shift) - SHIFTS.indexOf(b.shift) : a.date < b.date ? -1 : 1;
}

export interface CollectionReport {
  /** In order of supplier number. Dividing is slow, so a line's averages are left to `summaryOf`, once it is shown. */
  suppliers: (Tally & { supplierId: string } & Pick<Supplier, 'number' | 'name' | 'village'>)[];
  days: { date: Day; litres: Quantity; amount: Paise }[];
  totals: Summary;
}

/** The one result that the screen, the PDF, the CSV and the API all show. */
export function buildReport({ bySupplier, byDay }: Tallies, suppliers: readonly Supplier[]): CollectionReport {
  const known = new Map(suppliers.map((supplier) => [supplier.id, supplier]));
  const lines = Object.entries(bySupplier).map(([supplierId, sums]) => {
    // The server's sums can name a supplier that the phone has not pulled yet. Their milk still counts.
    const { number = 0, name = 'Unknown supplier', village = null } = known.get(supplierId) ?? {};
    return { supplierId, number, name, village, ...sums };
  });
  const days = Object.entries(byDay).map(([date, { litres, amount }]) => ({ date, litres, amount }));
  return {
    suppliers: lines.sort((a, b) => a.number - b.number),
    days: days.sort((a, b) => (a.date < b.date ? -1 : 1)),
    totals: summarise(Object.values(bySupplier)),
  };
}

/** More bars than this would be thinner than a pixel. */
const MOST_CHART_DAYS = 366;

/** The range's days up to today, with zero for a day without milk. Of a longer range, the last year. */
export function litresPerDay({ days }: CollectionReport, range: DayRange, today: Day): { day: Day; value: Quantity }[] {
  const litres = new Map(days.map((day) => [day.date, day.litres]));
  const to = range.to < today ? range.to : today;
  const length = Math.min(countDays({ from: range.from, to }), MOST_CHART_DAYS);
  return Array.from({ length }, (_, index) => {
    const day = addDays(to, index + 1 - length);
    return { day, value: litres.get(day) ?? 0 };
  });
}
