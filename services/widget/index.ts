import { requireOptionalNativeModule } from 'expo';

import type { Widgets } from './types';

interface PayWidgetModule {
  writeSnapshot(json: string): Promise<void>;
  clearSnapshot(): Promise<void>;
  countWidgets(): Promise<number>;
}

// Expo Go lacks the app's own native module.
const native = requireOptionalNativeModule<PayWidgetModule>('PayWidget');

export const widgets: Widgets = {
  publish: async (build) => native?.writeSnapshot(JSON.stringify(build())),
  clear: async () => native?.clearSnapshot(),
  isInUse: async () => ((await native?.countWidgets()) ?? 0) > 0,
};
