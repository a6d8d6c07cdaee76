import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay } from '@/format/dates';
import { firstDayOf, type HistoryRecord, type ListedRecord, listRecords } from '@/payroll/records';
import { deleteRecord, undoDeletion } from '@/stores/edits';
import { confirm, toast } from '@/stores/prompts';

import { usePlan, useToday } from './useFigures';
import { useGoTo } from './useGoTo';

interface History {
  rows: ListedRecord[];
  open(record: HistoryRecord): void;
  remove(record: HistoryRecord): Promise<void>;
}

export function useHistory(): History {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const today = useToday();
  const { entries, absences } = usePlan();

  const rows = useMemo(() => listRecords(entries, absences, today), [entries, absences, today]);

  const open = useCallback(
    (record: HistoryRecord) => goTo('kind' in record ? 'Absence' : 'Entry', { id: record.id }),
    [goTo],
  );

  const remove = useCallback(
    async (record: HistoryRecord) => {
      const words = 'kind' in record ? 'absence' : 'history';
      const confirmed = await confirm({
        title: t(`${words}.deleteTitle`),
        body: t(`${words}.deleteBody`, { date: formatDay(firstDayOf(record)) }),
        confirmLabel: t('action.delete'),
      });
      if (!confirmed || !(await deleteRecord(record))) return;
      toast(t('history.deleted'), { label: t('action.undo'), onPress: () => undoDeletion(record) });
    },
    [t],
  );

  return { rows, open, remove };
}
