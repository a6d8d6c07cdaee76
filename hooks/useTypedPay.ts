import { useWatch } from 'react-hook-form';

import { read } from '@/format/fields';
import { payFields, type PayText } from '@/format/payText';
import type { Pay } from '@/models/stored';

/** The pay in the form around the caller, with no premiums while their question is open. */
export function useTypedPay(): Pay | null {
  const text = useWatch<{ pay: PayText }, 'pay'>({ name: 'pay' });
  return read(payFields, { ...text, premiumsApply: text.premiumsApply ?? false });
}
