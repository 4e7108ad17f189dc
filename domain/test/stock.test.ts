import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { dayFigures, sumOf } from '../src';
import { Dairy, milkFrom, TODAY } from './dairy';

let dairy: Dairy;
beforeEach(() => {
  dairy = new Dairy();
});

const onHand = (id) => dairy.row('products', id).onHand;
const adjust = (productId, change) => dairy.attempt('adjustStock', { productId, change, reason: 'Counted' });
const batch = (productId, values = {}) =>
  dairy.write('addBatch', { productId, date: TODAY, milkLitresUsed: '40', qtyProduced: '8', ...values });
const SHORT = { status: 422, message: 'Not enough stock' };

describe('the stock guard', () => {
  test('blocks a delivery, adding up the lines of one product, and changes nothing', async () => {
    const [plenty, scarce] = [await dairy.product({ stock: '9' }), await dairy.product({ stock: '1' })];
    const order = await dairy.order('', '', {
      lines: [plenty, scarce, scarce].map((productId) => ({ productId, qty: '1' })),
    });
    expect(await dairy.deliver(order)).toMatchObject(SHORT);
    expect([dairy.row('orders', order.id).status, onHand(plenty), onHand(scarce)]).toEqual(['assigned', 900, 100]);
  });

  test('covers a counter sale', async () => {
    const milk = await dairy.product({ stock: '3' });
    const handOver = async () =>
      dairy.attempt('recordSale', { payMethod: 'cash', handedOver: true }, { target: (await dairy.order(milk)).id });
    expect(await handOver()).toMatchObject({ result: { status: 'delivered', paid: true } });
    expect(await handOver()).toMatchObject(SHORT);
    expect([onHand(milk), dairy.all('income').length]).toEqual([100, 1]);
  });

  test('covers adjustments and the undoing of a batch', async () => {
    const paneer = await dairy.product();
    const { id: target } = await batch(paneer);
    expect(await adjust(paneer, '-8.01')).toMatchObject(SHORT);
    await adjust(paneer, '-1');
    expect(await dairy.attempt('deleteBatch', {}, { target })).toMatchObject(SHORT);
    await dairy.write('editBatch', { qtyProduced: '1' }, { target });
    expect(onHand(paneer)).toBe(0);
  });

  test('cannot be passed by editing the product', async () => {
    const target = await dairy.product();
    expect(await dairy.write('editProduct', { onHand: '5' }, { target })).toMatchObject({ onHand: 0 });
  });
});

describe('alerts', () => {
  test('a delivery from the threshold down raises one', async () => {
    const milk = await dairy.product({ stock: '5', lowStockThreshold: '5' });
    expect(dairy.all('alerts')).toEqual([]);
    await dairy.deliver(await dairy.order(milk, '3'));
    await adjust(milk, '-1');
    expect(dairy.all('alerts')).toMatchObject([{ productId: milk, onHand: 200, threshold: 500 }]);
  });

  test('re-arm only above the threshold, whether the stock rises or the threshold falls', async () => {
    const milk = await dairy.product({ stock: '6', lowStockThreshold: '5' });
    for (const change of ['-1', '-1', '1', '-1', '2', '-2']) await adjust(milk, change);
    await dairy.write('editProduct', { lowStockThreshold: '3' }, { target: milk });
    await adjust(milk, '-1');
    expect(dairy.all('alerts').map((alert) => alert.onHand)).toEqual([500, 400, 300]);
  });
});

test('stock is the sum of its movements and never negative, whatever is done', async () => {
  const steps = fc.array(fc.tuple(fc.nat(5), fc.integer({ min: 1, max: 9 }).map(String)), { maxLength: 15 });
  await fc.assert(
    fc.asyncProperty(steps, async (list) => {
      dairy = new Dairy();
      const milk = await dairy.product({ lowStockThreshold: '4' });
      const onBatch = (name, body) => dairy.attempt(name, body, { target: dairy.all('batches')[0]?.id });
      const actions = [
        (qty) => adjust(milk, qty),
        (qty) => adjust(milk, `-${qty}`),
        (qty) => batch(milk, { qtyProduced: qty }),
        (qty) => onBatch('editBatch', { qtyProduced: qty }),
        () => onBatch('deleteBatch', {}),
        async (qty) => dairy.deliver(await dairy.order(milk, qty)),
      ];
      for (const [action, qty] of list) {
        await actions[action](qty);
        expect(onHand(milk)).toBe(sumOf(dairy.all('movements'), 'change'));
        expect(onHand(milk)).toBeGreaterThanOrEqual(0);
      }
    }),
    { numRuns: 60 },
  );
});

