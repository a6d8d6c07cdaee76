import { deferred } from '@/components/layouts/deferred';

/** The drawing libraries load with this screen alone. */
export const Chart = deferred(() => import('./CurveChart')).part('CurveChart');
