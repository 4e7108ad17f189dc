import Papa from 'papaparse';
import { readDigits, readTyped } from '../numbers';

/** A cell that is not blank. `row` and `column` count from 1, as in the user's sheet. */
export interface ChartCell {
  row: number;
  column: number;
  text: string;
  /** As a plain decimal, without trailing zeros. */
  number?: string;
  /** A dash or the like, which stands for no rate. */
  isDash: boolean;
}

export interface ChartLine {
  row: number;
  /** With blank cells. */
  width: number;
  cells: [ChartCell, ...ChartCell[]];
}

export class ChartFault extends Error {
  constructor(message: string, at?: { row: number; column: number }) {
    super(at ? `Row ${at.row}, column ${at.column}: ${message}` : message);
  }
}

const SIGNS = /^(?:₹|rs\.?|inr|रु\.?|रू\.?|fat|snf)|(?:₹|rs\.?|inr|%|\/-|fat|snf)$/gi;
const NO_RATE = /^(?:[-–—−]+|n\/?a|nil)$/i;
const LONGEST_FIGURE = 40;

function readCell(text: string, row: number, column: number): ChartCell {
  if (text.length > LONGEST_FIGURE) return { row, column, text, isDash: false };
  const bare = readDigits(text).replace(SIGNS, '').trim();
  // A comma before three digits is left to readTyped, so that 1,500 is never 1.5.
  const plain = readTyped(bare.replace(/^(\d+),(\d{4,})$/, '$1.$2'));
  const number = /^-?\d+(?:\.\d+)?$/.test(plain) ? plain.replace(/(\.\d*[1-9])0+$|\.0+$/, '$1') : undefined;
  return { row, column, text, number, isDash: NO_RATE.test(bare) };
}

interface Split {
  delimiter: string;
  lines: ChartLine[];
  figures: number;
  brokenRow?: number;
}

function splitBy(text: string, delimiter: string): Split {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const split: Split = { delimiter, lines: [], figures: 0, brokenRow: errors[0]?.row };
  for (const [index, fields] of data.entries()) {
    const cells: ChartCell[] = [];
    fields.forEach((field, place) => {
      if (field.trim()) cells.push(readCell(field.trim(), index + 1, place + 1));
    });
    if (cells.length) split.lines.push({ row: index + 1, width: fields.length, cells: cells as ChartLine['cells'] });
    // Commas in a row that has other separators are decimal points.
    if (fields.length > 1 && !fields.some((field) => /[;\t]/.test(field)))
      split.figures += cells.filter(({ number }) => number).length;
  }
  return split;
}

/** The rows that are not blank. The right separator is the one that yields most numbers, whatever a title holds. */
export function splitChart(text: string): { delimiter: string; lines: ChartLine[] } {
  const plain = text.replace(/\r\n?/g, '\n');
  const [best] = ['\t', ';', ',']
    .filter((delimiter) => plain.includes(delimiter))
    .map((delimiter) => splitBy(plain, delimiter))
    .sort((a, b) => b.figures - a.figures);
  if (!best) throw new ChartFault('Separate the cells with tabs, commas or semicolons, as a spreadsheet does.');
  if (best.brokenRow !== undefined)
    throw new ChartFault(`Row ${best.brokenRow + 1}: a quotation mark is out of place. Remove it.`);
  return best;
}
