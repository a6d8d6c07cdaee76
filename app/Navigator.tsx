import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreRepeat } from '@/components/layouts/RepeatGuard';
import { ScreenFrame, SHOWS_THROUGH } from '@/components/navigation/ScreenFrame';
import { usePalette } from '@/hooks/usePalette';
import type { Routes } from '@/models/routes';
import { useSaved } from '@/stores/saved';

import { later } from './later';
import { LINKS } from './links';
import { MainDrawer } from './MainDrawer';

const Stack = createNativeStackNavigator<Routes>();

const Onboarding = later.part('OnboardingScreen');
const Entry = later.part('EntryScreen');

const WITH_A_JOB = (
  <>
    <Stack.Screen name="Main" component={MainDrawer} />
    <Stack.Screen
      name="Desk"
      component={later.part('DeskScreen')}
      // A swipe across it changes the face, so only one from the edge goes back.
      options={{ animation: 'fade', autoHideHomeIndicator: true, fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Entry" component={Entry} />
    <Stack.Screen name="Pay" component={Entry} />
    <Stack.Screen name="Absence" component={later.part('AbsenceScreen')} />
    <Stack.Screen name="OrdinaryWage" component={later.part('OrdinaryWageScreen')} />
    <Stack.Screen name="Employment" component={later.part('EmploymentScreen')} />
    <Stack.Screen name="Workweek" component={later.part('WorkweekScreen')} />
    <Stack.Screen name="Advanced" component={later.part('AdvancedScreen')} />
    <Stack.Screen name="NewJob" component={Onboarding} />
  </>
);

export function Navigator(): ReactElement {
  const { t } = useTranslation();
  const { bar, ground } = usePalette();
  const hasJob = useSaved(({ status }) => status === 'ready');
  return (
    <NavigationContainer
      linking={LINKS}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: ground[0], border: bar },
      }}
      documentTitle={{ formatter: () => t('appName') }}
      onStateChange={ignoreRepeat}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route: { name }, children }) =>
          name === 'Main' ? (
            children
          ) : (
            <ScreenFrame name={name} waits={SHOWS_THROUGH}>
              {children}
            </ScreenFrame>
          )
        }
      >
        {hasJob ? WITH_A_JOB : <Stack.Screen name="Welcome" component={Onboarding} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
