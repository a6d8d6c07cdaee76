import { t } from '@/locales/i18n';
import type { Milestone } from '@/models/stored';

import { formatRoundWon } from './amounts';
import { formatInstant } from './dates';

/** One line for each milestone; with amounts hidden, one line stands for all the goals. */
export function milestoneLines(marks: Pick<Milestone, 'threshold'>[], hidden: boolean): string[] {
  const lines = marks.map(({ threshold }) => {
    if (threshold === null) return t('milestone.anniversary');
    return hidden
      ? t('milestone.hiddenAmount')
      : t('milestone.amount', { amount: formatRoundWon(threshold) });
  });
  return [...new Set(lines)];
}

export interface DatedMilestones {
  date: string;
  lines: string[];
}

/** Those of one day together, the earliest first. */
export function datedMilestones(milestones: Milestone[], hidden: boolean): DatedMilestones[] {
  const instantOf = ({ reachedAt }: Milestone): number => Date.parse(reachedAt);
  const dateOf = (milestone: Milestone): string => formatInstant(instantOf(milestone), 'date');
  const inOrder = [...milestones].sort((a, b) => instantOf(a) - instantOf(b));
  return [...new Set(inOrder.map(dateOf))].map((date) => ({
    date,
    lines: milestoneLines(
      inOrder.filter((milestone) => dateOf(milestone) === date),
      hidden,
    ),
  }));
}
