import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layouts/Page';
import { Caption } from '@/components/layouts/ThemedText';
import { Calculator } from '@/components/leaving/Calculator';
import { HideAmountsButton } from '@/components/navigation/HideAmountsButton';
import { MAX_WIDTH } from '@/constants/layout';
import { usePayoutForm } from '@/hooks/usePayoutForm';

export function LeavingScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, ...payout } = usePayoutForm();
  return (
    <Page title={t('screen.Leaving')} actions={<HideAmountsButton />} maxWidth={MAX_WIDTH.page}>
      <FormProvider {...form}>
        <Calculator {...payout} />
      </FormProvider>
      <Caption>{t('leaving.disclaimer')}</Caption>
    </Page>
  );
}
