import { addDays, TABLE_NAMES, type PushedWrite, type RestoreReply } from '@dairy/domain';
import mapValues from 'lodash/mapValues';
import assert from 'node:assert/strict';
import type { LocalState } from '@/src/offline/localStore';
import type { Dairy } from '../../support/server';
import { checkBillsStand, checkCustomers, checkFarmers, checkRanks, checkStock, type Books } from './books';
import { askedBy, claimOf } from './claims';
import { Figures } from './figures';
import { History } from './history';
import { LastWords } from './lastWords';
import { PromiseKept, type Seat } from './promise';
import type { Run, Values } from './witness';

export async function everyRowOf(dairy: Dairy) {
  const books: Record<string, unknown> = {};
  for (const table of TABLE_NAMES) books[table] = await dairy.everyRow(table);
  return books as Books;
}

/** What the owner is shown as not back since a restore. */
export async function notBackOn(dairy: Dairy) {
  const { writes }: RestoreReply = await dairy.ask('GET', '/sync/restore');
  return writes.map(({ memberId, madeAt, body, error, ...write }) => {
    return { claim: claimOf(memberId, { ...write, payload: body as Values }), madeAt, reason: error?.code };
  });
}

/** Knows only what users did and were told, what crossed the wire, which rules ran, and what the database holds. */
export class Oracle {
  readonly promise = new PromiseKept();
  readonly figures = new Figures();
  readonly lastWords = new LastWords();
  readonly history = new History();
  /** How many runs set the business up, by script. Undefined while that goes on. */
  given?: number;
  /** Members whose role has changed, and with it what their phones hold. */
  readonly moved = new Set<string>();
  private violation: unknown;

  /** For checks inside the product's own code, which might catch what they throw. */
  guard(check: () => void) {
    try {
      check();
    } catch (error) {
      this.violation ??= error;
    }
  }

  throwIfBroken() {
    if (this.violation) throw this.violation;
  }

  readonly hear = (run: Run) =>
    this.guard(() => {
      if (run.stage === 'server') this.history.add(run);
      if (this.given === undefined) return this.figures.startFrom(run);
      for (const { table, after } of run.edits) if (table === 'members') this.moved.add(after.id);
      if (!run.resent) this.checkRun(run);
    });

  private checkRun(run: Run) {
    checkBillsStand(run);
    this.promise.hear(run);
    this.figures.hear(run);
  }

  /** Call it after each request. */
  async checkPutBack(dairy: Dairy) {
    if (this.history.hasTries) for (const run of this.history.settleTries(await notBackOn(dairy))) this.checkRun(run);
  }

  checkPush(memberId: string, writes: PushedWrite[], results: { status: number }[]) {
    writes.forEach((write, index) => {
      const claim = claimOf(memberId, askedBy(write));
      assert(this.promise.seatsOf(claim).size > 0, `Another user's write was sent: ${claim}`);
      if (results[index]!.status >= 400) this.figures.spoil(claim);
    });
  }

  checkState(seat: Seat, state: LocalState, isCacheStale: boolean) {
    const { memberId, role } = seat.user;
    for (const claim of state.writes.map((write) => claimOf(memberId, write)))
      assert(this.promise.seatsOf(claim).has(seat), `${seat.name} sees another's write: ${claim}`);
    // A write that builds on a refused one leaves the totals with it.
    const heldBack = new Set(state.writes.flatMap(({ id, refusal }) => (refusal ? id : [])));
    for (const write of state.writes)
      if (write.after.some((id) => heldBack.has(id)) && heldBack.add(write.id))
        this.figures.spoil(claimOf(memberId, write));
    for (const { name, onHand } of state.records.all('products'))
      assert(onHand >= 0, `${seat.name} shows ${name} below zero`);
    if (role !== 'delivery' && !this.moved.has(memberId) && !isCacheStale) this.figures.checkState(seat, state);
  }

  /** Once every phone has synced. `shown` and `leftBehind` are the claims on their screens. */
  async checkSaves(dairy: Dairy, shown: string[], leftBehind: string[]) {
    const { history } = this;
    const listed = (await notBackOn(dairy)).map(({ claim }) => claim);
    this.promise.check(history.runs.slice(this.given), shown, [...leftBehind, ...listed]);
    this.throwIfBroken();
    this.figures.check();
    this.lastWords.check(history.everyRun, history.runs);
    return listed.length;
  }

  async checkBooks(dairy: Dairy) {
    const { history } = this;
    this.throwIfBroken();
    const everyRow = await everyRowOf(dairy);
    history.checkStored(everyRow);
    const books = mapValues(everyRow, (rows) => rows.filter(({ deleted }) => !deleted)) as Books;
    checkRanks(history.runs);
    checkStock(books);
    checkCustomers(books);
    const links = history.everyRun.flatMap(({ edits }) => edits.filter(({ after }) => after.paidWith));
    const linked = new Set(links.flatMap(({ after }) => [after.id, after.paidWith]));
    checkFarmers(books, linked, await previewNextBill(dairy, books));
  }
}

async function previewNextBill(dairy: Dairy, { bills }: Books) {
  if (bills.some(({ to }) => to === dairy.today)) dairy.time += 24 * 3_600_000;
  return (await dairy.ask('GET', `/bills/preview?from=${addDays(dairy.today, -999)}&to=${dairy.today}`)).lines;
}
