import mapValues from 'lodash/mapValues';
import { MILK_TYPE_NAMES, showSupplier } from '../counter';
import { farmerIdOf, personKey } from '../farmers';
import { LIMITS } from '../fields';
import { phrase, t } from '../language/translate';
import type { MilkType, Supplier } from '../tables';
import {
  digitsCell,
  listedId,
  phoneKey,
  planned,
  planRows,
  type ListRow,
  type PlannedWrite,
  type RowFate,
  type RowPlan,
} from './list';
import { SheetFault } from './sheet';
import { milkCell, numberCell, type SupplierKey } from './supplierCells';

type Known = Pick<Supplier, 'id' | 'number' | 'name' | 'phone' | 'village' | 'milkType' | 'paidWith'>;
type Person = Pick<Known, 'name' | 'phone' | 'village'>;

export interface SupplierImport<Key extends string> {
  suppliers: readonly Supplier[];
  /** For a row that names none. */
  milkType: MilkType;
  /** What a row's further cells add for the farmer with this first record. It may throw a `SheetFault`. */
  more?(cells: Record<Key, string>, farmerId: string): Pick<RowPlan, 'writes' | 'note'>;
}

const nameKey = ({ name }: Person): string => personKey({ name });
/** 9999999999 only fills the cell, and says nothing about who is who. */
const lastDigits = ({ phone }: Person): string => phoneKey(phone).replace(/^(\d)\1{9}$/, '');
const mayShareAPhone = (a: Person, b: Person): boolean =>
  !lastDigits(a) || !lastDigits(b) || lastDigits(a) === lastDigits(b);

/** The business's suppliers, and those that the rows so far add. */
class Roll {
  readonly byNumber = new Map<number, Known>();
  /** By id, the row of the list that was about each. */
  readonly rows = new Map<string, number>();
  private readonly byPerson = new Map<string, Known[]>();
  private readonly byFarmer = new Map<string, Known[]>();
  readonly ids = new Set<string>();
  private highest: number;

  /** The list's own numbers are kept clear for their rows. */
  constructor(
    suppliers: readonly Known[],
    private readonly listed: ReadonlySet<number>,
  ) {
    this.highest = [...listed].reduce((most, number) => Math.max(most, number), 0);
    for (const supplier of suppliers) this.add(supplier);
  }

  add(record: Known): void {
    this.ids.add(record.id);
    this.byNumber.set(record.number, record);
    this.byPerson.set(personKey(record), [...this.namesakes(record), record]);
    this.byFarmer.set(farmerIdOf(record), [...this.recordsOf(record), record]);
    this.highest = Math.max(this.highest, record.number);
  }

  namesakes(person: Person): Known[] {
    return this.byPerson.get(personKey(person)) ?? [];
  }

  recordsOf(record: Known): Known[] {
    return this.byFarmer.get(farmerIdOf(record)) ?? [];
  }

  /** As on the form: one past the highest, or else the lowest gap. */
  freeNumber(besides: readonly Known[]): number {
    const isTaken = (number: number): boolean =>
      this.byNumber.has(number) || this.listed.has(number) || besides.some((other) => other.number === number);
    let number = this.highest + besides.length < LIMITS.supplierNumber ? this.highest + 1 : 1;
    while (isTaken(number)) number++;
    return number;
  }
}

function usedAlready({ rows }: Roll, { id, number, name, village }: Known): SheetFault {
  const [row, holder] = [rows.get(id), { number, name: [name, village].filter(Boolean).join(' · ') }];
  return new SheetFault(
    row
      ? phrase('Row {{row}} has number {{number}} already, for {{name}}.', { row, ...holder })
      : phrase('Number {{number}} belongs to {{name}}.', holder),
  );
}

/** A record of the farmer that a row is about, if there is one. Without a number, name, village and phone decide. */
function recordFor(roll: Roll, person: Person, number: number | undefined, milkType?: MilkType): Known | undefined {
  if (number === undefined) {
    const alike = roll.namesakes(person).filter((other) => mayShareAPhone(other, person));
    return alike.find((other) => other.milkType === milkType) ?? alike[0];
  }
  const holder = roll.byNumber.get(number);
  // The village may have been left off a farmer's second row.
  const isOtherVillage = holder?.village && person.village && personKey(holder) !== personKey(person);
  if (holder && (nameKey(holder) !== nameKey(person) || isOtherVillage)) throw usedAlready(roll, holder);
  return holder;
}

