import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { NOT_DOWNLOADED } from '@/components/layouts/deferred';
import { ThemedText } from '@/components/layouts/ThemedText';
import { WelcomePage } from '@/components/layouts/WelcomePage';
import { saveBackup } from '@/stores/backups';
import { useSaved } from '@/stores/saved';
import { askAndEraseAll } from '@/stores/startingOver';

export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const hasData = useSaved(({ status }) => status === 'ready');
  const offline = error === NOT_DOWNLOADED;
  return (
    <WelcomePage title={t('crash.title')}>
      <ThemedText>{t(offline ? 'crash.offline' : 'crash.body')}</ThemedText>
      <ButtonRow stacked>
        <TextButton filled label={t('action.retry')} onPress={resetErrorBoundary} />
        {hasData && (
          <TextButton label={t('backup.save')} testID="backup-save" onPress={saveBackup} />
        )}
        {!offline && (
          <TextButton tone="error" label={t('settings.deleteAll')} onPress={askAndEraseAll} />
        )}
      </ButtonRow>
    </WelcomePage>
  );
}
