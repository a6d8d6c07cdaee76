/** A calendar day, counted from 1 January 1970. It names a date and has no time zone. */
export type Day = number;

export const DAY_MS = 86_400_000;

/** Months are 1 to 12. A month or date past its end runs on into the next. */
export function dayFromParts(year: number, month: number, date: number): Day {
  return Date.UTC(year, month - 1, date) / DAY_MS;
}

export function partsOf(day: Day): { year: number; month: number; date: number } {
  const noZone = new Date(day * DAY_MS);
  return {
    year: noZone.getUTCFullYear(),
    month: noZone.getUTCMonth() + 1,
    date: noZone.getUTCDate(),
  };
}

/** Reads a stored `YYYY-MM-DD` date. */
export function dayOf(date: string): Day {
  return dayFromParts(Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8)));
}

export function dateOf(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** The day on the device's calendar at an instant. */
export function dayAt(instant: number): Day {
  const local = new Date(instant);
  return dayFromParts(local.getFullYear(), local.getMonth() + 1, local.getDate());
}

/** The instant at which a day begins in the device's time zone. */
export function midnight(day: Day): number {
  return instantOn(day, 0);
}

/** The instant of a time of day. Minutes past 24:00 run on into the next day. */
export function instantOn(day: Day, minutes: number): number {
  return new Date(1970, 0, 1 + day, 0, minutes).getTime();
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && dateOf(dayOf(text)) === text;
}

/** Monday is 0. */
export function weekdayOf(day: Day): number {
  return (new Date(day * DAY_MS).getUTCDay() + 6) % 7;
}