/** For a row with a number of its own. Names repeat, so only the list's word or an equal phone number links two. */
function linkFor(roll: Roll, person: Person, milkType: MilkType, paidWith: number | undefined): Known | undefined {
  if (paidWith === undefined)
    return roll
      .namesakes(person)
      .find((other) => other.milkType !== milkType && lastDigits(other) && lastDigits(other) === lastDigits(person));
  const first = roll.byNumber.get(paidWith);
  if (!first) throw new SheetFault(phrase('No supplier has number {{number}}.', { number: paidWith }));
  return first;
}

const showRecord = ({ number, milkType }: Known): string => `${number} ${t(MILK_TYPE_NAMES[milkType])}`;

/** What each row of a list of farmers comes to. Nobody who is there already is changed. */
export function planSuppliers<Key extends string>(
  rows: readonly ListRow<Key | SupplierKey>[],
  { suppliers, more, ...defaults }: SupplierImport<Key | SupplierKey>,
): RowFate[] {
  const listed = new Set<number>();
  planRows(rows, (cells) => (listed.add(numberCell(cells.number) ?? 0), { title: '', writes: [] }));
  const milkNames = mapValues(MILK_TYPE_NAMES, (name) => t(name));
  const roll = new Roll(suppliers, listed);
  const hasLinks = rows.some(({ cells }) => cells.paidWith);

  function planRow(cells: Record<Key | SupplierKey, string>, row: number): RowPlan {
    const person = { name: cells.name.replace(/\s+/g, ' '), phone: digitsCell(cells.phone), village: cells.village };
    const [number, paidWith, types] = [numberCell(cells.number), numberCell(cells.paidWith), milkCell(cells.milkType)];
    const own = person.name ? recordFor(roll, person, number, types[0]) : undefined;
    if (types.length === 0) types.push(own?.milkType ?? defaults.milkType);
    const held = own ? roll.recordsOf(own) : [];
    const missing = types.filter((type) => !held.some(({ milkType }) => milkType === type));
    const meant = types.flatMap((type) => [own!, ...held].find((record) => record?.milkType === type) ?? []);
    const earlier = missing.length === 0 && meant.map(({ id }) => roll.rows.get(id));
    if (earlier && earlier.every(Boolean)) {
      const said = phrase('Row {{row}} has this farmer already. If they are two, give each a number of their own.', {
        row: earlier[0]!,
      });
      throw new SheetFault(said);
    }

    const linked = own ?? (hasLinks && !paidWith ? undefined : linkFor(roll, person, types[0]!, paidWith));
    const added: Known[] = [];
    for (const milkType of missing) {
      const first = linked ?? added[0];
      added.push({
        id: listedId(roll.ids, number ?? lastDigits(person), personKey(person), milkType),
        number: number && !own && added.length === 0 ? number : roll.freeNumber(added),
        name: person.name,
        phone: person.phone || (own?.phone ?? null),
        village: person.village || (own?.village ?? null),
        milkType,
        paidWith: first ? farmerIdOf(first) : null,
      });
    }
    const writes: PlannedWrite[] = added.map((record) => planned('addSupplier', { fromList: true, ...record }));
    const shown = added[0] ?? meant[0]!;
    const extra = more?.(cells, farmerIdOf(shown));
    const [namesake] = added.length > 0 && !linked ? roll.namesakes(person) : [];
    for (const record of added) roll.add(record);
    for (const { id } of [...meant, ...added]) roll.rows.set(id, row);

    const isOneFarmer = added.some((record) => record.paidWith);
    const notes = [
      isOneFarmer &&
        t('One farmer, paid once: {{records}}', { records: roll.recordsOf(shown).map(showRecord).join(', ') }),
      namesake && t('Number {{number}} has the same name and village.', { number: namesake.number }),
      extra?.note,
    ];
    return {
      title: showSupplier(shown),
      detail: [...types.map((type) => milkNames[type]), shown.phone].filter(Boolean).join(' · '),
      note: notes.filter(Boolean).join(' · '),
      writes: [...writes, ...(extra?.writes ?? [])],
    };
  }

  // A second record may be listed above its first.
  const firstsFirst = [...rows].sort((a, b) => Number(!!a.cells.paidWith) - Number(!!b.cells.paidWith));
  return planRows(firstsFirst, planRow);
}
