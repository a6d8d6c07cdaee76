import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { digitSize } from '@/components/counters/digitSize';
import { MASK } from '@/format/amounts';
import { formatDayRange } from '@/format/dates';
import { useAmounts } from '@/hooks/useAmounts';
import { useFigures } from '@/hooks/useFigures';
import { usePalette } from '@/hooks/usePalette';
import { usePhase } from '@/hooks/useWorkday';
import { periodPercent } from '@/payroll/monthPay';
import { counterAt } from '@/payroll/severance';

import { DeskText } from './DeskText';
import type { FaceSize } from './faceSize';
import { PayPanel } from './PayPanel';
import { SeverancePanel } from './SeverancePanel';
import { TimeOfDay } from './TimeOfDay';

export function CountersFace({ width, height, words }: FaceSize): ReactElement {
  const { t } = useTranslation();
  const { name } = usePalette();
  const { hidden, sizedFor } = useAmounts();
  const { period, pay, severance } = useFigures();
  const today = usePhase();

  const sideBySide = width > height;
  const gap = words * (sideBySide ? 1.2 : 2);
  const panelWidth = sideBySide ? (width - gap) / 2 : width;
  // One size for both counters, so that they sit on one line.
  const ceiling = sizedFor(Math.max(period.total, counterAt(severance, pay.end)));
  const size = {
    words,
    width: panelWidth,
    digits: digitSize(name, ceiling, panelWidth, height * (sideBySide ? 0.22 : 0.1)),
  };

  const maskedSeverance = (
    <DeskText size={words}>
      {t('severance.plainTitle')} <Text testID="desk-severance">{MASK}</Text>
    </DeskText>
  );
  return (
    <>
      <TimeOfDay width={width * 0.7} height={height * (sideBySide ? 0.27 : 0.16)} />
      <View style={{ flexDirection: sideBySide ? 'row' : 'column', gap }}>
        <PayPanel
          of="pay"
          pay={pay}
          percent={periodPercent(period)}
          size={size}
          note={formatDayRange(period)}
        />
        {hidden && severance.state === 'accruing' ? (
          <PayPanel of="today" {...today} size={size} note={maskedSeverance} />
        ) : (
          <SeverancePanel severance={severance} size={size} />
        )}
      </View>
    </>
  );
}
