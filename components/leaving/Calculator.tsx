import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layouts/Card';
import { Columns } from '@/components/layouts/Columns';
import { Caption } from '@/components/layouts/ThemedText';
import { GUTTER } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';
import { useLeaving } from '@/hooks/useLeaving';

import { AdviceList } from './AdviceList';
import { Chart } from './Chart';
import { CurveLegend } from './CurveLegend';
import { DayStepper } from './DayStepper';
import { NothingOwed } from './NothingOwed';
import { Outcome } from './Outcome';
import { PayoutCheck } from './PayoutCheck';
import { Statement } from './Statement';

interface Props {
  stated: number | null;
  payslips: number | null;
}

export function Calculator({ stated, payslips }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, error, dragging, curve, live, settled, advice, type, pick, step } =
    useLeaving(payslips);
  const width = useLayout().columnWidth - 2 * GUTTER - 2;
  const height = Math.round(Math.max(width * 0.6, 220));
  const valid = error === undefined;
  return (
    <Columns>
      <Card style={styles.card}>
        <DayStepper text={text} error={error} onType={type} onStep={step} />
        {valid && (
          <>
            <Outcome leaving={live} width={width} settled={!dragging} />
            {payslips !== null && settled.accrual?.wage && <Caption>{t('payout.inUse')}</Caption>}
            {!settled.accrual && <NothingOwed lastDay={settled.lastDay} />}
            <AdviceList advice={advice} stale={dragging} onPick={pick} />
            <View style={{ height }}>
              <Chart curve={curve} day={live.lastDay} width={width} height={height} onPick={pick} />
            </View>
            <CurveLegend curve={curve} onPick={pick} />
          </>
        )}
      </Card>
      <View style={styles.papers}>
        {valid && <Statement leaving={settled} />}
        {valid && <PayoutCheck leaving={settled} stated={stated} />}
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({ card: { padding: GUTTER }, papers: { gap: GUTTER } });
