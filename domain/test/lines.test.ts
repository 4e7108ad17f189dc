import { expect, test } from 'vitest';
import { quoteLines } from '../src';

const price = (amount, effectiveFrom, rank = 1) => ({
  id: `p${amount}`,
  deleted: false,
  productId: 'milk',
  price: amount,
  effectiveFrom,
  rank,
});
const prices = [price(4010, '2027-01-01'), price(6400, '2027-01-10')];
const milk = (qty) => ({ productId: 'milk', qty });

test('a typed line is quoted at the price of its day, rounded half up', () => {
  expect(quoteLines([milk('8,25'), milk('1e3')], '2027-01-09', prices)).toMatchObject([
    { unitPrice: 4010, amount: 33083 },
    { unitPrice: 4010, amount: 0 },
  ]);
  expect(quoteLines([milk('1')], '2026-12-31', prices)).toEqual([{ unitPrice: undefined, amount: 0 }]);
});

test('an edited order keeps its prices unless it moves to another day', () => {
  const order: any = { date: '2027-01-10', lines: [{ productId: 'milk', priceId: 'p4010' }] };
  expect(quoteLines([milk('2')], '2027-01-10', prices, order)).toMatchObject([{ unitPrice: 4010, amount: 8020 }]);
  expect(quoteLines([milk('2')], '2027-01-11', prices, order)).toMatchObject([{ unitPrice: 6400, amount: 12800 }]);
});
