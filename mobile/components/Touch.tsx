import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { touchTarget } from '@/constants/tokens';

interface TouchProps extends Omit<PressableProps, 'style' | 'onPress' | 'children' | 'hitSlop'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const target: ViewStyle = { minHeight: touchTarget, minWidth: touchTarget, justifyContent: 'center' };

/** What every control is made of: room for a thumb, and dimmed while pressed. Without `onPress` it is a plain box. */
export function Touch({ onPress, style, disabled, ...rest }: TouchProps): ReactNode {
  if (!onPress)
    return (
      <View style={style} testID={rest.testID}>
        {rest.children}
      </View>
    );
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [target, style, pressed && { opacity: 0.55 }, disabled && { opacity: 0.4 }]}
      {...rest}
    />
  );
}
