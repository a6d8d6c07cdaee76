import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay } from '@/format/dates';
import type { SalaryEntry } from '@/models/stored';
import { deleteEntry } from '@/stores/edits';
import { confirm, toast } from '@/stores/prompts';
import { useReady } from '@/stores/saved';
import { dayOf } from '@/units/days';

import { useToday } from './useFigures';
import { useGoTo } from './useGoTo';

export interface HistoryRow {
  entry: SalaryEntry;
  timing: 'past' | 'current' | 'scheduled';
  first: boolean;
}

interface History {
  /** Newest first. */
  rows: HistoryRow[];
  /** Opens the form on an entry, or on a new one. */
  open(entry?: SalaryEntry): void;
  remove(entry: SalaryEntry): Promise<void>;
}

export function useHistory(): History {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const today = useToday();
  const spans = useReady(({ plan }) => plan.spans);

  const rows = useMemo(
    () =>
      spans
        .map(({ entry, from, to }, index): HistoryRow => ({
          entry,
          timing: from > today ? 'scheduled' : to > today ? 'current' : 'past',
          first: index === 0,
        }))
        .reverse(),
    [spans, today],
  );

  const open = useCallback(
    (entry?: SalaryEntry) => goTo('Entry', { from: 'History', entryId: entry?.id }),
    [goTo],
  );

  const remove = useCallback(
    async (entry: SalaryEntry) => {
      const confirmed = await confirm({
        title: t('history.deleteTitle'),
        body: t('history.deleteBody', { date: formatDay(dayOf(entry.effectiveDate)) }),
        confirmLabel: t('action.delete'),
      });
      if (confirmed && (await deleteEntry(entry.id))) toast(t('history.deleted'));
    },
    [t],
  );

  return { rows, open, remove };
}
