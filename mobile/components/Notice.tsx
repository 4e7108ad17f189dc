import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface NextStep {
  label: string;
  onPress: () => unknown;
}

interface NoticeProps {
  /** Nothing is drawn without it, so a form can pass its error as it stands. */
  text: string | null | undefined;
  danger?: boolean;
  icon?: IconName;
  action?: NextStep;
}

export function Notice({ text, danger, icon, action }: NoticeProps): ReactNode {
  const palette = usePalette();
  if (!text) return null;
  return (
    <View style={[styles.box, { backgroundColor: danger ? palette.dangerTile : palette.tile }]}>
      <Icon
        name={icon ?? (danger ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        color={danger ? palette.danger : palette.muted}
      />
      <Txt size={14} danger={danger} role={danger ? 'alert' : 'status'} aria-live="polite" style={styles.text}>
        {text}
      </Txt>
      {action && (
        <View style={styles.action}>
          <Button variant="link" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.sm,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%' },
});
