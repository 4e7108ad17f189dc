import { showDay } from '@dairy/domain';
import { workbook } from '../../domain/test/workbook';
import { daysAgo } from '../support/api';
import { pickFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openForm } from '../support/rates';
import { expectRows } from '../support/report';

async function expectTrial(phone: Phone, fat: string, snf: string, rate: string) {
  await phone.fill({ 'Trial fat %': fat, 'Trial SNF %': snf });
  await expect(phone.page.getByTestId('trial-rate')).toContainText(rate);
}

test('a formula names its unit, previews rates, refuses bad figures and starts the next card', async ({
  owner,
  phone,
}) => {
  await phone.signIn(owner);
  await openForm(phone);
  await phone.fill({ 'Base rate': '1e3', 'Rate per fat point': '8.555' });
  await phone.press('Save');
  await expect(phone.text('Base rate must be a number')).toBeVisible();
  await expect(phone.text('Base fat is needed.')).toBeVisible();
  await expect(phone.text('Rate per fat point can have at most 2 decimals.')).toBeVisible();
  await expect(phone.field('Base rate')).toHaveValue('1e3');

  await phone.fill({ 'Base rate': '३०', 'Base fat %': '3,5', 'Rate per fat point': '3' });
  await expect(phone.text('A point is 1% fat: ₹0.30 for each 0.1%.')).toBeVisible();
  await expect(phone.page.getByTestId('sample-rate')).toContainText(['3.5%₹30.00', '3.6%₹30.30', '4.5%₹33.00']);
  await phone.page.getByRole('switch', { name: 'Pay for SNF too' }).click();
  await phone.fill({ 'Base SNF %': '8.5', 'Rate per SNF point': '3' });
  await expectTrial(phone, '4.5', '8.3', '₹32.40');
  await phone.press('Save');

  await expect(phone.page.getByTestId('rate-card')).toContainText('₹30.00 at fat 3.5%, SNF 8.5%');
  await expect
    .poll(() => owner.list('/rate-cards'))
    .toMatchObject([
      { milkType: 'cow', baseRate: '30.00', baseFat: '3.5', perFatPoint: '3.00', baseSnf: '8.5', perSnfPoint: '3.00' },
    ]);

  await phone.press('Set a rate');
  await expect(phone.field('Rate per SNF point')).toHaveValue('3.00');
  await phone.choose('Buffalo');
  await expect(phone.field('Base rate')).toHaveValue('');
  await phone.fill({ 'Base rate': '0', 'Base fat %': '0', 'Rate per fat point': '8.50' });
  await expect(phone.page.getByTestId('sample-rate')).toContainText(['6.5%₹55.25']);
  await phone.choose('Mixed');
  await expect(phone.field('Rate per fat point')).toHaveValue('8.50');
  await phone.press('Save');
  await expect(phone.part('rate-card')).toContainText('₹8.50 per 1% fat');
});

test('a pasted chart is previewed, a fault names its cell, and it saves offline', async ({ owner, phone }) => {
  await phone.signIn(owner);
  await openForm(phone);
  await phone.setOffline(true);
  await phone.choose('Buffalo');
  await phone.choose('Chart');
  await phone.press('Save');
  await expect(phone.text('Paste a chart, or pick a file.')).toBeVisible();

  const pasted = 'Buffalo rates\n\nFat/SNF\t8.0%\t8.8%\n6.0\t₹28,84\t37.62\n6.5\t31.10\t\n';
  await phone.fill({ 'Paste the chart': pasted.replace('37.62', '37.6x') });
  await expect(phone.text(/Row 4, column 3.*37\.6x.*is not a number/)).toBeVisible();
  await phone.fill({ 'Paste the chart': pasted });
  await expect(phone.page.getByLabel('Fat 6.5, SNF 8.8: no rate')).toBeVisible();
  await expectTrial(phone, '6.2', '8.5', '₹28.84');
  await expectTrial(phone, '6.5', '8.8', 'No rate');
  await expectTrial(phone, '6.0', '8.8', '₹37.62');
  await expectTrial(phone, '5.9', '8.0', 'No rate');
  await phone.press('Save');

  await expect(phone.page.getByTestId('rate-card')).toContainText(/Fat 6\.0–6\.5, SNF 8\.0–8\.8.*waiting to sync/);
  await phone.setOffline(false);
  const rates = [
    ['28.84', '37.62'],
    ['31.10', null],
  ];
  await expect
    .poll(() => owner.list('/rate-cards'))
    .toMatchObject([{ milkType: 'buffalo', chart: { fat: ['6.0', '6.5'], snf: ['8.0', '8.8'], rates } }]);

  await phone.press('Set a rate');
  await expectTrial(phone, '6.5', '8.0', '₹31.10');
  await phone.fill({ 'Raise every rate by': '10' });
  await phone.choose('Per cent');
  await expectTrial(phone, '6.5', '8.0', '₹34.21');
  await phone.choose('Evening');
  await phone.press('Save');
  await expectRows(phone.part('rate-card'), [/From the evening of/, /From \d/]);
  await expect
    .poll(async () => (await owner.list('/rate-cards')).find(({ effectiveShift }) => effectiveShift === 'evening'))
    .toMatchObject({
      chart: {
        rates: [
          ['31.72', '41.38'],
          ['34.21', null],
        ],
      },
    });
});

