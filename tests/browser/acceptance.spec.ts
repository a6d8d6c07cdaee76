import { expect, test } from './support/app';

const MONTHLY = { monthly: 3_000_000 };

test('check 1: from an empty app to both live counters', async ({ app, page }) => {
  await app.onboard(MONTHLY);
  await expect(app.id('month-pay')).toHaveText('₩532,258.06');
  await expect(app.id('severance-amount')).toHaveText('₩5,873,585.46');
  await expect(app.id('severance-ordinary')).toHaveText('₩6,894,671');
  await expect(app.id('severance-goal-days')).toHaveText('in about 514 days');
  await page.clock.runFor(1_000);
  await expect(app.id('month-pay')).toHaveText('₩532,259.18');
  await expect(app.id('severance-amount')).toHaveText('₩5,873,585.56');
  await expect(app.id('celebration')).toHaveCount(0);
});

test('check 2: half the pay in the middle of a 30-day month', async ({ app }) => {
  await app.onboard({ ...MONTHLY, at: '2027-04-16' });
  await expect(app.id('month-pay')).toHaveText('₩1,500,000.00');
});

test('check 3: a period from the 21st to the 20th', async ({ app, page }) => {
  await app.onboard({ ...MONTHLY, at: '2027-01-20T23:59:59' });
  await app.change('Employment', { periodStartDay: 21 });
  await expect(app.id('period-label')).toHaveText('Dec 21st–Jan 20th');
  await expect(app.id('month-pay')).toHaveText('₩2,999,998.87');
  await page.clock.runFor(1_000);
  await expect(app.id('period-label')).toHaveText('Jan 21st–Feb 20th');
  await expect(app.id('month-pay')).toHaveText('₩0.00');
});

test('check 4: locked after 100 days', async ({ app }) => {
  await app.onboard({ ...MONTHLY, start: '2026-09-28' });
  await expect(app.id('severance-days-left')).toHaveText('265 days');
  await expect(app.id('severance-progress')).toHaveText('27%');
  await expect(app.id('severance-amount')).toHaveCount(0);
});

test('check 5: a countdown to the start date', async ({ app }) => {
  await app.onboard({ ...MONTHLY, start: '2027-01-16' });
  await expect(app.id('prehire-countdown')).toHaveText('D-10');
  await expect(app.id('period-total')).toHaveText('₩1,548,387');
});

test('check 6: an hourly wage with the weekly holiday allowance', async ({ app }) => {
  await app.onboard({ wage: 10_000, hours: 20 });
  await expect(app.id('converted-monthly')).toHaveText('₩1,042,857');
  await expect(app.id('severance-amount')).toHaveText('₩2,041,770.18');
});

test('check 7: under 15 hours there is a banner and no counter', async ({ app, page }) => {
  await app.onboard({ wage: 10_000, hours: 20 });
  await app.go('Settings');
  await app.row('₩10,000 an hour').click();
  await page.getByRole('radio', { name: 'A correction' }).click();
  await app.fillPay({ hours: 14 });
  await expect(page.getByText(app.say.hourly.underHours)).toBeVisible();
  await app.save();
  await app.go('Home');
  await expect(app.id('ineligible-banner')).toBeVisible();
  await expect(app.id('severance-amount')).toHaveCount(0);
  await expect(app.id('month-pay')).toHaveText('₩107,930.10');
});

test('check 8: a raise is previewed, and Cancel changes nothing', async ({ app }) => {
  await app.onboard(MONTHLY);
  await app.addEntry({ from: '2027-01-06', monthly: 3_300_000 });
  await expect(app.id('preview-reflected')).toHaveText(
    /Apr 6, 2027Before₩6,739,726After₩7,413,698Difference\+₩673,972/,
  );
  await expect(app.id('preview-today')).toHaveText(/₩5,873,585After₩5,873,585Difference₩0/);
  await app.button('Cancel').click();
  await app.button('Discard').click();
  await expect(app.id('history-row')).toHaveText([/₩3,000,000/]);
});

