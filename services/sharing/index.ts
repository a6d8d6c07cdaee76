import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { CARD_FILE, type Cards } from './types';

// One fixed file: the receiving app may read it late, and a later launch can still find it.
const cardFile = (): File => new File(Paths.cache, CARD_FILE);

export const cards: Cards = {
  async share(card) {
    const png = await captureRef(card, { format: 'png', result: 'base64' });
    const file = cardFile();
    file.write(png, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async clear() {
    const file = cardFile();
    if (file.exists) file.delete();
  },
};
