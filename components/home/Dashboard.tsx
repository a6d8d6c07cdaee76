import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/layouts/Buttons';
import { Notice } from '@/components/layouts/Notice';
import { Page } from '@/components/layouts/Pages';
import { Caption } from '@/components/layouts/ThemedText';
import { GUTTER, MAX_WIDTH } from '@/constants/layout';
import { useAmounts } from '@/hooks/useAmounts';
import { useFigures } from '@/hooks/useFigures';
import { useLayout } from '@/hooks/useLayout';
import { spanOn } from '@/payroll/plan';
import { openDeskClock } from '@/stores/deskMode';
import { useReady } from '@/stores/saved';

import { Breakdown } from './Breakdown';
import { PayCard } from './PayCard';
import { SeveranceCard } from './SeveranceCard';
import { SinceLastCheck } from './SinceLastCheck';
import { TaxCard } from './TaxCard';

export function Dashboard(): ReactElement {
  const { t } = useTranslation();
  const { plan, growth, advancedReset } = useReady((ready) => ready);
  const figures = useFigures();
  const { hidden, toggleHidden } = useAmounts();
  const { wide, twoColumns, columnWidth } = useLayout();
  const { accrual, state } = figures.severance;
  const column = twoColumns && styles.half;

  const actions = (
    <>
      <IconAction
        icon={hidden ? 'eye-off-outline' : 'eye-outline'}
        label={t(hidden ? 'action.showAmounts' : 'action.hideAmounts')}
        testID="hide-amounts"
        onPress={toggleHidden}
      />
      <IconAction
        icon="clock-digital"
        label={t('desk.open')}
        testID="open-desk-clock"
        onPress={openDeskClock}
      />
    </>
  );
  return (
    <Page title={t(wide ? 'screen.Home' : 'appName')} actions={actions} maxWidth={MAX_WIDTH.page}>
      {advancedReset && <Notice role="alert" text={t('storage.advancedReset')} />}
      {growth.length > 0 && <SinceLastCheck growth={growth} />}
      <View style={[styles.cards, twoColumns && styles.sideBySide]}>
        <View style={column}>
          <PayCard figures={figures} span={spanOn(plan, figures.day)} width={columnWidth} />
        </View>
        <View style={column}>
          <SeveranceCard figures={figures} plan={plan} width={columnWidth} />
        </View>
      </View>
      {plan.advanced.showTaxEstimate && state === 'accruing' && <TaxCard accrual={accrual} />}
      <Breakdown figures={figures} plan={plan} />
      <Caption>{t('severance.disclaimer')}</Caption>
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { gap: GUTTER },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
