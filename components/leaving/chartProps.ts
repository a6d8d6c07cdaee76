import type { Curve } from '@/payroll/leavingCurve';
import type { Day } from '@/units/days';

export interface ChartProps {
  curve: Curve;
  day: Day;
  width: number;
  height: number;
  /** `settled` is false while a drag goes on. */
  onPick(day: Day, settled: boolean): void;
}
