import type { Paise } from '../numbers';
import type { RateChart } from '../tables';

export interface OddCell {
  row: number;
  column: number;
  rate: Paise;
}

/** A misplaced decimal point is ten times out. Two digits that changed places are often less, but break the order. */
const FAR = 2;
const SPIKE = 1.25;

/** The cells that are far from most of their neighbours, or stick out between two of them. */
export function oddCells({ rates }: RateChart): OddCell[] {
  const odd: OddCell[] = [];
  // In a single row or column, the next but one counts as a neighbour too.
  const reach = rates.length === 1 || rates[0]!.length === 1 ? 2 : 1;
  for (const [row, cells] of rates.entries()) {
    for (const [column, rate] of cells.entries()) {
      if (!rate) continue;
      let [neighbours, lower, higher] = [0, 0, 0];
      for (let down = -reach; down <= reach; down++) {
        for (let across = -reach; across <= reach; across++) {
          const other = (down || across) && rates[row + down]?.[column + across];
          if (!other) continue;
          neighbours++;
          if (other * FAR < rate) lower++;
          if (other > rate * FAR) higher++;
        }
      }
      const sticksOut = (a?: Paise | null, b?: Paise | null): boolean =>
        !!a && !!b && (rate > Math.max(a, b) * SPIKE || rate * SPIKE < Math.min(a, b));
      if (
        Math.max(lower, higher) * 2 > neighbours ||
        sticksOut(rates[row - 1]?.[column], rates[row + 1]?.[column]) ||
        sticksOut(cells[column - 1], cells[column + 1])
      )
        odd.push({ row, column, rate });
    }
  }
  return odd;
}
