import { OFFICE, SALARIED } from '@/tests/support/samples';

import { expect, test } from './support/app';

test.use({ viewport: { width: 844, height: 390 } });

test('the lock follows the plug and the background, and the indicator is true', async ({
  app,
  page,
}) => {
  const expectAwake = async (awake, words) => {
    await expect(app.id('desk-awake')).toHaveText(words);
    await expect.poll(() => app.device('awake')).toBe(awake);
  };
  await app.open({ sample: SALARIED });
  await expectAwake(false, /On battery/);
  await app.device('plug', true);
  await expectAwake(true, /Plugged in/);
  await app.device('show', false);
  await app.device('show', true);
  await expectAwake(true, /Plugged in/);
  await app.device('dropLocks');
  await expectAwake(false, /Not allowed/);
  await page.mouse.click(100, 200);
  await expectAwake(true, /Plugged in/);
  await app.device('plug', false);
  await expectAwake(false, /On battery/);
  await page.getByRole('switch', { name: 'Keep on' }).click();
  await expectAwake(true, 'Screen kept on');
  await page.keyboard.press('Escape');
  await expect(app.id('month-pay')).toBeVisible();
  await expect.poll(() => app.device('awake')).toBe(false);
});

test('a browser without either API still gets a working clock', async ({ app, page }) => {
  await page.addInitScript(() => {
    for (const name of ['getBattery', 'wakeLock'])
      [navigator, Navigator.prototype].forEach((owner) => delete owner[name]);
  });
  await app.open({ sample: SALARIED });
  await expect(app.id('desk-awake')).toHaveText(/Power unknown/);
  await page.getByRole('switch', { name: 'Keep on' }).click();
  await expect(app.id('desk-awake')).toHaveText(/Not allowed/);
  await page.clock.runFor(1_000);
  await expect(app.id('desk-month-pay')).toHaveText('₩532,259.18');
});

test('controls fade and return on a tap, and the face moves only by its drift', async ({
  app,
  page,
}) => {
  await app.open({ sample: SALARIED });
  const place = () => page.getByRole('progressbar').first().boundingBox();
  const before = await place();
  await page.clock.runFor(10_000);
  await expect(app.id('desk-controls')).toHaveCSS('opacity', '0');
  expect(await place()).toEqual(before);
  await page.clock.runFor(50_000);
  await expect.poll(place).not.toEqual(before);
  await page.mouse.click(100, 200);
  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  expect(await app.id('desk-clock').ariaSnapshot()).not.toMatch(/₩/);
  await expect(app.id('desk-clock')).not.toContainText('₩');
});

for (const [width, height] of [
  [740, 270],
  [568, 320],
  [320, 568],
  [620, 610],
  [1440, 900],
]) {
  test(`at ${width} by ${height} every face lies between the controls and the status`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open({
      path: '/desk',
      sample: { ...SALARIED, workweek: OFFICE, profile: { theme: 'flip' } },
    });
    const controls = await app.id('desk-controls').boundingBox();
    await expect(app.id('desk-controls')).toBeInViewport({ ratio: 1 });
    await expect(app.id('desk-awake')).toBeInViewport({ ratio: 1 });
    for (const [top, bottom] of [
      ['desk-time', 'desk-severance'],
      ['desk-today-pay', 'desk-state'],
      ['desk-time', 'desk-month-pay'],
    ]) {
      const [first, last, status] = await Promise.all(
        [top, bottom, 'desk-awake'].map((id) => app.id(id).boundingBox()),
      );
      expect(first.y).toBeGreaterThanOrEqual(controls.y + controls.height);
      expect(last.y + last.height).toBeLessThanOrEqual(status.y);
      await app.id('desk-face').click();
    }
  });
}

test('the face follows keys and swipes, and is remembered with Dim', async ({ app, page }) => {
  await app.open({ sample: SALARIED });
  await page.keyboard.press('ArrowLeft');
  await expect(app.id('desk-face')).toContainText('Clock');
  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(400, 210);
  await page.mouse.up();
  await app.id('desk-dim').click();
  for (const theme of ['Automatic', 'Passbook', 'Desk clock', 'Flip'])
    await app.button(`Theme: ${theme}`).click();
  await page.reload();
  await expect(app.id('desk-controls')).toContainText(/Today.*Automatic.*Dim on/);
});

