import { addDays, FIRST_DAY, startOfDay, toFixed } from '@dairy/domain';
import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import { describe, expect, test } from 'vitest';
import { counterOf } from '@/src/counter/draft';
import { CounterForm } from '@/src/counter/form';
import { Desk } from '@/src/counter/desk';
import { startEdit } from '@/src/counter/start';
import { LocalStore } from '@/src/offline/localStore';
import { FakeStore } from './support/store';

const DAY = '2027-01-16';
const HOUR = 3_600_000;
const FORMULA = { effectiveFrom: '2020-01-01', baseRate: '40', baseFat: '3.5', perFatPoint: '2' };
const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Farmers 1 to 9 bring cow milk, which has a rate, and 10 brings buffalo milk, which has none. */
async function centre(reading?: string) {
  const store = new FakeStore();
  const time = { now: startOfDay(DAY) + 6 * HOUR };
  async function start() {
    const local = new LocalStore(
      store.connect({ alive: true }),
      'dairy/',
      { memberId: 'asha', role: 'owner' },
      () => time.now,
    );
    await local.load();
    local.state.setState({ floor: FIRST_DAY });
    return local;
  }
  const local = await start();
  async function write(mutation, body, options?) {
    const saved = await local.save(mutation, options ? body : { id: uuid(), ...body }, options);
    if (!saved.ok) throw new Error(saved.error.message);
    return saved.result;
  }
  await write('addRateCard', { milkType: 'cow', ...FORMULA });
  if (reading) await write('setMeasuring', { reading });
  const ids = [''];
  for (let number = 1; number <= 10; number++)
    ids.push((await write('addSupplier', { name: `Farmer ${number}`, milkType: number < 10 ? 'cow' : 'buffalo' })).id);
  const milk = (number, values = {}) => {
    const usual = { date: DAY, shift: 'morning', litres: '10', fatPct: '4', snfPct: '8.5' };
    return write('addCollection', { supplierId: ids[number], ...usual, ...values });
  };
  const entries = () =>
    local.state
      .getState()
      .records.find('collections', { date: DAY })
      .map((entry) => ({ number: ids.indexOf(entry.supplierId), ...entry }));

  /** The form under a number pad. It goes on sending keys after a stop, as if the keyboard had not closed. */
  function open(counter = counterOf(local), purpose = {}) {
    const pad = { field: 'supplier', selected: true, alarms: 0 };
    const focus = (field) => {
      Object.assign(pad, { field, selected: true });
      form.touch();
    };
    const controls = { focus, focusWhenDrawn: focus, alarm: () => pad.alarms++, tick() {}, say() {} };
    const form = new CounterForm(counter, local, controls, purpose);
    form.open();
    async function type(...values) {
      for (const value of values) {
        for (const key of String(value)) {
          form.type(pad.field, (pad.selected ? '' : form.view.typed[pad.field]) + key);
          pad.selected = false;
        }
        form.enter(pad.field);
        await settle();
      }
    }
    return { form, pad, type, tap: focus };
  }
  const edit = ({ id }) =>
    open({ desk: new Desk(local.now, startEdit(local, id, undefined)), flush() {} }, { onSaved() {} });
  return { store, time, start, local, write, ids, milk, entries, open, edit };
}

