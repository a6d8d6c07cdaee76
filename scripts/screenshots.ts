import { chromium } from '@playwright/test';

import type { Profile } from '@/models/stored';
import { OFFICE, type Sample, savedData, storedPairs } from '@/tests/support/samples';

import { launchOptions } from './browser';
import { serveFolder } from './serve';

const AFTERNOON = Date.parse('2027-01-06T14:37:12+09:00');
const WORKER: Sample = {
  entries: [{ from: '2022-03-02', monthly: 3_500_000, fixedOvertime: 0 }],
  workweek: OFFICE,
  payday: 25,
};
const UPRIGHT = { width: 370, height: 752 };
const ON_ITS_SIDE = { width: 780, height: 368 };

const SHOTS: [path: string, locale: string, viewport: typeof UPRIGHT, profile: Partial<Profile>][] =
  [
    ['/', 'ko-KR', UPRIGHT, { storageRiskDismissed: true }],
    ['/leaving', 'en-US', UPRIGHT, {}],
    ['/desk', 'ko-KR', ON_ITS_SIDE, { theme: 'deskclock' }],
    ['/desk', 'en-US', ON_ITS_SIDE, { theme: 'flip', deskFace: 'today' }],
  ];

const SHEET = `margin:0;display:grid;gap:16px;grid-auto-flow:column;grid-template-rows:auto auto;width:max-content`;

/** Draws docs/screens.png from the web build. */
async function drawScreens(): Promise<void> {
  const server = await serveFolder('dist');
  const browser = await chromium.launch(launchOptions());
  const pictures: string[] = [];
  for (const [path, locale, viewport, profile] of SHOTS) {
    const page = await browser.newPage({ locale, timezoneId: 'Asia/Seoul', viewport });
    const pairs = JSON.stringify(storedPairs(savedData({ ...WORKER, profile })));
    await page.addInitScript(
      `for (const [key, value] of ${pairs}) localStorage.setItem(key, value);`,
    );
    await page.clock.install({ time: AFTERNOON });
    await page.goto(server.url + path, { waitUntil: 'networkidle' });
    // Past the moment when the desk clock's controls fade.
    await page.clock.pauseAt(AFTERNOON + 60_000);
    await page.waitForTimeout(600);
    const png = (await page.screenshot()).toString('base64');
    pictures.push(
      `<img src="data:image/png;base64,${png}" style="border-radius:20px;grid-row:span ${viewport === UPRIGHT ? 2 : 1}">`,
    );
  }
  const sheet = await browser.newPage();
  await sheet.setContent(`<body style="${SHEET}">${pictures.join('')}`);
  await sheet.locator('body').screenshot({ path: 'docs/screens.png', omitBackground: true });
  await browser.close();
  server.close();
}

void drawScreens();
