import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { rise } from '@/constants/tokens';

export interface RisingProps {
  /** Is given the function that plays the move. */
  ref: Ref<() => void>;
  children: ReactNode;
}

/** Lets a figure that has changed fade in from below. */
export function Rising({ ref, children }: RisingProps): ReactNode {
  const away = useSharedValue(0);
  useImperativeHandle(ref, () => () => {
    away.set(withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: rise.ms })));
  });
  const style = useAnimatedStyle(() => ({
    opacity: 1 - (1 - rise.opacity) * away.get(),
    transform: [{ translateY: rise.distance * away.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
