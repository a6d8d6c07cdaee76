import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ButtonRow, TextButton } from '@/components/layouts/Buttons';
import { Scroller } from '@/components/layouts/Scroller';
import { Header } from '@/components/navigation/Header';
import type { FormActions } from '@/hooks/useFormActions';
import { useKeys } from '@/hooks/useKeys';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { confirm } from '@/stores/prompts';

interface Props<Text extends FieldValues, Value> extends FormActions<Text, Value> {
  title: string;
  /** What must be seen before saving. It stays in view with the buttons. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A part of its own, so that the first key does not draw the whole form again. */
function UnsavedChangesGuard({ isFinished }: { isFinished(): boolean }): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('discard.title'),
      body: t('discard.body'),
      confirmLabel: t('discard.confirm'),
    };
    if (isFinished() || (await confirm(question))) navigation.dispatch(data.action);
  });
  return null;
}

/** A form. Every way out but Save asks about unsaved changes. */
export function FormPage<Text extends FieldValues, Value>(props: Props<Text, Value>): ReactElement {
  const { title, form, save, isFinished, summary, children } = props;
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  useKeys({ Escape: goBack });
  const footer = (
    <>
      {summary}
      <ButtonRow>
        <TextButton label={t('action.cancel')} onPress={goBack} />
        <TextButton filled label={t('action.save')} onPress={save} />
      </ButtonRow>
    </>
  );
  return (
    <FormProvider {...form}>
      <UnsavedChangesGuard isFinished={isFinished} />
      <Scroller header={<Header title={title} onBack={goBack} />} footer={footer}>
        {children}
      </Scroller>
    </FormProvider>
  );
}
