import * as v from 'valibot';

import { FULL_DAY_HOURS } from '@/constants/law';
import { type AdvancedSettings, PENSION_TYPES } from '@/models/stored';
import type { Day } from '@/units/days';

import * as fields from './fields';
import { amountText, countText } from './payText';

type Choices = 'pensionType' | 'showTaxEstimate' | 'bonusIsRegular';
export type AdvancedText = Pick<AdvancedSettings, Choices> &
  Record<Exclude<keyof AdvancedSettings, Choices>, string>;

/** A part-timer's day is shorter than the stored eight hours, so hourly pay takes leave in hours. */
export function advancedText(saved: AdvancedSettings, leaveInHours: boolean): AdvancedText {
  return {
    ...saved,
    annualBonus: amountText(saved.annualBonus || null),
    monthlyFixedAllowance: amountText(saved.monthlyFixedAllowance || null),
    monthlyOvertime: amountText(saved.monthlyOvertime || null),
    unusedLeaveDays: countText(saved.unusedLeaveDays * (leaveInHours ? FULL_DAY_HOURS : 1)),
    dcBalance: amountText(saved.dcBalance),
    dcBalanceDate: saved.dcBalanceDate ?? '',
    dcJoinDate: saved.dcJoinDate ?? '',
    interimSettlementDate: saved.interimSettlementDate ?? '',
  };
}

export function advancedFields(
  startDate: string,
  today: Day,
  leaveInHours: boolean,
): v.GenericSchema<AdvancedText, AdvancedSettings> {
  const monthly = fields.orBlank(fields.amount('month'), 0);
  const date = fields.orBlank(fields.dateInService(startDate, today), null);
  const leave = leaveInHours
    ? v.pipe(
        fields.leaveHours,
        v.transform((hours) => hours / FULL_DAY_HOURS),
      )
    : fields.leaveDays;
  const pairedWith = <Value>(
    other: string,
    field: fields.Field<Value>,
    error: fields.ErrorName,
  ): fields.Field<Value> =>
    v.pipe(
      field,
      v.check((value) => value !== null || fields.isBlank(other), fields.message(error)),
    );

  return fields.dependingOn((text: AdvancedText) =>
    v.object({
      annualBonus: fields.orBlank(fields.amount('year'), 0),
      bonusIsRegular: v.nullable(v.boolean()),
      monthlyFixedAllowance: monthly,
      monthlyOvertime: monthly,
      unusedLeaveDays: fields.orBlank(leave, 0),
      pensionType: v.picklist(PENSION_TYPES),
      dcBalance: pairedWith(
        text.dcBalanceDate,
        fields.orBlank(fields.amount(null), null),
        'dateNeedsBalance',
      ),
      dcBalanceDate: pairedWith(text.dcBalance, date, 'balanceNeedsDate'),
      dcJoinDate: date,
      interimSettlementDate: date,
      showTaxEstimate: v.boolean(),
    }),
  );
}
