import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

import { ThemedText } from './ThemedText';

const OVERLAP = 56;

/** The card that follows it overlaps its lower edge. */
export function WelcomeBanner(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.banner, { paddingTop: top + 36, backgroundColor: usePalette().hero }]}>
      <ThemedText role="heading" variant="headlineLarge" tone="onHero" maxFontSizeMultiplier={1.5}>
        {t('appName')}
      </ThemedText>
      <ThemedText variant="bodyLarge" tone="onHero" style={styles.tagline}>
        {t('tagline')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingBottom: OVERLAP + 12,
    marginBottom: -OVERLAP,
    borderBottomLeftRadius: RADIUS.banner,
    borderBottomRightRadius: RADIUS.banner,
  },
  tagline: { textAlign: 'center' },
});
