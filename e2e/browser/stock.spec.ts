import { today } from '../support/api';
import { expect, test } from '../support/fixtures';
import { Shop } from '../support/shop';

test('a product is edited, hidden from new orders, and archived', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk', { stock: '4' });
  await shop.product('Curd', { stock: '4' });
  await phone.signIn(owner);
  await phone.tab('Stock');
  await phone.press(/Milk/);
  await phone.press('Edit product');
  await phone.fill({ 'Low-stock threshold': '4' });
  await phone.press('Save');
  await expect(phone.text('Low stock')).toBeVisible();
  await phone.page.getByRole('switch', { name: 'Active' }).click();

  await phone.tab('Dashboard');
  await expect(phone.part('active-items')).toHaveText('Inventory1 item');
  await phone.tab('Sales');
  await phone.press('New order');
  await phone.press('Product 1');
  await expect(phone.page.getByRole('dialog').getByRole('button', { name: /in stock/ })).toHaveText(/^Curd/);
  await phone.press('Close');

  await phone.tab('Stock');
  await phone.press('Delete or archive');
  await phone.press('Delete');
  await expect(phone.part('product')).toHaveText(/Curd/);
  await expect
    .poll(() => owner.call('GET', `/products/${milk.id}`))
    .toMatchObject({ lowStockThreshold: '4.00', active: false, archived: true });
});

test('a removal that the server refuses comes back as it was typed', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk', { stock: '5' });
  await phone.signIn(owner);
  await phone.tab('Stock');
  await phone.part('product').click();
  const reconnect = await phone.blockApi();
  await shop.adjust(milk, '-2');
  await phone.press('Adjust stock');
  await phone.choose('Remove');
  await phone.fill({ Quantity: '4', Reason: 'Spoiled' });
  await phone.press('Save');
  await expect(phone.part('on-hand')).toHaveText('In stock1 L');
  await reconnect();
  await expect(phone.part('on-hand')).toHaveText('In stock3 L');

  await phone.press('Review');
  await phone.press(/^Fix/);
  await expect(phone.text('Not enough stock')).toBeVisible();
  await expect(phone.field('Reason')).toHaveValue('Spoiled');
  await phone.fill({ Quantity: '3' });
  await phone.press('Save');
  await expect.poll(() => shop.stockOf(milk)).toBe('0.00');
});

test('lists of 1,000 rows draw only those near the screen', async ({ owner, phone }) => {
  const shop = new Shop(owner);
  const milk = await shop.product('Milk');
  const numbers = Array.from({ length: 1000 }, (_, index) => index + 1);
  await owner.createAll(
    '/products',
    numbers.map((n) => ({ name: `Sweet ${n}`, unit: 'kg', lowStockThreshold: '0' })),
  );
  const customers = await owner.createAll(
    '/customers',
    numbers.map((n) => ({ name: `House ${n}`, address: 'Station Road' })),
  );
  await owner.createAll(
    '/orders',
    customers.map((customerId) => ({ customerId, date: today(), lines: [{ productId: milk.id, qty: '1' }] })),
  );
  await phone.signIn(owner);

  const expectFew = async (row: string) => {
    await expect(phone.part(row).first()).toBeVisible();
    expect(await phone.part(row).count()).toBeLessThan(60);
  };
  await expectFew('low-stock');
  await phone.tab('Sales');
  await expectFew('order');
  await phone.tab('Stock');
  await expectFew('product');
  await phone.more('Deliveries');
  await expect(phone.text('1000 to assign')).toBeVisible();
  await expectFew('delivery');
  await phone.more('Customers');
  await expectFew('customer');
  await phone.fill({ Search: 'house 1000' });
  await expect(phone.part('customer')).toHaveText(/House 1000/);
});
