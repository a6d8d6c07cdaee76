import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_ENTRIES } from '@/constants/limits';
import { formatDay } from '@/format/dates';
import { dateOf, type Day, dayOf } from '@/format/days';
import * as fields from '@/format/fields';
import { payFields, payText, type PayText } from '@/format/pay';
import type { Routes } from '@/models/routes';
import type { Pay, SalaryEntry } from '@/models/stored';
import { withEntry } from '@/payroll/history';
import { buildPlan, spanOn } from '@/payroll/plan';
import { type Preview, previewChange } from '@/payroll/preview';
import { countsAsService, payTypeOf } from '@/payroll/wage';
import { currentInstant } from '@/stores/clock';
import { newEntry, saveEntry } from '@/stores/edits';
import { confirm } from '@/stores/prompts';
import { useReady } from '@/stores/saved';

import { useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';

interface Text {
  /** A correction keeps its entry's date. */
  scope: 'fromDate' | 'correction';
  effectiveDate: string;
  pay: PayText;
}
type Values = Omit<Text, 'pay'> & { pay: Pay };

export type EntryPreview = Preview & { note: 'underHours' | 'unchanged' | 'unchangedDc' | null };

interface EntryForm extends FormActions {
  form: UseFormReturn<Text, unknown, Values>;
  scope: Text['scope'];
  /** The date of the entry that the form opened on. */
  shownDay: Day;
  minimumWageDay: Day;
  preview: EntryPreview | null;
}

export function useEntryForm({ from, entryId }: Routes['Entry']): EntryForm {
  const { t } = useTranslation();
  const today = useToday();
  const data = useReady((ready) => ready.data);
  const plan = useReady((ready) => ready.plan);
  const entries = data.salaryEntries;
  const edited = entries.find(({ id }) => id === entryId);
  const shown = edited ?? spanOn(plan, today).entry;
  const shownDay = dayOf(shown.effectiveDate);

  const hasRoom = (date: string): boolean =>
    edited !== undefined ||
    entries.length < MAX_ENTRIES ||
    entries.some((entry) => entry.effectiveDate === date);
  const schema: v.GenericSchema<Text, Values> = v.variant('scope', [
    v.object({ scope: v.literal('correction'), effectiveDate: v.string(), pay: payFields }),
    v.object({
      scope: v.literal('fromDate'),
      effectiveDate: v.pipe(
        fields.effectiveDate(data.profile.startDate, today),
        v.check(hasRoom, fields.message('historyFull')),
      ),
      pay: payFields,
    }),
  ]);

  const corrects = edited ? edited === entries[0] : from === 'Settings' && shownDay >= today;
  const form = useForm<Text, unknown, Values>({
    resolver: valibotResolver(schema),
    defaultValues: {
      scope: corrects ? 'correction' : 'fromDate',
      effectiveDate: edited?.effectiveDate ?? dateOf(Math.max(today, plan.startDay)),
      pay: payText(payTypeOf(shown), shown),
    },
  });

  function entryFrom({ scope, effectiveDate, pay }: Values): SalaryEntry {
    if (scope === 'correction') return { ...shown, ...pay };
    return edited ? { ...edited, ...pay, effectiveDate } : newEntry(pay, effectiveDate);
  }

  function previewOf(entry: SalaryEntry): EntryPreview {
    const changed = buildPlan({ ...data, salaryEntries: withEntry(entries, entry) });
    const effective = Math.max(dayOf(entry.effectiveDate), edited ? shownDay : -Infinity);
    const preview = previewChange(plan, changed, effective, currentInstant());
    if (!countsAsService(entry)) return { ...preview, note: 'underHours' };
    const lags =
      effective >= today && preview.today.after > 0 && preview.reflected.difference !== 0;
    const why = plan.advanced.pensionType === 'DC' ? 'unchangedDc' : 'unchanged';
    return { ...preview, note: lags ? why : null };
  }

  const actions = useFormActions(form, from, async (values) => {
    const entry = entryFrom(values);
    const replaces = entries.some(
      ({ id, effectiveDate }) => effectiveDate === entry.effectiveDate && id !== entry.id,
    );
    const question = {
      title: t('history.replaceTitle'),
      body: t('history.replaceBody', { date: formatDay(dayOf(entry.effectiveDate)) }),
      confirmLabel: t('history.replace'),
    };
    return replaces && !(await confirm(question)) ? 'declined' : saveEntry(entry);
  });

  const text = useWatch({ control: form.control }) as Text;
  const values = fields.read(schema, text);
  const draft = values && entryFrom(values);
  return {
    ...actions,
    form,
    scope: text.scope,
    shownDay,
    minimumWageDay: draft ? lastDayInForce(draft) : today,
    preview: draft && previewOf(draft),
  };

  /** Old pay is held against the minimum wage of its own time, and pay still in force against today's. */
  function lastDayInForce(entry: SalaryEntry): Day {
    const day = dayOf(entry.effectiveDate);
    return spanOn(plan, day).to > today ? Math.max(day, today) : day;
  }
}
