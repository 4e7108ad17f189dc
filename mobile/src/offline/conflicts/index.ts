// What becomes of a refused write. After each sync the phone deals with those that need no choice: a conflict that is
// none on what the user ended with is sent again, and one that the user may no longer settle goes to the owner as a
// dispute. The rest wait under "Needs attention".
import type { Mutation, Refused } from '@dairy/domain';
import type { LocalStore } from '../localStore';
import type { PendingWrite } from '../store/queue';
import { judgeEntry, judgeSwap } from './entries';
import { judgeRecord } from './records';
import { judgeStop } from './stops';
import { chainOf, lastOf, type Chain, type Scene, type Step, type Verdict } from './verdict';

export type { Step };
export type Judged = Verdict & { chain: Chain };

const JUDGES: { [M in Mutation]?: (chain: Chain, scene: Scene) => Verdict } = {
  addCollection: judgeEntry,
  editCollection: judgeEntry,
  deleteCollection: judgeEntry,
  swapCollections: judgeSwap,
  closeStop: judgeStop,
  correctStop: judgeStop,
};

export function judge(local: LocalStore, write: PendingWrite, justSynced = false): Judged {
  const isAfterRestore = !!local.status.state.getState().restore;
  const justPulled = justSynced && !isAfterRestore;
  const scene = { ...local.state.getState(), role: local.actor.role, today: local.today, justPulled, isAfterRestore };
  const chain = chainOf(write, scene.writes);
  return { chain, ...(JUDGES[write.mutation] ?? judgeRecord)(chain, scene) };
}

/**
 * Saves `steps` in a chain's place, and gives the reason if one is refused. The chain's last write holds the user's
 * last word, so it is the last to go: a kill on the way loses nothing, and sends nothing twice.
 */
export async function settle(local: LocalStore, chain: Chain, steps: Step[]): Promise<Refused['error'] | undefined> {
  // The other half of a double tap, or another tab, may have settled it.
  if (!local.state.getState().writes.some(({ id, key }) => id === chain[0].id && key === chain[0].key))
    return undefined;
  for (const { id } of steps.length > 0 ? chain.slice(0, -1) : chain) await local.discard(id, steps.length > 0);
  for (const [index, { mutation, body, ...options }] of steps.entries()) {
    const replaces = index === 0 ? lastOf(chain).id : undefined;
    const saved = await local.save(mutation, body as never, { ...options, replaces, settling: true });
    if (!saved.ok) return saved.error;
  }
  return undefined;
}

/** Call it just after a sync has gone through. What fails here stays in sight, and is tried after the next one. */
export async function resolveRefusals(local: LocalStore): Promise<void> {
  for (const write of local.state.getState().writes.filter(({ refusal }) => refusal)) {
    try {
      const { chain, automatic } = judge(local, write, true);
      if (automatic) await settle(local, chain, automatic);
    } catch {
      // One write must not keep the others from the owner.
    }
  }
}

/** Refusals whose cause lies in other records, which somebody may have put right since. */
const PASSING = ['lost_in_restore', 'not_enough_stock', 'no_price', 'no_rate', 'inactive_product', 'number_taken'];

export function maySendAgain({ refusal, payload }: PendingWrite): boolean {
  const { code = '', field } = refusal?.error ?? {};
  // An `ifRev` that counted on a discarded edit could match somebody else's, and overwrite it unseen.
  if (code === 'lost_basis') return payload.ifRev === undefined;
  return code === 'not_found' ? !!field : PASSING.includes(code);
}
