import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface TagProps {
  label: string;
  icon?: IconName;
  danger?: boolean;
  filled?: boolean;
  onPress?: () => unknown;
}

export function Tag({ label, icon, danger, filled, onPress }: TagProps): ReactNode {
  const palette = usePalette();
  const [ink, ground] = danger
    ? [palette.danger, palette.dangerTile]
    : filled
      ? [palette.onFill, palette.action]
      : [palette.muted, palette.tile];
  return (
    <Touch aria-label={label} onPress={onPress} style={[styles.box, onPress && styles.pressable]}>
      <View style={[styles.pill, { backgroundColor: ground }]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Txt size={14} color={ink} style={{ flexShrink: 1 }}>
          {label}
        </Txt>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  // Plain and pressable tags take the same height in a line.
  box: { alignItems: 'flex-start', justifyContent: 'center', flexShrink: 1, paddingVertical: space.xs },
  // The room for a thumb reaches into the padding around it.
  pressable: { marginVertical: -space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: corner.lg,
  },
});
