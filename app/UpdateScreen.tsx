import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layouts/Card';
import { Scroller } from '@/components/layouts/Scroller';
import { ThemedText } from '@/components/layouts/ThemedText';
import { WelcomeBanner } from '@/components/layouts/WelcomeBanner';

export function UpdateScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Scroller banner={<WelcomeBanner />}>
      <Card>
        <ThemedText role="heading" aria-level={2} variant="titleLarge">
          {t('storage.newerTitle')}
        </ThemedText>
        <ThemedText>{t('storage.newerBody')}</ThemedText>
      </Card>
    </Scroller>
  );
}
