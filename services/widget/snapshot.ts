import { paletteFor } from '@/constants/themes';
import { MASK } from '@/format/amounts';
import { severanceHeadline } from '@/format/severance';
import { t } from '@/locales/i18n';
import type { Profile } from '@/models/stored';
import type { WidgetColors, WidgetSegment, WidgetSnapshot } from '@/models/widgetSnapshot';
import { type DayFigures, figuresOn } from '@/payroll/figures';
import { valueAt } from '@/payroll/line';
import type { Plan } from '@/payroll/plan';
import { counterAt } from '@/payroll/severance';
import { dayAt } from '@/units/days';

const SNAPSHOT_DAYS = 400;

function colors(profile: Profile, systemIsDark: boolean): WidgetColors {
  const palette = paletteFor(profile.theme, systemIsDark);
  return {
    background: palette.ground[1],
    label: palette.quiet,
    pay: palette.payDigits,
    severance: palette.severanceDigits,
  };
}

export function buildSnapshot(profile: Profile, plan: Plan, now: number): WidgetSnapshot {
  // Hidden amounts are left out of the file altogether.
  const shown = (amount: number): number => (profile.hideAmounts ? 0 : amount);
  const mask = profile.hideAmounts ? MASK : null;

  const segment = ({ pay, severance }: DayFigures): WidgetSegment => {
    const { label, text } = severanceHeadline(severance, plan.advanced);
    return {
      start: pay.start,
      end: pay.end,
      payFrom: shown(pay.from),
      payTo: shown(pay.to),
      severanceFrom: shown(counterAt(severance, pay.start)),
      severanceTo: shown(counterAt(severance, pay.end)),
      severanceLabel: label,
      payText: mask,
      severanceText: text ?? mask,
    };
  };

  const { day, period, pay, severance } = figuresOn(plan, dayAt(now));
  return {
    version: 1,
    computedAt: new Date(now).toISOString(),
    monthPay: shown(valueAt(pay, now)),
    monthlyTotal: shown(period.total),
    severance: shown(counterAt(severance, now)),
    dailyAccrual: shown(severance.state === 'accruing' ? severance.accrual.daily : 0),
    state: severance.state,
    daysLeft: 'daysLeft' in severance ? severance.daysLeft : 0,
    theme: profile.theme,
    labels: {
      pay: t('pay.title'),
      wonBefore: t('unit.wonBefore'),
      wonAfter: t('unit.wonAfter'),
      openApp: t('widget.openApp'),
      asOf: t('widget.asOf', { time: '{time}' }),
    },
    light: colors(profile, false),
    dark: colors(profile, true),
    segments: Array.from({ length: SNAPSHOT_DAYS + 1 }, (_, offset) =>
      segment(figuresOn(plan, day + offset)),
    ),
  };
}
