import type { ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { Glyph } from '@/components/layouts/Glyph';
import { usePalette } from '@/hooks/usePalette';

import { RowContent, type RowProps } from './RowContent';

interface Props extends RowProps {
  /** Set when the row opens in place, and not on another screen. */
  expanded?: boolean;
  onPress(): void;
}

export function LinkRow({ expanded, onPress, ...row }: Props): ReactElement {
  const { quiet } = usePalette();
  const direction = expanded === undefined ? 'right' : expanded ? 'up' : 'down';
  return (
    <TouchableRipple role="button" aria-expanded={expanded} onPress={onPress}>
      <RowContent {...row} after={<Glyph name={`chevron-${direction}`} color={quiet} />} />
    </TouchableRipple>
  );
}
