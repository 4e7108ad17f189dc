import {
  CUSTOMER_COLUMNS,
  listRows,
  matchColumns,
  planCustomers,
  planSuppliers,
  readText,
  SUPPLIER_COLUMNS,
} from '@dairy/domain';
import { expect, test } from 'vitest';
import { Phone } from './support/phone';
import { openScene, saved } from './support/scene';

async function bring(phone: Phone, list: string) {
  const sheet = readText(list);
  const rows = listRows(sheet, SUPPLIER_COLUMNS, matchColumns(sheet, SUPPLIER_COLUMNS));
  const fates = planSuppliers(rows, { suppliers: phone.rows('suppliers'), milkType: 'cow' });
  expect(await phone.local.saveAll(fates.flatMap(({ writes }) => writes))).toBeUndefined();
}

const named = (rows, name) => rows.filter((row) => row.name === name);

test.each(['Code,Name,Milk\n7,Om,C\n7,Om,B\n8,Mira,C', 'Name,Milk\nOm,Both\nMira,C'])(
  'two phones import one list with no signal: each farmer is added once, with the milk of both (%#)',
  async (list) => {
    const { dairy, phone, entry } = await openScene(1);
    const other = await Phone.of(dairy, dairy.owner);
    for (const [each, shift] of [
      [phone, 'morning'],
      [other, 'evening'],
    ] as const) {
      await bring(each, list);
      await saved(each, 'addCollection', { ...entry(named(each.rows('suppliers'), 'Mira')[0].id), shift });
    }
    for (const each of [phone, other, phone]) expect(await each.sync()).toBe(true);

    const suppliers = await dairy.rows('suppliers');
    expect(suppliers).toHaveLength(4);
    const [mira] = named(suppliers, 'Mira');
    expect(await dairy.rows('collections')).toMatchObject([{ supplierId: mira.id }, { supplierId: mira.id }]);
    for (const each of [phone, other])
      expect([each.state.writes, new Set(each.rows('suppliers'))]).toEqual([[], new Set(suppliers)]);
  },
);

test('a farmer who was imported and then deleted can be imported again', async () => {
  const { dairy, phone } = await openScene(1);
  for (let time = 0; time < 2; time++) {
    await bring(phone, 'Code,Name\n7,Om');
    await phone.sync();
    const [om] = named(await dairy.rows('suppliers'), 'Om');
    expect(om).toMatchObject({ number: 7, archived: false });
    await saved(phone, 'deleteSupplier', {}, { targetId: om.id });
    await phone.sync();
    expect([phone.state.writes, await dairy.rows('suppliers')]).toMatchObject([[], { length: 1 }]);
  }
});

test('two phones import one list of customers with no signal: each owes their opening balance once', async () => {
  const { dairy } = await openScene(1);
  const phones = [await Phone.of(dairy, dairy.owner), await Phone.of(dairy, dairy.owner)];
  const sheet = readText('Name,Address,Balance\nOm,Lane 1,500');
  const rows = listRows(sheet, CUSTOMER_COLUMNS, matchColumns(sheet, CUSTOMER_COLUMNS));
  for (const { local } of phones)
    await local.saveAll(planCustomers(rows, { customers: [], members: [], product: undefined })[0]!.writes);
  for (const each of phones) {
    await each.sync();
    expect([each.state.writes, each.rows('customers')]).toMatchObject([[], [{ name: 'Om', balance: 50_000 }]]);
  }
});
