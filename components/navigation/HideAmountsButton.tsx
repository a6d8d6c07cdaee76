import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/layouts/Buttons';
import { useAmounts } from '@/hooks/useAmounts';

export function HideAmountsButton(): ReactElement {
  const { t } = useTranslation();
  const { hidden, toggleHidden } = useAmounts();
  return (
    <IconAction
      repeats
      icon={hidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(hidden ? 'action.showAmounts' : 'action.hideAmounts')}
      testID="hide-amounts"
      onPress={toggleHidden}
    />
  );
}
