import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Counter, StillFigure } from '@/components/counters/Counter';
import { countdownSize } from '@/components/counters/digitSize';
import { LiveProgress, Progress } from '@/components/counters/Progress';
import { formatDays } from '@/format/amounts';
import { formatDay } from '@/format/dates';
import { severanceHeadline } from '@/format/severance';
import { useAmounts } from '@/hooks/useAmounts';
import { useGoal } from '@/hooks/useGoal';
import type { Accrual } from '@/payroll/accrual';
import type { DayFigures } from '@/payroll/figures';
import { unlockDay } from '@/payroll/severance';
import { useReady } from '@/stores/saved';

import { DeskPanel, type PanelSize } from './DeskPanel';

const FIGURE = { tone: 'severanceDigits', testID: 'desk-severance' } as const;

function Accruing(props: { accrual: Accrual; label: string; size: PanelSize }): ReactElement {
  const { accrual, label, size } = props;
  const { t } = useTranslation();
  const { roundWon } = useAmounts();
  const { goal, days } = useGoal(accrual);
  return (
    <DeskPanel
      size={size}
      label={label}
      note={t('desk.goal', { goal: roundWon(goal), days: formatDays(days) })}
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

export function DeskSeverance({
  figures: { severance },
  size,
}: {
  figures: DayFigures;
  size: PanelSize;
}): ReactElement {
  const { t } = useTranslation();
  const plan = useReady((ready) => ready.plan);
  const { label, text } = severanceHeadline(severance, plan.advanced);
  const still = (words: string | null): ReactElement => (
    <StillFigure text={words ?? ''} size={countdownSize(size.width, size.digits)} {...FIGURE} />
  );

  switch (severance.state) {
    case 'accruing':
      return <Accruing accrual={severance.accrual} label={label} size={size} />;
    case 'locked': {
      const unlock = unlockDay(plan);
      return (
        <DeskPanel
          size={size}
          label={label}
          note={
            unlock === null
              ? t('desk.neverUnlocks')
              : t('desk.unlocksOn', { date: formatDay(unlock) })
          }
          progress={
            <Progress
              label={t('severance.progress')}
              percent={severance.percent}
              tone={FIGURE.tone}
            />
          }
        >
          {still(text)}
        </DeskPanel>
      );
    }
    case 'prehire':
      return (
        <DeskPanel
          size={size}
          label={label}
          note={t('severance.startsOn', { date: formatDay(plan.startDay) })}
        >
          {still(text)}
        </DeskPanel>
      );
    case 'ineligible':
      return (
        <DeskPanel size={size} label={label} note={text ?? ''}>
          {still(t(severance.countedDays > 0 ? 'desk.paused' : 'desk.none'))}
        </DeskPanel>
      );
  }
}
