import { phrase, t, type Phrase } from '../language/translate';
import { reasonOf, Refusal } from '../refusal';

/** Cells as trimmed text, in the places that they have in the user's sheet. Rows may be short or empty. */
export interface Sheet {
  name: string;
  rows: string[][];
  /** What separated the cells, if they came as text. */
  separator?: string;
}

export const SHEET_LIMITS = { megabytes: 5, unpackedMegabytes: 20, rows: 25_000, columns: 200, sheets: 50 };
export const MEGABYTE = 1_000_000;

/** What is wrong with a file or with one of its rows. The message is in the language in use. */
export class SheetFault extends Error {
  constructor(said: string | Phrase, at?: { row: number; column: number }) {
    super(
      at ? t('Row {{row}}, column {{column}}: {{fault}}', { row: at.row, column: at.column, fault: t(said) }) : t(said),
    );
  }
}

/** The words of a fault or a broken rule. Any other error is thrown on. */
export function faultText(error: unknown): string {
  if (error instanceof Refusal) return reasonOf(error.refused.error);
  if (error instanceof SheetFault) return error.message;
  throw error;
}

export function refuseLargeFile(bytes: number): void {
  const limit = SHEET_LIMITS.megabytes;
  if (bytes > limit * MEGABYTE)
    throw new SheetFault(phrase('This is too large. The limit is {{limit}} MB.', { limit }));
}

/** `row` and `column` are those of a cell that is not blank, and count from 0. */
export function refuseFarCell(row: number, column: number): void {
  const { rows, columns } = SHEET_LIMITS;
  if (row >= rows || column >= columns)
    throw new SheetFault(
      phrase('A sheet can have at most {{rows}} rows and {{columns}} columns. Remove the rest, or bring it in parts.', {
        rows: rows.toLocaleString('en-IN'),
        columns,
      }),
    );
}

/** A cell as a message quotes it. */
export function excerpt(text: string): string {
  return text.length > 24 ? `${text.slice(0, 24)}…` : text;
}
