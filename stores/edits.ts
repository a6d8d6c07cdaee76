import { changedFields } from '@/models/changes';
import {
  type Absence,
  type AdvancedSettings,
  payTypeOf,
  type Profile,
  type SalaryEntry,
  type SavedData,
} from '@/models/stored';
import { withEntryChange } from '@/payroll/entryChange';
import { entryOn, withAbsence, withEntry, withoutEntry, withStartDate } from '@/payroll/history';
import { lacksPremiumAnswer } from '@/payroll/hourly';
import { dateOf, dayAt } from '@/units/days';

import { currentInstant } from './clock';
import { edit } from './ledger';

/** Keeps every record on or after the start date, which another window may have moved. */
function editJob(change: (data: SavedData) => Partial<SavedData>): Promise<boolean> {
  return edit((before) => {
    const changed = { ...before, ...change(before) };
    const data = withStartDate(changed, changed.profile.startDate);
    const payType = payTypeOf(entryOn(data.salaryEntries, dateOf(dayAt(currentInstant()))));
    return payType === data.profile.payType
      ? data
      : { ...data, profile: { ...data.profile, payType } };
  });
}

/** `opened` is the entry as the form found it, or null for a new one. */
export function saveEntry(
  edited: SalaryEntry,
  opened: SalaryEntry | null,
  advanced?: Partial<AdvancedSettings>,
): Promise<boolean> {
  return editJob((data) => ({
    salaryEntries: withEntryChange(data.salaryEntries, edited, opened),
    // The notice of a lost first entry asks for this very pay.
    ...(edited.effectiveDate === data.profile.startDate && {
      profile: {
        ...data.profile,
        losses: data.profile.losses.filter((loss) => loss !== 'firstEntry'),
      },
    }),
    ...(advanced && { advancedSettings: { ...data.advancedSettings, ...advanced } }),
  }));
}

export function saveAbsence(edited: Absence, opened: Absence | null): Promise<boolean> {
  return editJob(({ absences }) => {
    const current = absences.find(({ id }) => id === edited.id);
    const merged = opened && current ? { ...current, ...changedFields(opened, edited) } : edited;
    return { absences: withAbsence(absences, merged) };
  });
}

export function deleteRecord(record: SalaryEntry | Absence): Promise<boolean> {
  return editJob((data) =>
    'kind' in record
      ? { absences: data.absences.filter(({ id }) => id !== record.id) }
      : { salaryEntries: withoutEntry(data.salaryEntries, record.id) },
  );
}

export function undoDeletion(record: SalaryEntry | Absence): Promise<boolean> {
  return 'kind' in record
    ? saveAbsence(record, null)
    : editJob((data) => ({ salaryEntries: withEntry(data.salaryEntries, record) }));
}

/** One answer for every entry that lacks it: they are all of one workplace. */
export function answerPremiums(premiumsApply: boolean): Promise<boolean> {
  return editJob(({ salaryEntries }) => ({
    salaryEntries: salaryEntries.map((entry) =>
      lacksPremiumAnswer(entry) ? { ...entry, premiumsApply } : entry,
    ),
  }));
}

export function saveEmployment(
  changes: Partial<Pick<Profile, 'startDate' | 'periodStartDay'>>,
): Promise<boolean> {
  return editJob(({ profile }) => ({ profile: { ...profile, ...changes } }));
}

export function saveAdvanced(changes: Partial<AdvancedSettings>): Promise<boolean> {
  return editJob((data) => ({ advancedSettings: { ...data.advancedSettings, ...changes } }));
}
