import { type ReactNode, useEffect } from 'react';

import { DOUBLE_TAP } from '@/constants/layout';

const { reach, milliseconds } = DOUBLE_TAP;

const shield = document.createElement('div');
shield.style.cssText = `position:fixed;z-index:2147483647;padding:${reach}px;margin:-${reach}px`;
// The field that the new screen has focused keeps the focus.
shield.onmousedown = (event) => event.preventDefault();

// An animation keeps real time, whatever happens to the clock and its timers.
// It is all delay: a duration would have the browser work on every frame.
const sinceTap = new Animation(new KeyframeEffect(null, null, { delay: milliseconds }));
sinceTap.onfinish = () => shield.remove();

function release(): void {
  sinceTap.cancel();
  shield.remove();
}

function noteTap({ clientX, clientY, detail }: MouseEvent): void {
  release();
  // A click from the keyboard has no place.
  if (detail === 0) return;
  Object.assign(shield.style, { left: `${clientX}px`, top: `${clientY}px` });
  sinceTap.startTime = document.timeline.currentTime;
}

export function ignoreRepeat(): void {
  if (sinceTap.playState === 'running' && !shield.isConnected) document.body.append(shield);
}

/** Covers the spot of a tap that changed the screen, until a double tap would be over. */
export function RepeatGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener(
      'click',
      (event) => event.target !== shield && event.isTrusted && noteTap(event),
      options,
    );
    window.addEventListener('input', release, options);
    return () => listening.abort();
  }, []);
  return children;
}
