import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { formatDecimal, formatNumber } from '@/format/amounts';
import * as fields from '@/format/fields';
import { type AdvancedSettings, PENSION_TYPES } from '@/models/stored';
import { spanOn } from '@/payroll/plan';
import { saveAdvanced } from '@/stores/edits';
import { useReady } from '@/stores/saved';
import type { Day } from '@/units/days';

import { useToday } from './useFigures';
import { type FormActions, useFormActions } from './useFormActions';

type Choices = 'pensionType' | 'showTaxEstimate';
type Text = Pick<AdvancedSettings, Choices> &
  Record<Exclude<keyof AdvancedSettings, Choices>, string>;

interface AdvancedForm extends FormActions {
  form: UseFormReturn<Text, unknown, AdvancedSettings>;
  showsBalance: boolean;
  hourly: boolean;
}

function schemaFor(startDate: string, today: Day): v.GenericSchema<Text, AdvancedSettings> {
  const extra = fields.orBlank(fields.amount, 0);
  const date = fields.orBlank(fields.dateInService(startDate, today), null);
  return v.pipe(
    v.object({
      annualBonus: extra,
      monthlyFixedAllowance: extra,
      monthlyOvertime: extra,
      unusedLeaveDays: fields.orBlank(fields.leaveDays, 0),
      pensionType: v.picklist(PENSION_TYPES),
      dcBalance: fields.orBlank(fields.amount, null),
      dcBalanceDate: date,
      interimSettlementDate: date,
      showTaxEstimate: v.boolean(),
    }),
    v.forward(
      v.check(
        (all) => all.dcBalance === null || all.dcBalanceDate !== null,
        fields.message('balanceNeedsDate'),
      ),
      ['dcBalanceDate'],
    ),
    v.forward(
      v.check(
        (all) => all.dcBalance !== null || all.dcBalanceDate === null,
        fields.message('dateNeedsBalance'),
      ),
      ['dcBalance'],
    ),
  );
}

function textOf(saved: AdvancedSettings): Text {
  const blankIfZero = (value: number): string => (value === 0 ? '' : formatDecimal(value));
  return {
    ...saved,
    annualBonus: blankIfZero(saved.annualBonus),
    monthlyFixedAllowance: blankIfZero(saved.monthlyFixedAllowance),
    monthlyOvertime: blankIfZero(saved.monthlyOvertime),
    unusedLeaveDays: blankIfZero(saved.unusedLeaveDays),
    dcBalance: saved.dcBalance === null ? '' : formatNumber(saved.dcBalance),
    dcBalanceDate: saved.dcBalanceDate ?? '',
    interimSettlementDate: saved.interimSettlementDate ?? '',
  };
}

export function useAdvancedForm(): AdvancedForm {
  const today = useToday();
  const { profile, advancedSettings } = useReady(({ data }) => data);
  const hourly = useReady(({ plan }) => spanOn(plan, today).entry.hourlyWage !== null);
  const form = useForm<Text, unknown, AdvancedSettings>({
    resolver: valibotResolver(schemaFor(profile.startDate, today)),
    defaultValues: textOf(advancedSettings),
  });
  const pensionType = useWatch({ control: form.control, name: 'pensionType' });
  const { errors, dirtyFields } = form.formState;
  const touchedOrFaulty = (name: keyof Text): boolean => Boolean(dirtyFields[name] ?? errors[name]);
  return {
    ...useFormActions(form, 'Settings', saveAdvanced),
    form,
    hourly,
    // A fault in the balance blocks saving, so it is never out of sight.
    showsBalance:
      pensionType === 'DC' || touchedOrFaulty('dcBalance') || touchedOrFaulty('dcBalanceDate'),
  };
}
