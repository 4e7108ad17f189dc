import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface ToggleProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. It is drawn here because the stock thumb vanishes in a black and white theme. */
export function Toggle({ label, help, value, onChange, disabled }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={help}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={{ flex: 1 }}>
        <Txt>{label}</Txt>
        {!!help && (
          <Txt size={14} muted>
            {help}
          </Txt>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: value ? palette.action : palette.outline }]}>
        <View style={[styles.thumb, { backgroundColor: palette.page, alignSelf: value ? 'flex-end' : 'flex-start' }]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 50, padding: 3, borderRadius: corner.pill },
  thumb: { width: 24, height: 24, borderRadius: corner.pill },
});
