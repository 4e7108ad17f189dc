import { Appearance, Platform, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { palettes, type ColourMode, type Colours } from '@/constants/tokens';
import { deviceStorage } from '@/src/platform/storage';

export type AppearanceChoice = ColourMode | 'system';

interface AppearanceState {
  appearance: AppearanceChoice;
  loaded: boolean;
  /** Applies at once, and rejects if the choice could not be stored. */
  setAppearance: (appearance: AppearanceChoice) => Promise<void>;
}

const storageKey = 'appearance';

export const useAppearance = create<AppearanceState>(() => ({
  appearance: 'system',
  loaded: false,
  setAppearance: (appearance) => {
    apply(appearance);
    return deviceStorage.setItem(storageKey, appearance);
  },
}));

function apply(appearance: AppearanceChoice): void {
  useAppearance.setState({ appearance, loaded: true });
  // The keyboard and the date picker are the system's, and follow only this.
  if (Platform.OS !== 'web') Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

deviceStorage.multiGet([storageKey]).then(
  ([entry]) => apply(entry?.[1] === 'light' || entry?.[1] === 'dark' ? entry[1] : 'system'),
  () => apply('system'),
);

export function useColourMode(): ColourMode {
  const system = useColorScheme();
  const appearance = useAppearance((state) => state.appearance);
  if (appearance !== 'system') return appearance;
  return system === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Colours {
  return palettes[useColourMode()];
}
