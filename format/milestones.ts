import { t } from '@/locales/i18n';
import type { Milestone } from '@/models/stored';

import { formatRoundWon } from './amounts';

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
