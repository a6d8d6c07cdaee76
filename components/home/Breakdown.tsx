import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layouts/Card';
import { LedgerLine } from '@/components/layouts/LedgerLine';
import { Ruled } from '@/components/layouts/Ruled';
import { Caption } from '@/components/layouts/ThemedText';
import { LinkRow } from '@/components/lists/LinkRow';
import { CARD_GAP, CARD_PADDING } from '@/constants/layout';
import { formatInstant } from '@/format/dates';
import { workedSums } from '@/format/workedSums';
import { useAmounts } from '@/hooks/useAmounts';
import { useNow } from '@/hooks/useFigures';
import type { DayFigures } from '@/payroll/figures';
import type { Plan } from '@/payroll/plan';

interface Props {
  figures: DayFigures;
  plan: Plan;
}

/** It holds still for a minute at a time, long enough to redo on a calculator. */
function Sums({ figures, plan }: Props): ReactElement {
  const { t } = useTranslation();
  const { won } = useAmounts();
  const now = useNow(60);
  return (
    <View style={styles.sums}>
      <Caption>{t('breakdown.asOf', { time: formatInstant(now, 'time') })}</Caption>
      <Ruled>
        {workedSums({ plan, figures, now, won }).map((sum, index) => (
          <LedgerLine key={index} tone="text" {...sum} />
        ))}
      </Ruled>
    </View>
  );
}

export function Breakdown(props: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <LinkRow
        icon="calculator-variant-outline"
        title={t('breakdown.title')}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && <Sums {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  sums: { padding: CARD_PADDING, paddingTop: 0, gap: CARD_GAP },
});
