import { NOTICE_VERSION } from '@/constants/analytics';
import type { ConsentBoxes } from '@/models/stored';
import { saveConsent } from '@/stores/preferences';
import { useReady } from '@/stores/saved';

const UNTICKED: ConsentBoxes = { collection: false, overseasTransfer: false };

/** An answer to an earlier notice does not count, so its boxes show unticked. */
export function useConsent(): { value: ConsentBoxes; onChange(value: ConsentBoxes): void } {
  const consent = useReady(({ data }) => data.consent);
  return {
    value: consent?.noticeVersion === NOTICE_VERSION ? consent : UNTICKED,
    onChange: saveConsent,
  };
}
