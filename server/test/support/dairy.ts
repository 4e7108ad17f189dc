import { randomUUID } from 'node:crypto';
import { addDays } from '@dairy/domain';
import { expect } from 'vitest';
import { TODAY } from './server';

export const daysAgo = (days) => addDays(TODAY, -days);

export function entryFor(supplierId, values = {}) {
  const reading = { litres: '10', fatPct: '4.5', snfPct: '8.5', rateOverride: '42' };
  return { id: randomUUID(), supplierId, date: TODAY, shift: 'morning', ...reading, ...values };
}

export const dispatchTo = (customerId) => ({ customerId, date: TODAY, milkType: 'cow', litres: '9', amount: '400' });
export const posting = (path, body) => ({ method: 'POST', path, body });
export const addFarmer = (owner) => owner.create('/suppliers', { name: 'Ram', milkType: 'cow' });

export function addCard(owner, baseRate = '40') {
  const terms = { baseRate, baseFat: '3.5', perFatPoint: '2' };
  return owner.create('/rate-cards', { milkType: 'cow', effectiveFrom: '2020-01-01', ...terms });
}

async function pushAll(owner, writes) {
  for (let start = 0; start < writes.length; start += 1000) {
    expect((await owner.push(writes.slice(start, start + 1000))).filter(({ error }) => error)).toEqual([]);
  }
}

/** One morning entry a day from each of some new suppliers, on the days before today. */
export async function fillHistory(owner, suppliers, days, values) {
  const ids = Array.from({ length: suppliers }, () => randomUUID());
  const entries = Array.from({ length: days }).flatMap((_, day) =>
    ids.map((id) => entryFor(id, { date: daysAgo(day + 1), ...values })),
  );
  await pushAll(owner, [
    ...ids.map((id, index) => posting('/suppliers', { id, name: 'Ram', milkType: 'cow', number: index + 1 })),
    ...entries.map((entry) => posting('/collections', entry)),
  ]);
  return entries;
}

/** Milk at ₹60, with stock, and a customer for it. */
export async function openShop(owner, stock = '100') {
  const product = await owner.create('/products', { name: 'Milk', unit: 'litre', lowStockThreshold: '2' });
  const productId = product.id;
  const price = await owner.create('/prices', { productId, price: '60', effectiveFrom: '2020-01-01' });
  const movement = await owner.create('/stock/adjust', { productId, change: stock, reason: 'Opening stock' });
  const lines = [{ productId, qty: '1' }];
  const customer = await owner.create('/customers', { name: 'Priya', address: 'MG Road', standingOrder: lines });
  const order = (date = TODAY) => owner.create('/orders', { customerId: customer.id, date, lines });
  const stop = async (driver, date) =>
    owner.create(`/orders/${(await order(date)).id}/assign`, { memberId: driver.member.id });
  return { product, price, movement, customer, lines, order, stop };
}

/** A closed bill of ₹420, whose entry was then deleted, so that the next one comes to nothing. */
async function closedBill(owner, supplierId) {
  const date = daysAgo(2);
  const entry = await owner.create('/collections', entryFor(supplierId, { date }));
  const bill = await owner.create('/bills', { from: date, to: date, net: '420' });
  await owner.ok('DELETE', `/collections/${entry.id}`);
  const farmers = [{ supplierId, litres: '10' }];
  const group = await owner.create('/account-item-groups', { date: TODAY, kind: 'bonus', perLitre: '1', farmers });
  const firstOf = async (path) => (await owner.list(path))[0].id;
  return {
    bills: bill.id,
    itemGroup: group.id,
    bankDetails: (await owner.create('/bank-details', { supplierId, upiId: 'ram@oksbi' })).id,
    accounts: await firstOf('/accounts'),
    accountItems: await firstOf('/account-items'),
    latestBill: await firstOf('/latest-bill'),
    billLines: await firstOf('/bill-lines'),
    billedDays: await firstOf('/billed-days'),
  };
}

/** A business with a member of each role, and a row in every table. `ids` names one of each. */
export async function wholeBusiness(guest) {
  const owner = await guest.startBusiness();
  const [operator, delivery] = [await owner.hire('operator'), await owner.hire('delivery')];
  const [supplier, card] = [await addFarmer(owner), await addCard(owner)];
  const entry = await owner.create('/collections', entryFor(supplier.id));
  await owner.ok('PATCH', `/collections/${entry.id}`, { litres: '11' });
  const { product, price, movement, customer, stop } = await openShop(owner, '3');
  const productId = product.id;
  await owner.create('/stock/adjust', { productId, change: '-1', reason: 'Spilt' });
  const batch = await owner.create('/batches', { date: TODAY, productId, milkLitresUsed: '4', qtyProduced: '4' });
  const assignment = await stop(delivery);
  const ids = {
    members: operator.member.id,
    suppliers: supplier.id,
    rateCards: card.id,
    collections: entry.id,
    collectionChanges: (await owner.list('/collection-changes'))[0].id,
    otherEntry: (await owner.create('/collections', entryFor((await addFarmer(owner)).id))).id,
    measuring: (await owner.create('/measuring', { reading: 'snf' })).id,
    ...(await closedBill(owner, supplier.id)),
    customers: customer.id,
    products: productId,
    prices: price.id,
    orders: assignment.orderId,
    assignments: assignment.id,
    dispatches: (await owner.create('/dispatches', dispatchTo(customer.id))).id,
    payment: (await owner.create(`/customers/${customer.id}/payments`, { date: TODAY, amount: '5', payMethod: 'upi' }))
      .id,
    batches: batch.id,
    movements: movement.id,
    income: (await owner.create('/income', { date: TODAY, amount: '500' })).id,
    disputes: (await operator.create('/disputes', { ...entryFor(supplier.id), entryId: entry.id })).id,
    alerts: (await owner.list('/alerts'))[0].id,
  };
  return { owner, operator, delivery, ids };
}
