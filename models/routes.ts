export type Routes = {
  Home: undefined;
  History: undefined;
  Settings: undefined;
  About: undefined;
  /** From History it edits `entryId` or adds; from Settings it asks which of the two. */
  Entry: { from: 'History' | 'Settings'; entryId?: string };
  Employment: undefined;
  Advanced: undefined;
};

export type RouteName = keyof Routes;