test('a workbook gives a card for each sheet, after its questions are answered', async ({ owner, phone }) => {
  await owner.rateCard({ milkType: 'buffalo', effectiveFrom: daysAgo(-3) });
  const Cow = [
    ['', 8, 9],
    [8, 38.6666, 40],
    [9, 41, 420],
  ];
  const Buffalo = [
    ['Fat/SNF', 26, 28],
    [6, 50, 51],
    [7, 58, 59],
  ];
  await phone.signIn(owner);
  await openForm(phone);
  await phone.choose('Chart');
  await pickFile(phone, workbook({ Cow, Buffalo }));
  await phone.choose('Sheet “Cow”');
  await phone.press('Save');
  await expect(phone.text('Answer the question above first.')).toBeVisible();
  await phone.choose('Across the top');
  await expect(phone.text('1 cell was rounded')).toBeVisible();
  await phone.press('Save');
  await expect(phone.page.getByRole('dialog')).toContainText('Fat 9.0, SNF 9.0: ₹420.00');
  await phone.press('Yes, save them');
  await phone.press('Read it');

  await expect(phone.text(`This rate ends on ${showDay(daysAgo(-2))}`)).toBeVisible();
  await phone.page.getByRole('switch', { name: 'These are lactometer readings' }).click();
  await expect(phone.text(/needs a lactometer reading, which the centre does not take/)).toBeVisible();
  await phone.press('Save');
  await expect
    .poll(async () => (await owner.list('/rate-cards')).slice(1))
    .toMatchObject([
      {
        milkType: 'cow',
        chart: {
          rates: [
            ['38.67', '41.00'],
            ['40.00', '420.00'],
          ],
        },
      },
      { milkType: 'buffalo', chart: { clr: ['26.0', '28.0'] } },
    ]);
});

test('a file of 200 by 100 cells is drawn in part and saved whole, and a larger one is refused', async ({
  owner,
  phone,
}) => {
  const steps = (count, first) => Array.from({ length: count }, (_, index) => ((first + index) / 10).toFixed(1));
  const rateAt = (row, column) => `${20 + row}.${String(column).padStart(2, '0')}`;
  const snf = steps(100, 50);
  const fileOf = (rows) =>
    [['Fat/SNF', ...snf], ...steps(rows, 10).map((fat, row) => [fat, ...snf.map((_, column) => rateAt(row, column))])]
      .map((cells) => cells.join(','))
      .join('\r\n');

  await phone.signIn(owner);
  await openForm(phone);
  await phone.choose('Chart');
  await pickFile(phone, 'x'.repeat(5_000_001));
  await expect(phone.text('The limit is 5 MB')).toBeVisible();
  await pickFile(phone, fileOf(201));
  await expect(phone.text(/Row 202.*at most 200 fat rows/)).toBeVisible();
  await pickFile(phone, `\ufeff${fileOf(200)}`);

  const grid = phone.page.getByTestId('chart-grid');
  await expect(grid.getByLabel('Fat 1.0, SNF 5.0: ₹20.00')).toBeVisible();
  await grid.scrollIntoViewIfNeeded();
  for (const part of ['chart-rows', 'chart-columns'])
    await grid.getByTestId(part).evaluate((box) => box.scroll({ top: box.scrollHeight, left: box.scrollWidth }));
  await expect(grid.getByLabel('Fat 20.9, SNF 14.9: ₹219.99')).toBeInViewport();
  await expect(grid.getByLabel('SNF 14.9', { exact: true })).toBeInViewport();
  expect(await grid.getByLabel('Fat').count()).toBeLessThan(300);

  await phone.press('Save');
  await expect.poll(async () => (await owner.list('/rate-cards')).length).toBe(1);
  const [{ chart }] = await owner.list('/rate-cards');
  expect(chart.rates).toEqual(steps(200, 10).map((_, row) => snf.map((_step, column) => rateAt(row, column))));
});

test('a refused card opens with its values and the reason, and is saved once', async ({ owner, phone }) => {
  await phone.signIn(owner);
  await openForm(phone);
  const results = [{ status: 422, error: { code: 'bad_value', message: 'The server says no.' } }];
  const json = { ...(await owner.call('POST', '/sync/push', { writes: [] })), results };
  await phone.page.route('**/sync/push', (route) => route.fulfill({ json }), { times: 1 });
  await phone.choose('Mixed');
  await phone.fill({ 'Base rate': '40', 'Base fat %': '3.5', 'Rate per fat point': '2' });
  await phone.press('Save');

  await phone.press('Review');
  await phone.press('Fix');
  await expect(phone.field('Base rate')).toHaveValue('40.00');
  await expect(phone.text('The server says no.')).toBeVisible();
  await phone.fill({ 'Base rate': '41' });
  await phone.press('Save');
  await expect.poll(() => owner.list('/rate-cards')).toMatchObject([{ milkType: 'mixed', baseRate: '41.00' }]);
  await expect(phone.button('Fix')).toHaveCount(0);
});

test('an operator reads the card in effect, those to come and the history, and can change none', async ({
  owner,
  phone,
}) => {
  await owner.rateCard({ baseRate: '38' });
  await owner.rateCard({ baseRate: '39', effectiveFrom: daysAgo(5) });
  await owner.rateCard({ baseRate: '41', perFatPoint: '8.55', effectiveFrom: daysAgo(5) });
  await owner.rateCard({ baseRate: '44', effectiveFrom: daysAgo(-5) });
  await phone.signIn(await owner.staff('operator', 'Meena'));
  await phone.press('Settings');
  await phone.press(/Milk rates/);

  await expectRows(phone.text(/^(In effect|Upcoming|History|₹\d+\.00 at fat.*|replaced)$/), [
    'In effect',
    /₹41/,
    'Upcoming',
    /₹44/,
    'History',
    /₹39/,
    'replaced',
    /₹38/,
  ]);
  await expect(phone.button(/Set a rate|Re-price/)).toHaveCount(0);
  await phone.press(/₹41/);
  await expect(phone.text('In effect today.')).toBeVisible();
  await expect(phone.text('₹0.855 for each 0.1%')).toBeVisible();
});
