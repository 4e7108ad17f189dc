import {
  dayOf,
  type entryBody,
  readTyped,
  shiftAt,
  showTyped,
  type Collection,
  type Instant,
  type ShiftSlot,
} from '@dairy/domain';
import { nextId } from '@/src/services/ids';

export const READING_FIELDS = ['litres', 'fatPct', 'snfPct', 'rateOverride'] as const;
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
  /** How a refused entry was priced when the farmer was told. */
  told?: Pick<Collection, 'supplierId' | 'date' | 'milkType' | 'rateCardId'>;
  /** Why this is back in the form, or set aside. */
  note?: string;
}

export function turnAt(now: Instant): ShiftSlot {
  return { date: dayOf(now), shift: shiftAt(now) };
}

function isSameShiftSlot(a: ShiftSlot, b: ShiftSlot): boolean {
  return a.date === b.date && a.shift === b.shift;
}

export function blankEntry({ date, shift }: ShiftSlot, setIn: ShiftSlot | null): Typed {
  const fields = { supplier: '', litres: '', fatPct: '', snfPct: '', rateOverride: '' };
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

export function readingsOf({ litres, fatPct, snfPct, rateOverride }: Collection): Readings {
  return {
    litres: showTyped(litres, 2),
    fatPct: showTyped(fatPct, 1),
    snfPct: snfPct === null ? '' : showTyped(snfPct, 1),
    rateOverride: rateOverride === null ? '' : showTyped(rateOverride, 2),
  };
}

/** The readings as a request holds them. */
export function readingsBody(typed: Readings): Pick<ReturnType<typeof entryBody>, keyof Readings> {
  return {
    litres: readTyped(typed.litres),
    fatPct: readTyped(typed.fatPct),
    snfPct: readTyped(typed.snfPct),
    rateOverride: readTyped(typed.rateOverride) || null,
  };
}
