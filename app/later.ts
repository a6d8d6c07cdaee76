import type { Deferred } from '@/components/layouts/deferred';

import * as parts from './laterParts';

const PARTS = { ...parts };

/** A phone has all its code from the start. */
export const later: Deferred<typeof parts> = { load: async () => {}, part: (name) => PARTS[name] };
