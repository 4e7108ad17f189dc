import { showDay } from '@dairy/domain';
import { daysAgo, today } from '../support/api';
import { expect, test } from '../support/fixtures';
import { expectRows, Report } from '../support/report';

const LAKSHMI = 'लक्ष्मी त्रिपाठी';
const RAM = '<b>Ram & Sons</b>';

test('acceptance check 11: collection report PDF', async ({ owner, phone }, testInfo) => {
  const [first, second, third] = [daysAgo(3), daysAgo(2), daysAgo(1)];
  await owner.rateCard();
  const lakshmi = await owner.supplier(LAKSHMI);
  const ram = await owner.supplier(RAM);
  const formula = await owner.supplier('=1+1');
  for (const date of [first, second, third])
    await owner.entry(lakshmi, { date, litres: '10.25', rateOverride: '42.10' });
  await owner.entry(ram, { date: first, litres: '10', fatPct: '4.5' });
  await owner.entry(ram, { date: third, shift: 'evening', litres: '30', fatPct: '3.5', snfPct: '8.1' });
  await owner.entry(formula, { date: second, litres: '8.25', rateOverride: '40.10' });
  // Just outside each end of the range.
  await owner.entry(ram, { date: daysAgo(4) });
  await owner.entry(ram, { date: today() });

  await phone.signIn(owner);
  const report = new Report(phone);
  await report.open(first, third);
  await report.expectTotals('79 L', '₹3,245.42');
  await expect(report.line(LAKSHMI)).toContainText('₹1,294.59');
  await expect(report.line(RAM)).toContainText(/₹1,620\.00.*2 entries40 LFat 3\.8% · SNF 8\.2% · ₹40\.50/);
  await expect(report.notes).toHaveCount(0);

  const pdf = await report.pdf();
  await testInfo.attach('report.pdf', { body: pdf.bytes, contentType: 'application/pdf' });
  expect([pdf.width, pdf.height].map((points) => Math.round(points! / 5))).toEqual([119, 168]);
  expect(pdf.title).toBe(`Collection-report-Gokul-Dairy-${first}-to-${third}`);
  expect(pdf.text).toContain('Gokul Dairy');
  expect(pdf.text).toContain(`${showDay(first)} – ${showDay(third)}`);
  expect(pdf.lines).toContain(`2 ${RAM} Vadod 2 40.00 3.8 8.2 ₹40.50 ₹1,620.00`);
  expect(pdf.lines).toContain('3 =1+1 Vadod 1 8.25 4.5 8.5 ₹40.10 ₹330.83');
  expect(pdf.lines).toContain('Total 6 79.00 4.1 8.3 ₹41.08 ₹3,245.42');
  expect(pdf.text).toContain('Vadod 3 30.75 4.5 8.5 ₹42.10 ₹1,294.59');
  // A PDF holds Devanagari as joined glyphs in drawing order, so the name is read from the page that was printed.
  expect(pdf.cells).toContain(LAKSHMI);
  expect((await report.pdf('Share')).text).toBe(pdf.text);

  const csv = await report.csv();
  expect(csv.fileName).toBe(`${pdf.title}.csv`);
  expect(csv.text[0]).toBe('\ufeff');
  expect(csv.rows.slice(-4)).toEqual([
    ['1', LAKSHMI, 'Vadod', '3', '30.75', '4.5', '8.5', '42.10', '1294.59'],
    ['2', RAM, 'Vadod', '2', '40.00', '3.8', '8.2', '40.50', '1620.00'],
    ['3', "'=1+1", 'Vadod', '1', '8.25', '4.5', '8.5', '40.10', '330.83'],
    ['', 'Total', '', '6', '79.00', '4.1', '8.3', '41.08', '3245.42'],
  ]);
});

