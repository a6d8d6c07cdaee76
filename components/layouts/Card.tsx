import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_GAP, CARD_PADDING, RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

export function Card({ style, ...view }: ViewProps): ReactElement {
  const { card, rule } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: card, borderColor: rule }, style]} {...view} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: CARD_PADDING, gap: CARD_GAP },
});
