import { Animated } from 'react-native';

/** Paper always asks for the native driver, which a browser lacks and warns about. */
export function chooseAnimationDriver(): void {
  const { timing } = Animated;
  const inScript: typeof timing = (value, config) =>
    timing(value, { ...config, useNativeDriver: false });
  Object.assign(Animated, { timing: inScript });
}
