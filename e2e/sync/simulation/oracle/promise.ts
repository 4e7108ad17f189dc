import assert from 'node:assert/strict';
import countBy from 'lodash/countBy';
import pick from 'lodash/pick';
import type { User } from '../../support/server';
import type { Run } from './witness';

/** One user on one phone. Each has its own queue. */
export interface Seat {
  name: string;
  user: User;
}

/** `unsure` if a kill cut it short, so that either outcome is right. */
export type Outcome = 'yes' | 'no' | 'unsure';

interface Step {
  outcome: Outcome;
}

interface Account {
  seats: Set<Seat>;
  saves: Step[];
  /** The user's or the app's tries at taking each refused write out of the queue, by its key. */
  dismissals: Map<string, Step[]>;
  /** The sums that the phone showed at each save. */
  told: string[];
}

const QUOTED: Record<string, string[]> = {
  collections: ['supplierId', 'date', 'shift', 'litres', 'rate', 'amount'],
  orders: ['total'],
  income: ['amount'],
  dispatches: ['amount'],
  accountItems: ['amount'],
  movements: ['change'],
};

/** These decide on the server which records they cover, or what a record that the phone lacks comes to. */
const LEFT_TO_THE_SERVER = ['addStandingOrders', 'assignOrder', 'assignOrders', 'openAccount', 'undoItemGroup'];

/** The litres and money in the rows that a write names or makes. */
function sumsOf({ mutation, edits, claim }: Run) {
  // A ruling names how a stop ends, whatever stock has moved for it by then.
  if (mutation === 'ruleOnDispute') edits = edits.filter(({ table }) => table !== 'movements');
  const named = edits.filter(({ table, before, after }) => QUOTED[table] && (!before || claim.includes(after.id)));
  return named
    .map(({ table, after }) => JSON.stringify(pick(after, QUOTED[table]!)))
    .sort()
    .join();
}

/** Each confirmed save took effect once, as its author and at the sums that they saw, or is in front of a user. */
export class PromiseKept {
  private readonly accounts = new Map<string, Account>();

  /** Save was pressed. Give the result its outcome when there is one. */
  saving(seat: Seat, claim: string): Step {
    if (!this.accounts.has(claim))
      this.accounts.set(claim, { seats: new Set(), saves: [], dismissals: new Map(), told: [] });
    const { seats, saves } = this.accounts.get(claim)!;
    seats.add(seat);
    return saves[saves.push({ outcome: 'unsure' }) - 1]!;
  }

  dismissing(claim: string, key: string): Step {
    const { dismissals } = this.accounts.get(claim)!;
    const step: Step = { outcome: 'unsure' };
    dismissals.set(key, [...(dismissals.get(key) ?? []), step]);
    return step;
  }

  seatsOf(claim: string) {
    return this.accounts.get(claim)?.seats ?? new Set<Seat>();
  }

  hear(run: Run) {
    const account = this.accounts.get(run.claim);
    assert(account, `The server ran what nobody saved: ${run.claim}`);
    const sums = sumsOf(run);
    if (run.stage === 'first') account.told.push(sums);
    else if (account.told.length > 0 && !LEFT_TO_THE_SERVER.includes(run.mutation))
      assert(
        // A phone that lacks the disputed records leaves the effect to the server.
        account.told.includes(sums) || (run.mutation === 'ruleOnDispute' && account.told.includes('')),
        `The amount changed: ${run.claim} came to ${sums}, not ${account.told.join(' or ')}`,
      );
  }

  /**
   * `shown` are the claims on users' sync screens. `alsoShown` may repeat one: the owner's list after a restore, and a
   * former member's phone, which cannot tell what got through.
   */
  check(runs: Run[], shown: string[], alsoShown: string[]) {
    const [found, left] = [countBy([...runs.map(({ claim }) => claim), ...shown]), countBy(alsoShown)];
    const ran = countBy(runs, 'claim');
    const putBack = countBy(
      runs.filter(({ resent }) => resent),
      'claim',
    );
    for (const [claim, { saves, dismissals }] of this.accounts) {
      const all = (steps: Step[], ...outcomes: Outcome[]) => steps.filter(({ outcome }) => outcomes.includes(outcome));
      const dismissed = (...outcomes: Outcome[]) =>
        [...dismissals.values()].filter((tries) => all(tries, ...outcomes).length > 0).length;
      const times = found[claim] ?? 0;
      const [made, back] = [all(saves, 'yes', 'unsure').length, putBack[claim] ?? 0];
      // What the server once accepted can be put back while its phone still shows it, or has given it up.
      assert((ran[claim] ?? 0) <= made && times <= made - dismissed('yes') + back, `A save was doubled: ${claim}`);
      const owed = all(saves, 'yes').length - dismissed('yes', 'unsure');
      assert(times + (left[claim] ?? 0) >= owed, `A save was lost: ${claim}`);
    }
  }
}
