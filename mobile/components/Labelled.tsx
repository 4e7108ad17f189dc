import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, type Colours } from '@/constants/tokens';
import { Txt } from './Txt';

export interface LabelledProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  help?: string;
  /** Takes the place of the help. */
  error?: string | null;
}

/** The outline that every field draws around its value. */
export function fieldBox(
  palette: Colours,
  { error, focused }: { error?: string | null; focused?: boolean },
): StyleProp<ViewStyle> {
  const edge = error ? palette.danger : focused ? palette.action : palette.outline;
  return [styles.box, { borderColor: edge }, focused && { boxShadow: `0 0 0 1px ${edge}` }];
}

/** Label above, help or error below. The control carries the label as its own name, so it is not read twice. */
export function Labelled({
  label,
  hideLabel,
  help,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [error, label]);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Txt size={14} muted accessible={false} importantForAccessibility="no">
          {label}
        </Txt>
      )}
      {children}
      {!!error && (
        <Txt size={14} danger role="alert" aria-live="polite">
          {error}
        </Txt>
      )}
      {!error && !!help && (
        <Txt size={14} muted>
          {help}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: corner.md },
});
