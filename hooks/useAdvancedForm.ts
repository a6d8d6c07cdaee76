import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { advancedFields, advancedText, type AdvancedText } from '@/format/advancedText';
import * as fields from '@/format/fields';
import { changedFields } from '@/models/changes';
import type { AdvancedSettings } from '@/models/stored';
import { spanOn } from '@/payroll/plan';
import { saveAdvanced } from '@/stores/edits';
import { dateOf } from '@/units/days';

import { usePlan, useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';
import { useSchemaForm } from './useSchemaForm';

interface AdvancedForm extends FormActions<AdvancedText, AdvancedSettings> {
  showsDc: boolean;
  hasBonus: boolean;
  leaveInHours: boolean;
}

const DC_FIELDS = ['dcBalance', 'dcBalanceDate', 'dcJoinDate'] as const;

export function useAdvancedForm(): AdvancedForm {
  const today = useToday();
  const plan = usePlan();
  const [opened] = useState(plan.advanced);
  const [leaveInHours] = useState(spanOn(plan, today).entry.hourlyWage !== null);
  const form = useSchemaForm(
    advancedFields(dateOf(plan.startDay), today, leaveInHours),
    advancedText(opened, leaveInHours),
  );
  const { control, formState } = form;
  const { errors, dirtyFields } = formState;
  const isDc = useWatch({ control, name: 'pensionType' }) === 'DC';
  return {
    ...useFormActions(form, (values, finish) =>
      finish(saveAdvanced(changedFields(opened, values))),
    ),
    leaveInHours,
    hasBonus: useWatch({
      control,
      name: 'annualBonus',
      compute: (text) => Boolean(fields.read(fields.won(null), text)),
    }),
    // A fault in these blocks saving, so it is never out of sight.
    showsDc: isDc || DC_FIELDS.some((name) => dirtyFields[name] ?? errors[name]),
  };
}
