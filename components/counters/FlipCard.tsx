import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLIP_CARD } from '@/constants/themes';

import { Flap, type Half } from './Flap';
import { cardShape, type FlipLook } from './flipCards';
import { FlipMark } from './FlipMark';

/** A split card. On a new digit, the old top falls and the new bottom lands on the old one. */
export const FlipCard = memo(function FlipCard(
  props: FlipLook & { digit: string; turns: boolean },
): ReactElement {
  const { digit, turns, size, color } = props;
  const [{ current, previous }, setDigits] = useState({ current: digit, previous: digit });
  if (digit !== current) setDigits({ current: digit, previous: current });

  const { box, radius, hinge } = cardShape(size);
  const corners = {
    top: { borderTopLeftRadius: radius, borderTopRightRadius: radius },
    bottom: { borderBottomLeftRadius: radius, borderBottomRightRadius: radius },
  };
  const half = (side: Half, text?: string): ReactElement => (
    <View aria-hidden style={[styles.half, styles[side], corners[side]]}>
      {text !== undefined && (
        <FlipMark
          text={text}
          size={size}
          color={color}
          style={{ marginTop: side === 'top' ? 0 : -box.height / 2 }}
        />
      )}
    </View>
  );

  return (
    <View style={box}>
      {half('top')}
      {half('bottom')}
      <FlipMark text={current} size={size} color={color} />
      {turns && previous !== current && (
        <>
          {half('bottom', previous)}
          <Flap half="top" size={size} turn={current}>
            {half('top', previous)}
          </Flap>
          <Flap half="bottom" size={size} turn={current}>
            {half('bottom', current)}
          </Flap>
        </>
      )}
      <View style={[styles.hinge, { height: hinge }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  half: { position: 'absolute', left: 0, right: 0, height: '50%', overflow: 'hidden' },
  top: { top: 0, backgroundColor: FLIP_CARD.top },
  bottom: { bottom: 0, backgroundColor: FLIP_CARD.bottom },
  hinge: { position: 'absolute', left: 0, right: 0, top: '50%', backgroundColor: FLIP_CARD.hinge },
});
