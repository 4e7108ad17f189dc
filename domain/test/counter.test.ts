import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  findSuppliers,
  latestEntry,
  secondRecord,
  addDays,
  shiftSummary,
  showSupplier,
  slipText,
  supplierCalled,
  unusualValues,
  usualButAbsent,
  type Shift,
} from '../src';
import { storedEntry, storedSupplier, TODAY } from './dairy';

/** One entry a day, going back from yesterday. */
const past = (litres: number[], shift: Shift = 'morning') =>
  litres.map((each, index) => storedEntry({ litres: each, shift, date: addDays(TODAY, -1 - index) }));

describe('unusual values', () => {
  const ask = (typed, recent = past([550, 500, 600]), cardRate?: number) =>
    unusualValues({ supplierId: 's1', shift: 'morning', litres: 550, rateOverride: null, ...typed }, recent, cardRate);

  test.each([
    [{ litres: 5500 }, 'litres', 'Is 55 L right? The usual is 5.5 L.'],
    [{ litres: 55 }, 'litres', 'Is 0.55 L right? The usual is 5.5 L.'],
    [{ rateOverride: 42_000 }, 'rateOverride', 'Is ₹420.00 a litre right? The usual is ₹42.00 a litre.'],
    [{ rateOverride: 420 }, 'rateOverride', 'Is ₹4.20 a litre right? The usual is ₹42.00 a litre.'],
    [
      { litres: 5500, rateOverride: 420 },
      'litres',
      'Is 55 L at ₹4.20 a litre right? The usual is 5.5 L at ₹42.00 a litre.',
    ],
  ])('%j gives one question', (typed, field, question) => {
    expect(ask(typed)).toEqual({ field, question });
  });

  test('a new supplier is asked only about a rate far from the card’s', () => {
    expect(ask({ supplierId: 'new', litres: 50_000, rateOverride: 42_000 })).toBeNull();
    expect(ask({ rateOverride: 4500 }, [], 4200)).toBeNull();
    expect(ask({ rateOverride: 42_000 }, [], 4200)?.field).toBe('rateOverride');
  });

  test('a first evening may be far smaller than the mornings, but not ten times larger', () => {
    expect(ask({ shift: 'evening', litres: 120 })).toBeNull();
    expect(ask({ shift: 'evening', litres: 5500 })?.field).toBe('litres');
  });

  test('a real change is asked about once, and an old slip excuses nothing', () => {
    expect(ask({ litres: 3000 }, past([3000, 550, 550, 550]))).toBeNull();
    expect(ask({}, past([5500, 550]))).toBeNull();
    expect(ask({ litres: 5500 }, past([550, 5500, 550]))?.field).toBe('litres');
  });

  test('an entry being edited does not vouch for itself', () => {
    const recent = past([5500, 550, 550]);
    expect(ask({ id: recent[0].id, litres: 5400 }, recent)?.field).toBe('litres');
  });

  test('swings of 40% never ask, and a slipped point always does', () => {
    const swing = fc.integer({ min: 60, max: 140 });
    const usual = fc.integer({ min: 3, max: 100 });
    fc.assert(
      fc.property(usual, usual, fc.array(swing, { minLength: 1, maxLength: 7 }), swing, (am, pm, week, today) => {
        const swung = (litres: number) => week.map((percent) => litres * percent);
        const recent = [...past(swung(am)), ...past(swung(pm), 'evening')];
        expect(ask({ litres: am * today }, recent)).toBeNull();
        expect(ask({ litres: am * today * 10 }, recent)).not.toBeNull();
        expect(ask({ litres: Math.round((am * today) / 10) }, recent)).not.toBeNull();
      }),
    );
  });
});

test('the last entry goes by date and shift', () => {
  const entries = [...past([1, 2]), ...past([3, 4], 'evening'), storedEntry({ supplierId: 's2' })];
  expect(latestEntry(entries, 's1')?.litres).toBe(3);
});

