import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toast } from '@/stores/prompts';

import { useStack } from './useGoTo';
import type { Form } from './useSchemaForm';

/** Closes the form without a question, and opens another in its place. */
type HandOver = ReturnType<typeof useStack>['replace'];

export interface FormActions<Text extends FieldValues, Value> {
  form: Form<Text, Value>;
  save(): Promise<void>;
  /** Once it is, the form closes without a question. */
  isFinished(): boolean;
  handOver: HandOver;
}

/** `stored` resolves to whether the change reached storage. */
type Finish = (stored: Promise<boolean> | null) => void;

/** `submit` asks whatever it must, and calls `finish` unless the form is to stay open. */
export function useFormActions<Text extends FieldValues, Value>(
  form: Form<Text, Value>,
  submit: (value: Value, finish: Finish, handOver: HandOver) => void | Promise<void>,
): FormActions<Text, Value> {
  const { t } = useTranslation();
  const navigation = useStack();
  const stage = useRef<'open' | 'saving' | 'finished'>('open');
  const isFinished = (): boolean => stage.current === 'finished';

  const handOver: HandOver = (...route) => {
    stage.current = 'finished';
    navigation.replace(...route);
  };

  // The change is in memory at once, and the next screen tells of a failed write.
  const finish: Finish = async (stored) => {
    if (!isFinished()) {
      stage.current = 'finished';
      navigation.goBack();
    }
    if (!stored) toast(t('storage.nothingToSave'));
    else if (await stored) toast(t('storage.saved'));
  };

  return {
    form,
    isFinished,
    async save() {
      if (stage.current !== 'open') return;
      stage.current = 'saving';
      await form.handleSubmit((value) => submit(value, finish, handOver))();
      if (!isFinished()) stage.current = 'open';
    },
    handOver,
  };
}
