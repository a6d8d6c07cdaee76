import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';

export type HeadingProps = ViewProps & { ref?: Ref<View> };

/** For the view around a screen's heading. A phone moves its screen reader there by itself. */
export const useHeadingFocus = (): HeadingProps => ({});
