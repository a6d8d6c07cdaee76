import {
  createDrawerNavigator,
  type DrawerNavigationOptions,
  useDrawerStatus,
} from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationState,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Inert } from '@/components/layouts/Inert';
import { DrawerMenu } from '@/components/navigation/DrawerMenu';
import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';
import type { RouteName, Routes } from '@/models/routes';
import { analytics } from '@/services/analytics';
import { setOnHome, useDeskClockOpen, watchRotation } from '@/stores/deskMode';

import { AboutScreen } from './AboutScreen';
import { AdvancedScreen } from './AdvancedScreen';
import { EmploymentScreen } from './EmploymentScreen';
import { EntryScreen } from './EntryScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { SettingsScreen } from './SettingsScreen';

const Drawer = createDrawerNavigator<Routes>();

const NO_DRAWER: DrawerNavigationOptions = {
  drawerType: 'front',
  swipeEnabled: false,
  drawerStyle: { display: 'none' },
};

/**
 * Only the screen in front is mounted: nothing ticks unseen, and a form always opens fresh.
 * The history also waits behind its form, to keep its place in a long list.
 */
function WhileInFront({
  name,
  children,
}: {
  name: RouteName;
  children: ReactNode;
}): ReactElement | null {
  const focused = useIsFocused();
  const waiting = useNavigationState(({ routes, index }) => {
    const params = routes[index]?.params as Routes['Entry'] | undefined;
    return name === 'History' && params?.from === name;
  });
  const { wide } = useLayout();
  const covered = useDrawerStatus() === 'open' && !wide;
  useEffect(() => {
    if (!focused) return;
    setOnHome(name === 'Home');
    analytics.track('screen_viewed', { screen: name });
  }, [focused, name]);
  if (!focused && !waiting) return null;
  return (
    <Inert when={covered || !focused} style={styles.fill}>
      {children}
    </Inert>
  );
}

export function Navigator(): ReactElement {
  const { t } = useTranslation();
  const { bar, ground } = usePalette();
  const { wide, drawerWidth } = useLayout();
  const deskClockOpen = useDeskClockOpen();
  useEffect(() => watchRotation(), []);

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: ground[0], border: bar },
      }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Drawer.Navigator
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenLayout={({ route, children }) => (
          <WhileInFront name={route.name}>{children}</WhileInFront>
        )}
        screenOptions={{
          headerShown: false,
          drawerType: wide ? 'permanent' : 'front',
          drawerStyle: { width: drawerWidth, backgroundColor: bar },
          overlayAccessibilityLabel: t('action.closeMenu'),
        }}
      >
        <Drawer.Screen
          name="Home"
          component={HomeScreen}
          options={deskClockOpen ? NO_DRAWER : {}}
        />
        <Drawer.Screen name="History" component={HistoryScreen} />
        <Drawer.Screen name="Settings" component={SettingsScreen} />
        <Drawer.Screen name="About" component={AboutScreen} />
        <Drawer.Group screenOptions={NO_DRAWER}>
          <Drawer.Screen name="Entry" component={EntryScreen} />
          <Drawer.Screen name="Employment" component={EmploymentScreen} />
          <Drawer.Screen name="Advanced" component={AdvancedScreen} />
        </Drawer.Group>
      </Drawer.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
