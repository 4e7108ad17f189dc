import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { lineHeights, maxFontScale, typeface, type TextSize } from '@/constants/tokens';
import { themedStyles } from '@/src/theme';

interface TxtProps extends TextProps {
  size?: TextSize;
  semibold?: boolean;
  muted?: boolean;
  danger?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Txt({ size = 16, semibold, muted, danger, color, align, style, ...rest }: TxtProps): ReactNode {
  const inks = useInks();
  return (
    <Text
      // Large text is easy to read already, and doubled it would leave no room for anything else.
      maxFontSizeMultiplier={size >= 20 ? 1.4 : maxFontScale}
      style={[
        sizes[size],
        semibold ? faces.semibold : faces.regular,
        color ? { color } : inks[danger ? 'danger' : muted ? 'muted' : 'text'],
        align && alignments[align],
        style,
      ]}
      {...rest}
    />
  );
}

// Made once, since a screen has hundreds of texts.
const sizes = StyleSheet.create(mapValues(lineHeights, (lineHeight, size) => ({ fontSize: Number(size), lineHeight })));
const faces = StyleSheet.create(mapValues(typeface, (fontFamily) => ({ fontFamily })));
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useInks = themedStyles(({ text, muted, danger }) => ({
  text: { color: text },
  muted: { color: muted },
  danger: { color: danger },
}));
