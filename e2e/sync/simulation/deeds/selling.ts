import { addDays, awaitsDelivery, goodsSeen, mayCancel, mayDeliver, mayTakeBack, PAY_METHODS } from '@dairy/domain';
import { any, changing, figure, lately, type Deeds, type Scene } from './scene';

const lines = (scene: Scene) => [{ productId: scene.dice.pick(scene.products)!, qty: figure(scene, 50, 400) }];
const customerId = (scene: Scene) => any(scene, 'customers').id;
const driverId = (scene: Scene) =>
  any(scene, 'members', (member) => mayDeliver(member) && (member.role === 'delivery' || scene.dice.chance(0.3))).id;
const openOrder = (scene: Scene) => any(scene, 'orders', awaitsDelivery);
const closedStop = (scene: Scene) => any(scene, 'assignments', (stop) => stop.outcome !== 'pending' && !stop.withdrawn);

const FAILED = { outcome: 'failed', reason: 'Nobody home' } as const;
const DELIVERED = { outcome: 'delivered', despiteStock: true } as const;

export const SELLING = {
  addCustomer: [
    1,
    (scene) => {
      const round = { standingOrder: lines(scene), driverId: driverId(scene), openingBalance: figure(scene, 0, 9000) };
      return [{ id: scene.dice.id(), name: 'Meena', address: 'Bazaar', ...(scene.dice.chance(0.6) && round) }];
    },
  ],
  editCustomer: [
    2,
    (scene) => {
      const field = scene.dice.pick(['name', 'address', 'openingBalance'])!;
      return changing(any(scene, 'customers'), { [field]: `${scene.fresh()}` });
    },
  ],
  deleteCustomer: [0.7, (scene) => changing(any(scene, 'customers'))],
  addOrder: [
    4,
    (scene) => [{ id: scene.dice.id(), customerId: customerId(scene), date: scene.today, lines: lines(scene) }],
  ],
  editOrder: [
    2,
    (scene) =>
      changing(openOrder(scene), scene.dice.chance(0.7) ? { lines: lines(scene) } : { customerId: customerId(scene) }),
  ],
  addStandingOrders: [1.5, ({ dice, today }) => [{ date: addDays(today, dice.between(0, 1)) }]],
  assignOrder: [3, (scene) => [{ id: scene.dice.id(), memberId: driverId(scene) }, openOrder(scene).id]],
  assignOrders: [
    1.5,
    (scene) => [
      { id: scene.dice.id(), memberId: driverId(scene), orderIds: [openOrder(scene).id, openOrder(scene).id] },
    ],
  ],
  addCounterSale: [1.5, (scene) => [{ id: scene.dice.id(), lines: lines(scene), payMethod: 'upi' }]],
  recordSale: [
    3,
    (scene) => {
      const { id, status } = any(scene, 'orders', (order) => !order.paid && order.status !== 'cancelled');
      return [
        { payMethod: scene.dice.pick(PAY_METHODS)!, handedOver: status === 'open' && scene.dice.chance(0.7) },
        id,
      ];
    },
  ],
  cancelOrder: [1.2, (scene) => [{}, any(scene, 'orders', mayCancel).id]],
  closeStop: [
    4,
    (scene) => [
      scene.dice.chance(0.75) ? DELIVERED : FAILED,
      any(scene, 'assignments', ({ outcome }) => outcome === 'pending').id,
    ],
  ],
  correctStop: [
    2,
    (scene) => {
      const { id, orderId } = closedStop(scene);
      const { productId } = any(scene, 'orders', (order) => order.id === orderId).lines[0]!;
      const handedOver = { ...DELIVERED, lines: [{ productId, qty: figure(scene, 50, 400) }] };
      return [scene.dice.pick([handedOver, FAILED, { outcome: 'pending' } as const])!, id];
    },
  ],
  disputeDelivery: [
    0.15,
    (scene) => {
      const { id, orderId } = any(scene, 'assignments');
      const saw = goodsSeen(any(scene, 'orders', (order) => order.id === orderId));
      return [{ id: scene.dice.id(), outcome: 'delivered', saw }, id];
    },
  ],
  addDispatch: [
    2,
    (scene) => {
      const load = { milkType: 'cow', litres: '100', amount: figure(scene, 1000, 50_000) } as const;
      return [{ id: scene.dice.id(), customerId: customerId(scene), date: lately(scene), ...load }];
    },
  ],
  editDispatch: [
    1.5,
    (scene) =>
      changing(any(scene, 'dispatches'), { customerId: customerId(scene), amount: figure(scene, 1000, 50_000) }),
  ],
  deleteDispatch: [2.5, (scene) => changing(any(scene, 'dispatches'))],
  takePayment: [
    3,
    (scene) => [
      { id: scene.dice.id(), date: scene.today, amount: figure(scene, 100, 40_000), payMethod: 'cash' },
      customerId(scene),
    ],
  ],
  takeBackPayment: [3, (scene) => [{}, any(scene, 'income', mayTakeBack).id]],
} satisfies Partial<Deeds>;
