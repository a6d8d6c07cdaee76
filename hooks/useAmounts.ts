import { formatRoundWon, formatWon, MASK, type WonFormat } from '@/format/amounts';
import { savePreferences } from '@/stores/edits';
import { useReady } from '@/stores/saved';

interface Amounts {
  hidden: boolean;
  won: WonFormat;
  roundWon: WonFormat;
  toggleHidden(): void;
}

const masked = (): string => MASK;

/** Every amount outside a form is written through this, so one switch hides them all. */
export function useAmounts(): Amounts {
  const hidden = useReady(({ data }) => data.profile.hideAmounts);
  return {
    hidden,
    won: hidden ? masked : formatWon,
    roundWon: hidden ? masked : formatRoundWon,
    toggleHidden: () => void savePreferences({ hideAmounts: !hidden }),
  };
}
