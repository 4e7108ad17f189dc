import groupBy from 'lodash/groupBy';
import { addDays, type Day, type DayRange } from './dates';
import { showMoney, showQuantity, type Paise, type Quantity } from './numbers';
import { byShiftSlot } from './report';
import type { Collection, Shift, Supplier } from './tables';

const HABIT_DAYS = 7;

/** The entries that say what is usual on a day: that day's, and those of the week before. */
export function habitRange(day: Day): DayRange {
  return { from: addDays(day, -HABIT_DAYS), to: day };
}

export function latestEntry(entries: readonly Collection[], supplierId: string): Collection | undefined {
  let latest: Collection | undefined;
  for (const entry of entries)
    if (entry.supplierId === supplierId && (!latest || byShiftSlot(entry, latest) > 0)) latest = entry;
  return latest;
}

/** The median as real readings: both middle ones of an even count, so that one earlier slip cannot skew it. */
function middleOf(values: number[]): number[] {
  return values.sort((a, b) => a - b).slice((values.length - 1) >> 1, (values.length >> 1) + 1);
}

// A slipped decimal point is ten times out. Yields swing far less, though more between shifts than between days.
const TIMES_OUT = { sameShift: 4, otherShift: 6, rate: 2 };
/** Half a litre one day and two the next is still ordinary. */
const SMALL_GAP: Quantity = 150;

const isFar = (value: number, usual: number, times: number): boolean => value > usual * times || usual > value * times;

export type TypedEntry = Pick<Collection, 'supplierId' | 'shift' | 'litres' | 'rateOverride'> & {
  /** Of the entry being edited, which must not vouch for itself. */
  id?: string;
};

function litresMissed({ supplierId, shift, litres }: TypedEntry, own: Collection[]): Quantity | undefined {
  const sameShift = own.filter((entry) => entry.shift === shift);
  const [sample, times] = sameShift.length ? [sameShift, TIMES_OUT.sameShift] : [own, TIMES_OUT.otherShift];
  const latest = latestEntry(sample, supplierId);
  if (!latest) return undefined;
  // The latest counts too, so that a farmer with a larger herd is asked about once, not all week.
  const usual = [...middleOf(sample.map((entry) => entry.litres)), latest.litres];
  return usual.every((each) => isFar(litres, each, times) && Math.abs(litres - each) > SMALL_GAP)
    ? usual[0]
    : undefined;
}

function rateMissed(rate: Paise, own: Collection[], cardRate: Paise | undefined): Paise | undefined {
  const usual = [...(cardRate ? [cardRate] : []), ...middleOf(own.map((entry) => entry.rate))];
  return usual.every((each) => isFar(rate, each, TIMES_OUT.rate)) ? usual[0] : undefined;
}

export interface Doubt {
  /** The field to go back to. */
  field: 'litres' | 'rateOverride';
  question: string;
}

/** One question about a likely slip of the thumb, or null. `cardRate` is what the card gives for this reading. */
export function unusualValues(typed: TypedEntry, recent: readonly Collection[], cardRate?: Paise): Doubt | null {
  const own = recent.filter(({ id, supplierId }) => supplierId === typed.supplierId && id !== typed.id);
  const litres = litresMissed(typed, own);
  const rate = typed.rateOverride ? rateMissed(typed.rateOverride, own, cardRate) : undefined;
  if (!litres && !rate) return null;
  const show = (quantity: Quantity, price: Paise): string =>
    [litres && showQuantity(quantity), rate && `${showMoney(price)} a litre`].filter(Boolean).join(' at ');
  return {
    field: litres ? 'litres' : 'rateOverride',
    question: `Is ${show(typed.litres, typed.rateOverride ?? 0)} right? The usual is ${show(litres ?? 0, rate ?? 0)}.`,
  };
}

/**
 * Who has no entry in this shift yet, but came to it on most days of the past week, or on the last two. Days on which
 * nobody came do not count. In order of number.
 */
export function usualButAbsent(
  suppliers: readonly Supplier[],
  recent: readonly Collection[],
  date: Day,
  shift: Shift,
): Supplier[] {
  const { from } = habitRange(date);
  const entries = recent.filter((entry) => entry.shift === shift && entry.date >= from && entry.date <= date);
  const openDays = [...new Set(entries.map((entry) => entry.date))].filter((day) => day < date).sort();
  const lastTwo = openDays.slice(-2);
  const visits = groupBy(entries, 'supplierId');
  const isMissed = ({ id, archived }: Supplier): boolean => {
    const days = visits[id]?.map((entry) => entry.date);
    if (archived || !days || days.includes(date)) return false;
    return days.length * 2 > openDays.length || lastTwo.every((day) => days.includes(day));
  };
  return suppliers.filter(isMissed).sort((a, b) => a.number - b.number);
}
