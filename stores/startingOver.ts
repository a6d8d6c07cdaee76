import { t } from '@/locales/i18n';

import { saveBackup } from './backups';
import { eraseAll } from './ledger';
import { choose, confirm, tell, toast } from './prompts';

export async function askAndEraseAll(): Promise<void> {
  const question = {
    title: t('settings.deleteTitle'),
    body: t('settings.deleteBody'),
    confirmLabel: t('action.delete'),
  };
  if (!(await confirm(question))) return;
  toast(null);
  if (!(await eraseAll()))
    await tell({ title: t('settings.deleteAll'), body: t('settings.deleteFailed') });
}

/** Offers the backup first. Resolves to whether the user wants to go on. */
export async function askAboutNewJob(): Promise<boolean> {
  const question = { title: t('newJob.title'), body: t('newJob.body') };
  const answer = await choose({ ...question, body: `${question.body}\n\n${t('newJob.offer')}` }, [
    { label: t('newJob.backUp'), backsUp: true },
    { label: t('newJob.withoutBackup'), backsUp: false },
  ]);
  if (!answer?.backsUp) return answer !== null;
  await saveBackup();
  return (await choose(question, [{ label: t('newJob.continue') }])) !== null;
}
