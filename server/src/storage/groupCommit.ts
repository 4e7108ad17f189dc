import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Tx, Work } from './schema';
import { isolated } from './statements';

interface Job {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(reason: unknown): void;
}

/** PostgreSQL slows down past 64 savepoints that write in one transaction, and a job can take two. */
const MOST_IN_A_COMMIT = 32;

async function runTogether(tx: Tx, jobs: Job[]): Promise<PromiseSettledResult<unknown>[]> {
  if (jobs.length === 1) return [{ status: 'fulfilled', value: await jobs[0]!.work(tx) }];
  const outcomes = [];
  for (const { work } of jobs) outcomes.push(await isolated(tx, () => work(tx)));
  return outcomes;
}

/** Work that arrives during one commit goes into the next together, so that many writes share one sync to disk. */
export function groupCommits(inTransaction: <Result>(work: Work<Result>) => Promise<Result>): {
  commit<Result>(work: Work<Result>, lane: string): Promise<Result>;
  isAwaited(lane: string): boolean;
} {
  /** A job stays in its lane until its commit has ended. */
  const lanes = new Map<string, Job[]>();

  async function drain(lane: string, waiting: Job[]): Promise<void> {
    while (waiting.length > 0) {
      await nextTurn();
      const jobs = waiting.slice(0, MOST_IN_A_COMMIT);
      try {
        const outcomes = await inTransaction((tx) => runTogether(tx, jobs));
        outcomes.forEach((outcome, index) =>
          outcome.status === 'fulfilled' ? jobs[index]!.resolve(outcome.value) : jobs[index]!.reject(outcome.reason),
        );
      } catch (error) {
        for (const job of jobs) job.reject(error);
      }
      waiting.splice(0, jobs.length);
    }
    lanes.delete(lane);
  }

  return {
    isAwaited: (lane) => (lanes.get(lane)?.length ?? 0) > 1,
    commit: (work, lane) =>
      new Promise((resolve, reject) => {
        const job = { work, resolve, reject };
        if (lanes.has(lane)) lanes.get(lane)!.push(job);
        else void drain(lane, lanes.set(lane, [job]).get(lane)!);
      }),
  };
}
