import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/themes';

import { launchOptions } from './browser';

const SIZE = 1024;

/** Three rising stacks of coins. `reach` is the share of the picture that they span. */
function mark(reach: number): string {
  const coins = [2, 3, 5].flatMap((height, stack) =>
    Array.from({ length: height }, (_, level) => {
      const newest = stack === 2 && level === height - 1;
      const y = 84 - level * 19 - (newest ? 5 : 0);
      return `<rect x="${stack * 35}" y="${y}" width="30" height="14" rx="7" fill="${newest ? '#FFC233' : '#FFF'}"/>`;
    }),
  );
  const margin = (100 / reach - 100) / 2;
  const box = `${-margin} ${-margin} ${100 / reach} ${100 / reach}`;
  return `<svg viewBox="${box}" style="display:block">${coins.join('')}</svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  await page.setContent(`<body style="margin:0;background:${PALETTES.passbook.bar}">${mark(0.58)}`);
  await page.screenshot({ path: 'assets/icon.png' });
  await page.setContent(`<body style="margin:0;background:${PALETTES.passbook.bar}">${mark(0.54)}`);
  for (const size of [192, 512]) {
    await page.setViewportSize({ width: size, height: size });
    await page.screenshot({ path: `public/icons/${size}.png` });
  }
  await page.setViewportSize({ width: SIZE, height: SIZE });
  // Android masks an adaptive icon down to its middle.
  await page.setContent(`<body style="margin:0">${mark(0.42)}`);
  await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
  await browser.close();
}

void drawIcons();
