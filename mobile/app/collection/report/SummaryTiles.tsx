import { showCount, showMoney, showPercent, showQuantity, type Summary } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Tiles } from '@/components';

export function SummaryTiles({ totals }: { totals: Summary }): ReactNode {
  const { entries, litres, amount, rate, fatPct, snfPct } = totals;
  return (
    <Tiles
      items={[
        {
          label: 'Milk',
          value: showQuantity(litres),
          note: showCount(entries, 'entry', 'entries'),
          testID: 'report-litres',
        },
        { label: 'Amount', value: showMoney(amount), note: `${showMoney(rate)} a litre`, testID: 'report-amount' },
        { label: 'Average fat', value: showPercent(fatPct), testID: 'report-fat' },
        { label: 'Average SNF', value: showPercent(snfPct), testID: 'report-snf' },
      ]}
    />
  );
}
