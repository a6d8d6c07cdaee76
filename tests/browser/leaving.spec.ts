import { expect, test } from './support/app';

const sample = { entries: [{ from: '2022-03-02', monthly: 3_500_000 }] };

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

test('four more days of work can cost half a million, and nothing is stored', async ({
  app,
  page,
}) => {
  await app.open({ sample });
  const storage = () => page.evaluate(() => ({ ...localStorage }));
  await app.button('Leaving date').click();
  const before = await storage();
  await app.id('last-working-day').fill('2027-05-27');
  await expect(app.id('leaving-owed')).toHaveText('₩18,549,946');
  for (let day = 0; day < 4; day++) await app.button('A day later').press('Enter');
  await expect(app.id('leaving-owed')).toHaveText('₩17,982,578');
  await expect(app.id('leaving-after-tax')).toHaveText('₩17,798,248');
  await expect(app.id('leaving-advice')).toContainText(/May\s28.*average wage/);
  await expect(page.getByText('Jun 14, 2027')).toBeVisible();

  await app.row('Check a payout').click();
  await page.getByLabel('Employer’s amount').fill('1,700만');
  await expect(app.id('payout-difference')).toHaveText('−₩982,578');
  await expect(page.getByText('1350')).toBeVisible();
  await expect(page.getByText('Mar 1, 2027–May 31, 2027')).toBeVisible();
  await page.getByLabel('actual pay').fill('920만');
  await expect(app.id('leaving-owed')).toHaveText('₩15,756,164');
  expect(await storage()).toEqual(before);
});

test('the curve takes a tap, a drag of a finger and a drag of the mouse', async ({
  app,
  page,
  context,
}) => {
  await app.open({ path: '/leaving', sample });
  async function at(share) {
    await app.id('leaving-curve').scrollIntoViewIfNeeded();
    const { x, y, width } = await app.id('leaving-curve').boundingBox();
    return { x: x + width * share, y: y + 100 };
  }
  await page.touchscreen.tap(...Object.values(await at(0.5)));
  await expect(app.id('last-working-day')).toHaveValue(/2027-07-0/);

  const session = await context.newCDPSession(page);
  for (const [type, share] of [
    ['touchStart', 0.5],
    ['touchMove', 0.6],
    ['touchMove', 0.75],
    ['touchEnd'],
  ]) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: share ? [await at(share)] : [],
    });
  }
  await expect(app.id('last-working-day')).toHaveValue(/2027-10-1/);

  await page.clock.runFor(2_000);
  await page.mouse.move(...Object.values(await at(0.5)));
  await page.mouse.down();
  await page.mouse.move(0, 300);
  await expect(app.id('last-working-day')).toHaveValue('2027-01-06');
});

test('where nothing is owed it says why and from when, and a past day works', async ({
  app,
  page,
}) => {
  await app.open({ path: '/leaving', sample });
  await app.id('last-working-day').fill('2023-02-26');
  await expect(app.id('leaving-owed')).toHaveText('₩0');
  await expect(app.id('leaving-after-tax')).toHaveText('₩0');
  await expect(page.getByText(/under a year. Work through Mar 1, 2023/)).toBeInViewport();
  await app.row('3 days more and you qualify').click();
  await expect(app.id('leaving-owed')).toHaveText('₩3,500,000');
  await app.id('last-working-day').fill('2022-03-01');
  await expect(page.getByRole('alert')).toHaveText(/before your start date/);
});
