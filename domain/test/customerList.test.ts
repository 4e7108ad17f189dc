import { expect, test } from 'vitest';
import { CUSTOMER_COLUMNS, listRows, matchColumns, planCustomers } from '../src';
import { Dairy } from './dairy';

async function bring(dairy, ...rows) {
  const sheet = { name: '', rows };
  const held = { customers: dairy.all('customers'), members: dairy.all('members'), product: dairy.all('products')[0] };
  const fates = planCustomers(listRows(sheet, CUSTOMER_COLUMNS, matchColumns(sheet, CUSTOMER_COLUMNS)), {
    ...held,
  });
  for (const { mutation, body, targetId } of fates.flatMap(({ writes }) => writes))
    await dairy.write(mutation, body, { target: targetId });
  return fates.map(({ fate }) => fate);
}

test('a list brings every detail, a bad row holds up no other, and a second import adds nobody', async () => {
  const dairy = new Dairy();
  const productId = await dairy.product();
  const list = [
    ['क्रम', 'ग्राहक का नाम', 'मोबाइल', 'पता', 'मात्रा', 'Driver', 'Stop No.', 'बकाया'],
    ['1', 'लक्ष्मी', '9123456789', '4 Lane', '१.५ L', 'Delivery', '07', '₹1,200'],
    ['2', 'Kiran', '', '', '', '', '', '-50'],
    ['3', 'लक्ष्मी', '', '4  lane', '1', '', '', ''],
    ['4', 'Gita', '', '5 Lane', 'two', '', '', ''],
    ['5', 'Sita', '', '6 Lane', '1', '', '2.5', ''],
  ];
  expect(await bring(dairy, ...list)).toEqual(['saved', 'saved', 'bad', 'bad', 'bad']);
  expect(dairy.all('customers')).toMatchObject([
    { phone: '9123456789', standingOrder: [{ productId, qty: 150 }], driverId: null, stop: 7, balance: 120_000 },
    { name: 'Kiran', standingOrder: [], balance: -5000 },
  ]);

  const { memberId } = dairy.member('delivery');
  expect(await bring(dairy, ...list)).toEqual(['saved', 'known', 'known', 'bad', 'bad']);
  expect(dairy.all('customers')).toMatchObject([{ driverId: memberId, balance: 120_000 }, {}]);
});

test.each([
  ['1,250.50', 125_050],
  ['1,250.00', 125_000],
  ['1,23,456.78', 12_345_678],
  ['Rs. 1,200/-', 120_000],
  ['1,250.50 Dr', 125_050],
  ['₹ 1,200.00 Cr', -120_000],
  ['(200)', -20_000],
  ['−200', -20_000],
  ['Nil', 0],
  ['1.250,50', undefined],
  ['-200 Cr', undefined],
])('an opening balance of %s is read as %s paise, or is a bad row', async (cell, paise) => {
  const dairy = new Dairy();
  await bring(dairy, ['Name', 'Address', 'Opening balance'], ['Kiran', '4 Lane', cell]);
  expect(dairy.all('customers')[0]?.balance).toBe(paise);
});
