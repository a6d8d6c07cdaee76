import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

const PIECES = 28;
const FALL_MS = 2_200;
const GOLDEN_RATIO = 0.618;

/** Falls once, then leaves the tree. */
export function Confetti(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const { progress, severanceDigits, error } = usePalette();
  const [fall] = useState(() => new Animated.Value(0));
  const [landed, setLanded] = useState(false);
  useEffect(() => {
    const timing = {
      toValue: 1,
      duration: FALL_MS,
      easing: Easing.in(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    };
    Animated.timing(fall, timing).start(() => setLanded(true));
  }, [fall]);
  if (landed) return null;

  const colors = [progress, '#FFC233', severanceDigits, error];
  return (
    <View testID="confetti" style={styles.sky}>
      {Array.from({ length: PIECES }, (_, index) => {
        const scatter = (index * GOLDEN_RATIO) % 1;
        const translateY = fall.interpolate({
          inputRange: [0, 1],
          outputRange: [-scatter * height * 0.4, height * (1.1 + ((index * 7) % 5) / 6)],
        });
        const rotate = fall.interpolate({
          inputRange: [0, 1],
          outputRange: ['0deg', `${(scatter - 0.5) * 1800}deg`],
        });
        const place = {
          left: (index / PIECES) * width,
          backgroundColor: colors[index % colors.length],
        };
        return (
          <Animated.View
            key={index}
            style={[styles.piece, place, { transform: [{ translateY }, { rotate }] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
