import {
  entryBody,
  entryInput,
  fromApi,
  mayAddAsCan,
  standingOf,
  stepsFor,
  toApi,
  type Claim,
  type Collection,
  type ResultOf,
  type Standing,
} from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import { isNewerThanHeld } from '../replay/replay';
import { readOutline } from '../store/outline';
import { isDelete, lastOf, recordOf, type Chain, type Scene, type Step, type Verdict } from './verdict';

const CONTESTED = ['slot_taken', 'changed', 'too_late', 'not_today', 'lost_basis', 'not_found'];

/** The entry as the user left it. */
function claimOf(chain: Chain, { records }: Scene): Claim | undefined {
  const [first, last] = [chain[0], lastOf(chain)];
  const deletes = isDelete(last);
  if (last.outline) return { entry: readOutline(last, last.outline).result as Collection, deletes };
  // The first release kept only the requests.
  const id = recordOf(first);
  const before = records.get('collections', id) ?? (first.basis && fromApi('collections', first.basis));
  const { data } = entryInput.safeParse(
    Object.assign({}, before && entryBody(before), ...chain.map((it) => it.payload)),
  );
  return data && { entry: { id, snfPct: null, clr: null, rateOverride: null, ...data } as Collection, deletes };
}

/** Whether the phone holds the claim's day, and the day on which the server has the entry, which a refused edit may have moved. */
function isWithinCache({ refusal }: Chain[0], { entry }: Claim, { floor }: Scene): boolean {
  const { current } = refusal!;
  return entry.date >= floor && !(current?.id === entry.id && String(current.date) < floor);
}

function standingNow(first: Chain[0], claim: Claim, scene: Scene): Standing {
  const { id, supplierId, date, shift } = claim.entry;
  const { current, error } = first.refusal!;
  const mayBeBehind = !scene.justPulled || !isWithinCache(first, claim, scene);
  const named =
    current && mayBeBehind && isNewerThanHeld(scene, 'collections', current) && fromApi('collections', current);
  const held = [
    scene.records.get('collections', id),
    ...scene.records.find('collections', { supplierId, date, shift }),
  ].filter((entry) => !(entry?.id === id && error.code === 'not_found'));
  return standingOf(claim, named ? [named, ...held.filter((entry) => entry?.id !== named.id)] : held);
}

const isRecorded = (entry: Collection, held?: Collection): boolean =>
  !!held && isEqual(entryBody(held), entryBody(entry));

function toOwner(id: string, { entry, deletes }: Claim, madeAt: number): Step {
  return { mutation: 'disputeEntry', body: { ...entryBody(entry), id, entryId: entry.id, deletes }, madeAt };
}

/** Judged on what the user ended with, against what the server holds now. */
export function judgeEntry(chain: Chain, scene: Scene): Verdict {
  const [first, last] = [chain[0], lastOf(chain)];
  const { code, field } = first.refusal!.error;
  const claim = CONTESTED.includes(code) && !(code === 'not_found' && field) ? claimOf(chain, scene) : undefined;
  if (!claim) return {};
  const { entry, deletes } = claim;
  const standing = standingNow(first, claim, scene);
  const { own, rival } = standing;
  const isNew = first.mutation === 'addCollection';
  // An entry that the server once had and has deleted comes back under another id.
  const newId = isNew ? entry.id : last.id;
  const steps = (asSecondCan = false): Step[] =>
    stepsFor(claim, standing, asSecondCan).map(({ mutation, body, target }) =>
      target
        ? { mutation, body, targetId: target.id, basis: toApi('collections', target) }
        : { mutation, body: { ...body, id: newId } },
    );

  // Somebody who has been made a driver since holds no entries at all.
  const wouldHoldIt = scene.role !== 'delivery' && !scene.isAfterRestore && isWithinCache(first, claim, scene);
  const isKnownGone = isNew || code === 'not_found' || wouldHoldIt;
  if (deletes ? !own && isKnownGone : isRecorded(entry, own)) return { automatic: [] };
  const isUntouched = isNew ? !own : own && own.rev === (first.payload.ifRev ?? own.rev);
  if (code === 'slot_taken' && !rival && isUntouched) {
    // The slot only looks free: its entry has yet to come back, or the write that frees it has yet to be taken.
    if (scene.isAfterRestore || scene.overlays.has(first.refusal!.current?.id ?? '')) return {};
    return { automatic: steps().map((step) => ({ ...step, madeAt: (isNew ? first : last).createdAt })) };
  }

  const sides = { table: 'collections', theirs: rival ?? own, deletes } as const;
  if (scene.role !== 'owner' && (entry.date !== scene.today || code === 'too_late'))
    return { sides, automatic: [toOwner(last.id, claim, last.createdAt)] };
  return { sides, useMine: steps(), secondCan: mayAddAsCan(claim, standing) ? steps(true) : undefined };
}

/** A swap that the operator can no longer make again is two corrections, each to what they saw it come to. */
export function judgeSwap([write]: Chain, { role, today, records }: Scene): Verdict {
  const { id, key, outline, refusal, createdAt } = write;
  const { code } = refusal!.error;
  if (role === 'owner' || !outline || !CONTESTED.includes(code)) return {};
  const { other, ...one } = readOutline(write, outline).result as ResultOf<'swapCollections'>;
  if (one.date === today && code !== 'too_late') return {};
  const claim = (disputeId: string, entry: Collection): Step[] =>
    isRecorded(entry, records.get('collections', entry.id))
      ? []
      : [toOwner(disputeId, { entry, deletes: false }, createdAt)];
  return { automatic: [...claim(id, one), ...claim(key, other)] };
}
