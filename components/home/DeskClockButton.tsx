import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/layouts/ThemedText';
import { Touchable } from '@/components/layouts/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useGoTo } from '@/hooks/useGoTo';
import { usePalette } from '@/hooks/usePalette';

export function DeskClockButton(): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  return (
    <Touchable
      borderless
      testID="open-desk-clock"
      onPress={() => goTo('Desk')}
      style={styles.target}
    >
      <View style={[styles.pill, { borderColor: usePalette().onBar }]}>
        <ThemedText
          variant="labelLarge"
          tone="onBar"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {t('desk.open')}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginRight: 12, borderRadius: 16 },
  pill: { paddingHorizontal: 12, paddingVertical: 5, borderWidth: 1, borderRadius: 16 },
  label: { fontSize: 14 },
});
