import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  entryBody,
  nextCard,
  planRepricing,
  quoteRate,
  raisedTerms,
  repricingDays,
  repricingSteps,
  writeRoutes,
} from '../src';
import { Dairy, milkFrom, smallChart as chart, TODAY } from './dairy';

let dairy: Dairy;
let supplier;
beforeEach(async () => {
  dairy = new Dairy();
  supplier = await dairy.supplier();
});

const add = (values = {}) => dairy.write('addCollection', milkFrom(supplier, values));
const tryAdd = (values = {}) => dairy.attempt('addCollection', milkFrom(supplier, values));
const edit = (entry, changes, options = {}) => dairy.write('editCollection', changes, { target: entry.id, ...options });
const NO_RATE = { status: 422, code: 'no_rate', field: 'rateOverride' };

describe('a formula', () => {
  test.each([
    [{}, {}, 4200, 42_000],
    [{ baseRate: '0', baseFat: '0', perFatPoint: '8.50' }, { fatPct: '6.5' }, 5525, 55_250],
    [{ baseRate: '30', perFatPoint: '3', baseSnf: '8.5', perSnfPoint: '3' }, { snfPct: '8.3' }, 3240, 32_400],
    [{ perFatPoint: '0.95' }, { fatPct: '3.6', litres: '8.25' }, 4010, 33_083],
  ])('%j at %j', async (terms, reading, rate, amount) => {
    await dairy.card(terms);
    expect(await add(reading)).toMatchObject({ rate, amount });
  });

  test('agrees with whole-number arithmetic', () => {
    const percent = fc.integer({ min: 20, max: 100 });
    const terms = fc.record({
      baseRate: fc.nat(99_999),
      baseFat: percent,
      perFatPoint: fc.nat(2000),
      baseSnf: percent,
      perSnfPoint: fc.nat(2000),
    });
    fc.assert(
      fc.property(terms, percent, percent, (card, fat, snf) => {
        const steps = BigInt((fat - card.baseFat) * card.perFatPoint + (snf - card.baseSnf) * card.perSnfPoint);
        const rate = (BigInt(card.baseRate) * 10n + steps + 5n) / 10n;
        const expected = rate > 0n && rate < 100_000n ? Number(rate) : undefined;
        expect(quoteRate({ ...card, chart: null }, { fatPct: fat, snfPct: snf }).rate).toBe(expected);
      }),
    );
  });

  test.each([{ baseRate: '0', baseFat: '4.5' }, { baseRate: '1', baseFat: '9' }, { baseRate: '999' }, undefined])(
    'asks for a typed rate with the card %j',
    async (terms) => {
      if (terms) await dairy.card(terms);
      expect(await tryAdd()).toMatchObject(NO_RATE);
      expect(await add({ rateOverride: '45.50' })).toMatchObject({ rate: 4550, amount: 45_500, rateCardId: null });
    },
  );

  test.each(['0', '-1', '1000'])('a typed rate of %s is refused', async (rateOverride) => {
    expect(await tryAdd({ rateOverride })).toMatchObject({ message: 'Rate must be between 0.01 and 999.99.' });
  });
});

describe('a chart', () => {
  test.each([
    ['6.2', '8.5', 2884],
    ['6.0', '8.8', 3762],
    ['6.5', '8.0', 3110],
  ])('pays %s / %s from the cell at or just below', async (fatPct, snfPct, rate) => {
    await dairy.card({ chart });
    expect(await add({ fatPct, snfPct })).toMatchObject({ rate });
  });

  test.each([
    ['6.5', '8.8'],
    ['5.9', '8.0'],
    ['6.6', '8.0'],
    ['6.0', '7.9'],
    ['6.0', '8.9'],
  ])('has no rate at %s / %s', async (fatPct, snfPct) => {
    await dairy.card({ chart });
    expect(await tryAdd({ fatPct, snfPct })).toMatchObject(NO_RATE);
  });

  test('may be of fat alone, or of fat by lactometer reading', async () => {
    const byFat = await dairy.card({ chart: { fat: ['5', '5.5', '6'], rates: [['46'], ['50'], ['54']] } });
    const byClr = await dairy.card({ chart: { ...chart, snf: undefined, clr: ['26', '28'] } });
    expect(quoteRate(byFat, { fatPct: 53, snfPct: null }).rate).toBe(4600);
    expect(quoteRate(byClr, { fatPct: 62, snfPct: 85, clr: 280 }).rate).toBe(3762);
    expect(quoteRate(byClr, { fatPct: 62, snfPct: 85, clr: null }).problem.text).toMatch('needs a lactometer');
    expect(quoteRate(await dairy.card({ chart }), { fatPct: 62, snfPct: null }).problem.text).toMatch('needs an SNF');
  });

  test('may reach past an entry’s ranges, and a zero cell is no rate', async () => {
    await dairy.card({ chart: { fat: ['1', '4', '14'], snf: ['6', '12'], rates: [['0', '0'], ...chart.rates] } });
    expect(await tryAdd({ fatPct: '3.9' })).toMatchObject(NO_RATE);
    expect(await add()).toMatchObject({ rate: 2884 });
  });
});

