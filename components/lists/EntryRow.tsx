import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { IconAction } from '@/components/layouts/Buttons';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { RADIUS } from '@/constants/layout';
import { formatDay } from '@/format/dates';
import { formatPay } from '@/format/pay';
import { useAmounts } from '@/hooks/useAmounts';
import type { HistoryRow } from '@/hooks/useHistory';
import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';
import type { SalaryEntry } from '@/models/stored';
import { countsAsService, monthlyAmount } from '@/payroll/wage';
import { dayOf, partsOf } from '@/units/days';

import { SwipeToDelete } from './SwipeToDelete';

interface Props extends HistoryRow {
  width: number;
  onEdit(entry: SalaryEntry): void;
  onDelete(entry: SalaryEntry): Promise<void>;
}

export const EntryRow = memo(function EntryRow({
  entry,
  timing,
  first,
  width,
  onEdit,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const stacked = useCramped();
  const { won } = useAmounts();
  const day = dayOf(entry.effectiveDate);
  const tags = (
    [
      timing !== 'past' && timing,
      first && 'first',
      !countsAsService(entry) && 'underHours',
    ] as const
  ).filter((tag) => tag !== false);
  const border =
    timing === 'current'
      ? { borderColor: palette.primary, borderWidth: 2 }
      : { borderColor: palette.rule };

  const card = (
    <View
      testID="history-row"
      style={[styles.card, border, { width, backgroundColor: palette.card }]}
    >
      <TouchableRipple role="button" onPress={() => onEdit(entry)} style={styles.fill}>
        <View style={stacked ? styles.stacked : styles.entry}>
          <View style={!stacked && [styles.date, { borderColor: palette.rule }]}>
            <Caption maxFontSizeMultiplier={1.5}>{partsOf(day).year}</Caption>
            <ThemedText variant="titleSmall" maxFontSizeMultiplier={1.5}>
              {formatDay(day, 'shortMonthDay')}
            </ThemedText>
          </View>
          <View style={[styles.details, !stacked && styles.fill]}>
            <ThemedText variant="titleMedium" maxFontSizeMultiplier={2}>
              {won(monthlyAmount(entry))}
            </ThemedText>
            {entry.hourlyWage !== null && <Caption>{formatPay(entry, won)}</Caption>}
            {tags.length > 0 && (
              <View style={styles.tags}>
                {tags.map((tag) => (
                  <ThemedText
                    key={tag}
                    variant="labelMedium"
                    tone="onSoft"
                    style={[styles.tag, { backgroundColor: palette.soft }]}
                  >
                    {t(`history.${tag}`)}
                  </ThemedText>
                ))}
              </View>
            )}
          </View>
        </View>
      </TouchableRipple>
      {!first && (
        <IconAction
          icon="trash-can-outline"
          tone="quiet"
          label={t('history.remove', { date: formatDay(day) })}
          onPress={() => onDelete(entry)}
        />
      )}
    </View>
  );
  return first ? card : <SwipeToDelete onDelete={() => onDelete(entry)}>{card}</SwipeToDelete>;
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
  entry: { flexDirection: 'row', padding: 12, gap: 12 },
  stacked: { padding: 12, paddingRight: 0, gap: 4 },
  date: {
    minWidth: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    paddingRight: 10,
  },
  details: { justifyContent: 'center', gap: 4 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 8, overflow: 'hidden' },
});
