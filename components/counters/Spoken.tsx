import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useAmounts } from '@/hooks/useAmounts';
import { useNow } from '@/hooks/useFigures';
import { type Line, valueAt } from '@/payroll/line';

const SPOKEN_EVERY_SECONDS = 10;

/** Stands in for ticking digits, which a screen reader would read again every second. */
export function Spoken({
  read,
  children,
}: {
  read(now: number): string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      accessible
      // A browser reads the label of an image, but not of plain text.
      accessibilityRole={Platform.OS === 'web' ? 'image' : 'text'}
      aria-label={read(useNow(SPOKEN_EVERY_SECONDS))}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}

export function SpokenAmount({
  label,
  line,
  children,
}: {
  label: string;
  line: Line;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { hidden, won } = useAmounts();
  return (
    <Spoken read={(now) => `${label}, ${hidden ? t('unit.hidden') : won(valueAt(line, now))}`}>
      {children}
    </Spoken>
  );
}
