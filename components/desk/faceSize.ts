export interface FaceSize {
  width: number;
  height: number;
  /** The size of a label. */
  words: number;
}

export function faceSize(width: number, height: number): FaceSize {
  const words = Math.min(Math.max(width, height) / 44, Math.min(width, height) / 17);
  return { width, height, words: Math.round(Math.max(words, 12)) };
}
