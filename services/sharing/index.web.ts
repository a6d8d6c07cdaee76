import { getDocumentAsync } from 'expo-document-picker';

import { CARD_FILE, type Sharing } from './types';

let downloads: string[] = [];

const contentOf = async (address: string): Promise<Blob> => (await fetch(address)).blob();

function download(file: File): void {
  const href = URL.createObjectURL(file);
  downloads.push(href);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

/** The renderer lays the card out in a frame that no service worker serves, so offline it needs these. */
async function holdFontsInMemory(): Promise<void> {
  for (const sheet of document.querySelectorAll('style')) {
    for (const [address] of sheet.textContent.matchAll(/\/assets\/[^")]+/g)) {
      const copy = URL.createObjectURL(await contentOf(address));
      sheet.textContent = sheet.textContent.replace(address, copy);
    }
  }
  await Promise.all([...document.fonts].map((font) => font.load()));
}

export const sharing: Sharing = {
  async shareCard(card) {
    // The renderer is large, so it stays out of the first load.
    const { captureRef } = await import('react-native-view-shot');
    await holdFontsInMemory();
    const png = await captureRef(card, { format: 'png', result: 'data-uri' });
    const file = new File([await contentOf(png)], CARD_FILE, { type: 'image/png' });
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
