import type { ReactElement } from 'react';

import { useEachSecond } from '@/hooks/useScreenClock';

import { FlipCard } from './FlipCard';
import { type FlipRowProps, piecesOf } from './flipCards';
import { FlipMark } from './FlipMark';

export function FlipRow({ read, turns, size, color }: FlipRowProps): ReactElement[] {
  const look = { size, color };
  // Keyed from the right, so that a new leading digit leaves the other cards alone.
  return piecesOf(useEachSecond(read)).map((piece, index, { length }) =>
    /\d/.test(piece) ? (
      <FlipCard key={length - index} digit={piece} turns={turns} {...look} />
    ) : (
      <FlipMark key={length - index} text={piece} {...look} />
    ),
  );
}
