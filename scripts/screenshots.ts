import { chromium } from '@playwright/test';

import type { ThemeChoice } from '@/models/stored';
import { NOON, type Sample, SALARIED, savedData, storedPairs } from '@/tests/support/samples';

import { launchOptions } from './browser';
import { serveFolder } from './serve';

const HOURLY: Sample = { entries: [{ from: '2026-06-01', wage: 11_000, hours: 20 }] };

const SHOTS: [theme: ThemeChoice, locale: string, sample: Sample, width: number, height: number][] =
  [
    ['passbook', 'ko-KR', SALARIED, 370, 752],
    ['passbook', 'en-US', HOURLY, 370, 752],
    ['deskclock', 'ko-KR', SALARIED, 780, 368],
    ['flip', 'en-US', SALARIED, 780, 368],
  ];

const SHEET = `margin:0;display:grid;gap:16px;grid-auto-flow:column;grid-template-rows:auto auto;width:max-content`;

/** Draws docs/screens.png from the web build. */
async function drawScreens(): Promise<void> {
  const server = await serveFolder('dist');
  const browser = await chromium.launch(launchOptions());
  const pictures: string[] = [];
  for (const [theme, locale, sample, width, height] of SHOTS) {
    const page = await browser.newPage({
      locale,
      timezoneId: 'Asia/Seoul',
      viewport: { width, height },
    });
    const pairs = JSON.stringify(storedPairs(savedData({ ...sample, profile: { theme } })));
    await page.addInitScript(
      `for (const [key, value] of ${pairs}) localStorage.setItem(key, value);`,
    );
    await page.clock.install({ time: NOON });
    await page.goto(server.url, { waitUntil: 'networkidle' });
    // Past the moment when the desk clock's controls fade.
    await page.clock.pauseAt(Date.parse(NOON) + 60_000);
    await page.waitForTimeout(600);
    const png = (await page.screenshot()).toString('base64');
    pictures.push(
      `<img src="data:image/png;base64,${png}" style="border-radius:20px;grid-row:span ${height > width ? 2 : 1}">`,
    );
  }
  const sheet = await browser.newPage();
  await sheet.setContent(`<body style="${SHEET}">${pictures.join('')}`);
  await sheet.locator('body').screenshot({ path: 'docs/screens.png', omitBackground: true });
  await browser.close();
  server.close();
}

void drawScreens();
