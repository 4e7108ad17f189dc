import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Split } from './Layout';
import { Rising } from './Rising';
import { Touch } from './Touch';
import { Txt } from './Txt';

export interface TileFigure {
  label: string;
  value: string;
  note?: string;
  danger?: boolean;
  onPress?: () => unknown;
  testID?: string;
}

export function Tiles({ items }: { items: readonly TileFigure[] }): ReactNode {
  return (
    <Split minWidth={140}>
      {items.map((item) => (
        <FigureTile key={item.label} {...item} />
      ))}
    </Split>
  );
}

function FigureTile({ label, value, note, danger, onPress, testID }: TileFigure): ReactNode {
  const palette = usePalette();
  const play = useRef<() => void>(null);
  const shown = useRef(value);
  useEffect(() => {
    if (shown.current === value) return;
    shown.current = value;
    play.current?.();
  }, [value]);

  return (
    <Touch onPress={onPress} testID={testID} style={[styles.tile, { backgroundColor: palette.tile }]}>
      <Txt size={14} muted>
        {label}
      </Txt>
      <Rising ref={play}>
        {/* Lakhs and crores step down a size, so that a figure stays on one line. */}
        <Txt
          size={value.length > 11 ? 16 : 20}
          semibold
          danger={danger}
          maxFontSizeMultiplier={1.4}
          style={styles.value}
        >
          {value}
        </Txt>
      </Rising>
      {!!note && (
        <Txt size={14} muted danger={danger}>
          {note}
        </Txt>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'flex-start', padding: space.md, borderRadius: corner.md },
  value: { lineHeight: 30 },
});
