// A chart is a grid or a list. Either becomes a RateTable, and that becomes a card's chart. Nothing is guessed: what the
// sheet leaves open is a question for the user.
import unzip from 'lodash/unzip';
import { LIMITS } from '../fields';
import { msg } from '../language/translate';
import { faultText, SheetFault, type Sheet } from '../sheets/sheet';
import type { MilkType, RateChart } from '../tables';
import { checkChart, reaches } from '../writes/rateCards';
import { Figures, linesOf, type ChartLine } from './cells';
import { readGrid, refuseCutDecimals, refuseDisorder } from './grid';
import { findLayout } from './layout';
import { headedList, readList, unheadedList, type RateList } from './list';
import { orient, type Way } from './orientation';
import { risingSteps, type RateTable } from './table';

export { READING_NAMES } from './cells';
export * from './outliers';

export interface ChartAnswers {
  /** A list may hold the rates of several. */
  milkType: MilkType;
  way?: Way;
  /** Headings such as 26, 27, 28 are lactometer readings. */
  asClr?: boolean;
}

export interface ChartReading {
  chart?: RateChart;
  /** The number of cells that had more decimals than a chart keeps. */
  rounded: number;
  /** What the user has to say. There is no chart until each has its answer. */
  questions: ('way' | 'asClr')[];
  problem?: string;
}

const NO_CHART = msg(
  'No chart was found. It needs fat down the side and SNF across the top, or the other way round, or columns headed Fat and Rate.',
);

/** A list of fat alone may lie on its side: a row of fats over a row of rates. */
function lyingList(lines: readonly ChartLine[], milkType: MilkType): RateList | undefined {
  const rows = lines.filter(({ cells }) => cells.length > 2);
  if (rows.length < 2 || rows.length > 4) return undefined;
  const columns = Array.from({ length: rows[0]!.width }, (_, index) =>
    rows.flatMap(({ cells }) => cells.find(({ column }) => column === index + 1) ?? []),
  );
  const turned = columns.flatMap((cells, index): ChartLine | [] => {
    const moved = cells.map((cell) => ({ ...cell, place: cell.row }));
    return cells.length > 0 ? { row: index + 1, width: rows.at(-1)!.row, cells: moved as ChartLine['cells'] } : [];
  });
  return headedList(turned, milkType);
}

function tableIn(
  sheet: Sheet,
  answers: ChartAnswers,
  figures: Figures,
  ask: (question: 'way') => void,
): RateTable | undefined {
  // Text copied from a PDF or a chat has only spaces between its figures.
  const isSpaced = sheet.separator && sheet.rows.every((row) => row.length < 2);
  const lines = linesOf(isSpaced ? sheet.rows.map(([text = '']) => text.split(/\s+/)) : sheet.rows);
  const layout = findLayout(lines);
  const list =
    headedList(lines, answers.milkType) ??
    (layout?.isSure ? undefined : (lyingList(lines, answers.milkType) ?? unheadedList(lines)));
  if (list) {
    const table = readList(list, answers.milkType, figures);
    refuseDisorder([...table.fat].sort((a, b) => a.from - b.from).filter(({ to }) => to === undefined));
    return table;
  }
  if (!layout) throw new SheetFault(NO_CHART);
  if (sheet.separator === ',') refuseCutDecimals(layout);
  const grid = readGrid(layout, figures);
  const { way, label } = orient(lines, layout, grid);
  if (!way) ask('way');
  const chosen = way ?? answers.way;
  if (chosen === 'down') return { fat: grid.side, second: grid.top, rates: grid.rates, label };
  return chosen && { fat: grid.top, second: grid.side, rates: unzip(grid.rates), label };
}

function chartFrom(
  sheet: Sheet,
  answers: ChartAnswers,
  figures: Figures,
  questions: ChartReading['questions'],
): RateChart | undefined {
  const table = tableIn(sheet, answers, figures, (question) => questions.push(question));
  if (!table) return undefined;
  const rows = risingSteps(table.fat, LIMITS.chartRows);
  const columns = table.second && risingSteps(table.second, LIMITS.chartColumns);
  const rates = rows.places.map((row) => (columns?.places ?? [0]).map((column) => table.rates[row]?.[column] ?? null));
  const mayBeClr =
    !!columns && table.label !== 'clr' && !reaches(columns.steps, 'snf') && reaches(columns.steps, 'clr');
  if (mayBeClr) questions.push('asClr');
  if (mayBeClr && !answers.asClr) return undefined;
  const chart = {
    fat: rows.steps,
    ...(columns && { [mayBeClr || table.label === 'clr' ? 'clr' : 'snf']: columns.steps }),
    rates,
  };
  checkChart(chart);
  return chart;
}

export function readChart(sheet: Sheet, answers: ChartAnswers): ChartReading {
  const figures = new Figures();
  const questions: ChartReading['questions'] = [];
  try {
    return { chart: chartFrom(sheet, answers, figures, questions), rounded: figures.rounded, questions };
  } catch (error) {
    return { problem: faultText(error), rounded: 0, questions };
  }
}
