import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { refusal } from './support/client';
import { addCard, daysAgo, entryFor, posting } from './support/dairy';
import { cleanUpAll } from './support/databases';
import { payDay } from './support/paying';
import { startServer, TODAY } from './support/server';

let guest, owner, dairy, ram;
beforeAll(async () => ({ guest } = await startServer()));
beforeEach(async () => {
  owner = await guest.startBusiness();
  dairy = payDay(owner);
  ram = await dairy.farmer();
});
afterAll(cleanUpAll);

const figures = ({ lines }, ...names) => lines.map((line) => names.map((name) => line[name]));
const remove = (item) => owner.send('DELETE', `/account-items/${item.id}`);

it('recovers a ₹5,000 advance at ₹1,000 a bill, over three bills', async () => {
  await dairy.item(ram, 'advance', '5000', 30, { instalment: '1000' });
  const entry = await dairy.milk(ram, 30);
  await dairy.milk(ram, 29, '90');
  await dairy.item(ram, 'deduction', '1350', 25, { note: 'Feed' });
  const first = await dairy.close(21);
  const line = { supplierId: ram, litres: '100.00', milk: '4200.00', deductions: '1350.00', recovered: '1000.00' };
  expect(first.lines).toMatchObject([{ ...line, net: '1850.00', payable: '1850.00', advanceLeft: '4000.00' }]);
  await dairy.item(ram, 'payment', '1500', 20, { method: 'cash' });
  await owner.ok('PATCH', `/collections/${entry.id}`, { litres: '11' });
  expect(await dairy.balance(ram)).toEqual(['350.00', '4000.00']);

  await dairy.milk(ram, 15, '20');
  await dairy.item(ram, 'deduction', '1350', 15);
  expect((await dairy.close(11)).totals).toEqual({
    ...{ litres: '20.00', milk: '840.00', corrections: '42.00', bonus: '0.00', deductions: '1350.00' },
    ...{ broughtForward: '350.00', recovered: '0.00', net: '-118.00', payable: '0.00', advanceLeft: '4000.00' },
  });

  await dairy.milk(ram, 5, '20');
  const third = await dairy.close(1);
  expect(third).toMatchObject({ from: daysAgo(10), to: daysAgo(1) });
  expect(figures(third, 'broughtForward', 'recovered', 'net', 'advanceLeft')).toEqual([
    ['-118.00', '722.00', '0.00', '3278.00'],
  ]);
  expect(await owner.get(`/bills/${first.id}`)).toMatchObject(first);
});

