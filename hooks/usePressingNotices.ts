import { useTranslation } from 'react-i18next';

import { formatWon } from '@/format/amounts';
import { lacksPremiumAnswer } from '@/payroll/hourly';
import { overtakenByMinimum } from '@/payroll/minimumWage';
import { answerPremiums } from '@/stores/edits';
import { savePreferences } from '@/stores/preferences';
import { useReady } from '@/stores/saved';
import { dateOf } from '@/units/days';

import { usePlan, useToday } from './useFigures';
import { useGoTo } from './useGoTo';

interface PressingNotice {
  text: string;
  role?: 'alert';
  actions: { label: string; onPress(): unknown }[];
  onDismiss?(): void;
}

/** What may be making Home's figures wrong. */
export function usePressingNotices(): PressingNotice[] {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const { entries } = usePlan();
  const missed = overtakenByMinimum(entries, useToday());
  const { losses, hideAmounts, minimumWageDismissedYear } = useReady(({ data }) => data.profile);
  const notices: PressingNotice[] = [];

  if (losses.length > 0) {
    const enterFirstPay = {
      label: t('losses.enterFirstPay'),
      onPress: () => goTo('Entry', { id: entries[0]!.id }),
    };
    notices.push({
      role: 'alert',
      text: losses.map((loss) => t(`losses.${loss}`)).join(' '),
      actions: losses.includes('firstEntry') ? [enterFirstPay] : [],
      onDismiss: () => savePreferences({ losses: [] }),
    });
  }
  if (entries.some(lacksPremiumAnswer)) {
    notices.push({
      text: `${t('question.fiveOrMore.title')} ${t('question.fiveOrMore.help')}`,
      actions: [true, false].map((answer) => ({
        label: t(`question.fiveOrMore.${answer ? 'yes' : 'no'}`),
        onPress: () => answerPremiums(answer),
      })),
    });
  }
  if (missed && !hideAmounts && missed.year !== minimumWageDismissedYear) {
    const draft = { pay: missed.raised, effectiveDate: dateOf(missed.newYear) };
    notices.push({
      text: t('hourly.minimumRose', { year: missed.year, minimum: formatWon(missed.minimum) }),
      actions: [{ label: t('hourly.raiseWage'), onPress: () => goTo('Pay', { draft }) }],
      onDismiss: () => savePreferences({ minimumWageDismissedYear: missed.year }),
    });
  }
  return notices;
}