describe('typing without looking up', () => {
  test('a refused fat stops the form, and the next farmer’s figures go nowhere', async () => {
    const { open, entries } = await centre();
    const { form, pad, type, tap } = open();
    await type(7, 5, '4.25', 8.5, 2, 6, 4.2, 8.6);
    expect([entries(), pad.alarms]).toEqual([[], 1]);
    expect(form.view.typed).toMatchObject({ supplier: '7', litres: '5', fatPct: '4.25', snfPct: '8.5' });
    tap('fatPct');
    await type(4.3, '');
    expect(entries()).toMatchObject([{ number: 7, litres: 500, fatPct: 43, snfPct: 85 }]);
  });

  test('a key that beats the cursor stops the form', async () => {
    const { local } = await centre();
    const controls = { focus() {}, focusWhenDrawn() {}, alarm() {}, tick() {}, say() {} };
    const form = new CounterForm(counterOf(local), local, controls);
    form.open();
    form.type('supplier', '1');
    form.enter('supplier');
    form.type('supplier', '12');
    expect(form.view).toMatchObject({ stopped: true, typed: { supplier: '1' } });
  });

  const sometimes = (good, ...bad) => fc.oneof({ arbitrary: good, weight: 7 }, fc.constantFrom(...bad));
  const figure = (min, max, places) => fc.integer({ min, max }).map((whole) => toFixed(whole, places));
  const seconds = { snf: [sometimes(figure(80, 90, 1), '85', '')], clr: [sometimes(figure(270, 300, 1), '2.8', '16')] };

  test.each(['snf', 'clr', 'none'])('measuring %s, no entry holds another farmer’s figures', async (reading) => {
    const visit = fc.tuple(
      sometimes(fc.integer({ min: 1, max: 9 }).map(String), '10', '77', 'farm', 'nobody'),
      sometimes(figure(400, 900, 2), '55', '5.255', '0', ''),
      sometimes(figure(35, 50, 1), '4.25', '42', '8.7', ''),
      ...(seconds[reading] ?? []),
    );
    const property = fc.asyncProperty(
      fc.array(fc.record({ keys: visit, diskFails: sometimes(fc.constant(false), true), looksUp: fc.boolean() }), {
        minLength: 2,
      }),
      async (visits) => {
        const { store, open, entries, milk } = await centre(reading);
        for (const number of [1, 2, 3]) await milk(number, { date: addDays(DAY, -1), litres: '5.5' });
        const { form, pad, type } = open();
        for (const { keys, diskFails, looksUp } of visits) {
          if (looksUp && form.view.stopped) form.clear();
          store.intercept = ({ kind }) => (diskFails && kind === 'write' ? 'fail' : undefined);
          const before = { entries: entries(), alarms: pad.alarms, stopped: form.view.stopped };
          await type(...keys);
          const [made, ...more] = entries().slice(before.entries.length);
          expect([entries().slice(0, before.entries.length), more]).toEqual([before.entries, []]);
          if (!made) expect(before.stopped || (form.view.stopped && pad.alarms > before.alarms)).toBe(true);
          else {
            const second = made.clr ?? made.snfPct;
            const figures = [made.number, made.litres / 100, made.fatPct / 10, ...(second ? [second / 10] : [])];
            expect([figures, made.rateOverride]).toEqual([keys.map(Number), null]);
          }
        }
      },
    );
    await fc.assert(property, { seed: 20270116, numRuns: 50 });
  });

  test('a change in what is measured stops an open form', async () => {
    const { open, write } = await centre();
    const { form } = open();
    await write('setMeasuring', { reading: 'none' });
    expect(form.view).toMatchObject({ stopped: true, fields: ['supplier', 'litres', 'fatPct'] });
  });
});

describe('a farmer who already has an entry', () => {
  test.each([[{ shift: 'evening' }], [{ date: addDays(DAY, -1) }]])('keeps it when %j is chosen', async (slot) => {
    const { local, open, milk } = await centre();
    const first = await milk(1, { litres: '12.25' });
    const { form, type } = open();
    await type(1);
    form.editHolder();
    form.chooseShiftSlot(slot);
    await type(9, '', '');
    const { records } = local.state.getState();
    expect(records.get('collections', first.id)).toEqual(first);
    expect(records.find('collections', slot)).toMatchObject([{ litres: 900, rev: 1 }]);
  });

  test('adds a second can, whose sum is shown first, and Undo takes it out', async () => {
    const { open, milk, entries } = await centre();
    await milk(1);
    const { form, type } = open();
    await type(1, 5, 5.5, 8.8);
    form.addCan();
    expect(form.view).toMatchObject({ can: { litres: 1500, fatPct: 45, snfPct: 86 }, amount: 63_000 });
    await form.save();
    expect(entries()).toMatchObject([{ litres: 1500, amount: 63_000, rev: 2 }]);
    await form.undo();
    expect(entries()).toMatchObject([{ litres: 1000, amount: 41_000 }]);
  });

  test('keeps their typed rate for a second can, and loses nothing if the can is another farmer’s', async () => {
    const { open, milk, entries } = await centre();
    await milk(1, { rateOverride: '50' });
    const { form, type, tap } = open();
    await type(1, 5, 4, 8.5);
    form.addCan();
    expect(form.view.amount).toBe(75_000);
    tap('supplier');
    await type(2, '', '', '');
    expect(entries()).toMatchObject([
      { number: 1, rev: 1 },
      { number: 2, litres: 500, rateOverride: null },
    ]);
  });

  test('cannot have two cans that come to more than an entry holds', async () => {
    const { open, milk } = await centre();
    await milk(1, { litres: '1500' });
    const { form, type } = open();
    await type(1);
    form.addCan();
    await type(600, 4, 8.5);
    expect(form.view).toMatchObject({ stopped: true, errors: { litres: expect.stringContaining('between') } });
  });
});