test.each([
  [{ baseRate: '40', baseFat: '3.5' }, 'perFatPoint'],
  [{ baseRate: '40', baseFat: '3.5', perFatPoint: '2', baseSnf: '8.5' }, 'perSnfPoint'],
  [{ baseRate: '40', chart }, 'chart'],
  [{ chart: { ...chart, fat: ['6.5', '6.0'] } }, 'chart.fat'],
  [{ chart: { ...chart, snf: ['8.0'] } }, 'chart.rates'],
  [{ chart: { ...chart, snf: ['26', '27'] } }, 'chart.snf'],
  [{ chart: { ...chart, snf: undefined, clr: chart.snf } }, 'chart.clr'],
  [{ chart: { ...chart, clr: ['26', '27'] } }, 'chart.clr'],
  [{ chart: { ...chart, snf: undefined } }, 'chart.rates'],
  [{ chart: { fat: ['4'], rates: [[null]] } }, 'chart.rates'],
  [{ baseRate: '0', baseFat: '3.5', perFatPoint: '0' }, 'baseRate'],
  [{ baseRate: '40', baseFat: '35', perFatPoint: '2' }, 'baseRate'],
  [{ chart: { ...chart, snf: ['x', '8.0'] } }, 'chart.snf.0'],
])('a faulty card names its field (%#)', async (terms, field) => {
  const refusal = await dairy.attempt('addRateCard', { milkType: 'cow', effectiveFrom: TODAY, ...terms });
  expect(refusal).toMatchObject({ status: 422, field });
});

describe('which card prices an entry', () => {
  test('the latest start not after the date, for that milk type; on a tie the later saved', async () => {
    await dairy.card({ baseRate: '50', effectiveFrom: TODAY });
    await dairy.card({ baseRate: '51', effectiveFrom: TODAY });
    await dairy.card();
    await dairy.card({ baseRate: '60', effectiveFrom: '2027-01-12' });
    await dairy.card({ baseRate: '70', effectiveFrom: TODAY, milkType: 'buffalo' });
    expect([(await add()).rate, (await add({ date: '2027-01-10' })).rate]).toEqual([5300, 4200]);
  });

  test('a card that starts in the evening leaves that morning alone, whichever was saved later', async () => {
    await dairy.card({ baseRate: '50', effectiveFrom: TODAY, effectiveShift: 'evening' });
    await dairy.card({ effectiveFrom: TODAY });
    expect([(await add()).rate, (await add({ shift: 'evening' })).rate]).toEqual([4200, 5200]);
    expect(planRepricing(dairy.all('collections'), dairy.all('rateCards')).changes).toEqual([]);
  });

  test('the card that the phone used, even if a newer one has arrived', async () => {
    await dairy.card();
    const body = milkFrom(supplier, { shift: 'evening' });
    const pinned = writeRoutes.addCollection.rule.pin!(await add(), body as any);
    await dairy.card({ baseRate: '50' });
    await dairy.write('editSupplier', { milkType: 'buffalo' }, { target: supplier.id });
    expect(await dairy.write('addCollection', { ...body, ...pinned })).toMatchObject({ milkType: 'cow', rate: 4200 });
  });

  test.each([{ milkType: 'buffalo' }, { effectiveFrom: '2027-01-12' }])('never a card with %j', async (terms) => {
    expect(await tryAdd({ rateCardId: (await dairy.card(terms)).id })).toMatchObject({ code: 'wrong_card' });
  });

  test('an edit keeps the card, the milk type and a typed rate', async () => {
    await dairy.card();
    const [entry, typed] = [await add(), await add({ shift: 'evening', rateOverride: '45' })];
    await dairy.card({ baseRate: '50' });
    await dairy.write('editSupplier', { milkType: 'buffalo' }, { target: supplier.id });
    expect(await edit(entry, { fatPct: '5.5' })).toMatchObject({ milkType: 'cow', rate: 4400 });
    expect(await edit(entry, { supplierId: (await dairy.supplier()).id })).toMatchObject({ rate: 4400 });
    expect(await edit(typed, { litres: '2', date: '2027-01-10' })).toMatchObject({ rate: 4500, amount: 9000 });
    expect(await edit(typed, { rateOverride: null })).toMatchObject({ rate: 5200 });
  });

  test.each([
    ['only its changes', (_, changes) => [changes]],
    ['a whole form', (entry, changes) => [{ ...entryBody(entry), ...changes }, { stage: 'first' }]],
  ])('a moved entry takes the card in effect there, given %s', async (_, send: any) => {
    await dairy.card();
    await dairy.card({ baseRate: '50', effectiveFrom: TODAY });
    await dairy.card({ baseRate: '70', milkType: 'buffalo' });
    const move = (entry, changes) => edit(entry, ...(send(entry, changes) as [object]));
    const moved = await move(await add({ date: '2027-01-10' }), { date: TODAY });
    expect(moved).toMatchObject({ rate: 5200 });
    const supplierId = (await dairy.supplier({ milkType: 'buffalo' })).id;
    expect(await move(moved, { supplierId })).toMatchObject({ milkType: 'buffalo', rate: 7200 });
  });
});

