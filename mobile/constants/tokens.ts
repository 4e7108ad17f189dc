import type { ViewStyle } from 'react-native';

const light = {
  page: '#FFFFFF',
  tile: '#F5F5F5',
  /** Sheets and dialogs, which must stand out from a dimmed page. */
  raised: '#FFFFFF',
  text: '#0A0A0A',
  muted: '#525252',
  hairline: '#E5E5E5',
  /** The edge of a control: 3:1 against the page, so that a field can be found in sunlight. */
  outline: '#8F8F8F',
  action: '#000000',
  danger: '#A32D2D',
  dangerTile: '#FBEFEF',
  /** Text on an action or danger fill. White on the dark mode's red is under 4.5:1. */
  onFill: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colours = typeof light;
export type ColourMode = 'light' | 'dark';

export const palettes: Record<ColourMode, Colours> = {
  light,
  dark: {
    page: '#080808',
    tile: '#161616',
    raised: '#101010',
    text: '#FFFFFF',
    muted: '#A0A0A0',
    hairline: '#1C1C1C',
    outline: '#636363',
    action: '#FFFFFF',
    danger: '#E5484D',
    dangerTile: '#220C0D',
    onFill: '#080808',
    scrim: 'rgba(60, 60, 60, 0.6)',
  },
};

export const typeface = { regular: 'Poppins_400Regular', semibold: 'Poppins_600SemiBold' };

export type TextSize = 14 | 16 | 20 | 26;
/** Tall enough for Devanagari vowel signs, which Android clips in a tight line. */
export const lineHeights: Record<TextSize, number> = { 14: 21, 16: 24, 20: 30, 26: 38 };
/** How far the phone's font setting may enlarge text. */
export const maxFontScale = 2;

export const space = { xs: 4, sm: 8, md: 12, page: 14, lg: 20 };
export const corner = { sm: 6, md: 8, lg: 12, pill: 999 };
export const touchTarget = 48;
export const floatingButtonSize = 56;

/** Keeps content readable on a tablet or in a wide browser window. */
export const centredColumn: ViewStyle = { width: '100%', maxWidth: 640, alignSelf: 'center' };

/** Where a figure that has changed starts from, and how long it takes to settle. */
export const rise = { opacity: 0.3, distance: 6, ms: 300 };
