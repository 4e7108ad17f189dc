import { z } from 'zod';
import { countDays, addDays, type Day, type DayRange } from './dates';
import { t } from './language/translate';
import type { Can } from './measuring';
import { scale, type Paise, type Percent, type Quantity } from './numbers';
import { MILK_TYPES, SHIFTS, type Collection, type MilkType, type Supplier } from './tables';

/**
 * Plain sums, which can be added to one another. `fatLitres` is the sum of litres × fat, in their stored units. Not all
 * milk has an SNF or a lactometer reading, so each comes with the litres that have it.
 */
const tally = z.object({
  entries: z.int(),
  litres: z.int(),
  amount: z.int(),
  fatLitres: z.int(),
  snfLitres: z.int(),
  litresWithSnf: z.int(),
  clrLitres: z.int(),
  litresWithClr: z.int(),
});
const tallyGroup = z.record(z.string(), tally);
export const talliesReply = z.object({ bySupplier: tallyGroup, byDay: tallyGroup, byMilkType: tallyGroup });

export type Tally = z.infer<typeof tally>;
export type Tallies = z.infer<typeof talliesReply>;

export interface Summary {
  entries: number;
  litres: Quantity;
  amount: Paise;
  /** Weighted by litres. Zero with no milk. */
  fatPct: Percent;
  /** Of the milk that has one. Null if milk came and none of it has. */
  snfPct: Percent | null;
  clr: Percent | null;
  rate: Paise;
}

const emptyTally = (): Tally => ({
  entries: 0,
  litres: 0,
  amount: 0,
  fatLitres: 0,
  snfLitres: 0,
  litresWithSnf: 0,
  clrLitres: 0,
  litresWithClr: 0,
});

export const noTallies = (): Tallies => ({ bySupplier: {}, byDay: {}, byMilkType: {} });

function addInto(sum: Tally, part: Tally): Tally {
  sum.entries += part.entries;
  sum.litres += part.litres;
  sum.amount += part.amount;
  sum.fatLitres += part.fatLitres;
  sum.snfLitres += part.snfLitres;
  sum.litresWithSnf += part.litresWithSnf;
  sum.clrLitres += part.clrLitres;
  sum.litresWithClr += part.litresWithClr;
  return sum;
}

export function addToGroup(group: Record<string, Tally>, key: string, part: Tally): void {
  addInto((group[key] ??= emptyTally()), part);
}

function tallyOf({ litres, amount, fatPct, snfPct, clr }: Can & Pick<Collection, 'amount'>): Tally {
  return {
    entries: 1,
    litres,
    amount,
    fatLitres: litres * fatPct,
    snfLitres: litres * (snfPct ?? 0),
    litresWithSnf: snfPct === null ? 0 : litres,
    clrLitres: litres * (clr ?? 0),
    litresWithClr: clr === null ? 0 : litres,
  };
}

export function tallyEntries(entries: readonly Collection[]): Tallies {
  const tallies = noTallies();
  for (const entry of entries) {
    const part = tallyOf(entry);
    addToGroup(tallies.bySupplier, entry.supplierId, part);
    addToGroup(tallies.byDay, entry.date, part);
    addToGroup(tallies.byMilkType, entry.milkType, part);
  }
  return tallies;
}

/** Changes `sum`, and gives it back. */
export function addTallies(sum: Tallies, part: Tallies): Tallies {
  for (const group of ['bySupplier', 'byDay', 'byMilkType'] as const) {
    for (const key in part[group]) addToGroup(sum[group], key, part[group][key]!);
  }
  return sum;
}

export function summaryOf(sums: Tally): Summary {
  const { entries, litres, amount } = sums;
  const average = (sum: number, over: Quantity): number | null => (over ? scale(sum, 1, over) : null);
  return {
    entries,
    litres,
    amount,
    fatPct: average(sums.fatLitres, litres) ?? 0,
    snfPct: litres ? average(sums.snfLitres, sums.litresWithSnf) : 0,
    clr: average(sums.clrLitres, sums.litresWithClr),
    rate: average(amount * 100, litres) ?? 0,
  };
}

function summarise(parts: readonly Tally[]): Summary {
  return summaryOf(parts.reduce(addInto, emptyTally()));
}

export function summariseEntries(entries: readonly (Can & Pick<Collection, 'amount'>)[]): Summary {
  return summarise(entries.map(tallyOf));
}

/** Earliest first, and morning before evening. */
export function byShiftSlot(a: Collection, b: Collection): number {
  return a.date === b.date ? SHIFTS.indexOf(a.shift) - SHIFTS.indexOf(b.shift) : a.date < b.date ? -1 : 1;
}

export type MilkTypeSummary = Summary & { milkType: MilkType };

export interface CollectionReport {
  /** In order of supplier number. Dividing is slow, so a line's averages are left to `summaryOf`, once it is shown. */
  suppliers: (Tally & { supplierId: string } & Pick<Supplier, 'number' | 'name' | 'village'>)[];
  days: { date: Day; litres: Quantity; amount: Paise }[];
  /** Only the kinds that came. An average fat of cow and buffalo milk together describes neither. */
  milkTypes: MilkTypeSummary[];
  totals: Summary;
}

/** The one result that the screen, the PDF, the CSV and the API all show. */
export function buildReport(
  { bySupplier, byDay, byMilkType }: Tallies,
  suppliers: readonly Supplier[],
): CollectionReport {
  const known = new Map(suppliers.map((supplier) => [supplier.id, supplier]));
  const lines = Object.entries(bySupplier).map(([supplierId, sums]) => {
    // The server's sums can name a supplier that the phone has not pulled yet. Their milk still counts.
    const { number = 0, name = t('Unknown supplier'), village = null } = known.get(supplierId) ?? {};
    return { supplierId, number, name, village, ...sums };
  });
  const days = Object.entries(byDay).map(([date, { litres, amount }]) => ({ date, litres, amount }));
  return {
    suppliers: lines.sort((a, b) => a.number - b.number),
    days: days.sort((a, b) => (a.date < b.date ? -1 : 1)),
    milkTypes: MILK_TYPES.flatMap((milkType) =>
      byMilkType[milkType] ? [{ milkType, ...summaryOf(byMilkType[milkType]) }] : [],
    ),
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