test('a statement lists each entry, from the phone and from the server, and has its own PDF', async ({
  owner,
  phone,
}) => {
  const [old, recent] = [daysAgo(50), daysAgo(1)];
  await owner.rateCard();
  const ram = await owner.supplier('Ram Patil');
  await owner.entry(await owner.supplier('Sita Devi'), { date: old });
  await owner.entry(ram, { date: recent, shift: 'evening', litres: '5' });
  await owner.entry(ram, { date: recent, litres: '8.25', rateOverride: '40.10' });
  await owner.entry(ram, { date: old, shift: 'evening' });

  await phone.signIn(owner);
  const report = new Report(phone);
  await report.open(old, recent);
  await report.line('Ram Patil').click();
  await report.expectTotals('23.25 L', '₹960.83');
  await expectRows(phone.page.getByTestId('statement-day'), [
    /—₹420\.0010 L × ₹42\.00/,
    /₹330\.838\.25 L × ₹40\.10.*₹210\.005 L × ₹42\.00/,
  ]);

  const pdf = await report.pdf();
  expect(pdf.title).toBe(`Statement-1-Ram-Patil-${old}-to-${recent}`);
  expect(pdf.text).toContain(
    [
      `${showDay(old)} Evening Cow 10.00 4.5 8.5 ₹42.00 ₹420.00`,
      `${showDay(recent)} Morning Cow 8.25 4.5 8.5 ₹40.10 ₹330.83`,
      `${showDay(recent)} Evening Cow 5.00 4.5 8.5 ₹42.00 ₹210.00`,
      'Total 23.25 4.5 8.5 ₹41.33 ₹960.83',
    ].join(' '),
  );
});

test('a PDF of 300 suppliers has each once, headers on every page and one total', async ({
  owner,
  phone,
}, testInfo) => {
  const date = daysAgo(1);
  await owner.rateCard();
  const numbers = Array.from({ length: 300 }, (_, index) => index + 1);
  const ids = await owner.createAll(
    '/suppliers',
    numbers.map((number) => ({ number, name: `Farmer ${number}`, village: 'Vadod', milkType: 'cow' })),
  );
  const milk = { date, shift: 'morning', litres: '10', fatPct: '4.5', snfPct: '8.5' };
  await owner.createAll(
    '/collections',
    ids.map((supplierId) => ({ supplierId, ...milk })),
  );

  await phone.signIn(owner);
  const report = new Report(phone);
  await report.open(date, date);
  await report.expectTotals('3,000 L', '₹1,26,000.00');
  // A search narrows the list, and never what is exported.
  await phone.fill({ 'Find a supplier': '287' });
  await expect(report.line('Farmer')).toHaveText([/Farmer 287/]);

  const pdf = await report.pdf();
  await testInfo.attach('report.pdf', { body: pdf.bytes, contentType: 'application/pdf' });
  expect(pdf.lines.filter((line) => line.includes('Farmer'))).toEqual(
    numbers.map((number) => `${number} Farmer ${number} Vadod 1 10.00 4.5 8.5 ₹42.00 ₹420.00`),
  );
  expect(pdf.pages.length).toBeGreaterThan(5);
  for (const page of pdf.pages) expect(page).toContain('No. Supplier Village Entries Litres');
  expect(pdf.lines.filter((line) => line.startsWith('Total'))).toEqual([
    'Total 300 3,000.00 4.5 8.5 ₹42.00 ₹1,26,000.00',
  ]);
});

test('presets set the range, and a range without milk says so', async ({ owner, phone }) => {
  await owner.rateCard();
  const ram = await owner.supplier('Ram Patil');
  const lastMonth = new Date(Date.parse(`${today().slice(0, 8)}01`) - 1).toISOString().slice(0, 8);
  await owner.entry(ram, { date: `${lastMonth}01` });
  await owner.entry(ram, { date: `${lastMonth}28`, litres: '5' });

  await phone.signIn(owner);
  await phone.tab('Collection');
  await phone.tab('Report');
  await expect(phone.text('No milk in these days')).toBeVisible();
  await phone.choose('Last month');
  await new Report(phone).expectTotals('15 L', '₹630.00');
  await expect(phone.page.getByRole('img', { name: /Litres per day.*Highest 10 L on 1 / })).toBeVisible();
});

test('the owner sees when each operator last synced, and an operator gets the same report', async ({
  owner,
  phone,
  newPhone,
}) => {
  const date = today();
  await owner.rateCard();
  await owner.entry(await owner.supplier('Ram Patil'), { date });
  const meena = await owner.staff('operator', 'Meena');
  await owner.staff('operator', 'Kiran');

  const counter = await newPhone();
  await counter.signIn(meena);
  await new Report(counter).open(daysAgo(50), date);
  await new Report(counter).expectTotals('10 L', '₹420.00');
  await new Report(counter).expectNotes();
  await expect(counter.text('Operators’ phones')).toHaveCount(0);

  await phone.signIn(owner);
  await new Report(phone).open(date, date);
  const phones = phone.page.getByTestId('operator-phone');
  await expect(phones.filter({ hasText: 'Meena' })).toContainText(/Last synced \d+ \w+ \d{4}, \d+:\d\d [ap]m/);
  await expect(phones.filter({ hasText: 'Kiran' })).toContainText('Has never synced');
});
