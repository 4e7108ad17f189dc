import type { z } from 'zod';
import { firstProblem, LIMITS } from '../fields';
import { showTyped, toFixed, type Percent } from '../numbers';
import { cardPercent, cardRate, CHART_TOO_BIG } from '../writes/rateCards';
import { ChartFault, splitChart, type ChartCell, type ChartLine } from './cells';
import { findLayout, type ChartLayout } from './layout';

/** A chart as a request holds it: rising steps, and null where there is no rate. */
export interface ChartBody {
  fat: string[];
  snf: string[];
  rates: (string | null)[][];
}
export type ChartReading = { chart: ChartBody; problem?: undefined } | { chart?: undefined; problem: string };

/** Room for the largest chart with a sign and quotation marks in every cell. */
export const CHART_CHARACTERS = 400_000;

const CELL_FIELDS = { Fat: cardPercent('Fat'), SNF: cardPercent('SNF'), Rate: cardRate('Rate') };
const COMMA_ADVICE = 'If commas are decimal points here, write 28.84, or separate the cells with semicolons.';

const quoted = ({ text }: ChartCell): string => `“${text.length > 24 ? `${text.slice(0, 24)}…` : text}”`;

function readFigure(cell: ChartCell, field: z.ZodType<number, string>): number {
  if (!cell.number) throw new ChartFault(`${quoted(cell)} is not a number.`, cell);
  const { data, error } = field.safeParse(cell.number);
  if (error) throw new ChartFault(`${quoted(cell)} does not fit. ${firstProblem(error)}`, cell);
  return data;
}

/** Neighbours this far apart mean a lost decimal point: 65 for 6.5. */
const WIDEST_STEP: Percent = 100;

/** Steps may rise or fall. One that breaks the order is a slip, and sorting would hide it. */
function readSteps(cells: ChartCell[], label: 'Fat' | 'SNF'): Percent[] {
  const steps = cells.map((cell) => readFigure(cell, CELL_FIELDS[label]));
  const rises = steps[0]! < steps[1]!;
  for (let index = 1; index < steps.length; index++) {
    const [before, step] = [steps[index - 1]!, steps[index]!];
    const name = `${label} ${showTyped(step, 1)}`;
    if (steps.indexOf(step) < index) throw new ChartFault(`${name} appears twice.`, cells[index]);
    if (Math.abs(step - before) > WIDEST_STEP || before < step !== rises)
      throw new ChartFault(`${name} does not follow from ${showTyped(before, 1)}.`, cells[index]);
  }
  return steps;
}

function fatCell({ row, cells: [first] }: ChartLine, { fatColumn }: ChartLayout): ChartCell {
  if (first.column > fatColumn) throw new ChartFault('this row has no fat.', { row, column: fatColumn });
  if (first.column < fatColumn) throw new ChartFault(`${quoted(first)} is outside the chart.`, first);
  return first;
}

function strayCell(cell: ChartCell, { header, offset }: ChartLayout): ChartFault {
  const above = header.cells.find(({ column }) => column + offset === cell.column);
  return above
    ? new ChartFault(`${quoted(above)} is not an SNF value.`, above)
    : new ChartFault(`${quoted(cell)} has no SNF above it in row ${header.row}.`, cell);
}

/** `places` gives each column of the sheet its place in the chart. */
function readRates(line: ChartLine, layout: ChartLayout, places: Map<number, number>): (string | null)[] {
  if (line.width < Math.max(...places.keys())) {
    const at = { row: line.row, column: line.width + 1 };
    throw new ChartFault('this row is shorter than the SNF row. Put - in each cell that has no rate.', at);
  }
  const rates = new Array<string | null>(places.size).fill(null);
  for (const cell of line.cells.slice(1)) {
    const place = places.get(cell.column);
    if (place === undefined) throw strayCell(cell, layout);
    const rate = cell.isDash ? 0 : readFigure(cell, CELL_FIELDS.Rate);
    if (rate) rates[place] = toFixed(rate, 2);
  }
  return rates;
}

