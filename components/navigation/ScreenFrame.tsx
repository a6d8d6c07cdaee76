import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Inert } from '@/components/layouts/Inert';
import { RUNNING_CLOCK, ScreenClock, stoppedClock } from '@/hooks/useScreenClock';
import type { ScreenName } from '@/models/routes';
import { analytics } from '@/services/analytics';
import { noteScreenInFront } from '@/stores/deskMode';
import { cancelQuestion } from '@/stores/prompts';

interface Props {
  name: ScreenName;
  /** Whether it stays mounted, with its place and its state, while another screen is in front. */
  waits: boolean;
  underDrawer?: boolean;
  children: ReactNode;
}

/** A phone shows the screen beneath while one slides in or is swiped away. */
export const SHOWS_THROUGH = Platform.OS !== 'web';

/** Around every screen: a covered one is out of reach, and its clock stands still. */
export function ScreenFrame({
  name,
  waits,
  underDrawer = false,
  children,
}: Props): ReactElement | null {
  const focused = useIsFocused();
  const clock = useMemo(() => (focused ? RUNNING_CLOCK : stoppedClock()), [focused]);
  useEffect(() => {
    if (!focused) return;
    noteScreenInFront(name);
    if (name === 'Desk') analytics.track('desk_clock_opened');
    else analytics.track('screen_viewed', { screen: name });
    // A question belongs to the screen that asked it.
    return cancelQuestion;
  }, [focused, name]);
  if (!focused && !waits) return null;
  return (
    <Inert when={underDrawer || !focused} style={styles.fill}>
      <ScreenClock value={clock}>{children}</ScreenClock>
    </Inert>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
