import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { announceAlerts } from '@/src/offline/announce';
import { Phone } from './support/phone';
import { openDairy, openShop, saved } from './support/scene';

/** The fake storage works with promises alone, so one turn of the event loop finishes all that they started. */
const settled = () => new Promise((resolve) => setTimeout(resolve));

/** Gives the stock in each alert that the phone announces from now on. */
async function listen(phone) {
  const told = [];
  announceAlerts(phone.local, {
    list: () => phone.rows('alerts'),
    notifyOwners: async ({ onHand }) => void told.push(onHand),
  });
  await settled();
  return told;
}

async function shop() {
  const dairy = await openDairy();
  const { productId } = await openShop(dairy);
  const change = (change) => ({ productId, change, reason: 'Counted' });
  return { dairy, change, adjust: (by) => dairy.create('/stock/adjust', change(by)) };
}

test('an alert is announced once: not again for the server’s copy, or after a restart', async () => {
  const { dairy, change, adjust } = await shop();
  const phone = await Phone.of(dairy, dairy.owner);
  const told = await listen(phone);
  await saved(phone, 'adjustStock', { id: randomUUID(), ...change('-9') });
  await settled();
  expect(told).toEqual([100]);
  await phone.sync();
  await phone.start();
  const toldLater = await listen(phone);

  await adjust('5');
  await adjust('-5.5');
  await phone.sync();
  await settled();
  expect([told, toldLater]).toEqual([[100], [50]]);
});

test('a new phone lists old alerts without announcing them', async () => {
  const { dairy, adjust } = await shop();
  await adjust('-9');
  const phone = await Phone.of(dairy, dairy.owner);
  expect(await listen(phone)).toEqual([]);
  expect(phone.rows('alerts')).toHaveLength(1);
});
