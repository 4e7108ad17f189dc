import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { touchTarget } from '@/constants/tokens';
import { Shielded } from './TapShield';

interface TouchProps extends Omit<PressableProps, 'style' | 'onPress' | 'children' | 'hitSlop'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What every control is made of: room for a thumb, and one action for a double tap. Without `onPress` it is a plain box. */
export function Touch({ onPress, style, disabled, ...rest }: TouchProps): ReactNode {
  if (!onPress)
    return (
      <View style={style} testID={rest.testID}>
        {rest.children}
      </View>
    );
  return (
    <Shielded
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
