import { type ReactElement, useLayoutEffect, useRef } from 'react';

import { useClock } from '@/stores/clock';

import type { TickerProps } from './Ticker';

/** Writes its text node itself: a React commit each second would cost more than the drawing. */
export function Ticker({ read }: TickerProps): ReactElement {
  const span = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    let shown = read(useClock.getState().now);
    const node = document.createTextNode(shown);
    span.current?.replaceChildren(node);
    return useClock.subscribe(({ now }) => {
      const text = read(now);
      if (text !== shown) node.data = shown = text;
    });
  }, [read]);
  return <span ref={span} />;
}
