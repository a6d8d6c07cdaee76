import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

export type Form<Text extends FieldValues, Value> = UseFormReturn<Text, unknown, Value>;

/** A form whose text a schema turns into its value. */
export function useSchemaForm<Text extends FieldValues, Value>(
  schema: v.GenericSchema<Text, Value>,
  text: Text,
  mode: 'onSubmit' | 'onChange' = 'onSubmit',
): Form<Text, Value> {
  const form = useForm<Text, unknown, Value>({
    resolver: valibotResolver(schema),
    defaultValues: text as DefaultValues<Text>,
    mode,
    reValidateMode: 'onSubmit',
  });
  const { isSubmitted } = form.formState;
  const { subscribe, trigger } = form;
  // One field can cause another's error, so after a refused Save each change checks them all.
  useEffect(() => {
    if (isSubmitted)
      return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);
  return form;
}
