import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/layouts/Notice';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { FULL_WEEK_HOURS } from '@/constants/law';
import { RADIUS } from '@/constants/layout';
import { formatWon } from '@/format/amounts';
import { formatConversion } from '@/format/pay';
import { usePalette } from '@/hooks/usePalette';
import type { Pay } from '@/models/stored';
import { countsAsService, holidayHours, missedMinimumWage, monthlyAmount } from '@/payroll/wage';
import type { Day } from '@/units/days';

interface Props {
  pay: Pay & { monthlyAmount: null };
  day: Day;
}

export function HourlyConversion({ pay, day }: Props): ReactElement {
  const { t } = useTranslation();
  const missed = missedMinimumWage(pay, day);
  return (
    <>
      <View style={[styles.result, { backgroundColor: usePalette().soft }]}>
        <Caption tone="onSoft">{t('hourly.title')}</Caption>
        <ThemedText variant="headlineSmall" tone="onSoft" maxFontSizeMultiplier={1.3}>
          {formatWon(monthlyAmount(pay))}
        </ThemedText>
        <Caption tone="onSoft">{formatConversion(pay, holidayHours(pay))}</Caption>
        {pay.weeklyHours > FULL_WEEK_HOURS && (
          <Caption tone="onSoft">{t('hourly.noPremium')}</Caption>
        )}
      </View>
      {!countsAsService(pay) && <Notice role="alert" text={t('hourly.underHours')} />}
      {missed && (
        <Notice
          text={t('hourly.belowMinimum', { year: missed.year, minimum: formatWon(missed.minimum) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ result: { padding: 14, gap: 2, borderRadius: RADIUS.row } });
