import type { ReactNode } from 'react';
import { Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenOverlay } from '@/src/hooks/useUnfinished';
import { usePalette } from '@/src/theme';
import { KeyboardRoom } from './KeyboardRoom';
import { Shielded, TapShield } from './TapShield';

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
      <KeyboardRoom style={{ flex: 1, backgroundColor: palette.scrim }}>
        {/* Flattened away, it would leave the backdrop to sink under the scrim, where no tap reaches it. */}
        <View collapsable={false} style={[{ flex: 1, marginTop: insets.top }, style]}>
          {children}
          {/* Last, so that a browser gives the first focus to the content. */}
          <Shielded
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onDismiss()}
            style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
          />
        </View>
      </KeyboardRoom>
      <TapShield />
    </Modal>
  );
}
