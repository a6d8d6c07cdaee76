import type { ReactElement } from 'react';

import { Touchable, type TouchableProps } from '@/components/layouts/Touchable';

interface Props extends TouchableProps {
  role: 'button' | 'checkbox' | 'radio' | 'switch';
  checked: boolean | undefined;
}

/** A pressable area that is one control to a screen reader and to the keyboard. */
export function Toggle({ checked, ...touchable }: Props): ReactElement {
  // react-native-web presses only buttons with the space bar.
  const spaceBar = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || touchable.role === 'button') return;
      event.preventDefault();
      touchable.onPress();
    },
  };
  return <Touchable repeats borderless aria-checked={checked} {...touchable} {...spaceBar} />;
}
