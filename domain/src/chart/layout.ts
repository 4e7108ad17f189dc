import { HIGHEST_RATE } from '../rates';
import { ChartFault, type ChartCell, type ChartLine } from './cells';

export interface ChartLayout {
  header: ChartLine;
  /** The label in the corner, if any. */
  corner: string;
  snf: ChartCell[];
  /** 1 if the header has no corner cell, so that each SNF stands a column to the left of its rates. */
  offset: number;
  fatColumn: number;
  body: ChartLine[];
}

/** No milk has this much fat or SNF, so a larger number is a rate, a year or a page. */
const HIGHEST_STEP = 20;

const isStep = ({ number }: ChartCell): boolean => number !== undefined && Number(number) <= HIGHEST_STEP;
const hasNumber = ({ cells }: ChartLine): boolean => cells.some(({ number }) => number);
const lastColumn = ({ cells }: ChartLine): number => cells[cells.length - 1]!.column;

/** The cells after any corner label, if at least half of them are percentages. */
function stepsOf({ cells }: ChartLine): ChartCell[] | undefined {
  // A zero can stand in the corner. A mistyped decimal is no label, and is kept so that it gets named.
  const start = cells.findIndex(({ number, text }, index) =>
    number ? index > 0 || number !== '0' : /^\d{1,2}[.,]\S{0,3}$/.test(text),
  );
  const steps = cells.slice(start);
  return start >= 0 && steps.filter(isStep).length * 2 >= steps.length ? steps : undefined;
}

/** Whether a row under the header is remarks. One that may be a row of rates with a mistyped fat is not. */
function isNote({ cells }: ChartLine, fatColumn: number, columns: number): boolean {
  const [first] = cells;
  if (first.column === fatColumn && first.number) return cells.length === 1 && !isStep(first);
  if (/^(?:grand )?(?:total|average|avg|कुल)/i.test(first.text)) return true;
  const rates = cells.filter(({ column, number }) => column > fatColumn && Number(number) * 100 <= HIGHEST_RATE);
  const mayBeFat = first.column > fatColumn || /[\d०-९]/.test(first.text);
  return rates.length < (mayBeFat ? 1 : Math.min(2, columns));
}

function layoutFrom(lines: ChartLine[], index: number, offset: number, fatColumn: number): ChartLayout {
  const header = lines[index]!;
  const snf = stepsOf(header)!;
  const corner = header.cells[0] === snf[0] ? '' : header.cells[0].text;
  const body = lines.slice(index + 1).filter((line) => !isNote(line, fatColumn, snf.length));
  return { header, corner, snf, offset, fatColumn, body };
}

/** Finds the table among titles and notes. Its header is the first row of percentages that has a fat under its corner. */
export function findLayout(allLines: ChartLine[]): ChartLayout {
  const lines = allLines.filter(hasNumber);
  const widest = lines.reduce((most, line) => Math.max(most, lastColumn(line)), 0);
  let likeliest: { index: number; steps: ChartCell[] } | undefined;
  for (const [index, line] of lines.entries()) {
    const steps = stepsOf(line);
    const next = lines[index + 1];
    if (!steps || !next) continue;
    const [{ column }, fat] = [steps[0]!, next.cells[0]];
    if (isStep(fat) && fat.column < column) return layoutFrom(lines, index, 0, fat.column);
    const isOneShort = next.width === line.width + 1 || (next.width === line.width && widest === lastColumn(line) + 1);
    // A header with no corner looks much like a row of rates, so it must be percentages alone.
    if (isStep(fat) && fat.column === column && isOneShort && line.cells.every(isStep))
      return layoutFrom(lines, index, 1, column);
    if (column > 1 && steps.length > (likeliest?.steps.length ?? 0)) likeliest = { index, steps };
  }
  // Reading on from the likeliest header finds the cell at fault.
  if (likeliest) return layoutFrom(lines, likeliest.index, 0, likeliest.steps[0]!.column - 1);
  throw new ChartFault(
    'No chart was found. It needs a row of SNF values with an empty corner, then a row of rates for each fat.',
  );
}
