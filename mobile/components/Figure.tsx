import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface FigureProps {
  label: string;
  value: string;
  note?: string;
  /** For a total. */
  strong?: boolean;
  danger?: boolean;
  onPress?: () => unknown;
  testID?: string;
}

/** One line of a breakdown. Put a run of them in `<Column gap={0}>`. */
export function Figure({ label, value, note, strong, danger, onPress, testID }: FigureProps): ReactNode {
  const palette = usePalette();
  return (
    <Touch onPress={onPress} testID={testID} style={[styles.row, { borderColor: palette.hairline }]}>
      <View style={styles.label}>
        <Txt size={strong ? 16 : 14} semibold={strong} muted={!strong && !note}>
          {label}
        </Txt>
        {!!note && (
          <Txt size={14} muted>
            {note}
          </Txt>
        )}
      </View>
      <Txt size={strong ? 16 : 14} semibold danger={danger} align="right" style={styles.value}>
        {value}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10, borderBottomWidth: 1 },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
