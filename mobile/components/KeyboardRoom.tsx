import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';

// Only iOS tells beforehand. The later event serves Android, and a keyboard that was on its way when this mounted.
const SHOWN = ['keyboardWillShow', 'keyboardDidShow'] as const;
const HIDDEN = ['keyboardWillHide', 'keyboardDidHide'] as const;

/**
 * Keeps its children above the keyboard, for a view that starts at the top of the screen. Android needs it too, since
 * an edge-to-edge window is not resized. `KeyboardAvoidingView` would miss a keyboard that is open when it mounts.
 */
export function KeyboardRoom({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const [bottom, setBottom] = useState(0);
  const [keyboardTop, setKeyboardTop] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.screenY : 0));
  useEffect(() => {
    const listeners = [
      ...SHOWN.map((name) =>
        Keyboard.addListener(name, ({ endCoordinates }) => setKeyboardTop(endCoordinates.screenY)),
      ),
      ...HIDDEN.map((name) => Keyboard.addListener(name, () => setKeyboardTop(0))),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return (
    <View
      testID="keyboard-room"
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      style={[style, { paddingBottom: keyboardTop ? Math.max(bottom - keyboardTop, 0) : 0 }]}
    >
      {children}
    </View>
  );
}
