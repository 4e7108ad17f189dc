import assert from 'node:assert/strict';
import isEqual from 'lodash/isEqual';
import type { LocalState } from '@/src/offline/localStore';
import type { Seat } from './promise';
import type { Edit, Run, Values } from './witness';

/** The totals that are followed, and the row's part in one. A slot's name starts with its date. */
const PARTS = {
  collections: (row: Values) => [`${row.date} ${row.shift} ${row.supplierId}`, row.litres],
  products: (row: Values) => [`stock ${row.id}`, row.onHand],
  customers: (row: Values) => [`balance ${row.id}`, row.balance],
  accounts: (row: Values) => [`due ${row.id}`, row.due],
} as Record<string, (row: Values) => [name: string, value: number]>;

function addPart(sums: Map<string, number>, table: string, row: Values | undefined, sign = 1) {
  if (!row || row.deleted || !PARTS[table]) return;
  const [name, value] = PARTS[table](row);
  sums.set(name, (sums.get(name) ?? 0) + sign * value);
}

function movesOf(edits: Edit[]) {
  const moves = new Map<string, number>();
  for (const { table, before, after } of edits) {
    addPart(moves, table, after);
    addPart(moves, table, before, -1);
  }
  return moves;
}

interface Save {
  seat: Seat;
  moves?: Map<string, number>;
  /** The server took it at the first try, and it moved what the phone had shown. Undefined until it has answered. */
  wentAsShown?: boolean;
}

/** A total whose true values are known, in order, for as long as one seat alone changes it. */
interface Figure {
  values: number[];
  saves: Save[];
  /** The value after a save that has not returned yet. */
  coming?: number;
  isKnown: boolean;
  /** The index of the last value that each seat was shown. */
  seen: Map<Seat, number>;
}

/** No total dips or doubles: a seat sees its own as it last saved them, and others' only move on through true values. */
export class Figures {
  checked = 0;
  private readonly figures = new Map<string, Figure>();
  private readonly saves = new Map<string, Save[]>();
  /** A total rightly drops a write that is going to be refused, so these are judged at the end. */
  private oddities: { message: string; saves: Save[]; seat: Seat; name: string; excess: number[] }[] = [];

  startFrom({ edits }: Run) {
    for (const [name, move] of movesOf(edits)) this.figure(name).values[0]! += move;
  }

  /** Save was pressed. Call the result when it has returned. */
  saving(seat: Seat, claim: string) {
    const save: Save = { seat };
    this.saves.set(claim, [...(this.saves.get(claim) ?? []), save]);
    return (isSaved: boolean) => {
      for (const name of save.moves?.keys() ?? []) {
        const figure = this.figure(name);
        if (isSaved) figure.values.push(figure.coming!);
        else figure.saves = figure.saves.filter((other) => other !== save);
        figure.coming = undefined;
      }
      if (!isSaved)
        this.saves.set(
          claim,
          this.saves.get(claim)!.filter((other) => other !== save),
        );
    };
  }

  hear({ mutation, claim, stage, edits }: Run) {
    const moves = movesOf(edits);
    const saves = this.saves.get(claim) ?? [];
    const save = saves.at(-1)!;
    // A save can move a total that it did not at first, as a sale does once its order has failed, or a ruling once the
    // phone has the disputed records. The phone shows that as soon as it knows.
    if (stage === 'server' && save?.moves)
      this.oddities = this.oddities.filter(
        ({ seat, name, excess }) => seat !== save.seat || save.moves!.has(name) || !excess.includes(moves.get(name)!),
      );
    // Paying everybody hangs on every farmer's due, whichever phone changes that.
    if (mutation === 'payBill' || saves.length !== 1 || (stage === 'server' && !isEqual(moves, save.moves))) {
      this.spoil(claim);
      for (const name of moves.keys()) this.figure(name).isKnown = false;
    } else if (stage === 'server') save.wentAsShown ??= true;
    else {
      save.moves = moves;
      for (const [name, move] of moves) {
        const figure = this.figure(name);
        figure.isKnown &&= figure.coming === undefined && figure.saves.every(({ seat }) => seat === save.seat);
        figure.saves = [...figure.saves, save];
        figure.coming = figure.values.at(-1)! + move;
      }
    }
  }

  /** The server has refused the save, or put it off. */
  spoil(claim: string) {
    for (const save of this.saves.get(claim) ?? []) {
      save.wentAsShown = false;
      for (const name of save.moves?.keys() ?? []) this.figure(name).isKnown = false;
    }
  }

  checkState(seat: Seat, { records, cursor, floor, writes }: LocalState) {
    // Until its first page, a phone says that it is loading.
    if (cursor === null) return this.figures.forEach(({ seen }) => seen.delete(seat));
    // A refused write takes with it the newer version of its entry that it had from the server, until the next pull.
    for (const { basis, refusal } of writes) {
      const entry = refusal && basis && records.get('collections', basis.id);
      if (entry && entry.rev < Number(basis.rev)) this.figure(PARTS.collections!(entry)[0]).isKnown = false;
    }
    const isOwner = seat.user.role === 'owner';
    const shown = new Map<string, number>();
    for (const table of isOwner ? Object.keys(PARTS) : ['collections'])
      for (const row of records.all(table as 'collections')) addPart(shown, table, row);
    for (const [name, figure] of this.figures) {
      const { values, saves, coming, isKnown, seen } = figure;
      if (!isKnown || (/^\d/.test(name) ? name < floor : !isOwner)) continue;
      const value = shown.get(name) ?? 0;
      const from = saves[0]?.seat === seat ? values.length - 1 : (seen.get(seat) ?? 0);
      const index = [...values, coming].indexOf(value, from);
      this.checked++;
      if (index >= 0) seen.set(seat, Math.min(index, values.length - 1));
      else
        this.oddities.push({
          message: `${seat.name} shows ${value} for ${name}, not ${values.slice(from)}`,
          saves,
          seat,
          name,
          excess: [values.at(-1)!, coming ?? []].flat().map((expected) => value - expected),
        });
    }
  }

  /** While phones return, totals lack what is not back yet. */
  forget(lost: Run[]) {
    for (const { edits } of lost) {
      for (const name of movesOf(edits).keys()) this.figure(name).isKnown = false;
    }
  }

  check() {
    const oddity = this.oddities.find(({ saves }) => saves.every(({ wentAsShown }) => wentAsShown));
    assert(!oddity, `A total dipped or doubled: ${oddity?.message}`);
  }

  private figure(name: string) {
    if (!this.figures.has(name)) this.figures.set(name, { values: [0], saves: [], isKnown: true, seen: new Map() });
    return this.figures.get(name)!;
  }
}
