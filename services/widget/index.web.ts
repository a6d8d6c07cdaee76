import type { Widgets } from './types';

export const widgets: Widgets = {
  publish: async () => {},
  clear: async () => {},
  isInUse: async () => false,
};
