import { showDay } from '@dairy/domain';
import { daysAgo, today } from '../support/api';
import { expect, test } from '../support/fixtures';
import { pick, Shop } from '../support/shop';

test('acceptance check 5: price locked on order', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  await shop.product('Toned milk');
  await shop.customer('Meera');
  await phone.signIn(owner);

  await phone.tab('Sales');
  await phone.press('New order');
  await pick(phone, 'Customer', 'Meera');
  await pick(phone, 'Product 1', 'Toned milk');
  await phone.fill({ 'Quantity 1': '2' });
  await phone.press('Save');
  await expect(phone.part('order')).toContainText('₹120.00');

  await phone.more('Prices');
  await phone.press(/^Toned milk/);
  await phone.fill({ Price: '64' });
  await phone.press('Save');
  await expect(phone.button(/^Toned milk/)).toContainText('₹64.00');
  await expect.poll(() => owner.list('/prices')).toHaveLength(2);

  await phone.tab('Sales');
  await phone.part('order').click();
  await expect(phone.part('total')).toHaveText('Total₹120.00');
  expect(await owner.list('/orders')).toMatchObject([{ total: '120.00' }]);

  await test.step('an edit keeps the price too', async () => {
    await phone.press('Edit order');
    await phone.fill({ 'Quantity 1': '3' });
    await expect(phone.part('order-total')).toHaveText('Total₹180.00');
    await phone.press('Save');
    await expect.poll(() => owner.list('/orders')).toMatchObject([{ total: '180.00' }]);
  });
});

test('acceptance check 10: credit in Finance', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const order = await shop.order(await shop.customer('Meera'), await shop.product('Milk', { stock: '10' }), '2');
  const stop = await shop.assign(order, owner);
  await owner.call('POST', `/assignments/${stop.id}/outcome`, { outcome: 'delivered' });
  await phone.signIn(owner);

  await phone.tab('Sales');
  await phone.part('order').click();
  await phone.press('Record sale');
  await phone.choose('Credit');
  await phone.press('Save');
  await expect(phone.text('On credit')).toBeVisible();

  await phone.more('Finance');
  await expect(phone.part('debt')).toHaveText(/^Meera₹120\.00/);
  await expect(phone.part('income')).toContainText('₹0.00');

  await test.step('settling it moves it to income', async () => {
    await phone.part('debt').click();
    await phone.press('Take payment');
    await phone.choose('UPI');
    await phone.press('Save');
    await expect(phone.part('closing')).toHaveText('Owes₹0.00');
    await phone.press('Back');
    await expect(phone.part('income')).toContainText('₹120.00');
    await expect(phone.part('outstanding')).toContainText('₹0.00');
    await expect.poll(() => owner.list('/income')).toMatchObject([{ amount: '120.00', source: 'sale' }]);
  });
});

test('a business is set up and makes a counter sale with no signal', async ({ owner, phone }) => {
  await phone.signIn(owner);
  await expect(phone.button('Add your first supplier')).toBeVisible();
  const reconnect = await phone.blockApi();

  await phone.tab('Stock');
  await phone.press('Add a product');
  await phone.fill({ Name: 'Curd', 'Low-stock threshold': '1' });
  await phone.choose('Kg');
  await phone.press('Save');
  await phone.part('product').click();
  await phone.press('Adjust stock');
  await phone.choose('Remove');
  await phone.fill({ Quantity: '5', Reason: 'Opening stock' });
  await phone.press('Save');
  await expect(phone.text('Not enough stock')).toBeVisible();
  await phone.choose('Add');
  await phone.press('Save');
  await expect(phone.part('on-hand')).toHaveText('In stock5 kg');

  await phone.more('Customers');
  await phone.press('Add a customer');
  await phone.fill({ Name: 'लक्ष्मी त्रिपाठी', Address: '4 Station Road' });
  await phone.press('Save');
  await expect(phone.part('customer')).toContainText('waiting to sync');

  await phone.tab('Sales');
  await phone.press('New order');
  await pick(phone, 'Customer', 'लक्ष्मी');
  await pick(phone, 'Product 1', 'Curd');
  await phone.fill({ 'Quantity 1': '1,5' });
  await phone.press('Save');
  await expect(phone.text('Set a price first')).toBeVisible();
  await phone.press('Set price');
  await phone.fill({ Price: '80.50' });
  await phone.press('Save');
  await expect(phone.part('order-total')).toHaveText('Total₹120.75');
  await phone.press('Save');
  await phone.part('order').click();
  await phone.press('Record sale');
  await phone.page.getByRole('switch', { name: 'Handed over now' }).click();
  await phone.press('Save');
  await expect(phone.text('Paid · Cash')).toBeVisible();

  await phone.page.reload();
  await expect(phone.part('sales-total')).toHaveText('Sales₹120.75');
  await phone.tab('Sales');
  await expect(phone.part('order')).toContainText('waiting to sync');
  await reconnect();
  await expect(phone.text('waiting to sync')).toHaveCount(0);
  expect(await owner.list('/orders')).toMatchObject([{ total: '120.75', status: 'delivered', paid: true }]);
  expect(await owner.list('/products')).toMatchObject([{ onHand: '3.50' }]);
});

