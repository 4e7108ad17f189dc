// The second tap of a double tap would land on whatever the first one brought up. So for a moment after each press, an
// invisible square lies where the thumb was and takes it. Everywhere else the screen stays live.
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { create } from 'zustand';
import { touchTarget } from '@/constants/tokens';

/** Android counts two taps within 300 ms as a double tap. Wet hands are slower. */
const SHIELD_MS = 400;
const SIZE = 1.5 * touchTarget;

const useSpot = create<{ spot: { left: number; top: number } | null }>(() => ({ spot: null }));

/** False for a second tap. A press by keyboard or screen reader has no place, and needs no shield. */
function shieldTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return true;
  const [left, top] = [pageX - SIZE / 2, pageY - SIZE / 2];
  const { spot } = useSpot.getState();
  // A phone aims a tap at once, even while the app is too busy to draw the shield, so one can arrive from beneath it.
  if (spot && Math.abs(left - spot.left) < SIZE / 2 && Math.abs(top - spot.top) < SIZE / 2) return false;
  useSpot.setState({ spot: { left, top } });
  return true;
}

/** The app's only Pressable, so that no press goes unshielded. */
export function Shielded({ onPress, ...rest }: PressableProps): ReactNode {
  return <Pressable onPress={(event) => shieldTap(event) && onPress?.(event)} {...rest} />;
}

// In a browser, a press on the shield would otherwise take the cursor out of a field.
const keepFocus = { onMouseDown: (event: { preventDefault(): void }): void => event.preventDefault() };

/** A modal lies above all else, so each has its own. */
export function TapShield(): ReactNode {
  const { spot } = useSpot();
  // Timed from when it is drawn, since a slow phone holds the second tap back until then.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useSpot.setState({ spot: null }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && (
      <View aria-hidden style={styles.screen}>
        <View collapsable={false} onStartShouldSetResponder={() => true} style={[styles.shield, spot]} {...keepFocus} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // A square that reached past the edge would make a browser's page scroll.
  screen: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SIZE, height: SIZE },
});
