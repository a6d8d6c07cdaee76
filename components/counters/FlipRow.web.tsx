import { type CSSProperties, type ReactElement, useRef } from 'react';

import { FONTS } from '@/constants/fonts';
import { useDrawEachSecond, useEachSecond } from '@/hooks/useScreenClock';

import { CardStrip } from './CardStrip';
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
  const { box } = cardShape(size);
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

  const strip = { shape, size };
  return (
    <div style={{ ...frame, color, fontSize: size, lineHeight: `${box.height}px` }}>
      <CardStrip kind="room" {...strip} />
      <div style={ISOLATED}>
        <CardStrip ref={faces} kind="face" {...strip} />
        {turns && (
          <>
            {!halfTurn && <CardStrip ref={oldBottoms} kind="bottom" style={lower} {...strip} />}
            <div
              ref={flap}
              style={{
                ...hinged,
                transform: tilt(fallen),
                transformStyle: halfTurn ? 'flat' : 'preserve-3d',
              }}
            >
              <CardStrip ref={oldTops} kind="top" style={halfTurn ? hidden : front} {...strip} />
              {!halfTurn && <CardStrip ref={newBottoms} kind="bottom" style={back} {...strip} />}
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
const hidden: CSSProperties = { visibility: 'hidden' };
const lower: CSSProperties = { ...hidden, position: 'absolute', top: '50%' };
const front: CSSProperties = { ...hidden, position: 'absolute', backfaceVisibility: 'hidden' };
const back: CSSProperties = { ...front, transform: 'rotateX(180deg)' };
// The last cards turn most, so the eye stands before those.
const hinged: CSSProperties = {
  position: 'absolute',
  inset: '0 0 50%',
  transformOrigin: '85% 100%',
  willChange: 'transform',
};