describe('editing an entry', () => {
  test('a move to another shift is confirmed in words', async () => {
    const { edit, milk, entries } = await centre();
    const { form } = edit(await milk(1));
    form.chooseShiftSlot({ shift: 'evening' });
    await form.save();
    expect(form.view.query?.message).toBe('It goes from Morning, 16 Jan 2027 to Evening, 16 Jan 2027.');
    expect(entries()).toMatchObject([{ shift: 'morning' }]);
    await form.answer(true);
    expect(entries()).toMatchObject([{ shift: 'evening', rev: 2 }]);
  });

  test('two that were made under each other’s numbers are swapped', async () => {
    const { edit, milk, entries } = await centre();
    const { form, type } = edit(await milk(1));
    await milk(2, { litres: '6', fatPct: '5' });
    await type(2);
    await form.swap();
    expect(entries()).toMatchObject([
      { number: 1, litres: 600, amount: 25_800 },
      { number: 2, litres: 1000, amount: 41_000 },
    ]);
  });

  test('it moves to the buffalo rate when told to, and not before', async () => {
    const { edit, milk, entries, write, ids } = await centre();
    const entry = await milk(1);
    await write('addRateCard', { milkType: 'buffalo', ...FORMULA, baseRate: '50' });
    await write('editSupplier', { milkType: 'buffalo' }, { targetId: ids[1] });
    const { form } = edit(entry);
    expect(form.view.amount).toBe(41_000);
    form.desk.set({ milkType: 'buffalo' });
    await form.save();
    expect(entries()).toMatchObject([{ milkType: 'buffalo', amount: 51_000 }]);
  });

  test('a lactometer entry keeps its SNF when the factors have changed since', async () => {
    const { edit, milk, entries, write } = await centre('clr');
    const entry = await milk(1, { fatPct: '4.5', snfPct: undefined, clr: '28' });
    await write('setMeasuring', { reading: 'clr', constant: '0.72' });
    await edit(entry).type('', 11, '', '');
    expect(entries()).toMatchObject([{ litres: 1100, clr: 280, snfPct: 83 }]);
  });
});

test('55 for 5.5 is questioned from entries older than a week', async () => {
  const { open, milk } = await centre();
  await milk(1, { date: addDays(DAY, -20), litres: '5.5' });
  const { form, type } = open();
  await type(1, 55, 8.7, 8.5);
  expect(form.view.query?.message).toBe('Is 55 L right? The usual is 5.5 L.\nIs fat 8.7% right? The usual is 4%.');
});

test('a chosen shift holds when the form or the app is opened again, until noon', async () => {
  const { local, start, time } = await centre();
  const { desk, flush } = counterOf(local);
  await settle();
  desk.chooseShiftSlot({ shift: 'evening' });
  desk.begin();
  flush();
  await settle();
  const restarted = counterOf(await start()).desk;
  await settle();
  expect([desk.typed.shift, restarted.typed.shift]).toEqual(['evening', 'evening']);
  time.now += 24 * HOUR;
  desk.begin();
  expect(desk.typed).toMatchObject({ date: addDays(DAY, 1), shift: 'morning' });
});