test.each([
  [{}, 150, 'rupees', 4350],
  [{}, 500, 'percent', 4410],
  [{ chart: { fat: ['4', '5'], rates: [['38.67'], [null]] } }, 150, 'rupees', 4017],
  [{ chart: { fat: ['4', '5'], rates: [['38.67'], [null]] } }, 250, 'percent', 3964],
])('every rate can be raised (%#)', async (terms, amount, unit: any, rate) => {
  const raised = raisedTerms(await dairy.card(terms), amount, unit);
  expect(quoteRate(raised, { fatPct: 45 }).rate).toBe(rate);
  expect(raised.chart?.rates[1]).toEqual(raised.chart ? [null] : undefined);
});

test('a card ends where the next of its milk type starts', async () => {
  await dairy.card({ effectiveFrom: '2027-01-02', milkType: 'buffalo' });
  await dairy.card({ effectiveFrom: '2027-01-09' });
  await dairy.card({ effectiveFrom: '2027-01-04' });
  const [next, first] = [await dairy.card({ effectiveFrom: '2027-01-04' }), await dairy.card()];
  expect(nextCard(dairy.all('rateCards'), first)).toBe(next);
});

describe('re-pricing', () => {
  const range = { from: '2027-01-10', to: TODAY };
  beforeEach(async () => {
    await dairy.card();
    await add();
    await add({ shift: 'evening', rateOverride: '45' });
    await add({ date: '2027-01-09' });
  });

  test('changes only what the owner confirmed, and keeps the old values', async () => {
    await dairy.card({ baseRate: '41.50' });
    const amounts = () => dairy.all('collections').map(({ amount }) => amount);
    const confirm = (difference) => dairy.attempt('repriceCollections', { ...range, entries: 1, difference });
    expect(await confirm('14')).toMatchObject({ status: 409 });
    expect(amounts()).toEqual([42_000, 45_000, 42_000]);
    await confirm('15');
    expect(amounts()).toEqual([43_500, 45_000, 42_000]);
    expect(dairy.all('collectionChanges')).toMatchObject([{ kind: 'reprice', before: { amount: 42_000 } }]);
  });

  test('of 72 days goes in steps that miss no day', async () => {
    await dairy.card({ effectiveFrom: '2026-10-01' });
    for (const date of ['2026-11-01', '2026-11-10', '2027-01-01']) await add({ date });
    for (const effectiveFrom of ['2026-11-01', '2027-01-01']) await dairy.card({ baseRate: '41', effectiveFrom });
    const days = () => repricingDays(planRepricing(dairy.all('collections'), dairy.all('rateCards')));
    expect(repricingSteps(days())).toEqual([
      { from: '2026-11-01', to: '2027-01-01', entries: 3, difference: '30.00' },
      { from: '2027-01-09', to: TODAY, entries: 2, difference: '20.00' },
    ]);
    for (const step of repricingSteps(days())) await dairy.write('repriceCollections', step);
    expect(days()).toEqual([]);
  });

  test('goes in steps of whole days, with 1,000 entries at most unless one day has more', () => {
    const days = [600, 400, 1, 2000, 0, 600].map((entries, index) => ({
      date: `2027-01-0${index + 1}`,
      entries,
      difference: -entries,
      unpriced: 0,
    }));
    expect(repricingSteps(days)).toEqual([
      { from: '2027-01-01', to: '2027-01-02', entries: 1000, difference: '-10.00' },
      { from: '2027-01-03', to: '2027-01-03', entries: 1, difference: '-0.01' },
      { from: '2027-01-04', to: '2027-01-04', entries: 2000, difference: '-20.00' },
      { from: '2027-01-06', to: '2027-01-06', entries: 600, difference: '-6.00' },
    ]);
  });

  test('leaves entries for which the new card has no rate', async () => {
    await dairy.card({ chart });
    const plan = planRepricing(dairy.all('collections'), dairy.all('rateCards'));
    expect([plan.changes.length, plan.unpriced.length, plan.difference]).toEqual([0, 2, 0]);
  });

  test.each(['2026-11-10', '2027-01-12'])('refuses a range from %s', async (from) => {
    const refusal = await dairy.attempt('repriceCollections', { ...range, from, entries: 0, difference: '0' });
    expect(refusal).toMatchObject({ code: 'bad_range' });
  });
});
