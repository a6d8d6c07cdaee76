import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import * as fields from '@/format/fields';
import { amountText, fixedOvertimeWithin } from '@/format/payText';
import { spanOn } from '@/payroll/plan';
import { saveEntry } from '@/stores/edits';

import { usePlan, useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';
import { useSchemaForm } from './useSchemaForm';

interface Answers {
  fixedOvertime: number | null;
  bonusIsRegular: boolean | null;
}
type Text = Omit<Answers, 'fixedOvertime'> & {
  hasFixedOvertime: boolean | null;
  fixedOvertime: string;
};

interface OrdinaryWageForm extends FormActions<Text, Answers> {
  asksOvertime: boolean;
  asksAmount: boolean;
  asksBonus: boolean;
}

/** `id` is that of the entry on which the ordinary wage was worked out. */
export function useOrdinaryWageForm(id?: string): OrdinaryWageForm {
  const today = useToday();
  const plan = usePlan();
  const [entry] = useState(
    () => plan.entries.find((each) => each.id === id) ?? spanOn(plan, today).entry,
  );
  const [{ annualBonus, bonusIsRegular }] = useState(plan.advanced);
  const salary = entry.hourlyWage === null ? entry : null;
  const answered = salary?.fixedOvertime ?? null;

  const form = useSchemaForm(
    fields.dependingOn<Text, Answers>(({ hasFixedOvertime }) =>
      v.object({
        fixedOvertime:
          salary && hasFixedOvertime
            ? fixedOvertimeWithin(salary.monthlyAmount)
            : fields.ignored(hasFixedOvertime === null ? null : 0),
        bonusIsRegular: v.nullable(v.boolean()),
      }),
    ),
    {
      hasFixedOvertime: answered === null ? null : answered > 0,
      fixedOvertime: amountText(answered || null),
      bonusIsRegular,
    },
  );
  const actions = useFormActions(form, ({ fixedOvertime, ...bonus }, finish) => {
    const edited = salary ? { ...salary, fixedOvertime } : entry;
    finish(saveEntry(edited, entry, bonus.bonusIsRegular === bonusIsRegular ? undefined : bonus));
  });
  return {
    ...actions,
    asksOvertime: salary !== null,
    asksAmount: useWatch({ control: form.control, name: 'hasFixedOvertime' }) === true,
    asksBonus: annualBonus > 0,
  };
}
