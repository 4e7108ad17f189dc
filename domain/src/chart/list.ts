// A chart as a list: each row holds a fat or a band of fat, perhaps a second reading, and a rate.
import uniqBy from 'lodash/uniqBy';
import { msg, phrase } from '../language/translate';
import type { Paise } from '../numbers';
import { folded } from '../search';
import { SheetFault } from '../sheets/sheet';
import { milkTypesIn } from '../sheets/supplierCells';
import type { MilkType } from '../tables';
import {
  faultIn,
  isFigure,
  isTotal,
  readingsIn,
  type ChartCell,
  type ChartLine,
  type Figures,
  type Reading,
  type Step,
} from './cells';
import { CUT_AT_COMMA } from './grid';
import { isStep } from './layout';
import { NO_RATES_FOR_MILK } from './milk';
import { refuseHugeTable, type RateTable } from './table';

type Role = 'fat' | 'fatTo' | 'second' | 'secondTo' | 'rate' | 'milk';
/** The column of each. */
type Columns = Partial<Record<Role, number>>;

export interface RateList {
  /** A long list may be folded into several, side by side. */
  groups: Columns[];
  label?: Reading;
  body: ChartLine[];
  /** The cells of the headings, with blank ones. */
  width?: number;
}

const RATE = /rate|price|₹|(?<![a-z])rs(?![a-z])|दर|भाव|रेट|मूल्य/;
const FROM = /(?<![a-z])(?:from|min|minimum|low|lower|start)(?![a-z])|से$/;
const TO = /(?<![a-z])(?:to|upto|max|maximum|high|upper|end)(?![a-z])|तक$/;

const placeOf = ({ place, column }: ChartCell): number => place ?? column;
const cellAt = ({ cells }: ChartLine, column: number | undefined): ChartCell | undefined =>
  cells.find((cell) => placeOf(cell) === column);

