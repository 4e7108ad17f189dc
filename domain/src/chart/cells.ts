import { msg, phrase } from '../language/translate';
import { readDigits, readTyped, scale, type Paise, type Percent } from '../numbers';
import { HIGHEST_RATE } from '../rates';
import { folded } from '../search';
import { excerpt, SheetFault } from '../sheets/sheet';

/** A cell that is not blank. `row` and `column` count from 1, as in the user's sheet. */
export interface ChartCell {
  row: number;
  column: number;
  /** Where a list lies on its side, the sheet's row, which stands for the list's column. */
  place?: number;
  text: string;
  number?: number;
  /** The end of a band, such as `3.2-3.6`. */
  upTo?: number;
  /** A dash or the like, which stands for no rate. */
  isDash?: boolean;
}

export interface ChartLine {
  row: number;
  /** With blank cells. */
  width: number;
  cells: [ChartCell, ...ChartCell[]];
}

export type Reading = 'fat' | 'snf' | 'clr';

export const READING_NAMES: Record<Reading, string> = { fat: msg('Fat'), snf: msg('SNF'), clr: msg('CLR') };

const READING_WORDS: [Reading, RegExp][] = [
  ['fat', /(?<![a-z])fat(?![a-z])|फैट|फॅट|फेट|वसा/],
  ['snf', /s\.?n\.?f|एस\.?एन\.?एफ/],
  ['clr', /(?<![a-z])c?\.?l\.?r(?![a-z])|lacto|degree|सीएलआर|लैक्टो|डिग्री/],
];

/** The readings that a label names, in its order. */
export function readingsIn(text: string): Reading[] {
  const label = folded(text.slice(0, 100)).replace(/solids?.?not.?fat/, 'snf');
  return READING_WORDS.map(([reading, word]) => ({ reading, at: label.search(word) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)
    .map(({ reading }) => reading);
}

const SIGNS = /^(?:₹|rs\.?|inr|रु\.?|रू\.?|fat|snf|clr)|(?:₹|rs\.?|inr|%|\/-|fat|snf|clr)$/gi;
const NO_RATE = /^(?:[-–—−]+|n\/?a|nil)$/i;
const BAND = /^(\d[\d.,]*)[\s%]*(?:[-–—]|to|से)\s*(\d[\d.,]*)$/i;
const LONGEST_FIGURE = 40;

function numberIn(text: string): number | undefined {
  // A comma before three digits is left to readTyped, so that 1,500 is never 1.5.
  const plain = readTyped(text.replace(/^(\d+),(\d{4,})$/, '$1.$2'));
  return /^-?\d+(?:\.\d+)?$/.test(plain) ? Number(plain) : undefined;
}

function readCell(text: string, row: number, column: number): ChartCell {
  if (/^\d+(?:\.\d+(?:E[+-]\d\d)?)?$/.test(text)) return { row, column, text, number: Number(text) };
  if (text.length > LONGEST_FIGURE) return { row, column, text };
  const bare = readDigits(text).replace(SIGNS, '').trim();
  const [number, upTo] = (BAND.exec(bare)?.slice(1) ?? []).map(numberIn);
  if (number !== undefined && upTo !== undefined) return { row, column, text, number, upTo };
  return { row, column, text, number: numberIn(bare), isDash: NO_RATE.test(bare) };
}

/** The rows that are not blank. */
export function linesOf(rows: readonly string[][]): ChartLine[] {
  return rows.flatMap((texts, index) => {
    const cells = texts.flatMap((text, place) => (text ? readCell(text, index + 1, place + 1) : []));
    return cells.length > 0 ? { row: index + 1, width: texts.length, cells: cells as ChartLine['cells'] } : [];
  });
}

export const isFigure = (cell: ChartCell | undefined): cell is ChartCell & { number: number } =>
  cell?.number !== undefined;
export const isTotal = ({ cells }: ChartLine): boolean => /^(?:grand )?(?:total|average|avg|कुल)/i.test(cells[0].text);

/** `said` is a `msg` text that quotes the cell as `{{cell}}`. */
export function faultIn(cell: ChartCell, said: string): SheetFault {
  return new SheetFault(phrase(said, { cell: excerpt(cell.text) }), cell);
}

const NOT_A_NUMBER = msg('“{{cell}}” is not a number.');

/** A reading, or a band of them with both ends. */
export interface Step {
  from: Percent;
  to?: Percent;
  cell: ChartCell;
}

/** How far a computed heading may be from a whole tenth. */
const DRIFT = 0.001;

/** Reads cells into whole units, and counts those that had to be rounded. */
export class Figures {
  rounded = 0;

  rate(cell: ChartCell | undefined): Paise | null {
    if (!cell || cell.isDash) return null;
    if (!isFigure(cell) || cell.upTo !== undefined) throw faultIn(cell, NOT_A_NUMBER);
    let rate = Math.round(cell.number * 100);
    if (rate / 100 !== cell.number) {
      // A spreadsheet shows 15 digits, so to its user 38.664999999999996 is 38.665.
      const isNearHalf = Math.abs(cell.number * 100 - rate) > 0.49;
      if (isNearHalf) rate = scale(Number(cell.number.toPrecision(15)), 100, 1);
      this.rounded++;
    }
    if (rate < 0 || rate > HIGHEST_RATE)
      throw faultIn(cell, msg('“{{cell}}” is no rate: one is between 0 and 999.99.'));
    return rate || null;
  }

  /** `end` is the cell that ends the band, where that has a column of its own. */
  step(cell: ChartCell, end?: ChartCell): Step {
    for (const each of end ? [cell, end] : [cell]) if (!isFigure(each)) throw faultIn(each, NOT_A_NUMBER);
    const [start, stop] = [cell.number!, end?.number ?? cell.upTo];
    if (start < 0 || (stop ?? start) > 100)
      throw faultIn(cell, msg('“{{cell}}” is no reading: one is between 0 and 100.'));
    // Entries are in tenths, so a band of 3.01 to 3.49 holds 3.1 to 3.4.
    const [from, to] = [Math.ceil(start * 10 - DRIFT) || 0, Math.floor((stop ?? start) * 10 + DRIFT)];
    if (from > to)
      throw faultIn(
        cell,
        stop === undefined
          ? msg('“{{cell}}” is too fine: a reading has at most 1 decimal.')
          : msg('The band from “{{cell}}” ends before it starts.'),
      );
    if (stop === undefined && from / 10 !== start) this.rounded++;
    return { from, to: stop === undefined ? undefined : to, cell };
  }
}
