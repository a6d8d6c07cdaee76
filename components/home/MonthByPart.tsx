import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Caption } from '@/components/layouts/ThemedText';
import type { Tone } from '@/constants/themes';
import type { WonFormat } from '@/format/amounts';
import type { HourlyPay } from '@/models/stored';
import { monthByPart } from '@/payroll/hourly';
import { gainAtFifteenHours } from '@/payroll/nearFifteen';
import type { Day } from '@/units/days';

interface Props {
  pay: HourlyPay;
  day: Day;
  won: WonFormat;
  tone?: Tone;
}

export function MonthByPart({ pay, day, won, tone }: Props): ReactElement {
  const { t } = useTranslation();
  const gain = gainAtFifteenHours(pay, day);
  return (
    <>
      {monthByPart(pay).map(({ part, amount }) => (
        <LedgerLine key={part} tone={tone} label={t(`hourly.${part}`)} value={won(amount)} />
      ))}
      {gain && (
        <Caption tone={tone ?? 'quiet'}>
          {t('hourly.nearFifteen', { monthly: won(gain.monthly), severance: won(gain.severance) })}
        </Caption>
      )}
    </>
  );
}
