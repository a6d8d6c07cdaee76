import { type CSSProperties, type ReactElement, useRef } from 'react';

import { useDrawEachSecond } from '@/hooks/useScreenClock';

import { spokenInstant, type SpokenProps } from './spokenProps';

export function Spoken({ read, children }: SpokenProps): ReactElement {
  const figure = useRef<HTMLDivElement>(null);
  const spoken = useRef({ instant: NaN, read });
  useDrawEachSecond((now) => {
    const instant = spokenInstant(now);
    if (instant === spoken.current.instant && read === spoken.current.read) return;
    spoken.current = { instant, read };
    figure.current?.setAttribute('aria-label', read(instant));
  });
  return (
    // A browser reads the label of an image, but not of plain text.
    <div ref={figure} role="img">
      <div aria-hidden style={column}>
        {children}
      </div>
    </div>
  );
}

const column: CSSProperties = { display: 'flex', flexDirection: 'column' };
