import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/layouts/Backdrop';
import { useBackKey } from '@/hooks/useBackKey';
import { useDeskControls } from '@/hooks/useDeskControls';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { analytics } from '@/services/analytics';
import { closeDeskClock } from '@/stores/deskMode';

import { DeskControls } from './DeskControls';
import { DeskFace } from './DeskFace';
import { DeskStatus } from './DeskStatus';
import { Drift } from './Drift';

const MARGIN = { side: 16, end: 8 };

export function DeskClock(): ReactElement {
  const controls = useDeskControls();
  const awake = useScreenAwake(controls.keepOn);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackKey(closeDeskClock);
  useEffect(() => analytics.track('desk_clock_opened'), []);

  const side = Math.max(insets.left, insets.right, MARGIN.side);
  const top = Math.max(insets.top, MARGIN.end);
  const bottom = Math.max(insets.bottom, MARGIN.end);

  return (
    <Backdrop role="main" testID="desk-clock">
      <StatusBar hidden />
      <NavigationBar hidden />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.fill}>
        <Pressable accessible={false} tabIndex={-1} onPress={controls.reveal} style={styles.fill}>
          <Drift
            style={{ flexGrow: 1, marginHorizontal: side, marginTop: top, marginBottom: bottom }}
          >
            <DeskStatus awake={awake} onExit={closeDeskClock} />
            <DeskFace width={width - 2 * side} height={height - top - bottom} />
            <DeskControls {...controls} />
          </Drift>
        </Pressable>
      </ScrollView>
      {controls.dimmed && <View style={[styles.shade, { opacity: controls.shown ? 0.3 : 0.65 }]} />}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: 'black', pointerEvents: 'none' },
});
