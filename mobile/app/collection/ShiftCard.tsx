import { SHIFT_NAMES, shiftText, showTotals, t, type ShiftSlot, type ShiftSummary } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Column, IconButton, Inline, Txt } from '@/components';
import { space } from '@/constants/tokens';
import { useWork } from '@/src/hooks/useSession';
import { offerText } from '@/src/sharing';
import { MilkFigures } from './MilkFigures';

/** What a shift came to, ready to be sent to the owner or the plant. */
export function ShiftCard({ slot, summary }: { slot: ShiftSlot; summary: ShiftSummary }): ReactNode {
  const { business } = useWork();
  const label = slot.shift === 'morning' ? t('Share the morning’s summary') : t('Share the evening’s summary');
  const share = (): Promise<void> => offerText(shiftText(business, slot, summary));
  return (
    <MilkFigures testID={`${slot.shift}-summary`} parts={summary.byMilkType}>
      <Inline style={{ marginTop: -space.xs, marginRight: -space.sm }}>
        <Column grow gap={0}>
          <Txt role="heading" aria-level={2} semibold>
            {t(SHIFT_NAMES[slot.shift])}
          </Txt>
          {summary.byMilkType.length > 1 && <Txt size={14}>{showTotals(summary)}</Txt>}
        </Column>
        <IconButton icon="share-variant-outline" label={label} onPress={share} />
      </Inline>
    </MilkFigures>
  );
}
