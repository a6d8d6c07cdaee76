import { MAX_ABSENCES, MAX_BACKUP_MB, MAX_ENTRIES } from '@/constants/limits';
import { formatNumber } from '@/format/amounts';
import { formatDay, formatInstant } from '@/format/dates';
import { t } from '@/locales/i18n';
import { sharing } from '@/services/sharing';
import { newStamp } from '@/services/stamp';
import { setAsideCopies } from '@/services/storage';
import {
  type Backup,
  type BackupFault,
  backupFile,
  readBackup,
  setAsideFile,
  type TextFile,
} from '@/services/storage/backupFile';
import { dayOf } from '@/units/days';

import { currentInstant } from './clock';
import { restore } from './jobs';
import { choose, tell, toast } from './prompts';
import { ready } from './saved';

async function share(make: () => Promise<TextFile> | TextFile): Promise<void> {
  try {
    await sharing.shareFile(await make());
  } catch {
    await tell({ title: t('backup.saveFailedTitle'), body: t('backup.saveFailed') });
  }
}

export async function saveBackup(): Promise<void> {
  const data = ready()?.data;
  if (data) await share(() => backupFile(data, currentInstant()));
}

export function saveSetAsideCopies(): Promise<void> {
  return share(async () => setAsideFile(await setAsideCopies(), currentInstant()));
}

async function pickBackup(): Promise<Backup | BackupFault | 'tooLarge' | null> {
  const file = await sharing.pickFile();
  if (!file) return null;
  return file.size > MAX_BACKUP_MB * 1e6 ? 'tooLarge' : readBackup(await file.text(), newStamp);
}

function contentsOf({ data, madeAt }: Backup): string {
  return [
    t('severance.started', { date: formatDay(dayOf(data.profile.startDate)) }),
    t('backup.records', {
      entries: formatNumber(data.salaryEntries.length),
      absences: data.absences.length,
    }),
    madeAt !== null && t('backup.madeAt', { time: formatInstant(madeAt, 'dateTime') }),
    data.profile.losses.length > 0 && t('backup.partial'),
    ready() && `\n${t('backup.replaces')}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Resolves to whether the data was replaced. */
export async function restoreBackup(): Promise<boolean> {
  const backup = await pickBackup().catch(() => 'unreadable' as const);
  if (backup === null) return false;
  if (typeof backup === 'string') {
    const limits = {
      megabytes: MAX_BACKUP_MB,
      entries: formatNumber(MAX_ENTRIES),
      absences: MAX_ABSENCES,
    };
    await tell({ title: t('backup.refusedTitle'), body: t(`backup.${backup}`, limits) });
    return false;
  }
  const agreed = await choose({ title: t('backup.restoreTitle'), body: contentsOf(backup) }, [
    { label: t('backup.confirm'), destructive: ready() !== null },
  ]);
  if (agreed && (await restore(backup.data))) toast(t('backup.restored'));
  return agreed !== null;
}
