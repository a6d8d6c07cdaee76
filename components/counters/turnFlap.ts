import { TURN_MS } from './flipCards';

const TIMING = { duration: TURN_MS * 1.25, easing: 'cubic-bezier(0.5, 0, 0.3, 1)' };

const animations = new WeakMap<Element, Animation>();
let turning: Animation[] = [];

/**
 * Chromium wakes the main thread to agree on a start time, and for each of an animation's last
 * frames. So a turn names its start, and all stop together where the easing has all but arrived.
 */
export function turnFlap(flap: Element, transform: string[]): void {
  const animation = animations.get(flap) ?? flap.animate({ transform }, TIMING);
  animations.set(flap, animation);
  animation.startTime = document.timeline.currentTime;
  if (turning.push(animation) > 1) return;
  setTimeout(() => {
    turning.forEach((each) => each.cancel());
    turning = [];
  }, TURN_MS);
}
