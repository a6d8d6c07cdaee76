import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/forms/Group';
import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { LinkRow } from '@/components/lists/LinkRow';
import { useGoTo } from '@/hooks/useGoTo';
import { useHasSetAsideCopies } from '@/hooks/useHasSetAsideCopies';
import { restoreBackup, saveBackup, saveSetAsideCopies } from '@/stores/backups';
import { askAboutNewJob, askAndEraseAll } from '@/stores/startingOver';

export function DataGroup(): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const hasCopies = useHasSetAsideCopies();
  return (
    <>
      <Group flush legend={t('settings.data')}>
        <LinkRow
          icon="tray-arrow-down"
          title={t('backup.save')}
          caption={t('backup.saveCaption')}
          testID="backup-save"
          onPress={saveBackup}
        />
        <LinkRow
          icon="backup-restore"
          title={t('backup.restore')}
          testID="backup-restore"
          onPress={async () => (await restoreBackup()) && goTo('Home')}
        />
        {hasCopies && (
          <LinkRow
            icon="file-alert-outline"
            title={t('backup.setAside')}
            caption={t('backup.setAsideCaption')}
            onPress={saveSetAsideCopies}
          />
        )}
        <LinkRow
          icon="briefcase-plus-outline"
          title={t('newJob.row')}
          caption={t('newJob.caption')}
          onPress={async () => (await askAboutNewJob()) && goTo('NewJob')}
        />
      </Group>
      <ButtonRow>
        <TextButton tone="error" label={t('settings.deleteAll')} onPress={askAndEraseAll} />
      </ButtonRow>
    </>
  );
}
