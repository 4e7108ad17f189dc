import {
  amountFor,
  cardInEffect,
  entryInput,
  findSuppliers,
  keptCardId,
  problemsByField,
  quoteRate,
  supplierCalled,
  t,
  typedNumber,
  type Collection,
  entryBody,
  type EntryBody,
  type Paise,
  type Quantity,
  type RateCard,
  type Supplier,
} from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import { readingsBody, type Typed } from './typed';

export interface Known {
  /** Archived ones too. */
  suppliers: readonly Supplier[];
  cards: readonly RateCard[];
  /** The entries of the form's date. */
  dayEntries: readonly Collection[];
  /** A refused entry is being fixed, so a taken slot means "change that one to mine". */
  fixing: boolean;
}

/** All that follows from what is typed. The screen shows it, and Save sends the same. */
export interface Review {
  supplier: Supplier | undefined;
  /** The entry that Save would change. */
  target: Collection | undefined;
  /** The other entry that holds this slot. */
  holder: Collection | undefined;
  /** An edit that would change nothing. */
  unchanged: boolean;
  litres: Quantity | undefined;
  rateOverride: Paise | null;
  cardRate: Paise | undefined;
  rate: Paise | undefined;
  amount: Paise | undefined;
  /** Why a rate has to be typed. */
  noRate: string | undefined;
  /** By field. Empty when the entry is fit to save. */
  problems: Record<string, string>;
  body: EntryBody;
}

export function activeOf(suppliers: readonly Supplier[]): Supplier[] {
  return suppliers.filter(({ archived }) => !archived);
}

function whyNobody(suppliers: readonly Supplier[], text: string): string {
  if (!text.trim()) return 'Type a supplier’s number, or find them by name.';
  const number = typedNumber(text);
  if (number === undefined)
    return findSuppliers(activeOf(suppliers), text).length ? 'Choose one of these.' : 'No supplier has this name.';
  return suppliers.some((supplier) => supplier.number === number)
    ? `Number ${number} is archived. Restore it under Suppliers.`
    : `No supplier has number ${number}.`;
}

export function reviewEntry(typed: Typed, { suppliers, cards, dayEntries, fixing }: Known): Review {
  const { date, shift, editing } = typed;
  const supplier = typed.supplierId
    ? suppliers.find(({ id }) => id === typed.supplierId)
    : supplierCalled(activeOf(suppliers), typed.supplier);
  const inSlot = dayEntries.find(
    (entry) => entry.supplierId === supplier?.id && entry.date === date && entry.shift === shift,
  );
  const target = editing ?? (fixing ? inSlot : undefined);

  const before = target ?? typed.told;
  const milkType = before && before.supplierId === supplier?.id ? before.milkType : supplier?.milkType;
  const keptId = milkType && keptCardId(before, milkType, date);
  const card = milkType && (cards.find(({ id }) => id === keptId) ?? cardInEffect(cards, milkType, { date, shift }));

  const readings = readingsBody(typed);
  const [litres, fat, snf, override] = (['litres', 'fatPct', 'snfPct', 'rateOverride'] as const).map(
    (field) => entryInput.shape[field].safeParse(readings[field]).data ?? undefined,
  );
  const quote = supplier && (!card || (fat && snf)) ? quoteRate(card, { fatPct: fat ?? 0, snfPct: snf }) : undefined;
  const rate = readings.rateOverride ? override : quote?.rate;
  const noRate = readings.rateOverride ? undefined : quote?.problem && t(quote.problem);

  const rateCardId = readings.rateOverride ? null : (card?.id ?? null);
  const body = { supplierId: supplier?.id ?? '', date, shift, milkType, rateCardId, clr: null, ...readings };
  const { data, error } = entryInput.safeParse(body);
  const { supplierId: nobody, ...problems } = error ? problemsByField(error) : ({} as Record<string, string>);
  if (nobody) problems.supplier = whyNobody(suppliers, typed.supplier);
  if (noRate) problems.rateOverride = noRate;

  return {
    supplier,
    target,
    holder: inSlot?.id === target?.id ? undefined : inSlot,
    unchanged: !!target && isEqual(data, entryInput.parse(entryBody(target))),
    litres,
    rateOverride: override ?? null,
    cardRate: quote?.rate,
    rate,
    amount: litres && rate && amountFor(litres, rate),
    noRate,
    problems,
    body,
  };
}
