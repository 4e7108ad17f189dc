import fc from 'fast-check';
import fullData from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone';
import { expect, test } from 'vitest';
import { countDays, dayField, dayOf, rangePresets, shiftAt, addDays, showDay, showInstant, startOfDay } from '../src';
import { at } from './dairy';

test('a day is a day in India', () => {
  expect(dayOf(Date.parse('2027-01-10T23:45:00Z'))).toBe('2027-01-11');
  expect(dayOf(startOfDay('2027-01-11') - 1)).toBe('2027-01-10');
  expect(showInstant(at('2027-01-06', '05:15'))).toBe('6 Jan 2027, 5:15 am');
  expect(showDay('2027-01-06')).toBe('6 Jan 2027');
});

test('the shift turns at noon', () => {
  const shifts = ['00:00', '11:59', '12:00', '23:59'].map((time) => shiftAt(at('2027-01-06', time)));
  expect(shifts).toEqual(['morning', 'morning', 'evening', 'evening']);
});

test('the one-line zone agrees with the full zone data', () => {
  // Under another name, or it would replace the zone that is being tested.
  const packed = fullData.zones.find((zone) => zone.startsWith('Asia/Kolkata|'))!;
  moment.tz.add(packed.replace('Asia/Kolkata', 'Full/Kolkata'));
  const full = moment.tz.zone('Full/Kolkata')!;
  expect(full.untils.at(-2)).toBeLessThan(Date.parse('1946-01-01'));
  expect(moment.tz.zone('Asia/Kolkata')!.offsets).toEqual([full.offsets.at(-1)]);
  fc.assert(
    fc.property(fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2100-01-01') }), (instant) => {
      const there = moment.tz(instant, 'Full/Kolkata');
      expect(dayOf(instant)).toBe(there.format('YYYY-MM-DD'));
      expect(showInstant(instant)).toBe(there.format('D MMM YYYY, h:mm a'));
      expect(startOfDay(dayOf(instant))).toBe(there.startOf('day').valueOf());
    }),
  );
});

test('counts across months and leap days', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(countDays({ from: '2026-12-31', to: '2027-01-01' })).toBe(2);
});

test.each(['2027-02-29', '2027-1-6', '06-01-2027', '1999-12-31'])('%s is refused', (day) => {
  expect(dayField.safeParse(day).success).toBe(false);
});

test('a pay cycle that has not begun is last month’s', () => {
  const presets = rangePresets('2028-03-11').map(({ label, range }) => `${label} ${range.from} ${range.to}`);
  expect(presets).toEqual([
    'Today 2028-03-11 2028-03-11',
    '1–10 2028-03-01 2028-03-10',
    '11–20 2028-03-11 2028-03-20',
    '21–end 2028-02-21 2028-02-29',
    '1–15 2028-03-01 2028-03-15',
    '16–end 2028-02-16 2028-02-29',
    'This month 2028-03-01 2028-03-31',
    'Last month 2028-02-01 2028-02-29',
  ]);
});
