import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back; in a browser, Escape. */
export function useBackKey(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
