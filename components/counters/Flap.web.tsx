import { type CSSProperties, type ReactElement, useLayoutEffect, useRef } from 'react';

import { ANGLES, type FlapProps, PERSPECTIVE, TURN_MS } from './flapMotion';

const tilted = (angle: string): { transform: string } => ({
  transform: `perspective(${PERSPECTIVE}px) rotateX(${angle})`,
});

/** The browser's compositor turns it; `Animated` would run a script on every frame. */
export function Flap({ half, turn, children }: FlapProps): ReactElement {
  const flap = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    flap.current?.animate(ANGLES[half].map(tilted), { duration: TURN_MS, easing: 'ease-in-out' });
  }, [half, turn]);
  return (
    <div ref={flap} style={{ ...fill, ...tilted(ANGLES[half].at(-1)!) }}>
      {children}
    </div>
  );
}

const fill: CSSProperties = { position: 'absolute', inset: 0 };
