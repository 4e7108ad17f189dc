import mapValues from 'lodash/mapValues';
import { createContext, useContext } from 'react';
import { Appearance, Platform, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { palettes, type ColourMode, type Colours } from '@/constants/tokens';
import { deviceStorage } from '@/src/platform/storage';

export type AppearanceChoice = ColourMode | 'system';

interface AppearanceState {
  appearance: AppearanceChoice;
  system: ColourMode;
  loaded: boolean;
  /** Applies at once, and rejects if the choice could not be stored. */
  setAppearance: (appearance: AppearanceChoice) => Promise<void>;
}

const storageKey = 'appearance';

const systemMode = (): ColourMode => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

export const useAppearance = create<AppearanceState>(() => ({
  appearance: 'system',
  system: systemMode(),
  loaded: false,
  setAppearance: (appearance) => {
    apply(appearance);
    return deviceStorage.setItem(storageKey, appearance);
  },
}));

function apply(appearance: AppearanceChoice): void {
  // The keyboard and the date picker are the system's, and follow only this.
  if (Platform.OS !== 'web') Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  useAppearance.setState({ appearance, system: systemMode(), loaded: true });
}

deviceStorage.multiGet([storageKey]).then(
  ([entry]) => apply(entry?.[1] === 'light' || entry?.[1] === 'dark' ? entry[1] : 'system'),
  () => apply('system'),
);

Appearance.addChangeListener(() => useAppearance.setState({ system: systemMode() }));

export const modeOf = ({ appearance, system }: AppearanceState): ColourMode =>
  appearance === 'system' ? system : appearance;

/** A context, since each of a screen's hundreds of texts would otherwise subscribe by itself. */
export const ColourModeContext = createContext<ColourMode>('light');

export function useColourMode(): ColourMode {
  return useContext(ColourModeContext);
}

export function usePalette(): Colours {
  return palettes[useColourMode()];
}

/** Styles with colours, made once for each mode. In a browser they become classes, which cost far less than inline styles. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (palette: Colours) => Styles,
): () => Styles {
  const sheets = mapValues(palettes, (palette) => StyleSheet.create(make(palette)));
  return function useStyles() {
    return sheets[useColourMode()];
  };
}
