import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/src/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Decoration: the control around it carries the name. Its box holds the place while the font loads. */
export function Icon({ name, size = 22, color }: { name: IconName; size?: number; color?: string }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? palette.text} />
    </View>
  );
}
