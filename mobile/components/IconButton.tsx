import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { useSinglePress } from './useSinglePress';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  danger?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, danger, disabled }: IconButtonProps): ReactNode {
  const palette = usePalette();
  const [press, running] = useSinglePress(onPress);
  const color = danger ? palette.danger : palette.text;
  return (
    <Touch aria-label={label} aria-busy={running} onPress={press} disabled={disabled} style={{ alignItems: 'center' }}>
      {running ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touch>
  );
}
