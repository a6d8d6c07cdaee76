import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Absence, Pay } from './stored';

export const DRAWER_SCREENS = ['Home', 'History', 'Leaving', 'Settings', 'About'] as const;
export type DrawerRoutes = Record<(typeof DRAWER_SCREENS)[number], undefined>;

export interface PayDraft {
  pay: Pay;
  effectiveDate?: string;
}

/** An `id` is that of the record to edit. A `draft` fills a form in, and stays out of the address. */
export type Routes = {
  Welcome: { step: number } | undefined;
  NewJob: Routes['Welcome'];
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  Desk: undefined;
  Entry: { id?: string } | undefined;
  /** The pay in force: it asks whether to correct that or to change it from a date. */
  Pay: { draft?: PayDraft } | undefined;
  Absence: { id?: string; draft?: Partial<Absence> } | undefined;
  OrdinaryWage: { id?: string } | undefined;
  Employment: undefined;
  Workweek: undefined;
  Advanced: { focus?: 'dcBalance' } | undefined;
};

export type ScreenName = Exclude<keyof Routes, 'Main'> | keyof DrawerRoutes;
