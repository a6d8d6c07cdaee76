import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import * as fields from '@/format/fields';
import { payFields, payText, type PayText } from '@/format/pay';
import type { ConsentBoxes } from '@/models/stored';
import { onboard } from '@/stores/edits';
import { type Day, dayOf } from '@/units/days';

import { useToday } from './useFigures';

export const STEPS = ['payType', 'startDate', 'amount', 'consent'] as const;

interface Answers {
  pay: PayText;
  startDate: string;
  consent: ConsentBoxes;
}

interface Onboarding {
  form: UseFormReturn<Answers, unknown, unknown>;
  step: (typeof STEPS)[number];
  minimumWageDay: Day;
  next(): void;
  back: (() => void) | null;
}

export function useOnboarding(): Onboarding {
  const today = useToday();
  const [index, setIndex] = useState(0);
  const step = STEPS[index]!;
  const startDate = fields.startDate(today);
  const complete = v.object({ startDate, pay: payFields });
  const schema = {
    payType: v.any(),
    startDate: v.object({ startDate }),
    amount: complete,
    consent: complete,
  }[step];

  const form = useForm<Answers, unknown, unknown>({
    resolver: valibotResolver(schema as v.GenericSchema<Answers, unknown>),
    defaultValues: {
      pay: payText('monthly'),
      startDate: '',
      consent: { collection: false, overseasTransfer: false },
    },
  });

  function move(to: number): void {
    // Each step starts unsubmitted, so that it does not scold half-typed input.
    form.reset(undefined, { keepValues: true });
    setIndex(to);
  }

  async function next(): Promise<void> {
    let valid = false;
    await form.handleSubmit(() => (valid = true))();
    if (!valid) return;
    if (step !== 'consent') return move(index + 1);
    const answers = v.parse(complete, form.getValues());
    await onboard(answers.pay, answers.startDate, form.getValues('consent'));
  }

  const starts = fields.read(startDate, form.getValues('startDate'));
  const minimumWageDay = starts ? Math.max(dayOf(starts), today) : today;
  return { form, step, minimumWageDay, next, back: index > 0 ? () => move(index - 1) : null };
}
