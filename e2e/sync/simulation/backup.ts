import type { Dairy } from '../support/server';
import type { Run } from './oracle/witness';
import type { World } from './world';

export interface Backup {
  putInPlace: Awaited<ReturnType<Dairy['backUp']>>;
  runs: Run[];
  /** Somebody who had been removed has since joined again. Invites do not come back, so neither does that. */
  lacksRejoining?: boolean;
}

export async function backUp({ dairy, oracle }: World): Promise<Backup> {
  return { putInPlace: await dairy.backUp(), runs: [...oracle.history.runs] };
}

export async function restore({ events, oracle, team }: World, { putInPlace, runs }: Backup) {
  events.stopServer();
  await putInPlace();
  const lost = oracle.history.restore(runs);
  oracle.figures.forget(lost);
  events.count('lostInRestore', lost.length);
  events.count('lostMember', (await team.absent()).lost.length);
}
