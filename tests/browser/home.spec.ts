import { SALARIED } from '@/tests/support/samples';

import { expect, test } from './support/app';

test('an office day, set up with Save alone, and on to payday', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({
    at: '2027-01-07T08:00:00',
    sample: { entries: [{ from: '2023-03-02', monthly: 3_500_000 }] },
  });
  await app.row('Set work hours').click();
  await app.field('payday').fill('25');
  await app.save();
  await expect(app.id('payday-countdown')).toHaveText('Payday D-18');
  await expect(page.getByText('₩21,875 an hour')).toBeVisible();
  for (const [time, pay, state] of [
    ['01-07T08:30', '₩0', '0:30 until work'],
    ['01-07T12:30', '₩65,625', 'On a break'],
    ['01-07T14:30', '₩98,437', '3:30 to clock-out'],
    ['01-07T18:00', '₩175,000', 'Done for today'],
    ['01-09T14:00', '₩0', 'Day off'],
    ['02-08T14:00', '₩0', 'Seollal'],
  ]) {
    await app.jumpTo(`2027-${time}:00`);
    await expect(app.id('today-pay')).toHaveText(pay);
    await expect(app.id('today-state')).toContainText(state);
  }
  await app.reopenAt('2027-02-25');
  await expect(app.id('payday-countdown')).toHaveText('Payday!');
  await expect(app.id('severance-amount')).toBeInViewport({ ratio: 1 });

  await app.id('today-state').click();
  await page.getByRole('switch', { name: 'Use work hours' }).click();
  await app.save();
  await expect(app.id('today-pay')).toBeVisible();
  await expect(app.id('today-state')).toHaveCount(0);
});

test('a timetable with a stray break or an overlap says so', async ({ app, page }) => {
  await app.open({ at: '2028-01-06', path: '/settings/work-hours', sample: SALARIED });
  await expect(page.getByText('no list of public holidays for 2028')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Hours differ by day' }).click();
  await page.getByLabel('Monday Start').fill('22:00');
  await page.getByLabel('Friday End').fill('12:30');
  await app.save();
  await expect(page.getByRole('alert')).toHaveText([/next day’s shift/, /inside the shift/]);
});

test('a fall since the last check is explained', async ({ app, page }) => {
  await app.open({ at: '2027-05-28', sample: SALARIED });
  await app.reopenAt('2027-06-02');
  await expect(page.getByText(/Severance fell.*3 days more \(89→92\)/)).toBeVisible();
});

test('a reload within a minute adds to the chip', async ({ app }) => {
  await app.open({ sample: SALARIED });
  await app.reopenAt('2027-01-07T06:00:00');
  await expect(app.id('since-last-check')).toContainText('+₩72,580');
  await app.reopenAt('2027-01-07T06:00:02');
  await expect(app.id('since-last-check')).toContainText('+₩72,582');
});

test('the ordinary wage reads "up to" until its questions are answered', async ({ app, page }) => {
  const sample = {
    entries: [{ from: '2024-01-08', monthly: 3_000_000 }],
    advanced: { unusedLeaveDays: 4 },
  };
  await app.open({ at: '2027-01-07', sample });
  await app.row('up to').click();
  await page.getByRole('radio', { name: 'Included' }).click();
  await app.field('fixedOvertime').fill('837,931');
  await app.save();
  await expect(app.id('severance-amount')).toHaveText('₩8,885,307.34');
  await expect(app.id('severance-ordinary')).toHaveCount(0);
});

test('stored hours past 40 bring the question of five or more', async ({ app }) => {
  await app.open({ sample: { entries: [{ from: '2024-01-08', wage: 10_502, hours: 52 }] } });
  await expect(app.id('converted-monthly')).toHaveText('₩2,738,021');
  await app.button('Five or more').click();
  await expect(app.id('converted-monthly')).toHaveText('₩3,011,823');
});

test('under 15 hours after a settlement, the banner states what is owed', async ({ app }) => {
  const entries = [
    { from: '2024-06-01', wage: 11_000, hours: 20 },
    { from: '2027-01-20', wage: 11_000, hours: 14 },
  ];
  await app.open({
    at: '2027-02-01',
    sample: { entries, advanced: { interimSettlementDate: '2026-07-01' } },
  });
  await expect(app.id('ineligible-banner')).toContainText('₩625,485');
});

test('two milestones each have their date, and the card holds only one', async ({ app, page }) => {
  await app.open({
    at: '2027-06-01',
    sample: { entries: [{ from: '2026-03-01', monthly: 900_000 }] },
  });
  await expect(page.getByText('severance unlocked · Mar 1, 2027')).toBeVisible();
  await expect(app.id('milestone-card')).toHaveText(
    /^\W*Severance passed ₩1,000,000Apr 10, 2027Chagok$/,
  );
});
