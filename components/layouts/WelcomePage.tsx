import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS } from '@/constants/layout';
import { useHeadingFocus } from '@/hooks/useHeadingFocus';
import { usePalette } from '@/hooks/usePalette';

import { Card } from './Card';
import { Scroller } from './Scroller';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  /** Stands above the title. */
  progress?: ReactNode;
  /** Leaves more room for the card. */
  brief?: boolean;
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

const OVERLAP = 56;

/** A banner, and a card that overlaps its lower edge. */
export function WelcomePage({
  title,
  progress,
  brief,
  footer,
  testID,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const backgroundColor = usePalette().hero;
  const heading = useHeadingFocus();
  // It does not scroll, so the status bar's white always has this behind it.
  const behindStatusBar = (
    <View testID="behind-status-bar" style={{ height: top, backgroundColor }} />
  );
  const banner = (
    <View style={[styles.banner, { paddingTop: brief ? 12 : 36, backgroundColor }]}>
      <ThemedText
        role="heading"
        variant={brief ? 'titleLarge' : 'headlineLarge'}
        tone="onHero"
        maxFontSizeMultiplier={1.5}
      >
        {t('appName')}
      </ThemedText>
      {!brief && (
        <ThemedText variant="bodyLarge" tone="onHero" style={styles.tagline}>
          {t('tagline')}
        </ThemedText>
      )}
    </View>
  );
  return (
    <Scroller header={behindStatusBar} banner={banner} footer={footer} maxWidth={480}>
      <Card testID={testID} style={styles.card}>
        {progress}
        <View {...heading}>
          <ThemedText role="heading" aria-level={2} variant="titleLarge">
            {title}
          </ThemedText>
        </View>
        {children}
      </Card>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingBottom: OVERLAP - 4,
    marginBottom: -OVERLAP,
    borderBottomLeftRadius: RADIUS.banner,
    borderBottomRightRadius: RADIUS.banner,
  },
  tagline: { textAlign: 'center', paddingBottom: GUTTER },
  card: { gap: GUTTER },
});
