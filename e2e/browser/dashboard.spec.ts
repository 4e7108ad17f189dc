import { freshLogin, PASSWORD } from '../support/api';
import { expect, test } from '../support/fixtures';
import { pick, Shop } from '../support/shop';

test('acceptance check 1: new account, empty business', async ({ phone }) => {
  await phone.open();
  await phone.press('Create an account');
  await phone.fill({ 'Your name': 'Asha', 'Phone or e-mail': freshLogin(), Password: PASSWORD });
  await phone.press('Sign up');
  await phone.fill({ 'Business name': 'Gokul Dairy', City: 'Anand' });
  await phone.press('Create business');

  await expect(phone.part('milk-collected')).toHaveText('Milk collected0 L');
  await expect(phone.part('sales-total')).toHaveText('Sales₹0.00');
  await expect(phone.part('active-items')).toHaveText('Inventory0 items');
  await expect(phone.part('utilisation')).toHaveText('Utilisation—');
  await phone.press('Add your first supplier');
  await phone.fill({ Name: 'Ramesh' });
  await phone.press('Save');
  await expect(phone.button('Set a milk rate')).toBeVisible();
  await phone.tab('Collection');
  await expect(phone.text('No milk yet today')).toBeVisible();
  await expect(phone.page.getByLabel('Add collection')).toHaveCount(1);
});

test('acceptance check 4: utilisation', async ({ owner, phone }) => {
  await owner.rateCard();
  await owner.entry(await owner.supplier('Ramesh'), { litres: '100' });
  await new Shop(owner).product('Paneer', { unit: 'kg' });
  await phone.signIn(owner);
  await expect(phone.part('utilisation')).toHaveText('Utilisation0%');

  await phone.more('Production');
  await phone.press('New batch');
  await pick(phone, 'Product made', 'Paneer');
  await phone.fill({ 'Milk used': '40', 'Quantity produced': '8' });
  await phone.press('Save');
  await phone.tab('Dashboard');
  await expect(phone.part('utilisation')).toHaveText('Utilisation40%');

  await test.step('an edit past 100% is flagged, and a delete takes the stock back', async () => {
    await phone.tab('More');
    await phone.part('batch').click();
    await phone.fill({ 'Milk used': '120' });
    await phone.press('Save');
    await phone.tab('Dashboard');
    await expect(phone.part('utilisation')).toHaveText('Utilisation120%More than was collected');
    await phone.tab('More');
    await phone.part('batch').click();
    await phone.press('Delete batch');
    await phone.press('Delete');
    await expect(phone.text('No batches')).toBeVisible();
    await phone.tab('Dashboard');
    await expect(phone.part('utilisation')).toHaveText('Utilisation0%');
    await expect(phone.part('low-stock')).toHaveText(/Paneer.*0 kg$/);
  });
});

test('one poll brings another phone’s write to the dashboard', async ({ owner, phone }) => {
  await owner.rateCard();
  const supplier = await owner.supplier('Ramesh');
  await phone.page.clock.install();
  await phone.signIn(owner);
  await expect(phone.button('Add your first supplier')).toBeHidden();
  await expect(phone.text('Fetching your records')).toBeHidden();

  const asked = new Set<string>();
  phone.page.on('request', (request) => asked.add(new URL(request.url()).pathname));
  await owner.entry(supplier, { litres: '12.5' });
  await phone.page.clock.fastForward(15_000);
  await expect(phone.part('milk-collected')).toHaveText('Milk collected12.5 L', { timeout: 45_000 });
  expect([...asked]).toEqual(['/sync/pull']);
});
