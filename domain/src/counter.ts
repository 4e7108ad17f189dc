import { showEntries } from './counts';
import { showDay } from './dates';
import { findSuppliers, otherRecords } from './farmers';
import { msg, t } from './language/translate';
import type { Can, Quality } from './measuring';
import { readDigits, showMoney, showPercent, showQuantity, showTyped } from './numbers';
import { summariseEntries, type Summary } from './report';
import { MILK_TYPES, type Collection, type MilkType, type Shift, type Supplier } from './tables';

export const SHIFT_NAMES: Record<Shift, string> = { morning: msg('Morning'), evening: msg('Evening') };
export const MILK_TYPE_NAMES: Record<MilkType, string> = {
  cow: msg('Cow'),
  buffalo: msg('Buffalo'),
  mixed: msg('Mixed'),
};

export type SupplierLabel = Pick<Supplier, 'number' | 'name' | 'village'>;

/** `12 · Ram Patil · Wadgaon`. Names repeat, so one never appears alone. */
export function showSupplier({ number, name, village }: SupplierLabel): string {
  return [number, name, village].filter(Boolean).join(' · ');
}

/** Who is meant at the counter: a number only if it is exact, and a name only if it fits nobody else. */
export function supplierCalled<Item extends SupplierLabel>(
  suppliers: readonly Item[],
  typed: string,
): Item | undefined {
  const number = typedNumber(typed);
  if (number !== undefined) return suppliers.find((supplier) => supplier.number === number);
  const found = typed.trim() ? findSuppliers(suppliers, typed) : [];
  return found.length === 1 ? found[0] : undefined;
}

export function typedNumber(typed: string): number | undefined {
  const digits = readDigits(typed.trim());
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

/** What a record for the farmer's other herd would start with, unless they have one. */
export function secondRecord(suppliers: readonly Supplier[], supplier: Supplier): Partial<Supplier> | undefined {
  if (otherRecords(suppliers, supplier).length > 0) return undefined;
  const { id, name, phone, village, milkType } = supplier;
  return { name, phone, village, milkType: milkType === 'buffalo' ? 'cow' : 'buffalo', paidWith: id };
}

export type ShiftSlot = Pick<Collection, 'date' | 'shift'>;

/** `Morning, 6 Jan 2027` */
export function showShiftSlot({ date, shift }: ShiftSlot): string {
  return `${t(SHIFT_NAMES[shift])}, ${showDay(date)}`;
}

function besideFat({ snfPct, clr }: Omit<Quality, 'fatPct'>): string[] {
  return [
    clr !== null && t('CLR {{clr}}', { clr: showTyped(clr, 1) }),
    snfPct !== null && t('SNF {{snf}}', { snf: showPercent(snfPct) }),
  ].filter((words) => words !== false);
}

/** `fat 4.5% · SNF 8.5%`, with the lactometer's reading between them if there is one. */
export function showQuality(quality: Quality): string {
  return [t('fat {{fat}}', { fat: showPercent(quality.fatPct) }), ...besideFat(quality)].join(' · ');
}

/** `10 L · fat 4.5% · SNF 8.5%` */
export function showReading(can: Can): string {
  return `${showQuantity(can.litres)} · ${showQuality(can)}`;
}

/** `Fat 4.5% · SNF 8.5%`, to start a line. */
export function showAverages({ fatPct, snfPct, clr }: Quality): string {
  return [t('Fat {{fat}}', { fat: showPercent(fatPct) }), ...besideFat({ snfPct, clr })].join(' · ');
}

/** `3 entries · 30 L · ₹1,260.00` */
export function showTotals({ entries, litres, amount }: Pick<Summary, 'entries' | 'litres' | 'amount'>): string {
  return [showEntries(entries), showQuantity(litres), showMoney(amount)].join(' · ');
}

type Turnout = Summary & { suppliers: number };

export interface ShiftSummary extends Turnout {
  /** Only the types that came. */
  byMilkType: (Turnout & { milkType: MilkType })[];
}

function turnoutOf(entries: readonly Collection[]): Turnout {
  return { suppliers: new Set(entries.map(({ supplierId }) => supplierId)).size, ...summariseEntries(entries) };
}

export function shiftSummary(entries: readonly Collection[]): ShiftSummary {
  const byMilkType = MILK_TYPES.map((milkType) => ({
    milkType,
    ...turnoutOf(entries.filter((entry) => entry.milkType === milkType)),
  }));
  return { ...turnoutOf(entries), byMilkType: byMilkType.filter((part) => part.entries > 0) };
}

/** A shift's summary, for a message. */
export function shiftText(business: { name: string }, slot: ShiftSlot, summary: ShiftSummary): string {
  const kinds = summary.byMilkType.map(
    (sums) => `${t(MILK_TYPE_NAMES[sums.milkType])}: ${showTotals(sums)}\n${showAverages(sums)}`,
  );
  const total = kinds.length > 1 ? [`${t('Total')}: ${showTotals(summary)}`] : [];
  return [`${business.name}\n${showShiftSlot(slot)}`, ...kinds, ...total].join('\n\n');
}
