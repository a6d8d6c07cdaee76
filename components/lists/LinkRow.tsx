import type { ReactElement } from 'react';

import { chevron } from '@/components/layouts/Buttons';
import { Glyph } from '@/components/layouts/Glyph';
import { Touchable } from '@/components/layouts/Touchable';
import { usePalette } from '@/hooks/usePalette';

import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  /** Set when the row opens in place, and not on another screen. */
  expanded?: boolean;
  testID?: string;
  onPress(): unknown;
}

export function LinkRow({ expanded, testID, onPress, ...row }: Props): ReactElement {
  const { quiet } = usePalette();
  return (
    <Touchable
      repeats={expanded !== undefined}
      aria-expanded={expanded}
      testID={testID}
      onPress={onPress}
    >
      <RowContent {...row} after={<Glyph name={chevron(expanded)} color={quiet} />} />
    </Touchable>
  );
}
