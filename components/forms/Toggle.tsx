import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props {
  role: 'button' | 'checkbox' | 'radio' | 'switch';
  checked: boolean | undefined;
  onPress(): void;
  onFocus?(): void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactElement;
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
  return <TouchableRipple borderless aria-checked={checked} {...touchable} {...spaceBar} />;
}
