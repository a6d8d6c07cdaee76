import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewBuild } from '@/stores/newBuild';

import { Notice } from './Notice';

export function NewBuildNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { restart } = useNewBuild();
  return (
    restart && (
      <Notice
        compact
        kind="info"
        icon="update"
        text={t('web.newBuild')}
        actions={[{ label: t('web.restart'), onPress: restart }]}
      />
    )
  );
}
