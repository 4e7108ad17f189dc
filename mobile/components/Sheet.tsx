import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Button } from './Button';
import { DialogHost } from './DialogHost';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Txt } from './Txt';
import { useKeyboardOpen } from './useKeyboardOpen';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Words in place of the cross. */
  closeLabel?: string;
  /** False makes the sheet tall, for a child that scrolls and pads itself. */
  scroll?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ open, ...sheet }: SheetProps): ReactNode {
  return open ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  title,
  onClose,
  closeLabel,
  scroll = true,
  footer,
  children,
}: Omit<SheetProps, 'open'>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardOpen() ? 0 : insets.bottom;
  return (
    <Overlay name={title} onDismiss={onClose} style={styles.bottom}>
      <View style={[styles.panel, !scroll && styles.tall, { backgroundColor: palette.raised, paddingBottom }]}>
        <View style={[styles.head, { paddingRight: closeLabel ? space.page : space.xs }]}>
          <Txt role="heading" size={20} semibold numberOfLines={2} style={{ flex: 1 }}>
            {title}
          </Txt>
          {closeLabel ? (
            <Button variant="link" label={closeLabel} onPress={onClose} />
          ) : (
            <IconButton icon="close" label={t('Close')} onPress={onClose} />
          )}
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.body}>{footer}</View> : null}
      </View>
      <DialogHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end', paddingTop: 60 },
  panel: { ...centredColumn, flexShrink: 1, borderTopLeftRadius: corner.lg, borderTopRightRadius: corner.lg },
  tall: { flexGrow: 1, maxHeight: 640 },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.page, paddingVertical: space.xs },
  body: { padding: space.page, paddingTop: space.xs, gap: space.md },
});
