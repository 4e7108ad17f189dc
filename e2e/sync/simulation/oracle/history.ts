import dropRight from 'lodash/dropRight';
import pick from 'lodash/pick';
import assert from 'node:assert/strict';
import type { Books } from './books';
import { checkPutBack, isSameWrite } from './putBack';
import { nameOf, type Run } from './witness';

/** The runs that made the server's data what it is. A restore cuts them back to those of its backup. */
export class History {
  runs: Run[] = [];
  /** Those that a restore has undone too. */
  readonly everyRun: Run[] = [];
  /** Runs of writes that were sent again. After its rule has run, the server may still leave one for the owner. */
  private tried: Run[] = [];
  /** What the server had when it first ran a write. */
  private readonly stoodBefore = new Map<Run, Run[]>();

  add(run: Run) {
    // Each try takes the place of the one before. A clock that stands still can make several writes look the same.
    const alike = this.everyRun.filter((first) => !first.resent && isSameWrite(first, run)).length;
    const tries = this.tried.filter((other) => run.resent && isSameWrite(other, run));
    const earlier = dropRight(tries, alike - 1);
    if (!run.resent) this.stoodBefore.set(run, this.runs);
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
    for (const run of back)
      checkPutBack(run, this.runs.slice(0, this.runs.indexOf(run)), this.everyRun, this.stoodBefore);
    return back;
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
