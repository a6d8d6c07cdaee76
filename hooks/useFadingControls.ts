import { useCallback, useEffect, useRef, useState } from 'react';

import { useScreenReader } from './useAccessibility';

const SHOWN_FOR_MS = 6_000;

/** Controls that show at first and after each `reveal`, and always under a screen reader. */
export function useFadingControls(): { shown: boolean; reveal(): void } {
  const screenReader = useScreenReader();
  const [shown, setShown] = useState(true);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const fadeLater = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setShown(false), SHOWN_FOR_MS);
  }, []);
  useEffect(() => {
    fadeLater();
    return () => clearTimeout(timer.current);
  }, [fadeLater]);

  return {
    shown: shown || screenReader,
    reveal() {
      setShown(true);
      fadeLater();
    },
  };
}
