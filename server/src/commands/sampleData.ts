import { randomInt, randomUUID } from 'node:crypto';
import {
  dayOf,
  addDays,
  startOfDay,
  toFixed,
  pushedWrite,
  type BodyOf,
  type Day,
  type Instant,
  type Mutation,
  type PushedWrite,
} from '@dairy/domain';

const SAMPLE_DAYS = 14;
const FARMERS = [
  ['Ramesh Patel', 'Sunita Yadav', 'लक्ष्मी त्रिपाठी', 'Gurpreet Singh', 'Meena Chaudhary', 'Arjun Rabari'],
  ['Kavita Jadhav', 'सुरेश गुर्जर', 'Imran Shaikh', 'Geeta Solanki', 'Mahesh Parmar', 'Anita Desai'],
].flat();
const VILLAGES = ['Rampur', 'Navli', 'Mogri'];
const BUYERS = ['Sharma Sweets', 'Annapurna Tea Stall', 'Priya Nair', 'Hotel Sagar'];
const GOODS = [
  { name: 'Milk', unit: 'litre', price: '60', lowStockThreshold: '10', milkLitresUsed: '20', qtyProduced: '20' },
  { name: 'Curd', unit: 'kg', price: '90', lowStockThreshold: '3', milkLitresUsed: '6', qtyProduced: '5' },
  { name: 'Paneer', unit: 'kg', price: '380', lowStockThreshold: '2', milkLitresUsed: '6', qtyProduced: '1' },
] as const;

/** Two weeks of a small dairy, up to `now`, as the writes that its owner would have made. */
export function sampleWrites(now: Instant, driverId: string): PushedWrite[] {
  const today = dayOf(now);
  const firstDay = addDays(today, 1 - SAMPLE_DAYS);
  const writes: PushedWrite[] = [];
  const timeOn = (date: Day, hour: number): Instant => startOfDay(date) + hour * 3_600_000;
  let madeAt = timeOn(firstDay, 5);

  function send<M extends Mutation>(mutation: M, body: BodyOf<M>, targetId = ''): void {
    writes.push(pushedWrite(randomUUID(), mutation, body, madeAt, targetId));
  }
  function create<M extends Mutation>(mutation: M, body: Omit<BodyOf<M>, 'id'>, targetId?: string): string {
    const id = randomUUID();
    send(mutation, { ...body, id } as BodyOf<M>, targetId);
    return id;
  }

  const effectiveFrom = firstDay;
  create('addRateCard', { milkType: 'cow', effectiveFrom, baseRate: '40', baseFat: '3.5', perFatPoint: '2' });
  create('addRateCard', { milkType: 'buffalo', effectiveFrom, baseRate: '0', baseFat: '0', perFatPoint: '8.5' });
  const farmers = FARMERS.map((name, index) => {
    const milkType = index % 3 ? 'cow' : 'buffalo';
    const supplierId = create('addSupplier', { name, milkType, village: VILLAGES[index % VILLAGES.length] });
    return { supplierId, usualFat: milkType === 'cow' ? 40 : 66, usualLitres: randomInt(40, 120) };
  });
  const goods = GOODS.map(({ name, unit, lowStockThreshold, price, ...batch }) => {
    const productId = create('addProduct', { name, unit, lowStockThreshold });
    create('addPrice', { productId, price, effectiveFrom });
    return { productId, ...batch };
  });
  const buyers = BUYERS.map((name, index) => {
    const lines = [{ productId: goods[0]!.productId, qty: String(index + 3) }];
    if (index < 2) lines.push({ productId: goods[index + 1]!.productId, qty: index ? '1' : '4' });
    const address = `${index + 11} Station Road`;
    return { customerId: create('addCustomer', { name, address, standingOrder: lines }), lines };
  });

  function collect(date: Day, shift: 'morning' | 'evening'): void {
    for (const { supplierId, usualFat, usualLitres } of farmers) {
      const litres = toFixed(usualLitres + randomInt(-8, 9), 1);
      const [fatPct, snfPct] = [toFixed(usualFat + randomInt(-3, 4), 1), toFixed(randomInt(83, 91), 1)];
      create('addCollection', { supplierId, date, shift, litres, fatPct, snfPct });
    }
  }

  for (let date = firstDay; date <= today; date = addDays(date, 1)) {
    madeAt = timeOn(date, 6);
    collect(date, 'morning');
    for (const batch of goods) create('addBatch', { ...batch, date });
    for (const [index, buyer] of buyers.entries()) {
      const orderId = create('addOrder', { ...buyer, date });
      const stopId = create('assignOrder', { memberId: driverId }, orderId);
      // Half of today's route is still to do.
      if (date === today && index >= 2) continue;
      send('closeStop', { outcome: 'delivered' }, stopId);
      send('recordSale', { payMethod: index === 0 ? 'credit' : index % 2 ? 'cash' : 'upi' }, orderId);
    }
    madeAt = timeOn(date, 18);
    if (date < today) collect(date, 'evening');
  }
  return writes;
}
