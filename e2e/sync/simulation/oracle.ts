import type { PushedWrite } from '@dairy/domain';
import assert from 'node:assert/strict';
import type { LocalState } from '@/src/offline/localStore';
import type { Dairy, User } from '../support/server';
import { askedBy, claimOf, tracesOn, type Asked } from './claims';

/** One user on one phone. Each has its own queue. */
export interface Seat {
  name: string;
  user: User;
  /** The index of the last value of each figure that this seat was shown. */
  seen: Map<string, number>;
}

/** What a save does to a figure: the litres in a slot, or a product's stock. */
export interface Effect {
  figure: string;
  to(before: number): number;
}

/** A figure whose true values are known, in order, because only one seat changes it and nothing of it was refused. */
interface Figure {
  seat: Seat;
  values: number[];
  /** The value after a save that has not returned yet. */
  coming?: number;
  known: boolean;
}

interface Account {
  asked: Asked;
  seats: Set<Seat>;
  /** Confirmed, less those that the user has since fixed or discarded. */
  owed: number;
  /** Cut short by a kill, so either outcome is right. */
  unsure: number;
  amount?: number;
  figure?: Figure;
}

export const slotName = ({ date, shift, supplierId }: Record<string, any>) => `${date} ${shift} ${supplierId}`;

/** Knows only what users did, what they were told, what crossed the wire and what the database holds. */
export class Oracle {
  figuresChecked = 0;
  private readonly accounts = new Map<string, Account>();
  private readonly figures = new Map<string, Figure>();

  /** Records that Save was pressed. Tell the result how it ended. */
  begin(seat: Seat, asked: Asked, effect?: Effect) {
    const claim = claimOf(asked);
    const account = this.accounts.get(claim) ?? { asked, seats: new Set<Seat>(), owed: 0, unsure: 0 };
    this.accounts.set(claim, account);
    account.seats.add(seat);
    account.unsure++;
    const figure = effect && (this.figures.get(effect.figure) ?? { seat, values: [0], known: true });
    if (figure) {
      this.figures.set(effect.figure, (account.figure = figure));
      figure.known &&= figure.seat === seat && figure.coming === undefined;
      figure.coming = effect.to(figure.values.at(-1)!);
    }
    return (confirmed: boolean, amount?: number) => {
      account.unsure--;
      if (confirmed) Object.assign(account, { owed: account.owed + 1, amount });
      if (confirmed && figure) figure.values.push(figure.coming!);
      if (figure) figure.coming = undefined;
    };
  }

  /** Records that the user, looking at a refused write, chose to fix or discard it. Tell the result how it ended. */
  dismiss(asked: Asked) {
    const account = this.accounts.get(claimOf(asked))!;
    account.owed--;
    account.unsure++;
    return (dismissed: boolean) => {
      account.unsure--;
      if (!dismissed) account.owed++;
    };
  }

  /** A save that a kill cut short leaves its figure unknown. */
  noteKill(seat: Seat) {
    for (const figure of this.figures.values())
      if (figure.seat === seat && figure.coming !== undefined) figure.known = false;
  }

  checkPush(login: string, writes: PushedWrite[], results: { status: number }[]) {
    writes.forEach((write, index) => {
      const claim = claimOf(askedBy(write));
      const { seats, figure } = this.accounts.get(claim)!;
      assert(
        [...seats].some(({ user }) => user.login === login),
        `${login} sent another user's write: ${claim}`,
      );
      if (figure && results[index]!.status >= 400) figure.known = false;
    });
  }

  /** A seat sees its own figures as it last saved them, and others' figures only move forward through true values. */
  checkState(seat: Seat, { writes, records, cursor, floor }: LocalState) {
    for (const claim of writes.map(claimOf))
      assert(this.accounts.get(claim)?.seats.has(seat), `${seat.name} sees another's write: ${claim}`);
    for (const { name, onHand } of records.all('products'))
      assert(onHand >= 0, `${seat.name} shows ${name} below zero`);
    // Until its first page, a phone says that it is loading.
    if (cursor === null) return seat.seen.clear();
    if (seat.user.role === 'delivery') return;

    const shown = new Map(records.all('products').map(({ id, onHand }) => [id, onHand]));
    for (const entry of records.all('collections'))
      shown.set(slotName(entry), (shown.get(slotName(entry)) ?? 0) + entry.litres);
    for (const [name, { seat: writer, values, coming, known }] of this.figures) {
      const isSlot = name.includes(' ');
      if (!known || (isSlot ? name < floor : seat.user.role !== 'owner')) continue;
      const value = shown.get(name) ?? 0;
      const from = writer === seat ? values.length - 1 : (seat.seen.get(name) ?? 0);
      const index = [...values, coming].indexOf(value, from);
      assert(
        index >= 0,
        `A total dipped or doubled: ${seat.name} shows ${value} for ${name}, not one of ${values.slice(from)}`,
      );
      seat.seen.set(name, index);
      this.figuresChecked++;
    }
  }

  /** The promise. `shown` holds the writes that all seats have in front of them, and `given` what no phone saved. */
  async checkPromise(dairy: Dairy, shown: Asked[], given: ReadonlySet<string>) {
    const traces = (await tracesOn(dairy)).filter(({ claim }) => !given.has(claim));
    for (const { claim, amount, memberId } of traces) {
      const account = this.accounts.get(claim);
      assert(account, `The server has what nobody saved: ${claim}`);
      if (account.amount !== undefined) assert.equal(amount, account.amount, `The amount changed: ${claim}`);
      if (memberId)
        assert(
          [...account.seats].some(({ user }) => user.memberId === memberId),
          `Put down to another user: ${claim}`,
        );
    }
    const found = [...traces.map(({ claim }) => claim), ...shown.map(claimOf)];
    const stops = await dairy.everyRow('assignments');
    // Giving an order to the driver who has it makes no new stop.
    const wasSoAlready = ({ mutation, targetId, payload }: Asked) =>
      mutation === 'assignOrder' &&
      stops.some((stop) => stop.orderId === targetId && stop.memberId === payload.memberId);
    for (const [claim, { asked, owed, unsure }] of this.accounts) {
      const times = found.filter((other) => other === claim).length;
      assert(times >= owed || wasSoAlready(asked), `A save was lost: ${claim}`);
      assert(times <= owed + unsure, `A save was doubled: ${claim}`);
    }
  }
}
