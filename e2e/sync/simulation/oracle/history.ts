import pick from 'lodash/pick';
import assert from 'node:assert/strict';
import type { Books } from './books';
import { checkPutBack, isSameWrite } from './putBack';
import { nameOf, type Edit, type Run } from './witness';

/** The runs that made the server's data what it is. A restore cuts them back to those of its backup. */
export class History {
  runs: Run[] = [];
  /** Those that a restore has undone too. */
  readonly everyRun: Run[] = [];
  /** Runs of writes that were sent again. After its rule has run, the server may still leave one for the owner. */
  private tried: Run[] = [];

  add(run: Run) {
    // Each try takes the place of the one before.
    const earlier = this.tried.filter((other) => run.resent && isSameWrite(other, run));
    this.runs = [...this.runs.filter((other) => !earlier.includes(other)), run];
    if (run.resent) this.tried = [...this.tried.filter((other) => !earlier.includes(other)), run];
    else this.everyRun.push(run);
  }

  get hasTries() {
    return this.tried.length > 0;
  }

  /** A try has taken effect unless the owner is told that its write is not back. */
  settleTries(notBack: Pick<Run, 'claim' | 'madeAt'>[]) {
    const left = [...notBack];
    for (const run of this.tried.splice(0).reverse()) {
      const index = left.findIndex(({ claim, madeAt }) => claim === run.claim && madeAt === run.madeAt);
      if (index < 0) continue;
      left.splice(index, 1);
      this.runs = this.runs.filter((other) => other !== run);
    }
    const back = this.runs.filter((run) => !this.everyRun.includes(run));
    this.everyRun.push(...back);
    for (const run of back) checkPutBack(run, this.runs.slice(0, this.runs.indexOf(run)), this.everyRun);
    return back;
  }

  /** Whether a run changed a record at a `rev` that a lost write and newer work have each given it. */
  isOnReusedRev({ edits }: Run) {
    return edits.some(({ before }) => {
      const gaveIt = ({ after, before: old }: Edit) =>
        after.id === before?.id && after.rev === before?.rev && after.rev !== old?.rev;
      const makers = this.everyRun.filter((run) => run.edits.some(gaveIt));
      return makers.some(({ claim, madeAt }) => claim !== makers[0]!.claim || madeAt !== makers[0]!.madeAt);
    });
  }

  /** Gives the runs that are lost. */
  restore(backedUp: Run[]) {
    const lost = this.runs.filter((run) => !backedUp.includes(run));
    this.runs = [...backedUp];
    return lost;
  }

  /** The database holds just what the runs made of it. People join by other calls, so `members` is left out. */
  checkStored(everyRow: Books) {
    const rows = new Map(this.runs.flatMap(({ edits }) => edits.map((edit) => [nameOf(edit), edit.after])));
    for (const [table, stored] of Object.entries(everyRow)) {
      for (const row of stored) {
        const name = `${table} ${row.id}`;
        if (table !== 'members') assert.deepEqual(row, pick(rows.get(name), Object.keys(row)));
        rows.delete(name);
      }
    }
    assert.deepEqual([...rows.keys()], [], 'Rows are missing from the database');
  }
}
