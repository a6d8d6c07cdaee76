import { type ComponentProps, type ReactElement, useRef } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { ignoreRepeat } from './RepeatGuard';

export interface TouchableProps extends Omit<ComponentProps<typeof TouchableRipple>, 'onPress'> {
  /** While a promise that it returned is pending, further presses are ignored. */
  onPress(): unknown;
  /** It leaves the screen in place, as a chip or a switch does, so it may be pressed at any pace. */
  repeats?: boolean;
}

/** Everything that can be pressed, so that one guard against double taps serves all. */
export function Touchable({ onPress, repeats = false, ...ripple }: TouchableProps): ReactElement {
  const busy = useRef(false);
  async function pressOnce(): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    ignoreRepeat();
    try {
      await onPress();
    } finally {
      busy.current = false;
    }
  }
  return (
    <TouchableRipple role="button" onPress={repeats ? () => onPress() : pressOnce} {...ripple} />
  );
}