describe('a bill', () => {
  it('needs its first day only the first time, and never ends in the future', async () => {
    const ask = (query) => owner.send('GET', `/bills/preview?${query}`);
    expect(await ask(`to=${TODAY}`)).toMatchObject(refusal(422, 'bad_value', 'from'));
    expect(await ask(`from=${TODAY}&to=${daysAgo(-1)}`)).toMatchObject(refusal(422, 'future_date', 'to'));
    expect(await ask(`from=${TODAY}&to=${daysAgo(1)}`)).toMatchObject(refusal(422, 'bad_range', 'to'));
    await dairy.close(5);
    expect((await ask(`to=${TODAY}`)).body).toMatchObject({ from: daysAgo(4), lines: [] });
    expect(await ask(`to=${daysAgo(5)}`)).toMatchObject(refusal(409, 'already_billed'));
    const overlapping = { id: randomUUID(), from: daysAgo(5), to: TODAY, net: '0' };
    expect(await owner.send('POST', '/bills', overlapping)).toMatchObject(refusal(409, 'already_billed'));
  });

  it('is refused unless it is the one that the owner saw, even with the same total', async () => {
    const [sita, entry] = [await dairy.farmer(), await dairy.milk(ram, 2)];
    const { from, to, digest } = await dairy.preview(1);
    const close = (values) => owner.send('POST', '/bills', { id: randomUUID(), from, to, net: '420', ...values });
    expect(await close({ net: '419.99' })).toMatchObject(refusal(409, 'changed'));
    await owner.ok('PATCH', `/collections/${entry.id}`, { supplierId: sita });
    expect(await close({ digest })).toMatchObject(refusal(409, 'changed'));
    expect(await owner.list('/bills')).toEqual([]);
  });

  it('turns late, moved, deleted and re-priced entries into corrections, once', async () => {
    await addCard(owner);
    const sita = await dairy.farmer();
    const [early, moved, deleted] = [await dairy.milk(ram, 31), await dairy.milk(ram, 20), await dairy.milk(ram, 19)];
    await dairy.milk(sita, 18, '10', { rateOverride: null });
    await dairy.close(11);
    await owner.ok('PATCH', `/collections/${early.id}`, { litres: '50' });
    await owner.ok('PATCH', `/collections/${moved.id}`, { date: daysAgo(5), supplierId: sita });
    await owner.ok('DELETE', `/collections/${deleted.id}`);
    await dairy.milk(ram, 17, '1');
    await addCard(owner, '41');
    await owner.ok('POST', '/collections/reprice', {
      from: daysAgo(18),
      to: daysAgo(18),
      entries: 1,
      difference: '10',
    });
    expect(figures(await dairy.close(1), 'supplierId', 'milk', 'corrections')).toEqual([
      [ram, '0.00', '-798.00'],
      [sita, '420.00', '10.00'],
    ]);
    expect((await dairy.preview(0)).totals).toMatchObject({ corrections: '0.00', net: '892.00' });
  });

  it('does not miss an entry that follows it in the same push', async () => {
    const bill = { id: randomUUID(), from: daysAgo(5), to: daysAgo(1), net: '0' };
    await owner.push([posting('/bills', bill), posting('/collections', entryFor(ram, { date: daysAgo(2) }))]);
    expect((await dairy.preview(0)).totals.corrections).toBe('420.00');
  });

  it('recovers the oldest advance first, and none that is dated after its end', async () => {
    await dairy.item(ram, 'advance', '100', 0);
    await dairy.item(ram, 'advance', '300', 5);
    await dairy.item(ram, 'advance', '500', 6, { instalment: '200' });
    await dairy.item(ram, 'bonus', '50', 0);
    await dairy.milk(ram, 2);
    expect(figures(await dairy.close(1), 'bonus', 'recovered', 'advanceLeft')).toEqual([['0.00', '420.00', '480.00']]);
    await dairy.milk(ram, 0);
    expect(figures(await dairy.close(0), 'bonus', 'recovered', 'net')).toEqual([['50.00', '380.00', '90.00']]);
  });

  it('can be reopened while it is the latest and no payment stands on it', async () => {
    await dairy.item(ram, 'advance', '100', 9);
    const entry = await dairy.milk(ram, 9);
    const first = await dairy.close(8);
    await owner.ok('PATCH', `/collections/${entry.id}`, { litres: '11' });
    const feed = await dairy.item(ram, 'deduction', '2', 5);
    const before = await dairy.preview(1);
    const second = await dairy.close(1);
    expect(await remove(feed)).toMatchObject(refusal(422, 'item_billed'));
    expect(await owner.send('DELETE', `/bills/${first.id}`)).toMatchObject(refusal(409, 'not_latest'));
    const payment = await dairy.item(ram, 'payment', '1');
    expect(await owner.send('DELETE', `/bills/${second.id}`)).toMatchObject(refusal(422, 'bill_paid'));
    await remove(payment);
    await owner.ok('DELETE', `/bills/${second.id}`);
    expect(await dairy.preview(1)).toEqual(before);
    expect((await owner.send('GET', `/bills/${second.id}`)).status).toBe(404);
    expect((await remove(feed)).body).toEqual({ id: feed.id, deleted: true });
    await owner.ok('DELETE', `/bills/${first.id}`);
    expect(await dairy.balance(ram)).toEqual(['0.00', '100.00']);
  });
});

