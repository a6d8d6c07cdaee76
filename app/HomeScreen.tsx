import { DrawerActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { DeskClock } from '@/components/desk/DeskClock';
import { Dashboard } from '@/components/home/Dashboard';
import { Celebration } from '@/components/modals/Celebration';
import { useCelebration } from '@/hooks/useCelebration';
import { useDeskClockOpen } from '@/stores/deskMode';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const deskClockOpen = useDeskClockOpen();
  const { milestones, close } = useCelebration();
  useEffect(() => {
    // The phone may have been turned with the drawer open.
    if (deskClockOpen) navigation.dispatch(DrawerActions.closeDrawer());
  }, [deskClockOpen, navigation]);
  return (
    <>
      {deskClockOpen ? <DeskClock /> : <Dashboard />}
      {milestones.length > 0 && <Celebration milestones={milestones} onClose={close} />}
    </>
  );
}
