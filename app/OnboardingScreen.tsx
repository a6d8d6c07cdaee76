import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Progress } from '@/components/counters/Progress';
import { ConsentBoxes } from '@/components/forms/ConsentBoxes';
import { DateField } from '@/components/forms/DateField';
import { PayAmountFields, PayTypeField } from '@/components/forms/PayFields';
import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { Card } from '@/components/layouts/Card';
import { Scroller } from '@/components/layouts/Scroller';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { WelcomeBanner } from '@/components/layouts/WelcomeBanner';
import { GUTTER } from '@/constants/layout';
import { useBackKey } from '@/hooks/useBackKey';
import { STEPS, useOnboarding } from '@/hooks/useOnboarding';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, step, minimumWageDay, next, back } = useOnboarding();
  useBackKey(back);
  const number = STEPS.indexOf(step) + 1;
  const position = t('onboarding.step', { step: number, steps: STEPS.length });

  const buttons = (
    <ButtonRow>
      {back && <TextButton label={t('action.back')} onPress={back} />}
      <TextButton
        filled
        testID="next"
        label={t(step === 'consent' ? 'action.start' : 'action.next')}
        onPress={next}
      />
    </ButtonRow>
  );
  return (
    <Scroller banner={<WelcomeBanner />} footer={buttons} maxWidth={480} step={step}>
      <Card testID="onboarding" style={{ gap: GUTTER }}>
        <Progress label={position} percent={(number / STEPS.length) * 100} />
        <ThemedText role="heading" aria-level={2} aria-live="polite" variant="titleLarge">
          {t(`onboarding.${step}`)}
        </ThemedText>
        <FormProvider {...form}>
          {step === 'payType' && <PayTypeField />}
          {step === 'startDate' && (
            <DateField
              name="startDate"
              label={t('field.startDate')}
              help={t('onboarding.startDateHelp')}
              testID="start-date"
            />
          )}
          {step === 'amount' && (
            <>
              <PayAmountFields day={minimumWageDay} onSubmit={next} />
              <Caption>{t('onboarding.amountHelp')}</Caption>
            </>
          )}
          {step === 'consent' && (
            <Controller
              name="consent"
              render={({ field }) => <ConsentBoxes value={field.value} onChange={field.onChange} />}
            />
          )}
        </FormProvider>
      </Card>
    </Scroller>
  );
}
