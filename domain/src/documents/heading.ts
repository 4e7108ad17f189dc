import type { SupplierLabel } from '../counter';
import type { DayRange } from '../dates';
import { t } from '../language/translate';

/** What every exported document says about itself. */
export interface DocumentHeading {
  business: { name: string; city: string };
  range: DayRange;
  /** Why the figures may be short or may yet change: an incomplete range, unsynced entries. */
  notes: readonly string[];
}

/** A file name holds 255 bytes, and a character takes up to four. */
const NAME_CHARACTERS = 40;
const UNSAFE_IN_A_PATH = /[^\w\u00a1-\u{10ffff}]|[\u2000-\u200b\u200e-\u206f]/gu;

export function titleOf(kind: string, name: string, { from, to }: DayRange): string {
  const short = [...name].slice(0, NAME_CHARACTERS).join('').replace(UNSAFE_IN_A_PATH, ' ');
  return `${kind} ${short} ${from === to ? from : t('{{from}} to {{to}}', { from, to })}`.replace(/ +/g, '-');
}

/** A browser names a printed page by its title, and adds `.pdf` itself. */
export function reportTitle({ business, range }: DocumentHeading): string {
  return titleOf(t('Collection report'), business.name, range);
}

export function statementTitle({ number, name }: SupplierLabel, { range }: DocumentHeading): string {
  return titleOf(`${t('Statement')} ${number}`, name, range);
}

/** `Collection-report-Gokul-Dairy-2027-01-01-to-2027-01-10.pdf` */
export function reportFileName(heading: DocumentHeading, extension: 'pdf' | 'csv'): string {
  return `${reportTitle(heading)}.${extension}`;
}

/** `Statement-12-Ram-Patil-2027-01-01-to-2027-01-10.pdf` */
export function statementFileName(supplier: SupplierLabel, heading: DocumentHeading): string {
  return `${statementTitle(supplier, heading)}.pdf`;
}
