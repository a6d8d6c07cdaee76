import * as v from 'valibot';

import {
  type ConsentBoxes,
  DEFAULTS,
  firstProfile,
  type Pay,
  preferences,
  type SavedData,
} from '@/models/stored';
import { analytics } from '@/services/analytics';
import { newStamp } from '@/services/stamp';

import { replaceAll } from './ledger';
import { consentFrom, followNotificationPermission } from './preferences';
import { ready } from './saved';

/** The first job, or a new one. That keeps the preferences and the consent, and nothing else. */
export function startJob(pay: Pay, startDate: string, boxes: ConsentBoxes): Promise<boolean> {
  const old = ready()?.data;
  const entry = { ...pay, ...newStamp(), effectiveDate: startDate };
  const saving = replaceAll({
    ...DEFAULTS,
    profile: firstProfile(entry, { ...newStamp(), ...v.parse(preferences, old?.profile ?? {}) }),
    salaryEntries: [entry],
    consent: old ? old.consent : consentFrom(boxes),
  });
  analytics.track('onboarding_completed');
  return saving;
}

/** It celebrates nothing old, and the device's own consent stays. */
export async function restore(data: SavedData): Promise<boolean> {
  const saved = await replaceAll({
    ...data,
    milestones: data.milestones.map((each) =>
      each.celebrated ? each : { ...each, celebrated: true, silent: true },
    ),
    consent: ready()?.data.consent ?? null,
  });
  await followNotificationPermission();
  return saved;
}