describe('payments', () => {
  it('round down, and bring the rest forward', async () => {
    await dairy.milk(ram, 2, '100');
    await dairy.item(ram, 'deduction', '2342.60', 2);
    const bill = await dairy.close(1);
    expect(await dairy.pay(bill, '1857.40', { roundTo: 10 })).toMatchObject(refusal(409, 'changed'));
    expect(await dairy.pay(bill, '1855', { roundTo: '5' })).toMatchObject(refusal(422, 'bad_value', 'roundTo'));
    expect((await dairy.pay(bill, '1850', { roundTo: '50' })).body).toMatchObject({ farmers: 1, total: '1850.00' });
    expect(figures(await dairy.preview(0), 'broughtForward')).toEqual([['7.40']]);
  });

  it('go to the chosen farmers only, never exceed what is due, and are due again when taken back', async () => {
    const sita = await dairy.farmer();
    await Promise.all([dairy.milk(ram, 2), dairy.milk(sita, 2)]);
    const bill = await dairy.close(1);
    const { body: group } = await dairy.pay(bill, '420', { supplierIds: [sita] });
    expect(await dairy.tryItem(sita, 'payment', '0.01')).toMatchObject(refusal(422, 'more_than_due', 'amount'));
    const part = await dairy.item(ram, 'payment', '100');
    expect(await owner.get('/reports/payments', { from: TODAY, to: TODAY })).toEqual({ paid: '520.00' });

    await dairy.close(0);
    expect(await dairy.pay(bill, '320')).toMatchObject(refusal(409, 'not_latest'));
    expect((await remove(part)).body).toMatchObject({ amount: '100.00', takenBackOn: TODAY });
    expect(await remove(part)).toMatchObject(refusal(422, 'taken_back'));
    await owner.ok('DELETE', `/account-item-groups/${group.id}`);
    expect((await owner.get('/reports/accounts')).totals.due).toBe('840.00');
    expect(await owner.get('/reports/payments')).toEqual({ paid: '0.00' });
    expect(await owner.list('/account-items', { kind: 'payment' })).toHaveLength(2);
    expect((await owner.get('/finance')).income).toBe('0.00');
  });
});

describe('items', () => {
  it('keep a repayment within what is left of the advances', async () => {
    const advance = await dairy.item(ram, 'advance', '500');
    expect(await dairy.tryItem(ram, 'repayment', '500.01')).toMatchObject(refusal(422, 'more_than_left', 'amount'));
    const repayment = await dairy.item(ram, 'repayment', '500');
    expect(await remove(advance)).toMatchObject(refusal(422, 'partly_repaid'));
    await remove(repayment);
    expect(await dairy.balance(ram)).toEqual(['0.00', '500.00']);
    await remove(advance);
    expect((await dairy.preview(0)).lines).toEqual([]);
  });

  it.each([
    [{ amount: '0' }, 'amount'],
    [{ amount: '-5' }, 'amount'],
    [{ kind: 'opening' }, 'kind'],
    [{ instalment: '5' }, 'instalment'],
    [{ date: daysAgo(-1) }, 'date'],
  ])('refuse %j', async (values, field) => {
    expect(await dairy.tryItem(ram, 'bonus', '5', values)).toMatchObject({ status: 422, body: { error: { field } } });
  });

  it('give many farmers a sum a litre in one step, which one step undoes', async () => {
    const farmers = [
      { supplierId: ram, litres: '10.25' },
      { supplierId: await dairy.farmer(), litres: '100' },
    ];
    const body = { id: randomUUID(), date: TODAY, kind: 'bonus', perLitre: '0.5', farmers };
    await owner.create('/account-item-groups', body);
    expect(figures(await dairy.preview(0), 'bonus')).toEqual([['5.13'], ['50.00']]);
    await owner.ok('DELETE', `/account-item-groups/${body.id}`);
    expect(await owner.send('POST', '/account-item-groups', body)).toMatchObject(refusal(409, 'already_exists'));
    expect((await dairy.preview(0)).lines).toEqual([]);
  });

  it('bring in opening balances once', async () => {
    const opening = { supplierId: ram, date: TODAY, due: '250', advance: '1000', instalment: '100' };
    expect(await owner.ok('POST', '/accounts/open', opening)).toEqual({ added: true });
    expect(await owner.ok('POST', '/accounts/open', opening)).toEqual({ added: false });
    expect(figures(await dairy.close(0), 'broughtForward', 'recovered', 'net')).toEqual([
      ['250.00', '100.00', '150.00'],
    ]);
  });

  it('keep a farmer from being deleted, and on the bills while archived', async () => {
    await dairy.item(ram, 'advance', '500');
    const operator = await owner.hire('operator');
    expect(await operator.ok('DELETE', `/suppliers/${ram}`)).toMatchObject({ archived: true });
    expect(figures(await dairy.close(0), 'supplierId', 'advanceLeft')).toEqual([[ram, '500.00']]);
  });
});

