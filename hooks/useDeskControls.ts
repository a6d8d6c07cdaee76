import { useEffect, useState } from 'react';

import type { ThemeName } from '@/constants/themes';
import { savePreferences } from '@/stores/edits';

import { useScreenReader } from './useAccessibility';
import { usePalette } from './usePalette';

const SHOWN_FOR_MS = 6_000;

const NEXT_THEME: Record<ThemeName, ThemeName> = {
  passbook: 'deskclock',
  deskclock: 'flip',
  flip: 'passbook',
};

export interface DeskControlsState {
  shown: boolean;
  dimmed: boolean;
  keepOn: boolean;
  reveal(): void;
  nextTheme(): void;
  toggleDimmed(): void;
  toggleKeepOn(): void;
}

export function useDeskControls(): DeskControlsState {
  const { name } = usePalette();
  const screenReader = useScreenReader();
  const [dimmed, setDimmed] = useState(false);
  const [keepOn, setKeepOn] = useState(false);
  // Counts the touches since the controls last faded; each one restarts the wait.
  const [touches, setTouches] = useState(1);

  useEffect(() => {
    if (touches === 0) return;
    const timer = setTimeout(() => setTouches(0), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [touches]);

  return {
    shown: touches > 0 || screenReader,
    dimmed,
    keepOn,
    reveal: () => setTouches((count) => count + 1),
    nextTheme: () => void savePreferences({ theme: NEXT_THEME[name] }),
    toggleDimmed: () => setDimmed(!dimmed),
    toggleKeepOn: () => setKeepOn(!keepOn),
  };
}
