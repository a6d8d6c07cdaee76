import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemedText } from '@/components/layouts/ThemedText';
import { formatNumber, MASK } from '@/format/amounts';
import { useAmounts } from '@/hooks/useAmounts';
import { type Line, valueAt } from '@/payroll/line';

import { Spoken, SpokenAmount } from './Spoken';
import { Ticker } from './Ticker';

interface Props extends Omit<ComponentProps<typeof ThemedText>, 'children'> {
  label: string;
  line: Line;
}

/** A small live amount, in whole won. */
export function LiveAmount({ label, line, ...text }: Props): ReactElement {
  const { t } = useTranslation();
  const { hidden } = useAmounts();
  // Looked up once, and not on every tick.
  const [before, after] = [t('unit.wonBefore'), t('unit.wonAfter')];
  return (
    <SpokenAmount label={label} line={line}>
      <ThemedText variant="titleSmall" maxFontSizeMultiplier={1.3} {...text}>
        {hidden ? (
          MASK
        ) : (
          <Ticker read={(now) => before + formatNumber(valueAt(line, now)) + after} />
        )}
      </ThemedText>
    </SpokenAmount>
  );
}

export function LivePercent({
  label,
  line,
  decimals,
  ...text
}: Props & { decimals: number }): ReactElement {
  const percentAt = (now: number, shown: number): string =>
    `${formatNumber(valueAt(line, now), shown)}%`;
  return (
    <Spoken read={(now) => `${label}, ${percentAt(now, 0)}`}>
      <ThemedText {...text}>
        <Ticker read={(now) => percentAt(now, decimals)} />
      </ThemedText>
    </Spoken>
  );
}
