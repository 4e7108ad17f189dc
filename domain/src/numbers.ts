import Decimal from 'decimal.js';
import { msg, t } from './language/translate';

// Every figure is a whole number of its smallest unit. The optional tag stops one unit from passing as another.
type Whole<Unit extends string> = number & { readonly unit?: Unit };
export type Paise = Whole<'paise'>;
/** Hundredths of a litre, a kilogram or a piece. */
export type Quantity = Whole<'hundredths'>;
/** Tenths of one per cent. */
export type Percent = Whole<'tenths'>;

export type Places = 1 | 2;

const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

/** `'10.25'` to 1025. The text must be a plain decimal with no more than `places` decimals. */
export function toWhole(text: string, places: Places): number {
  // The exponent moves the point before the text becomes a number, so nothing is rounded.
  return Number(`${text}e${places}`) || 0;
}

/** 1025 to `'10.25'`. It only moves the point, so nothing is rounded. */
export function toFixed(whole: number, places: Places): string {
  const digits = String(Math.abs(whole)).padStart(places + 1, '0');
  return `${whole < 0 ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** `value × times ÷ over`, rounded half up to a whole unit. */
export function scale(value: number, times: number, over: number): number {
  return new Exact(value).times(times).dividedBy(over).round().toNumber() || 0;
}

export function amountFor(quantity: Quantity, price: Paise): Paise {
  return scale(quantity, price, 100);
}

const DEVANAGARI_ZERO = 0x966;

/** Devanagari digits as 0 to 9. */
export function readDigits(typed: string): string {
  return typed.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

const TYPED = /^([-+]?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*)|,(\d{1,2})?)?$/;

/**
 * What a person typed in a number field, as the plain decimal that the schemas read. Text that is no number comes
 * back trimmed, for the field's schema to refuse with its own message.
 */
export function readTyped(typed: string): string {
  const text = readDigits(typed.trim());
  const [, sign, whole = '', afterPoint, afterComma] = TYPED.exec(text) ?? [];
  const fraction = afterPoint ?? afterComma ?? '';
  if (!whole && !fraction) return text;
  return `${sign === '-' ? '-' : ''}${whole.replace(/,/g, '') || '0'}${fraction && `.${fraction}`}`;
}

const groupInLakhs = (fixed: string): string => fixed.replace(/\B(?=(\d{2})*\d{3}\.)/g, ',');
const dropZeros = (fixed: string): string => fixed.replace(/\.?0+$/, '');

/** `1,23,456.70`, for a column of figures. */
export function showGrouped(hundredths: number): string {
  return groupInLakhs(toFixed(hundredths, 2));
}

/** `₹1,23,456.78` */
export function showMoney(paise: Paise): string {
  return `${paise < 0 ? '-' : ''}₹${showGrouped(Math.abs(paise))}`;
}

const UNIT_SIGNS = { litre: msg('L'), kg: msg('kg'), piece: msg('pc') };

/** `0 L`, `10.25 L`, `2.5 kg` */
export function showQuantity(quantity: Quantity, unit: keyof typeof UNIT_SIGNS = 'litre'): string {
  return `${dropZeros(showGrouped(quantity))} ${t(UNIT_SIGNS[unit])}`;
}

/** `40%`, `4.5%`, or a dash for what was not measured. */
export function showPercent(percent: Percent | null): string {
  return percent === null ? '—' : `${dropZeros(toFixed(percent, 1))}%`;
}

/** A stored figure as it is put back in a field: `10.5`, `42`. */
export function showTyped(whole: number, places: Places): string {
  return dropZeros(toFixed(whole, places));
}
