import { ANNUAL_LEAVE, WINDOW_MONTHS } from '@/constants/law';
import type { Day } from '@/units/days';

import { anniversary, shiftMonths, wholeYearsBetween } from './calendar';
import { firstPaidDay, type Leaving, leavingOn } from './leaving';
import { payChanges } from './leavingCurve';
import { type Plan, spanOn } from './plan';
import { valueOf } from './sum';
import { dailyOrdinaryWage } from './wage';

/** Another last working day that is worth knowing of. `amount` is what is at stake. */
export interface Advice {
  kind: 'qualify' | 'betterDay' | 'bestDay' | 'fall' | 'raise' | 'annualLeave';
  day: Day;
  amount: number;
  /** Days still to work, or days of leave. */
  days?: number;
  /** It holds only if the employer pays on the average wage, though the ordinary wage is higher. */
  averageWageOnly?: boolean;
}

interface Choice {
  plan: Plan;
  chosen: Leaving;
  today: Day;
  latest: Day;
  /** May remember its answers, since neighbouring choices ask for the same days. */
  on(day: Day): Leaving;
}

const NEARBY_DAYS = 14;
const MOST = 3;

function qualifying({ plan, chosen, latest, on }: Choice): Advice[] {
  const day = chosen.owed > 0 ? null : firstPaidDay(plan, chosen.lastDay, latest);
  if (day === null) return [];
  return [{ kind: 'qualify', day, days: day - chosen.lastDay, amount: on(day).owed }];
}

function bestNearby({ plan, chosen, today, latest, on }: Choice): Advice[] {
  // A day that has passed is no choice any more.
  if (chosen.owed === 0 || chosen.lastDay < today) return [];
  const last = on(Math.min(chosen.lastDay + NEARBY_DAYS, latest));
  let best = last;
  for (
    let day = Math.max(chosen.lastDay - NEARBY_DAYS, today, plan.startDay);
    day < last.lastDay;
    day++
  ) {
    if (on(day).afterTax > best.afterTax) best = on(day);
  }
  if (best === last) return [];
  const isChosen = best.afterTax === chosen.afterTax;
  return [
    {
      kind: isChosen ? 'bestDay' : 'betterDay',
      day: best.lastDay,
      amount: best.afterTax - (isChosen ? last : chosen).afterTax,
      averageWageOnly: chosen.ordinary !== null,
    },
  ];
}

function changesAhead({ plan, chosen, latest, on }: Choice): Advice[] {
  const { lastDay, owed, accrual, ordinary } = chosen;
  if (!accrual?.wage) return [];
  const around = {
    from: shiftMonths(lastDay, -WINDOW_MONTHS),
    to: shiftMonths(lastDay, WINDOW_MONTHS),
  };
  const change = payChanges(plan, around).find(
    ({ reflected }) => reflected > lastDay && reflected <= latest,
  );
  if (!change) return [];
  const { rises, reflected: day } = change;
  const amount = rises ? on(day).owed - owed : owed - on(day).owed;
  // The ordinary wage follows a change on its first day, without the window's lag.
  const averageWageOnly = ordinary !== null && (rises || change.from <= lastDay);
  return amount > 0 ? [{ kind: rises ? 'raise' : 'fall', day, amount, averageWageOnly }] : [];
}

function annualLeave({ plan, chosen: { lastDay }, latest }: Choice): Advice[] {
  const years = wholeYearsBetween(plan.startDay, lastDay) + 1;
  const day = anniversary(plan.startDay, years);
  const { entry, eligible } = spanOn(plan, day);
  if (!eligible || day > Math.min(shiftMonths(lastDay, WINDOW_MONTHS), latest)) return [];
  const { first, most, yearsPerDay } = ANNUAL_LEAVE;
  const days = Math.min(most, first + Math.floor((years - 1) / yearsPerDay));
  const amount = days * valueOf(dailyOrdinaryWage(entry, plan.advanced));
  return [{ kind: 'annualLeave', day, days, amount }];
}

/** Gives the advice for any last working day: at most three, the most valuable first. */
export function advisor(plan: Plan, today: Day, latest: Day): (lastDay: Day) => Advice[] {
  const known = new Map<Day, Leaving>();
  function on(day: Day): Leaving {
    if (!known.has(day)) known.set(day, leavingOn(plan, day));
    return known.get(day)!;
  }
  return (lastDay) =>
    [qualifying, bestNearby, changesAhead, annualLeave]
      .flatMap((advise) => advise({ plan, chosen: on(lastDay), today, latest, on }))
      .sort((a, b) => b.amount - a.amount)
      .slice(0, MOST);
}
