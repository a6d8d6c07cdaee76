import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { digitSize } from '@/components/counters/digitSize';
import { formatInstant } from '@/format/dates';
import { paydayWords } from '@/format/workday';
import { useAmounts } from '@/hooks/useAmounts';
import { useMinute } from '@/hooks/useFigures';
import { usePalette } from '@/hooks/usePalette';
import { useDaysToPayday, usePhase, usePhases, usePhaseWords } from '@/hooks/useWorkday';
import type { Phase } from '@/payroll/workday';

import { DeskText } from './DeskText';
import type { FaceSize } from './faceSize';
import { PayPanel } from './PayPanel';

function Standing({ phase, width, height, words }: FaceSize & { phase: Phase }): ReactElement {
  const { t } = useTranslation();
  const { hidden, won } = useAmounts();
  const daysToPayday = useDaysToPayday();
  const notes = [
    formatInstant(useMinute(), 'time'),
    phase.rate !== null && !hidden && t('today.rate', { amount: won(phase.rate) }),
    daysToPayday !== null && paydayWords(daysToPayday),
    phase.state === 'spread' && t('desk.noHours'),
  ];
  return (
    <View>
      <DeskText
        testID="desk-state"
        variant="titleLarge"
        tone="severanceDigits"
        size={Math.min(height * 0.14, width / 13)}
      >
        {usePhaseWords(phase)}
      </DeskText>
      <DeskText size={words}>{notes.filter(Boolean).join(' · ')}</DeskText>
    </View>
  );
}

export function TodayFace(face: FaceSize): ReactElement {
  const { width, height, words } = face;
  const { name } = usePalette();
  const phase = usePhase();
  const ceiling = useAmounts().sizedFor(Math.max(...usePhases().map(({ pay }) => pay.to)));
  return (
    <>
      <PayPanel
        of="today"
        {...phase}
        size={{ width, words, digits: digitSize(name, ceiling, width, height * 0.36) }}
      />
      <Standing phase={phase} {...face} />
    </>
  );
}
