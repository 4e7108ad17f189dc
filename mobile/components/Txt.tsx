import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { lineHeights, maxFontScale, typeface, type TextSize } from '@/constants/tokens';
import { usePalette } from '@/src/theme';

interface TxtProps extends TextProps {
  size?: TextSize;
  semibold?: boolean;
  muted?: boolean;
  danger?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Txt({ size = 16, semibold, muted, danger, color, align, style, ...rest }: TxtProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      // Large text is easy to read already, and doubled it would leave no room for anything else.
      maxFontSizeMultiplier={size >= 20 ? 1.4 : maxFontScale}
      style={[
        {
          fontFamily: semibold ? typeface.semibold : typeface.regular,
          fontSize: size,
          lineHeight: lineHeights[size],
          color: color ?? (danger ? palette.danger : muted ? palette.muted : palette.text),
          textAlign: align,
        },
        style,
      ]}
      {...rest}
    />
  );
}
