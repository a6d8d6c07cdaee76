import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_ENTRIES } from '@/constants/limits';
import { formatDay } from '@/format/dates';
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
import type { Question } from '@/stores/prompts';
import { useReady } from '@/stores/saved';
import { dateOf, type Day, dayOf } from '@/units/days';

import { useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';

export interface EntryText {
  /** A correction keeps its entry's date. */
  scope: 'fromDate' | 'correction';
  effectiveDate: string;
  pay: PayText;
}
type Values = Omit<EntryText, 'pay'> & { pay: Pay };

export type EntryPreview = Preview & { note: 'underHours' | 'unchanged' | 'unchangedDc' | null };

interface EntryForm extends FormActions {
  form: UseFormReturn<EntryText, unknown, Values>;
  scope: EntryText['scope'];
  /** The date of the entry that the form opened on. */
  shownDay: Day;
  minimumWageDay: Day;
  /** Null while the text is not a valid entry. */
  previewOf(text: EntryText): EntryPreview | null;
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
  const dateField = fields.effectiveDate(data.profile.startDate, today);
  const schema: v.GenericSchema<EntryText, Values> = v.variant('scope', [
    v.object({ scope: v.literal('correction'), effectiveDate: v.string(), pay: payFields }),
    v.object({
      scope: v.literal('fromDate'),
      effectiveDate: v.pipe(dateField, v.check(hasRoom, fields.message('historyFull'))),
      pay: payFields,
    }),
  ]);

  const corrects = edited ? edited === entries[0] : from === 'Settings' && shownDay >= today;
  const form = useForm<EntryText, unknown, Values>({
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

  function previewOf(text: EntryText): EntryPreview | null {
    const values = fields.read(schema, text);
    if (!values) return null;
    const entry = entryFrom(values);
    const changed = buildPlan({ ...data, salaryEntries: withEntry(entries, entry) });
    const effective = Math.max(dayOf(entry.effectiveDate), edited ? shownDay : -Infinity);
    const preview = previewChange(plan, changed, effective, currentInstant());
    if (!countsAsService(entry)) return { ...preview, note: 'underHours' };
    const lags =
      effective >= today && preview.today.after > 0 && preview.reflected.difference !== 0;
    const why = plan.advanced.pensionType === 'DC' ? 'unchangedDc' : 'unchanged';
    return { ...preview, note: lags ? why : null };
  }

  function askToReplace(values: Values): Question | null {
    const { id, effectiveDate } = entryFrom(values);
    const taken = entries.some((other) => other.effectiveDate === effectiveDate && other.id !== id);
    if (!taken) return null;
    return {
      title: t('history.replaceTitle'),
      body: t('history.replaceBody', { date: formatDay(dayOf(effectiveDate)) }),
      confirmLabel: t('history.replace'),
    };
  }

  const actions = useFormActions(
    form,
    from,
    (values) => saveEntry(entryFrom(values)),
    askToReplace,
  );

  // Typing an amount draws only its field and the preview again, so the pay is not watched here.
  const [scope, dateText] = useWatch({ control: form.control, name: ['scope', 'effectiveDate'] });
  const chosen = scope === 'fromDate' ? fields.read(dateField, dateText) : null;
  const startsOn = chosen ? dayOf(chosen) : shownDay;
  // Old pay is held against the minimum wage of its own time, and pay still in force against today's.
  const minimumWageDay = spanOn(plan, startsOn).to > today ? Math.max(startsOn, today) : startsOn;
  return { ...actions, form, scope, shownDay, minimumWageDay, previewOf };
}
