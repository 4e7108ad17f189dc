import { v4 as uuid } from 'uuid';
import { describe, expect, it } from 'vitest';
import {
  forBankSheet,
  listRows,
  matchColumns,
  MONEY_COLUMNS,
  moneyPlanner,
  nextBillRange,
  payoutsOf,
  totalsOf,
  planSuppliers,
  SUPPLIER_COLUMNS,
} from '../src';
import { Dairy, TODAY } from './dairy';

it.each([
  [undefined, '2027-01-11', '2027-01-01 2027-01-10'],
  [undefined, '2027-01-17', '2027-01-01 2027-01-10'],
  [undefined, '2027-01-01', '2026-12-21 2026-12-31'],
  ['2026-12-21 2026-12-31', '2027-01-17', '2027-01-01 2027-01-10'],
  ['2026-12-16 2026-12-31', '2027-01-17', '2027-01-01 2027-01-15'],
  ['2026-12-01 2026-12-31', '2027-02-02', '2027-01-01 2027-01-31'],
  ['2027-01-01 2027-01-07', '2027-01-15', '2027-01-08 2027-01-14'],
  ['2027-01-01 2027-01-10', '2027-01-11', '2027-01-11 2027-01-11'],
])('after the bill %s, on %s offers %s', (last, today, offered) => {
  const rangeOf = (text) => text && { from: text.slice(0, 10), to: text.slice(11) };
  expect(nextBillRange(rangeOf(last), today)).toEqual(rangeOf(offered));
});

describe('a supplier list with money in it', () => {
  const columns = { ...SUPPLIER_COLUMNS, ...MONEY_COLUMNS };
  const HEADINGS = 'Code|Name|Milk type|A/c No.|IFSC Code|Account Holder Name|Advance (Rs)|किस्त|Opening balance';

  async function bringIn(dairy: Dairy, ...lines: string[]) {
    const sheet: any = { rows: [HEADINGS, ...lines].map((line) => line.split('|')) };
    const known = { accounts: dairy.all('accounts'), bankDetails: dairy.all('bankDetails') };
    const fates = planSuppliers(listRows(sheet, columns, matchColumns(sheet, columns)), {
      suppliers: dairy.all('suppliers'),
      milkType: 'cow',
      newId: uuid,
      more: moneyPlanner({ ...known, today: TODAY, newId: uuid }),
    });
    for (const { mutation, body } of fates.flatMap(({ writes }) => writes)) await dairy.write(mutation, body);
    return fates.map(({ fate }) => fate);
  }

  it('brings in bank details and balances once, for a farmer with two rows too', async () => {
    const dairy = new Dairy();
    const money = '001234567890|sbin0001234|Sita Devi|₹5,000|1,000|-118.50';
    const list = [`1|Ram|cow|${money}`, `1|Ram|buffalo|${money}`, '2|Gopal|cow|-|||0|0|'];
    expect(await bringIn(dairy, ...list)).toEqual(['saved', 'saved', 'saved']);
    expect(await bringIn(dairy, ...list)).toEqual(['known', 'known', 'known']);
    expect(dairy.all('accounts')).toMatchObject([
      { due: -11_850, advances: [{ amount: 500_000, instalment: 100_000 }] },
    ]);
    expect(dairy.all('bankDetails')).toMatchObject([{ accountNumber: '001234567890', holder: 'Sita Devi' }]);
  });

  it('names a rounded account number, a sum that is none, and two rows that disagree', async () => {
    const list = ['1|Ram|cow|1.23457E+15', '2|Gopal|cow||||lots', '3|Hari|cow||||500', '3|Hari|buffalo||||700'];
    expect(await bringIn(new Dairy(), ...list)).toEqual(['bad', 'bad', 'saved', 'bad']);
  });
});

it('puts each sum on its farmer’s line of a sheet, also for a farmer who has none on the bill', () => {
  const who = (supplierId, linked = []) => ({ supplierId, linked, number: 1, name: supplierId, village: null });
  const lines = ['twice', 'unpaid'].map((id) => ({ ...who(id), ...totalsOf([]) }));
  const farmers = [who('twice'), who('unpaid'), who('returned', ['buffalo']), who('settled')];
  const sums = [
    ['twice', 100],
    ['twice', 50],
    ['returned', 7],
    ['buffalo', 2],
    ['settled', 0],
  ];
  const payouts = payoutsOf(
    lines,
    farmers,
    sums.map(([supplierId, amount]) => ({ supplierId, amount })),
  );
  expect(Object.fromEntries(payouts.map(({ name, toPay }) => [name, toPay]))).toEqual({
    twice: 150,
    unpaid: 0,
    returned: 9,
  });
});

it('leaves off the bank sheet a farmer who was paid in cash while others were paid by bank', () => {
  const [bank, cash, noAccount] = [
    ['a', 'bank'],
    ['b', 'cash'],
    ['c', 'cash'],
  ].map(([supplierId, method]): any => ({ supplierId, method }));
  expect(forBankSheet([bank, cash, noAccount], (id) => id !== 'c')).toEqual([bank, noAccount]);
  expect(forBankSheet([cash, noAccount], (id) => id !== 'c')).toEqual([cash, noAccount]);
});
