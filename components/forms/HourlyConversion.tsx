import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthByPart } from '@/components/home/MonthByPart';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { RADIUS } from '@/constants/layout';
import { formatWon } from '@/format/amounts';
import { usePalette } from '@/hooks/usePalette';
import { useTypedPay } from '@/hooks/useTypedPay';
import { monthlyAmount } from '@/payroll/wage';
import type { Day } from '@/units/days';

export function HourlyConversion({ day }: { day: Day }): ReactElement | null {
  const { t } = useTranslation();
  const { soft } = usePalette();
  const pay = useTypedPay();
  if (pay?.monthlyAmount !== null) return null;
  return (
    <View testID="hourly-conversion" style={[styles.result, { backgroundColor: soft }]}>
      <Caption tone="onSoft">{t('hourly.title')}</Caption>
      <ThemedText variant="headlineSmall" tone="onSoft" maxFontSizeMultiplier={1.3}>
        {formatWon(monthlyAmount(pay))}
      </ThemedText>
      <MonthByPart pay={pay} day={day} won={formatWon} tone="onSoft" />
    </View>
  );
}

const styles = StyleSheet.create({ result: { padding: 14, gap: 4, borderRadius: RADIUS.row } });
