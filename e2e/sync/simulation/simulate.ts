import { seedCrypto } from './seededCrypto';
import type { Dairy } from '../support/server';
import { Calm } from './calm';
import { leaningOf } from './deeds';
import { Dice } from './dice';
import type { Counts } from './events';
import { witness } from './oracle/witness';
import { storm } from './storm';
import { World } from './world';

const TURNS = 90;

async function play(world: World) {
  const { dice, dairy, events, oracle } = world;
  const restores = dice.weighted({ never: 3, atRest: 3, once: 3, twice: 1 });
  const restoresAt = Array.from({ length: { never: 0, atRest: 0, once: 1, twice: 2 }[restores] }, () =>
    dice.between(TURNS / 2, TURNS - 1),
  );
  events.count('restoreAmidWork', restoresAt.length);
  await world.setUp();
  await storm(world, TURNS, restoresAt);

  const calm = new Calm(world);
  await calm.begin();
  if (restoresAt.length > 0) await calm.bringBack();
  const { shown, leftBehind } = await calm.check();
  events.count('listedForTheOwner', await oracle.checkSaves(dairy, shown, leftBehind));
  // A removed member is back in until the removal is, and what they left unsent would then be new work.
  // So would a refused write that only its author's former role lets the app settle.
  const mayBeNewWork = leftBehind.length > 0 || shown.some((claim) => oracle.moved.has(claim.split(' ').at(-1)!));
  if (restores === 'atRest' && world.backup!.rejoined.length === 0 && !mayBeNewWork) await calm.restoreAtRest();
  await oracle.checkBooks(dairy);

  for (const { mutation, resent } of oracle.history.everyRun.slice(oracle.given))
    events.count(resent ? 'putBack' : mutation);
  events.count('figuresChecked', oracle.figures.checked);
  for (const { phone } of world.players) events.count('diskFull', phone.store.overflows);
  return events.counts;
}

/** One run of three phones against the real server. It gives what happened in it, or throws with its seed. */
export async function simulate(dairy: Dairy, seed: number): Promise<Counts> {
  seedCrypto(new Dice(`ids ${seed}`));
  await dairy.reset();
  const world = new World(new Dice(seed), dairy, leaningOf(seed));
  const stopWitnessing = witness(world.oracle.hear);
  try {
    return await play(world);
  } catch (cause) {
    const again = `npm run simulate -- --from ${seed} --seeds 1`;
    throw new Error(`Seed ${seed} failed (${again}). ${(cause as Error).message}`, { cause });
  } finally {
    stopWitnessing();
    seedCrypto();
  }
}

export function addCounts(sum: Counts, more: Counts) {
  for (const [name, count] of Object.entries(more)) sum[name] = (sum[name] ?? 0) + count;
}
