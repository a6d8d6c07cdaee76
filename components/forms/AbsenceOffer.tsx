import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/layouts/Buttons';
import type { EntryText } from '@/hooks/useEntryForm';

interface Props {
  /** Null unless the text is a pay of 0 or a pay cut. */
  absenceInstead(text: EntryText): (() => void) | null;
}

export function AbsenceOffer({ absenceInstead }: Props): ReactElement | null {
  const { t } = useTranslation();
  const open = absenceInstead(useWatch() as EntryText);
  return open && <TextLink label={t('preview.offerAbsence')} onPress={open} />;
}
