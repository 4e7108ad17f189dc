import { showDay, startOfDay } from '@dairy/domain';
import type { Page } from '@playwright/test';
import { daysAgo } from '../support/api';
import { Counter, expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { giveDate } from '../support/sync';

const HOUR = 3_600_000;

/** One with litres. After noon, choosing the morning shift leaves a blank one too. */
const storedDraft = (page: Page) =>
  page.evaluate(() =>
    Object.entries(localStorage).find(([key, text]) => key.endsWith('/draft') && /"litres":"\d/.test(text)),
  );

test('a restart with no signal loses nothing', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  const reconnect = await phone.blockApi();
  await counter.record(1, '5');
  await counter.record(2, '6');
  await phone.page.reload();
  await counter.open();
  await counter.record(3, '7');
  await counter.close();
  await expect(phone.part('today-litres')).toContainText('18 L');
  await expect(phone.text('waiting to sync')).toHaveCount(3);
  await reconnect();
  await expectEntries(owner, [{ litres: '5.00' }, { litres: '6.00' }, { litres: '7.00' }]);
});

test('Save tapped twice gives one entry and no complaint', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await phone.fill({ Supplier: '1', Litres: '5', 'Fat %': '4.5', 'SNF %': '8.5' });
  await phone.button('Save').dblclick();
  await expect(counter.lastSave).toContainText('5 L');
  await phone.fill({ Supplier: '2', Litres: '6', 'Fat %': '4.5', 'SNF %': '8.5' });
  await phone.button('Save').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expectEntries(owner, [{ litres: '5.00' }, { litres: '6.00' }]);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  // A second tap on the tab would close the form.
  await phone.tab('Stock');
  await phone.page.getByRole('tab', { name: 'Collection' }).dblclick({ delay: 50 });
  await phone.field('Litres').click();
});

test('a half-typed entry survives a kill, and never comes back once saved', async ({ owner, phone }) => {
  const { page } = phone;
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type(3, '7.5');
  await expect.poll(() => storedDraft(page)).toBeDefined();
  const draft = (await storedDraft(page))!;
  await page.reload();
  await phone.tab('Collection');
  await phone.press('Add collection');
  await expect(phone.text('This was being typed when the app closed.')).toBeVisible();
  await counter.type('', '', '4.5', '8.5');
  await expectEntries(owner, [{ litres: '7.50', shift: 'morning' }]);
  await expect.poll(() => storedDraft(page)).toBeUndefined();

  // As if the kill came between storing the entry and removing its draft.
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), draft);
  await page.reload();
  await counter.open();
  await expect.poll(() => storedDraft(page)).toBeUndefined();
  await expect(phone.field('Litres')).toHaveValue('');
});

test('leaving a half-typed entry asks first', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await counter.type(1, '7');
  await counter.close();
  await phone.press('Stay');
  await expect(phone.field('Litres')).toHaveValue('7');
  await counter.close();
  await phone.press('Leave');
  await phone.press('Add collection');
  await expect(phone.field('Litres')).toHaveValue('');
});

test('failed storage is said, and the values stay', async ({ owner, phone }) => {
  await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  const mend = await phone.page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (Storage.prototype.setItem = setItem);
  });
  await counter.type(1, '7', '4.5', '8.5');
  await expect(phone.text(/Not saved: the phone’s storage/)).toBeVisible();
  await expect(phone.field('Litres')).toHaveValue('7');
  await expect(counter.lastSave).toHaveCount(0);
  await mend.evaluate((restore) => restore());
  await phone.press('Save');
  await expectEntries(owner, [{ litres: '7.00' }]);
});

test('noon and midnight move an untouched form, and ask about a half-typed one', async ({ owner, phone }) => {
  const { page } = phone;
  const [first, second] = [daysAgo(2), daysAgo(1)];
  await village(owner);
  await page.clock.install();
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await expect(phone.button('Add supplier')).toHaveCount(0);
  // With no server in reach, nothing corrects the phone's clock.
  const reconnect = await phone.blockApi();
  const setClock = async (day: string, hour: number) => {
    await page.clock.setSystemTime(startOfDay(day) + hour * HOUR);
    await page.clock.runFor(11_000);
  };

  await setClock(first, 11.9);
  await giveDate(phone, first);
  await expect(phone.text(showDay(first))).toBeVisible();
  await setClock(first, 12.1);
  await expect(page.getByRole('radio', { name: 'Evening' })).toBeChecked();

  await counter.type(1, '5');
  await setClock(second, 0.1);
  await counter.type('4.5', '8.5');
  await expect(phone.text('Not saved yet: say which shift this is for.')).toBeVisible();
  await phone.press(`Keep in Evening, ${showDay(first)}`);
  await phone.press('Save');
  await expect(phone.text(showDay(second))).toBeVisible();

  await counter.type(2, '6', '4.5');
  await setClock(second, 12.1);
  await phone.press(`Move to Evening, ${showDay(second)}`);
  await phone.fill({ 'SNF %': '8.5' });
  await phone.press('Save');
  await reconnect();
  await expectEntries(owner, [
    { date: first, shift: 'evening' },
    { date: second, shift: 'evening' },
  ]);
});

test('the form tells when its last entry met another phone’s', async ({ owner, phone }) => {
  const { ram } = await village(owner);
  await phone.signIn(owner);
  const counter = await new Counter(phone).open();
  await phone.setOffline(true);
  await counter.record(1, '12');
  const theirs = await owner.entry(ram);
  await phone.setOffline(false);
  await counter.lastSave.getByRole('button', { name: 'needs attention' }).click();
  await expect(phone.button('Use mine')).toBeVisible();
  await expectEntries(owner, [{ id: theirs.id, litres: '10.00' }]);
});
