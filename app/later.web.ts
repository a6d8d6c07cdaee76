import { deferred } from '@/components/layouts/deferred';

export const later = deferred(() => import('./laterParts'));
