import { scaleLinear } from 'd3-scale';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GestureResponderEvent,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import type { ChartProps } from './chartProps';
import { CurveDrawing } from './CurveDrawing';

const EDGE = { side: 8, top: 40, axis: 22, overFloor: 16 };
const DOT = 14;
const DRAG_FROM = 4;

// A browser keeps vertical swipes for scrolling the page, and leaves the others to the chart.
const OWN_DRAGS = Platform.select({
  web: { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' },
}) as ViewStyle;

export function CurveChart({ curve, day, width, height, onPick }: ChartProps): ReactElement {
  const { t } = useTranslation();
  const { primary, card } = usePalette();
  const touch = useRef({ left: 0, startX: 0, dragging: false });

  const scales = useMemo(() => {
    const floor = height - EDGE.axis;
    // From the least amount and not from 0, or the steps would not show.
    const amounts = curve.owed.filter(Boolean);
    const y = scaleLinear(
      [Math.min(...amounts), Math.max(...amounts)],
      [floor - EDGE.overFloor, EDGE.top],
    );
    return {
      x: scaleLinear([curve.from, curve.to - 1], [EDGE.side, width - EDGE.side]).clamp(true),
      y,
      level: (owed: number): number => (owed > 0 ? y(owed) : floor),
    };
  }, [curve, width, height]);
  const { x, level } = scales;

  const dayUnder = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.round(x.invert(nativeEvent.pageX - touch.current.left));

  return (
    <View
      testID="leaving-curve"
      accessible
      role="img"
      aria-label={t('leaving.curve')}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        touch.current = { left: pageX - locationX, startX: pageX, dragging: false };
      }}
      onResponderMove={(event) => {
        touch.current.dragging ||=
          Math.abs(event.nativeEvent.pageX - touch.current.startX) > DRAG_FROM;
        if (touch.current.dragging) onPick(dayUnder(event), false);
      }}
      onResponderRelease={(event) => {
        // The advice above may grow, and a browser's click after the touch would land on it.
        if (event.cancelable) event.preventDefault();
        onPick(dayUnder(event), true);
      }}
      onResponderTerminationRequest={() => !touch.current.dragging}
      onResponderTerminate={() => onPick(day, true)}
      style={[{ width, height }, OWN_DRAGS]}
    >
      <View aria-hidden style={styles.picture}>
        <CurveDrawing curve={curve} width={width} height={height} {...scales} />
        <View
          style={[
            styles.cursor,
            { height: level(0), backgroundColor: primary, transform: [{ translateX: x(day) }] },
          ]}
        >
          <View
            style={[
              styles.dot,
              {
                backgroundColor: primary,
                borderColor: card,
                transform: [{ translateY: level(curve.owed[day - curve.from] ?? 0) }],
              },
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  cursor: { position: 'absolute', left: -1, width: 2 },
  dot: {
    width: DOT,
    height: DOT,
    marginLeft: 1 - DOT / 2,
    marginTop: -DOT / 2,
    borderWidth: 2,
    borderRadius: DOT / 2,
  },
});
