import { SALARIED } from '@/tests/support/samples';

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
]) {
  test(`at ${width} by ${height} the controls fit below the face`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.open({ sample: { entries: [{ from: '2026-06-01', monthly: 900_000 }] } });
    const note = await page.getByText('Jan 1st–Jan 31st').boundingBox();
    const controls = await app.id('desk-controls').boundingBox();
    expect(controls.y).toBeGreaterThanOrEqual(note.y + note.height);
    expect(controls.y + controls.height).toBeLessThanOrEqual(height);
  });
}

test('midnight brings a new period and the unlock, with its celebration', async ({ app, page }) => {
  await app.open({
    at: '2027-02-28T23:59:59',
    sample: { entries: [{ from: '2026-03-01', monthly: 3_000_000 }] },
  });
  await expect(app.id('desk-severance')).toHaveText('1 day');
  await page.clock.runFor(1_000);
  await expect(app.id('celebration')).toContainText(/One full year.*₩1,000,000/);
  await page.clock.runFor(100);
  await page.keyboard.press('Escape');
  await expect(app.id('celebration')).toHaveCount(0);
  await expect(app.id('desk-month-pay')).toHaveText('₩0.00');
  await expect(app.id('desk-severance')).toHaveText('₩3,000,000.00');
});

for (const [reducedMotion, flaps] of [
  ['no-preference', 6],
  ['reduce', 0],
]) {
  test(`with motion set to ${reducedMotion}, flip turns ${flaps} flaps`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.addInitScript(() => {
      window.turns = 0;
      Element.prototype.animate = () => window.turns++;
    });
    await app.open({
      at: '2027-01-06T12:00:01',
      sample: { ...SALARIED, profile: { theme: 'flip' } },
    });
    await expect(app.id('desk-month-pay')).toHaveText('₩532,259.18');
    // 532,259.18 to 532,260.30 changes four cards, and 5,873,585.56 to .65 two.
    await page.clock.runFor(1_000);
    await expect(app.id('desk-month-pay')).not.toHaveText('₩532,259.18');
    expect(await page.evaluate(() => window.turns)).toBe(flaps * 2);
  });
}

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
