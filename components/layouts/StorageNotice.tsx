import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceAll, save } from '@/stores/ledger';
import { loadAndOpen } from '@/stores/lifecycle';
import { useSaved } from '@/stores/saved';

import { Notice } from './Notice';

/** Says that a read or a write failed, and offers it again. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const unreadable = useSaved((saved) => (saved.status === 'unreadable' ? saved : null));
  const saveFailed = useSaved((saved) => saved.status === 'ready' && saved.saveFailed);
  if (!unreadable && !saveFailed) return null;
  const rest = unreadable?.rest;
  return (
    <Notice
      role="alert"
      text={t(saveFailed ? 'storage.saveFailed' : 'storage.readFailed')}
      actions={[
        { label: t('action.retry'), onPress: saveFailed ? save : loadAndOpen },
        ...(rest ? [{ label: t('storage.openRest'), onPress: () => replaceAll(rest) }] : []),
      ]}
    />
  );
}
