import { SALARIED } from '@/tests/support/samples';

import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.open({ path: '/settings/pay', sample: SALARIED }));

const savedSalary = (app) =>
  expect.poll(async () => (await app.stored('salaryEntries')).map((entry) => entry.monthlyAmount));

test('editing inside a formatted number keeps its commas and the caret', async ({ app, page }) => {
  await app.id('monthly-amount').press('Home');
  for (const key of [
    'ArrowRight',
    'ArrowRight',
    'ArrowRight',
    'ArrowRight',
    'Backspace',
    'Backspace',
    '2',
    '5',
  ]) {
    await page.keyboard.press(key);
  }
  await expect(app.id('monthly-amount')).toHaveValue('3,250,000');
  for (const key of ['Home', 'ArrowRight', 'Delete', 'Delete', '7', '5'])
    await page.keyboard.press(key);
  await expect(app.id('monthly-amount')).toHaveValue('37,550,000');
});

test('a wrong grouping that is pasted gets the message', async ({ app, page }) => {
  await app.fillPay({ monthly: '3,5000,000' });
  await app.save();
  await expect(page.getByRole('alert')).toHaveText(/commas/);
});

test('a yearly salary is typed with the switch and the chips, and stored as a twelfth', async ({
  app,
  page,
}) => {
  await page.getByRole('radio', { name: 'A year' }).click();
  await expect(app.id('monthly-amount')).toHaveValue('36,000,000');
  await app.fillPay({ monthly: 4000 });
  await app.button('×10K').click();
  await expect(page.getByText('4,000만 원 · ₩3,333,333 a month')).toBeVisible();
  await app.save();
  await savedSalary(app).toEqual([3_333_333]);
});

for (const [typed, answer, saved] of [
  ['4,200만', '₩42,000,000 a year', 3_500_000],
  ['4,200만', '₩42,000,000 a month', 42_000_000],
  ['350', '₩3,500,000 a month', 3_500_000],
]) {
  test(`${typed} is asked about, and ${answer} is taken`, async ({ app }) => {
    await app.fillPay({ monthly: typed });
    await app.save();
    await app.button(answer).click();
    await savedSalary(app).toEqual([saved]);
  });
}
