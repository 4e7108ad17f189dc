import { showEntries, showMoney, showPercent, showQuantity, showTyped, t, type CollectionReport } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Tiles, type TileFigure } from '@/components';
import { MilkFigures } from '../MilkFigures';

export function SummaryTiles({ totals, milkTypes }: Pick<CollectionReport, 'totals' | 'milkTypes'>): ReactNode {
  const { entries, litres, amount, rate, fatPct, snfPct, clr } = totals;
  const perLitre = t('{{rate}} a litre', { rate: showMoney(rate) });
  const sums: TileFigure[] = [
    { label: t('Milk'), value: showQuantity(litres), note: showEntries(entries), testID: 'report-litres' },
    { label: t('Amount'), value: showMoney(amount), note: perLitre, testID: 'report-amount' },
  ];
  if (milkTypes.length > 1) {
    return (
      <>
        <Tiles items={sums} />
        <MilkFigures testID="report-milk-types" parts={milkTypes} />
      </>
    );
  }
  const note = clr === null ? undefined : t('CLR {{clr}}', { clr: showTyped(clr, 1) });
  const averages: TileFigure[] = [
    { label: t('Average fat'), value: showPercent(fatPct), testID: 'report-fat' },
    { label: t('Average SNF'), value: showPercent(snfPct), note, testID: 'report-snf' },
  ];
  return <Tiles items={[...sums, ...averages]} />;
}
