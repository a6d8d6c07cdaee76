import { readFile } from 'node:fs/promises';

import { expect, test as base } from '@playwright/test';

import { en } from '@/locales/en';
import { ko } from '@/locales/ko';
import { savedData, storedPairs } from '@/tests/support/samples';

import { installDevices } from './devices';

const NOON = '2027-01-06T12:00:00';
// Paper's add button asks for a driver that browsers lack. The other is Playwright's own.
const EXPECTED_WARNINGS = /^Animated: `useNativeDriver`|^Service Worker registration blocked/;
const inSeoul = (local) => new Date(`${local.length === 10 ? `${local}T00:00:00` : local}+09:00`);

/** The app as a user meets it. Its clock stands still until a test moves it. */
export function driver(page, say) {
  const id = (testId) => page.getByTestId(testId);
  const button = (name) => page.getByRole('button', { name, exact: true }).last();
  const field = (name) => page.getByLabel(say.field[name], { exact: true });

  const app = {
    say,
    id,
    button,
    field,
    row: (title) => page.getByRole('button', { name: title }).last(),
    device: (name, ...args) =>
      page.evaluate(([name, args]) => window.device[name](...args), [name, args]),

    /** An empty app, or one that already holds `sample`. */
    async open({
      at = NOON,
      sample = null,
      url = process.env.RELEASE_URL,
      path = '',
      pairs = sample && storedPairs(savedData(sample)),
    } = {}) {
      await page.clock.install({ time: inSeoul(at).getTime() - 60_000 });
      await page.clock.pauseAt(inSeoul(at));
      if (pairs) {
        await page.addInitScript((pairs) => {
          if (location.protocol === 'about:' || sessionStorage.getItem('seeded')) return;
          sessionStorage.setItem('seeded', 'yes');
          for (const [key, value] of pairs) localStorage.setItem(key, value);
        }, pairs);
      }
      await page.goto(url + path);
      await page.getByRole('main').first().waitFor();
    },

    async fillPay({ monthly, wage, hours }) {
      if (monthly) await id('monthly-amount').fill(String(monthly));
      if (wage) await id('hourly-wage').fill(String(wage));
      if (hours) await id('weekly-hours').fill(String(hours));
    },

    async onboard({ start = '2025-01-06', at = NOON, url = undefined, boxes = [], ...pay }) {
      await app.open({ at, url });
      await id(pay.monthly ? 'pay-type-monthly' : 'pay-type-hourly').click();
      await id('next').click();
      await id('start-date').fill(start);
      await id('next').click();
      await app.fillPay(pay);
      await id('next').click();
      for (const box of boxes) await page.getByRole('checkbox', { name: say.consent[box] }).click();
      await id('next').click();
      await id('month-pay').waitFor();
    },

    async go(screen) {
      if (page.viewportSize().width < 768) await button(say.action.openMenu).click();
      await page.getByRole('navigation').getByRole('button', { name: say.screen[screen] }).click();
    },

    /** Picks a file with this content, as far as the question or the refusal. */
    async offerBackup(content) {
      const choosing = page.waitForEvent('filechooser');
      await id('backup-restore').click();
      await (
        await choosing
      ).setFiles({ name: 'a.json', mimeType: 'application/json', buffer: Buffer.from(content) });
    },

    async downloadBy(control) {
      const downloading = page.waitForEvent('download');
      await control.click();
      return readFile(await (await downloading).path());
    },

    stored: (key) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(`sst.${key}`))?.data, key),

    async save() {
      await button(say.action.save).click();
    },

    /** Fills one of the forms behind Settings, saves it and returns to Home. */
    async change(form, values, beforeFilling = async () => {}) {
      await app.go('Settings');
      await app.row(say.screen[form]).click();
      await beforeFilling();
      for (const [name, value] of Object.entries(values)) await field(name).fill(String(value));
      await app.save();
      await app.go('Home');
    },

    async addEntry({ from, ...pay }) {
      await app.go('History');
      await button(say.history.add).click();
      await field('effectiveDate').fill(from);
      await id(pay.monthly ? 'pay-type-monthly' : 'pay-type-hourly').click();
      await app.fillPay(pay);
    },

    /** Jumps to a time with the app left open. */
    async jumpTo(local) {
      await page.clock.pauseAt(inSeoul(local));
    },

    /** Closes the app, and opens it again at a later time. */
    async reopenAt(local) {
      const url = page.url();
      await page.goto('about:blank');
      await page.clock.pauseAt(inSeoul(local));
      await page.goto(url);
    },

    async turn(width, height) {
      await page.setViewportSize({ width, height });
      // The resize event comes with the browser's next frame, which the pinned clock does not drive.
      await page.waitForTimeout(300);
      await page.clock.runFor(1_000);
    },
  };
  return app;
}

/** Every test also holds the app to a clean console and to its own host. */
export const test = base.extend({
  app: async ({ page, locale }, provide) => {
    const complaints = [];
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && !EXPECTED_WARNINGS.test(message.text()))
        complaints.push(`${message.text()} (${message.location().url})`);
    });
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('request', (request) => {
      if (!/^(http:\/\/127\.0\.0\.1:|data:|blob:)/.test(request.url()))
        complaints.push(request.url());
    });
    await page.addInitScript(installDevices);
    await provide(driver(page, locale.startsWith('ko') ? ko : en));
    expect(complaints).toEqual([]);
  },
});

export { expect };
