// A chart is a grid or a list. Either becomes a RateTable, and that becomes a card's chart. Nothing is guessed: what the
// sheet leaves open is a question for the user.
import unzip from 'lodash/unzip';
import { MILK_TYPE_NAMES } from '../counter';
import { LIMITS } from '../fields';
import { msg, t } from '../language/translate';
import type { Paise } from '../numbers';
import { faultText, SheetFault, type Sheet } from '../sheets/sheet';
import { milkTypesIn } from '../sheets/supplierCells';
import type { MilkType, RateChart } from '../tables';
import { checkChart, reaches } from '../writes/rateCards';
import { Figures, linesOf, readingsIn, type ChartLine } from './cells';
import { readGrid, refuseCutDecimals, refuseDisorder, type Grid } from './grid';
import { findLayout } from './layout';
import { headedList, readList, unheadedList, type RateList } from './list';
import { milkNamedBy, partFor } from './milk';
import { orient, type Way } from './orientation';
import { risingSteps, type RateTable } from './table';

export { READING_NAMES } from './cells';
export { milkNamedBy };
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
  /** Why the chart may not be what the user takes it for. It must then be confirmed. */
  doubts: string[];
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

/** A chart of fat alone may have whole per cents down the side, and the tenths 0 to 9 across the top. */
function tenthsTable({ side, top, rates }: Grid): RateTable | undefined {
  const areTenths = (unit: number): boolean => top.length === 10 && top.every(({ from }, at) => from === at * unit);
  if (![1, 10].some(areTenths) || side.some(({ from }) => from % 10 > 0)) return undefined;
  const fat = side.flatMap((step) => top.map((_, tenths) => ({ ...step, from: step.from + tenths })));
  return { fat, rates: rates.flat().map((rate) => [rate]) };
}

function tableIn(
  sheet: Sheet,
  lines: ChartLine[],
  answers: ChartAnswers,
  figures: Figures,
  ask: (question: 'way') => void,
): RateTable | undefined {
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
  const byTenths = !label && tenthsTable(grid);
  if (byTenths) return byTenths;
  if (!way) ask('way');
  const chosen = way ?? answers.way;
  if (chosen === 'down') return { fat: grid.side, second: grid.top, rates: grid.rates, label };
  return chosen && { fat: grid.top, second: grid.side, rates: unzip(grid.rates), label };
}

function chartFrom(
  sheet: Sheet,
  lines: ChartLine[],
  answers: ChartAnswers,
  figures: Figures,
  questions: ChartReading['questions'],
): RateChart | undefined {
  const table = tableIn(sheet, lines, answers, figures, (question) => questions.push(question));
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

/** Text copied from a PDF or a chat has only spaces between its figures. "Cow and buffalo rates" stays one title. */
function cellsOf({ rows, separator }: Sheet): string[][] {
  if (!separator || rows.some((row) => row.length > 1)) return rows;
  const isTitle = (text: string): boolean => milkTypesIn(text).length > 1 && readingsIn(text).length === 0;
  return rows.map(([text = '']) => (isTitle(text) ? [text] : text.split(/\s+/)));
}

/** A rate for one per cent of fat is below these, and one for a kilogram of it is above. */
const LITRE_RATES: Record<'least' | 'most', Paise> = { least: 1500, most: 20_000 };

function doubtsAbout({ rates }: RateChart, titled: MilkType | undefined, chosen: MilkType): string[] {
  const isForALitre = (rate: Paise | null): boolean => !!rate && rate >= LITRE_RATES.least && rate <= LITRE_RATES.most;
  const doubts: string[] = [];
  if (titled && titled !== chosen)
    doubts.push(
      t('The chart’s title says “{{titled, word}}”, but the milk type chosen is “{{chosen, word}}”.', {
        titled: MILK_TYPE_NAMES[titled],
        chosen: MILK_TYPE_NAMES[chosen],
      }),
    );
  if (!rates.some((row) => row.some(isForALitre)))
    doubts.push(t('These do not look like rates for a litre. If you pay for each per cent of fat, use a formula.'));
  return doubts;
}

export function readChart(sheet: Sheet, answers: ChartAnswers): ChartReading {
  const figures = new Figures();
  const questions: ChartReading['questions'] = [];
  try {
    const { lines, titled } = partFor(linesOf(cellsOf(sheet)), answers.milkType);
    const chart = chartFrom(sheet, lines, answers, figures, questions);
    const doubts = chart ? doubtsAbout(chart, titled, answers.milkType) : [];
    return { chart, rounded: figures.rounded, questions, doubts };
  } catch (error) {
    return { problem: faultText(error), rounded: 0, questions, doubts: [] };
  }
}
