import { randomInt, randomUUID } from 'node:crypto';
import {
  addDays,
  dayOf,
  derivedId,
  HOUR_MS,
  pushedWrite,
  standingId,
  startOfDay,
  toFixed,
  type BodyOf,
  type Day,
  type Instant,
  type Mutation,
  type PushedWrite,
  type TypedLine,
} from '@dairy/domain';

const SAMPLE_DAYS = 14;
const FARMERS = [
  ['Ramesh Patel', 'Sunita Yadav', 'लक्ष्मी त्रिपाठी', 'Gurpreet Singh', 'Meena Chaudhary', 'Arjun Rabari'],
  ['Kavita Jadhav', 'सुरेश गुर्जर', 'Imran Shaikh', 'Geeta Solanki', 'Mahesh Parmar', 'Anita Desai'],
].flat();
const VILLAGES = ['Rampur', 'Navli', 'Mogri'];
const SHOPS = ['Sharma Sweets', 'Annapurna Tea Stall', 'Hotel Sagar'];
const HOUSEHOLDS = ['Priya Nair', 'राजेश मेहता', 'Farida Sheikh', 'Joseph Thomas', 'Neha Joshi', 'Dinesh Shah'];
const GOODS = [
  { name: 'Milk', unit: 'litre', price: '60', lowStockThreshold: '10', milkLitresUsed: '22', qtyProduced: '22' },
  { name: 'Curd', unit: 'kg', price: '90', lowStockThreshold: '3', milkLitresUsed: '6', qtyProduced: '5' },
  { name: 'Paneer', unit: 'kg', price: '380', lowStockThreshold: '2', milkLitresUsed: '6', qtyProduced: '1' },
] as const;

/** Two weeks of a small dairy, up to `now`, as the writes that its owner would have made. */
export function sampleWrites(now: Instant, driverId: string): PushedWrite[] {
  const today = dayOf(now);
  const firstDay = addDays(today, 1 - SAMPLE_DAYS);
  const writes: PushedWrite[] = [];
  const timeOn = (date: Day, hour: number): Instant => startOfDay(date) + hour * HOUR_MS;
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
  const milk = (qty: string): TypedLine => ({ productId: goods[0]!.productId, qty });
  const buyers = [...SHOPS, ...HOUSEHOLDS].map((name, index) => {
    const isShop = SHOPS.includes(name);
    const standingOrder = [milk(isShop ? String(index + 3) : index % 2 ? '1' : '1.5')];
    if (index < 2) standingOrder.push({ productId: goods[index + 1]!.productId, qty: index ? '1' : '4' });
    const route = { address: `${index + 11} Station Road`, driverId, stop: index + 1 };
    return { customerId: create('addCustomer', { name, standingOrder, ...route }), isShop };
  });
  const plantId = create('addCustomer', { name: 'Charotar Milk Plant', address: 'GIDC, Anand' });

  /** Gives the shift's milk, in tenths of a litre. */
  function collect(date: Day, shift: 'morning' | 'evening'): number {
    let total = 0;
    for (const { supplierId, usualFat, usualLitres } of farmers) {
      const litres = usualLitres + randomInt(-8, 9);
      total += litres;
      const [fatPct, snfPct] = [toFixed(usualFat + randomInt(-3, 4), 1), toFixed(randomInt(83, 91), 1)];
      create('addCollection', { supplierId, date, shift, litres: toFixed(litres, 1), fatPct, snfPct });
    }
    return total;
  }

  for (let date = firstDay; date <= today; date = addDays(date, 1)) {
    madeAt = timeOn(date, 6);
    const collected = collect(date, 'morning');
    for (const batch of goods) create('addBatch', { ...batch, date });
    send('addStandingOrders', { date });
    // Half of today's route is still to do. Shops pay daily, and households on account.
    for (const [index, { customerId, isShop }] of buyers.slice(0, date === today ? 4 : undefined).entries()) {
      const orderId = standingId(customerId, date, 0);
      send('closeStop', { outcome: 'delivered' }, derivedId(orderId, driverId));
      if (isShop) send('recordSale', { payMethod: index % 2 ? 'cash' : 'upi' }, orderId);
    }
    create('addCounterSale', { lines: [milk('1')], payMethod: 'cash' });
    madeAt = timeOn(date, 18);
    if (date === today) break;
    const litres = Math.floor((collected + collect(date, 'evening')) / 10) - 36;
    const tanker = {
      litres: String(litres),
      rate: '50',
      amount: String(litres * 50),
      fatPct: toFixed(randomInt(46, 50), 1),
    };
    create('addDispatch', { customerId: plantId, date, milkType: 'mixed', ...tanker });
    if (date !== addDays(today, -4)) continue;
    create('takePayment', { date, amount: '50000', payMethod: 'upi' }, plantId);
    create('takePayment', { date, amount: '500', payMethod: 'cash' }, buyers.at(-1)!.customerId);
  }
  return writes;
}
