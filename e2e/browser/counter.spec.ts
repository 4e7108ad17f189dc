import { daysAgo, today } from '../support/api';
import { Counter, expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';

test('acceptance check 2: collection amount', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await phone.fill({ Supplier: '1', Litres: '10', 'Fat %': '4.5', 'SNF %': '8.5' });
  await expect(phone.part('chosen-supplier')).toHaveText('Ram PatilCow · No. 1 · Vadod');
  await expect(counter.working).toHaveText('10 L × ₹42.00₹420.00');
  await phone.press('Save');
  await expect(counter.lastSave).toContainText('10 L · ₹420.00');
  await counter.close();
  await expect(phone.part('today-litres')).toContainText('10 L');
  await expectEntries(owner, [{ date: today(), shift: 'morning', litres: '10.00', rate: '42.00', amount: '420.00' }]);
});

test('acceptance check 3: duplicate entry', async ({ owner, phone }) => {
  const { ram } = await village(owner);
  const first = await owner.entry(ram);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type(1);
  await expect(counter.guard).toContainText('10 L · fat 4.5% · SNF 8.5% · ₹420.00');

  await counter.type('12', '4.5', '8.5', '', '');
  await expect(phone.text('Not saved: this supplier already has an entry.')).toBeVisible();
  await expect(counter.lastSave).toHaveCount(0);
  await expectEntries(owner, [{ id: first.id, litres: '10.00', rev: 1 }]);

  await phone.press('Edit existing entry');
  await expect(counter.working).toContainText('was ₹420.00₹504.00');
  await phone.press('Save');
  await expectEntries(owner, [{ id: first.id, litres: '12.00', amount: '504.00' }]);

  await phone.press('Undo');
  await expectEntries(owner, [{ id: first.id, litres: '10.00', amount: '420.00', rev: 3 }]);
});

test('acceptance check 9: offline collection', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await phone.setOffline(true);
  await counter.record(1);
  await expect(counter.lastSave).toContainText('waiting to sync');
  await counter.type(1);
  await expect(counter.guard).toBeVisible();
  await counter.close();
  await expect(phone.part('entry')).toContainText('waiting to sync');
  await expectEntries(owner, []);

  await phone.setOffline(false);
  await expect(phone.text('waiting to sync')).toHaveCount(0);
  await expectEntries(owner, [{ amount: '420.00' }]);
});

test('an ordinary entry is the digits and four presses, however fast they come', async ({ owner, phone }) => {
  await owner.rateCard();
  const numbers = Array.from({ length: 20 }, (_, index) => index + 1);
  const ids = await owner.createAll(
    '/suppliers',
    numbers.map((number) => ({ name: `Farmer ${number}`, number, milkType: 'cow' })),
  );
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type(...numbers.flatMap((number) => [number, `${number}.25`, '4.5', '8.5']));
  await expect(phone.field('Supplier')).toBeFocused();
  for (const name of ['Supplier', 'Litres', 'Fat %', 'SNF %']) await expect(phone.field(name)).toHaveValue('');
  await expectEntries(
    owner,
    numbers.map((number) => ({ supplierId: ids[number - 1], litres: `${number}.25`, fatPct: '4.5', snfPct: '8.5' })),
  );
});

