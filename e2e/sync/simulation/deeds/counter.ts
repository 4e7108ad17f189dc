import { addDays, cardForEntry, entryBody, MEASURED, planRepricing, SHIFTS, toFixed } from '@dairy/domain';
import { any, changing, figure, lately, NothingToDo, type Deeds, type Scene } from './scene';

function reading(scene: Scene) {
  const { dice, fresh, records } = scene;
  const hasLactometer = records.all('measuring').some((setting) => setting.reading === 'clr');
  return {
    litres: toFixed(fresh(), 2),
    fatPct: toFixed(dice.between(30, 80), 1),
    ...(hasLactometer && dice.chance(0.5) ? { clr: '28', snfPct: undefined } : { snfPct: '8.5' }),
    rateOverride: dice.chance(0.15) ? figure(scene, 3000, 6000) : null,
  };
}

const slot = (scene: Scene) => ({
  supplierId: any(scene, 'suppliers').id,
  date: lately(scene),
  shift: scene.dice.pick(SHIFTS)!,
});

const anyEntry = (scene: Scene, but?: string) =>
  any(scene, 'collections', ({ id, date }) => id !== but && (scene.role === 'owner' || date === scene.today));

export const COUNTER = {
  addCollection: [14, (scene) => [{ id: scene.dice.id(), ...slot(scene), ...reading(scene) }]],
  editCollection: [
    7,
    (scene) => {
      const entry = anyEntry(scene);
      return changing(entry, { ...entryBody(entry), ...reading(scene), ...(scene.dice.chance(0.2) && slot(scene)) });
    },
  ],
  deleteCollection: [2, (scene) => changing(anyEntry(scene))],
  swapCollections: [
    1.5,
    (scene) => {
      const entry = anyEntry(scene);
      const other = anyEntry(scene, entry.id);
      const [rateCardId, otherCardId] = [entry, other].map(
        (it) => cardForEntry(scene.records.all('rateCards'), it, it)?.id,
      );
      return changing(entry, { otherId: other.id, otherRev: other.rev, rateCardId, otherCardId });
    },
  ],
  disputeEntry: [
    0.7,
    (scene) => {
      const entry = anyEntry(scene);
      return [{ ...entryBody(entry), ...reading(scene), id: scene.dice.id(), entryId: entry.id }];
    },
  ],
  addSupplier: [2, ({ dice }) => [{ id: dice.id(), name: 'लक्ष्मी', milkType: 'cow' }]],
  editSupplier: [
    3,
    (scene) => {
      const { dice, fresh, role } = scene;
      const supplier = any(scene, 'suppliers', ({ number }) => number <= 3);
      if (role === 'owner' && dice.chance(0.3))
        return changing(supplier, { paidWith: supplier.paidWith ? null : any(scene, 'suppliers').id });
      return changing(supplier, { [dice.pick(['name', 'village'])!]: `Named ${fresh()}` });
    },
  ],
  deleteSupplier: [0.7, (scene) => changing(any(scene, 'suppliers'))],
  setMeasuring: [1, ({ dice }) => [{ id: dice.id(), reading: dice.pick(MEASURED)! }]],
  addRateCard: [
    2.5,
    (scene) => {
      const terms = { baseRate: figure(scene, 3500, 4500), baseFat: '3.5', perFatPoint: '2.15' };
      return [{ id: scene.dice.id(), milkType: 'cow', effectiveFrom: lately(scene), ...terms }];
    },
  ],
  repriceCollections: [
    8,
    ({ records, today }) => {
      const range = { from: addDays(today, -4), to: today };
      const { changes, difference } = planRepricing(records.between('collections', range), records.all('rateCards'));
      if (changes.length === 0) throw new NothingToDo();
      return [{ ...range, entries: changes.length, difference: toFixed(difference, 2) }];
    },
  ],
} satisfies Partial<Deeds>;
