import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

// React Native has no `inert` prop; react-native-web passes it to the browser.
const UNREACHABLE = { inert: true, 'aria-hidden': true };

/** Takes its children away from screen readers and the keyboard. */
export function Inert({ when = true, ...view }: ViewProps & { when?: boolean }): ReactElement {
  return <View {...view} {...(when && UNREACHABLE)} />;
}
