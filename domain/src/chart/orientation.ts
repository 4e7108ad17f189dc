// Which way fat runs in a grid. Labels decide, then the ranges of the figures.
import type { Percent } from '../numbers';
import { reaches } from '../writes/rateCards';
import { isFigure, readingsIn, type ChartCell, type ChartLine, type Reading, type Step } from './cells';
import type { Grid } from './grid';
import type { ChartLayout } from './layout';

export type Way = 'down' | 'across';

const opposite = (way: Way): Way => (way === 'down' ? 'across' : 'down');

/** A longer text is a title or a note. */
const LONGEST_LABEL = 32;
const POINTED: [Way, RegExp][] = [
  ['across', /→|->|=>|➡|►|▶|across/i],
  ['down', /↓|⬇|▼|down/i],
];

/** The cells in and around the headings that name a reading. */
function labelsOf(lines: readonly ChartLine[], { header, top, sideColumn, body }: ChartLayout): ChartCell[] {
  const firstRow = body[0]!.row;
  const above = lines.filter(({ row }) => row < header.row).slice(-2);
  return [...above, ...lines.filter(({ row }) => row >= header.row && row <= body.at(-1)!.row)]
    .flatMap(({ row, cells }) => (row < firstRow ? cells : cells.filter(({ column }) => column <= sideColumn)))
    .filter((cell) => cell.text.length <= LONGEST_LABEL && readingsIn(cell.text).length > 0)
    .filter((cell) => !isFigure(cell) || cell === top[0] || cell.row === firstRow);
}

/** The way of the first reading that a label names, if its arrow or its place shows that. */
function wayOf(cell: ChartCell, { header, sideColumn, offset }: ChartLayout): Way | undefined {
  const [arrow] = POINTED.map(([way, sign]) => ({ way, at: cell.text.search(sign) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at);
  if (arrow) return arrow.way;
  if (readingsIn(cell.text).length > 1) return undefined;
  if (cell.column > sideColumn || (offset && cell.row === header.row)) return 'across';
  return cell.row > header.row ? 'down' : undefined;
}

const rangeOf = (steps: Step[]): Percent[] => steps.flatMap(({ from, to }) => [from, to ?? from]).sort((a, b) => a - b);

/** No dairy's chart has its SNF start this low and its fat a whole point higher. */
const LOW_FOR_SNF: Percent = 65;

/** `way` is undefined where both fit. `label` is what the labels call the other reading. */
export function orient(lines: readonly ChartLine[], layout: ChartLayout, grid: Grid): { way?: Way; label?: Reading } {
  const labels = labelsOf(lines, layout);
  const named = labels.flatMap(({ text }) => readingsIn(text));
  const label = named.includes('clr') ? 'clr' : named.find((reading) => reading === 'snf');
  const fatWay = (cell: ChartCell, way: Way | undefined): Way[] =>
    way ? [readingsIn(cell.text)[0] === 'fat' ? way : opposite(way)] : [];

  const placed = new Set(labels.flatMap((cell) => fatWay(cell, wayOf(cell, layout))));
  if (placed.size > 0) return { label, way: placed.size === 1 ? [...placed][0] : undefined };

  const [down, across] = [rangeOf(grid.side), rangeOf(grid.top)];
  const fits = (fat: Percent[], other: Percent[]): boolean =>
    reaches(fat, 'fat') && (reaches(other, 'snf') || reaches(other, 'clr'));
  if (!fits(across, down)) return { label, way: 'down' };
  if (!fits(down, across)) return { label, way: 'across' };

  const [lower, higher] = [down[0]!, across[0]!].sort((a, b) => a - b) as [Percent, Percent];
  const byRange = lower < LOW_FOR_SNF && higher - lower >= 10 ? (lower === down[0] ? 'down' : 'across') : undefined;
  // A corner of "Fat/SNF" names the side first, as a rule. One word there may name its row or its column.
  const corner = labels.find(({ row, text }) => row === layout.header.row && readingsIn(text).length > 1);
  const [byCorner] = corner ? fatWay(corner, 'down') : [];
  return { label, way: byCorner && byRange && byCorner !== byRange ? undefined : (byCorner ?? byRange) };
}
