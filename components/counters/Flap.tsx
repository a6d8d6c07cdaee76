import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { ANGLES, type FlapProps, PERSPECTIVE, TURN_MS } from './flapMotion';

function OneTurn({ half, children }: FlapProps): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: TURN_MS, useNativeDriver: true }).start();
  }, [progress]);
  const rotateX = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: ANGLES[half] });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transform: [{ perspective: PERSPECTIVE }, { rotateX }] }]}
    >
      {children}
    </Animated.View>
  );
}

/** A new view for each turn, so that its first frame already has the starting angle. */
export function Flap(props: FlapProps): ReactElement {
  return <OneTurn key={props.turn} {...props} />;
}
