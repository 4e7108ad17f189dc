import { awaitsDelivery, entryBody, addDays, SHIFTS, toFixed, type Day, type Role } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import type { RecordSet } from '@/src/offline/store/recordSet';
import type { Asked } from './claims';
import type { Dice } from './dice';
import { slotName, type Effect } from './oracle';

export type Deed = Asked & { effect?: Effect };

export interface Scene {
  dice: Dice;
  records: RecordSet;
  today: Day;
  role: Role;
  /** Only this phone touches the first, so its stock is known at every moment. All phones fight over the second. */
  products: [own: string, shared: string];
  deliverers: string[];
  /** Litres that no other save of the run has. */
  freshLitres(): number;
}

type Maker = (scene: Scene) => Deed | undefined;

const pickRow = <Row extends { id: string }>(dice: Dice, rows: Row[]) => dice.pick(sortBy(rows, 'id'));

function reading({ dice, freshLitres }: Scene, slot: object) {
  const litres = freshLitres();
  const payload = {
    litres: toFixed(litres, 2),
    fatPct: toFixed(dice.between(30, 80), 1),
    snfPct: '8.5',
    rateOverride: dice.chance(0.15) ? toFixed(dice.between(3000, 6000), 2) : null,
  };
  return { payload, effect: { figure: slotName(slot), to: () => litres } };
}

function stockEffect({ products: [own] }: Scene, productId: string, change: number): Effect | undefined {
  return productId === own ? { figure: own, to: (before) => before + change } : undefined;
}

function pickOrder({ dice, records }: Scene, products: string[]) {
  const open = records.all('orders').filter((order) => awaitsDelivery(order));
  return pickRow(
    dice,
    open.filter(({ lines }) => products.includes(lines[0]!.productId)),
  );
}

export function editEntry(
  scene: Scene,
  entry = pickRow(scene.dice, scene.records.all('collections')),
): Deed | undefined {
  if (!entry) return;
  const { payload, effect } = reading(scene, entry);
  return {
    mutation: 'editCollection',
    targetId: entry.id,
    payload: { ...entryBody(entry), ...payload, ifRev: entry.rev },
    effect,
  };
}