test('standing orders are made once a day, and those skipped are listed', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  await shop.product('Milk');
  const ghee = await shop.product('Ghee', { price: null });
  await shop.customer('Kiran', { standingOrder: [{ productId: ghee.id, qty: '1' }] });
  await phone.signIn(owner);
  await phone.more('Customers');
  await phone.press('Add a customer');
  await phone.fill({ Name: 'Meera', Address: '4 Station Road' });
  await phone.press('Add a line');
  await pick(phone, 'Product 1', 'Milk');
  await phone.fill({ 'Quantity 1': '1.5' });
  await phone.press('Save');

  await phone.tab('Sales');
  for (const [summary, skipped] of [
    ['1 order created, 1 skipped.', [/KiranSet a price first/]],
    ['0 orders to create', [/KiranSet a price first/, /MeeraAlready has an order/]],
  ] as const) {
    await phone.press("Create this day's orders");
    if (summary.startsWith('1')) await phone.press('Create orders');
    await expect(phone.text(summary)).toBeVisible();
    for (const reason of skipped) await expect(phone.part('skipped').filter({ hasText: reason })).toBeVisible();
    await phone.press('Done');
  }
  await expect(phone.part('order')).toHaveText(/^Meera₹90\.00/);
  await expect.poll(() => owner.list('/orders')).toMatchObject([{ total: '90.00', date: today() }]);
});

test('cancelling a paid order refunds it and takes it out of revenue', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk');
  await shop.sell(await shop.order(await shop.customer('Meera'), milk, '2'), 'cash');
  await shop.sell(await shop.order(await shop.customer('Kiran'), milk, '1'), 'upi');
  await phone.signIn(owner);
  await phone.tab('Sales');
  await phone.press(/^Meera/);
  await phone.press('Cancel order');
  await expect(phone.text('A refund of ₹120.00')).toBeVisible();
  await phone.press('Yes, cancel');
  await phone.press('Back');
  await phone.choose('Cancelled');
  await expect(phone.part('order')).toHaveText(/^Meera.*Refunded/);

  await phone.tab('Revenue');
  await expect(phone.part('share')).toHaveText(`${showDay(today())}1 order₹60.00`);
  await phone.choose('Product');
  await expect(phone.part('share')).toHaveText('Milk1 L₹60.00');
  await phone.choose('Customer');
  await expect(phone.part('share')).toHaveText('Kiran1 order₹60.00');

  await phone.more('Finance');
  await phone.tab('Income');
  await expect(phone.part('income-entry').filter({ hasText: 'Refund' })).toContainText('-₹120.00');
  await expect(phone.part('income')).toContainText('₹60.00');
});

test('other income is added, edited and deleted', async ({ owner, phone }) => {
  await phone.signIn(owner);
  await phone.more('Finance');
  await phone.tab('Income');
  await phone.press('Add other income');
  await phone.fill({ Amount: '1e3', Note: 'Manure' });
  await phone.press('Save');
  await expect(phone.text('Amount must be a number')).toBeVisible();
  await phone.fill({ Amount: '1,500' });
  await phone.press('Save');
  await expect.poll(() => owner.list('/income')).toMatchObject([{ amount: '1500.00', note: 'Manure' }]);
  await phone.text('Manure').click();
  await phone.fill({ Amount: '900' });
  await phone.press('Save');
  await expect(phone.part('income')).toContainText('₹900.00');
  await phone.text('Manure').click();
  await phone.press('Delete income');
  await phone.press('Delete');
  await expect.poll(() => owner.list('/income')).toEqual([]);
});

test('a customer’s patterns, with a last order that only the server still has', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk', { stock: '100' });
  const [meera, kiran] = [await shop.customer('Meera'), await shop.customer('Kiran')];
  await shop.order(meera, milk, '30', daysAgo(29));
  await shop.order(meera, milk, '15', daysAgo(2));
  await shop.sell(await shop.order(meera, milk, '9', daysAgo(500)), 'cash', true);
  await shop.sell(await shop.order(kiran, milk, '1', daysAgo(800)), 'cash', true);
  await phone.signIn(owner);
  await phone.more('Customers');
  await phone.press(/^Meera/);
  await expect(phone.part('average')).toHaveText('Milk1.5 L');
  await expect(phone.part('most-ordered')).toContainText('Milk');
  await expect(phone.part('last-order')).toContainText(showDay(daysAgo(2)));
  await phone.press('Back');

  const asked = phone.page.waitForResponse(/\/orders\?.*customerId=/);
  await phone.press(/^Kiran/);
  await asked;
  await expect(phone.part('last-order')).toContainText(showDay(daysAgo(800)));

  await phone.press('Delete or archive');
  await phone.press('Delete');
  await expect(phone.part('customer')).toHaveText(/Meera/);
  await phone.choose('Archived');
  await phone.press(/^Kiran/);
  await phone.press('Restore');
  await expect.poll(() => owner.call('GET', `/customers/${kiran.id}`)).toMatchObject({ archived: false, rev: 3 });
});

test('an order that the server refuses keeps its values, and can be fixed', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk');
  await shop.product('Chaas', { price: '20' });
  await shop.customer('Meera');
  await phone.signIn(owner);
  await phone.tab('Sales');
  await phone.press('New order');
  await pick(phone, 'Customer', 'Meera');
  await pick(phone, 'Product 1', 'Milk');
  await phone.fill({ 'Quantity 1': '2' });
  await owner.call('PATCH', `/products/${milk.id}`, { active: false });
  const reconnect = await phone.blockApi();
  await phone.press('Save');
  await expect(phone.part('order')).toContainText('waiting to sync');
  await reconnect();
  await expect(phone.text('No orders')).toBeVisible();

  await phone.press('Review');
  await phone.press(/^Fix/);
  await expect(phone.text('Milk is not active.')).toBeVisible();
  await expect(phone.field('Quantity 1')).toHaveValue('2.00');
  await pick(phone, 'Product 1', 'Chaas');
  await phone.press('Save');
  await expect.poll(() => owner.list('/orders')).toMatchObject([{ total: '40.00' }]);
  await expect(phone.button(/^Fix/)).toBeHidden();
});
