import { formatWon, MASK, type WonFormat } from '@/format/amounts';
import { savePreferences } from '@/stores/preferences';
import { useReady } from '@/stores/saved';

interface Amounts {
  hidden: boolean;
  won: WonFormat;
  /** The amount to size digits for. A hidden one must not show in their size. */
  sizedFor(amount: number): number;
  toggleHidden(): void;
}

const USUAL_AMOUNT = 100_000;

const masked = (): string => MASK;

/** Every amount outside a form is written through this, so one switch hides them all. */
export function useAmounts(): Amounts {
  const hidden = useReady(({ data }) => data.profile.hideAmounts);
  return {
    hidden,
    won: hidden ? masked : formatWon,
    sizedFor: (amount) => (hidden ? USUAL_AMOUNT : amount),
    toggleHidden: () => void savePreferences({ hideAmounts: !hidden }),
  };
}
