import type { Day } from '@/units/days';

import type { Line } from './line';
import { payLine, type Period, periodOn } from './monthPay';
import type { Plan } from './plan';
import { type Severance, severanceOn } from './severance';

/** Everything that holds for one whole day. A tick only evaluates its lines. */
export interface DayFigures {
  day: Day;
  period: Period;
  pay: Line;
  severance: Severance;
}

export function figuresOn(plan: Plan, day: Day): DayFigures {
  const period = periodOn(plan, day);
  return { day, period, pay: payLine(period, day), severance: severanceOn(plan, day) };
}
