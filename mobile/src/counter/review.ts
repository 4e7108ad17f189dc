import {
  addCans,
  cardForEntry,
  entryBody,
  entryFigures,
  entryInput,
  findSuppliers,
  firstProblem,
  measure,
  measuringInEffect,
  priceEntry,
  problemsByField,
  quoteRate,
  readTyped,
  reasonOf,
  Refusal,
  supplierCalled,
  t,
  typedNumber,
  type Can,
  type Collection,
  type EntryBody,
  type Measuring,
  type MilkType,
  type Paise,
  type Quality,
  type Quantity,
  type RateCard,
  type Supplier,
} from '@dairy/domain';
import mapValues from 'lodash/mapValues';
import type { EntryField, Readings, Typed } from './typed';

export interface Known {
  /** Archived ones too. */
  suppliers: readonly Supplier[];
  active: readonly Supplier[];
  cards: readonly RateCard[];
  settings: readonly Measuring[];
  /** A supplier's entries on the form's date. */
  entriesOf(supplierId: string): readonly Collection[];
  /** A refused entry is being fixed, so a taken slot means "change that one to mine". */
  fixing: boolean;
}

export type Entry = Pick<Collection, keyof EntryBody>;
type Problems = Record<string, string>;

/** All that follows from what is typed. The screen shows it, and Save sends the same. */
export interface Review {
  /** The fields that Enter goes through. The last one saves. */
  fields: readonly EntryField[];
  supplier: Supplier | undefined;
  milkType: MilkType | undefined;
  /** The entry that Save would change. */
  target: Collection | undefined;
  /** The other entry that holds this slot. */
  holder: Collection | undefined;
  /** Of the can that is typed, with the SNF that a lactometer's reading gives. */
  quality: Quality | undefined;
  /** These two count both cans, when one is added. */
  can: Can | undefined;
  litres: Quantity | undefined;
  cardRate: Paise | undefined;
  rate: Paise | undefined;
  amount: Paise | undefined;
  /** Why a rate has to be typed. */
  noRate: string | undefined;
  /** By field. */
  problems: Problems;
  /** Set when there is no problem. */
  entry: Entry | undefined;
}

const FIELDS: Record<Measuring['reading'], readonly EntryField[]> = {
  snf: ['supplier', 'litres', 'fatPct', 'snfPct'],
  clr: ['supplier', 'litres', 'fatPct', 'clr'],
  none: ['supplier', 'litres', 'fatPct'],
};

function whyNobody({ suppliers, active }: Known, text: string): string {
  if (!text.trim()) return t('Type a supplier’s number, or find them by name.');
  const number = typedNumber(text);
  if (number === undefined && findSuppliers(active, text).length > 0) return t('Choose one of these.');
  if (supplierCalled(suppliers, text)) return t('This supplier is archived.');
  return number === undefined ? t('No supplier has this name.') : t('No supplier has number {{number}}.', { number });
}

// Most fields are blank at most key presses, and a refusal is slow to make.
const WHEN_BLANK = mapValues(entryFigures, (figure) => figure.safeParse(''));

/** The figure in a field. If there is none, `problems` is told why. */
function figureIn(typed: Readings, field: keyof Readings, problems: Problems): number | undefined {
  const { data, error } = typed[field] ? entryFigures[field].safeParse(readTyped(typed[field])) : WHEN_BLANK[field];
  if (error) problems[field] = firstProblem(error);
  return data;
}

function qualityIn(
  typed: Typed,
  fields: Review['fields'],
  measured: (given: Parameters<typeof measure>[1]) => Quality,
  problems: Problems,
): Quality | undefined {
  const fatPct = figureIn(typed, 'fatPct', problems);
  const second = fields[3] as 'snfPct' | 'clr' | undefined;
  const reading = second && figureIn(typed, second, problems);
  if (!fatPct || (second && !reading)) return undefined;
  try {
    return measured({ fatPct, ...(second && { [second]: reading }) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    problems[second ?? 'fatPct'] = reasonOf(error.refused.error);
    return undefined;
  }
}

export function reviewEntry(typed: Typed, known: Known): Review {
  const { date, shift, editing } = typed;
  const problems: Problems = {};
  const supplier = typed.supplierId
    ? known.suppliers.find(({ id }) => id === typed.supplierId)
    : supplierCalled(known.active, typed.supplier);
  if (!supplier) problems.supplier = whyNobody(known, typed.supplier);
  const inSlot = supplier && known.entriesOf(supplier.id).find((entry) => entry.shift === shift);
  const target = editing ?? (known.fixing ? inSlot : undefined);
  const firstCan = typed.addsCan ? target : undefined;

  const fields = FIELDS[typed.measured ?? measuringInEffect(known.settings).reading];
  const ownLitres = figureIn(typed, 'litres', problems);
  const measured = (given: Parameters<typeof measure>[1]): Quality =>
    measure(known.settings, given, firstCan ? undefined : (editing ?? undefined));
  const quality = qualityIn(typed, fields, measured, problems);
  const own = ownLitres && quality ? { litres: ownLitres, ...quality } : undefined;
  const can = own && firstCan ? addCans(firstCan, own) : own;
  const rateOverride = typed.rateOverride.trim()
    ? figureIn(typed, 'rateOverride', problems)
    : (firstCan?.rateOverride ?? null);

  const before = target ?? typed.told;
  const isOwn = before && before.supplierId === supplier?.id;
  const milkType = isOwn ? (typed.milkType ?? before.milkType) : supplier?.milkType;
  const card = milkType && cardForEntry(known.cards, { milkType, date, shift }, before);
  const tested = can ?? (firstCan ? undefined : quality);
  // That there is no card at all is known before any reading is.
  const quote = supplier && (tested || !card) ? quoteRate(card, tested ?? { fatPct: 0 }) : undefined;
  const noRate = rateOverride === null && quote?.problem ? t(quote.problem) : undefined;
  if (noRate) problems.rateOverride = noRate;

  const priced = can && rateOverride !== undefined ? priceEntry(card, { ...can, rateOverride }) : undefined;
  let entry: Entry | undefined;
  if (supplier && milkType && can && priced?.rate !== undefined) {
    const { rateCardId } = priced;
    entry = { supplierId: supplier.id, date, shift, milkType, rateCardId, rateOverride: rateOverride ?? null, ...can };
    // Two cans may come to more than an entry holds, and a date may be out of range.
    const { error } = entryInput.safeParse(entryBody(entry));
    if (error) entry = void Object.assign(problems, problemsByField(error));
  }

  return {
    fields,
    supplier,
    milkType,
    target,
    holder: inSlot?.id === target?.id ? undefined : inSlot,
    quality,
    can,
    litres: ownLitres && ownLitres + (firstCan?.litres ?? 0),
    cardRate: quote?.rate,
    rate: rateOverride === null ? quote?.rate : rateOverride,
    amount: priced?.rate === undefined ? undefined : priced.amount,
    noRate,
    problems,
    entry,
  };
}
