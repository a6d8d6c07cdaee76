import type { ScreenName } from '@/models/routes';
import type { Consent } from '@/models/stored';

/** Every event there is. No property can hold an amount, a date or free text. */
export type UsageEvent =
  | [name: 'app_opened' | 'onboarding_completed' | 'desk_clock_opened' | 'widget_used']
  | [name: 'screen_viewed', props: { screen: ScreenName }];

export interface Analytics {
  track(...event: UsageEvent): void;
  flush(): Promise<void>;
  /** Follows the user's answer. Anything short of full consent empties the queue. */
  setConsent(consent: Consent | null): void;
}

interface Options {
  endpoint: string | undefined;
  noticeVersion: string;
  isOnline(): Promise<boolean>;
  timeoutMs?: number;
}

const MAX_QUEUED = 100;
const BATCH_DELAY_MS = 5_000;

export function createAnalytics(options: Options): Analytics {
  const { endpoint, noticeVersion, isOnline, timeoutMs = 10_000 } = options;
  let anonymousId: string | null = null;
  let queue: { name: string; props: object }[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function stopBatchTimer(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
  }

  async function flush(): Promise<void> {
    stopBatchTimer();
    // Consent can be withdrawn while the connection is checked, so the queue is read after.
    if (!endpoint || queue.length === 0 || !(await isOnline()) || queue.length === 0) return;
    const body = JSON.stringify({ anonymousId, events: queue });
    queue = [];
    const request = new AbortController();
    const timeout = setTimeout(() => request.abort(), timeoutMs);
    await fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      credentials: 'omit',
      body,
      signal: request.signal,
    }).catch(() => {
      // A batch that fails is dropped.
    });
    clearTimeout(timeout);
  }

  return {
    flush,
    track(...[name, props = {}]) {
      if (!endpoint || !anonymousId) return;
      queue = [...queue, { name, props }].slice(-MAX_QUEUED);
      batchTimer ??= setTimeout(flush, BATCH_DELAY_MS);
    },
    setConsent(consent) {
      const given =
        consent?.collection && consent.overseasTransfer && consent.noticeVersion === noticeVersion;
      anonymousId = given ? consent.anonymousId : null;
      if (anonymousId) return;
      queue = [];
      stopBatchTimer();
    },
  };
}
