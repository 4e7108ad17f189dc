import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corner, space } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';
import { useSinglePress } from './useSinglePress';

interface ButtonProps {
  label: string;
  /** If it returns a promise, the button spins and ignores presses until that settles. */
  onPress: () => unknown;
  variant?: 'filled' | 'outline' | 'danger' | 'link';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For when several buttons on a page share a label. */
  accessibilityLabel?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy,
  accessibilityLabel,
  ...rest
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const [press, running] = useSinglePress(() => (busy ? undefined : onPress()));
  const spinning = busy || running;
  const link = variant === 'link';
  const fill = { filled: palette.action, danger: palette.danger, outline: undefined, link: undefined }[variant];
  const ink = fill ? palette.onFill : palette.text;
  return (
    <Touch
      aria-label={accessibilityLabel ?? label}
      aria-busy={spinning}
      onPress={press}
      style={link ? undefined : [styles.pill, { backgroundColor: fill, borderColor: fill ?? palette.outline }]}
      {...rest}
    >
      <View style={[styles.content, spinning && { opacity: 0 }]}>
        {icon && <Icon name={icon} size={20} color={ink} />}
        <Txt semibold size={link ? 14 : 16} color={ink} align="center" style={[styles.label, link && styles.link]}>
          {label}
        </Txt>
      </View>
      {spinning && <ActivityIndicator aria-hidden color={ink} style={StyleSheet.absoluteFill} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: corner.pill, borderWidth: 1, paddingHorizontal: space.page, paddingVertical: space.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
