import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MASK, numberParts } from '@/format/amounts';
import { useAmounts } from '@/hooks/useAmounts';
import { type Line, valueAt } from '@/payroll/line';

import { type FigureLook, LiveFigure, StillFigure } from './Figures';
import { Spoken } from './Spoken';
import { SpokenAmount } from './SpokenAmount';

interface Props extends FigureLook {
  line: Line;
  label: string;
}

/** A large live amount with two small decimals. It takes its size from the room it has. */
export function Counter({ line, label, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SpokenAmount label={label} line={line}>
      {useAmounts().hidden ? (
        <StillFigure text={MASK} {...look} />
      ) : (
        <LiveFigure
          partsAt={(now) => numberParts(valueAt(line, now), 2)}
          before={t('unit.wonBefore')}
          after={t('unit.wonAfter')}
          {...look}
        />
      )}
    </SpokenAmount>
  );
}

/** `decimals` should be enough for the last of them to move every second. */
export function PercentCounter({
  line,
  label,
  decimals,
  ...look
}: Props & { decimals: number }): ReactElement {
  const partsAt = (now: number): [string, string] => numberParts(valueAt(line, now), decimals);
  return (
    <Spoken read={(now) => `${label}, ${partsAt(now)[0]}%`}>
      <LiveFigure partsAt={partsAt} before="" after="%" {...look} />
    </Spoken>
  );
}
