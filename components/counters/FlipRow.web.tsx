import { type CSSProperties, type ReactElement, type Ref, useRef } from 'react';

import { FONTS } from '@/constants/fonts';
import { FLIP_CARD } from '@/constants/themes';
import { useDrawEachSecond, useEachSecond } from '@/hooks/useScreenClock';

import { cardShape, type FlipRowProps, perspectiveFor, piecesOf } from './flipCards';
import { ISOLATED, setText } from './isolatedText';
import { turnFlap } from './turnFlap';

const shapeOf = (text: string): string => text.replace(/\d/g, '0');

/** The halves of the cards that change show, with these digits; the other halves are unseen. */
function showHalves(
  row: HTMLElement | null,
  digits: string[],
  changed: boolean[],
  lastChanged: boolean[],
): void {
  changed.forEach((shows, index) => {
    if (!row || !(shows || lastChanged[index])) return;
    const half = row.children[index] as HTMLElement;
    if (shows !== lastChanged[index]) half.style.visibility = shows ? 'visible' : '';
    if (shows) setText(half.firstElementChild, digits[index]!);
  });
}

/** Every card that changes rides on one two-sided flap, which the browser's compositor turns. */
function Cards({
  shape,
  read,
  turns,
  yieldsAt,
  size,
  color,
}: FlipRowProps & { shape: string }): ReactElement {
  const { box, radius, hinge } = cardShape(size);
  const faces = useRef<HTMLDivElement>(null);
  const oldBottoms = useRef<HTMLDivElement>(null);
  const flap = useRef<HTMLDivElement>(null);
  const oldTops = useRef<HTMLDivElement>(null);
  const newBottoms = useRef<HTMLDivElement>(null);
  const shown = useRef({ text: '', pieces: [] as string[], changed: [] as boolean[] });
  const tilt = (degrees: number): string =>
    `perspective(${perspectiveFor(size)}px) rotateX(${degrees}deg)`;

  // On small cards the flap's landing would not be seen.
  const halfTurn = yieldsAt !== undefined;
  const fallen = halfTurn ? -90 : -180;

  useDrawEachSecond((now) => {
    const text = read(now);
    const last = shown.current;
    // A text of another shape gets new cards.
    if (text === last.text || shapeOf(text) !== shape) return;
    const pieces = piecesOf(text);
    const changed = pieces.map((piece, index) => piece !== last.pieces[index]);
    const turning = last.text === '' || yieldsAt?.(now) ? null : flap.current;
    shown.current = { text, pieces, changed: turning ? changed : last.changed };
    pieces.forEach(
      (piece, index) =>
        changed[index] && setText(faces.current?.children[index]?.firstElementChild, piece),
    );
    if (!turning) return;
    showHalves(oldBottoms.current, last.pieces, changed, last.changed);
    showHalves(oldTops.current, last.pieces, changed, last.changed);
    showHalves(newBottoms.current, pieces, changed, last.changed);
    turnFlap(turning, [tilt(0), tilt(fallen)]);
  });

  const halfBox = { ...box, height: box.height / 2, overflow: 'clip' };
  const cards: Record<'room' | 'face' | 'top' | 'bottom', CSSProperties> = {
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

  const row = (
    kind: keyof typeof cards,
    style?: CSSProperties,
    ref?: Ref<HTMLDivElement>,
  ): ReactElement => (
    <div ref={ref} aria-hidden={kind !== 'face'} style={{ display: 'flex', ...style }}>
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

  return (
    <div style={{ ...frame, color, fontSize: size, lineHeight: `${box.height}px` }}>
      {row('room')}
      <div style={ISOLATED}>
        {row('face', undefined, faces)}
        {turns && (
          <>
            {!halfTurn && row('bottom', { ...unseen, top: '50%' }, oldBottoms)}
            <div
              ref={flap}
              style={{
                ...hinged,
                transform: tilt(fallen),
                transformStyle: halfTurn ? 'flat' : 'preserve-3d',
              }}
            >
              {row('top', halfTurn ? { visibility: 'hidden' } : side, oldTops)}
              {!halfTurn && row('bottom', { ...side, transform: 'rotateX(180deg)' }, newBottoms)}
            </div>
          </>
        )}
      </div>
    </div>
  );
}

export function FlipRow(props: FlipRowProps): ReactElement {
  const shape = useEachSecond((now) => shapeOf(props.read(now)));
  return <Cards key={`${shape} ${props.size}`} shape={shape} {...props} />;
}

const frame: CSSProperties = {
  ...FONTS.bold,
  position: 'relative',
  flex: 'none',
  textAlign: 'center',
  whiteSpace: 'pre',
};
const unseen: CSSProperties = { position: 'absolute', visibility: 'hidden' };
const side: CSSProperties = { ...unseen, backfaceVisibility: 'hidden' };
// The last cards turn most, so the eye stands before those.
const hinged: CSSProperties = {
  position: 'absolute',
  inset: '0 0 50%',
  transformOrigin: '85% 100%',
  willChange: 'transform',
};
