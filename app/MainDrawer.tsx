import { createDrawerNavigator, useDrawerStatus } from '@react-navigation/drawer';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawerMenu } from '@/components/navigation/DrawerMenu';
import { ScreenFrame, SHOWS_THROUGH } from '@/components/navigation/ScreenFrame';
import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';
import { DRAWER_SCREENS, type DrawerRoutes } from '@/models/routes';

import { HomeScreen } from './HomeScreen';
import { later } from './later';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const SCREENS = {
  Home: HomeScreen,
  History: later.part('HistoryScreen'),
  Leaving: later.part('LeavingScreen'),
  Settings: later.part('SettingsScreen'),
  About: later.part('AboutScreen'),
};

/** A screen waits behind its own forms, to keep its place in a long list. */
function DrawerFrame({
  name,
  children,
}: {
  name: keyof DrawerRoutes;
  children: ReactNode;
}): ReactElement {
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  const { wide } = useLayout();
  const underDrawer = useDrawerStatus() === 'open' && !wide;
  return (
    <ScreenFrame
      name={name}
      waits={chosen && (SHOWS_THROUGH || name !== 'Home')}
      underDrawer={underDrawer}
    >
      {children}
    </ScreenFrame>
  );
}

export function MainDrawer(): ReactElement {
  const { t } = useTranslation();
  const { bar } = usePalette();
  const { wide, drawerWidth } = useLayout();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenLayout={({ route, children }) => (
        <DrawerFrame name={route.name}>{children}</DrawerFrame>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: wide ? 'permanent' : 'front',
        drawerStyle: { width: drawerWidth, backgroundColor: bar },
        overlayAccessibilityLabel: t('action.closeMenu'),
      }}
    >
      {DRAWER_SCREENS.map((name) => (
        <Drawer.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Drawer.Navigator>
  );
}
