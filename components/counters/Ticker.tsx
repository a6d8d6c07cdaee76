import { useScreenClock } from '@/hooks/useScreenClock';

export interface TickerProps {
  read(now: number): string;
}

/** Text that follows the clock, for use inside a `Text`. Nothing else renders on a tick. */
export function Ticker({ read }: TickerProps): string {
  return useScreenClock(({ now }) => read(now));
}
