import { any, changing, figure, lately, type Deeds, type Scene } from './scene';

const productId = ({ dice, products }: Scene) => dice.pick(products)!;
const anyBatch = (scene: Scene) => any(scene, 'batches', (batch) => scene.products.includes(batch.productId));
const otherIncome = (scene: Scene) => any(scene, 'income', ({ source }) => source === 'other');

export const STOCK = {
  addProduct: [1, ({ dice }) => [{ id: dice.id(), name: 'Paneer', unit: 'kg', lowStockThreshold: '1' }]],
  editProduct: [1.5, (scene) => changing(any(scene, 'products'), { name: `Named ${scene.fresh()}` })],
  deleteProduct: [1.5, (scene) => changing(any(scene, 'products', ({ name }) => !name.startsWith('Product')))],
  addPrice: [
    2,
    (scene) => {
      const price = figure(scene, 5000, 7000);
      return [{ id: scene.dice.id(), productId: productId(scene), price, effectiveFrom: scene.today }];
    },
  ],
  adjustStock: [
    6,
    (scene) => [
      { id: scene.dice.id(), productId: productId(scene), change: figure(scene, -800, 900), reason: 'Counted' },
    ],
  ],
  addBatch: [
    3,
    (scene) => {
      const made = { productId: productId(scene), milkLitresUsed: '10', qtyProduced: figure(scene, 100, 900) };
      return [{ id: scene.dice.id(), date: lately(scene), ...made }];
    },
  ],
  editBatch: [2, (scene) => changing(anyBatch(scene), { qtyProduced: figure(scene, 100, 900) })],
  deleteBatch: [1.5, (scene) => changing(anyBatch(scene))],
  addIncome: [2, (scene) => [{ id: scene.dice.id(), date: scene.today, amount: figure(scene, 1, 99_999) }]],
  editIncome: [1.5, (scene) => changing(otherIncome(scene), { amount: figure(scene, 1, 99_999) })],
  deleteIncome: [1.5, (scene) => changing(otherIncome(scene))],
} satisfies Partial<Deeds>;
