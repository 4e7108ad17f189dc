import { addDays, monthOf } from '@dairy/domain';
import { today } from '../support/api';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { expectRows, Report } from '../support/report';
import { pick, Shop } from '../support/shop';

/** Gives the number of taps since. The second of a double tap is not one. */
async function countTaps({ page }: Phone) {
  await page.evaluate(`window.taps = 0; addEventListener('mousedown', (event) => (taps += event.detail === 1), true)`);
  return () => page.evaluate('taps');
}

test('120 households are imported, and their round is made, stocked and assigned in three taps', async ({
  owner,
  phone,
  newPhone,
}) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk', { stock: '30' });
  const names = ['Vijay', 'Salim', 'Gopal'];
  const [vijay, salim] = await Promise.all(names.map((name) => owner.staff('delivery', name)));
  const rows = Array.from({ length: 120 }, (_, n) =>
    [`Home ${n}`, `${n} Lane`, '1.5', names[n % 3], 120 - n].join('\t'),
  );
  await phone.signIn(owner);
  await phone.more('Customers');
  await phone.press('Import a list');
  await phone.fill({ 'Paste the list': ['Name\tAddress\tQty\tDriver\tStop', ...rows].join('\n') });
  await phone.press('Save 120 rows');
  await phone.tab('Dashboard');
  const reconnect = await phone.blockApi();

  const taps = await countTaps(phone);
  await phone.tab('Sales');
  await phone.press("Create this day's orders");
  await expect(phone.part('load')).toHaveText([...names].sort().map((name) => `${name}40 stopsMilk 60 L`));
  await phone.press('Create orders and batches');
  await expect(phone.text('120 orders created')).toBeVisible();
  expect(await taps()).toBe(3);
  await reconnect();
  await expect.poll(() => owner.list('/assignments')).toHaveLength(120);
  expect(await owner.list('/batches')).toMatchObject([{ milkLitresUsed: '150.00', qtyProduced: '150.00' }]);

  await test.step('a driver is off, so his stops move in one step', async () => {
    await phone.tab('Dashboard');
    await phone.part('stops-left').click();
    await phone.choose('Salim');
    await pick(phone, 'Assign all 40', 'Vijay');
    await expect.poll(() => salim!.list('/assignments')).toEqual([]);
  });

  await test.step('the route is in stop order under its load, and a wrong tap is put right', async () => {
    const driver = await newPhone();
    await driver.signIn(vijay!);
    await expect(driver.text('Load: Milk 120 L')).toBeVisible();
    const first = driver.part('stop').filter({ hasText: /^2 · Home 118/ });
    await expect(first).toBeInViewport();
    await first.getByRole('button', { name: 'Delivered' }).click();
    await expect.poll(() => shop.stockOf(milk)).toBe('178.50');
    await driver.press('Undo');
    await expect.poll(() => shop.stockOf(milk)).toBe('180.00');
    await driver.press(/^2 · Home 118/);
    await driver.fill({ Milk: '1' });
    await driver.press('Save as delivered');
    await expect
      .poll(async () => (await owner.call('GET', '/finance')).outstanding)
      .toMatchObject([{ amount: '60.00' }]);
  });
});

test('a litre is sold at the counter in four taps, and shows among the product’s movements', async ({
  owner,
  phone,
}) => {
  await new Shop(owner).product('Milk', { stock: '5' });
  await phone.signIn(owner);
  const taps = await countTaps(phone);
  await phone.tab('Sales');
  await phone.press('Counter sale');
  await phone.press(/Milk/);
  await phone.press('Cash');
  await expect.poll(() => owner.list('/orders')).toMatchObject([{ customerId: null, total: '60.00', paid: true }]);
  expect(await taps()).toBe(4);

  await phone.tab('Stock');
  await phone.part('product').click();
  await expectRows(phone.part('movement'), ['^Sale · Counter sale−1 L', '^Counted\\+5 L']);
});

test('with no signal a driver delivers against an old stock figure, after a question', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const [milk, vijay] = [await shop.product('Milk', { stock: '8' }), await owner.staff('delivery', 'Vijay')];
  await shop.assign(await shop.order(await shop.customer('Meera'), milk, '12'), vijay);
  await phone.signIn(vijay);
  await expect(phone.part('stop')).toBeVisible();
  const reconnect = await phone.blockApi();
  await shop.adjust(milk, '50');
  await phone.press('Delivered');
  await phone.press('Yes, delivered');
  await expect(phone.text('0 stops left')).toBeVisible();
  await reconnect();
  await expect.poll(() => shop.stockOf(milk)).toBe('46.00');
});

test('a dispatch leaves the day’s milk, and its buyer pays on account', async ({ owner, phone }) => {
  await owner.entry(await owner.supplier('Ramesh'), { litres: '100', rateOverride: '42' });
  await new Shop(owner).customer('Anand Plant');
  await phone.signIn(owner);
  await phone.more('Dispatches');
  await phone.press('New dispatch');
  await pick(phone, 'Buyer', 'Anand Plant');
  await phone.fill({ Litres: '90', Rate: '46', 'Fat %': '4.3' });
  await expect(phone.part('dispatch-total')).toContainText('₹4,140.00');
  await phone.fill({ Amount: '4,000' });
  await phone.press('Save');
  await expect(phone.part('milk-day')).toContainText(/10 L left.*Fat bought 4.5%, found by the buyer 4.3%/);

  await phone.tab('Dashboard');
  await expect(phone.part('sales-total')).toHaveText('Sales₹4,000.00');
  await phone.part('money-owed').click();
  await phone.part('debt').click();
  await phone.press('Take payment');
  await phone.fill({ Amount: '1500' });
  await phone.press('Save');
  await expect(phone.part('closing')).toHaveText('Owes₹2,500.00');
  await phone.press('Take back');
  await phone.press('Yes, take it back');
  await expect(phone.part('closing')).toHaveText('Owes₹4,000.00');
  await expect.poll(() => owner.list('/income')).toHaveLength(2);
  expect((await owner.call('GET', '/reports/milk')).days).toMatchObject([
    { date: today(), collected: '100.00', used: '0.00', dispatched: '90.00', left: '10.00' },
  ]);
});

test('last month’s statements are one PDF, a sheet each, cut at the month’s end', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk', { stock: '50' });
  const month = monthOf(today(), today() === monthOf(today()).to ? 0 : 1);
  const meera = await shop.customer('<b>Meera & Sons</b>', { openingBalance: '100' });
  await shop.customer('Nobody');
  for (let back = -1; back < 28; back++)
    await shop.sell(await shop.order(meera, milk, '2', addDays(month.to, -back)), 'credit');
  await shop.sell(await shop.order(await shop.customer('Kiran'), milk, '1', month.to), 'credit');
  await phone.signIn(owner);
  await phone.more('Finance');
  await phone.press('Statements');
  await expect(phone.part('statement')).toHaveCount(2);
  const { pages } = await new Report(phone).pdf();
  expect(pages).toEqual([
    expect.stringMatching(/<b>Meera & Sons<\/b>.*Brought forward\s+₹100.00.*To pay\s+₹3,460.00/s),
    expect.stringMatching(/Kiran.*To pay\s+₹60.00/s),
  ]);
});
