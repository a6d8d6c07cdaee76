import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { DeskClock } from '@/components/desk/DeskClock';
import { Celebration } from '@/components/modals/Celebration';
import { type AppTheme, paperTheme } from '@/constants/paperTheme';
import { NIGHT } from '@/constants/themes';
import { useCelebration } from '@/hooks/useCelebration';
import { useIsDimmed } from '@/hooks/useDeskChoices';
import { useStack } from '@/hooks/useGoTo';
import { leaveFullScreen } from '@/services/fullScreen';
import { setSystemColors } from '@/services/systemColors';
import { useCalledFor } from '@/stores/deskMode';
import { silenceToasts } from '@/stores/prompts';

const NIGHT_THEME = paperTheme(NIGHT);

export function DeskScreen(): ReactElement {
  const { goBack } = useStack();
  const theme = useTheme<AppTheme>();
  const dimmed = useIsDimmed();
  const turnedUpright = useCalledFor((screen) => screen === 'Home');
  const { shown, open, close } = useCelebration(false);

  useEffect(() => {
    if (turnedUpright && shown.length === 0) goBack();
  }, [turnedUpright, shown, goBack]);
  useEffect(() => leaveFullScreen, []);
  // The face has its own line for a failed save, and a snackbar would light up the night.
  useEffect(() => silenceToasts(), []);
  useEffect(() => {
    if (!dimmed) return;
    setSystemColors(NIGHT);
    return () => setSystemColors(theme.palette);
  }, [dimmed, theme]);

  return (
    <>
      <StatusBar hidden />
      <NavigationBar hidden />
      <ThemeProvider theme={dimmed ? NIGHT_THEME : theme}>
        <DeskClock onExit={goBack} onCelebrate={open} />
      </ThemeProvider>
      {shown.length > 0 && <Celebration milestones={shown} onClose={close} />}
    </>
  );
}
