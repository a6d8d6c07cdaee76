import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/layouts/Glyph';
import { ThemedText } from '@/components/layouts/ThemedText';
import { paydayWords } from '@/format/workday';
import { usePalette } from '@/hooks/usePalette';

export function PaydayChip({ daysLeft }: { daysLeft: number }): ReactElement {
  const palette = usePalette();
  const festive = daysLeft === 0;
  const tone = festive ? 'onWarning' : 'onSoft';
  return (
    <View
      style={[
        styles.chip,
        festive && styles.festive,
        { backgroundColor: festive ? palette.warning : palette.soft },
      ]}
    >
      <Glyph
        name={festive ? 'party-popper' : 'calendar-check-outline'}
        color={palette[tone]}
        size={festive ? 20 : 16}
      />
      <ThemedText
        variant={festive ? 'titleSmall' : 'labelMedium'}
        tone={tone}
        testID="payday-countdown"
        style={styles.words}
      >
        {paydayWords(daysLeft)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
  },
  festive: { paddingVertical: 5 },
  words: { flexShrink: 1 },
});
