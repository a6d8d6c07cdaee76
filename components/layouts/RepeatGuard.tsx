import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { DOUBLE_TAP } from '@/constants/layout';

let last = { x: NaN, y: NaN, at: NaN, changedScreen: false };

/** Says that the latest tap changed the screen, so that a second one there must press nothing. */
export function ignoreRepeat(): void {
  last.changedScreen = true;
}

function isRepeat({
  nativeEvent: { pageX: x, pageY: y, timestamp: at },
}: GestureResponderEvent): boolean {
  const sameSpot = Math.hypot(x - last.x, y - last.y) <= DOUBLE_TAP.reach;
  if (last.changedScreen && sameSpot && at - last.at < DOUBLE_TAP.milliseconds) return true;
  last = { x, y, at, changedScreen: false };
  return false;
}

/** Takes the second tap of a double tap for itself, before any control is offered it. */
export function RepeatGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="repeat-guard" onStartShouldSetResponderCapture={isRepeat} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
