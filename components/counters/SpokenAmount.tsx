import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/format/amounts';
import { useAmounts } from '@/hooks/useAmounts';
import { type Line, valueAt } from '@/payroll/line';

import { Spoken } from './Spoken';

interface Props {
  label: string;
  line: Line;
  children: ReactNode;
}

export function SpokenAmount({ label, line, children }: Props): ReactElement {
  const { t } = useTranslation();
  const mask = useAmounts().hidden ? t('unit.hidden') : null;
  // Looked up once, and not as the clock goes.
  const [before, after] = [t('unit.wonBefore'), t('unit.wonAfter')];
  return (
    <Spoken
      read={(now) => `${label}, ${mask ?? before + formatNumber(valueAt(line, now)) + after}`}
    >
      {children}
    </Spoken>
  );
}
