import { readFileSync } from 'node:fs';
import { Counter, village } from '../support/counter';
import { pickFile } from '../support/files';
import { expect, test } from '../support/fixtures';

test('a supplier is added with the next free number, found and edited', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  await phone.more('Suppliers');
  await phone.setOffline(true);
  await phone.press('Add supplier');
  await expect(phone.field('Number')).toHaveValue('4');
  await phone.fill({ Number: '4.5' });
  await phone.press('Save');
  await expect(phone.text('Name is needed.')).toBeVisible();
  await expect(phone.text(/Number must be a whole number/)).toBeVisible();
  await phone.fill({ Name: '<b>Ram & Sons</b>', Number: '1', Village: 'Karamsad' });
  await phone.choose('Buffalo');
  await phone.press('Save');
  await expect(phone.text('Number 1 belongs to Ram Patil.')).toBeVisible();
  await phone.fill({ Number: '४०' });
  await phone.press('Save');

  await phone.fill({ Search: 'karam' });
  const rows = phone.part('supplier');
  await expect(rows).toHaveText(/40<b>Ram & Sons<\/b>Karamsad · Buffalo.*waiting to sync/);
  await rows.getByText('<b>Ram & Sons</b>').click();
  await phone.fill({ Phone: '9123456789' });
  await phone.press('Save');
  const push = phone.page.waitForRequest(/\/sync\/push/);
  await phone.setOffline(false);
  expect((await push).postDataJSON().writes[1].body).toEqual({
    phone: '9123456789',
    ifRev: 1,
    ifSame: expect.any(Object),
  });
  await expect
    .poll(async () => (await owner.list('/suppliers')).find(({ number }) => number === 40))
    .toMatchObject({ name: '<b>Ram & Sons</b>', phone: '9123456789', milkType: 'buffalo' });
});

test('deleting archives a supplier who has entries, and they can be restored', async ({ owner, phone }) => {
  const { lakshmi } = await village(owner);
  await owner.entry(lakshmi);
  await phone.signIn(await owner.staff('operator', 'Mohan'));
  await phone.tab('Suppliers');
  for (const row of [/Mogri/, /लक्ष्मी/]) {
    await phone.press(row);
    await phone.press('Delete supplier');
    await phone.press('Delete');
  }
  await expect(phone.text(/^Archived$/)).toBeVisible();
  const onServer = async () =>
    (await owner.list('/suppliers')).map(({ number, archived }) => [number, archived]).sort();
  await expect.poll(onServer).toEqual([
    [1, false],
    [3, true],
  ]);

  const counter = await new Counter(phone).open();
  await counter.type(3);
  await expect(phone.text('This supplier is archived.')).toBeVisible();
  await phone.tab('Suppliers');
  await phone.press(/^Restore/);
  await expect.poll(onServer).toEqual([
    [1, false],
    [3, false],
  ]);
});

test('a list is previewed, corrected and saved offline, and its export adds nobody', async ({ owner, phone }) => {
  await phone.signIn(owner);
  await phone.more('Suppliers');
  await phone.press('Import a list');
  await phone.setOffline(true);
  const list =
    'Members\nSr\tCode\tनाम\tWadi\tMilk\n1\t007\tRam\tMogri\tC\n2\t7\tRam\tMogri\tBuff\n3\t7\tSita\t\tC\n\t\tTotal\t3';
  await phone.fill({ 'Paste the list': list });
  await expect(phone.part('row-bad')).toContainText('Row 3 has number 7 already');
  await phone.press(/Change the columns/);
  await phone.press('Village');
  await phone.press(/^Wadi/);
  await phone.press('Save 2 rows');
  await expect(phone.part('supplier')).toContainText([/7RamMogri · Cow.*waiting to sync/, /8RamMogri · Buffalo/]);
  await phone.setOffline(false);
  await expect
    .poll(async () => (await owner.list('/suppliers')).map(({ paidWith }) => !!paidWith).sort())
    .toEqual([false, true]);

  const downloading = phone.page.waitForEvent('download');
  await phone.press('Export the list');
  const exported = readFileSync(await (await downloading).path());
  await phone.press('Import a list');
  await pickFile(phone, exported);
  await expect(phone.part('row-known')).toHaveCount(2);
  await expect(phone.button(/^Save/)).toHaveCount(0);
});

test('a namesake is questioned, and two records are linked and unlinked', async ({ owner, phone }) => {
  const ram = await owner.supplier('Ram Patil', { village: 'Mogri' });
  const links = async () =>
    (await owner.list('/suppliers')).flatMap(({ number, paidWith }) => (paidWith === ram.id ? number : []));
  await phone.signIn(owner);
  await phone.more('Suppliers');
  await phone.press('Add supplier');
  await phone.fill({ Name: 'ram  patil', Village: 'Mogri' });
  await phone.choose('Buffalo');
  await phone.press('Save');
  await expect(phone.text('1 · Ram Patil · Mogri is here already')).toBeVisible();
  await phone.press('Yes, another farmer');

  await phone.press(/Mogri · Cow/);
  await phone.press('Link a record that exists');
  await phone.page.getByRole('dialog').getByText('Mogri · Buffalo').click();
  await phone.press('Link');
  await expect.poll(links).toEqual([2]);
  await phone.press('Unlink');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Unlink' }).click();
  await phone.press('Also brings buffalo milk');
  await expect.poll(links).toEqual([3]);
});
