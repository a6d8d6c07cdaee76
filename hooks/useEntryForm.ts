import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_ENTRIES } from '@/constants/limits';
import { formatDay } from '@/format/dates';
import * as fields from '@/format/fields';
import { isZeroPay, payFields, payText, type PayText } from '@/format/payText';
import type { PayDraft } from '@/models/routes';
import type { Pay, SalaryEntry } from '@/models/stored';
import { addsNothing, isLikelyCorrection, isPayCut, previewEntry } from '@/payroll/entryChange';
import { minimumWageDay } from '@/payroll/minimumWage';
import { spanOn } from '@/payroll/plan';
import type { Preview } from '@/payroll/preview';
import { monthlyAmount } from '@/payroll/wage';
import { newStamp } from '@/services/stamp';
import { askAboutSalary } from '@/stores/askAboutSalary';
import { currentInstant } from '@/stores/clock';
import { saveEntry } from '@/stores/edits';
import { confirm } from '@/stores/prompts';
import { dateOf, type Day, dayOf } from '@/units/days';
import { cut } from '@/units/rounding';

import { usePlan, useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';
import { useSchemaForm } from './useSchemaForm';

export interface EntryText {
  /** A correction keeps its entry's date. */
  scope: 'fromDate' | 'correction';
  effectiveDate: string;
  pay: PayText;
}
type Values = Omit<EntryText, 'pay'> & { pay: Pay };

export interface EntryTarget {
  id?: string;
  draft?: PayDraft;
  /** The user chooses between a correction and a change from a date. */
  asksScope?: boolean;
}

interface EntryForm extends FormActions<EntryText, Values> {
  scope: EntryText['scope'];
  /** The date of the entry that the form opened on. */
  shownDay: Day;
  wageDay: Day;
  previewOf(text: EntryText): Preview | null;
  absenceInstead(text: EntryText): (() => void) | null;
}

export function useEntryForm({ id, draft, asksScope }: EntryTarget): EntryForm {
  const { t } = useTranslation();
  const today = useToday();
  const plan = usePlan();
  const { entries } = plan;
  // Fixed on opening: midnight or another window must not turn the form on to another entry.
  const [shown] = useState(
    () => entries.find((entry) => entry.id === id) ?? spanOn(plan, today).entry,
  );
  const [stamp] = useState(newStamp);
  const editing = shown.id === id;
  const shownDay = dayOf(shown.effectiveDate);
  const acceptedSalary = useRef(shown.monthlyAmount);

  const entryDated = (date: string): SalaryEntry | undefined =>
    entries.find((entry) => entry.effectiveDate === date);
  const hasRoom = (date: string): boolean =>
    editing || entries.length < MAX_ENTRIES || entryDated(date) !== undefined;
  const dateField = fields.effectiveDate(dateOf(plan.startDay), today);
  const schema: v.GenericSchema<EntryText, Values> = v.variant('scope', [
    v.object({ scope: v.literal('correction'), effectiveDate: v.string(), pay: payFields }),
    v.object({
      scope: v.literal('fromDate'),
      effectiveDate: v.pipe(dateField, v.check(hasRoom, fields.message('historyFull'))),
      pay: payFields,
    }),
  ]);

  const corrects = editing
    ? shownDay === plan.startDay
    : asksScope && !draft?.effectiveDate && isLikelyCorrection(entries, today);
  const form = useSchemaForm<EntryText, Values>(schema, {
    scope: corrects ? 'correction' : 'fromDate',
    effectiveDate: editing
      ? shown.effectiveDate
      : (draft?.effectiveDate ?? dateOf(Math.max(today, plan.startDay))),
    pay: payText(draft?.pay ?? shown),
  });

  function changeOf({
    scope,
    effectiveDate,
    pay,
  }: Values): [edited: SalaryEntry, opened: SalaryEntry | null] {
    if (scope === 'fromDate' && !editing) return [{ ...pay, ...stamp, effectiveDate }, null];
    const date = scope === 'correction' ? shown.effectiveDate : effectiveDate;
    return [{ ...pay, id: shown.id, createdAt: shown.createdAt, effectiveDate: date }, shown];
  }

  async function mayTakeItsDate(entry: SalaryEntry): Promise<boolean> {
    const other = entryDated(entry.effectiveDate);
    if (!other || other.id === entry.id) return true;
    const date = formatDay(dayOf(entry.effectiveDate));
    return confirm({
      title: t('history.replaceTitle'),
      body: t(other === entries[0] ? 'history.replaceFirstBody' : 'history.replaceBody', { date }),
      confirmLabel: t('history.replace'),
    });
  }

  const actions = useFormActions(form, async (_, finish) => {
    const typed = form.getValues('pay');
    const pay = await askAboutSalary(typed, [shown.monthlyAmount, acceptedSalary.current]);
    if (!pay) return;
    if (pay !== typed) form.setValue('pay', pay);
    const values = fields.read(schema, form.getValues());
    if (!values) return void form.trigger();
    acceptedSalary.current = values.pay.monthlyAmount;
    const [edited, opened] = changeOf(values);
    if (!opened && addsNothing(entries, edited)) finish(null);
    else if (await mayTakeItsDate(edited)) finish(saveEntry(edited, opened));
  });

  function absenceInstead(text: EntryText): (() => void) | null {
    const values = fields.read(schema, text);
    const cuts = values && isPayCut(entries, ...changeOf(values));
    if (!cuts && !isZeroPay(text.pay)) return null;
    const firstDate = fields.read(dateField, text.effectiveDate) ?? undefined;
    const monthlyPay = values ? cut(monthlyAmount(values.pay)) : 0;
    const kind = monthlyPay > 0 ? 'reducedHours' : 'parental';
    return () => actions.handOver('Absence', { draft: { kind, firstDate, monthlyPay } });
  }

  // Typing an amount draws only its field and the preview again, so the pay is not watched here.
  const [scope, dateText] = useWatch({ control: form.control, name: ['scope', 'effectiveDate'] });
  const chosen = scope === 'fromDate' ? fields.read(dateField, dateText) : null;
  return {
    ...actions,
    scope,
    shownDay,
    wageDay: minimumWageDay(entries, chosen ? dayOf(chosen) : shownDay, today),
    absenceInstead,
    previewOf(text) {
      const values = fields.read(schema, text);
      return values && previewEntry(plan, ...changeOf(values), currentInstant());
    },
  };
}