test('the essentials stay in sight with the keyboard up', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await phone.setOffline(true);
  await phone.page.setViewportSize({ width: 360, height: 340 });
  await counter.record(1);
  await counter.type(3, '10', '4.5');
  const fields = ['Supplier', 'Litres', 'Fat %', 'SNF %'].map((name) => phone.field(name));
  for (const part of [
    ...fields,
    phone.part('chosen-supplier'),
    counter.working,
    counter.lastSave,
    phone.button('Save'),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('numbers are read as people type them, and bad ones are named and kept', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type('१', '१२.५', '4,5', ' 8.5 ', 2, '13,5', '4.', '8.5');
  await expectEntries(owner, [
    { litres: '12.50', fatPct: '4.5' },
    { litres: '13.50', fatPct: '4.0' },
  ]);

  await counter.type(77, '1e3', '11', '8.55');
  for (const message of [
    'No supplier has number 77.',
    'Litres must be a number',
    'Fat % must be between 2 and 10.',
    'SNF % can have at most 1 decimal.',
  ])
    await expect(phone.text(message)).toBeVisible();
  await expect(phone.field('Litres')).toHaveValue('1e3');
  await counter.type(2, '6', '4.2', '8.6');
  await expect(phone.field('Supplier')).toHaveValue('77');
  await phone.field('Supplier').click();
  await counter.record(3, '14');
});

test('a supplier is found by name, or added without leaving the queue', async ({ owner, phone }) => {
  const { otherRam } = await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type('ram');
  await expect(phone.text('Choose one of these.')).toBeVisible();
  await phone.press(/Mogri/);
  await counter.type('5', '4.5', '8.5');

  await phone.press('Find by name');
  await expect(phone.field('Search')).toBeFocused();
  await counter.type('लक्ष');
  await expect(phone.field('Litres')).toBeFocused();
  await expect(phone.field('Supplier')).toHaveValue('3');

  await phone.press(/Find another/);
  await phone.fill({ Search: 'Sita' });
  await phone.press('Add “Sita”');
  await expect(phone.field('Name')).toHaveValue('Sita');
  await phone.press('Save');
  await expect(phone.part('chosen-supplier')).toContainText('SitaCow · No. 4');
  await expect(phone.field('Litres')).toBeFocused();
  await counter.type('6', '4.5', '8.5');
  await expectEntries(owner, [{ supplierId: otherRam.id }, { litres: '6.00' }]);
});

test('the guard adds a second record for buffalo milk, which needs a typed rate', async ({ owner, phone }) => {
  const { ram } = await village(owner);
  await owner.entry(ram);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type(1);
  await phone.press('Buffalo milk too? Add it');
  await expect(phone.field('Village')).toHaveValue('Vadod');
  await phone.press('Save');
  await expect(phone.part('chosen-supplier')).toHaveText('Ram PatilBuffalo · No. 4 · Vadod');
  await expect(phone.text(/No milk rate is set/)).toBeVisible();
  await counter.type('4', '6.5', '9');
  await expect(phone.button('Milk rates')).toBeVisible();
  await phone.field('Rate override').click();
  await counter.type('55.25');
  await expectEntries(owner, [{ milkType: 'buffalo', rate: '55.25', amount: '221.00' }, { milkType: 'cow' }]);
  await counter.type(1);
  await expect(phone.button('This is Buffalo milk')).toBeVisible();
  await phone.press('Buffalo');
  await phone.press('Add this can');
  await counter.type('2', '7.1', '9');
  await expectEntries(owner, [{ litres: '6.00', fatPct: '6.7', amount: '331.50' }, { milkType: 'cow' }]);
});

test('the last entry shows, and a slip of the thumb asks once', async ({ owner, phone }) => {
  const { ram, lakshmi } = await village(owner);
  await owner.entry(ram, { date: daysAgo(1), litres: '5.5' });
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type(1);
  await expect(phone.part('previous-entry')).toContainText('Last: 5.5 L');
  await counter.type('55', '4.5', '8.5');
  await expect(phone.text('Is 55 L right? The usual is 5.5 L.')).toBeVisible();
  await counter.type(3, '7', '4.2', '8.6');
  await phone.press('Correct it');
  await expect(phone.field('Litres')).toBeFocused();
  await counter.type('6', '', '');
  await expect(counter.lastSave).toContainText('6 L');

  await phone.fill({ Supplier: '3', Litres: '7', 'Fat %': '4.5', 'SNF %': '8.5', 'Rate override': '420' });
  await phone.press('Save');
  await phone.press('Yes, it is right');
  await expect(phone.field('Supplier')).toBeFocused();
  await expectEntries(owner, [{ litres: '5.50' }, { litres: '6.00' }, { supplierId: lakshmi.id, rate: '420.00' }]);
});

test('Undo takes back the last entry and hands over its values', async ({ owner, phone }) => {
  const { otherRam } = await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.record(1, '7');
  await phone.press('Undo');
  await expect(phone.field('Litres')).toHaveValue('7');
  await expect(phone.field('Supplier')).toBeFocused();
  await counter.type(2, '', '', '');
  await expectEntries(owner, [{ supplierId: otherRam.id, litres: '7.00' }]);
});

test('the owner records for a past date, at that date’s rate', async ({ owner, phone }) => {
  await village(owner);
  await owner.rateCard({ effectiveFrom: daysAgo(1), baseRate: '50' });
  await phone.signIn(owner);
  const counter = await new Counter(phone).open('Evening');
  await phone.page.getByLabel('Date', { exact: true }).fill(daysAgo(2));
  await phone.field('Supplier').click();
  await counter.record(1, '5');
  await counter.record(2, '6');
  const past = { date: daysAgo(2), shift: 'evening', rate: '42.00' };
  await expectEntries(owner, [past, past]);
});

test('the form has just the fields that the centre measures', async ({ owner, phone }) => {
  await village(owner);
  await owner.create('/measuring', { reading: 'clr' });
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type(1, '5', '4.5');
  await phone.page.keyboard.type('28');
  await expect(phone.part('worked-snf')).toHaveText('SNF 8.3%');
  await counter.type('');

  await owner.create('/measuring', { reading: 'none' });
  await phone.reconnect();
  await expect(phone.field('CLR')).toHaveCount(0);
  await phone.field('Supplier').click();
  await counter.type(2, '6', '4.5');
  await expectEntries(owner, [
    { clr: '28.0', snfPct: '8.3' },
    { clr: null, snfPct: null, amount: '252.00' },
  ]);
});