it('gives a farmer with two records one line and one payment, which unlinking does not make due again', async () => {
  const buffalo = await dairy.farmer({ milkType: 'buffalo' });
  await dairy.milk(buffalo, 9);
  await dairy.close(8);
  await owner.ok('PATCH', `/suppliers/${buffalo}`, { paidWith: ram });
  await dairy.item(buffalo, 'advance', '60', 2, { instalment: '20' });
  await Promise.all([dairy.milk(ram, 2), dairy.milk(buffalo, 2)]);
  expect(figures(await dairy.close(1), 'supplierId', 'linked', 'net')).toEqual([[ram, [buffalo], '1240.00']]);
  await dairy.item(buffalo, 'payment', '1240');
  await owner.ok('PATCH', `/suppliers/${buffalo}`, { paidWith: null });
  expect([await dairy.balance(ram), await dairy.balance(buffalo)]).toEqual([
    ['0.00', '0.00'],
    ['0.00', '40.00'],
  ]);
});

describe('bank details', () => {
  const details = { accountNumber: '0012 3456 789', ifsc: 'sbin0001234', upiId: 'ram@oksbi' };

  it('keep leading zeros, and replace the earlier ones', async () => {
    await owner.create('/bank-details', { supplierId: ram, accountNumber: '999999999' });
    await owner.create('/bank-details', { supplierId: ram, ...details });
    expect(await owner.list('/bank-details')).toMatchObject([{ accountNumber: '00123456789', ifsc: 'SBIN0001234' }]);
  });

  it('are not replaced from a screen that showed older ones, or none', async () => {
    const first = await owner.create('/bank-details', { supplierId: ram, accountNumber: '999999999', replaces: null });
    await owner.create('/bank-details', { supplierId: ram, replaces: first.id, ...details });
    for (const replaces of [first.id, null]) {
      const stale = { id: randomUUID(), supplierId: ram, accountNumber: '999999999', replaces };
      expect(await owner.send('POST', '/bank-details', stale)).toMatchObject({ status: 409 });
    }
    expect(await owner.list('/bank-details')).toMatchObject([{ accountNumber: '00123456789' }]);
  });

  it.each([{ accountNumber: '1.23457E+15' }, { ifsc: 'SBIN1001234' }, { upiId: 'ram' }])('refuse %j', async (bad) => {
    const sent = await owner.send('POST', '/bank-details', { id: randomUUID(), supplierId: ram, ...details, ...bad });
    expect(sent).toMatchObject(refusal(422, 'bad_value', Object.keys(bad)[0]));
  });

  it('never reach a staff phone, and nor do accounts', async () => {
    await owner.create('/bank-details', { supplierId: ram, ...details });
    await dairy.item(ram, 'advance', '500');
    await dairy.close(0);
    for (const role of ['operator', 'delivery']) {
      const { tables } = await (await owner.hire(role)).get('/sync/pull');
      expect(JSON.stringify(tables)).not.toMatch(/account|bank|bill|SBIN/i);
    }
  });
});
