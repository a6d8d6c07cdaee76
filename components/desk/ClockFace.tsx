import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveAmount, LivePercent } from '@/components/counters/LiveAmount';
import { ThemedText } from '@/components/layouts/ThemedText';
import { briefStanding, severanceHeadline } from '@/format/severance';
import { useAmounts } from '@/hooks/useAmounts';
import { useFigures, usePlan } from '@/hooks/useFigures';
import { usePhase } from '@/hooks/useWorkday';
import { periodPercent } from '@/payroll/monthPay';

import { DeskText, sized } from './DeskText';
import type { FaceSize } from './faceSize';
import { PAY_FIGURES, type PayFigure } from './PayPanel';
import { TimeOfDay } from './TimeOfDay';

export function ClockFace({ width, height, words }: FaceSize): ReactElement {
  const { t } = useTranslation();
  const { hidden } = useAmounts();
  const plan = usePlan();
  const { period, pay, severance } = useFigures();
  const today = usePhase();
  const text = {
    variant: 'titleSmall',
    allowFontScaling: false,
    style: sized(words * 1.5),
  } as const;

  const labelled = (label: string, figure: ReactNode): ReactElement => (
    <View style={width > height && styles.equal}>
      <DeskText size={Math.max(words * 0.85, 12)}>{label}</DeskText>
      {figure}
    </View>
  );

  function payFigure(figure: PayFigure): ReactElement {
    const { testID, decimals } = PAY_FIGURES[figure.of];
    const look = {
      ...text,
      testID,
      label: t(`${figure.of}.${hidden ? 'progress' : 'title'}`),
      tone: 'text',
    } as const;
    return labelled(
      look.label,
      hidden ? (
        <LivePercent line={figure.percent} decimals={decimals} {...look} />
      ) : (
        <LiveAmount line={figure.pay} {...look} />
      ),
    );
  }

  function severanceFigure(): ReactElement {
    const look = { ...text, testID: 'desk-severance', tone: 'severanceDigits' } as const;
    const { label } = severanceHeadline(severance, plan.advanced);
    if (severance.state === 'accruing')
      return labelled(
        label,
        <LiveAmount label={label} line={severance.accrual.amount} {...look} />,
      );
    return labelled(
      label,
      <ThemedText {...look}>{briefStanding(severance, plan).figure}</ThemedText>,
    );
  }

  return (
    <>
      <TimeOfDay width={width} height={height - words * 5} tone="payDigits" />
      <View style={{ flexDirection: width > height ? 'row' : 'column', gap: words }}>
        {payFigure({ of: 'today', ...today })}
        {payFigure({ of: 'pay', pay, percent: periodPercent(period) })}
        {severanceFigure()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ equal: { flex: 1 } });
