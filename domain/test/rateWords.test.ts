import { expect, test } from 'vitest';
import { buildReport, litresPerDay, showTenthStep } from '../src';

test.each([
  [200, '₹0.20'],
  [855, '₹0.855'],
  [5, '₹0.005'],
  [0, '₹0.00'],
])('%i paise a point is %s for 0.1%%', (perPoint, step) => {
  expect(showTenthStep(perPoint)).toBe(step);
});

test('the bars have a zero for a day without milk, stop at today, and cover a year at most', () => {
  const sums = { entries: 1, litres: 500, amount: 0, fatLitres: 0, snfLitres: 0 };
  const report = buildReport({ bySupplier: {}, byMilkType: {}, byDay: { '2027-01-02': sums } }, []);
  const bars = (from, to) => litresPerDay(report, { from, to }, '2027-01-03');
  expect(bars('2027-01-01', '2027-01-10')).toEqual([
    { day: '2027-01-01', value: 0 },
    { day: '2027-01-02', value: 500 },
    { day: '2027-01-03', value: 0 },
  ]);
  expect(bars('2027-01-05', '2027-01-10')).toEqual([]);
  expect(bars('2000-01-01', '2099-12-31')).toHaveLength(366);
});
