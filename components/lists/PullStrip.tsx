import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

export interface PullStripProps {
  onPull(distance: number, pushBack: () => void): void;
  children: ReactNode;
}

/** Scrolls sideways, and comes to rest at either end. */
export function PullStrip({ onPull, children }: PullStripProps): ReactElement {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        onPull(nativeEvent.contentOffset.x, () => strip.current?.scrollTo({ x: 0 }))
      }
    >
      {children}
    </ScrollView>
  );
}
