import moment from 'moment-timezone/moment-timezone';
import { addFormat, msg, t } from './language/translate';

/** `YYYY-MM-DD` in Asia/Kolkata. Days compare as text. */
export type Day = string;
/** Milliseconds since 1970. */
export type Instant = number;
/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const ZONE = 'Asia/Kolkata';
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// India has kept +05:30 since 1945, so this one line stands in for 726 kB of zone data.
moment.tz.add(`${ZONE}|IST|-5u|0|`);
const OFFSET_MS = moment.tz(0, ZONE).utcOffset() * 60_000;
const MONTHS = [
  [msg('Jan'), msg('Feb'), msg('Mar'), msg('Apr'), msg('May'), msg('Jun')],
  [msg('Jul'), msg('Aug'), msg('Sep'), msg('Oct'), msg('Nov'), msg('Dec')],
].flat();

// The functions that run once per row stay clear of moment, which is slow on Hermes.
export function dayOf(at: Instant): Day {
  return new Date(at + OFFSET_MS).toISOString().slice(0, 10);
}

export function startOfDay(day: Day): Instant {
  return Date.parse(day) - OFFSET_MS;
}

export function addDays(day: Day, days: number): Day {
  return dayOf(startOfDay(day) + days * DAY_MS);
}

export function countDays({ from, to }: DayRange): number {
  return (startOfDay(to) - startOfDay(from)) / DAY_MS + 1;
}

export function shiftAt(at: Instant): 'morning' | 'evening' {
  return (at + OFFSET_MS) % DAY_MS < DAY_MS / 2 ? 'morning' : 'evening';
}

/** `6 Jan 2027` */
export function showDay(day: Day): string {
  return `${Number(day.slice(8))} ${t(MONTHS[Number(day.slice(5, 7)) - 1]!)} ${day.slice(0, 4)}`;
}

addFormat('day', showDay);

export function showRange({ from, to }: DayRange): string {
  return from === to ? showDay(from) : `${showDay(from)} – ${showDay(to)}`;
}

/** `6 Jan 2027, 5:15 am` */
export function showInstant(at: Instant): string {
  const params = { day: dayOf(at), time: moment.tz(at, ZONE).format('h:mm') };
  return shiftAt(at) === 'morning' ? t('{{day, day}}, {{time}} am', params) : t('{{day, day}}, {{time}} pm', params);
}

export function monthOf(day: Day, monthsBack = 0): DayRange {
  const [year, month] = [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1 - monthsBack];
  // Day 0 of a month is the last of the one before.
  return { from: dayOf(Date.UTC(year, month, 1)), to: dayOf(Date.UTC(year, month + 1, 0)) };
}

const PAY_CYCLES = [
  { label: '1–10', first: 1, last: 10 },
  { label: '11–20', first: 11, last: 20 },
  { label: msg('21–end'), first: 21 },
  { label: '1–15', first: 1, last: 15 },
  { label: msg('16–end'), first: 16 },
];

/** The 1st to the 10th, the 11th to the 20th, or the rest of the month. */
export function payCycleOf(day: Day): DayRange {
  return rangePresets(day).find(({ range: { from, to } }) => from !== to && from <= day && day <= to)!.range;
}

/** A pay cycle that has not begun this month is last month's: that is the one being paid. */
export function rangePresets(today: Day): { label: string; range: DayRange }[] {
  const cycles = PAY_CYCLES.map(({ label, first, last }) => {
    const month = monthOf(today, Number(today.slice(8)) < first ? 1 : 0);
    return {
      label: t(label),
      range: { from: addDays(month.from, first - 1), to: last ? addDays(month.from, last - 1) : month.to },
    };
  });
  return [
    { label: t('Today'), range: { from: today, to: today } },
    ...cycles,
    { label: t('This month'), range: monthOf(today) },
    { label: t('Last month'), range: monthOf(today, 1) },
  ];
}
