import { showDay } from '@dairy/domain';
import { daysAgo } from '../support/api';
import { Counter, expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';

test('Today sums each shift, shares it, finds a farmer and names who has not come', async ({
  owner,
  phone,
  context,
}) => {
  const { ram, otherRam, lakshmi } = await village(owner);
  const sita = await owner.supplier('Sita', { milkType: 'buffalo' });
  await owner.entry(ram);
  await owner.entry(otherRam, { litres: '30', fatPct: '3.5' });
  await owner.entry(sita, { fatPct: '7', snfPct: '9', rateOverride: '60' });
  await owner.entry(lakshmi, { date: daysAgo(1) });
  await phone.signIn(owner);
  await phone.tab('Collection');
  const counter = new Counter(phone);
  const summary = phone.part('morning-summary');
  await expect(summary).toContainText('Morning3 entries · 50 L · ₹2,220.00');
  await expect(summary).toContainText('Cow · 2 entries40 LFat 3.8% · SNF 8.5%₹1,620.00');
  await expect(summary).toContainText('Buffalo · 1 entry10 LFat 7% · SNF 9%₹600.00');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.press('Share the morning’s summary');
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Cow: 2 entries · 40 L · ₹1,620.00\nFat 3.8%.*Buffalo: .*Total: 3 entries · 50 L · ₹2,220.00$/s);
  await phone.fill({ 'Find a supplier': 'mogri' });
  await expect(phone.part('entry')).toHaveText([/30 L/]);
  await phone.press('Clear');

  await expect(phone.part('absent')).toHaveText(/लक्ष्मी त्रिपाठी/);
  await phone.part('absent').click();
  await expect(phone.field('Litres')).toBeFocused();
  await counter.type('9', '4.5', '8.5');
  await counter.close();
  await expect(summary).toContainText('4 entries · 59 L');
  await expect(phone.part('absent')).toHaveCount(0);
});

test('an entry is moved, shared and deleted, and the owner reads what happened', async ({ owner, phone, context }) => {
  const { ram, otherRam } = await village(owner);
  await owner.entry(ram);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.signIn(owner);
  await phone.tab('Collection');
  await phone.part('entry').click();
  await phone.setOffline(true);
  await phone.press('Edit');
  await phone.fill({ Supplier: '2', 'Rate override': '45' });
  await phone.press('Save');
  await expect(phone.text('It goes from 1 · Ram Patil · Vadod to 2 · Ram Patil · Mogri.')).toBeVisible();
  await phone.press('Move');
  for (const text of [/^edited$/, /^typed rate$/, 'The server cannot be reached'])
    await expect(phone.text(text)).toBeVisible();
  await expect(phone.part('change')).toHaveText(/Edited by Asha.*₹420\.00.*1 · Ram Patil · Vadod/s);

  await phone.setOffline(false);
  await expectEntries(owner, [{ supplierId: otherRam.id, amount: '450.00' }]);
  await expect(phone.text(/The server cannot be reached|Asking the server|waiting to sync/)).toHaveCount(0);
  await expect(phone.part('change')).toHaveCount(1);

  await phone.press('Share slip');
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Gokul Dairy\n2 · Ram Patil · Mogri\n.*Amount: ₹450\.00\nTotal since .*: 10 L · ₹450\.00$/s);

  await phone.press('Delete entry');
  await phone.press('Delete');
  await expectEntries(owner, []);
  await phone.tab('History');
  await phone.press('Deleted entries');
  await expect(phone.part('change')).toHaveText(/^\d · .*₹450\.00.*Deleted by Asha/s);
});

test('History reaches past the cache, where an entry can still be edited', async ({ owner, phone }) => {
  const { ram } = await village(owner);
  await owner.entry(ram, { date: daysAgo(60), litres: '8' });
  await owner.entry(ram, { date: daysAgo(1), litres: '20' });
  await phone.signIn(owner);
  await phone.tab('Collection');
  await phone.tab('History');
  await expect(phone.part('history-totals')).toHaveText('1 entry · 20 L · ₹840.00');
  await phone.setOffline(true);
  await phone.page.getByLabel('From', { exact: true }).fill(daysAgo(60));
  await expect(phone.text(/^Incomplete: .*cannot be reached/)).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.text(`Morning, ${showDay(daysAgo(60))}`)).toBeVisible();

  await phone.part('entry').filter({ hasText: '8 L' }).click();
  for (const litres of ['9', '11']) {
    await phone.press('Edit');
    await phone.fill({ Litres: litres });
    await phone.press('Save');
    await expectEntries(owner, [{ litres: `${litres}.00` }, { litres: '20.00' }]);
    await expect(phone.text(new RegExp(`^${litres} L$`))).toBeVisible();
  }
  await phone.press('Back');
  await expect(phone.part('history-totals')).toHaveText('2 entries · 31 L · ₹1,302.00');
  await phone.fill({ 'Find a supplier': '2' });
  await expect(phone.text('No entry matches')).toBeVisible();
});

test('an operator changes only today’s entries, and sees no marks', async ({ owner, phone }) => {
  const { ram } = await village(owner);
  await owner.entry(ram, { date: daysAgo(1), rateOverride: '45' });
  await phone.signIn(await owner.staff('operator', 'Mohan'));
  const counter = await new Counter(phone).open();
  await expect(phone.page.getByLabel('Date', { exact: true })).toHaveCount(0);
  await counter.record(2, '6');
  await counter.close();
  await phone.part('entry').getByText('Ram Patil').click();
  await expect(phone.text('Mohan')).toBeVisible();
  await expect(phone.button('Edit')).toBeVisible();
  await phone.press('Back');
  await phone.tab('History');
  await phone.part('entry').filter({ hasText: '10 L' }).click();
  await expect(phone.text('Only the owner can change another day’s entries.')).toBeVisible();
  await expect(phone.button(/Edit|Delete/)).toHaveCount(0);
  await expect(phone.text('typed rate')).toHaveCount(0);
});
