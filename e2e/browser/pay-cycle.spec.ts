import { daysAgo, today } from '../support/api';
import { Counter } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { Report } from '../support/report';

// The expected figures are worked out here in BigInt, with none of the app's code.
const SUPPLIERS = Array.from({ length: 150 }, (_, index) => index + 1);
const isBuffalo = (number) => number % 3 === 0;
const halfUp = (value: bigint, over: bigint) => (2n * value + over) / (2n * over);
const decimal = (whole: bigint, places = 2) => {
  const unit = 10n ** BigInt(places);
  return `${whole / unit}.${String(whole % unit).padStart(places, '0')}`;
};
const inLakhs = (whole: bigint) => `${(whole / 100n).toLocaleString('en-IN')}.${decimal(whole).slice(-2)}`;

const CHART_FATS = [55n, 60n, 65n, 70n, 75n];
const CHART_SNFS = [80n, 85n, 90n];
const chartRate = (fat: bigint, snf: bigint) => fat * 83n + snf * 7n + 1n;

/** One supplier's can at one turn: centilitres, tenths of a per cent, and paise. */
function canOf(number: number, turn: number) {
  const mix = BigInt(number * 7919 + turn * 104_729);
  const litres = 300n + BigInt(number) * 7n + (mix % 97n);
  const fat = (isBuffalo(number) ? 55n : 30n) + (mix % 19n);
  const snf = 80n + (mix % 11n);
  const rate = isBuffalo(number)
    ? chartRate(fat - (fat % 5n), snf - (snf % 5n))
    : halfUp(33_150n + (fat - 35n) * 435n + (snf - 85n) * 215n, 10n);
  const typed = { litres: decimal(litres), fatPct: decimal(fat, 1), snfPct: decimal(snf, 1) };
  return { number, litres, amount: halfUp(litres * rate, 100n), typed };
}

const sum = (cans, field: 'litres' | 'amount'): bigint => cans.reduce((total, can) => total + can[field], 0n);

test('a shift of 150 entries, some typed offline, and a 10-day cycle add up to the paisa everywhere', async ({
  owner,
  phone,
  newPhone,
}) => {
  const days = Array.from({ length: 10 }, (_, index) => daysAgo(9 - index));
  await owner.rateCard({ baseRate: '33.15', perFatPoint: '4.35', baseSnf: '8.5', perSnfPoint: '2.15' });
  await owner.create('/rate-cards', {
    milkType: 'buffalo',
    effectiveFrom: '2020-01-01',
    chart: {
      fat: CHART_FATS.map((fat) => decimal(fat, 1)),
      snf: CHART_SNFS.map((snf) => decimal(snf, 1)),
      rates: CHART_FATS.map((fat) => CHART_SNFS.map((snf) => decimal(chartRate(fat, snf)))),
    },
  });
  const ids = await owner.createAll(
    '/suppliers',
    SUPPLIERS.map((number) => ({
      number,
      name: `Farmer ${number}`,
      village: 'Vadod',
      milkType: isBuffalo(number) ? 'buffalo' : 'cow',
    })),
  );
  const shift = SUPPLIERS.map((number) => canOf(number, 0));
  const onServer = async () => (await owner.list('/collections')).length;

  await owner.createAll(
    '/collections',
    shift
      .slice(0, 138)
      .map(({ number, typed }) => ({ supplierId: ids[number - 1], date: today(), shift: 'morning', ...typed })),
  );
  await test.step('an operator records the end of the shift, and loses the signal', async () => {
    const atCounter = await newPhone();
    await atCounter.signIn(await owner.staff('operator', 'Meena'));
    const counter = await new Counter(atCounter).open();
    const record = async (cans) => {
      for (const { number, typed } of cans) await counter.record(number, typed.litres, typed.fatPct, typed.snfPct);
    };
    await record(shift.slice(138, 144));
    await expect.poll(onServer).toBe(144);
    await atCounter.setOffline(true);
    await record(shift.slice(144));
    await counter.close();

    const report = new Report(atCounter);
    await report.open(days[0]!, today());
    await expect(report.notes).toContainText(['Includes 6 entries not yet synced.']);
    expect((await report.csv()).rows.at(-1)!.at(-1)).toBe(decimal(sum(shift, 'amount')));
    expect(await onServer()).toBe(144);
    await atCounter.setOffline(false);
    await expect(report.notes).toHaveCount(0);
    expect(await onServer()).toBe(150);
  });

  // The cycle's other 19 shifts, with a few farmers missing from each.
  const others = days
    .flatMap((date) => ['morning', 'evening'].map((name) => ({ date, shift: name })))
    .filter((turn) => turn.date !== days[9] || turn.shift === 'evening')
    .flatMap((turn, index) =>
      SUPPLIERS.filter((number) => (number + index) % 23 > 0).map((number) => ({ turn, ...canOf(number, index + 1) })),
    );
  await owner.createAll(
    '/collections',
    others.map(({ number, turn, typed }) => ({ supplierId: ids[number - 1], ...turn, ...typed })),
  );
  const cycle = [...shift, ...others];
  const [litres, amount] = [sum(cycle, 'litres'), sum(cycle, 'amount')];
  const owed = SUPPLIERS.map((number) => cycle.filter((can) => can.number === number));
  const expected = (show) => owed.map((cans) => [show(sum(cans, 'litres')), show(sum(cans, 'amount'))]);

  await phone.signIn(owner);
  const report = new Report(phone);
  await report.open(days[0]!, today());
  await report.expectTotals(`${inLakhs(litres).replace(/\.?0+$/, '')} L`, `₹${inLakhs(amount)}`);
  await expect(report.notes).toHaveCount(0);

  const { lines } = await report.pdf();
  const printed = lines.filter((line) => /^(\d+ Farmer|Total) /.test(line)).map((line) => line.split(/ ₹?/));
  expect(printed.map((cells) => [cells.at(-5), cells.at(-1)])).toEqual([
    ...expected(inLakhs),
    // Under the suppliers, and again under the kinds of milk.
    [inLakhs(litres), inLakhs(amount)],
    [inLakhs(litres), inLakhs(amount)],
  ]);

  const { rows } = await report.csv();
  expect(rows.slice(-151).map((cells) => [cells[4], cells[8]])).toEqual([
    ...expected(decimal),
    [decimal(litres), decimal(amount)],
  ]);
  expect(rows.at(-1)![3]).toBe(String(cycle.length));

  const server = await owner.call('GET', `/reports/collections?from=${days[0]}&to=${today()}`);
  expect(server.suppliers.map((line) => [line.litres, line.amount])).toEqual(expected(decimal));
  expect(server.totals).toMatchObject({ litres: decimal(litres), amount: decimal(amount) });
});
