import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemedText } from '@/components/layouts/ThemedText';
import { MASK, numberParts } from '@/format/amounts';
import { useAmounts } from '@/hooks/useAmounts';
import { type Line, valueAt } from '@/payroll/line';

import { Spoken } from './Spoken';
import { SpokenAmount } from './SpokenAmount';
import { Ticker } from './Ticker';

interface Props extends Omit<ComponentProps<typeof ThemedText>, 'children'> {
  label: string;
  line: Line;
}

/** A small live amount, in whole won. */
export function LiveAmount({ label, line, ...text }: Props): ReactElement {
  const { t } = useTranslation();
  const { hidden } = useAmounts();
  return (
    <SpokenAmount label={label} line={line}>
      <ThemedText variant="titleSmall" maxFontSizeMultiplier={1.3} {...text}>
        {hidden ? (
          MASK
        ) : (
          <>
            {t('unit.wonBefore')}
            <Ticker partsAt={(now) => numberParts(valueAt(line, now), 0)} />
            {t('unit.wonAfter')}
          </>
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
  const partsAt = (now: number): [string, string] => numberParts(valueAt(line, now), decimals);
  return (
    <Spoken read={(now) => `${label}, ${partsAt(now)[0]}%`}>
      <ThemedText {...text}>
        <Ticker partsAt={partsAt} />%
      </ThemedText>
    </Spoken>
  );
}
