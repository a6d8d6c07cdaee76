import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentBoxes } from '@/components/forms/ConsentBoxes';
import { Group } from '@/components/forms/Group';
import { Copy } from '@/components/layouts/Copy';
import { Page } from '@/components/layouts/Pages';
import { useConsent } from '@/hooks/useConsent';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const consent = useConsent();
  const section = (topic: 'device' | 'limits' | 'fonts'): ReactElement => (
    <Group legend={t(`about.${topic}`)}>
      <Copy>{t(`about.${topic}Text`)}</Copy>
    </Group>
  );
  return (
    <Page title={t('screen.About')}>
      {section('device')}
      <Group legend={t('settings.usage')}>
        <ConsentBoxes {...consent} />
      </Group>
      {section('limits')}
      {section('fonts')}
    </Page>
  );
}
