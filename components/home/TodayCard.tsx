import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LiveAmount } from '@/components/counters/LiveAmount';
import { LiveProgress } from '@/components/counters/Progress';
import { TextLink } from '@/components/layouts/Buttons';
import { Card } from '@/components/layouts/Card';
import { Spread } from '@/components/layouts/Spread';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { useAmounts } from '@/hooks/useAmounts';
import { useGoTo } from '@/hooks/useGoTo';
import { usePhaseWords } from '@/hooks/useWorkday';
import type { Phase } from '@/payroll/workday';

function StateLink({ phase }: { phase: Phase }): ReactElement {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const words = usePhaseWords(phase);
  return (
    <TextLink
      testID="today-state"
      label={words}
      name={`${words}: ${t('screen.Workweek')}`}
      onPress={() => goTo('Workweek')}
    />
  );
}

export function TodayCard({ phase }: { phase: Phase }): ReactElement {
  const { t } = useTranslation();
  const { won } = useAmounts();
  return (
    <Card style={styles.card}>
      <Spread>
        <ThemedText variant="labelLarge" tone="quiet">
          {t('today.title')}
        </ThemedText>
        <StateLink phase={phase} />
      </Spread>
      <Spread>
        <LiveAmount
          testID="today-pay"
          variant="headlineSmall"
          tone="payDigits"
          label={t('today.title')}
          line={phase.pay}
          style={styles.amount}
        />
        {phase.rate !== null && (
          <Caption style={styles.amount}>{t('today.rate', { amount: won(phase.rate) })}</Caption>
        )}
      </Spread>
      <LiveProgress label={t('today.progress')} line={phase.percent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 16, gap: 0 },
  amount: { marginTop: -6, marginBottom: 6 },
});
