import { ROLES, standingOf, type Dispute } from '@dairy/domain';
import { any, type Deeds, type Scene } from './scene';

const staffId = (scene: Scene) => any(scene, 'members', ({ id, active }) => active && id !== scene.founderId).id;

/** The records that the owner is shown beside a dispute. */
function sidesOf({ records }: Scene, { entry, deletes, delivery }: Dispute) {
  if (!entry) return [records.get('orders', delivery!.orderId)];
  const { own, rival } = standingOf({ entry, deletes }, records.all('collections'));
  return [own, rival];
}

export const MANAGING = {
  changeRole: [0.5, (scene) => [{ role: scene.dice.pick(ROLES)! }, staffId(scene)]],
  removeMember: [0.5, (scene) => [{}, staffId(scene)]],
  ruleOnDispute: [
    15,
    (scene) => {
      const dispute = any(scene, 'disputes', ({ ruling }) => ruling === 'open');
      const seen = sidesOf(scene, dispute).flatMap((row) => (row ? { id: row.id, rev: row.rev } : []));
      return [{ ruling: scene.dice.weighted({ apply: 4, add: 1, dismiss: 1 }), seen }, dispute.id];
    },
  ],
} satisfies Partial<Deeds>;
