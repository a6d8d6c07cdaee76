import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layouts/Card';
import { ThemedText } from '@/components/layouts/ThemedText';
import { GUTTER, RADIUS } from '@/constants/layout';

interface Props {
  legend: string;
  /** For rows that bring their own padding. */
  flush?: boolean;
  /** For lines of text. */
  dense?: boolean;
  children: ReactNode;
}

export function Group({ legend, flush, dense, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <ThemedText
        role="heading"
        aria-level={2}
        variant="titleSmall"
        tone="primary"
        style={styles.legend}
      >
        {legend}
      </ThemedText>
      <Card style={[styles.outline, flush && styles.flush, dense && styles.dense]}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  legend: { paddingHorizontal: 4 },
  outline: { padding: GUTTER, gap: GUTTER, borderRadius: RADIUS.row },
  dense: { gap: 10 },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
});
