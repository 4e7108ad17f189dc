import { read, utils } from '@e965/xlsx';
import { readFileSync } from 'node:fs';
import { daysAgo } from '../support/api';
import { expect, test } from '../support/fixtures';
import { expectRows, Report } from '../support/report';

test('from the report to every farmer paid, with screen, PDFs, sheets and API agreeing', async ({ owner, phone }) => {
  await owner.rateCard();
  const ram = await owner.supplier('<b>Ram & Sons</b>');
  const lakshmi = await owner.supplier('लक्ष्मी त्रिपाठी', { village: 'Anand' });
  const earlier = await owner.entry(ram, { date: daysAgo(45) });
  const first = await owner.create('/bills', { from: daysAgo(45), to: daysAgo(45), net: '420' });
  await owner.create(`/bills/${first.id}/pay`, { date: daysAgo(44), method: 'cash', total: '420' });
  await owner.call('PATCH', `/collections/${earlier.id}`, { litres: '11' });
  await owner.entry(ram, { date: daysAgo(40), litres: '100' });
  await owner.entry(lakshmi, { litres: '10.25' });
  await owner.create('/bank-details', { supplierId: ram.id, holder: '=Sita', accountNumber: '00123456789012345' });
  await owner.staff('operator', 'Vijay');
  await phone.signIn(owner);

  await phone.more('Pay suppliers');
  await phone.setOffline(true);
  await phone.press('Add to an account');
  await phone.fill({ 'Farmer’s number': '1', Amount: '5000', 'Instalment a bill': '1000' });
  await phone.press('Save');
  await expect(phone.field('Amount')).toHaveValue('');
  await phone.choose('Deduction');
  await phone.fill({ 'Farmer’s number': '1', Amount: '1,350', Note: 'Feed' });
  await phone.field('Amount').press('Enter');
  await expect(phone.field('Amount')).toHaveValue('');
  await phone.press('Back');
  await expect(phone.part('all-advances')).toContainText('₹5,000.00');
  await phone.setOffline(false);
  await expect.poll(() => owner.list('/account-items')).toHaveLength(3);

  const report = new Report(phone);
  await report.open(daysAgo(9), daysAgo(0));
  await phone.press('Make the bill');
  await expect(phone.text('Vijay has never synced.')).toBeVisible();
  await expect(phone.part('bill-payable')).toContainText('₹2,322.50');
  await phone.press('Close the bill');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close the bill' }).click();

  await phone.press('Payment sheet');
  await phone.choose('₹10');
  await phone.choose('By village');
  const sheet = await report.pdf();
  expect(sheet.cells).toEqual([
    ...['2', 'लक्ष्मी त्रिपाठी, Anand', '10.25', '430.50', '0.00', '0.00', '430.50', '430.00', ''],
    ...['1', '<b>Ram & Sons</b>, Vadod', '100.00', '4,200.00', '-1,308.00', '1,000.00', '1,892.00', '1,890.00', ''],
    ...['', 'Total', '110.25', '4,630.50', '-1,308.00', '1,000.00', '2,322.50', '2,320.00', ''],
  ]);
  await phone.press('Close');

  await phone.press('Statements');
  const { pages, text } = await report.pdf();
  expect(pages).toHaveLength(2);
  for (const shown of ['10 L × ₹42.00 = ₹420.00', '11 L × ₹42.00 = ₹462.00', 'Feed -₹1,350.00', 'Net ₹1,892.00'])
    expect(text).toContain(shown);
  await phone.press('Close');

  await phone.press('Bank sheet');
  expect((await report.csv()).rows.slice(1)).toEqual([
    ["'=Sita", '00123456789012345', '', '1890.00', expect.stringMatching(/^MILK 1 TO \d{8}$/), ''],
  ]);
  const arriving = phone.page.waitForEvent('download');
  await phone.press('Excel');
  const { Bank, Cash } = read(readFileSync(await (await arriving).path())).Sheets;
  expect(utils.sheet_to_json(Bank)).toMatchObject([{ 'Account number': '00123456789012345', Amount: 1890 }]);
  expect(utils.sheet_to_json(Cash)).toMatchObject([{ Farmer: 'लक्ष्मी त्रिपाठी', Amount: 430 }]);
  await phone.press('Close');

  await phone.press('Mark paid');
  await expect(phone.part('pay-total')).toContainText('₹2,320.00');
  await phone.press('Save');
  await expect.poll(async () => (await owner.call('GET', '/reports/accounts')).totals.due).toBe('2.50');
  await phone.press('Payment sheet');
  await phone.choose('By village');
  expect((await report.pdf()).cells).toEqual(sheet.cells);
  await phone.press('Close');
  await phone.press('Bank sheet');
  await expect(phone.part('by-bank')).toContainText('₹1,890.00');
  await phone.choose('Still due');
  await phone.choose('Exact');
  await expect(phone.part('by-bank')).toContainText('₹2.00');
  await phone.press('Close');

  await phone.more('Finance');
  await expect(phone.part('paid-to-suppliers')).toContainText('₹2,320.00');
  await phone.part('owed-to-suppliers').click();
  await phone.part('farmer').filter({ hasText: 'लक्ष्मी' }).click();
  await expectRows(phone.part('ledger-row'), [/Payment.*-₹430.00.*₹0.50/, /Milk billed.*₹430.50/]);
  await phone.part('ledger-row').filter({ hasText: 'Payment' }).click();
  await phone.press('Take back');
  await expect(phone.part('due')).toContainText('₹430.50');
});

test('a bonus a litre goes to the chosen farmers, and is offered again', async ({ owner, phone }) => {
  await owner.rateCard();
  await owner.create('/bills', { from: daysAgo(2), to: daysAgo(2), net: '0' });
  for (const name of ['Ram', 'Sita'])
    await owner.entry(await owner.supplier(name), { date: daysAgo(1), litres: '10.25' });
  await phone.signIn(owner);
  await phone.more('Pay suppliers');
  await phone.press('Bonus or deduction a litre');
  await phone.fill({ 'Amount a litre': '0.5' });
  await phone.press('Farmers');
  await phone.page.getByRole('switch', { name: /Sita/ }).click();
  await phone.press('Done');
  await phone.press('Save');
  await expect.poll(() => owner.list('/account-items')).toMatchObject([{ kind: 'bonus', amount: '5.13' }]);

  await phone.press('Bonus or deduction a litre');
  await expect(phone.part('per-litre-total')).toContainText('₹5.13');
  await expect(phone.text(/These days already have one of ₹0.50 a litre/)).toBeVisible();
});
