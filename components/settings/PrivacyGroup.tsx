import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/forms/Group';
import { SwitchRow } from '@/components/forms/ToggleRows';
import { Notice } from '@/components/layouts/Notice';
import { LinkRow } from '@/components/lists/LinkRow';
import { useAmounts } from '@/hooks/useAmounts';
import { useGoTo } from '@/hooks/useGoTo';
import { useNotifySwitch } from '@/hooks/useNotifySwitch';

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { hidden, toggleHidden } = useAmounts();
  const notify = useNotifySwitch();
  return (
    <Group flush legend={t('settings.display')}>
      <SwitchRow
        icon="eye-off-outline"
        title={t('action.hideAmounts')}
        caption={t('settings.hideCaption')}
        value={hidden}
        onChange={toggleHidden}
      />
      <SwitchRow
        icon="bell-outline"
        title={t('settings.notify')}
        caption={t('settings.notifyCaption')}
        value={notify.on}
        onChange={notify.set}
      />
      {notify.problem && <Notice role="alert" text={t(`settings.${notify.problem}`)} />}
      <LinkRow
        icon="chart-box-outline"
        title={t('settings.usage')}
        caption={t('settings.usageCaption')}
        onPress={() => goTo('About')}
      />
    </Group>
  );
}
