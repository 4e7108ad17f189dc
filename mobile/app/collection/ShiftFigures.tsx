import {
  MILK_TYPE_NAMES,
  showCount,
  showMoney,
  showPercent,
  showQuantity,
  type ShiftSummary,
  type Summary,
} from '@dairy/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';

function Line({ title, sums }: { title: string; sums: Summary }): ReactNode {
  return (
    <View>
      <Inline wrap spread>
        <Txt size={14} semibold>
          {title}
        </Txt>
        <Txt size={14} semibold>
          {showQuantity(sums.litres)}
        </Txt>
      </Inline>
      <Inline wrap spread>
        <Txt size={14} muted>{`Fat ${showPercent(sums.fatPct)} · SNF ${showPercent(sums.snfPct)}`}</Txt>
        <Txt size={14} muted>
          {showMoney(sums.amount)}
        </Txt>
      </Inline>
    </View>
  );
}

/** A shift's sums, with each kind of milk apart. Fat and SNF are weighted by litres. */
export const ShiftFigures = memo(function ShiftFigures({
  summary,
  testID,
}: {
  summary: ShiftSummary;
  testID: string;
}): ReactNode {
  const palette = usePalette();
  const parts = summary.byMilkType.map((part) => ({ name: MILK_TYPE_NAMES[part.milkType], sums: part }));
  return (
    <View
      testID={testID}
      style={{
        borderWidth: 1,
        borderColor: palette.hairline,
        borderRadius: corner.md,
        padding: space.md,
        gap: space.sm,
        marginTop: space.sm,
      }}
    >
      {(parts.length > 1 ? [{ name: 'All', sums: summary }, ...parts] : parts).map(({ name, sums }) => (
        <Line key={name} title={`${name} · ${showCount(sums.suppliers, 'supplier')}`} sums={sums} />
      ))}
    </View>
  );
});
