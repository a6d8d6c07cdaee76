import { DrawerActions, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { Dashboard } from '@/components/home/Dashboard';
import { useCelebration } from '@/hooks/useCelebration';
import { useStack } from '@/hooks/useGoTo';
import { useCalledFor } from '@/stores/deskMode';

import { later } from './later';

const Celebration = later.part('Celebration');

export function HomeScreen(): ReactElement {
  const navigation = useStack();
  const focused = useIsFocused();
  const deskDue = useCalledFor((screen) => screen === 'Desk');
  const { shown, close } = useCelebration(focused && !deskDue);
  useEffect(() => {
    if (!focused || !deskDue || shown.length > 0) return;
    // The phone may have been turned with the drawer open.
    navigation.dispatch(DrawerActions.closeDrawer());
    navigation.navigate('Desk');
  }, [focused, deskDue, shown, navigation]);
  return (
    <>
      {!deskDue && <Dashboard />}
      {shown.length > 0 && <Celebration milestones={shown} onClose={close} />}
    </>
  );
}
