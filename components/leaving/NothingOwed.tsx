import { memo, type ReactElement } from 'react';

import { ThemedText } from '@/components/layouts/ThemedText';
import { nothingOwedWords } from '@/format/leaving';
import { usePlan, useToday } from '@/hooks/useFigures';
import type { Day } from '@/units/days';

export const NothingOwed = memo(function NothingOwed({ lastDay }: { lastDay: Day }): ReactElement {
  return <ThemedText>{nothingOwedWords(usePlan(), lastDay, useToday())}</ThemedText>;
});
