import { SALARIED } from '@/tests/support/samples';

import { expect, test } from './support/app';

test.use({ viewport: { width: 844, height: 390 } });

for (const [reducedMotion, flaps] of [
  ['no-preference', 2],
  ['reduce', 0],
]) {
  test(`with motion set to ${reducedMotion}, flip turns ${flaps} flaps`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.addInitScript(() => {
      window.turns = 0;
      const { animate } = Element.prototype;
      Element.prototype.animate = function (...motion) {
        window.turns++;
        return animate.apply(this, motion);
      };
    });
    await app.open({
      at: '2027-01-06T12:00:01',
      sample: { ...SALARIED, profile: { theme: 'flip' } },
    });
    await expect(app.id('desk-month-pay')).toHaveText('₩532,259.18');
    // One for the won of month pay, and one for the decimals of severance.
    await page.clock.runFor(1_000);
    await expect(app.id('desk-month-pay')).not.toHaveText('₩532,259.18');
    expect(await page.evaluate(() => window.turns)).toBe(flaps);
  });
}

test('once the cards have turned, both halves of each show the new digit', async ({
  app,
  page,
}) => {
  await app.open({ sample: { ...SALARIED, profile: { theme: 'flip' } } });
  await expect(app.id('desk-month-pay')).toHaveText('₩532,258.06');
  await page.clock.fastForward(100_000);
  await page.clock.runFor(500);
  await expect(app.id('desk-month-pay')).toContainText('₩532,370');
  const digits = app.id('desk-month-pay').getByText(/^\d$/);
  const seen = await digits.evaluateAll((all) => {
    const topmostDigit = (card, down) => {
      const { x, y, width, height } = card.getBoundingClientRect();
      const layers = document.elementsFromPoint(x + width / 2, y + height * down);
      return layers.find((layer) => layer.textContent.length === 1).textContent;
    };
    const cards = all.slice(0, 6);
    return [0.25, 0.75].map((down) => cards.map((card) => topmostDigit(card, down)).join(''));
  });
  expect(seen).toEqual(['532370', '532370']);
});

test('cards that come and go with the night face leave no listener behind', async ({
  app,
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  async function listenersAfterANight() {
    for (const choice of ['Dim on', 'Dim 22–07', 'Dim off']) {
      await app.id('desk-dim').click();
      await expect(app.id('desk-dim')).toContainText(choice);
    }
    await session.send('HeapProfiler.collectGarbage');
    return (await session.send('Memory.getDOMCounters')).jsEventListeners;
  }
  await app.open({ sample: { ...SALARIED, profile: { theme: 'flip' } } });
  const first = await listenersAfterANight();
  expect(await listenersAfterANight()).toBeLessThanOrEqual(first);
});
