import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { rise } from '@/constants/tokens';
import type { RisingProps } from './Rising';

/** A browser plays this off the main thread, and Reanimated would be a fifth of the web app's code. */
export function Rising({ ref, children }: RisingProps): ReactNode {
  const box = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => () => {
    // Not translated: a media query.
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    const from = { offset: 0, opacity: rise.opacity, transform: `translateY(${rise.distance}px)` };
    box.current?.animate([from], { duration: rise.ms, easing: 'ease-in-out' });
  });
  return <View ref={box}>{children}</View>;
}
