import { getDocumentAsync } from 'expo-document-picker';

import { CARD_FILE, type Sharing } from './types';

let downloads: string[] = [];

function download(file: File): void {
  const href = URL.createObjectURL(file);
  downloads.push(href);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

export const sharing: Sharing = {
  async shareCard(card) {
    // The renderer is large, so it stays out of the first load.
    const { captureRef } = await import('react-native-view-shot');
    const png = await captureRef(card, { format: 'png', result: 'data-uri' });
    const file = new File([await (await fetch(png)).blob()], CARD_FILE, { type: 'image/png' });
    if (!navigator.canShare?.({ files: [file] })) return download(file);
    await navigator.share({ files: [file] }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
  },
  shareFile: async ({ name, text }) =>
    download(new File([text], name, { type: 'application/json' })),
  pickFile: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null,
  async clear() {
    downloads.forEach((href) => URL.revokeObjectURL(href));
    downloads = [];
  },
};
