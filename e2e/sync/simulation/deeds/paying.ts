import { addDays, balancesOf, payableOf, sumOf, toFixed } from '@dairy/domain';
import { any, figure, lately, type Deeds, type Scene } from './scene';

const latestBillId = (scene: Scene) => any(scene, 'latestBill', ({ billId }) => billId).billId!;
const farmerId = (scene: Scene) => any(scene, 'suppliers', ({ number }) => number <= 4).id;

export const PAYING = {
  addAccountItem: [
    8,
    (scene) => {
      const { dice } = scene;
      const kind = dice.pick(['advance', 'advance', 'repayment', 'deduction', 'bonus', 'payment'] as const)!;
      const instalment = kind === 'advance' && dice.chance(0.5) ? figure(scene, 100, 2000) : null;
      const amount = figure(scene, 100, kind === 'advance' ? 20_000 : 5000);
      return [{ id: dice.id(), supplierId: farmerId(scene), date: lately(scene), kind, amount, instalment }];
    },
  ],
  deleteAccountItem: [2, (scene) => [{}, any(scene, 'accountItems').id]],
  addPerLitre: [
    1.5,
    (scene) => {
      const { dice, today } = scene;
      const farmers = [{ supplierId: farmerId(scene), litres: figure(scene, 100, 5000) }];
      return [
        { id: dice.id(), date: today, kind: dice.pick(['bonus', 'deduction'] as const)!, perLitre: '1.5', farmers },
      ];
    },
  ],
  undoItemGroup: [1.5, (scene) => [{}, any(scene, 'accountItems', ({ groupId }) => groupId).groupId!]],
  openAccount: [
    1.5,
    (scene) => [{ supplierId: farmerId(scene), date: scene.today, due: figure(scene, -5000, 9000), advance: '50' }],
  ],
  setBankDetails: [
    2,
    (scene) => [
      {
        id: scene.dice.id(),
        supplierId: farmerId(scene),
        accountNumber: null,
        ifsc: null,
        upiId: `farmer${scene.fresh()}@bank`,
      },
    ],
  ],
  closeBill: [
    6,
    async ({ dice, today, records, ask }) => {
      const last = records.all('latestBill')[0]?.range?.to;
      const asked = { from: addDays(today, -3), to: last ? addDays(last, 1) : addDays(today, -dice.between(0, 2)) };
      const { from, to, totals, digest } = await ask('/bills/preview', asked);
      return [{ id: dice.id(), from, to, net: totals.net, digest }];
    },
  ],
  reopenBill: [4, (scene) => [{}, latestBillId(scene)]],
  payBill: [
    4,
    (scene) => {
      const { dice, records, today } = scene;
      const dues = balancesOf(records.all('accounts'), records.all('suppliers'));
      const total = toFixed(
        sumOf(
          dues.map(({ due }) => ({ paid: payableOf(due, 1000) })),
          'paid',
        ),
        2,
      );
      return [{ id: dice.id(), date: today, method: 'cash', roundTo: '10', total }, latestBillId(scene)];
    },
  ],
} satisfies Partial<Deeds>;
