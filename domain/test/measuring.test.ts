import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addCans, buildReport, entryBody, fromApi, tallyEntries, toApi } from '../src';
import { Dairy, milkFrom, storedEntry, TODAY } from './dairy';

async function centre(reading?: string) {
  const dairy = new Dairy();
  await dairy.card();
  if (reading) await dairy.write('setMeasuring', { reading });
  const milk = async (values = {}) => milkFrom(await dairy.supplier(), { snfPct: undefined, ...values });
  const add = async (values = {}) => dairy.write('addCollection', await milk(values));
  const refusal = async (values = {}) => dairy.attempt('addCollection', await milk(values));
  const edit = (entry, changes) => dairy.write('editCollection', changes, { target: entry.id });
  return { dairy, add, refusal, edit };
}

test('by default an entry needs its SNF', async () => {
  const { refusal } = await centre();
  for (const values of [{}, { snfPct: null }, { clr: '28' }])
    expect(await refusal(values)).toMatchObject({ status: 422, field: 'snfPct', message: 'SNF % is needed.' });
});

describe('with a lactometer', () => {
  test('CLR 28 at fat 4.5 gives SNF 8.3, and the entry keeps both', async () => {
    const { add } = await centre('clr');
    expect(await add({ clr: '28' })).toMatchObject({ clr: 280, snfPct: 83, amount: 42_000 });
  });

  test.each([[undefined], ['14.9'], ['40.1'], ['20'], ['39']])('a reading of %s is refused', async (clr) => {
    const { refusal } = await centre('clr');
    expect(await refusal({ clr })).toMatchObject({ status: 422, field: 'clr' });
  });

  test('new factors change no entry, until its fat or reading is edited', async () => {
    const { dairy, add, edit } = await centre('clr');
    const entry = await add({ clr: '28' });
    await dairy.write('setMeasuring', { reading: 'clr', fatFactor: '0.25', constant: '0.44' });
    expect(await add({ clr: '28' })).toMatchObject({ snfPct: 86 });
    expect(await add({ clr: '28', snfPct: '8.3' })).toMatchObject({ snfPct: 83 });
    expect(await edit(entry, { litres: '5' })).toMatchObject({ clr: 280, snfPct: 83 });
    expect(await edit(entry, { fatPct: '5' })).toMatchObject({ clr: 280, snfPct: 87 });
    expect(await edit(entry, entryBody(entry))).toMatchObject({ fatPct: 45, clr: 280, snfPct: 83 });
    expect(await edit(entry, { snfPct: '9' })).toMatchObject({ clr: null, snfPct: 90 });
  });
});

describe('with fat only', () => {
  test('an entry has no SNF, and a card that needs one gives no rate', async () => {
    const { dairy, add, refusal, edit } = await centre('none');
    expect(await edit(await add(), { fatPct: '5.5' })).toMatchObject({ snfPct: null, clr: null, amount: 44_000 });
    await dairy.card({ effectiveFrom: TODAY, baseSnf: '8.5', perSnfPoint: '3' });
    expect(await refusal()).toMatchObject({ code: 'no_rate' });
  });

  test('entries made under an earlier setting are still taken', async () => {
    const { dairy, add } = await centre('none');
    for (const reading of ['clr', 'snf']) await dairy.write('setMeasuring', { reading });
    const entries = [await add(), await add({ clr: '28' }), await add({ snfPct: '8.5' })];
    expect(entries.map(({ snfPct }) => snfPct)).toEqual([null, 83, 85]);
  });
});

test('averages leave a missing SNF out, and keep cow and buffalo apart', () => {
  const buffalo = storedEntry({ supplierId: 's2', milkType: 'buffalo', fatPct: 70, snfPct: null });
  const { totals, milkTypes } = buildReport(tallyEntries([storedEntry(), storedEntry({ snfPct: null }), buffalo]), []);
  expect(totals).toMatchObject({ litres: 3000, snfPct: 85, clr: null });
  expect(milkTypes).toMatchObject([
    { milkType: 'cow', litres: 2000, fatPct: 45, snfPct: 85 },
    { milkType: 'buffalo', litres: 1000, fatPct: 70, snfPct: null },
  ]);
});

test('an entry that an older phone stored has no lactometer reading', () => {
  const { clr: _, ...old } = toApi('collections', storedEntry());
  expect(fromApi('collections', old).clr).toBeNull();
});

describe('a second can', () => {
  test('10 L at 4.0 / 8.5 and 5 L at 5.5 / 8.8 turn ₹410 into ₹630', async () => {
    const { add, edit } = await centre();
    const entry = await add({ fatPct: '4', snfPct: '8.5' });
    const sum = addCans(entry, { litres: 500, fatPct: 55, snfPct: 88, clr: null });
    expect(sum).toEqual({ litres: 1500, fatPct: 45, snfPct: 86, clr: null });
    expect([entry.amount, (await edit(entry, entryBody({ ...entry, ...sum }))).amount]).toEqual([41_000, 63_000]);
  });

  test('is weighted by litres and rounded half up, in either order', () => {
    const can = fc.record({
      litres: fc.integer({ min: 10, max: 100_000 }),
      fatPct: fc.integer({ min: 20, max: 100 }),
      snfPct: fc.option(fc.integer({ min: 70, max: 100 })),
      clr: fc.constant(null),
    });
    fc.assert(
      fc.property(can, can, (a, b) => {
        const litres = a.litres + b.litres;
        const fatPct = Math.floor((2 * (a.litres * a.fatPct + b.litres * b.fatPct) + litres) / (2 * litres));
        expect(addCans(a, b)).toMatchObject({ litres, fatPct });
        expect(addCans(b, a)).toEqual(addCans(a, b));
      }),
    );
  });
});

describe('a swap', () => {
  test('gives each farmer the other’s figures at their own milk’s rate, and keeps the old values', async () => {
    const { dairy, add } = await centre();
    await dairy.card({ milkType: 'buffalo', baseRate: '50' });
    const cow = await add({ litres: '5', fatPct: '6.5', snfPct: '9' });
    const buffalo = await add({ milkType: 'buffalo', snfPct: '8.5' });
    await dairy.write('swapCollections', { ifRev: 1, otherId: buffalo.id, otherRev: 1 }, { target: cow.id });
    expect(dairy.all('collections')).toMatchObject([
      { supplierId: cow.supplierId, litres: 1000, fatPct: 45, snfPct: 85, amount: 42_000 },
      { supplierId: buffalo.supplierId, litres: 500, fatPct: 65, snfPct: 90, amount: 28_000 },
    ]);
    expect(dairy.all('collectionChanges')).toHaveLength(2);
  });

  test('is a conflict if either has changed, and needs two entries', async () => {
    const { dairy, add, edit } = await centre('none');
    const [first, second] = [await add(), await add()];
    await edit(second, { litres: '7' });
    const swap = (body) => dairy.attempt('swapCollections', body, { target: first.id });
    expect(await swap({ otherId: second.id, otherRev: 1 })).toMatchObject({ status: 409 });
    expect(await swap({ otherId: first.id })).toMatchObject({ status: 422 });
  });
});
