import type { ReactNode } from 'react';

export type Half = 'top' | 'bottom';

export interface FlapProps {
  half: Half;
  /** The flap turns once for each new value of this. */
  turn: string;
  children: ReactNode;
}

export const TURN_MS = 360;
export const PERSPECTIVE = 400;

/** Each half's angle at the start, the middle and the end of a turn. Edge-on, it is unseen. */
export const ANGLES: Record<Half, string[]> = {
  top: ['0deg', '-90deg', '-90deg'],
  bottom: ['90deg', '90deg', '0deg'],
};
