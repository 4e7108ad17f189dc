import {
  MILK_TYPE_NAMES,
  showAverages,
  showEntries,
  showMoney,
  showQuantity,
  t,
  type MilkTypeSummary,
} from '@dairy/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Inline, Txt } from '@/components';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';

interface MilkFiguresProps {
  parts: readonly MilkTypeSummary[];
  testID: string;
  /** What stands above them, in the same box. */
  children?: ReactNode;
}

/** Each kind of milk apart, with its readings weighted by litres. */
export function MilkFigures({ parts, testID, children }: MilkFiguresProps): ReactNode {
  const borderColor = usePalette().hairline;
  return (
    <Column
      testID={testID}
      gap={space.sm}
      style={{ borderWidth: 1, borderColor, borderRadius: corner.md, padding: space.md }}
    >
      {children}
      {parts.map((sums) => (
        <View key={sums.milkType}>
          <Inline wrap spread>
            <Txt size={14} semibold>{`${t(MILK_TYPE_NAMES[sums.milkType])} · ${showEntries(sums.entries)}`}</Txt>
            <Txt size={14} semibold>
              {showQuantity(sums.litres)}
            </Txt>
          </Inline>
          <Inline wrap spread gap={0}>
            <Txt size={14} muted>
              {showAverages(sums)}
            </Txt>
            <Txt size={14} muted align="right" style={{ flexGrow: 1 }}>
              {showMoney(sums.amount)}
            </Txt>
          </Inline>
        </View>
      ))}
    </Column>
  );
}
