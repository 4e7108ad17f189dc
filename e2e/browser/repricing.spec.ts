import { daysAgo, today } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openForm, openRates } from '../support/rates';
import { expectRows, Report, setDate, setRange } from '../support/report';

test.describe('re-pricing', () => {
  const amounts = async (owner) => (await owner.list('/collections')).map(({ amount }) => amount).sort();

  test('is offered after a back-dated card, shows the difference first, and leaves the rest alone', async ({
    owner,
    phone,
  }) => {
    const from = daysAgo(2);
    await owner.rateCard();
    const ram = await owner.supplier('Ram Patil');
    await owner.entry(ram, { date: daysAgo(3), litres: '1' });
    await owner.entry(ram, { date: from });
    await owner.entry(ram, { date: from, shift: 'evening', litres: '8.25', fatPct: '4.0' });
    await owner.entry(ram, { date: daysAgo(1), rateOverride: '50' });
    await owner.entry(ram, { date: daysAgo(1), shift: 'evening', fatPct: '3.5' });
    const before = await amounts(owner);

    await phone.signIn(owner);
    await openForm(phone);
    await setDate(phone, 'Effective from', from);
    await phone.choose('Chart');
    await phone.fill({ 'Paste the chart': 'Fat/SNF;8,0;9,0\n4,0;40,10;41\n4,5;45;46' });
    await phone.press('Save');
    await phone.press('See difference');

    await expectRows(phone.page.getByTestId('repriced-line'), [
      /fat 3\.5%.*stays ₹400\.00/,
      /\+₹30\.00.*10 L at ₹45\.00, was ₹42\.00/,
      /-₹7\.42.*8\.25 L at ₹40\.10, was ₹41\.00/,
    ]);
    await expect(phone.page.getByTestId('difference')).toContainText('+₹22.58');
    expect(await amounts(owner)).toEqual(before);
    await phone.press('Re-price 2 entries');
    await expect(phone.text('suppliers will be owed ₹22.58 more')).toBeVisible();
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Re-price' }).click();

    await expect(phone.button('Set a rate')).toBeVisible();
    await expect.poll(() => amounts(owner)).toEqual(['330.83', '400.00', '42.00', '450.00', '500.00']);
  });

  test('is offered by the report, and one that the server finds changed is reviewed again', async ({
    owner,
    phone,
  }) => {
    const date = daysAgo(1);
    const old = await owner.rateCard();
    const ram = await owner.supplier('Ram Patil');
    await owner.entry(ram, { date });
    await owner.rateCard({ baseRate: '41', effectiveFrom: date });

    await phone.signIn(owner);
    const report = new Report(phone);
    await report.open(date, date);
    await expect(phone.text('1 entry is priced by a rate that has been replaced.')).toBeVisible();
    await phone.setOffline(true);
    await phone.press('Re-price');
    await phone.press('Re-price 1 entry');
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Re-price' }).click();
    await report.expectTotals('10 L', '₹430.00');
    await expect(report.notes).toContainText(['Includes 1 change not yet synced.']);

    // An operator's phone that had only the old card syncs first.
    await owner.entry(ram, { date, shift: 'evening', rateCardId: old.id });
    await phone.setOffline(false);
    await report.expectTotals('20 L', '₹840.00');
    await expect(report.notes).toHaveText([/Leaves out 1 change/]);
    await phone.press('Re-price');
    await phone.press('Re-price 2 entries');
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Re-price' }).click();
    await expect.poll(() => amounts(owner)).toEqual(['430.00', '430.00']);
    await report.expectTotals('20 L', '₹860.00');
    await report.expectNotes();
  });

  test('of days older than the cache waits for the server, and covers any range', async ({ owner, phone }) => {
    const date = daysAgo(72);
    await owner.rateCard({ effectiveFrom: daysAgo(90) });
    const ram = await owner.supplier('Ram Patil');
    await owner.entry(ram, { date });
    await owner.entry(ram, { date: daysAgo(1) });
    await owner.rateCard({ baseRate: '39', effectiveFrom: date });

    await phone.signIn(owner);
    await openRates(phone);
    await phone.press('Re-price');
    const reconnect = await phone.blockApi();
    await setRange(phone, daysAgo(100), today());
    await expect(phone.text(/Incomplete.*cannot be reached/)).toBeVisible();
    await expect(phone.button(/^Re-price/)).toHaveCount(0);

    await reconnect();
    await expect(phone.page.getByTestId('difference')).toContainText('-₹20.00');
    await phone.press('Re-price 2 entries');
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Re-price' }).click();
    await expect.poll(() => amounts(owner)).toEqual(['410.00', '410.00']);
  });
});
