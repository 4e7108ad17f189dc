import { addDays, toFixed, type BodyOf, type Day, type Mutation, type Role, type Row, type Table } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import type { RecordSet } from '@/src/offline/store/recordSet';
import type { Dice } from '../dice';

/** What a user has to go on. */
export interface Scene {
  dice: Dice;
  records: RecordSet;
  today: Day;
  role: Role;
  /** Mostly this phone alone moves the first, so that its stock is known at every moment. All fight over the second. */
  products: [own: string, shared: string];
  /** The one member who stays an owner, to keep the business going. */
  founderId: string;
  /** A number that no other save of the run has. */
  fresh(): number;
  /** Reads from the server, over this phone's line. */
  ask(path: string, query: Record<string, string>): Promise<any>;
}

/** A row that is missing from the phone calls the deed off. */
export class NothingToDo extends Error {}

type Filled<M extends Mutation> = [payload: BodyOf<M>, targetId?: string];

/** For each write, how often it is made, and how its form is filled. */
export type Deeds<Writes extends Mutation = Mutation> = {
  [M in Writes]: [weight: number, fill: (scene: Scene) => Filled<M> | Promise<Filled<M>>];
};

export function any<T extends Table>({ dice, records }: Scene, table: T, test: (row: Row<T>) => unknown = () => true) {
  const row = dice.pick(sortBy(records.all(table).filter(test), 'id'));
  if (!row) throw new NothingToDo();
  return row;
}

/** An edit or a deletion of a row, at the version that the user sees. */
export function changing<const Values>(row: { id: string; rev: number }, values?: Values) {
  return [{ ...values, ifRev: row.rev }, row.id] as [Values & { ifRev: number }, string];
}

export const figure = ({ dice }: Scene, least: number, most: number) => toFixed(dice.between(least, most), 2);

/** Today, or for an owner sometimes one of the last few days. */
export const lately = ({ dice, today, role }: Scene) =>
  addDays(today, role === 'owner' && dice.chance(0.4) ? -dice.between(1, 4) : 0);
