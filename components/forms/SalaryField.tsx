import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/format/amounts';
import { formatSalary } from '@/format/pay';
import { type PayText, typedSalary } from '@/format/payText';
import {
  MAN,
  mayBeUnderFifteenHours,
  monthlyOf,
  restated,
  type SalaryUnit,
} from '@/payroll/salary';

import { Chip, ChipRow } from './Chips';
import { Flush } from './MoreFields';
import { NumberField } from './NumberField';
import { CheckField } from './ToggleRows';

interface Props {
  autoFocus?: boolean;
  onSubmit?(): void;
}

const UNITS = ['month', 'year'] as const;
const STEPS_IN_MAN = { month: [100, 10, 1], year: [1000, 100, 10] } as const;

/** A month's or a year's salary. A numeric keypad has no 만, so chips stand in for it. */
export function SalaryField(input: Props): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, formState } = useFormContext<{ pay: PayText }>();
  const [salary, per] = useWatch({ control, name: ['pay.salary', 'pay.salaryPer'] });
  const typed = typedSalary({ salary, salaryPer: per });
  const monthly = typed ? monthlyOf(typed) : 0;

  function setAmount(amount: number): void {
    if (Number.isSafeInteger(amount))
      setValue('pay.salary', formatNumber(amount), { shouldDirty: true });
  }

  function setUnit(unit: SalaryUnit): void {
    // The saved pay is restated. An amount just typed was meant for the unit now chosen.
    if (typed && formatNumber(monthly) === formState.defaultValues?.pay?.salary) {
      setAmount(restated(typed, unit).amount);
    }
    setValue('pay.salaryPer', unit);
  }

  return (
    <>
      <ChipRow role="radiogroup" aria-label={t('salary.unit')}>
        {UNITS.map((unit) => (
          <Chip
            key={unit}
            role="radio"
            label={t(`salary.${unit}`)}
            chosen={unit === per}
            onPress={() => setUnit(unit)}
          />
        ))}
      </ChipRow>
      <NumberField
        name="pay.salary"
        kind="won"
        label={t(per === 'year' ? 'field.yearlyAmount' : 'field.monthlyAmount')}
        alsoEcho={
          typed ? formatSalary(restated(typed, per === 'year' ? 'month' : 'year')) : undefined
        }
        testID="monthly-amount"
        {...input}
      />
      <ChipRow>
        <Chip label={t('salary.timesMan')} onPress={() => setAmount((typed?.amount || 1) * MAN)} />
        {STEPS_IN_MAN[per].map((step) => (
          <Chip
            key={step}
            label={t(`salary.plus${step}`)}
            onPress={() => setAmount((typed?.amount ?? 0) + step * MAN)}
          />
        ))}
      </ChipRow>
      {monthly >= MAN && mayBeUnderFifteenHours(monthly) && (
        <Flush>
          <CheckField name="pay.underFifteenHours" title={t('field.underFifteenHours')} />
        </Flush>
      )}
    </>
  );
}
