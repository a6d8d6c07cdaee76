import type { Notifier } from './types';

/** A closed page cannot raise a notification without a push service. */
export const notifier: Notifier = {
  requestPermission: async () => 'unavailable',
  isPermitted: async () => false,
  schedule: async () => {},
  cancel: async () => {},
};
