import type { BodyOf, Mutation } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import type { SaveOptions } from '@/src/offline/localStore';
import type { RecordSet } from '@/src/offline/store/recordSet';
import type { DatabaseSource } from '../../../server/src';
import { Phone } from './phone';
import { Dairy } from './server';

/** ₹40 at fat 3.5, and ₹2 a fat point. */
export const CARD = { milkType: 'cow', effectiveFrom: '2020-01-01', baseRate: '40', baseFat: '3.5', perFatPoint: '2' };

/** It is removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'dairy-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** It closes when the test ends. */
export async function openDairy(source?: DatabaseSource) {
  const dairy = await Dairy.open(source);
  onTestFinished(() => dairy.close());
  return dairy;
}

/** A dairy with a rate card, some suppliers, and an operator whose phone has synced. */
export async function openScene(supplierCount = 5, source?: DatabaseSource) {
  const dairy = await openDairy(source);
  await dairy.create('/rate-cards', CARD);
  const suppliers = await dairy.create(
    '/suppliers',
    ...Array.from({ length: supplierCount }, (_, index) => ({
      name: `लक्ष्मी त्रिपाठी ${index + 1}`,
      village: 'वडोद',
      milkType: 'cow',
      number: index + 1,
    })),
  );
  const operator = await dairy.hire('bhavna', 'operator');
  const entry = (supplier: number | string, values: object = {}) => ({
    id: randomUUID(),
    supplierId: typeof supplier === 'number' ? suppliers[supplier]! : supplier,
    date: dairy.today,
    shift: 'morning' as const,
    litres: '10',
    fatPct: '4.5',
    snfPct: '8.5',
    ...values,
  });
  return { dairy, suppliers, operator, entry, phone: await Phone.of(dairy, operator) };
}

/** A save that must be confirmed. */
export async function saved<M extends Mutation>(phone: Phone, mutation: M, body: BodyOf<M>, options?: SaveOptions) {
  const outcome = await phone.local.save(mutation, body, options);
  if (!outcome.ok) expect.unreachable(`${mutation} was refused: ${outcome.error.message}`);
  return outcome.result;
}

export async function sendAllAgain(phone: Phone) {
  await phone.local.sendAgain(phone.needingAttention.map(({ id }) => id));
  expect(await phone.sync()).toBe(true);
}

export const litresIn = (records: RecordSet) => records.all('collections').reduce((sum, { litres }) => sum + litres, 0);

/** Every different value that a figure takes on the phone from now on, in order. */
export function watch(phone: Phone, figure: (records: RecordSet) => number = litresIn) {
  const values = [figure(phone.state.records)];
  phone.onState = ({ records }) => void (figure(records) !== values.at(-1) && values.push(figure(records)));
  return values;
}

export const refusalCodes = (phone: Phone) => phone.needingAttention.map(({ refusal }) => refusal!.error.code);

/** A product at ₹60 with stock, a customer, and a maker of orders for them. */
export async function openShop(dairy: Dairy) {
  const [productId] = await dairy.create('/products', { name: 'Milk', unit: 'litre', lowStockThreshold: '1' });
  await dairy.create('/prices', { productId, price: '60', effectiveFrom: '2020-01-01' });
  await dairy.create('/stock/adjust', { productId, change: '10', reason: 'Opening stock' });
  const [customerId] = await dairy.create('/customers', { name: 'Hotel Sagar', address: 'Station Road' });
  const order = (date = dairy.today) => ({ customerId, date, lines: [{ productId, qty: '2' }] });
  return { productId: productId!, order, stockIn: (records: RecordSet) => records.get('products', productId!)!.onHand };
}
