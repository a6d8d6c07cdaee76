import { LINE_HEIGHT, WIDTHS } from './digitSize';

export interface FlipLook {
  size: number;
  color: string;
}

export interface FlipRowProps extends FlipLook {
  read(now: number): string;
  turns: boolean;
  /** For small cards beside large ones: whether those turn now, so that these need not. */
  yieldsAt?(now: number): boolean;
}

export const TURN_MS = 360;

/** The eye stands back in step with the size, so that every card turns alike. */
export const perspectiveFor = (size: number): number => size * 9;

/** Each digit, which gets a card, and each run of text between. */
export const piecesOf = (text: string): string[] => text.match(/\d|\D+/g) ?? [];

const GAP = 0.06;

// Even, so that the two halves meet on a whole point.
export const cardHeight = (size: number): number => 2 * Math.round((size * LINE_HEIGHT) / 2);

export function cardShape(size: number): {
  box: Record<'width' | 'height' | 'marginLeft' | 'marginRight', number>;
  radius: number;
  hinge: number;
} {
  const margin = (size * GAP) / 2;
  return {
    box: {
      width: size * (WIDTHS.flip.digit - GAP),
      height: cardHeight(size),
      marginLeft: margin,
      marginRight: margin,
    },
    radius: size / 9,
    hinge: Math.round(size / 56),
  };
}
