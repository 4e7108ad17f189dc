import type { CellObject } from '@e965/xlsx';
import Papa from 'papaparse';
import { toFixed, type Places } from '../numbers';

/** A string stays text, whatever it looks like. A number is a whole one, and `figure` makes the others. */
export type TableCell = string | number | { fixed: string; places: Places } | null;
export type TableRows = readonly (readonly TableCell[])[];

export const CSV_TYPE = 'text/csv';
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Paise, hundredths or tenths, as a cell that a spreadsheet can add up. */
export function figure(whole: number, places: Places = 2): TableCell {
  return { fixed: toFixed(whole, places), places };
}

const shown = (cell: TableCell | undefined): string =>
  (typeof cell === 'object' ? cell?.fixed : cell?.toString()) ?? '';
const widthOf = (rows: TableRows): number => rows.reduce((most, row) => Math.max(most, row.length), 0);

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

export function tableCsv(rows: TableRows): string {
  const field = (cell: TableCell | undefined): string =>
    typeof cell === 'string' && FORMULA_START.test(cell) ? `'${cell}` : shown(cell);
  // Strict readers want every row as wide as the first.
  const length = widthOf(rows);
  const fields = rows.map((row) => Array.from({ length }, (_, column) => field(row[column])));
  // Some readers also split on these, which would start a new cell in the middle of a name.
  return `${BYTE_ORDER_MARK}${Papa.unparse(fields, { quotes: (text: string) => /[;|\t]/.test(text) })}\r\n`;
}

function workbookCell(cell: TableCell): CellObject | null {
  if (cell === null || cell === '') return null;
  if (typeof cell === 'string') return { t: 's', v: cell, z: '@' };
  return { t: 'n', v: Number(shown(cell)), z: typeof cell === 'number' ? '0' : (0).toFixed(cell.places) };
}

/** `name`, and each key of `further`, is a sheet's: 31 characters at most, and none of `\ / ? * [ ] :`. */
export async function tableXlsx(
  rows: TableRows,
  name: string,
  further: Record<string, TableRows> = {},
): Promise<Uint8Array<ArrayBuffer>> {
  const { utils, write } = await import('@e965/xlsx');
  const book = utils.book_new();
  for (const [title, table] of Object.entries({ [name]: rows, ...further })) {
    const sheet = utils.aoa_to_sheet(table.map((row) => row.map(workbookCell)));
    utils.book_append_sheet(book, Object.assign(sheet, { '!cols': columnWidths(table) }), title);
  }
  return new Uint8Array(write(book, { type: 'array', bookSST: true, compression: true }));
}

function columnWidths(rows: TableRows): { wch: number }[] {
  // A title, alone in its row, runs over the columns beside it.
  const lengthIn = (row: TableRows[number], column: number): number => (row.length > 1 ? shown(row[column]).length : 0);
  return Array.from({ length: widthOf(rows) }, (_, column) => ({
    wch: Math.min(40, 2 + rows.reduce((most, row) => Math.max(most, lengthIn(row, column)), 6)),
  }));
}
