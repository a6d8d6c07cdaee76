import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ConsentBoxes } from '@/components/forms/ConsentBoxes';
import { Group } from '@/components/forms/Group';
import { Page } from '@/components/layouts/Page';
import { ThemedText } from '@/components/layouts/ThemedText';
import { useConsent } from '@/hooks/useConsent';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const consent = useConsent();
  const section = (topic: 'device' | 'install' | 'limits' | 'fonts'): ReactElement => (
    <Group legend={t(`about.${topic}`)}>
      <ThemedText>{t(`about.${topic}Text`)}</ThemedText>
    </Group>
  );
  return (
    <Page title={t('screen.About')}>
      {section('device')}
      {Platform.OS === 'web' && section('install')}
      <Group legend={t('settings.usage')}>
        <ConsentBoxes {...consent} />
      </Group>
      {section('limits')}
      {section('fonts')}
    </Page>
  );
}
