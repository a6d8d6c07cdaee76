import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { perspectiveFor, TURN_MS } from './flipCards';

export type Half = 'top' | 'bottom';

/** Each half's angle at the start, the middle and the end of a turn. Edge-on, it is unseen. */
const ANGLES: Record<Half, string[]> = {
  top: ['0deg', '-90deg', '-90deg'],
  bottom: ['90deg', '90deg', '0deg'],
};

interface FlapProps {
  half: Half;
  size: number;
  /** The flap turns once for each new value of this. */
  turn: string;
  children: ReactNode;
}

function OneTurn({ half, size, children }: FlapProps): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: TURN_MS, useNativeDriver: true }).start();
  }, [progress]);
  const rotateX = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: ANGLES[half] });
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { transform: [{ perspective: perspectiveFor(size) }, { rotateX }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}

/** A new view for each turn, so that its first frame already has the starting angle. */
export function Flap(props: FlapProps): ReactElement {
  return <OneTurn key={props.turn} {...props} />;
}
