import { writeRoutes, type Rule } from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import assert from 'node:assert/strict';
import type { Books } from './books';
import { fieldsOf, nameOf, type Edit, type Run, type Values } from './witness';

/** Sums that many writes add to, in any order. */
const RUNNING = ['onHand', 'balance', 'due'];

/** What follows from the order of writes, and so may differ when new work has come first. */
const FOLLOWS: Record<string, string[] | 'all'> = {
  alerts: 'all',
  products: ['alertArmed', 'unitFixed'],
  orders: ['paid'],
  bills: ['unsettledDays'],
  // The phones that knew the old number say so.
  suppliers: ['number'],
};

const mattersIn = (edit: Edit) =>
  fieldsOf(edit).filter((field) => FOLLOWS[edit.table] !== 'all' && !FOLLOWS[edit.table]?.includes(field));

/** What a run did, by row and field. */
function effectOf({ edits }: Run) {
  const effect: Values = {};
  for (const edit of edits) {
    for (const field of mattersIn(edit)) {
      const value = edit.after[field];
      effect[`${nameOf(edit)} ${field}`] = RUNNING.includes(field) ? value - (edit.before?.[field] ?? 0) : value;
    }
  }
  return effect;
}

const isAddedTo = (name: string) => [...RUNNING, 'rev', 'advances'].includes(name.split(' ').at(-1)!);

/** Leaves out rows in which only a running sum moved. */
const rowsOf = ({ edits }: Run) =>
  edits.filter((edit) => mattersIn(edit).some((field) => !RUNNING.includes(field))).map(nameOf);

const isSameWrite = (one: Run, other: Run) =>
  one.claim === other.claim && one.madeAt === other.madeAt && one.now === other.now;

const isTeamWrite = ({ mutation }: Run) => (writeRoutes[mutation].rule as Rule).table === 'members';

/** The runs that made the server's data what it is. A restore cuts them back to those of its backup. */
export class History {
  runs: Run[] = [];
  /** Those that a restore has undone too. */
  readonly everyRun: Run[] = [];

  add(run: Run) {
    // A removal takes away access at once, and is run again in its turn.
    if (run.resent && isTeamWrite(run)) this.runs = this.runs.filter((early) => !isSameWrite(early, run));
    this.runs.push(run);
    this.everyRun.push(run);
    if (run.resent) this.checkPutBack(run);
  }

  /** Gives the runs that are lost. */
  restore(backedUp: Run[]) {
    const lost = this.runs.filter((run) => !backedUp.includes(run));
    this.runs = [...backedUp];
    return lost;
  }

  /** Changes to the team that are still listed as not back have not had their turn. */
  dropEarly(listed: string[]) {
    this.runs = this.runs.filter((run) => !(run.resent && isTeamWrite(run) && listed.includes(run.claim)));
  }

  /** A write comes back as it first was, except where newer work has changed the same things. That work stands. */
  private checkPutBack(run: Run) {
    const firsts = this.everyRun.filter((first) => !first.resent && isSameWrite(first, run));
    assert(firsts.length > 0, `Put back with another author or time: ${run.claim}`);
    const effect = effectOf(run);
    const newer = this.runs.filter(({ now }) => now > run.now);
    for (const name of newer.flatMap((other) => Object.keys(effectOf(other))))
      assert(!(name in effect) || isAddedTo(name), `${run.claim} was put back over newer work: ${name}`);
    if (firsts.some((first) => isEqual(effectOf(first), effect))) return;

    const first = firsts[0]!;
    const notBack = this.everyRun
      .slice(0, this.everyRun.indexOf(first))
      .filter((older) => !this.runs.some((other) => isSameWrite(older, other)));
    const disturbed = new Set([...newer, ...notBack].flatMap(rowsOf));
    if (run.mutation !== 'closeBill' && [first, run].flatMap(rowsOf).some((row) => disturbed.has(row))) return;
    const was = effectOf(first);
    const differing = Object.keys({ ...was, ...effect }).filter((name) => !isEqual(was[name], effect[name]));
    const [then, now] = [was, effect].map((each) => JSON.stringify(pick(each, differing.slice(0, 3))));
    assert.fail(`${run.claim} came back changed: ${then} became ${now}`);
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
