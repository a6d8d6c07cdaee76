import type { WidgetSnapshot } from '@/models/widgetSnapshot';

export interface Widgets {
  /** Takes a builder, so that a platform without widgets does none of the work. */
  publish(build: () => WidgetSnapshot): Promise<void>;
  clear(): Promise<void>;
  isInUse(): Promise<boolean>;
}
