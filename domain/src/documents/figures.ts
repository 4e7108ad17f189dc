import { t } from '../language/translate';
import type { Paise, Percent, Quantity } from '../numbers';
import type { CollectionReport, Summary } from '../report';

export type Figures = Omit<Summary, 'entries' | 'fatPct'> & { fatPct: Percent | null };

/** How a document writes each kind of figure. Null is one that was not measured. */
export interface FigureStyle<Cell> {
  litres(litres: Quantity): Cell;
  reading(tenths: Percent | null): Cell;
  money(paise: Paise | null): Cell;
}

export interface FigureColumns<Cell> {
  labels: string[];
  cells(figures: Figures): Cell[];
}

/** The columns from litres to amount. There is one for the lactometer only if some of the milk has a reading. */
export function figureColumns<Cell>(totals: Summary, rateLabel: string, style: FigureStyle<Cell>): FigureColumns<Cell> {
  const hasClr = totals.clr !== null;
  return {
    labels: [t('Litres'), t('Fat %'), ...(hasClr ? [t('CLR')] : []), t('SNF %'), rateLabel, t('Amount')],
    cells: ({ litres, fatPct, clr, snfPct, rate, amount }) => [
      style.litres(litres),
      ...[fatPct, ...(hasClr ? [clr] : []), snfPct].map((reading) => style.reading(litres ? reading : null)),
      style.money(litres ? rate : null),
      style.money(amount),
    ],
  };
}

/** The totals, without readings that would blend one kind of milk with another. */
export function unblended({ totals, milkTypes }: Pick<CollectionReport, 'totals' | 'milkTypes'>): Figures {
  return milkTypes.length > 1 ? { ...totals, fatPct: null, snfPct: null, clr: null } : totals;
}
