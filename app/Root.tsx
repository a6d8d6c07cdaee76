import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactElement, useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Glyph, type GlyphName } from '@/components/layouts/Glyph';
import { RepeatGuard } from '@/components/layouts/RepeatGuard';
import { QuestionDialog } from '@/components/modals/QuestionDialog';
import { Toast } from '@/components/modals/Toast';
import { FONT_FILES } from '@/constants/fonts';
import { paperTheme } from '@/constants/paperTheme';
import { paletteFor } from '@/constants/themes';
import { setSystemColors } from '@/services/systemColors';
import { startApp } from '@/stores/lifecycle';
import { watchForNewBuilds } from '@/stores/newBuild';
import { useSaved } from '@/stores/saved';

import { ErrorScreen } from './ErrorScreen';
import { later } from './later';
import { Navigator } from './Navigator';
import { UpdateScreen } from './UpdateScreen';

void SplashScreen.preventAutoHideAsync();

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  // In a browser a ripple costs as much as most screens, so `index.html` shows the press.
  rippleEffectEnabled: Platform.OS !== 'web',
  icon: ({ name, color, size }) => <Glyph name={name as GlyphName} color={color} size={size} />,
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
  const fontsSettled = fontsLoaded || fontError !== null;
  const canDraw = status !== 'loading' && (fontsSettled || Platform.OS === 'web');

  useEffect(() => setSystemColors(palette), [palette]);
  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);
  // Other downloads wait until the first screen has all of its own.
  useEffect(() => {
    if (!fontsSettled) return;
    watchForNewBuilds();
    // A failure shows when a screen asks for its code itself.
    later.load().catch(() => {});
  }, [fontsSettled]);

  return (
    <SafeAreaProvider>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <StatusBar style="light" />
        {/* Android shows the bar again after the desk clock only if this says so. */}
        <NavigationBar hidden={false} />
        {/* The provider above overwrites the theme's animation scale. */}
        <ThemeProvider theme={theme}>
          <RepeatGuard>
            <ErrorBoundary FallbackComponent={ErrorScreen} resetKeys={[status]}>
              {canDraw && (status === 'newer' ? <UpdateScreen /> : <Navigator />)}
              <Toast />
            </ErrorBoundary>
            <QuestionDialog />
          </RepeatGuard>
        </ThemeProvider>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
