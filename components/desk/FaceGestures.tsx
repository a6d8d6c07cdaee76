import { type ReactElement, type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

interface Props {
  onTouch(): void;
  onTap(): void;
  onSwipe(step: 1 | -1): void;
  children: ReactNode;
}

const SWIPE_FROM = 48;

// Left alone, a browser takes a swipe for scrolling, selecting or going back.
const OWN_SWIPES = Platform.select({
  web: { touchAction: 'pinch-zoom', userSelect: 'none' },
}) as ViewStyle;

export function FaceGestures({ onTouch, onTap, onSwipe, children }: Props): ReactElement {
  const startX = useRef(0);
  return (
    <View
      testID="desk-surface"
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => void (startX.current = nativeEvent.pageX)}
      onResponderRelease={(event) => {
        // The click that a browser sends after a touch would land on what this one brings up.
        if (event.cancelable) event.preventDefault();
        onTouch();
        const moved = event.nativeEvent.pageX - startX.current;
        if (Math.abs(moved) >= SWIPE_FROM) onSwipe(moved < 0 ? 1 : -1);
        else onTap();
      }}
      style={[styles.fill, OWN_SWIPES]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
