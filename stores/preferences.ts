import { NOTICE_VERSION } from '@/constants/analytics';
import type { Consent, ConsentBoxes, Milestone, Profile } from '@/models/stored';
import { notifier } from '@/services/notifier';
import { newStamp } from '@/services/stamp';

import { edit } from './ledger';
import { ready } from './saved';

type Settable = Omit<Profile, 'id' | 'createdAt' | 'payType' | 'startDate'>;

export function savePreferences(patch: Partial<Settable>): Promise<boolean> {
  return edit((data) => ({ ...data, profile: { ...data.profile, ...patch } }));
}

export async function followNotificationPermission(): Promise<void> {
  if (!ready()?.data.profile.notifyMilestones) return;
  const permitted = await notifier.isPermitted().catch(() => true);
  if (!permitted) await savePreferences({ notifyMilestones: false });
}

/** The id exists only under full consent, so a later consent cannot be tied to an earlier one. */
export function consentFrom({ collection, overseasTransfer }: ConsentBoxes): Consent {
  const { id, createdAt } = newStamp();
  return {
    collection,
    overseasTransfer,
    decidedAt: createdAt,
    anonymousId: collection && overseasTransfer ? id : null,
    noticeVersion: NOTICE_VERSION,
  };
}

export function saveConsent(boxes: ConsentBoxes): Promise<boolean> {
  const consent = consentFrom(boxes);
  return edit((data) => ({ ...data, consent }));
}

export function markCelebrated(shown: Milestone[]): Promise<boolean> {
  // Two windows record one milestone under different ids.
  const isShown = ({ threshold }: Milestone): boolean =>
    shown.some((each) => each.threshold === threshold);
  return edit((data) => ({
    ...data,
    milestones: data.milestones.map((each) =>
      isShown(each) ? { ...each, celebrated: true } : each,
    ),
  }));
}
