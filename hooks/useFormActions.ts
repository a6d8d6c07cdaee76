import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirm, type Question, toast } from '@/stores/prompts';

import { useGoTo } from './useGoTo';

export interface FormActions {
  save(): void;
  cancel(): void;
}

/**
 * Save and Cancel for a form. `submit` resolves to whether the change reached storage.
 * Where `questionFor` has something to ask first, a no keeps the form open.
 */
export function useFormActions<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  parent: 'History' | 'Settings',
  submit: (values: Output) => Promise<boolean>,
  questionFor?: (values: Output) => Question | null,
): FormActions {
  const { t } = useTranslation();
  const goTo = useGoTo();
  // A second tap must not submit again before the form has closed.
  const saving = useRef(false);

  return {
    async save() {
      if (saving.current) return;
      saving.current = true;
      await form.handleSubmit(async (values) => {
        const question = questionFor?.(values);
        if (question && !(await confirm(question))) return;
        // The change is in memory at once, and the next screen tells of a failed write.
        const stored = submit(values);
        goTo(parent);
        if (await stored) toast(t('storage.saved'));
      })();
      saving.current = false;
    },
    async cancel() {
      const question = {
        title: t('discard.title'),
        body: t('discard.body'),
        confirmLabel: t('discard.confirm'),
      };
      // Reading `isDirty` would draw the whole form again on the first key.
      const untouched =
        JSON.stringify(form.getValues()) === JSON.stringify(form.formState.defaultValues);
      if (untouched || (await confirm(question))) goTo(parent);
    },
  };
}
