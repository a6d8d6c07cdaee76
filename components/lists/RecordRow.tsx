import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/layouts/Buttons';
import { Caption, ThemedText } from '@/components/layouts/ThemedText';
import { Touchable } from '@/components/layouts/Touchable';
import { RADIUS } from '@/constants/layout';
import { formatDay } from '@/format/dates';
import { recordWords } from '@/format/records';
import { useAmounts } from '@/hooks/useAmounts';
import { useCramped } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';
import type { HistoryRecord, ListedRecord } from '@/payroll/records';
import { partsOf } from '@/units/days';

import { SwipeToDelete } from './SwipeToDelete';

interface Props extends ListedRecord {
  width: number;
  onEdit(record: HistoryRecord): void;
  onDelete(record: HistoryRecord): Promise<void>;
}

export const RecordRow = memo(function RecordRow({
  width,
  onEdit,
  onDelete,
  ...listed
}: Props): ReactElement {
  const { record, day, timing, first } = listed;
  const { t } = useTranslation();
  const palette = usePalette();
  const stacked = useCramped();
  const { title, caption, tags } = recordWords(listed, useAmounts().won);
  const border =
    timing === 'current'
      ? { borderColor: palette.primary, borderWidth: 2 }
      : { borderColor: palette.rule };

  const card = (
    <View
      testID="history-row"
      style={[styles.card, border, { width, backgroundColor: palette.card }]}
    >
      <Touchable
        onPress={() => onEdit(record)}
        style={[styles.fill, stacked ? styles.stacked : styles.entry]}
      >
        <>
          <View style={!stacked && [styles.date, { borderColor: palette.rule }]}>
            <Caption maxFontSizeMultiplier={1.5}>{partsOf(day).year}</Caption>
            <ThemedText variant="titleSmall" maxFontSizeMultiplier={1.5}>
              {formatDay(day, 'shortMonthDay')}
            </ThemedText>
          </View>
          <View style={[styles.details, !stacked && styles.fill]}>
            <ThemedText variant="titleMedium" maxFontSizeMultiplier={2}>
              {title}
            </ThemedText>
            {caption !== null && <Caption>{caption}</Caption>}
            {tags.length > 0 && (
              <View style={styles.tags}>
                {tags.map((tag) => (
                  <ThemedText
                    key={tag}
                    variant="labelMedium"
                    tone="onSoft"
                    style={[styles.tag, { backgroundColor: palette.soft }]}
                  >
                    {tag}
                  </ThemedText>
                ))}
              </View>
            )}
          </View>
        </>
      </Touchable>
      {!first && (
        <IconAction
          icon="trash-can-outline"
          tone="quiet"
          label={t('kind' in record ? 'absence.remove' : 'history.remove', {
            date: formatDay(day),
          })}
          onPress={() => onDelete(record)}
        />
      )}
    </View>
  );
  return first ? card : <SwipeToDelete onDelete={() => onDelete(record)}>{card}</SwipeToDelete>;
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
