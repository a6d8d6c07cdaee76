import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirm, toast } from '@/stores/prompts';

import { useGoTo } from './useGoTo';

export interface FormActions {
  save(): void;
  cancel(): void;
}

/**
 * Save and Cancel for a form. `submit` resolves to whether the change reached storage,
 * or to 'declined' when the user said no to a question, which keeps the form open.
 */
export function useFormActions<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  parent: 'History' | 'Settings',
  submit: (values: Output) => Promise<boolean | 'declined'>,
): FormActions {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { isDirty } = form.formState;
  // A second tap must not submit again while storage answers the first.
  const saving = useRef(false);

  return {
    async save() {
      if (saving.current) return;
      saving.current = true;
      await form.handleSubmit(async (values) => {
        const outcome = await submit(values);
        if (outcome === 'declined') return;
        if (outcome) toast(t('storage.saved'));
        goTo(parent);
      })();
      saving.current = false;
    },
    async cancel() {
      const question = {
        title: t('discard.title'),
        body: t('discard.body'),
        confirmLabel: t('discard.confirm'),
      };
      if (!isDirty || (await confirm(question))) goTo(parent);
    },
  };
}
