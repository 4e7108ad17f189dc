import { v4 as uuid } from 'uuid';
import { beforeEach, describe, expect, test } from 'vitest';
import { at, Dairy, milkFrom, TODAY } from './dairy';

let dairy: Dairy;
let supplier;
let operator;
beforeEach(async () => {
  dairy = new Dairy();
  await dairy.card();
  supplier = await dairy.supplier();
  operator = dairy.member('operator');
});

const add = (values = {}, options = {}) => dairy.write('addCollection', milkFrom(supplier, values), options);
const tryAdd = (values = {}, options = {}) => dairy.attempt('addCollection', milkFrom(supplier, values), options);

test.each([
  ['litres', '0.09', '0.1', '2000', '2000.01'],
  ['fatPct', '1.9', '2', '10', '10.1'],
  ['snfPct', '6.9', '7', '10', '10.1'],
])('%s keeps to its range', async (field, under, least, most, over) => {
  for (const value of [under, over, 'NaN', 8, undefined])
    expect(await tryAdd({ [field]: value })).toMatchObject({ status: 422, field });
  await add({ [field]: least });
  await add({ [field]: most, shift: 'evening' });
  expect(dairy.all('collections')).toHaveLength(2);
});

test('an unknown supplier or card is not found', async () => {
  for (const field of ['supplierId', 'rateCardId'])
    expect(await tryAdd({ [field]: uuid() })).toMatchObject({ status: 404, field });
});

test('a request cannot set its own rate, amount or author', async () => {
  const entry = await add({ rate: '1', amount: '1', enteredBy: uuid() }, operator);
  expect(entry).toMatchObject({ rate: 4200, amount: 42_000, enteredBy: operator.memberId });
});

describe('a slot', () => {
  test.each(['first', 'replay', 'server'])('holds one entry at stage %s, and shows it', async (stage) => {
    const { id } = await add();
    expect(await tryAdd({ litres: '5' }, { stage })).toMatchObject({ status: 409, current: { id, litres: '10.00' } });
    expect(dairy.all('collections')).toHaveLength(1);
  });

  test('is freed by a delete', async () => {
    await dairy.write('deleteCollection', {}, { target: (await add()).id });
    await add({ litres: '5' });
    expect(dairy.all('collections')).toMatchObject([{ litres: 500 }]);
  });

  test('cannot be taken by moving another entry', async () => {
    const { id } = await add();
    for (const slot of [{ shift: 'evening' }, { date: '2027-01-10' }, { supplierId: (await dairy.supplier()).id }]) {
      const refusal = await dairy.attempt('editCollection', milkFrom(supplier), { target: (await add(slot)).id });
      expect(refusal).toMatchObject({ code: 'slot_taken', current: { id } });
    }
  });
});

describe('dates', () => {
  test('nobody records for the future', async () => {
    for (const who of [dairy.owner, operator])
      expect(await tryAdd({ date: '2027-01-12' }, who)).toMatchObject({ status: 422, code: 'future_date' });
  });

  test('only the owner records, edits or deletes for a past day', async () => {
    const past = { date: '2027-01-10' };
    expect(await tryAdd(past, operator)).toMatchObject({ status: 403 });
    const old = await add(past);
    expect(old.syncedLate).toBe(false);
    const refusals = [
      await dairy.attempt('editCollection', { date: TODAY }, { ...operator, target: old.id }),
      await dairy.attempt('deleteCollection', {}, { ...operator, target: old.id }),
      await dairy.attempt('editCollection', past, { ...operator, target: (await add({ shift: 'evening' })).id }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  test('05:15 in India is already the operator’s day', async () => {
    expect(await add({}, { ...operator, now: at(TODAY, '05:15') })).toMatchObject({ date: TODAY, syncedLate: false });
  });

  test('a new entry is accepted however late, and marked', async () => {
    const entry = await add({}, { ...operator, madeAt: at(TODAY), now: at('2027-03-01') });
    expect(entry).toMatchObject({ syncedLate: true, createdAt: at(TODAY) });
  });

  describe.each(['editCollection', 'deleteCollection'] as const)('an operator’s %s', (name) => {
    const send = async (options) =>
      dairy.attempt(name, { litres: '5' }, { ...operator, madeAt: at(TODAY), target: (await add()).id, ...options });

    test('may arrive until the end of the next day', async () => {
      expect(await send({ now: at('2027-01-12', '23:59') })).toMatchObject({ ok: true });
    });

    test('is refused after that', async () => {
      expect(await send({ now: at('2027-01-13', '00:00') })).toMatchObject({ status: 403, code: 'too_late' });
    });

    test('stays on the phone until the server answers, since it may have arrived in time', async () => {
      expect(await send({ now: at('2027-01-13'), stage: 'replay' })).toMatchObject({ ok: true });
    });
  });
});

test('every edit and delete keeps who, when and the old values', async () => {
  const { id: target } = await add();
  await dairy.write('editCollection', { litres: '5' }, { ...operator, target, now: at(TODAY, '07:00') });
  await dairy.write('deleteCollection', {}, { target, now: at(TODAY, '08:00') });
  expect(dairy.all('collectionChanges')).toMatchObject([
    { kind: 'edit', memberId: operator.memberId, at: at(TODAY, '07:00'), before: { litres: 1000, amount: 42_000 } },
    { kind: 'delete', memberId: dairy.owner.memberId, at: at(TODAY, '08:00'), before: { litres: 500, amount: 21_000 } },
  ]);
});

test('a change to a version that somebody else has changed is a conflict', async () => {
  const { id: target, rev: ifRev } = await add();
  await dairy.write('editCollection', { litres: '5', ifRev }, { target });
  for (const name of ['editCollection', 'deleteCollection'] as const) {
    const refusal = await dairy.attempt(name, { litres: '6', ifRev }, { target });
    expect(refusal).toMatchObject({ status: 409, current: { litres: '5.00', rev: 2 } });
  }
});
