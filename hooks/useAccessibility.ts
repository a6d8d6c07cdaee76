import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSystemAccess } from '@/stores/accessibility';

export function useMotion(): boolean {
  return useSystemAccess(({ reduceMotion }) => !reduceMotion);
}

export function useScreenReader(): boolean {
  return useSystemAccess(({ screenReader }) => screenReader);
}

/** Has a phone's screen reader say a text when it appears. A browser follows the text's role. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