const MAKERS = {
  addCollection(scene) {
    const { dice, records, today, role } = scene;
    const supplier = pickRow(dice, records.all('suppliers'));
    if (!supplier) return;
    const date = addDays(today, role === 'owner' && dice.chance(0.4) ? -dice.between(1, 6) : 0);
    const slot = { supplierId: supplier.id, date, shift: dice.pick(SHIFTS) };
    const { payload, effect } = reading(scene, slot);
    return { mutation: 'addCollection', payload: { id: dice.id(), ...slot, ...payload }, effect };
  },
  editCollection: (scene) => editEntry(scene),
  deleteCollection({ dice, records }) {
    const entry = pickRow(dice, records.all('collections'));
    if (!entry) return;
    const effect = { figure: slotName(entry), to: () => 0 };
    return { mutation: 'deleteCollection', targetId: entry.id, payload: { ifRev: entry.rev }, effect };
  },
  addSupplier: ({ dice }) => ({ mutation: 'addSupplier', payload: { id: dice.id(), name: 'लक्ष्मी', milkType: 'cow' } }),
  editSupplier({ dice, records }) {
    const supplier = pickRow(dice, records.all('suppliers'));
    const village = `Ward ${dice.between(1, 99)}`;
    return supplier && { mutation: 'editSupplier', targetId: supplier.id, payload: { village, ifRev: supplier.rev } };
  },
  addRateCard({ dice, today }) {
    const terms = { baseRate: toFixed(dice.between(3500, 4500), 2), baseFat: '3.5', perFatPoint: '2.15' };
    return { mutation: 'addRateCard', payload: { id: dice.id(), milkType: 'cow', effectiveFrom: today, ...terms } };
  },
  addPrice({ dice, today, products }) {
    const price = toFixed(dice.between(5000, 7000), 2);
    return {
      mutation: 'addPrice',
      payload: { id: dice.id(), productId: dice.pick(products), price, effectiveFrom: today },
    };
  },
  adjustStock(scene) {
    const { dice } = scene;
    const [productId, change] = [dice.pick(scene.products)!, dice.between(1, 900) * (dice.chance(0.4) ? -1 : 1)];
    const payload = { id: dice.id(), productId, change: toFixed(change, 2), reason: 'Counted' };
    return { mutation: 'adjustStock', payload, effect: stockEffect(scene, productId, change) };
  },
  addBatch(scene) {
    const { dice, today } = scene;
    const [productId, qty] = [dice.pick(scene.products)!, dice.between(100, 900)];
    const date = addDays(today, -dice.between(0, 2));
    const payload = { id: dice.id(), date, productId, milkLitresUsed: '10', qtyProduced: toFixed(qty, 2) };
    return { mutation: 'addBatch', payload, effect: stockEffect(scene, productId, qty) };
  },
  editBatch(scene) {
    const { dice, records, products } = scene;
    const batch = pickRow(
      dice,
      records.all('batches').filter(({ productId }) => products.includes(productId)),
    );
    if (!batch) return;
    const qty = dice.between(100, 900);
    const payload = { qtyProduced: toFixed(qty, 2), ifRev: batch.rev };
    const effect = stockEffect(scene, batch.productId, qty - batch.qtyProduced);
    return { mutation: 'editBatch', targetId: batch.id, payload, effect };
  },
  addOrder({ dice, records, today, products }) {
    const customerId = records.all('customers')[0]?.id;
    const lines = [{ productId: dice.pick(products), qty: toFixed(dice.between(50, 700), 2) }];
    return { mutation: 'addOrder', payload: { id: dice.id(), customerId, date: today, lines } };
  },
  assignOrder(scene) {
    const { dice, deliverers } = scene;
    const order = pickOrder(scene, [scene.products[1]]);
    return (
      order && {
        mutation: 'assignOrder',
        targetId: order.id,
        payload: { id: dice.id(), memberId: dice.pick(deliverers) },
      }
    );
  },
  closeStop({ dice, records }) {
    const stop = pickRow(dice, records.find('assignments', { outcome: 'pending' }));
    const payload = dice.chance(0.7) ? { outcome: 'delivered' } : { outcome: 'failed', reason: 'Nobody home' };
    return stop && { mutation: 'closeStop', targetId: stop.id, payload };
  },
  recordSale(scene) {
    const order = pickOrder(scene, scene.products);
    if (!order) return;
    const handedOver = order.status === 'open' && scene.dice.chance(0.7);
    const { productId, qty } = order.lines[0]!;
    const effect = handedOver ? stockEffect(scene, productId, -qty) : undefined;
    return { mutation: 'recordSale', targetId: order.id, payload: { payMethod: 'cash', handedOver }, effect };
  },
  cancelOrder(scene) {
    const order = pickOrder(scene, scene.products);
    return order && { mutation: 'cancelOrder', targetId: order.id, payload: {} };
  },
  addIncome({ dice, today }) {
    return {
      mutation: 'addIncome',
      payload: { id: dice.id(), date: today, amount: toFixed(dice.between(1, 99_999), 2) },
    };
  },
} satisfies Record<string, Maker>;

export const SIMULATED_WRITES = Object.keys(MAKERS);

const COUNTER = { addCollection: 10, editCollection: 5, deleteCollection: 1.5, addSupplier: 1.5, editSupplier: 1 };
const STOCK = { adjustStock: 6, addBatch: 3, editBatch: 2, addRateCard: 1, addPrice: 1, addIncome: 1 };
const ORDERS = { addOrder: 4, assignOrder: 3, closeStop: 2, recordSale: 3, cancelOrder: 1 };
const HABITS = { owner: { ...COUNTER, ...STOCK, ...ORDERS }, operator: COUNTER, delivery: { closeStop: 1 } };

/** Something that this user might save next, from what their phone shows. */
export function nextDeed(scene: Scene): Deed | undefined {
  return MAKERS[scene.dice.weighted(HABITS[scene.role] as Record<keyof typeof MAKERS, number>)](scene);
}
