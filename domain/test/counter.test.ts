import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  findSuppliers,
  secondRecord,
  addDays,
  shiftSummary,
  showSupplier,
  slipHtml,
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
  const ordinary = { shift: 'morning', milkType: 'cow', litres: 550, fatPct: 45, rateOverride: null };
  const ask = (typed, own = past([550, 500, 600]), cardRate?: number, others = []) =>
    unusualValues({ ...ordinary, ...typed }, { own, cardRate, others: () => others }).map(({ question }) => question);

  test.each([
    [{ litres: 5500 }, 'Is 55 L right? The usual is 5.5 L.'],
    [{ litres: 55 }, 'Is 0.55 L right? The usual is 5.5 L.'],
    [{ fatPct: 87 }, 'Is fat 8.7% right? The usual is 4.5%.'],
    [{ rateOverride: 42_000 }, 'Is ₹420.00 a litre right? The usual is ₹42.00.'],
    [{ rateOverride: 420 }, 'Is ₹4.20 a litre right? The usual is ₹42.00.'],
  ])('%j gives one question', (typed, question) => {
    expect(ask(typed)).toEqual([question]);
  });

  test('at a new centre, only a rate far from the card’s is asked about', () => {
    expect(ask({ litres: 50_000, fatPct: 99, rateOverride: 42_000 }, [])).toEqual([]);
    expect(ask({ rateOverride: 4500 }, [], 4200)).toEqual([]);
    expect(ask({ rateOverride: 42_000 }, [], 4200)).toHaveLength(1);
  });

  test('a farmer with no entries is held against the centre', () => {
    const askNew = (typed) => ask(typed, [], undefined, past([200, 400, 550, 800, 1200, 1500]));
    expect(askNew({ litres: 5500 })).toEqual(['Is 55 L right? The usual is 8 L.']);
    expect(askNew({ fatPct: 87 })).toEqual(['Is fat 8.7% right? The usual is 4.5%.']);
    for (const typed of [{ litres: 50 }, { litres: 2500 }, { fatPct: 33 }, { milkType: 'buffalo', fatPct: 87 }])
      expect(askNew(typed)).toEqual([]);
  });

  test('a first evening may be far smaller than the mornings, but not ten times larger', () => {
    expect(ask({ shift: 'evening', litres: 120 })).toEqual([]);
    expect(ask({ shift: 'evening', litres: 5500 })).toHaveLength(1);
  });

  test('a real change is asked about once, and an old slip excuses nothing', () => {
    expect(ask({ litres: 3000 }, past([3000, 550, 550, 550]))).toEqual([]);
    expect(ask({}, past([5500, 550]))).toEqual([]);
    expect(ask({ litres: 5500 }, past([550, 5500, 550]))).toHaveLength(1);
  });

  test('swings of 40% never ask, and a slipped point always does', () => {
    const swing = fc.integer({ min: 60, max: 140 });
    const usual = fc.integer({ min: 3, max: 100 });
    fc.assert(
      fc.property(usual, usual, fc.array(swing, { minLength: 1, maxLength: 7 }), swing, (am, pm, week, today) => {
        const swung = (litres: number) => week.map((percent) => litres * percent);
        const recent = [...past(swung(am)), ...past(swung(pm), 'evening')];
        expect(ask({ litres: am * today }, recent)).toEqual([]);
        expect(ask({ litres: am * today * 10 }, recent)).toHaveLength(1);
        expect(ask({ litres: Math.round((am * today) / 10) }, recent)).toHaveLength(1);
      }),
    );
  });

  test('fat within 0.9 of a farmer’s own level never asks', () => {
    const swing = fc.integer({ min: -9, max: 9 });
    const level = fc.integer({ min: 30, max: 90 });
    fc.assert(
      fc.property(level, fc.array(swing, { minLength: 1, maxLength: 14 }), swing, (fat, week, today) => {
        const own = week.map((by) => storedEntry({ litres: 550, fatPct: fat + by }));
        expect(ask({ fatPct: fat + today }, own)).toEqual([]);
      }),
    );
  });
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

describe('a slip', () => {
  const supplier = storedSupplier(12, 'Ram Patil', { village: 'Wadgaon' });
  const slip = { business: { name: 'Gokul Dairy' }, supplier, entry: storedEntry() };

  test('says all that the farmer was told, and the cycle up to that shift', () => {
    const entries = [slip.entry, storedEntry({ shift: 'evening' }), ...past([550])];
    expect(showSupplier({ ...supplier, village: null })).toBe('12 · Ram Patil');
    expect(slipText({ ...slip, cycle: { from: '2027-01-01', entries } }).split('\n')).toEqual([
      'Gokul Dairy',
      '12 · Ram Patil · Wadgaon',
      '11 Jan 2027, Morning',
      'Cow milk: 10 L',
      'Fat: 4.5%',
      'SNF: 8.5%',
      'Rate: ₹42.00 a litre',
      'Amount: ₹420.00',
      'Total since 1 Jan 2027: 15.5 L · ₹840.00',
    ]);
  });

  test('has just the readings that were taken', () => {
    expect(slipText({ ...slip, entry: storedEntry({ clr: 280, snfPct: 83 }) })).toContain('CLR: 28\nSNF: 8.3%');
    expect(slipText({ ...slip, entry: storedEntry({ snfPct: null }) })).toContain('Fat: 4.5%\nRate');
  });

  test('is 58 mm wide, and keeps names as text', () => {
    const html = slipHtml({ ...slip, business: { name: '<b>Ram & Sons</b>' } });
    expect(html).toContain('size: 58mm');
    expect(html).toContain('&lt;b&gt;Ram &amp; Sons&lt;/b&gt;');
  });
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

  test('a second record is offered, linked to the first, until there is one', () => {
    expect(secondRecord([ram, otherRam], ram)).toMatchObject({
      village: 'Vadod',
      milkType: 'buffalo',
      paidWith: ram.id,
    });
    expect(secondRecord([ram, { ...otherRam, paidWith: ram.id }], ram)).toBeUndefined();
  });
});
