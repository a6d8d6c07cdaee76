import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactElement, useEffect, useMemo } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Glyph } from '@/components/layouts/Glyph';
import { Prompts } from '@/components/modals/Prompts';
import { FONT_FILES } from '@/constants/fonts';
import { paperTheme } from '@/constants/paperTheme';
import { paletteFor } from '@/constants/themes';
import { chooseAnimationDriver } from '@/services/animationDriver';
import { startApp } from '@/stores/lifecycle';
import { useSaved } from '@/stores/saved';

import { Navigator } from './Navigator';
import { OnboardingScreen } from './OnboardingScreen';
import { UpdateScreen } from './UpdateScreen';

void SplashScreen.preventAutoHideAsync();
chooseAnimationDriver();

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Glyph name={name} color={color} size={size} />,
};

const SCREENS = {
  ready: Navigator,
  empty: OnboardingScreen,
  unreadable: OnboardingScreen,
  newer: UpdateScreen,
};

export function Root(): ReactElement {
  useEffect(() => startApp(), []);
  const status = useSaved((saved) => saved.status);
  const choice = useSaved((saved) =>
    saved.status === 'ready' ? saved.data.profile.theme : 'auto',
  );
  const palette = paletteFor(choice, useColorScheme() === 'dark');
  const theme = useMemo(() => paperTheme(palette), [palette]);

  // A browser swaps a font in when it arrives; a phone must have it before the first text.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const fontsSettled = fontsLoaded || fontError !== null || Platform.OS === 'web';
  const Screen = fontsSettled && status !== 'loading' ? SCREENS[status] : null;

  useEffect(() => void setBackgroundColorAsync(palette.ground[0]), [palette]);
  useEffect(() => {
    if (Screen) SplashScreen.hide();
  }, [Screen]);

  return (
    <SafeAreaProvider>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style="light" />
        {Screen && <Screen />}
        <Prompts />
      </PaperProvider>
    </SafeAreaProvider>
  );
}
