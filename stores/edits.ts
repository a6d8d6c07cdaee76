import { randomUUID } from 'expo-crypto';

import { NOTICE_VERSION } from '@/constants/analytics';
import {
  type AdvancedSettings,
  type Consent,
  type ConsentBoxes,
  DEFAULTS,
  type Pay,
  type Profile,
  type SalaryEntry,
} from '@/models/stored';
import { entryAt, withEntry, withoutEntry, withStartDate } from '@/payroll/history';
import { payTypeOf } from '@/payroll/wage';
import { analytics } from '@/services/analytics';

import { currentInstant } from './clock';
import { startWith, edit } from './ledger';

const timestamp = (): string => new Date(currentInstant()).toISOString();

export function newEntry(pay: Pay, effectiveDate: string): SalaryEntry {
  return { id: randomUUID(), createdAt: timestamp(), effectiveDate, ...pay };
}

/** The id exists only under full consent, so a later consent cannot be tied to an earlier one. */
function answered({ collection, overseasTransfer }: ConsentBoxes): Consent {
  return {
    collection,
    overseasTransfer,
    decidedAt: timestamp(),
    anonymousId: collection && overseasTransfer ? randomUUID() : null,
    noticeVersion: NOTICE_VERSION,
  };
}

export async function onboard(pay: Pay, startDate: string, boxes: ConsentBoxes): Promise<void> {
  const saving = startWith({
    ...DEFAULTS,
    profile: {
      id: randomUUID(),
      payType: payTypeOf(pay),
      startDate,
      periodStartDay: 1,
      theme: 'auto',
      notifyMilestones: false,
      createdAt: timestamp(),
      hideAmounts: false,
    },
    salaryEntries: [newEntry(pay, startDate)],
    consent: answered(boxes),
  });
  analytics.track('onboarding_completed');
  await saving;
}

export function saveEntry(entry: SalaryEntry): Promise<boolean> {
  return edit((data) => {
    const salaryEntries = withEntry(data.salaryEntries, entry);
    const payType = payTypeOf(entryAt(salaryEntries, currentInstant()));
    return { ...data, salaryEntries, profile: { ...data.profile, payType } };
  });
}

export function deleteEntry(id: string): Promise<boolean> {
  return edit((data) => ({ ...data, salaryEntries: withoutEntry(data.salaryEntries, id) }));
}

export function saveEmployment(startDate: string, periodStartDay: number): Promise<boolean> {
  return edit((data) =>
    withStartDate({ ...data, profile: { ...data.profile, periodStartDay } }, startDate),
  );
}

export function saveAdvanced(advancedSettings: AdvancedSettings): Promise<boolean> {
  return edit((data) => ({ ...data, advancedSettings }));
}

export function savePreferences(
  patch: Partial<Pick<Profile, 'theme' | 'hideAmounts' | 'notifyMilestones'>>,
): Promise<boolean> {
  return edit((data) => ({ ...data, profile: { ...data.profile, ...patch } }));
}

export function saveConsent(boxes: ConsentBoxes): Promise<boolean> {
  return edit((data) => ({ ...data, consent: answered(boxes) }));
}

export function markCelebrated(ids: string[]): Promise<boolean> {
  return edit((data) => ({
    ...data,
    milestones: data.milestones.map((milestone) =>
      ids.includes(milestone.id) ? { ...milestone, celebrated: true } : milestone,
    ),
  }));
}
