import { type CSSProperties, type ReactElement, useRef } from 'react';

import { useDrawEachSecond } from '@/hooks/useScreenClock';

import { ISOLATED, setText } from './isolatedText';
import type { TickerProps } from './Ticker';

/** The digits lie over a blank shape of their size, so a tick lays out nothing around them. */
export function Ticker({ partsAt, fractionStyle }: TickerProps): ReactElement {
  const shapes = useRef<HTMLSpanElement>(null);
  const digits = useRef<HTMLSpanElement>(null);
  const shown = useRef(['', '']);
  useDrawEachSecond((now) => {
    const parts = partsAt(now);
    parts.forEach((text, part) => {
      const before = shown.current[part]!;
      if (text === before) return;
      // Every digit has one width, so only a new length needs a new shape.
      if (text.length !== before.length)
        shapes.current?.children[part]?.setAttribute('data-shape', text.replace(/\d/g, '0'));
      setText(digits.current?.children[part], text);
    });
    shown.current = parts;
  });
  const parts = (
    <>
      <span />
      <span style={fractionStyle} />
    </>
  );
  return (
    <span style={frame}>
      <span ref={shapes}>{parts}</span>
      <span ref={digits} style={ISOLATED}>
        {parts}
      </span>
    </span>
  );
}

const frame: CSSProperties = { position: 'relative', display: 'inline-block', whiteSpace: 'pre' };
