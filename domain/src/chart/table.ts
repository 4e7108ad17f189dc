import { LIMITS } from '../fields';
import { msg, phrase } from '../language/translate';
import { showTyped, type Paise, type Percent } from '../numbers';
import { SheetFault } from '../sheets/sheet';
import { CHART_TOO_BIG } from '../writes/rateCards';
import type { Reading, Step } from './cells';

/** What a grid or a list comes to. With no `second`, a row has one rate. */
export interface RateTable {
  fat: Step[];
  second?: Step[];
  /** What the labels call the second reading. */
  label?: Reading;
  rates: (Paise | null)[][];
}

/** Rising steps for a card, each with the place of the table's row that it takes, or -1 for a gap between bands. */
export function risingSteps(steps: readonly Step[], most: number): { steps: Percent[]; places: number[] } {
  const inOrder = steps.map((step, place) => ({ place, ...step })).sort((a, b) => a.from - b.from);
  const marks = inOrder.flatMap(({ from, to, place }, index) => {
    const next = inOrder[index + 1];
    if (next && (next.from === from || next.from < (to ?? 0))) {
      const reading = showTyped(next.from, 1);
      const said =
        to === undefined ? phrase('{{reading}} appears twice.', { reading }) : msg('This band overlaps another.');
      throw new SheetFault(said, next.cell);
    }
    const own = [{ step: from, place }];
    if (to === undefined) return own;
    if (!next) return to > from ? [...own, { step: to, place }] : own;
    return next.from > to + 1 ? [...own, { step: to + 1, place: -1 }] : own;
  });
  if (marks.length > most) throw new SheetFault(CHART_TOO_BIG, steps[most]?.cell);
  return { steps: marks.map(({ step }) => step), places: marks.map(({ place }) => place) };
}

export function refuseHugeTable(rows: number, columns: number): void {
  if (rows * columns > LIMITS.chartRows * LIMITS.chartRows) throw new SheetFault(CHART_TOO_BIG);
}
