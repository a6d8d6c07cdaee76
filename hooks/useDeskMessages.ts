import { useTranslation } from 'react-i18next';

import { milestoneLines } from '@/format/milestones';
import { save } from '@/stores/ledger';
import { useReady } from '@/stores/saved';

import { useAnnouncement } from './useAccessibility';
import { useAmounts } from './useAmounts';
import { useWaitingMilestones } from './useCelebration';
import { useFigures } from './useFigures';
import { useSeveranceNews } from './useSeveranceNews';

/** The quiet lines at the foot of every face. */
export function useDeskMessages(celebrate: () => void): { text: string; onPress?(): unknown }[] {
  const { t } = useTranslation();
  const { hidden } = useAmounts();
  const failure = useReady(({ saveFailed }) => saveFailed) ? t('desk.saveFailed') : '';
  useAnnouncement(failure);
  return [
    { text: failure, onPress: save },
    { text: milestoneLines(useWaitingMilestones(), hidden).join(' · '), onPress: celebrate },
    { text: useSeveranceNews(useFigures()).join(' ') },
  ].filter(({ text }) => text !== '');
}
