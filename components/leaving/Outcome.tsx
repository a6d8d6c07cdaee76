import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LedgerLine } from '@/components/layouts/LedgerLine';
import { ThemedText } from '@/components/layouts/ThemedText';
import { useAnnouncement } from '@/hooks/useAccessibility';
import { useAmounts } from '@/hooks/useAmounts';
import type { Leaving } from '@/payroll/leaving';

interface Props {
  leaving: Leaving;
  width: number;
  settled: boolean;
}

const LARGEST = 40;
const EMS_PER_CHARACTER = 0.62;

export function Outcome({ leaving, width, settled }: Props): ReactElement {
  const { t } = useTranslation();
  const { won } = useAmounts();
  const owed = won(leaving.owed);
  const fontSize = Math.min(width / (Math.max(owed.length, 12) * EMS_PER_CHARACTER), LARGEST);
  useAnnouncement(settled ? `${t('leaving.owed')} ${owed}` : undefined);
  return (
    <View role="status">
      <ThemedText tone="quiet">{t('leaving.owed')}</ThemedText>
      <ThemedText
        testID="leaving-owed"
        variant="headlineLarge"
        tone="severanceDigits"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: LARGEST * 1.2 }}
      >
        {owed}
      </ThemedText>
      <LedgerLine
        testID="leaving-after-tax"
        label={t('leaving.afterTax')}
        value={won(leaving.afterTax)}
      />
    </View>
  );
}
