import type { Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { palettes, typeface, type ColourMode } from '@/constants/tokens';

function themesFor(mode: ColourMode): { paper: MD3Theme; navigation: Theme } {
  const palette = palettes[mode];
  // Each weight is a family of its own: asking for a heavier weight would fake a bold or lose the face.
  const regular = { fontFamily: typeface.regular, fontWeight: 'normal' } as const;
  const semibold = { fontFamily: typeface.semibold, fontWeight: 'normal' } as const;
  return {
    paper: {
      // Paper's Babel plugin does not know MD3DarkTheme, and importing it would bundle all of Paper.
      ...DefaultTheme,
      dark: mode === 'dark',
      fonts: configureFonts({ config: regular }),
      colors: {
        ...DefaultTheme.colors,
        primary: palette.action,
        onPrimary: palette.onFill,
        background: palette.page,
        onBackground: palette.text,
        surface: palette.page,
        onSurface: palette.text,
        surfaceVariant: palette.tile,
        onSurfaceVariant: palette.muted,
        outline: palette.outline,
        outlineVariant: palette.hairline,
        error: palette.danger,
        onError: palette.onFill,
        backdrop: palette.scrim,
      },
    },
    navigation: {
      dark: mode === 'dark',
      fonts: { regular, medium: regular, bold: semibold, heavy: semibold },
      colors: {
        primary: palette.action,
        background: palette.page,
        card: palette.page,
        text: palette.text,
        border: palette.hairline,
        notification: palette.danger,
      },
    },
  };
}

export const libraryThemes = { light: themesFor('light'), dark: themesFor('dark') };
