// One sheet often holds the charts for cow and buffalo milk, each under its title.
import { msg } from '../language/translate';
import { SheetFault } from '../sheets/sheet';
import { milkTypesIn } from '../sheets/supplierCells';
import type { MilkType } from '../tables';
import { faultIn, isFigure, readingsIn, type ChartCell, type ChartLine } from './cells';
import { isStep } from './layout';

export const NO_RATES_FOR_MILK = msg('This list has no rates for the milk type chosen above.');

/** The one kind of milk that a title or a name speaks of. A single letter is no word there. */
export function milkNamedBy(text: string): MilkType | undefined {
  const types = milkTypesIn(text.replace(/\b\w\b/g, ''));
  return types.length === 1 ? types[0] : undefined;
}

interface Title {
  cell: ChartCell;
  milkType: MilkType;
}

/** A row of rates has none, nor has one of headings such as "Fat, Cow, Buffalo". A year or a date may be in a title. */
function titlesIn({ cells }: ChartLine): Title[] {
  if (cells.some((cell) => isFigure(cell) && cell.number < 1000)) return [];
  if (cells.length > 1 && cells.some(({ text }) => readingsIn(text).length > 0 && !milkNamedBy(text))) return [];
  const titles = cells.flatMap((cell) => {
    const milkType = milkNamedBy(cell.text);
    return milkType ? { cell, milkType } : [];
  });
  const isHeadings = titles.some(({ milkType }, index) => milkType === titles[index - 1]?.milkType);
  return isHeadings ? [] : titles;
}

/** The cells under the titles for this milk. If the sheet has only one chart, that is all of them, whatever it is `titled`. */
export function partFor(lines: ChartLine[], milkType: MilkType): { lines: ChartLine[]; titled?: MilkType } {
  const kinds = new Set<MilkType>();
  let titles: Title[] = [];
  let untitledRows = 0;
  const own = lines.flatMap((line): ChartLine | [] => {
    const found = titlesIn(line);
    if (found.length > 0) titles = found;
    if (found.length > 0) return [];
    const [first, second] = titles;
    const hasRates = line.cells.filter(isFigure).length > 1;
    if (!first) {
      if (hasRates && isStep(line.cells[0])) untitledRows++;
      return line;
    }
    if (second ? line.cells[0].column < first.cell.column : hasRates && untitledRows > 1)
      throw faultIn(
        (second ?? first).cell,
        msg('It is not clear which rates are under “{{cell}}”. Paste one chart at a time.'),
      );
    const cells = line.cells.filter((cell) => {
      const title = second ? titles.filter((each) => each.cell.column <= cell.column).at(-1)! : first;
      if (hasRates) kinds.add(title.milkType);
      return title.milkType === milkType;
    });
    return cells.length > 0 ? { ...line, cells: cells as ChartLine['cells'] } : [];
  });
  if (kinds.size < 2) return { lines, titled: [...kinds][0] };
  if (!kinds.has(milkType)) throw new SheetFault(NO_RATES_FOR_MILK);
  return { lines: own };
}
