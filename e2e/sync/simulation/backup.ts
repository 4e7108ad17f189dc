import type { Dairy, User } from '../support/server';
import type { Run } from './oracle/witness';
import type { World } from './world';

export interface Backup {
  putInPlace: Awaited<ReturnType<Dairy['backUp']>>;
  runs: Run[];
  /** Those who had been removed and have since joined again. Invites do not come back, so neither does that. */
  rejoined: User[];
}

export async function backUp({ dairy, oracle }: World): Promise<Backup> {
  return { putInPlace: await dairy.backUp(), runs: [...oracle.history.runs], rejoined: [] };
}

export async function restore({ events, oracle, team }: World, { putInPlace, runs }: Backup) {
  events.stopServer();
  await putInPlace();
  const lost = oracle.history.restore(runs);
  oracle.figures.forget(lost);
  events.count('lostInRestore', lost.length);
  events.count('lostMember', (await team.absent()).lost.length);
}
