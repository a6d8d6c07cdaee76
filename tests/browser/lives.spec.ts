import { readFile } from 'node:fs/promises';

import { expect, test } from './support/app';

test.use({ locale: 'ko-KR' });

test('salaried: a raise, a bonus and a move to DC', async ({ app, page }) => {
  await app.onboard({ monthly: '300만' });
  await app.addEntry({ from: '2027-01-06', monthly: '3,300,000원' });
  await app.save();
  await app.go('Home');
  await expect(app.id('period-total')).toHaveText('3,251,612원');

  await app.reopenAt('2027-04-06');
  await expect(app.id('severance-amount')).toHaveText('7,413,698.63원');
  await expect(app.id('since-last-check')).toContainText('3월 1일–3월 31일 급여는 3,300,000원');
  await app.change('Advanced', {}, () => page.getByRole('switch').click());
  await expect(app.id('tax-total')).toHaveText('63,710원');
  await expect(app.id('since-last-check')).toHaveCount(0);

  // (9,900,000 + 1,500,000) / 90 x 30 x 820 / 365
  await app.change('Advanced', { annualBonus: '600만' });
  await expect(app.id('severance-amount')).toHaveText('8,536,986.30원');
  await app.row('어떻게 계산했나요?').click();
  await expect(page.getByText('11,400,000.00원 ÷ 90 × 30 × 820 ÷ 365')).toBeVisible();

  await app.reopenAt('2028-01-06');
  await expect(app.id('celebration')).toContainText('퇴직금 1,000만 원 돌파');
  await app.id('close-celebration').click();
  await app.change('Advanced', { dcBalance: '1,100만', dcBalanceDate: '2028-01-06' }, () =>
    page.getByRole('radio', { name: 'DC' }).click(),
  );
  await app.reopenAt('2029-01-06');
  await expect(app.id('severance-amount')).toHaveText('14,800,000.00원');
});

test('a part-timer goes from 20 hours to 14 and back', async ({ app }) => {
  await app.onboard({ start: '2024-01-06', at: '2024-12-01', wage: 10_000, hours: 20 });
  await app.addEntry({ from: '2025-01-06', wage: 10_000, hours: 14 });
  await app.save();
  await app.go('Home');
  await expect(app.id('ineligible-banner')).toHaveCount(0);

  await app.jumpTo('2025-01-06');
  await expect(app.id('ineligible-banner')).toContainText('이전 근속 366일');
  await app.addEntry({ from: '2026-01-06', wage: 10_000, hours: 20 });
  await app.save();

  await app.reopenAt('2027-01-06');
  await expect(app.id('severance-amount')).toHaveText('2,043,167.70원');
  await expect(app.id('severance-ordinary')).toHaveText('2,403,287원');
  await expect(app.id('month-pay')).toHaveText('168,202.76원');
});

test('an incoming hire whose start date moves', async ({ app, page }) => {
  await app.onboard({ start: '2027-01-16', monthly: 3_000_000 });
  await app.addEntry({ from: '2027-02-01', monthly: 3_100_000 });
  await app.save();
  await expect(app.id('history-row')).toHaveText([/예정/, /예정/]);

  await app.go('Settings');
  await app.row('입사일과 급여 기간').click();
  await app.field('startDate').fill('2027-03-01');
  await app.save();
  await expect(page.getByText('급여 이력 1개가 지워져요')).toBeVisible();
  await app.button('바꾸기').click();
  await app.go('Home');
  await expect(app.id('prehire-countdown')).toHaveText('D-54');
  await expect(page.getByText('2028년 3월 1일')).toBeVisible();

  await app.jumpTo('2027-03-01');
  await expect(app.id('severance-days-left')).toHaveText('366일');
  await expect(app.id('period-total')).toHaveText('3,100,000원');
  await app.reopenAt('2029-01-06');
  await expect(app.id('celebration')).toContainText(/1년을 채워.*100만 원 돌파.*2028년 3월 1일/);
  await app.id('close-celebration').click();
  await expect(app.id('since-last-check')).toContainText('퇴직금이 생겼어요');
});

test('a browser without a share sheet downloads the card', async ({ app, page }) => {
  await page.addInitScript(() => delete navigator.canShare);
  await app.onboard({ start: '2026-01-07', monthly: 3_000_000 });
  await app.reopenAt('2027-01-08');
  await page.clock.resume();
  const downloading = page.waitForEvent('download');
  await app.id('make-card').click();
  const png = await readFile(await (await downloading).path());
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16) > 300]).toEqual(['PNG', true]);
});
