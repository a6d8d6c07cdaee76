import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { CARD_FILE, type Sharing } from './types';

// The receiving app may read a file late, so it stays where a later launch can find it.
const cardFile = (): File => new File(Paths.cache, CARD_FILE);
const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');
// Where the picker puts its copy.
const pickedFolder = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

export const sharing: Sharing = {
  async shareCard(card) {
    const png = await captureRef(card, { format: 'png', result: 'base64' });
    const file = cardFile();
    file.write(png, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareFile({ name, text }) {
    sharedFolder().create({ idempotent: true });
    const file = new File(sharedFolder(), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // Any type: messengers and drives hand JSON back under other ones.
    const picked = (await getDocumentAsync()).assets?.[0];
    return picked ? new File(picked.uri) : null;
  },
  async clear() {
    for (const copy of [cardFile(), sharedFolder(), pickedFolder()]) {
      if (copy.exists) copy.delete();
    }
  },
};
