import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

import { Glyph, type GlyphName } from './Glyph';
import { ThemedText } from './ThemedText';

interface Props extends Pick<ViewProps, 'testID' | 'role'> {
  text: string;
  title?: string;
  kind?: 'info' | 'warning';
  icon?: GlyphName;
  children?: ReactNode;
}

export function Notice({
  text,
  title,
  kind = 'warning',
  icon,
  children,
  ...view
}: Props): ReactElement {
  const palette = usePalette();
  const warns = kind === 'warning';
  const tone = warns ? 'onWarning' : 'onSoft';
  return (
    <View
      style={[styles.notice, { backgroundColor: warns ? palette.warning : palette.soft }]}
      {...view}
    >
      <Glyph
        name={icon ?? (warns ? 'alert-circle-outline' : 'information-outline')}
        color={palette[tone]}
        size={20}
      />
      <View style={styles.words}>
        {title !== undefined && (
          <ThemedText variant="titleSmall" tone={tone}>
            {title}
          </ThemedText>
        )}
        <ThemedText tone={tone}>{text}</ThemedText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS.row },
  words: { flex: 1, gap: 4 },
});
