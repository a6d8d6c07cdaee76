import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/layouts/Notice';
import { QUALIFYING_WEEKLY_HOURS } from '@/constants/law';
import { formatWon } from '@/format/amounts';
import { useTypedPay } from '@/hooks/useTypedPay';
import { reachesFifteenHours } from '@/payroll/hourly';
import { missedMinimumWage } from '@/payroll/minimumWage';
import type { Day } from '@/units/days';

/** `day` is the one whose minimum wage applies. */
export function PayWarnings({ day }: { day: Day }): ReactElement | null {
  const { t } = useTranslation();
  const pay = useTypedPay();
  if (!pay) return null;
  const missed = missedMinimumWage(pay, day);
  const warnings = [
    !reachesFifteenHours(pay) &&
      t(
        (pay.weeklyHours ?? 0) >= QUALIFYING_WEEKLY_HOURS
          ? 'hourly.underHoursOneDay'
          : 'hourly.underHours',
      ),
    missed &&
      t(
        missed.raised.hourlyWage > missed.minimum
          ? 'hourly.baseBelowMinimum'
          : 'hourly.belowMinimum',
        {
          year: missed.year,
          minimum: formatWon(missed.minimum),
        },
      ),
  ].filter(Boolean);
  return warnings.length > 0 ? <Notice compact role="alert" text={warnings.join('\n')} /> : null;
}
