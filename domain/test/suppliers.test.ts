import { v4 as uuid } from 'uuid';
import { beforeEach, expect, test } from 'vitest';
import { Dairy, milkFrom } from './dairy';

let dairy: Dairy;
beforeEach(async () => {
  dairy = new Dairy();
  await dairy.card();
});

test('a supplier takes the next free number, and names may repeat', async () => {
  const numbers = [];
  for (const number of [undefined, 40, undefined, 99_999, undefined])
    numbers.push((await dairy.supplier({ number })).number);
  expect(numbers).toEqual([1, 40, 41, 99_999, 2]);
});

test.each([0, 100_000, 1.5, '7'])('number %j is refused', async (number) => {
  const refusal = await dairy.attempt('addSupplier', { name: 'Ram', milkType: 'cow', number });
  expect(refusal).toMatchObject({ status: 422, field: 'number' });
});

test('the form refuses a taken number, but the server keeps the supplier and renumbers', async () => {
  await dairy.supplier({ number: 7 });
  const second = { name: 'Sita', milkType: 'cow', number: 7 };
  expect(await dairy.attempt('addSupplier', second, { stage: 'first' })).toMatchObject({
    message: 'Number 7 belongs to Ram Patil.',
  });
  expect(await dairy.write('addSupplier', second)).toMatchObject({ name: 'Sita', number: 8 });
});

test('an edit cannot take a number, and changes only what it names', async () => {
  await dairy.supplier();
  const { id: target } = await dairy.supplier({ village: 'Wadgaon', phone: '9123456789' });
  expect(await dairy.attempt('editSupplier', { number: 1 }, { target })).toMatchObject({ code: 'number_taken' });
  expect(await dairy.write('editSupplier', { number: 2, phone: ' ' }, { target })).toMatchObject({
    village: 'Wadgaon',
    phone: null,
  });
});

test('a second create with one id is a conflict', async () => {
  const { id } = await dairy.supplier();
  expect(await dairy.attempt('addSupplier', { id, name: 'Sita', milkType: 'cow' })).toMatchObject({
    status: 409,
    current: { name: 'Ram Patil' },
  });
});

test('one with entries is archived, still takes a late entry, and can be restored', async () => {
  const supplier = await dairy.supplier();
  const target = supplier.id;
  await dairy.write('addCollection', milkFrom(supplier));
  expect(await dairy.write('deleteSupplier', {}, { target })).toMatchObject({ archived: true, deleted: false });
  await dairy.write('addCollection', milkFrom(supplier, { shift: 'evening' }));
  expect(await dairy.write('editSupplier', { archived: false }, { target })).toMatchObject({ archived: false });
});

test.each(['deleteCollection', 'editCollection'] as const)(
  'one whose only entry left by %s keeps their number',
  async (name) => {
    const [other, supplier] = [await dairy.supplier(), await dairy.supplier()];
    const { id: target } = await dairy.write('addCollection', milkFrom(supplier));
    await dairy.write(name, { supplierId: other.id }, { target });
    expect(await dairy.write('deleteSupplier', {}, { target: supplier.id })).toMatchObject({
      archived: true,
      deleted: false,
    });
    expect((await dairy.supplier()).number).toBe(3);
  },
);

test('a deleted one comes back archived when an entry arrives, under a free number', async () => {
  const supplier = await dairy.supplier();
  await dairy.write('deleteSupplier', {}, { target: supplier.id });
  expect(dairy.all('suppliers')).toEqual([]);
  await dairy.supplier({ number: 1 });
  await dairy.write('addCollection', milkFrom(supplier));
  expect(dairy.row('suppliers', supplier.id)).toMatchObject({ deleted: false, archived: true, number: 2 });
});

test('a link leads straight to a first record, and only the owner changes one', async () => {
  const [first, third] = [await dairy.supplier(), await dairy.supplier()];
  const operator = dairy.member('operator');
  const second = await dairy.write('addSupplier', { name: 'Ram', milkType: 'buffalo', paidWith: first.id }, operator);
  const link = ({ id }, to, by = {}) =>
    dairy.attempt('editSupplier', { paidWith: to?.id ?? null }, { target: id, ...by });
  for (const [from, to] of [
    [first, first],
    [first, second],
    [third, second],
    [first, third],
  ])
    expect(await link(from, to)).toMatchObject({ status: 422, code: 'bad_link' });
  expect(await dairy.attempt('addSupplier', { ...third, id: uuid(), paidWith: second.id })).toMatchObject({
    code: 'bad_link',
  });
  expect(await link(third, { id: uuid() })).toMatchObject({ status: 404, field: 'paidWith' });
  expect(await link(second, null, operator)).toMatchObject({ status: 403 });
  expect(await dairy.write('deleteSupplier', {}, { target: first.id })).toMatchObject({ archived: true });
  expect((await link(second, null)).result.paidWith).toBeNull();
  expect((await link(first, third)).result.paidWith).toBe(third.id);
});
