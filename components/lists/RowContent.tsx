import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/layouts/Glyph';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

export interface RowProps {
  icon?: GlyphName;
  title: string;
  caption?: string;
}

/** An icon, a title over a caption, and whatever stands before and after them. */
export function RowContent(
  props: RowProps & { before?: ReactNode; after?: ReactNode },
): ReactElement {
  const { icon, title, caption, before, after } = props;
  const { primary } = usePalette();
  const cramped = useCramped();
  return (
    <View style={[styles.row, cramped && styles.tight]}>
      {before}
      {icon && !cramped && <Glyph name={icon} color={primary} />}
      <View style={styles.words}>
        <ThemedText variant="labelLarge">{title}</ThemedText>
        {caption !== undefined && <Caption>{caption}</Caption>}
      </View>
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  tight: { gap: 6, paddingHorizontal: 10 },
  words: { flex: 1, gap: 2 },
});
