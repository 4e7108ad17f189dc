import { t } from '@dairy/domain';
import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corner, space } from '@/constants/tokens';
import { useDialogs } from '@/src/dialogs';
import { usePalette } from '@/src/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Txt } from './Txt';

const toastMs = 3500;
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws `confirm` and `toast`. iOS shows a modal only from the topmost one, so each sheet has a host and the newest draws. */
export function DialogHost(): ReactNode {
  const id = useId();
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    topmost && (
      <>
        <ToastBar />
        <QuestionDialog />
      </>
    )
  );
}

function QuestionDialog(): ReactNode {
  const palette = usePalette();
  const question = useDialogs(({ questions }) => questions[0]);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('Cancel'), danger, answer } = question;
  return (
    <Overlay name={title} onDismiss={() => answer(false)} style={styles.middle}>
      <View style={[styles.dialog, { backgroundColor: palette.raised }]}>
        <ScrollView contentContainerStyle={{ gap: space.sm }}>
          <Txt role="heading" size={20} semibold>
            {title}
          </Txt>
          <Txt muted>{message}</Txt>
        </ScrollView>
        {/* Cancel comes first and so takes the focus: a stray Enter must not confirm. */}
        <Column gap={space.sm} style={{ flexDirection: 'column-reverse' }}>
          <Button variant="outline" label={cancelLabel} onPress={() => answer(false)} />
          <Button variant={danger ? 'danger' : 'filled'} label={confirmLabel} onPress={() => answer(true)} />
        </Column>
      </View>
    </Overlay>
  );
}

/** At the top, where neither the keyboard nor Save can be, and never in the way of a tap. */
function ToastBar(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const shown = useDialogs(({ toast }) => toast);
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(() => useDialogs.setState({ toast: null }), toastMs);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.toastLane, { top: insets.top + space.sm }]}>
      {shown && (
        <View style={[styles.toast, { backgroundColor: palette.action }]}>
          <Txt size={14} color={palette.onFill} align="center">
            {shown.text}
          </Txt>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center', alignItems: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: 400, flexShrink: 1, padding: space.lg, gap: space.lg, borderRadius: corner.lg },
  toastLane: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: 624,
    minHeight: 46,
    justifyContent: 'center',
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
  },
});
