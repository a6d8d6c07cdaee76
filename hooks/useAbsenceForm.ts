import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_ABSENCES } from '@/constants/limits';
import { formatDay } from '@/format/dates';
import * as fields from '@/format/fields';
import { amountText } from '@/format/payText';
import type { Routes } from '@/models/routes';
import { type Absence, ABSENCE_KINDS } from '@/models/stored';
import { overlapping, withAbsence } from '@/payroll/history';
import { planFrom } from '@/payroll/plan';
import { type Preview, previewChange } from '@/payroll/preview';
import { newStamp } from '@/services/stamp';
import { currentInstant } from '@/stores/clock';
import { saveAbsence } from '@/stores/edits';
import { dateOf, dayOf } from '@/units/days';

import { usePlan, useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';
import { useSchemaForm } from './useSchemaForm';

type Text = Pick<Absence, 'kind'> & Record<'firstDate' | 'lastDate' | 'monthlyPay', string>;

interface AbsenceForm extends FormActions<Text, Absence> {
  previewOf(text: Text): Preview | null;
}

export function useAbsenceForm({ id, draft }: Routes['Absence'] = {}): AbsenceForm {
  const { t } = useTranslation();
  const today = useToday();
  const plan = usePlan();
  const [opened] = useState(() => plan.absences.find((absence) => absence.id === id) ?? null);
  const [stamp] = useState(() => opened ?? newStamp());
  const others = plan.absences.filter((absence) => absence.id !== stamp.id);
  const date = fields.effectiveDate(dateOf(plan.startDay), today);

  const schema = fields.dependingOn<Text, Absence>((text) => {
    const firstDate = fields.read(date, text.firstDate);
    const clashUpTo = (lastDate: string | null): Absence | undefined =>
      firstDate ? overlapping(others, { firstDate, lastDate }) : undefined;
    const clashWords = ({ input }: { input: string | null }): string =>
      t('absence.overlaps', { date: formatDay(dayOf(clashUpTo(input)!.firstDate)) });
    const notBeforeFirst = v.pipe(
      date,
      v.minValue(firstDate ?? '', fields.message('lastBeforeFirst')),
    );
    return v.pipe(
      v.object({
        kind: v.picklist(ABSENCE_KINDS),
        firstDate: v.pipe(
          date,
          v.check((first) => !clashUpTo(first), clashWords),
          v.check(() => others.length < MAX_ABSENCES, fields.message('absencesFull')),
        ),
        lastDate: v.pipe(
          fields.orBlank(notBeforeFirst, null),
          v.check((last) => !clashUpTo(last) || clashUpTo(firstDate) !== undefined, clashWords),
        ),
        monthlyPay: fields.orBlank(fields.amount('month'), 0),
      }),
      v.transform((values) => ({ ...stamp, ...values })),
    );
  });

  const start = opened ?? draft;
  const form = useSchemaForm(schema, {
    kind: start?.kind ?? 'parental',
    firstDate: start?.firstDate ?? '',
    lastDate: start?.lastDate ?? '',
    monthlyPay: amountText(start?.monthlyPay || null),
  });
  return {
    ...useFormActions(form, (absence, finish) => finish(saveAbsence(absence, opened))),
    previewOf(text) {
      const absence = fields.read(schema, text);
      if (!absence) return null;
      const changed = planFrom({ ...plan, absences: withAbsence(plan.absences, absence) });
      return previewChange(plan, changed, dayOf(absence.firstDate), currentInstant());
    },
  };
}
