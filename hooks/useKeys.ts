export type Keys = Partial<Record<'Escape' | 'ArrowLeft' | 'ArrowRight', () => void>>;

/** Keys that act on the whole screen, in a browser. Android's Back is the navigator's. */
export function useKeys(_keys: Keys): void {}