test('check 9: an interim settlement locks it again', async ({ app, page }) => {
  await app.onboard({ ...MONTHLY, start: '2022-01-06' });
  await app.change('Advanced', { interimSettlementDate: '2026-12-07' });
  await expect(app.id('severance-days-left')).toHaveText('335 days');
  await expect(page.getByText('₩245,235')).toBeVisible();
});

test('check 10: crossing 1M is celebrated once, with a card', async ({ app, page }) => {
  await app.onboard({ monthly: 510_761 });
  await page.clock.runFor(33_000);
  await expect(app.id('severance-amount')).toHaveText('₩999,999.98');
  await expect(app.id('celebration')).toHaveCount(0);
  await page.clock.runFor(1_000);
  await expect(app.id('celebration')).toContainText('Severance passed ₩1,000,000');
  await expect(app.id('celebration')).not.toContainText('510,761');
  await page.getByRole('checkbox').click();
  await expect(app.id('celebration')).toContainText('510,761');

  await page.clock.resume();
  await app.id('make-card').click();
  await expect
    .poll(() => page.evaluate(() => window.device.shared))
    .toEqual([{ type: 'image/png', size: expect.any(Number) }]);
  await page.reload();
  await expect(app.id('severance-amount')).toContainText('₩1,000,00');
  await expect(app.id('celebration')).toHaveCount(0);
});

test.describe('in a build that has an analytics server', () => {
  async function useEverything({ app, page }, boxes) {
    const batches = [];
    await page.route('**/events', (route) => {
      batches.push(route.request().postDataJSON());
      return route.fulfill();
    });
    await app.onboard({ ...MONTHLY, url: process.env.ANALYTICS_URL, boxes });
    await app.id('open-desk-clock').click();
    await app.id('desk-exit').click();
    await app.go('About');
    await expect(page.getByText('Example Inc. (privacy@example.com)')).toBeVisible();
    await page.clock.runFor(60_000);
    return batches;
  }

  for (const boxes of [[], ['collection']]) {
    test(`check 11: with ${boxes.length} of two boxes ticked nothing is sent`, async ({
      app,
      page,
    }) => {
      const batches = await useEverything({ app, page }, boxes);
      await app.device('show', false);
      await page.waitForTimeout(500);
      expect(batches).toEqual([]);
    });
  }

  test('with both ticked only names are sent, until one is unticked', async ({ app, page }) => {
    const batches = await useEverything({ app, page }, ['collection', 'overseasTransfer']);
    await expect
      .poll(() => batches)
      .toEqual([
        {
          anonymousId: expect.stringMatching(/^[\da-f-]{36}$/),
          events: [
            { name: 'onboarding_completed', props: {} },
            { name: 'screen_viewed', props: { screen: 'Home' } },
            { name: 'desk_clock_opened', props: {} },
            { name: 'screen_viewed', props: { screen: 'Home' } },
            { name: 'screen_viewed', props: { screen: 'About' } },
          ],
        },
      ]);
    await page.getByRole('checkbox').first().click();
    await app.go('Home');
    await page.clock.runFor(60_000);
    await page.waitForTimeout(500);
    expect(batches).toHaveLength(1);
  });
});

test('check 12: landscape while charging shows both counters and holds the screen', async ({
  app,
}) => {
  await app.onboard(MONTHLY);
  await app.device('plug', true);
  expect(await app.device('awake')).toBe(false);
  await app.turn(844, 390);
  await expect(app.id('desk-month-pay')).toHaveText('₩532,259.18');
  const [pay, severance] = await Promise.all(
    ['desk-month-pay', 'desk-severance'].map((id) => app.id(id).boundingBox()),
  );
  expect([pay.y, pay.x + pay.width < severance.x]).toEqual([severance.y, true]);
  await expect.poll(() => app.device('awake')).toBe(true);
  await app.turn(390, 844);
  await expect(app.id('month-pay')).toBeVisible();
  await expect.poll(() => app.device('awake')).toBe(false);
});
