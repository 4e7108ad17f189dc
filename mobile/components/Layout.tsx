import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/tokens';

interface LayoutProps {
  gap?: number;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** One under another. */
export function Column({
  gap = space.md,
  grow,
  style,
  testID,
  children,
}: LayoutProps & { testID?: string }): ReactNode {
  return (
    <View testID={testID} style={[{ gap }, grow && styles.grow, style]}>
      {children}
    </View>
  );
}

/** In a line, each at its own width. */
export function Inline({
  gap = space.sm,
  grow,
  wrap,
  spread,
  style,
  children,
}: LayoutProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View style={[styles.line, { gap }, grow && styles.grow, wrap && styles.wrap, spread && styles.spread, style]}>
      {children}
    </View>
  );
}

/** Fields or buttons side by side at equal widths. They wrap when the phone's text is set large. */
export function Split({
  gap = space.sm,
  minWidth = 96,
  children,
}: Pick<LayoutProps, 'gap' | 'children'> & { minWidth?: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.wrap, { gap }]}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.share, { flexBasis: minWidth * fontScale }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  share: { flexGrow: 1, flexShrink: 1 },
});
