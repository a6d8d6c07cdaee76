import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { save } from '@/stores/ledger';
import { loadAndOpen } from '@/stores/lifecycle';
import { useSaved } from '@/stores/saved';

import { ButtonRow, TextButton } from './Buttons';
import { Notice } from './Notice';

/** Says that a read or a write failed, and offers it again. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const fault = useSaved((saved) => {
    if (saved.status === 'unreadable') return 'readFailed';
    return saved.status === 'ready' && saved.saveFailed ? 'saveFailed' : null;
  });
  if (!fault) return null;
  return (
    <Notice role="alert" text={t(`storage.${fault}`)}>
      <ButtonRow>
        <TextButton
          tone="onWarning"
          label={t('action.retry')}
          onPress={fault === 'saveFailed' ? save : loadAndOpen}
        />
      </ButtonRow>
    </Notice>
  );
}
