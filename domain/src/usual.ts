import groupBy from 'lodash/groupBy';
import { addDays, type Day, type DayRange } from './dates';
import { t } from './language/translate';
import { showMoney, showPercent, showQuantity, type Paise, type Percent, type Quantity } from './numbers';
import type { Collection, Shift, Supplier } from './tables';

const HABIT_DAYS = 7;

/** The entries that say what is usual on a day: that day's, and those of the week before. */
export function habitRange(day: Day): DayRange {
  return { from: addDays(day, -HABIT_DAYS), to: day };
}

const ascending = (values: number[]): number[] => values.sort((a, b) => a - b);

/** The median as real readings: both middle ones of an even count, so that one earlier slip cannot skew it. */
function middleOf(values: number[]): number[] {
  return ascending(values).slice((values.length - 1) >> 1, (values.length >> 1) + 1);
}

/** The lowest and the highest, without the twentieth at each end. */
function spanOf(values: number[]): [number, number] {
  const odd = Math.floor(values.length / 20);
  return [ascending(values)[odd]!, values.at(-1 - odd)!];
}

// A slipped decimal point is ten times out. Yields swing far less, though more between shifts than between days.
const TIMES_OUT = { sameShift: 4, otherShift: 6, centre: 4, rate: 2 };
/** Half a litre one day and two the next is still ordinary. */
const SMALL_GAP: Quantity = 150;
/** No smaller can is questioned merely because the neighbours bring less. */
const LARGE_CAN: Quantity = 2000;
/** Fewer entries say nothing about a centre. */
const FEWEST_OTHERS = 3;

const isFar = (value: number, usual: number, times: number): boolean => value > usual * times || usual > value * times;

/** Fat swings by about a point from day to day, and by more in rich milk. */
const isFatFar = (fat: Percent, usual: Percent): boolean => Math.abs(fat - usual) > Math.max(18, usual * 0.3);

export type TypedEntry = Pick<Collection, 'shift' | 'milkType' | 'litres' | 'fatPct' | 'rateOverride'>;

export interface Past {
  /** The farmer's last few entries, newest first, without the one that is being edited. */
  own: readonly Collection[];
  /** Other farmers' latest entries. They are read only where the farmer's own say nothing. */
  others(): readonly Collection[];
  /** What the card gives for this reading. */
  cardRate?: Paise;
}

/** The latest counts beside the median, so that a real change is asked about once, not all week. */
function usualOf(own: readonly Collection[], figure: 'litres' | 'fatPct'): number[] {
  return [...middleOf(own.map((entry) => entry[figure])), own[0]![figure]];
}

function litresMissed({ shift, litres }: TypedEntry, { own, others }: Past): Quantity | undefined {
  if (own.length === 0) {
    const theirs = litres > LARGE_CAN ? others().map((entry) => entry.litres) : [];
    if (theirs.length < FEWEST_OTHERS) return undefined;
    const usual = middleOf(theirs).at(-1)!;
    return litres > usual * TIMES_OUT.centre && litres > spanOf(theirs)[1] * 1.5 ? usual : undefined;
  }
  const sameShift = own.filter((entry) => entry.shift === shift);
  const [sample, times] = sameShift.length ? [sameShift, TIMES_OUT.sameShift] : [own, TIMES_OUT.otherShift];
  const usual = usualOf(sample, 'litres');
  const isOut = (each: Quantity): boolean => isFar(litres, each, times) && Math.abs(litres - each) > SMALL_GAP;
  return usual.every(isOut) ? usual[0] : undefined;
}

function fatMissed({ milkType, fatPct }: TypedEntry, past: Past): Percent | undefined {
  const isSameMilk = (entry: Collection): boolean => entry.milkType === milkType;
  const own = past.own.filter(isSameMilk);
  if (own.length > 0) {
    const usual = usualOf(own, 'fatPct');
    return usual.every((each) => isFatFar(fatPct, each)) ? usual[0] : undefined;
  }
  const theirs = past.others().flatMap((entry) => (isSameMilk(entry) ? entry.fatPct : []));
  if (theirs.length < FEWEST_OTHERS) return undefined;
  const [low, high] = spanOf(theirs);
  return isFatFar(fatPct, Math.min(Math.max(fatPct, low), high)) ? middleOf(theirs)[0] : undefined;
}

function rateMissed({ rateOverride }: TypedEntry, { own, cardRate }: Past): Paise | undefined {
  if (!rateOverride) return undefined;
  const usual = [...(cardRate ? [cardRate] : []), ...middleOf(own.map((entry) => entry.rate))];
  return usual.every((each) => isFar(rateOverride, each, TIMES_OUT.rate)) ? usual[0] : undefined;
}

export interface Doubt {
  field: 'litres' | 'fatPct' | 'rateOverride';
  question: string;
}

/** The figures that look like a slip of the thumb, in the form's order. */
export function unusualValues(typed: TypedEntry, past: Past): Doubt[] {
  const [litres, fat, rate] = [litresMissed(typed, past), fatMissed(typed, past), rateMissed(typed, past)];
  const doubts: Doubt[] = [];
  if (litres) {
    const figures = { typed: showQuantity(typed.litres), usual: showQuantity(litres) };
    doubts.push({ field: 'litres', question: t('Is {{typed}} right? The usual is {{usual}}.', figures) });
  }
  if (fat) {
    const figures = { typed: showPercent(typed.fatPct), usual: showPercent(fat) };
    doubts.push({ field: 'fatPct', question: t('Is fat {{typed}} right? The usual is {{usual}}.', figures) });
  }
  if (rate) {
    const figures = { typed: showMoney(typed.rateOverride!), usual: showMoney(rate) };
    doubts.push({ field: 'rateOverride', question: t('Is {{typed}} a litre right? The usual is {{usual}}.', figures) });
  }
  return doubts;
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
