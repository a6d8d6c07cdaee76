import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerLine } from '@/components/layouts/LedgerLine';
import { ThemedText } from '@/components/layouts/ThemedText';
import type { Tone } from '@/constants/themes';
import { formatNumber, MASK } from '@/format/amounts';
import { useAmounts } from '@/hooks/useAmounts';
import { type Line, valueAt } from '@/payroll/line';

import { Spoken } from './Spoken';
import { Ticker } from './Ticker';

interface Props {
  label: string;
  line: Line;
  note?: string;
  tone?: Tone;
  testID?: string;
}

/** A ledger line whose figure is live, in whole won. */
export function LiveLine({ label, line, note, tone, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const { hidden } = useAmounts();
  // Looked up once, and not on every tick.
  const [before, after] = [t('unit.wonBefore'), t('unit.wonAfter')];
  const value = (
    <Spoken label={label} line={line}>
      <ThemedText variant="titleSmall" tone={tone} testID={testID} maxFontSizeMultiplier={1.3}>
        {hidden ? (
          MASK
        ) : (
          <Ticker read={(now) => before + formatNumber(valueAt(line, now)) + after} />
        )}
      </ThemedText>
    </Spoken>
  );
  return <LedgerLine label={label} note={note} tone={tone} value={value} />;
}
