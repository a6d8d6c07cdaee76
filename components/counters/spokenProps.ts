import type { ReactNode } from 'react';

export interface SpokenProps {
  read(now: number): string;
  children: ReactNode;
}

const SPOKEN_EVERY_MS = 10_000;

export const spokenInstant = (now: number): number => now - (now % SPOKEN_EVERY_MS);
