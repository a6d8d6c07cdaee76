import * as v from 'valibot';

import { breakFits, overrunningDay, type Shift } from '@/models/shift';
import type { Profile } from '@/models/stored';
import { isTimeOfDay } from '@/units/times';

import * as fields from './fields';
import { countText } from './payText';

export type Schedule = Pick<Profile, 'workweek' | 'payday'>;

type ShiftText = Record<keyof Shift, string> & { hasBreak: boolean };

export interface WorkweekText {
  enabled: boolean;
  /** From Monday. */
  worked: boolean[];
  /** Each day has its own shift in `days`; otherwise all have `usual`. */
  daysDiffer: boolean;
  usual: ShiftText;
  days: ShiftText[];
  holidaysOff: boolean;
  payday: string;
}

const OFFICE_DAY = { start: '09:00', end: '18:00', breakStart: '12:00', breakEnd: '13:00' };
const OFFICE_WEEK: (Shift | null)[] = [...Array(5).fill(OFFICE_DAY), null, null];

function shiftText({ start, end, breakStart, breakEnd }: Shift): ShiftText {
  return {
    start,
    end,
    hasBreak: breakStart !== null,
    breakStart: breakStart ?? OFFICE_DAY.breakStart,
    breakEnd: breakEnd ?? OFFICE_DAY.breakEnd,
  };
}

function shiftOf({ hasBreak, ...times }: ShiftText): Shift {
  return hasBreak ? times : { ...times, breakStart: null, breakEnd: null };
}

export function workweekText({ workweek, payday }: Schedule): WorkweekText {
  const days = workweek?.days ?? OFFICE_WEEK;
  const usual = days.find((shift) => shift !== null) ?? OFFICE_DAY;
  return {
    // Someone who keeps a payday alone has turned the hours off.
    enabled: workweek !== null || payday === null,
    worked: days.map((shift) => shift !== null),
    daysDiffer: days.some((shift) => JSON.stringify(shift ?? usual) !== JSON.stringify(usual)),
    usual: shiftText(usual),
    days: days.map((shift) => shiftText(shift ?? usual)),
    holidaysOff: workweek?.holidaysOff ?? true,
    payday: countText(payday),
  };
}

function shiftFields(text: ShiftText, overruns: boolean): v.GenericSchema {
  const shift = shiftOf(text);
  const complete = Object.values(shift).every((time) => time === null || isTimeOfDay(time));
  const timeWhere = (holds: boolean, error: fields.ErrorName): fields.Field<string> =>
    v.pipe(
      fields.time,
      v.check(() => holds || !complete, fields.message(error)),
    );
  return v.object({
    start: fields.time,
    end: timeWhere(!overruns, 'shiftsOverlap'),
    breakStart: text.hasBreak ? timeWhere(breakFits(shift), 'breakOutside') : v.string(),
    breakEnd: text.hasBreak ? fields.time : v.string(),
  });
}

export const workweekFields = fields.dependingOn<WorkweekText, Schedule>((text) => {
  const { enabled, worked, daysDiffer, usual, holidaysOff } = text;
  const days = text.days.map((own, day) =>
    worked[day] ? shiftOf(daysDiffer ? own : usual) : null,
  );
  const overrunning = overrunningDay(days);
  const eachDay = text.days.map((own, day) =>
    worked[day] ? shiftFields(own, day === overrunning) : v.unknown(),
  );
  return v.pipe(
    v.object({
      worked: v.custom(() => !enabled || worked.includes(true), fields.message('noWorkday')),
      usual: enabled && !daysDiffer ? shiftFields(usual, false) : v.unknown(),
      days: enabled && daysDiffer ? v.tuple(eachDay) : v.unknown(),
      payday: fields.orBlank(fields.payday, null),
    }),
    v.transform(({ payday }) => ({ payday, workweek: enabled ? { holidaysOff, days } : null })),
  );
});
