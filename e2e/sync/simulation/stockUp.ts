import { addDays } from '@dairy/domain';
import type { Dairy, User } from '../support/server';
import type { Leaning } from './deeds';
import type { Dice } from './dice';

const CARD = { milkType: 'cow', baseRate: '41', baseFat: '3.5', perFatPoint: '2' };

/** A business that is under way, with something for each write of its theme to act on. It gives the products. */
export async function stockUp(dairy: Dairy, dice: Dice, driver: User, theme: Leaning['theme']) {
  const some = (count: number, body: (index: number) => object) => Array.from({ length: count }, (_, at) => body(at));
  const effectiveFrom = '2020-01-01';
  await dairy.create('/rate-cards', { ...CARD, effectiveFrom, baseRate: '40.10' });
  const farmers = some(dice.between(4, 12), (index) => ({ name: `Farmer ${index}`, milkType: 'cow' }));
  const suppliers = await dairy.create('/suppliers', ...farmers);
  const milk = { shift: 'morning', litres: '5', fatPct: '4', snfPct: '8.5' };
  const entries = some(3, (index) => ({
    supplierId: suppliers[index],
    date: addDays(dairy.today, -index - 1),
    ...milk,
  }));
  await dairy.create('/collections', ...entries);

  const goods = some(4, (index) => ({ name: `Product ${index}`, unit: 'kg', lowStockThreshold: '2' }));
  const products = await dairy.create('/products', ...goods);
  await dairy.create('/prices', ...products.map((productId) => ({ productId, price: '60', effectiveFrom })));
  await dairy.create('/stock/adjust', ...products.map((productId) => ({ productId, change: '7', reason: 'Opening' })));
  const lines = [{ productId: products[0], qty: '3' }];
  const customer = { name: 'Hotel Sagar', address: 'Station Road', standingOrder: lines, driverId: driver.memberId };
  const [customerId] = await dairy.create('/customers', ...some(3, () => customer));
  await dairy.create('/orders/standing', { date: dairy.today });

  const [date, supplierId] = [dairy.today, suppliers[0]];
  if (theme === 'counter') {
    await dairy.create('/rate-cards', { ...CARD, effectiveFrom: addDays(date, -2) });
    await dairy.create('/disputes', { supplierId, date, ...milk, entryId: dice.id() });
  } else if (theme === 'paying') {
    const range = { from: addDays(date, -3), to: addDays(date, -3) };
    await dairy.create('/bills', { ...range, net: '205.50' });
    const farmers = [{ supplierId, litres: '5' }];
    await dairy.create('/account-item-groups', { date, kind: 'bonus', perLitre: '1', farmers });
  } else if (theme === 'stock') {
    await dairy.create('/batches', { date, productId: products[0], milkLitresUsed: '9', qtyProduced: '2' });
    await dairy.create('/income', { date, amount: '30' });
  } else {
    await dairy.create('/dispatches', { customerId, date, milkType: 'cow', litres: '9', amount: '400' });
    await dairy.create(`/customers/${customerId}/payments`, { date, amount: '100', payMethod: 'upi' });
  }
  return products;
}
