import type { CSSProperties, ReactElement, Ref } from 'react';

import { FLIP_CARD } from '@/constants/themes';

import { cardShape, piecesOf } from './flipCards';

interface Props {
  /** Whole cards, one half of each, or only the room that they take. */
  kind: 'room' | 'face' | 'top' | 'bottom';
  shape: string;
  size: number;
  style?: CSSProperties;
  ref?: Ref<HTMLDivElement>;
}

/** One layer of the web's flip row, blank until a tick writes its digits. */
export function CardStrip({ kind, shape, size, style, ref }: Props): ReactElement {
  const { box, radius, hinge } = cardShape(size);
  const halfBox = { ...box, height: box.height / 2, overflow: 'clip' };
  const cards: Record<Props['kind'], CSSProperties> = {
    room: box,
    face: {
      ...box,
      borderRadius: radius,
      background: `linear-gradient(${FLIP_CARD.top} 50%, ${FLIP_CARD.bottom} 50%)`,
    },
    top: { ...halfBox, borderRadius: `${radius}px ${radius}px 0 0`, background: FLIP_CARD.top },
    // A line of no height centres the digit on the upper edge.
    bottom: {
      ...halfBox,
      borderRadius: `0 0 ${radius}px ${radius}px`,
      background: FLIP_CARD.bottom,
      lineHeight: 0,
    },
  };
  const hingeLine = { outline: `${hinge / 2}px solid ${FLIP_CARD.hinge}`, marginInline: 1 };
  // Left to itself, a comma would stretch a strip of halves and move the axis that it turns on.
  const { height } = cards[kind];

  return (
    <div ref={ref} aria-hidden={kind !== 'face'} style={{ display: 'flex', height, ...style }}>
      {piecesOf(shape).map((piece, index) =>
        piece === '0' ? (
          <div key={index} style={cards[kind]}>
            <div />
            {kind === 'face' && <div style={{ ...hingeLine, marginTop: -box.height / 2 }} />}
            {kind === 'bottom' && <div style={hingeLine} />}
          </div>
        ) : (
          <div key={index} data-shape={kind === 'face' ? undefined : piece}>
            {kind === 'face' && <div />}
          </div>
        ),
      )}
    </div>
  );
}
