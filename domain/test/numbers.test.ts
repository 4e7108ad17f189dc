import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  accountInputs,
  amountFor,
  decimalField,
  firstProblem,
  loginField,
  nameField,
  readTyped,
  scale,
  showMoney,
  showPercent,
  showQuantity,
  showTyped,
  toFixed,
  toWhole,
} from '../src';
import './dairy';

describe('money', () => {
  test('rounds half up to the paisa', () => {
    expect(amountFor(825, 4010)).toBe(33_083);
    expect(showMoney(3 * amountFor(1025, 4210))).toBe('₹1,294.59');
  });

  test('agrees with whole-number arithmetic, up to the largest order line', () => {
    fc.assert(
      fc.property(fc.nat(1e8), fc.nat(1e7), fc.integer({ min: 1, max: 1e9 }), (quantity, price, over) => {
        const product = BigInt(quantity) * BigInt(price);
        expect(BigInt(amountFor(quantity, price))).toBe((product + 50n) / 100n);
        expect(BigInt(scale(quantity, price, over))).toBe((2n * product + BigInt(over)) / (2n * BigInt(over)));
      }),
    );
  });

  test('is grouped as the Indian locale groups it', () => {
    const indian = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });
    fc.assert(
      fc.property(fc.integer({ min: -1e12, max: 1e12 }), (paise) => showMoney(paise) === indian.format(paise / 100)),
    );
  });

  test('survives being written and read', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e13, max: 1e13 }), fc.constantFrom(1, 2), (whole, places) => {
        expect(toWhole(toFixed(whole, places), places)).toBe(whole);
        expect(toWhole(showTyped(whole, places), places)).toBe(whole);
      }),
    );
  });
});

test('shows figures without needless zeros', () => {
  expect([showMoney(12_345_678), showMoney(0)]).toEqual(['₹1,23,456.78', '₹0.00']);
  expect([0, 1025, 10_000, 100_000].map((litres) => showQuantity(litres))).toEqual([
    '0 L',
    '10.25 L',
    '100 L',
    '1,000 L',
  ]);
  expect([400, 45, 1000].map(showPercent)).toEqual(['40%', '4.5%', '100%']);
});

describe('a typed number', () => {
  const field = decimalField('Litres', 2, 0, 1e12);
  const read = (typed: string) => field.safeParse(readTyped(typed));

  test.each([
    [' 12.5 ', 1250],
    ['12,5', 1250],
    ['12,55', 1255],
    ['१२.५', 1250],
    ['.5', 50],
    ['12.', 1200],
    ['1,23,456.50', 12_345_650],
    ['1,500', 150_000],
  ])('%j is read', (typed, whole) => expect(read(typed).data).toBe(whole));

  test.each(['NaN', '1e3', '0x10', 'Infinity', '.', '1.2.3', '0,500', '1 2'])('%j is not a number', (typed) => {
    expect(firstProblem(read(typed).error!)).toBe('Litres must be a number, such as 4.5.');
  });

  test('is never rounded', () => {
    expect(firstProblem(read('1.255').error!)).toBe('Litres can have at most 2 decimals.');
  });

  test('is the same in every spelling', () => {
    fc.assert(
      fc.property(fc.nat(1e10), (whole) => {
        const plain = showTyped(whole, 2);
        const devanagari = plain.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);
        for (const typed of [plain, plain.replace('.', ','), devanagari, showMoney(whole).slice(1)])
          expect(read(typed).data).toBe(whole);
      }),
    );
  });

  test('keeps its digits, or is refused', () => {
    const digitsOf = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0159.,-e '), maxLength: 7 }), (typed) => {
        const { data } = read(typed);
        return data === undefined || (Number.isSafeInteger(data) && digitsOf(String(data)) === digitsOf(typed));
      }),
      { numRuns: 3000 },
    );
  });
});

describe('logins and names', () => {
  test.each(['9123456789', '09123456789', '+91 91234-56789', '९१२३४५६७८९'])('%s is one login', (typed) => {
    expect(loginField.parse(typed)).toBe('9123456789');
  });

  test('e-mail ignores case and outer spaces', () => {
    expect(loginField.parse(' Asha@Example.COM ')).toBe('asha@example.com');
  });

  test.each(['12345', 'asha@', ''])('%j is no login', (typed) => {
    expect(loginField.safeParse(typed).success).toBe(false);
  });

  test('a new password needs eight characters', () => {
    const signUp = (password: string) => accountInputs.signUp.safeParse({ name: 'Asha', login: 'a@b.in', password });
    expect([signUp('1234567').success, signUp('12345678').success]).toEqual([false, true]);
  });

  test.each(['लक्ष्मी त्रिपाठी', '<b>Ram & Sons</b>', '=1+1', 'Ram 🐄'])('%s is kept as typed', (name) => {
    expect(nameField('Name').parse(name)).toBe(name);
  });

  test.each([' ', 'a\0b', 'a\ud800', 'x'.repeat(201)])('an unusable name is refused (%#)', (name) => {
    expect(nameField('Name').safeParse(name).success).toBe(false);
  });
});
