// Finds a table of rates, with readings down its side and across its top, among titles and notes.
import { HIGHEST_RATE } from '../rates';
import { isFigure, isTotal, readingsIn, type ChartCell, type ChartLine } from './cells';

export interface ChartLayout {
  header: ChartLine;
  /** The readings across the top. */
  top: ChartCell[];
  /** 1 if the header has no corner cell, so that each reading stands a column to the left of its rates. */
  offset: number;
  sideColumn: number;
  body: ChartLine[];
  /** Otherwise it is only the likeliest, and reading on from it finds the cell at fault. */
  isSure: boolean;
}

/** No milk has more than 20% of fat or SNF, and a lactometer is read in halves. Anything else is a rate, a year or a page. */
export const isStep = (cell: ChartCell | undefined): boolean =>
  isFigure(cell) && (cell.number <= 20 || (cell.number <= 45 && Math.abs((cell.number + 0.001) % 0.5) < 0.002));

const lastColumn = ({ cells }: ChartLine): number => cells[cells.length - 1]!.column;

/** The cells after any labels, if at least half of them are readings. */
function stepsOf({ cells }: ChartLine): ChartCell[] | undefined {
  // A zero can stand in the corner. A mistyped decimal is no label, and is kept so that it gets named.
  const start = cells.findIndex((cell, index) =>
    isFigure(cell) ? index > 0 || cell.number !== 0 || !!cell.upTo : /^\d{1,2}[.,]\S{0,3}$/.test(cell.text),
  );
  const steps = cells.slice(start);
  return start >= 0 && steps.filter(isStep).length * 2 >= steps.length ? steps : undefined;
}

/** A row without the name of the side's reading, which may stand to the left of it. */
function withoutLabel(line: ChartLine): ChartLine {
  const [first, ...rest] = line.cells;
  const isLabel = !isFigure(first) && isFigure(rest[0]) && !/\d/.test(first.text) && readingsIn(first.text).length > 0;
  return isLabel ? { ...line, cells: rest as ChartLine['cells'] } : line;
}

/** Whether a row under the header is remarks. One that may be a row of rates with a mistyped reading is not. */
function isNote(line: ChartLine, sideColumn: number, columns: number): boolean {
  const { cells } = line;
  const [first] = cells;
  if (first.column === sideColumn && isFigure(first)) return cells.length === 1 && !isStep(first);
  if (isTotal(line)) return true;
  const rates = cells.filter(({ column, number }) => column > sideColumn && Number(number) * 100 <= HIGHEST_RATE);
  const mayBeStep = first.column > sideColumn || /[\d०-९]/.test(first.text);
  return rates.length < (mayBeStep ? 1 : Math.min(2, columns));
}

/** Its header is the first row of readings that has a reading under its corner. */
export function findLayout(allLines: ChartLine[]): ChartLayout | undefined {
  const lines = allLines.filter(({ cells }) => cells.some(isFigure));
  const widest = lines.reduce((most, line) => Math.max(most, lastColumn(line)), 0);
  const layoutAt = (index: number, offset: number, sideColumn: number, isSure: boolean): ChartLayout => {
    const header = lines[index]!;
    const top = stepsOf(header)!;
    const body = lines
      .slice(index + 1)
      .map((line) => (line.cells[0].column < sideColumn ? withoutLabel(line) : line))
      .filter((line) => !isNote(line, sideColumn, top.length));
    return { header, top, offset, sideColumn, body, isSure };
  };

  let likeliest: { index: number; steps: ChartCell[] } | undefined;
  for (const [index, line] of lines.entries()) {
    const steps = stepsOf(line);
    const next = lines[index + 1];
    if (!steps || !next) continue;
    const [{ column }, side] = [steps[0]!, withoutLabel(next).cells[0]];
    if (isStep(side) && side.column < column) return layoutAt(index, 0, side.column, true);
    const isOneShort = next.width === line.width + 1 || (next.width === line.width && widest === lastColumn(line) + 1);
    // A header with no corner looks much like a row of rates, so it must be readings alone, and of one kind.
    const isOneKind =
      new Set(line.cells.map(({ number }) => Number(number) > 20)).size === 1 || line.cells[0].number! >= 15;
    if (isStep(side) && side.column === column && isOneShort && line.cells.every(isStep) && isOneKind)
      return layoutAt(index, 1, column, true);
    if (column > 1 && steps.length > (likeliest?.steps.length ?? 0)) likeliest = { index, steps };
  }
  return likeliest && layoutAt(likeliest.index, 0, likeliest.steps[0]!.column - 1, false);
}
