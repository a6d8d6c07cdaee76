import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function useSetting(
  event: 'reduceMotionChanged' | 'screenReaderChanged',
  read: () => Promise<boolean>,
): boolean | null {
  const [enabled, setEnabled] = useState<boolean | null>(null);
  useEffect(() => {
    void read().then(setEnabled);
    const subscription = AccessibilityInfo.addEventListener(event, setEnabled);
    return () => subscription?.remove();
  }, [event, read]);
  return enabled;
}

const readReduceMotion = (): Promise<boolean> => AccessibilityInfo.isReduceMotionEnabled();

// A browser cannot tell, and react-native-web always answers yes.
const readScreenReader = async (): Promise<boolean> =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

/** False until the system has said that motion is welcome. */
export function useMotion(): boolean {
  return useSetting('reduceMotionChanged', readReduceMotion) === false;
}

export function useScreenReader(): boolean {
  return useSetting('screenReaderChanged', readScreenReader) === true;
}

/** Has a phone's screen reader say a text when it appears. A browser follows the text's role. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
