import { useEffect, useRef } from 'react';
import * as v from 'valibot';

import * as fields from '@/format/fields';
import { payFields, payText, type PayText } from '@/format/payText';
import type { ConsentBoxes } from '@/models/stored';
import { minimumWageDay } from '@/payroll/minimumWage';
import { askAboutSalary } from '@/stores/askAboutSalary';
import { startJob } from '@/stores/jobs';
import { type Day, dayOf } from '@/units/days';

import { useToday } from './useFigures';
import { useStack } from './useGoTo';
import { type Form, useSchemaForm } from './useSchemaForm';

// A new job keeps the consent.
export const STEPS = {
  Welcome: ['payType', 'startDate', 'amount', 'consent'],
  NewJob: ['payType', 'startDate', 'amount'],
} as const;

interface Answers {
  pay: PayText;
  /** The monthly salary that the user has already stood by. */
  acceptedSalary: number | null;
  startDate: string;
  consent: ConsentBoxes;
}

interface Onboarding {
  form: Form<Answers, unknown>;
  wageDay: Day;
  next(): Promise<void>;
}

const BLANK: Answers = {
  pay: payText(),
  acceptedSalary: null,
  startDate: '',
  consent: { collection: false, overseasTransfer: false },
};

/** Each step is a screen, so that Back goes one up. The answers last as long as the first does. */
let draft = { run: '', answers: BLANK };

export function useOnboarding(flow: keyof typeof STEPS, index: number): Onboarding {
  const navigation = useStack();
  const today = useToday();
  const step = STEPS[flow][index]!;
  const run = navigation.getState().routes.find(({ name }) => name === flow)?.key ?? '';
  const startDate = fields.startDate(today);
  const complete = v.object({ startDate, pay: payFields });
  const schema = {
    payType: v.unknown(),
    startDate: v.object({ startDate }),
    amount: v.object({ pay: payFields }),
    consent: v.unknown(),
  }[step];

  const form = useSchemaForm(
    schema as v.GenericSchema<Answers, unknown>,
    draft.run === run ? draft.answers : BLANK,
  );
  const { subscribe, getValues } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback() {
          const { pay, ...own } = getValues();
          const kept = draft.run === run ? draft.answers : BLANK;
          // A step that waited behind later ones holds old copies of their answers.
          const answers = {
            payType: { pay: { ...kept.pay, payType: pay.payType } },
            startDate: { startDate: own.startDate },
            amount: { pay, acceptedSalary: own.acceptedSalary },
            consent: { consent: own.consent },
          }[step];
          draft = { run, answers: structuredClone({ ...kept, ...answers }) };
        },
      }),
    [subscribe, getValues, run, step],
  );

  async function advance(): Promise<void> {
    if (step === 'amount') {
      const pay = await askAboutSalary(getValues('pay'), [getValues('acceptedSalary')]);
      if (!pay) return;
      form.setValue('pay', pay);
      form.setValue('acceptedSalary', fields.read(payFields, pay)?.monthlyAmount ?? null);
    }
    if (index + 1 < STEPS[flow].length) return navigation.push(flow, { step: index + 1 });
    const job = fields.read(complete, getValues());
    // A browser's Forward can skip a step whose answer no longer holds.
    if (!job) return navigation.pop(index - 1);
    void startJob(job.pay, job.startDate, getValues('consent'));
    if (flow === 'NewJob') navigation.popTo('Main', { screen: 'Home' });
  }

  const advancing = useRef(false);
  const starts = fields.read(startDate, getValues('startDate'));
  return {
    form,
    wageDay: minimumWageDay([], starts ? dayOf(starts) : today, today),
    async next() {
      if (advancing.current || !navigation.isFocused()) return;
      advancing.current = true;
      await form.handleSubmit(advance)();
      advancing.current = false;
    },
  };
}
