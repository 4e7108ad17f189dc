import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/DialogHost';
import { TapShield } from '@/components/TapShield';
import { palettes, typeface } from '@/constants/tokens';
import { thisDevice } from '@/src/auth/phone';
import { Session, type Device } from '@/src/auth/session';
import { loadLanguage, useLanguage } from '@/src/language';
import { GestureRoot } from '@/src/platform/gestures';
import { ColourModeContext, libraryThemes, modeOf, useAppearance } from '@/src/theme';
import { Root } from './Root';

void SplashScreen.preventAutoHideAsync();

export function App({ device }: { device?: Device }): ReactNode {
  const [session] = useState(() => new Session(device ?? thisDevice()));
  const [fontsLoaded, fontError] = useFonts({
    [typeface.regular]: Poppins_400Regular,
    [typeface.semibold]: Poppins_600SemiBold,
  });
  const appearanceLoaded = useAppearance((state) => state.loaded);
  const languageLoaded = useLanguage((state) => state.loaded);
  const mode = useAppearance(modeOf);
  // A font that fails to load must not stop the morning's collection.
  const ready = appearanceLoaded && languageLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => void loadLanguage(), []);
  useEffect(() => {
    // Names may have changed since the app last ran.
    void session.start().then(() => Promise.all([session.refresh(), session.finishSignOuts()]));
  }, [session]);
  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    // It is too large to wait for. Asked for here, it spares each icon of the first screen a second drawing.
    MaterialCommunityIcons.loadFont().catch(() => undefined);
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: palettes[mode].page }}>
      <SafeAreaProvider>
        <PaperProvider theme={libraryThemes[mode].paper}>
          <ColourModeContext value={mode}>
            <Root session={session} />
            <DialogHost />
            <TapShield />
          </ColourModeContext>
          <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
