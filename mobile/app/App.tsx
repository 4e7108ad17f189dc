import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/DialogHost';
import { TapShield } from '@/components/TapShield';
import { typeface } from '@/constants/tokens';
import type { Device } from '@/src/auth/session';
import { loadLanguage, useLanguage } from '@/src/language';
import { GestureRoot } from '@/src/platform/gestures';
import { libraryThemes, useAppearance, useColourMode, usePalette } from '@/src/theme';
import { Root } from './Root';

void SplashScreen.preventAutoHideAsync();

export function App({ device }: { device?: Device }): ReactNode {
  const [fontsLoaded, fontError] = useFonts({
    [typeface.regular]: Poppins_400Regular,
    [typeface.semibold]: Poppins_600SemiBold,
  });
  const appearanceLoaded = useAppearance((state) => state.loaded);
  const languageLoaded = useLanguage((state) => state.loaded);
  const mode = useColourMode();
  const palette = usePalette();
  // A font that fails to load must not stop the morning's collection.
  const ready = appearanceLoaded && languageLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => void loadLanguage(), []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <PaperProvider theme={libraryThemes[mode].paper}>
          <Root device={device} />
          <DialogHost />
          <TapShield />
          <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