/** The second of two whole numbers side by side, which may be one decimal cut at its comma. */
function cutDecimal({ cells }: ChartLine): ChartCell | undefined {
  return cells.find(
    ({ text, column }, index) =>
      /^\d{1,2}%?$/.test(text) && cells[index - 1]?.column === column - 1 && /^[^.,]*\d$/.test(cells[index - 1]!.text),
  );
}

/** In a comma file, `28,84` without quotation marks is two cells, and moves the rest of its row along. */
function refuseCutDecimals({ header, snf, offset, body }: ChartLayout): void {
  const wide = body.find((line) => line.width > header.width + offset && cutDecimal(line));
  // Whole SNF steps that fall by more than one, or repeat, are halves: 8,5 or 8,0,8,5.
  const gaps = snf.slice(1).map((cell, index) => Number(cell.number) - Number(snf[index]!.number));
  const isJumbled = gaps.some((gap) => gap <= 0) && gaps.some((gap) => gap !== -1);
  const isWhole = snf.every(({ text }) => !/[.,]/.test(text));
  const cell = (isWhole && isJumbled && cutDecimal(header)) || (wide && cutDecimal(wide));
  if (cell) throw new ChartFault(`a number seems to be split at its comma. ${COMMA_ADVICE}`, cell);
}

/** An entry's SNF is at least 7%, and fat charts start lower than that. */
const LOWEST_SNF: Percent = 70;

function refuseTransposed({ corner, snf: header, body }: ChartLayout, fat: Percent[], snf: Percent[]): void {
  const [down, across] = [Math.min(...fat), Math.min(...snf)];
  const byValue = across < LOWEST_SNF && (down >= LOWEST_SNF || (down >= 60 && down - across >= 10));
  const byCorner = /snf.*fat/is.test(corner.slice(0, 100)) && across < down;
  const byLabel = /fat/i.test(header[0]!.text) || /snf/i.test(body[0]!.cells[0].text);
  if (byValue || byCorner || byLabel) {
    throw new ChartFault(
      'fat seems to run across and SNF down. Put fat down the side and SNF across the top.',
      header[0],
    );
  }
}

function chartFrom(text: string): ChartBody {
  if (text.length > CHART_CHARACTERS) throw new ChartFault(`This is too long. ${CHART_TOO_BIG}`);
  if (!text.trim()) throw new ChartFault('Paste a chart, or pick a CSV file.');
  const { delimiter, lines } = splitChart(text);
  const layout = findLayout(lines);
  const { header, body, offset } = layout;
  if (!body.length) throw new ChartFault(`Row ${header.row} has SNF values, but no rows of rates follow it.`);
  if (delimiter === ',') refuseCutDecimals(layout);
  const extra = layout.snf[LIMITS.chartColumns] ?? body[LIMITS.chartRows]?.cells[0];
  if (extra) throw new ChartFault(`the chart is too large. ${CHART_TOO_BIG}`, extra);

  const snf = readSteps(layout.snf, 'SNF');
  const fat = readSteps(
    body.map((line) => fatCell(line, layout)),
    'Fat',
  );
  refuseTransposed(layout, fat, snf);
  if (Math.max(...snf) < LOWEST_SNF)
    throw new ChartFault('no SNF in this row reaches 7%, so no entry would have a rate.', layout.snf[0]);
  const places = new Map(layout.snf.map(({ column }, place) => [column + offset, place]));
  const rates = body.map((line) => readRates(line, layout, places));
  if (!rates.some((row) => row.some(Boolean))) throw new ChartFault('The chart has no rates.');

  const rising = <Item>(steps: Percent[], items: Item[]): Item[] =>
    steps[0]! > steps[steps.length - 1]! ? [...items].reverse() : items;
  return {
    fat: rising(fat, fat).map((step) => toFixed(step, 1)),
    snf: rising(snf, snf).map((step) => toFixed(step, 1)),
    rates: rising(fat, rates).map((row) => rising(snf, row)),
  };
}

/** Reads a chart with fat down and SNF across, pasted from a spreadsheet or from a CSV file. It never guesses. */
export function readChart(text: string): ChartReading {
  try {
    return { chart: chartFrom(text) };
  } catch (error) {
    if (error instanceof ChartFault) return { problem: error.message };
    throw error;
  }
}
