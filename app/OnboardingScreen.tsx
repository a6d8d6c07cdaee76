import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Progress } from '@/components/counters/Progress';
import { ConsentBoxes } from '@/components/forms/ConsentBoxes';
import { PayAmountFields, PayTypeField } from '@/components/forms/PayFields';
import { PayWarnings } from '@/components/forms/PayWarnings';
import { PickerField } from '@/components/forms/PickerField';
import { ButtonRow, TextButton, TextLink } from '@/components/layouts/Buttons';
import { Caption } from '@/components/layouts/ThemedText';
import { WelcomePage } from '@/components/layouts/WelcomePage';
import { useAnnouncement } from '@/hooks/useAccessibility';
import { useKeys } from '@/hooks/useKeys';
import { STEPS, useOnboarding } from '@/hooks/useOnboarding';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import type { Routes } from '@/models/routes';
import { restoreBackup } from '@/stores/backups';

export function OnboardingScreen({
  navigation,
  route,
}: NativeStackScreenProps<Routes, 'Welcome' | 'NewJob'>): ReactElement {
  const { t } = useTranslation();
  const steps = STEPS[route.name];
  const index = route.params?.step ?? 0;
  const step = steps[index]!;
  const { form, wageDay, next } = useOnboarding(route.name, index);
  const isFirstScreen = route.name === 'Welcome' && index === 0;
  const title = t(`onboarding.${step}`);
  const position = t('onboarding.step', { step: index + 1, steps: steps.length });
  useAnnouncement(`${position}. ${title}`);
  useKeys(isFirstScreen ? {} : { Escape: navigation.goBack });
  useUnloadWarning(index > 1);

  const footer = (
    <>
      {step === 'amount' && <PayWarnings day={wageDay} />}
      <ButtonRow>
        {!isFirstScreen && (
          <TextButton
            label={t(index > 0 ? 'action.back' : 'action.cancel')}
            onPress={navigation.goBack}
          />
        )}
        <TextButton
          filled
          testID="next"
          label={t(index + 1 < steps.length ? 'action.next' : 'action.start')}
          onPress={next}
        />
      </ButtonRow>
    </>
  );
  return (
    <FormProvider {...form}>
      <WelcomePage
        testID="onboarding"
        title={title}
        brief={!isFirstScreen}
        progress={<Progress label={position} percent={((index + 1) / steps.length) * 100} />}
        footer={footer}
      >
        {step === 'payType' && <PayTypeField />}
        {isFirstScreen && (
          <TextLink label={t('backup.restore')} testID="backup-restore" onPress={restoreBackup} />
        )}
        {step === 'startDate' && (
          <PickerField
            name="startDate"
            label={t('field.startDate')}
            help={t('onboarding.startDateHelp')}
            testID="start-date"
          />
        )}
        {step === 'amount' && (
          <>
            <PayAmountFields autoFocus day={wageDay} onSubmit={next} />
            <Caption>{t('onboarding.amountHelp')}</Caption>
          </>
        )}
        {step === 'consent' && (
          <Controller
            name="consent"
            render={({ field }) => <ConsentBoxes value={field.value} onChange={field.onChange} />}
          />
        )}
      </WelcomePage>
    </FormProvider>
  );
}
