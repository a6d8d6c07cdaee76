import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewBuildNotice } from '@/components/layouts/NewBuildNotice';
import { ThemedText } from '@/components/layouts/ThemedText';
import { WelcomePage } from '@/components/layouts/WelcomePage';

export function UpdateScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WelcomePage title={t('storage.newerTitle')}>
      <ThemedText>{t('storage.newerBody')}</ThemedText>
      <NewBuildNotice />
    </WelcomePage>
  );
}
