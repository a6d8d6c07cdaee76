import * as years from '@hyunbinseo/holidays-kr/all';

/** The official lists: Korean names by `YYYY-MM-DD` date, under `y2027` and so on. */
export const HOLIDAYS: Readonly<Record<string, Readonly<Record<string, readonly string[]>>>> =
  years;