test('with amounts hidden it ticks in percent', async ({ app, page }) => {
  await app.open({
    at: '2027-01-06T11:00:00',
    sample: { ...SALARIED, workweek: OFFICE, profile: { hideAmounts: true } },
  });
  await expect(app.id('desk-today-pay')).toHaveText('25.000%');
  await page.clock.runFor(1_000);
  await expect(app.id('desk-today-pay')).toHaveText('25.003%');
  await expect(app.id('desk-month-pay')).toHaveText('17.60756%');
  await expect(app.id('desk-clock')).not.toContainText(/₩|days/);
});

test('a night with an anniversary stays dark, and keeps it for the morning', async ({
  app,
  page,
}) => {
  const colours = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('[data-testid=desk-clock] *')].flatMap((element) => {
        const { color, backgroundColor } = getComputedStyle(element);
        return [color, backgroundColor].map((colour) => colour.match(/\d+/g).map(Number));
      }),
    );
  const isDark = async () =>
    (await colours()).every(([red, green, blue]) => red < 200 && green < 40 && blue < 40);
  const sample = {
    entries: [{ from: '2026-03-01', monthly: 3_000_000 }],
    profile: { deskDim: 'night' },
  };
  await app.open({ at: '2027-02-28T21:59:59', sample });
  await expect(app.id('desk-severance')).toHaveText('1 day');
  expect(await isDark()).toBe(false);
  await app.jumpTo('2027-03-01');
  await expect(app.id('desk-month-pay')).toHaveText('₩0.00');
  await expect(app.id('desk-severance')).toHaveText('₩3,000,000.00');
  await app.reopenAt('2027-03-01T06:59:59');
  await expect(app.id('desk-clock')).toContainText('One full year');
  expect([await isDark(), await app.id('celebration').count()]).toEqual([true, 0]);
  await page.clock.runFor(1_000);
  await expect.poll(isDark).toBe(false);
  await page.mouse.click(400, 150);
  await expect(app.id('celebration')).toContainText(/One full year.*₩1,000,000/);
  await page.clock.runFor(100);
  await page.keyboard.press('Escape');
  await expect(app.id('celebration')).toHaveCount(0);
  await expect(app.id('desk-clock')).not.toContainText('One full year');
});

test('it tells what is owed after a settlement, and retries a failed save', async ({
  app,
  page,
}) => {
  await app.open({ sample: { ...SALARIED, advanced: { interimSettlementDate: '2026-12-07' } } });
  await expect(app.id('desk-clock')).toContainText('Since the settlement₩245,235');
  await page.evaluate(() => {
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = null;
  });
  await app.id('desk-dim').click();
  await page.evaluate(() => void (Storage.prototype.setItem = window.setItem));
  await app.row('Could not save').click();
  await expect.poll(() => app.stored('profile')).toMatchObject({ deskDim: 'on' });
});

test('a mouse shows the controls, hides when idle, and can ask for the full screen', async ({
  app,
  page,
}) => {
  await app.open({ sample: SALARIED });
  await page.clock.runFor(7_000);
  await expect(app.id('desk-clock')).toHaveCSS('cursor', 'none');
  await page.mouse.move(300, 200);
  await app.button('Full screen').click();
  await expect.poll(() => page.evaluate(() => document.fullscreenElement !== null)).toBe(true);
});

test.describe('in a large window', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('starting wide or resizing shows Home, and the button opens the clock', async ({ app }) => {
    await app.open({ sample: SALARIED });
    await app.turn(800, 1000);
    await app.turn(1300, 800);
    await app.id('open-desk-clock').click();
    await expect(app.id('desk-clock')).toBeVisible();
    expect((await app.id('desk-clock').boundingBox()).width).toBe(1300);
  });

  test.describe('of a tablet', () => {
    test.use({ isMobile: true });

    test('a real rotation opens it', async ({ app }) => {
      await app.open({ sample: SALARIED });
      await app.turn(820, 1180);
      await expect(app.id('month-pay')).toBeVisible();
      await app.turn(1180, 820);
      await app.id('desk-exit').click();
      await expect(app.id('month-pay')).toBeVisible();
    });
  });
});
