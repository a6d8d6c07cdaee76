import type { View } from 'react-native';

import type { TextFile } from '@/services/storage/backupFile';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export interface Sharing {
  /** Draws a view to a PNG and offers it to other apps. */
  shareCard(card: View): Promise<void>;
  /** Hands a JSON file over. Whether the user kept it is not known. */
  shareFile(file: TextFile): Promise<void>;
  /** Null where the user chose none. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking left on the device. */
  clear(): Promise<void>;
}

export const CARD_FILE = 'chagok-card.png';
