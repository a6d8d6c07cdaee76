import type { ReactElement } from 'react';

import type { PullStripProps } from './PullStrip';

/** One element, styled in `index.html`: a `ScrollView` for each row makes a list slow to open. */
export function PullStrip({ onPull, children }: PullStripProps): ReactElement {
  return (
    <div
      className="pull-strip"
      onScroll={({ currentTarget: strip }) =>
        onPull(strip.scrollLeft, () => strip.scrollTo({ left: 0, behavior: 'smooth' }))
      }
    >
      {children}
    </div>
  );
}
