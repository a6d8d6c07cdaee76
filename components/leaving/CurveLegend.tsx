import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/layouts/Buttons';
import { Caption } from '@/components/layouts/ThemedText';
import { formatDay } from '@/format/dates';
import { usePalette } from '@/hooks/usePalette';
import type { Curve } from '@/payroll/leavingCurve';
import type { Day } from '@/units/days';

interface Props {
  curve: Curve;
  onPick(day: Day): void;
}

export const CurveLegend = memo(function CurveLegend({ curve, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { warning, onWarning } = usePalette();
  return (
    <View style={styles.legend}>
      {curve.marks.map((mark, index) => (
        <TextLink
          key={`${mark.kind}${mark.day}`}
          tone="quiet"
          label={`${index + 1}. ${t(`leaving.mark_${mark.kind}`, { years: 'years' in mark ? mark.years : 0 })} · ${formatDay(mark.day)}`}
          onPress={() => onPick(mark.day)}
        />
      ))}
      {curve.absences.length > 0 && (
        <View style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: warning, borderColor: onWarning }]} />
          <Caption>{t('screen.Absence')}</Caption>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginVertical: -8 },
  key: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth },
});
