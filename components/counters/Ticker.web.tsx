import { type ReactElement, use, useLayoutEffect, useRef } from 'react';

import { ScreenClock } from '@/hooks/useScreenClock';

import type { TickerProps } from './Ticker';

/** Writes its text node itself: a React commit each second would cost more than the drawing. */
export function Ticker({ read }: TickerProps): ReactElement {
  const clock = use(ScreenClock);
  const span = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    let shown = read(clock.getState().now);
    const node = document.createTextNode(shown);
    span.current?.replaceChildren(node);
    return clock.subscribe(({ now }) => {
      const text = read(now);
      if (text !== shown) node.data = shown = text;
    });
  }, [read, clock]);
  return <span ref={span} />;
}
