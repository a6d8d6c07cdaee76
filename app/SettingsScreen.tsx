import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layouts/Page';
import { DataGroup } from '@/components/settings/DataGroup';
import { PrivacyGroup } from '@/components/settings/PrivacyGroup';
import { ThemeGroup } from '@/components/settings/ThemeGroup';
import { WorkGroup } from '@/components/settings/WorkGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('screen.Settings')}>
      <WorkGroup />
      <ThemeGroup />
      <PrivacyGroup />
      <DataGroup />
    </Page>
  );
}
