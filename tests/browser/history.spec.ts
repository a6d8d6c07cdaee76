import { longHistory } from '@/tests/support/samples';

import { expect, test } from './support/app';

for (const height of [568, 844, 1366]) {
  test(`at ${height} high a long history fills the screen, and draws no more after a deletion`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 390, height });
    await app.open({ sample: { entries: longHistory(120) }, path: '/history' });
    await page.clock.resume();
    const rows = app.id('history-row');
    await expect
      .poll(async () => (await rows.last().boundingBox()).y)
      .toBeGreaterThan(height - 170);

    await page.getByRole('button', { name: 'Delete pay from' }).first().click();
    await app.button('Delete').click();
    await page.waitForTimeout(1_000);
    expect(await rows.count()).toBeLessThanOrEqual(30);
  });
}

test('a full history scrolls to its end and refuses one more', async ({ app, page }) => {
  await app.open({ sample: { entries: longHistory(1_000, 14) } });
  await page.clock.resume();
  await app.addEntry({ from: '2027-01-06', monthly: 1 });
  await app.save();
  await expect(page.getByRole('alert')).toHaveText(/at most 1,000 entries/);
  await app.button('Cancel').click();
  await app.button('Discard').click();
  await expect(async () => {
    await page.getByRole('main').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(app.id('history-row').last()).toContainText('Start', { timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('the history keeps its place across an edit', async ({ app, page }) => {
  await app.open({ sample: { entries: longHistory(40) } });
  await page.clock.resume();
  await app.go('History');
  await app.id('history-row').first().hover();
  await page.mouse.wheel(0, 300);
  await app.row('₩2,125,000').click();
  await app.fillPay({ monthly: 2_125_001 });
  await app.save();
  await expect(app.row('₩2,125,001')).toBeInViewport();
});