test('those who usually come are listed until they do', () => {
  // Days ago on which each came in the morning. Nobody came three days ago.
  const visits = { 1: [1, 2, 4, 5], 2: [0, 1, 2, 4, 5], 3: [1], 4: [1, 2], 5: [2, 4, 5], 6: [1, 2, 4], 7: [8, 9, 10] };
  const recent = Object.entries(visits).flatMap(([number, days]) =>
    days.map((ago) => storedEntry({ supplierId: `s${number}`, date: addDays(TODAY, -ago) })),
  );
  const suppliers = [7, 6, 5, 4, 3, 2, 1].map((number) => storedSupplier(number, 'Ram', { archived: number === 6 }));
  expect(usualButAbsent(suppliers, recent, TODAY, 'morning').map(({ number }) => number)).toEqual([1, 4, 5]);
  expect(usualButAbsent(suppliers, recent, TODAY, 'evening')).toEqual([]);
});

test('a shift is weighted by litres, with each milk type apart', () => {
  const buffalo = { supplierId: 's2', milkType: 'buffalo', litres: 3000, fatPct: 70, snfPct: 90 } as const;
  expect(shiftSummary([storedEntry({ ...buffalo, amount: 180_000 }), storedEntry()])).toMatchObject({
    suppliers: 2,
    litres: 4000,
    fatPct: 64,
    snfPct: 89,
    amount: 222_000,
    byMilkType: [
      { milkType: 'cow', suppliers: 1, litres: 1000, fatPct: 45 },
      { milkType: 'buffalo', suppliers: 1, litres: 3000, amount: 180_000 },
    ],
  });
  expect(shiftSummary([])).toMatchObject({ suppliers: 0, litres: 0, fatPct: 0, byMilkType: [] });
});

describe('finding a supplier', () => {
  const suppliers = [
    storedSupplier(120, 'Ram Patil', { village: 'Wadgaon' }),
    storedSupplier(1, 'Sitaram', { village: 'Ward 12' }),
    storedSupplier(12, 'लक्ष्मी त्रिपाठी', { village: 'शिरूर' }),
    storedSupplier(3, '\u095bाकिर', { village: 'Rampur' }),
    storedSupplier(4, 'Shri Rām (old)'),
  ];

  test.each([
    ['12', [12, 120, 1]],
    ['१२', [12, 120, 1]],
    [' #012 ', [12, 120, 1]],
    ['RAM', [120, 4, 1, 3]],
    ['wad ram', [120]],
    ['त्रिपा', [12]],
    ['शिरूर', [12]],
    ['जाकिर', [3]],
    ['(', [4]],
    ['120 · Ram Patil · Wadgaon', [120]],
    ['99', []],
    ['', [1, 3, 4, 12, 120]],
  ])('%j', (query, numbers) => {
    expect(findSuppliers(suppliers, query).map(({ number }) => number)).toEqual(numbers);
  });
});

test('a slip says all that the farmer was told', () => {
  const supplier = storedSupplier(12, 'Ram Patil', { village: 'Wadgaon' });
  expect(showSupplier({ ...supplier, village: null })).toBe('12 · Ram Patil');
  expect(slipText({ name: 'Gokul Dairy' }, supplier, storedEntry()).split('\n')).toEqual([
    'Gokul Dairy',
    '12 · Ram Patil · Wadgaon',
    '11 Jan 2027, Morning',
    'Cow milk: 10 L',
    'Fat: 4.5%',
    'SNF: 8.5%',
    'Rate: ₹42.00 a litre',
    'Amount: ₹420.00',
  ]);
});

describe('who is at the counter', () => {
  const ram = storedSupplier(12, 'Ram Patil', { village: 'Vadod' });
  const otherRam = { ...ram, id: 'b', number: 120, village: 'Mogri', milkType: 'buffalo' as const };

  test.each([
    ['12', ram],
    [' ०१२ ', ram],
    ['1', undefined],
    ['ram', undefined],
    ['ram mog', otherRam],
  ])('%j', (typed, meant) => {
    expect(supplierCalled([ram, otherRam], typed)).toBe(meant);
  });

  test('nothing typed is nobody, even with one supplier', () => {
    expect(supplierCalled([ram], ' ')).toBeUndefined();
  });

  test('a namesake in another village is not the second record', () => {
    expect(secondRecord([ram, otherRam], ram)).toEqual({
      name: 'Ram Patil',
      phone: ram.phone,
      village: 'Vadod',
      milkType: 'buffalo',
    });
    const twin = { ...otherRam, village: 'Vadod' };
    expect(secondRecord([ram, twin], ram)).toBe(twin);
  });
});
