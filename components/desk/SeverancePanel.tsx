import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Counter } from '@/components/counters/Counter';
import { countdownSize } from '@/components/counters/digitSize';
import { StillFigure } from '@/components/counters/Figures';
import { LiveProgress, Progress } from '@/components/counters/Progress';
import { formatDays, formatRoundWon } from '@/format/amounts';
import { briefStanding, severanceHeadline } from '@/format/severance';
import { usePlan } from '@/hooks/useFigures';
import { useGoal } from '@/hooks/useGoal';
import type { Accrual } from '@/payroll/accrual';
import type { Severance } from '@/payroll/severance';

import { DeskPanel, type PanelSize } from './DeskPanel';
import { DeskText } from './DeskText';
import { OwedLine } from './OwedLine';

const FIGURE = { tone: 'severanceDigits', testID: 'desk-severance' } as const;

function Accruing({
  accrual,
  label,
  size,
}: {
  accrual: Accrual;
  label: string;
  size: PanelSize;
}): ReactElement {
  const { t } = useTranslation();
  const { goal, days } = useGoal(accrual);
  return (
    <DeskPanel
      size={size}
      label={label}
      note={`${t('severance.goal', { goal: formatRoundWon(goal) })} ${t('severance.goalDays', { days: formatDays(days) })}`}
      progress={
        <LiveProgress
          label={t('severance.goalProgress')}
          line={accrual.amount}
          total={goal}
          tone={FIGURE.tone}
        />
      }
    >
      <Counter label={label} line={accrual.amount} size={size.digits} {...FIGURE} />
    </DeskPanel>
  );
}

/** Not for an accruing amount that is hidden: its goal would give it away. */
export function SeverancePanel({
  severance,
  size,
}: {
  severance: Severance;
  size: PanelSize;
}): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const { label } = severanceHeadline(severance, plan.advanced);
  if (severance.state === 'accruing')
    return <Accruing accrual={severance.accrual} label={label} size={size} />;

  const { figure, note } = briefStanding(severance, plan);
  return (
    <DeskPanel
      size={size}
      label={label}
      progress={
        severance.state === 'locked' && (
          <Progress
            label={t('severance.progress')}
            percent={severance.percent}
            tone={FIGURE.tone}
          />
        )
      }
      note={
        <View>
          <DeskText size={size.words}>{note}</DeskText>
          <OwedLine severance={severance} size={size.words} />
        </View>
      }
    >
      <StillFigure text={figure} size={countdownSize(size.width, size.digits)} {...FIGURE} />
    </DeskPanel>
  );
}
