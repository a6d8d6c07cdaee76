import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/layouts/Notice';
import { useGoTo } from '@/hooks/useGoTo';
import { useStorageAtRisk } from '@/hooks/useStorageAtRisk';
import { savePreferences } from '@/stores/preferences';
import { useReady } from '@/stores/saved';

/** Each is made once, and is gone for good when dismissed. */
export function Offers(): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const offersHours = useReady(
    ({ data: { profile } }) => !profile.workweek && !profile.workweekOfferDismissed,
  );
  return (
    <>
      {offersHours && (
        <Notice
          compact
          kind="info"
          icon="clock-outline"
          text={t('workweek.offer')}
          actions={[{ label: t('workweek.setUp'), onPress: () => goTo('Workweek') }]}
          onDismiss={() => savePreferences({ workweekOfferDismissed: true })}
        />
      )}
      {useStorageAtRisk() && (
        <Notice
          compact
          kind="info"
          text={t('web.storageRisk')}
          actions={[{ label: t('web.howToKeep'), onPress: () => goTo('About') }]}
          onDismiss={() => savePreferences({ storageRiskDismissed: true })}
        />
      )}
    </>
  );
}
