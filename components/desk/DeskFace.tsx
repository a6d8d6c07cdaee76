import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Counter } from '@/components/counters/Counter';
import { digitSize } from '@/components/counters/digitSize';
import { LiveProgress } from '@/components/counters/Progress';
import { ThemedText } from '@/components/layouts/ThemedText';
import { FONTS } from '@/constants/fonts';
import { formatDayRange, formatInstant } from '@/format/dates';
import { useFigures, useNow } from '@/hooks/useFigures';
import { usePalette } from '@/hooks/usePalette';
import { counterAt } from '@/payroll/severance';

import { DeskPanel, type PanelSize } from './DeskPanel';
import { DeskSeverance } from './DeskSeverance';

interface Props {
  width: number;
  height: number;
}

const GAP = 20;
// A phone's browser, on its side, leaves less than this under its toolbars.
const ROOM_FOR_LARGE_TIME = 300;

function TimeOfDay({ size, large }: { size: number; large: boolean }): ReactElement {
  const now = useNow(60);
  const font = usePalette().name === 'deskclock' ? FONTS.mono : FONTS.bold;
  const timeSize = size * (large ? 2.6 : 1.2);
  return (
    <View style={[styles.time, !large && styles.oneLine]}>
      <ThemedText
        allowFontScaling={false}
        style={[font, { fontSize: timeSize, lineHeight: timeSize * 1.2 }]}
      >
        {formatInstant(now, 'time')}
      </ThemedText>
      <ThemedText
        tone="quiet"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.4 }}
      >
        {formatInstant(now, 'weekdayDate')}
      </ThemedText>
    </View>
  );
}

export function DeskFace({ width, height }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = usePalette();
  const figures = useFigures();
  const { period, pay, severance } = figures;

  const sideBySide = width > height;
  const panelWidth = sideBySide ? (width - GAP) / 2 : width;
  // One size for both counters, so that they sit on one line.
  const ceiling = Math.max(period.total, counterAt(severance, pay.end));
  const size: PanelSize = {
    width: panelWidth,
    digits: digitSize(name, ceiling, panelWidth, height * (sideBySide ? 0.18 : 0.09)),
    words: Math.min(Math.max(Math.min(width, height) / 26, 13), 24),
  };

  return (
    <View style={styles.face}>
      <TimeOfDay size={size.words} large={height >= ROOM_FOR_LARGE_TIME} />
      <View style={sideBySide ? styles.sideBySide : { gap: height / 18 }}>
        <DeskPanel
          size={size}
          label={t('pay.title')}
          note={formatDayRange(period)}
          progress={
            <LiveProgress
              label={t('pay.progress')}
              line={pay}
              total={period.total}
              tone="payDigits"
            />
          }
        >
          <Counter
            testID="desk-month-pay"
            label={t('pay.title')}
            line={pay}
            size={size.digits}
            tone="payDigits"
          />
        </DeskPanel>
        <DeskSeverance figures={figures} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: 'space-evenly' },
  time: { alignItems: 'center' },
  oneLine: { flexDirection: 'row', justifyContent: 'center', gap: 10 },
  sideBySide: { flexDirection: 'row', gap: GAP },
});
