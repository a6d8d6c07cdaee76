import { t } from '@/locales/i18n';
import type { Accrual } from '@/payroll/accrual';
import type { Contributions } from '@/payroll/contributions';
import type { DayFigures } from '@/payroll/figures';
import { valueAt } from '@/payroll/line';
import { earnedIn, workedMs } from '@/payroll/monthPay';
import { type Plan, spanOn } from '@/payroll/plan';
import { holidayHours, workingDayHours } from '@/payroll/wage';
import { dayAt } from '@/units/days';

import { formatDays, formatDecimal, formatNumber, type WonFormat } from './amounts';
import { formatDay, formatDayRange } from './dates';
import { formatConversion } from './pay';
import { severanceHeadline } from './severance';

interface Sum {
  label: string;
  value: string;
  note?: string;
}

interface Inputs {
  plan: Plan;
  figures: DayFigures;
  now: number;
  won: WonFormat;
}

function paySums({ plan, figures: { day, period, pay }, now, won }: Inputs): Sum[] {
  const { entry, monthly } = spanOn(plan, day);
  const shares = period.shares.filter(({ start }) => start <= now);
  const total = { label: t('pay.title'), value: won(valueAt(pay, now), 2) };
  const shareSums = shares.map((share) => ({
    label: t('breakdown.share', { date: formatDay(dayAt(share.start), 'monthDay') }),
    value: won(earnedIn(share, period, now), 2),
    note: t('breakdown.shareFormula', {
      monthly: won(share.monthly, 2),
      worked: formatNumber(workedMs(share, now) / 1000),
      length: formatNumber((period.end - period.start) / 1000),
    }),
  }));
  return [
    {
      label: t('breakdown.monthly'),
      value: won(monthly, 2),
      note:
        entry.hourlyWage === null ? undefined : formatConversion(entry, holidayHours(entry), won),
    },
    ...(shareSums.length === 1 ? [{ ...shareSums[0], ...total }] : [...shareSums, total]),
  ];
}

function averageWageSums(
  { plan, figures: { day }, now, won }: Inputs,
  { wage, ordinary, amount, serviceDays }: Accrual & { basis: 'averageWage' },
  label: string,
): Sum[] {
  const { advanced } = plan;
  const { entry } = spanOn(plan, day);
  const eightHours =
    entry.hourlyWage === null
      ? `${won(entry.monthlyAmount)} ÷ 209 × 8`
      : `${won(entry.hourlyWage)} × 8`;
  const extras = [
    ['allowance', `${won(advanced.monthlyFixedAllowance)} × 3`],
    ['overtime', `${won(advanced.monthlyOvertime)} × 3`],
    ['bonus', `${won(advanced.annualBonus)} × 3 ÷ 12`],
    ['leave', `${eightHours} × ${formatDecimal(advanced.unusedLeaveDays)} × 3 ÷ 12`],
  ] as const;
  const timesService = `× 30 × ${formatDecimal(valueAt(serviceDays, now))} ÷ 365`;
  const ordinaryFormula =
    entry.hourlyWage === null
      ? `${won(entry.monthlyAmount + advanced.monthlyFixedAllowance)} ÷ 209 × 8`
      : `${won(entry.hourlyWage)} × ${formatDecimal(workingDayHours(entry.weeklyHours))}`;

  return [
    {
      label: t('breakdown.window'),
      value: won(wage.pay, 2),
      note: `${formatDayRange({ first: wage.windowStart, last: day - 1 })}: ${wage.months.map((month) => won(month, 2)).join(' + ')}`,
    },
    ...extras
      .filter(([part]) => wage[part] > 0)
      .map(([part, note]) => ({ label: t(`breakdown.${part}`), value: won(wage[part], 2), note })),
    {
      label: t('breakdown.averageWage'),
      value: won(wage.daily, 2),
      note: `${won(wage.total, 2)} ÷ ${formatDays(wage.windowDays)}`,
    },
    {
      label,
      value: won(valueAt(amount, now), 2),
      note: `${won(wage.total, 2)} ÷ ${wage.windowDays} ${timesService}`,
    },
    ...(ordinary
      ? [
          {
            label: t('severance.ordinary'),
            value: won(valueAt(ordinary.amount, now)),
            note: `${ordinaryFormula} ${timesService}`,
          },
        ]
      : []),
  ];
}

function contributionSums(
  { now, won }: Inputs,
  { amount, serviceDays }: Accrual,
  { balance, years, yearlyWage, yearLength }: Contributions,
  label: string,
): Sum[] {
  const formula = (wage: number, days: number, length: number): string =>
    t('breakdown.contributionFormula', { wage: won(wage, 2), days: formatDecimal(days), length });
  const total = valueAt(amount, now);
  return [
    ...(balance
      ? [
          {
            label: t('breakdown.balance', { date: formatDay(balance.day) }),
            value: won(balance.amount),
          },
        ]
      : []),
    ...years
      .filter(({ countedDays }) => countedDays > 0)
      .map((year) => ({
        label: t('breakdown.contributionYear', { date: formatDay(year.from) }),
        value: won(year.amount, 2),
        note: formula(year.meanWage, year.countedDays, year.length),
      })),
    {
      label: t('preview.today'),
      value: won(total - amount.from, 2),
      note: formula(yearlyWage, valueAt(serviceDays, now) - serviceDays.from, yearLength),
    },
    { label, value: won(total, 2) },
  ];
}

function severanceSums(inputs: Inputs): Sum[] {
  const { plan, figures, now } = inputs;
  const { severance } = figures;
  if (severance.state === 'prehire') return [];

  const { accrual, countedDays } = severance;
  const headline = severanceHeadline(severance, plan.advanced);
  const sums: Sum[] = [
    {
      label: t('breakdown.serviceDays'),
      value: formatDecimal(accrual ? valueAt(accrual.serviceDays, now) : countedDays),
      note: t('breakdown.serviceFormula', { date: formatDay(plan.serviceStart) }),
    },
  ];
  if (severance.state === 'locked') {
    const note = `${countedDays + severance.daysLeft} − ${countedDays}`;
    sums.push({ label: headline.label, value: formatDays(severance.daysLeft), note });
  }
  if (!accrual) return sums;

  const label = {
    accruing: headline.label,
    locked: t('severance.sinceSettlement'),
    ineligible: t('breakdown.keptAmount'),
  }[severance.state];
  return sums.concat(
    accrual.basis === 'averageWage'
      ? averageWageSums(inputs, accrual, label)
      : contributionSums(inputs, accrual, accrual.contributions, label),
  );
}

/** The user's own numbers, line by line. Results come from `payroll/`; this only words them. */
export function workedSums(inputs: Inputs): Sum[] {
  return [...paySums(inputs), ...severanceSums(inputs)];
}
