import { t } from '@/locales/i18n';
import type { AdvancedSettings } from '@/models/stored';
import type { Plan } from '@/payroll/plan';
import { type Severance, unlockDay } from '@/payroll/severance';
import type { Step } from '@/payroll/steps';

import { formatDays, formatNumber, type WonFormat } from './amounts';
import { formatDay } from './dates';

type Standing =
  { state: 'prehire' | 'locked'; daysLeft: number } | { state: 'ineligible' | 'accruing' };

export interface Headline {
  label: string;
  /** What stands in the counter's place; null while there is a counter. */
  text: string | null;
}

/** How Home, the desk clock and the widgets head each severance state. */
export function severanceHeadline(standing: Standing, advanced: AdvancedSettings): Headline {
  switch (standing.state) {
    case 'prehire':
      return {
        label: t('severance.prehire'),
        text: t('severance.countdown', { days: formatNumber(standing.daysLeft) }),
      };
    case 'locked':
      return { label: t('severance.locked'), text: formatDays(standing.daysLeft) };
    case 'ineligible':
      return { label: t('severance.plainTitle'), text: t('severance.ineligibleTitle') };
    case 'accruing':
      return {
        label: t(advanced.pensionType === 'DC' ? 'severance.dcTitle' : 'severance.title'),
        text: null,
      };
  }
}

/** The sentences of the under-15-hours banner. */
export function underHoursLines(severance: Severance, won: WonFormat): string[] {
  if (severance.state !== 'ineligible') return [t('severance.ineligible')];
  const { fourWeeks, countedDays, accrual } = severance;
  return [
    t(fourWeeks ? `severance.fourWeeks_${fourWeeks}` : 'severance.ineligible'),
    ...(countedDays > 0 ? [t('severance.kept', { days: formatDays(countedDays) })] : []),
    ...(accrual ? [t('severance.owed', { amount: won(accrual.amount.from) })] : []),
  ];
}

/** A state without a counter, in the few words that the desk clock has room for. */
export function briefStanding(severance: Severance, plan: Plan): { figure: string; note: string } {
  const figure = severanceHeadline(severance, plan.advanced).text ?? '';
  if (severance.state === 'ineligible') {
    return { figure: t(severance.countedDays > 0 ? 'desk.paused' : 'desk.none'), note: figure };
  }
  if (severance.state === 'prehire') {
    const starts = t('severance.startsOn', { date: formatDay(plan.startDay) });
    return { figure, note: severance.underHours ? `${starts}\n${t('desk.underHours')}` : starts };
  }
  const unlock = unlockDay(plan);
  return {
    figure,
    note:
      unlock === null ? t('desk.neverUnlocks') : t('desk.unlocksOn', { date: formatDay(unlock) }),
  };
}

export function stepWords(step: Step): string {
  if (step.cause !== 'window') return t(`step.${step.cause}`);
  const { direction, days, daysBefore } = step;
  const apart = Math.abs(days - daysBefore);
  const change = apart === 1 ? t('step.oneDay') : formatDays(apart);
  return t(`step.${direction}`, { change, days, daysBefore });
}
