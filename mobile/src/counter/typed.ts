import {
  dayOf,
  shiftAt,
  showTyped,
  type Collection,
  type Instant,
  type Measuring,
  type MilkType,
  type ShiftSlot,
} from '@dairy/domain';
import { nextId } from '@/src/services/ids';

export const READING_FIELDS = ['litres', 'fatPct', 'snfPct', 'clr', 'rateOverride'] as const;
export type Readings = Record<(typeof READING_FIELDS)[number], string>;
export type EntryField = 'supplier' | keyof Readings;

/** One entry as it stands in the form. */
export interface Typed extends ShiftSlot, Readings {
  /** What a new entry will be saved under. */
  id: string;
  /** A number or part of a name. */
  supplier: string;
  /** Set once the supplier is settled, so that a sync cannot change who `supplier` means. */
  supplierId: string | null;
  /** What the clock said when the date and shift were set. Null where they have nothing to do with the clock. */
  setIn: ShiftSlot | null;
  /** What the clock said when the user chose to keep this entry in a shift that had ended. */
  keptIn: ShiftSlot | null;
  /** The entry being changed, as the user saw it. */
  editing: Collection | null;
  /** The readings are those of a second can, to be added to `editing`. */
  addsCan?: boolean;
  /** Chosen in an edit, to move the entry to another milk's rate. */
  milkType?: MilkType;
  /** What this entry has beside fat, where that may not be what the centre measures now. */
  measured?: Measuring['reading'];
  /** How a refused entry was priced when the farmer was told. */
  told?: Pick<Collection, 'supplierId' | 'date' | 'shift' | 'milkType' | 'rateCardId'>;
  /** Why this is back in the form, or set aside. */
  note?: string;
}

export function shiftSlotAt(now: Instant): ShiftSlot {
  return { date: dayOf(now), shift: shiftAt(now) };
}

export function isSameShiftSlot(a: ShiftSlot, b: ShiftSlot): boolean {
  return a.date === b.date && a.shift === b.shift;
}

export function blankEntry({ date, shift }: ShiftSlot, setIn: ShiftSlot | null): Typed {
  const fields = { supplier: '', litres: '', fatPct: '', snfPct: '', clr: '', rateOverride: '' };
  return { ...fields, id: nextId(), supplierId: null, date, shift, setIn, keptIn: null, editing: null };
}

export function hasReadings(typed: Readings): boolean {
  return READING_FIELDS.some((field) => typed[field].trim() !== '');
}

export function isBlank(typed: Typed): boolean {
  return typed.supplier.trim() === '' && !hasReadings(typed) && !typed.editing;
}

/** Noon or midnight has passed since the shift was set. */
export function isOvertaken({ setIn }: Typed, now: ShiftSlot): boolean {
  return setIn !== null && !isSameShiftSlot(setIn, now);
}

/** A half-typed entry never changes shift by itself, nor stays in one that has ended: the user says which. */
export function needsShiftSlot(typed: Typed, now: ShiftSlot): boolean {
  const isSettled =
    isBlank(typed) ||
    typed.editing ||
    isSameShiftSlot(typed, now) ||
    (typed.keptIn && isSameShiftSlot(typed.keptIn, now));
  return isOvertaken(typed, now) && !isSettled;
}

export function measuredIn({ snfPct, clr }: { snfPct?: unknown; clr?: unknown }): Measuring['reading'] {
  return clr ? 'clr' : snfPct ? 'snf' : 'none';
}

/** An entry's figures as they go back in the fields. */
export function readingsOf(entry: Collection): Readings & Pick<Typed, 'measured'> {
  const { litres, fatPct, snfPct, clr, rateOverride } = entry;
  return {
    litres: showTyped(litres, 2),
    fatPct: showTyped(fatPct, 1),
    snfPct: snfPct === null ? '' : showTyped(snfPct, 1),
    clr: clr === null ? '' : showTyped(clr, 1),
    rateOverride: rateOverride === null ? '' : showTyped(rateOverride, 2),
    measured: measuredIn(entry),
  };
}
