import { NavigationContext } from '@react-navigation/native';
import { Suspense, use, useCallback, useContext, useSyncExternalStore, type ReactNode } from 'react';

const forEver = new Promise<never>(() => {});

/** Suspends, as the phone's navigator does. React's `Activity` would end the list's effects, which it does not survive. */
function Paused({ isPaused, children }: { isPaused: boolean; children: ReactNode }): ReactNode {
  return isPaused ? use(forEver) : children;
}

/** In a browser a covered screen has no size. A virtual list left running would find that all its rows fit, and draw them. */
export function WhileInSight({ children }: { children: ReactNode }): ReactNode {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [screen?.addListener('focus', notify), screen?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  const isInSight = useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
  return (
    <Suspense>
      <Paused isPaused={!isInSight}>{children}</Paused>
    </Suspense>
  );
}