function roleOf(text: string): Role | undefined {
  const heading = folded(text.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const [reading, ...more] = readingsIn(heading);
  // A rate for a kilogram of fat is not one for a litre.
  if (RATE.test(heading)) return reading ? undefined : 'rate';
  if (more.length > 0 || /date|valid|effective/.test(heading)) return undefined;
  const isEnd = TO.test(heading) && !FROM.test(heading);
  if (reading && reading !== 'fat') return isEnd ? 'secondTo' : 'second';
  if (reading || isEnd || FROM.test(heading)) return isEnd ? 'fatTo' : 'fat';
  if (/type|animal|प्रकार|^milk$/.test(heading)) return 'milk';
  return milkTypesIn(heading).length === 1 ? 'rate' : undefined;
}

const isForOtherMilk = (cell: ChartCell | undefined, milkType: MilkType): boolean => {
  const types = milkTypesIn(cell?.text ?? '');
  return types.length > 0 && !types.includes(milkType);
};

function groupsIn({ cells }: ChartLine, milkType: MilkType): Columns[] {
  const groups: Columns[] = [{}];
  for (const cell of cells) {
    const role = roleOf(cell.text);
    if (!role || (role !== 'milk' && isForOtherMilk(cell, milkType))) continue;
    if (role === 'fat' && groups.at(-1)!.fat && groups.at(-1)!.rate) groups.push({});
    if (groups.at(-1)![role])
      throw faultIn(cell, msg('“{{cell}}” is a second column of its kind. Remove one of the two.'));
    groups.at(-1)![role] = placeOf(cell);
  }
  return groups.filter(({ fat, rate }) => fat && rate);
}

/** "Fat" may stand over "From" and "To" in the next row. */
function withLowerHeadings(line: ChartLine, next: ChartLine | undefined): ChartLine {
  if (!next || next.cells.some(isFigure) || !next.cells.some(({ text }) => TO.test(folded(text)))) return line;
  const joined = next.cells.map((cell) => {
    const upper = line.cells.filter((each) => placeOf(each) <= placeOf(cell)).at(-1);
    return { ...cell, text: `${upper?.text ?? ''} ${cell.text}` };
  });
  const cells = [...joined, ...line.cells.filter((cell) => !cellAt(next, placeOf(cell)))];
  return { ...line, cells: cells.sort((a, b) => placeOf(a) - placeOf(b)) as ChartLine['cells'] };
}

export function headedList(lines: readonly ChartLine[], milkType: MilkType): RateList | undefined {
  for (const [index, upper] of lines.slice(0, 30).entries()) {
    const line = withLowerHeadings(upper, lines[index + 1]);
    const roles = line.cells.some(isFigure) ? [] : line.cells.map(({ text }) => roleOf(text));
    if (!roles.includes('fat') || !roles.includes('rate')) continue;
    const body = lines.slice(index + 1);
    const first = body.find(({ cells }) => cells.some(isFigure));
    // "Rate" may also stand over a grid's readings.
    const isGrid = !roles.includes('second') && first && !cellAt(first, placeOf(line.cells[roles.indexOf('fat')]!));
    if (!first || isGrid) return undefined;
    const groups = groupsIn(line, milkType);
    if (groups.length === 0) throw new SheetFault(NO_RATES_FOR_MILK);
    const [label] = readingsIn(cellAt(line, groups[0]!.second)?.text ?? '');
    return { groups, label, body, width: line.width };
  }
  return undefined;
}

/** With no headings, the figures must show what they are. */
export function unheadedList(lines: readonly ChartLine[]): RateList | undefined {
  const start = lines.findIndex(({ cells }) => cells.length > 1 && cells.every(isFigure));
  const columns = lines[start]?.cells.map(({ column }) => column) ?? [];
  const [fat, middle] = columns;
  const body = lines.slice(start);
  const rows = body.filter(({ cells }) => isStep(cells[0]));
  const isClipped = lines.slice(0, start).some(({ cells }) => cells.length > 1 && /^\d+[.,]\d/.test(cells[0].text));
  // Headings such as "SNF", "Fat up to" or "Rate per kg fat" say that the figures are something else.
  const above = lines[start - 1];
  const [overFat = '', overRate = ''] = [fat, columns.at(-1)].map((column) => above && cellAt(above, column)?.text);
  const isOther = !!overRate && ((roleOf(overFat) ?? 'fat') !== 'fat' || readingsIn(overRate).length > 0);
  if (start < 0 || isClipped || (isOther && !above!.cells.some(isFigure))) return undefined;
  if (rows.some(({ cells }) => cells.length > columns.length)) return undefined;
  if (columns.length === 2) return rows.length > 1 ? { groups: [{ fat, rate: middle }], body } : undefined;
  if (columns.length > 3 || rows.length < 2 || !rows.every(({ cells }) => isStep(cells[1]))) return undefined;
  const pairs = rows.map(({ cells }) => [cells[0].number!, cells[1]!.number!] as const);
  const isBands = pairs.every(([from, to], index) => from <= to && to <= (pairs[index + 1]?.[0] ?? 20));
  if (isBands) return { groups: [{ fat, fatTo: middle, rate: columns[2] }], body };
  const repeats = (place: 0 | 1): boolean => new Set(pairs.map((pair) => pair[place])).size < pairs.length;
  if (!repeats(0) || !repeats(1)) return undefined;
  const lowest = (place: 0 | 1): number => Math.min(...pairs.map((pair) => pair[place]));
  return lowest(0) < 6.5 && lowest(1) >= 6.5
    ? { groups: [{ fat, second: middle, rate: columns[2] }], body }
    : undefined;
}

interface Point {
  fat: Step;
  second?: Step;
  rate: Paise | null;
}

function pointIn(line: ChartLine, columns: Columns, figures: Figures): Point | undefined {
  const [fat, rate] = [cellAt(line, columns.fat), cellAt(line, columns.rate)];
  const isRemark = isTotal(line) || (!isStep(fat) && !isFigure(rate));
  if (isRemark) return undefined;
  const needed = (column: number): ChartCell => {
    const cell = cellAt(line, column);
    if (!cell) throw new SheetFault(msg('This row has no reading.'), { row: line.row, column });
    return cell;
  };
  const stepIn = (from: number, to?: number): Step => figures.step(needed(from), to ? needed(to) : undefined);
  return {
    fat: stepIn(columns.fat!, columns.fatTo),
    second: columns.second ? stepIn(columns.second, columns.secondTo) : undefined,
    rate: figures.rate(rate),
  };
}

const keyOf = (step: Step | undefined): string => `${step?.from} ${step?.to}`;

export function readList({ groups, label, body, width }: RateList, milkType: MilkType, figures: Figures): RateTable {
  const wide = body.find(({ cells }) => placeOf(cells.at(-1)!) > (width ?? Infinity) && cells.every(isFigure));
  if (wide) throw new SheetFault(CUT_AT_COMMA, wide.cells.at(-1));
  const points = groups.flatMap((columns) => {
    // A merged cell names the milk only on its first row.
    let milk: ChartCell | undefined;
    return body.flatMap((line) => {
      milk = cellAt(line, columns.milk) ?? milk;
      return isForOtherMilk(milk, milkType) ? [] : (pointIn(line, columns, figures) ?? []);
    });
  });
  if (points.length === 0) throw new SheetFault(NO_RATES_FOR_MILK);

  const fat = uniqBy(
    points.map((point) => point.fat),
    keyOf,
  );
  const second = uniqBy(
    points.map((point) => point.second),
    keyOf,
  );
  refuseHugeTable(fat.length, second.length);
  const held = new Map<string, Point>();
  for (const point of points) {
    const key = `${keyOf(point.fat)} ${keyOf(point.second)}`;
    const earlier = held.get(key);
    if (earlier && earlier.rate !== point.rate)
      throw new SheetFault(
        phrase('Row {{row}} gives another rate for this reading.', { row: earlier.fat.cell.row }),
        point.fat.cell,
      );
    held.set(key, point);
  }
  const rates = fat.map((row) => second.map((column) => held.get(`${keyOf(row)} ${keyOf(column)}`)?.rate ?? null));
  return { fat, label, rates, second: second.every(Boolean) ? (second as Step[]) : undefined };
}
