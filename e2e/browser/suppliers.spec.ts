import { Counter, village } from '../support/counter';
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
  expect((await push).postDataJSON().writes[1].body).toEqual({ phone: '9123456789', ifRev: 1 });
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
  await expect(phone.text(/Number 3 is archived/)).toBeVisible();
  await phone.tab('Suppliers');
  await phone.press(/^Restore/);
  await expect.poll(onServer).toEqual([
    [1, false],
    [3, false],
  ]);
});
