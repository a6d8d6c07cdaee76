import type { View } from 'react-native';

export interface Cards {
  /** Draws a view to a PNG and offers it to other apps. */
  share(card: View): Promise<void>;
  /** Removes any image left on the device. */
  clear(): Promise<void>;
}

export const CARD_FILE = 'chagok-card.png';
