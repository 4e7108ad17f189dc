import { showDay } from './dates';
import { readDigits, showMoney, showPercent, showQuantity } from './numbers';
import { summariseEntries, type Summary } from './report';
import { MILK_TYPES, type Collection, type MilkType, type Shift, type Supplier } from './tables';

export const SHIFT_NAMES: Record<Shift, string> = { morning: 'Morning', evening: 'Evening' };
export const MILK_TYPE_NAMES: Record<MilkType, string> = { cow: 'Cow', buffalo: 'Buffalo', mixed: 'Mixed' };

export type SupplierLabel = Pick<Supplier, 'number' | 'name' | 'village'>;

/** `12 · Ram Patil · Wadgaon`. Names repeat, so one never appears alone. */
export function showSupplier({ number, name, village }: SupplierLabel): string {
  return [number, name, village].filter(Boolean).join(' · ');
}

// Keyboards differ on the nukta, on joiners, and on chandrabindu for anusvara.
function searchable(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  return readDigits(lower.normalize('NFD'))
    .replace(/[\u0300-\u036f]|\u093c|\u200c|\u200d/g, '')
    .replace(/\u0901/g, '\u0902');
}

/** Rows are never changed in place, so each is prepared once and not at every key press. */
const prepared = new WeakMap<SupplierLabel, { name: string; all: string }>();

function matchRank(supplier: SupplierLabel, words: string[], phrase: string): number | undefined {
  let texts = prepared.get(supplier);
  if (!texts) {
    const name = searchable(supplier.name);
    prepared.set(supplier, (texts = { name, all: `${name} ${searchable(supplier.village ?? '')}` }));
  }
  const { name, all } = texts;
  const number = String(supplier.number);
  if (number === phrase) return 0;
  if (!words.every((word) => all.includes(word) || number.startsWith(word))) return undefined;
  if (number.startsWith(phrase) || name.startsWith(phrase)) return 1;
  if (name.includes(` ${phrase}`)) return 2;
  return name.includes(phrase) ? 3 : 4;
}

/**
 * The exact number, then numbers and names that start with the query, then other names, then villages; within each, by
 * number. An empty query gives all. Archived suppliers are the caller's to leave out.
 */
export function findSuppliers<Item extends SupplierLabel>(suppliers: readonly Item[], query: string): Item[] {
  const words = searchable(query)
    .split(/[\s·]+/)
    .map((word) => word.replace(/^#?0*(?=\d+$)/, ''))
    .filter(Boolean);
  const phrase = words.join(' ');
  const found: { supplier: Item; rank: number }[] = [];
  for (const supplier of suppliers) {
    const rank = matchRank(supplier, words, phrase);
    if (rank !== undefined) found.push({ supplier, rank });
  }
  return found.sort((a, b) => a.rank - b.rank || a.supplier.number - b.supplier.number).map(({ supplier }) => supplier);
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

/** A slot holds one entry, so a farmer with both herds has a second record. This is it, or what it would start with. */
export function secondRecord(
  suppliers: readonly Supplier[],
  { name, phone, village, milkType }: Supplier,
): Pick<Supplier, 'name' | 'phone' | 'village' | 'milkType'> & Partial<Supplier> {
  const isTwin = (other: Supplier): boolean =>
    other.name === name && other.village === village && other.phone === phone && other.milkType !== milkType;
  return suppliers.find(isTwin) ?? { name, phone, village, milkType: milkType === 'buffalo' ? 'cow' : 'buffalo' };
}

export type ShiftSlot = Pick<Collection, 'date' | 'shift'>;

/** `Morning, 6 Jan 2027` */
export function showShiftSlot({ date, shift }: ShiftSlot): string {
  return `${SHIFT_NAMES[shift]}, ${showDay(date)}`;
}

/** `10 L · fat 4.5% · SNF 8.5%` */
export function showReading({ litres, fatPct, snfPct }: Pick<Collection, 'litres' | 'fatPct' | 'snfPct'>): string {
  return `${showQuantity(litres)} · fat ${showPercent(fatPct)} · SNF ${showPercent(snfPct)}`;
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

/** The farmer's receipt, for a message. */
export function slipText(business: { name: string }, supplier: SupplierLabel, entry: Collection): string {
  return [
    business.name,
    showSupplier(supplier),
    `${showDay(entry.date)}, ${SHIFT_NAMES[entry.shift]}`,
    `${MILK_TYPE_NAMES[entry.milkType]} milk: ${showQuantity(entry.litres)}`,
    `Fat: ${showPercent(entry.fatPct)}`,
    `SNF: ${showPercent(entry.snfPct)}`,
    `Rate: ${showMoney(entry.rate)} a litre`,
    `Amount: ${showMoney(entry.amount)}`,
  ].join('\n');
}
