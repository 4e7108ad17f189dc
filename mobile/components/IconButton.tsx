import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { corner } from '@/constants/tokens';
import { usePalette } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { useSinglePress } from './useSinglePress';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  danger?: boolean;
  /** For the main action of a row. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, danger, filled, disabled }: IconButtonProps): ReactNode {
  const palette = usePalette();
  const [press, running] = useSinglePress(onPress);
  const color = filled ? palette.onFill : danger ? palette.danger : palette.text;
  return (
    <Touch
      aria-label={label}
      aria-busy={running}
      onPress={press}
      disabled={disabled}
      style={[{ alignItems: 'center' }, filled && { backgroundColor: palette.action, borderRadius: corner.pill }]}
    >
      {running ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touch>
  );
}
