import { t } from '@/locales/i18n';
import type { AdvancedSettings } from '@/models/stored';

import { formatDays, formatNumber } from './amounts';

type Standing =
  { state: 'prehire' | 'locked'; daysLeft: number } | { state: 'ineligible' | 'accruing' };

export interface Headline {
  label: string;
  /** What stands in the counter's place; null while there is a counter. */
  text: string | null;
}

/** How Home, the desk clock and the widgets head each severance state. */
export function severanceHeadline(standing: Standing, advanced: AdvancedSettings): Headline {
  switch (standing.state) {
    case 'prehire':
      return {
        label: t('severance.prehire'),
        text: t('severance.countdown', { days: formatNumber(standing.daysLeft) }),
      };
    case 'locked':
      return { label: t('severance.locked'), text: formatDays(standing.daysLeft) };
    case 'ineligible':
      return { label: t('severance.plainTitle'), text: t('severance.ineligibleTitle') };
    case 'accruing':
      return {
        label: t(advanced.pensionType === 'DC' ? 'severance.dcTitle' : 'severance.title'),
        text: null,
      };
  }
}
