import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { HeadingProps } from './useHeadingFocus';

/** A new screen takes the focused button away. Its heading takes over, and so is read out. */
export function useHeadingFocus(): HeadingProps {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (document.activeElement === document.body) ref.current?.focus();
  }, []);
  return { ref, tabIndex: -1, style: { outlineStyle: 'solid', outlineWidth: 0 } };
}
