import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/layouts/Notice';
import { useToday } from '@/hooks/useFigures';
import { hasHolidayList } from '@/payroll/holidays';
import { partsOf } from '@/units/days';

export function HolidayListNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { year } = partsOf(useToday());
  return hasHolidayList(year) ? null : (
    <Notice kind="info" text={t('workweek.noHolidayList', { year })} />
  );
}