test('a product with any record is archived, and one without is deleted', async () => {
  const ids = [await dairy.product()];
  for (let count = 0; count < 3; count++) ids.push(await dairy.product({ price: '' }));
  await batch(ids[1]);
  await dairy.customer({ standingOrder: [{ productId: ids[2], qty: '1' }] });
  for (const target of ids) await dairy.write('deleteProduct', {}, { target });
  expect(dairy.all('products')).toMatchObject(ids.slice(0, 3).map((id) => ({ id, archived: true })));
});

describe('units', () => {
  test('are fixed by a movement or an order', async () => {
    const [fresh, stocked, ordered] = [
      await dairy.product(),
      await dairy.product({ stock: '1' }),
      await dairy.product(),
    ];
    await dairy.order(ordered, '0.25');
    const toPieces = (target) => dairy.attempt('editProduct', { unit: 'piece' }, { target });
    for (const id of [stocked, ordered]) expect(await toPieces(id)).toMatchObject({ status: 422, field: 'unit' });
    expect(await toPieces(fresh)).toMatchObject({ result: { unit: 'piece' } });
  });

  test('a figure given in a unit that has since changed is a conflict', async () => {
    const productId = await dairy.product({ unit: 'piece' });
    const [unit, customerId] = ['kg', (await dairy.customer()).id];
    for (const [name, body] of Object.entries({
      adjustStock: { productId, unit, change: '2', reason: 'Counted' },
      addBatch: { productId, unit, date: TODAY, milkLitresUsed: '9', qtyProduced: '2' },
      addPrice: { productId, unit, price: '380', effectiveFrom: TODAY },
      addOrder: { customerId, date: TODAY, lines: [{ productId, unit, qty: '2' }] },
    }))
      expect(await dairy.attempt(name, body)).toMatchObject({ status: 409, code: 'unit_changed' });
  });

  test('pieces are whole', async () => {
    const eggs = await dairy.product({ unit: 'piece' });
    expect(await adjust(eggs, '0.5')).toMatchObject({ status: 422, field: 'change' });
    const standingOrder = [{ productId: eggs, qty: '1.5' }];
    for (const write of [
      () => batch(eggs, { qtyProduced: '1.5' }),
      () => dairy.order(eggs, '1.5'),
      () => dairy.customer({ standingOrder }),
    ])
      await expect(write()).rejects.toThrow('Pieces must be a whole number.');
  });
});

describe('the dashboard', () => {
  const figures = () =>
    dayFigures({
      collections: dairy.all('collections'),
      orders: dairy.all('orders'),
      dispatches: dairy.all('dispatches'),
      batches: dairy.all('batches'),
      products: dairy.all('products'),
    });

  test('starts at zero, with no utilisation', () => {
    expect(figures()).toEqual({ litres: 0, sales: 0, activeItems: 0, utilisation: null, lowStock: [] });
  });

  test('follows milk, batches and sales, and collected milk is not stock', async () => {
    const milk = await dairy.product();
    await dairy.write('editProduct', { active: false }, { target: await dairy.product() });
    await dairy.write('addCollection', milkFrom(await dairy.supplier(), { litres: '100', rateOverride: '42' }));
    expect(figures()).toMatchObject({ litres: 10_000, utilisation: 0, activeItems: 1, lowStock: [{ id: milk }] });
    await batch(milk);
    await dairy.deliver(await dairy.order(milk));
    await dairy.order(milk);
    expect(figures()).toMatchObject({ utilisation: 400, sales: 12_000, lowStock: [] });
    await batch(milk, { milkLitresUsed: '85.5' });
    expect(figures().utilisation).toBe(1255);
  });
});
