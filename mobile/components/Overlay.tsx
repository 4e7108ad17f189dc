import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenOverlay } from '@/src/hooks/useUnfinished';
import { usePalette } from '@/src/theme';
import { shieldTap, TapShield } from './TapShield';

interface OverlayProps {
  name: string;
  /** Called by a tap outside, the Back button and Escape. */
  onDismiss: () => void;
  style: ViewStyle;
  children: ReactNode;
}

/** The dimmed layer under a sheet or a dialog. */
export function Overlay({ name, onDismiss, style, children }: OverlayProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useOpenOverlay(onDismiss);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={name}
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.scrim }}>
        <View style={[{ flex: 1, marginTop: insets.top }, style]}>
          {children}
          {/* Last, so that a browser gives the first focus to the content. */}
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={(event) => {
              shieldTap(event);
              onDismiss();
            }}
            style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
          />
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
