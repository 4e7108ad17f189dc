import { msg, phrase } from '../language/translate';
import { showTyped, type Paise, type Percent } from '../numbers';
import { SheetFault } from '../sheets/sheet';
import { faultIn, type ChartCell, type ChartLine, type Figures, type Step } from './cells';
import type { ChartLayout } from './layout';

/** Neighbours this far apart mean a lost decimal point: 65 for 6.5. */
const WIDEST_STEP: Percent = 100;

/** Steps may rise or fall. One that breaks the order is a slip, and sorting would hide it. */
export function refuseDisorder(steps: Step[]): Step[] {
  const rises = (steps[0]?.from ?? 0) < (steps[1]?.from ?? 0);
  for (let index = 1; index < steps.length; index++) {
    const [before, { from, cell }] = [steps[index - 1]!.from, steps[index]!];
    const params = { reading: showTyped(from, 1), before: showTyped(before, 1) };
    if (from === before) throw new SheetFault(phrase('{{reading}} appears twice.', params), cell);
    if (Math.abs(from - before) > WIDEST_STEP || before < from !== rises)
      throw new SheetFault(phrase('{{reading}} does not follow from {{before}}.', params), cell);
  }
  return steps;
}

function sideCell({ row, cells: [first] }: ChartLine, { sideColumn }: ChartLayout): ChartCell {
  if (first.column > sideColumn) throw new SheetFault(msg('This row has no reading.'), { row, column: sideColumn });
  if (first.column < sideColumn) throw faultIn(first, msg('“{{cell}}” is outside the chart.'));
  return first;
}

function strayFault(cell: ChartCell, { header, offset }: ChartLayout): SheetFault {
  const above = header.cells.find(({ column }) => column + offset === cell.column);
  return above
    ? faultIn(above, msg('“{{cell}}” is not a number.'))
    : faultIn(cell, msg('“{{cell}}” has no reading above it.'));
}

/** The second of two whole numbers side by side, which may be one decimal cut at its comma. */
function cutDecimal({ cells }: ChartLine): ChartCell | undefined {
  return cells.find(
    ({ text, column }, index) =>
      /^\d{1,2}%?$/.test(text) && cells[index - 1]?.column === column - 1 && /^[^.,]*\d$/.test(cells[index - 1]!.text),
  );
}

export const CUT_AT_COMMA = msg(
  'A number seems to be split at its comma. If commas are decimal points here, write 28.84, or separate the cells with semicolons.',
);

/** In a comma file, `28,84` without quotation marks is two cells, and moves the rest of its row along. */
export function refuseCutDecimals({ header, top, offset, body }: ChartLayout): void {
  const wide = body.find((line) => line.width > header.width + offset && cutDecimal(line));
  // Whole steps that fall by more than one, or repeat, are halves: 8,5 or 8,0,8,5. A lactometer's may fall by two.
  const gaps = top.slice(1).map((cell, index) => Number(cell.number) - Number(top[index]!.number));
  const isJumbled = gaps.some((gap) => gap <= 0) && gaps.some((gap) => gap !== -1 && gap !== -2);
  const isWhole = top.every(({ text }) => !/[.,]/.test(text));
  const cell = (isWhole && isJumbled && cutDecimal(header)) || (wide && cutDecimal(wide));
  if (cell) throw new SheetFault(CUT_AT_COMMA, cell);
}

export interface Grid {
  side: Step[];
  top: Step[];
  rates: (Paise | null)[][];
}

export function readGrid(layout: ChartLayout, figures: Figures): Grid {
  const { header, body, offset } = layout;
  if (body.length === 0)
    throw new SheetFault(phrase('Row {{row}} has readings, but no rows of rates follow it.', { row: header.row }));
  const top = refuseDisorder(layout.top.map((cell) => figures.step(cell)));
  const side = refuseDisorder(body.map((line) => figures.step(sideCell(line, layout))));
  const places = new Map(layout.top.map(({ column }, place) => [column + offset, place]));
  const width = Math.max(...places.keys());

  function ratesIn(line: ChartLine): (Paise | null)[] {
    if (line.width < width) {
      const at = { row: line.row, column: line.width + 1 };
      throw new SheetFault(msg('This row is shorter than the headings. Put - in each cell that has no rate.'), at);
    }
    const rates = new Array<Paise | null>(places.size).fill(null);
    for (const cell of line.cells.slice(1)) {
      const place = places.get(cell.column);
      if (place === undefined) throw strayFault(cell, layout);
      rates[place] = figures.rate(cell);
    }
    return rates;
  }
  return { side, top, rates: body.map(ratesIn) };
}
