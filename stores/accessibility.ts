import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

/** Nothing moves until the system has said that motion is welcome. */
export const useSystemAccess = create(() => ({ reduceMotion: true, screenReader: false }));

/** Once for the whole app: of several listeners, react-native-web can remove only the last. */
export function watchSystemAccess(): () => void {
  const setMotion = (reduceMotion: boolean): void => useSystemAccess.setState({ reduceMotion });
  const setReader = (screenReader: boolean): void => useSystemAccess.setState({ screenReader });
  void AccessibilityInfo.isReduceMotionEnabled().then(setMotion);
  // A browser cannot tell, and react-native-web always answers yes.
  if (Platform.OS !== 'web') void AccessibilityInfo.isScreenReaderEnabled().then(setReader);
  const subscriptions = [
    AccessibilityInfo.addEventListener('reduceMotionChanged', setMotion),
    AccessibilityInfo.addEventListener('screenReaderChanged', setReader),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
