import { formatRoundWon } from '@/format/amounts';
import { formatSalary } from '@/format/pay';
import { amountText, type PayText, typedSalary } from '@/format/payText';
import { t } from '@/locales/i18n';
import { likelyMeant, monthlyOf } from '@/payroll/salary';

import { choose } from './prompts';

/** Asks about an unlikely salary. Resolves to the text as it was meant, or to null on Cancel. */
export async function askAboutSalary(
  text: PayText,
  accepted: (number | null)[],
): Promise<PayText | null> {
  const typed = text.payType === 'monthly' ? typedSalary(text) : null;
  const meant = typed && !accepted.includes(monthlyOf(typed)) ? likelyMeant(typed) : null;
  if (!typed || !meant) return text;

  const answer = await choose(
    {
      title: t('salary.meantTitle', { salary: formatSalary(meant) }),
      body: t(`salary.meant_${meant.per}`, { amount: formatRoundWon(monthlyOf(meant)) }),
    },
    [meant, typed].map((salary) => ({ label: formatSalary(salary), ...salary })),
  );
  return answer && { ...text, salary: amountText(answer.amount), salaryPer: answer.per };
}
