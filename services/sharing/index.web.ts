import { CARD_FILE, type Cards } from './types';

export const cards: Cards = {
  async share(card) {
    // The renderer is large, so it stays out of the first load.
    const { captureRef } = await import('react-native-view-shot');
    const png = await captureRef(card, { format: 'png', result: 'data-uri' });
    const files = [new File([await (await fetch(png)).blob()], CARD_FILE, { type: 'image/png' })];
    if (navigator.canShare?.({ files })) {
      await navigator.share({ files }).catch((error: DOMException) => {
        if (error.name !== 'AbortError') throw error;
      });
    } else {
      Object.assign(document.createElement('a'), { href: png, download: CARD_FILE }).click();
    }
  },
  clear: async () => {},
};
