import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/forms/Group';
import { LinkRow } from '@/components/lists/LinkRow';
import { formatHours } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import { formatPay } from '@/format/pay';
import { useAmounts } from '@/hooks/useAmounts';
import { usePlan, useToday } from '@/hooks/useFigures';
import { useGoTo } from '@/hooks/useGoTo';
import { spanOn } from '@/payroll/plan';
import { weekOf } from '@/payroll/timetable';
import { useReady } from '@/stores/saved';

import { HolidayListNotice } from './HolidayListNotice';

export function WorkGroup(): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { won } = useAmounts();
  const plan = usePlan();
  const { entry } = spanOn(plan, useToday());
  const { workweek, payday } = useReady(({ data }) => data.profile);
  const schedule = [
    workweek && t('settings.weeklyHours', { hours: formatHours(weekOf(workweek).weeklyHours) }),
    payday && t('settings.payday', { day: payday }),
  ].filter(Boolean);
  return (
    <>
      <Group flush legend={t('settings.work')}>
        <LinkRow
          icon="cash"
          title={t('settings.pay')}
          caption={formatPay(entry, won)}
          onPress={() => goTo('Pay')}
        />
        <LinkRow
          icon="calendar-outline"
          title={t('screen.Employment')}
          caption={t('settings.employment', {
            date: formatDay(plan.startDay),
            day: plan.periodStartDay,
          })}
          onPress={() => goTo('Employment')}
        />
        <LinkRow
          icon="clock-outline"
          title={t('screen.Workweek')}
          caption={schedule.join(' · ') || t('settings.noSchedule')}
          onPress={() => goTo('Workweek')}
        />
        <LinkRow
          icon="tune-variant"
          title={t('screen.Advanced')}
          caption={t('settings.advancedCaption')}
          onPress={() => goTo('Advanced')}
        />
      </Group>
      {schedule.length > 0 && <HolidayListNotice />}
    </>
  );
}
