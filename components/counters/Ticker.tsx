import { useClock } from '@/stores/clock';

export interface TickerProps {
  read(now: number): string;
}

/** Text that follows the clock, for use inside a `Text`. Nothing else renders on a tick. */
export function Ticker({ read }: TickerProps): string {
  return useClock(({ now }) => read(now));
}
