import { useCallback, useMemo, useState } from 'react';
import * as v from 'valibot';

import * as fields from '@/format/fields';
import { type Leaving, leavingOn } from '@/payroll/leaving';
import { type Advice, advisor } from '@/payroll/leavingAdvice';
import { type Curve, curveOver, curveRange } from '@/payroll/leavingCurve';
import { dateOf, type Day, dayOf } from '@/units/days';

import { usePlan, useToday } from './useFigures';

interface LeavingState {
  text: string;
  error: string | undefined;
  dragging: boolean;
  curve: Curve;
  /** For the day under the finger. */
  live: Leaving;
  /** The statement and the advice wait for a drag to end, so that nothing moves under the finger. */
  settled: Leaving;
  advice: Advice[];
  type(text: string): void;
  pick(day: Day, settled?: boolean): void;
  step(days: number): void;
}

export function useLeaving(payslips: number | null): LeavingState {
  const plan = usePlan();
  const today = useToday();
  const latest = fields.latestDay(today);
  const [text, setText] = useState(dateOf(Math.max(today, plan.startDay)));
  const [chosen, setChosen] = useState(dayOf(text));
  const day = Math.max(chosen, plan.startDay);

  const field = useMemo(() => fields.effectiveDate(dateOf(plan.startDay), today), [plan, today]);
  const error = v.safeParse(field, text).issues?.[0].message;
  const dragging = error === undefined && dayOf(text) !== day;

  // The curve stays where it is for as long as it holds the chosen day.
  const [range, setRange] = useState(() => curveRange(plan, day, today, latest));
  if (day < range.from || day >= range.to || range.from < plan.startDay) {
    setRange(curveRange(plan, day, today, Math.max(latest, day)));
  }

  const pick = useCallback((picked: Day, settles: boolean = true) => {
    setText(dateOf(picked));
    if (settles) setChosen(picked);
  }, []);
  const adviceOn = useMemo(() => advisor(plan, today, latest), [plan, today, latest]);
  const settled = useMemo(() => leavingOn(plan, day, payslips), [plan, day, payslips]);
  return {
    text,
    error,
    dragging,
    settled,
    pick,
    live: dragging ? leavingOn(plan, dayOf(text), payslips) : settled,
    curve: useMemo(() => curveOver(plan, range, today), [plan, range, today]),
    advice: useMemo(() => adviceOn(day), [adviceOn, day]),
    step: useCallback(
      (days) => pick(Math.min(Math.max(day + days, plan.startDay), latest)),
      [pick, day, plan, latest],
    ),
    type(typed) {
      setText(typed);
      if (v.is(field, typed)) setChosen(dayOf(typed));
    },
  };
}
